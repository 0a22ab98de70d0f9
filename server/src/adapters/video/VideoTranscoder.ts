export type VideoTranscoder = object;
