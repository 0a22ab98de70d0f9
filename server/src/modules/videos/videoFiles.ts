export const MAX_VIDEO_BYTES = 200 * 1024 * 1024;
export const MAX_VIDEO_DURATION_MS = 10 * 60_000;

/** The upload. It can hold a location tag, so it is never served, and is deleted after processing. */
export const SOURCE_FILE_NAME = 'source';
export const PLAYABLE_FILE_NAME = 'video.mp4';

export const getVideoUrl = (mediaId: string) => `/media/videos/${mediaId}`;
