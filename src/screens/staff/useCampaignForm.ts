import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendCampaign, type NewCampaign } from '../../api/campaigns';
import type { Schemas } from '../../api/client';
import { setFieldErrors } from '../../i18n/errorMessages';
import { formatInteger } from '../../lib/money';
import { useStackNavigation } from '../../lib/navigation';
import { confirmAction, showToast } from '../../stores/overlays';
import { toDeepLink, type LinkTarget } from '../shared/linkTargets';
import { useDiscardGuard } from '../shared/useDiscardGuard';

export interface CampaignFormValues extends Omit<NewCampaign, 'deepLink'> {
  target: LinkTarget | null;
}

const DEFAULT_VALUES: CampaignFormValues = { topic: 'campaigns', title: '', body: '', target: null };

export function useCampaignForm(audience: Schemas['CampaignAudience']) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const sendCampaign = useSendCampaign();

  function showSentCampaign() {
    showToast(t('staff.campaigns.started'));
    leaveScreen(() => navigation.popTo('StaffCampaigns'));
  }

  const submitForm = form.handleSubmit(async ({ target, ...campaign }) => {
    const count = audience[campaign.topic];
    const isConfirmed = await confirmAction({
      title: t('staff.campaigns.confirmTitle', { count, countText: formatInteger(count) }),
      message: t('staff.campaigns.confirmBody', { title: campaign.title.trim() }),
      confirmLabel: t('staff.campaigns.confirm'),
    });
    if (!isConfirmed) return;
    sendCampaign.mutate(
      { ...campaign, deepLink: target && toDeepLink(target) },
      { onSuccess: showSentCampaign, onError: (error) => setFieldErrors(form, error) },
    );
  });

  return { control: form.control, submitForm, isSending: sendCampaign.isPending };
}
