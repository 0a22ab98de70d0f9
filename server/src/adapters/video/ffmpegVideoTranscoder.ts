import type { VideoTranscoder } from './VideoTranscoder.ts';

export const ffmpegVideoTranscoder: VideoTranscoder = {};
