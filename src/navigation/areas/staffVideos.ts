import { StaffEditVideoScreen } from '../../screens/staffVideos/StaffEditVideoScreen';
import { StaffNewVideoScreen } from '../../screens/staffVideos/StaffNewVideoScreen';
import { StaffVideosScreen } from '../../screens/staffVideos/StaffVideosScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffVideosParamList = {
  StaffVideos: undefined;
  StaffNewVideo: undefined;
  StaffEditVideo: { videoId: string };
};

export const staffVideosScreens: ScreenDefinitions<StaffVideosParamList> = {
  StaffVideos: { component: StaffVideosScreen, path: 'staff/videos', access: 'staff' },
  StaffNewVideo: { component: StaffNewVideoScreen, path: 'staff/videos/new', access: 'staff' },
  StaffEditVideo: { component: StaffEditVideoScreen, path: 'staff/videos/:videoId', access: 'staff' },
};
