import { StaffBannerFormScreen } from '../../screens/staffBanners/StaffBannerFormScreen';
import { StaffBannersScreen } from '../../screens/staffBanners/StaffBannersScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffBannersParamList = {
  StaffBanners: undefined;
  StaffBannerForm: { bannerId?: string } | undefined;
};

export const staffBannersScreens: ScreenDefinitions<StaffBannersParamList> = {
  StaffBanners: { component: StaffBannersScreen, path: 'staff/banners', access: 'staff' },
  StaffBannerForm: { component: StaffBannerFormScreen, path: 'staff/banners/edit', access: 'staff' },
};
