import type { NewCampaign } from '../../api/campaigns';
import { toDeepLink, type LinkTarget } from '../shared/linkTargets';

export interface CampaignFormValues extends Omit<NewCampaign, 'deepLink'> {
  target: LinkTarget | null;
}

export const EMPTY_CAMPAIGN_VALUES: CampaignFormValues = { topic: 'campaigns', title: '', body: '', target: null };

export function toCampaignBody({ target, ...fields }: CampaignFormValues): NewCampaign {
  return { ...fields, deepLink: target && toDeepLink(target) };
}
