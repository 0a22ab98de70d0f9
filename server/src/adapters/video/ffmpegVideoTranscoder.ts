import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { VideoMetadata, VideoTranscoder } from './VideoTranscoder.ts';

const PROBE_TIMEOUT_MS = 20_000;
const FRAME_TIMEOUT_MS = 30_000;
const TRANSCODE_TIMEOUT_MS = 30 * 60_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

// Fits 1280 × 720 or 720 × 1280 without enlarging. ffmpeg rotates the frames upright before this filter.
const SCALE_FILTER =
  "scale=w='min(iw,if(gte(iw,ih),1280,720))':h='min(ih,if(gte(iw,ih),720,1280))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';

const ENCODING_ARGUMENTS = [
  ['-map', '0:V:0', '-map', '0:a:0?'],
  ['-map_metadata', '-1', '-map_chapters', '-1'],
  ['-vf', SCALE_FILTER, '-fpsmax', '60'],
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-maxrate', '4M', '-bufsize', '8M', '-pix_fmt', 'yuv420p'],
  ['-c:a', 'aac', '-b:a', '128k', '-ac', '2'],
  // Two encoder threads leave processor time for requests.
  ['-threads', '2'],
  ['-movflags', '+faststart', '-f', 'mp4'],
].flat();

const probeOutputSchema = z.object({
  format: z.object({ duration: z.coerce.number().positive() }),
  streams: z.tuple([z.object({ width: z.int().positive(), height: z.int().positive() })]),
});

/** Forces the MP4/MOV demuxer and the file protocol, so that a playlist cannot refer to other files or URLs. */
const createInputArguments = (filePath: string) => [
  '-protocol_whitelist',
  'file',
  '-f',
  'mov',
  '-i',
  `file:${filePath}`,
];

const executeFile = promisify(execFile);

async function runProgram(program: 'ffmpeg' | 'ffprobe', args: string[], timeoutMs: number): Promise<Buffer> {
  const { stdout } = await executeFile(program, ['-loglevel', 'error', ...args], {
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_BYTES,
    encoding: 'buffer',
  });
  return stdout;
}

async function probeFile(filePath: string): Promise<VideoMetadata | null> {
  const selection = ['-select_streams', 'V:0', '-show_entries', 'stream=width,height:format=duration', '-of', 'json'];
  try {
    const output = await runProgram('ffprobe', [...createInputArguments(filePath), ...selection], PROBE_TIMEOUT_MS);
    const { data } = probeOutputSchema.safeParse(JSON.parse(output.toString()));
    return data ? { ...data.streams[0], durationMs: Math.round(data.format.duration * 1000) } : null;
  } catch (error) {
    // A numeric code is ffprobe's exit status for an unreadable file. A timeout or a missing program has none.
    if (typeof (error as ExecFileException).code === 'number') return null;
    throw error;
  }
}

async function transcodeFile(sourcePath: string, outputPath: string, maxDurationMs: number): Promise<void> {
  const outputArguments = [...ENCODING_ARGUMENTS, '-t', `${maxDurationMs}ms`, '-y', `file:${outputPath}`];
  await runProgram(
    'ffmpeg',
    ['-nostdin', ...createInputArguments(sourcePath), ...outputArguments],
    TRANSCODE_TIMEOUT_MS,
  );
}

function extractFrame(filePath: string): Promise<Buffer> {
  // The thumbnail filter picks the most representative of 60 frames, which skips a fade from black.
  const outputArguments = ['-vf', 'thumbnail=60', '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', 'pipe:1'];
  return runProgram('ffmpeg', ['-nostdin', ...createInputArguments(filePath), ...outputArguments], FRAME_TIMEOUT_MS);
}

export const ffmpegVideoTranscoder: VideoTranscoder = { probeFile, transcodeFile, extractFrame };
