export interface VideoMetadata {
  durationMs: number;
  /** The stored frame size, before any rotation. */
  width: number;
  height: number;
}

export interface VideoTranscoder {
  /** Returns null unless the file is an MP4 or MOV with a video stream and a duration. */
  probeFile(filePath: string): Promise<VideoMetadata | null>;
  /** Writes an upright 8-bit H.264/AAC MP4 of at most 720p and `maxDurationMs`, with `moov` first and no metadata. */
  transcodeFile(sourcePath: string, outputPath: string, maxDurationMs: number): Promise<void>;
  /** Returns a frame of the first seconds as a PNG. */
  extractFrame(filePath: string): Promise<Buffer>;
}
