import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { ffmpegVideoTranscoder } from '../../src/adapters/video/ffmpegVideoTranscoder.ts';
import { videos } from '../../src/modules/videos/tables.ts';
import { SOURCE_FILE_NAME } from '../../src/modules/videos/videoFiles.ts';
import { silenceErrorLog } from '../builders/errorLog.ts';
import { createTestStaff } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { probeContent, renderClip, renderPortraitPhoneClip, submitVideo, uploadVideo } from './videoFixtures.ts';

const server = useTestServer();
let clip;
let staff;

beforeAll(async () => {
  clip = await renderClip();
});
beforeEach(async () => {
  staff = await createTestStaff(server);
});

const getStatus = async (video) => (await staff.api.get(`/staff/videos/${video.id}`)).body.status;
const getSourcePath = (video) => server.dependencies.mediaStorage.getFilePath(video.mediaId, SOURCE_FILE_NAME);
const listFiles = (video) => readdir(path.dirname(getSourcePath(video)));

async function publishVideo(content) {
  const { id, mediaId } = await submitVideo(staff, content);
  await server.runJobs();
  return { ...(await server.guest.get(`/videos/${id}`).expect(200)).body, mediaId };
}

function replaceTranscodeFile(transcodeFile) {
  server.dependencies.videoTranscoder = { ...ffmpegVideoTranscoder, transcodeFile };
}

it('lists a video only after processing', async () => {
  const video = await submitVideo(staff, clip);
  expect((await server.guest.get('/videos')).body.items).toEqual([]);
  await server.runJobs();
  expect((await server.guest.get('/videos')).body.items).toMatchObject([{ id: video.id, durationMs: 1000 }]);
});

it.each([
  ['1920x1080', { width: 1280, height: 720 }],
  ['1080x1080', { width: 720, height: 720 }],
  ['321x181', { width: 320, height: 180 }],
])('scales %s to %o', async (size, expectedSize) => {
  expect(await publishVideo(await renderClip({ size }))).toMatchObject(expectedSize);
});

it('keeps only the playable copy', async () => {
  expect(await listFiles(await publishVideo(clip))).toEqual(['video.mp4']);
});

it('keeps the poster past the sweep of unattached media', async () => {
  const video = await publishVideo(clip);
  await server.advanceMinutes(48 * 60);
  await server.guest.get(video.poster.url).expect(200);
});

describe('a portrait HEVC MOV with moov last', () => {
  let phoneClip;
  beforeAll(async () => {
    phoneClip = await renderPortraitPhoneClip();
  });

  it('is served as upright 8-bit H.264 and AAC, with moov first and no location', async () => {
    expect(phoneClip.includes('+41.0256')).toBe(true);
    const video = await publishVideo(phoneClip);
    const content = (await server.guest.get(video.videoUrl)).body;
    const { streams, format } = await probeContent(content);

    expect(streams).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', width: 720, height: 1280 },
      { codec_name: 'aac' },
    ]);
    expect(streams[0].side_data_list).toBeUndefined();
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
    expect(format.tags).not.toHaveProperty('location');
  });

  it('gets an upright poster', async () => {
    const video = await publishVideo(phoneClip);
    const poster = sharp((await server.guest.get(video.poster.url)).body);
    const [red, , blue] = await poster.extract({ left: 360, top: 100, width: 1, height: 1 }).raw().toBuffer();
    expect(red).toBeGreaterThan(blue);
  });
});

describe('faults', () => {
  beforeEach(silenceErrorLog);

  it('recovers from one failed attempt', async () => {
    replaceTranscodeFile(vi.fn(ffmpegVideoTranscoder.transcodeFile).mockRejectedValueOnce(new Error('timeout')));
    const video = await submitVideo(staff, clip);
    await server.runJobs();
    expect(await getStatus(video)).toBe('ready');
  });

  it('marks an undecodable video failed and processes the next one', async () => {
    const undecodableVideo = await submitVideo(staff, clip);
    const nextVideo = await submitVideo(staff, clip);
    await writeFile(getSourcePath(undecodableVideo), 'text');
    await server.runJobs();
    expect([await getStatus(undecodableVideo), await getStatus(nextVideo)]).toEqual(['failed', 'ready']);
  });

  it('processes a failed video again on retry', async () => {
    replaceTranscodeFile(() => Promise.reject(new Error('ENOSPC')));
    const video = await submitVideo(staff, clip);
    await server.runJobs();
    replaceTranscodeFile(ffmpegVideoTranscoder.transcodeFile);
    await staff.api.post(`/staff/videos/${video.id}/retry`).expect(200);
    await server.runJobs();
    expect(await getStatus(video)).toBe('ready');
  });

  it('a second worker starts nothing while a lease is active', async () => {
    const transcodeFile = vi.fn(ffmpegVideoTranscoder.transcodeFile).mockImplementationOnce(async (...args) => {
      await submitVideo(staff, clip);
      await server.runJobs();
      callCountDuringLease = transcodeFile.mock.calls.length;
      await ffmpegVideoTranscoder.transcodeFile(...args);
    });
    let callCountDuringLease;
    replaceTranscodeFile(transcodeFile);
    await submitVideo(staff, clip);
    await server.runJobs();
    expect(callCountDuringLease).toBe(1);
    expect((await server.guest.get('/videos')).body.items).toHaveLength(2);
  });

  it('renews the lease during a long attempt', async ({ onTestFinished }) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { clock } = server.dependencies;
    const isLeaseActive = async () => (await server.database.select().from(videos))[0].leaseExpiresAt > clock.now();
    replaceTranscodeFile(async (...args) => {
      clock.advanceMinutes(1);
      vi.advanceTimersByTime(60_000);
      await vi.waitUntil(isLeaseActive, { timeout: 10_000 });
      await ffmpegVideoTranscoder.transcodeFile(...args);
    });
    await submitVideo(staff, clip);
    await server.runJobs();
    expect(await server.database.select().from(videos)).toMatchObject([{ status: 'ready', processingAttemptCount: 1 }]);
  });

  it('does not follow a playlist to another file', async () => {
    const video = await submitVideo(staff, clip);
    await writeFile(`${getSourcePath(video)}.mp4`, clip);
    await writeFile(getSourcePath(video), `ffconcat version 1.0\nfile ${SOURCE_FILE_NAME}.mp4\n`);
    await server.runJobs();
    expect(await getStatus(video)).toBe('failed');
  });

  it('answers an upload with 503 when ffprobe is not on PATH', async ({ onTestFinished }) => {
    vi.stubEnv('PATH', server.dependencies.config.mediaDirectory);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(await uploadVideo(staff, clip)).toMatchObject({ status: 503, body: { code: 'video_tools_unavailable' } });
  });

  it('a video deleted during processing stays deleted', async () => {
    const video = await submitVideo(staff, clip);
    replaceTranscodeFile(async (...args) => {
      await staff.api.delete(`/staff/videos/${video.id}`).expect(204);
      await ffmpegVideoTranscoder.transcodeFile(...args);
    });
    await server.runJobs();
    expect((await staff.api.get('/staff/videos')).body.items).toEqual([]);
  });
});
