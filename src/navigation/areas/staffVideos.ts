import { StaffVideosScreen } from '../../screens/staffVideos/StaffVideosScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffVideosParamList = {
  StaffVideos: undefined;
};

export const staffVideosScreens: ScreenDefinitions<StaffVideosParamList> = {
  StaffVideos: { component: StaffVideosScreen, path: 'staff/videos', access: 'staff' },
};
