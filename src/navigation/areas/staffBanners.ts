import { StaffBannersScreen } from '../../screens/staffBanners/StaffBannersScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffBannersParamList = {
  StaffBanners: undefined;
};

export const staffBannersScreens: ScreenDefinitions<StaffBannersParamList> = {
  StaffBanners: { component: StaffBannersScreen, path: 'staff/banners', access: 'staff' },
};
