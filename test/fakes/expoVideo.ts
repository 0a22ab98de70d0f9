export const VideoView = 'VideoView';
