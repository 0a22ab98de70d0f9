import { StaffCampaignFormScreen } from '../../screens/staff/StaffCampaignFormScreen';
import { StaffCampaignsScreen } from '../../screens/staff/StaffCampaignsScreen';
import { StaffExportScreen } from '../../screens/staff/StaffExportScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffParamList = {
  StaffCampaigns: undefined;
  StaffCampaignForm: undefined;
  StaffExport: undefined;
};

export const staffScreens: ScreenDefinitions<StaffParamList> = {
  StaffCampaigns: { component: StaffCampaignsScreen, path: 'staff/campaigns', access: 'staff' },
  StaffCampaignForm: { component: StaffCampaignFormScreen, path: 'staff/campaigns/new', access: 'staff' },
  StaffExport: { component: StaffExportScreen, path: 'staff/export', access: 'staff' },
};
