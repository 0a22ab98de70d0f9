import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const executeFile = promisify(execFile);

async function withTemporaryDirectory(work) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rampa-video-'));
  try {
    return await work(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs ffmpeg once per argument string, in one directory, and returns the file that the last run writes. */
export function renderFile(...argumentStrings) {
  return withTemporaryDirectory(async (cwd) => {
    for (const argumentString of argumentStrings) {
      await executeFile('ffmpeg', ['-loglevel', 'error', ...argumentString.split(' ')], { cwd });
    }
    return readFile(path.join(cwd, argumentStrings.at(-1).split(' ').at(-1)));
  });
}

export function renderClip({ size = '160x90', durationSeconds = 1, frameRate = 5 } = {}) {
  return renderFile(`-f lavfi -i testsrc=s=${size}:d=${durationSeconds}:r=${frameRate} -preset ultrafast clip.mp4`);
}

/**
 * As an iPhone records in portrait: 10-bit HEVC stored in landscape with a rotation, a location tag and `moov` last.
 * Played upright, the top half is red and the bottom half is blue.
 */
export function renderPortraitPhoneClip() {
  return renderFile(
    '-f lavfi -i color=blue:s=1920x1080:d=0.6:r=5,drawbox=x=960:w=960:c=red:t=fill -f lavfi -i sine=d=0.6 ' +
      '-c:v libx265 -preset ultrafast -pix_fmt yuv420p10le -tag:v hvc1 -c:a pcm_s16le landscape.mov',
    '-i landscape.mov -c copy -metadata location=+41.0256+028.9741/ portrait.mov',
  ).then(rotateCounterclockwise);
}

/** Rewrites the first track's display matrix. The ffmpeg option for this differs between versions 5 and 7. */
function rotateCounterclockwise(content) {
  const matrixOffset = content.lastIndexOf('moov') + content.subarray(content.lastIndexOf('moov')).indexOf('tkhd') + 44;
  const fixedPointOne = 0x10000;
  const matrix = [0, -fixedPointOne, 0, fixedPointOne, 0, 0];
  matrix.forEach((value, index) => content.writeInt32BE(value, matrixOffset + index * 4));
  return content;
}

export function probeContent(content) {
  return withTemporaryDirectory(async (cwd) => {
    await writeFile(path.join(cwd, 'video.mp4'), content);
    const args = ['-loglevel', 'error', '-show_streams', '-show_format', '-of', 'json', 'video.mp4'];
    return JSON.parse((await executeFile('ffprobe', args, { cwd })).stdout);
  });
}

export const uploadVideo = (user, content) => user.api.post('/media').attach('file', content, 'clip.mp4');

/** Uploads `content` and creates its video, which stays `processing` until the jobs run. */
export async function submitVideo(staff, content, overrides = {}) {
  const upload = await uploadVideo(staff, content);
  const response = await staff.api
    .post('/staff/videos')
    .send({ title: 'Moda’da manual', tags: ['manual'], mediaId: upload.body.id, ...overrides })
    .expect(201);
  return { ...response.body, mediaId: upload.body.id };
}
