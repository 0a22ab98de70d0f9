import { EditVideoScreen } from '../../screens/staffVideos/EditVideoScreen';
import { NewVideoScreen } from '../../screens/staffVideos/NewVideoScreen';
import { StaffVideosScreen } from '../../screens/staffVideos/StaffVideosScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffVideosParamList = {
  StaffVideos: undefined;
  NewVideo: undefined;
  EditVideo: { videoId: string };
};

export const staffVideosScreens: ScreenDefinitions<StaffVideosParamList> = {
  StaffVideos: { component: StaffVideosScreen, path: 'staff/videos', access: 'staff' },
  NewVideo: { component: NewVideoScreen, path: 'staff/videos/new', access: 'staff' },
  EditVideo: { component: EditVideoScreen, path: 'staff/videos/:videoId', access: 'staff' },
};
