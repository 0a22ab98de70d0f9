import { VideoPlayerScreen } from '../../screens/videos/VideoPlayerScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type VideosParamList = {
  VideoPlayer: { videoId: string };
};

export const videosScreens: ScreenDefinitions<VideosParamList> = {
  VideoPlayer: { component: VideoPlayerScreen, path: 'videos/:videoId', access: 'public' },
};
