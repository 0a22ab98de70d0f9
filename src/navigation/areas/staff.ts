import { StaffCampaignsScreen } from '../../screens/staff/StaffCampaignsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffParamList = {
  StaffCampaigns: undefined;
};

export const staffScreens: ScreenDefinitions<StaffParamList> = {
  StaffCampaigns: { component: StaffCampaignsScreen, path: 'staff/campaigns', access: 'staff' },
};
