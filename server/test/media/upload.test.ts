import { readdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeHeic } from '../../src/modules/media/decodeHeic.ts';
import { media } from '../../src/modules/media/tables.ts';
import { createJpegFile, createUprightImage, readHeicFile } from '../builders/photoFiles.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const UPRIGHT = { width: 96, height: 64, isTopLeftRed: true };
const server = useTestServer();

async function uploadFile(content, user?) {
  const uploader = user ?? (await createTestUser(server));
  return uploader.api.post('/media').attach('file', content, 'fotoğraf.jpg');
}

async function readOrientation(url) {
  const response = await server.guest.get(url);
  const { data, info } = await sharp(response.body).raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, isTopLeftRed: data[0] > 200 && data[2] < 60 };
}

const padFile = (content, byteCount) => Buffer.concat([content], byteCount);

describe('POST /media', () => {
  it('returns 401 for a guest', async () => {
    const response = await server.guest.post('/media').attach('file', await createJpegFile(), 'a.jpg');

    expect(response.status).toBe(401);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])('serves a JPEG with EXIF orientation %i upright', async (orientation) => {
    const response = await uploadFile(await createJpegFile(orientation));

    expect(await readOrientation(response.body.url)).toEqual(UPRIGHT);
  });

  it('accepts a PNG', async () => {
    const response = await uploadFile(await (await createUprightImage()).png().toBuffer());

    expect(await readOrientation(response.body.url)).toEqual(UPRIGHT);
  });

  it('accepts a greyscale 16-bit PNG', async () => {
    const content = await (await createUprightImage()).toColourspace('grey16').png().toBuffer();

    expect((await uploadFile(content)).status).toBe(201);
  });

  it('accepts a HEIC', async () => {
    const response = await uploadFile(await readHeicFile());

    expect(await readOrientation(response.body.url)).toEqual(UPRIGHT);
  });

  it.each(['small', 'medium', 'large'])('removes the EXIF data from size %s', async (size) => {
    const content = await createJpegFile();
    const upload = await uploadFile(content);

    const response = await server.guest.get(upload.body.url).query({ size });

    expect((await sharp(content).metadata()).exif).toBeDefined();
    expect((await sharp(response.body).metadata()).exif).toBeUndefined();
  });

  it('accepts a file of exactly 5 MB', async () => {
    const response = await uploadFile(padFile(await createJpegFile(), MAX_PHOTO_BYTES));

    expect(response.status).toBe(201);
  });

  it.each([
    ['5 MB + 1 byte', 413, 'file_too_large', async () => padFile(await createJpegFile(), MAX_PHOTO_BYTES + 1)],
    ['20 MB', 413, 'file_too_large', async () => padFile(await createJpegFile(), 4 * MAX_PHOTO_BYTES)],
    ['text', 415, 'unsupported_media_type', () => Buffer.from('not an image')],
    ['an empty file', 415, 'unsupported_media_type', () => Buffer.alloc(0)],
    ['a GIF', 415, 'unsupported_media_type', async () => (await createUprightImage()).gif().toBuffer()],
    ['an MP4', 415, 'unsupported_media_type', () => Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isommp41')],
    ['a truncated JPEG', 400, 'image_unreadable', async () => (await createJpegFile()).subarray(0, -60)],
    ['a truncated HEIC', 400, 'image_unreadable', async () => (await readHeicFile()).subarray(0, 200)],
    [
      'a PNG of 7,100 x 7,100 pixels',
      413,
      'image_too_many_pixels',
      () =>
        sharp({ create: { width: 7100, height: 7100, channels: 3, background: 'white' } })
          .png()
          .toBuffer(),
    ],
  ])('refuses %s with %i %s and stores nothing', async (_description, expectedStatus, expectedCode, createContent) => {
    const response = await uploadFile(await createContent());

    expect([response.status, response.body.code]).toEqual([expectedStatus, expectedCode]);
    expect(await server.database.$count(media)).toBe(0);
    await expect(readdir(server.dependencies.config.mediaDirectory)).rejects.toThrow('ENOENT');
  });

  it('applies the 5 MB limit to a photo from staff', async () => {
    const content = padFile(await createJpegFile(), MAX_PHOTO_BYTES + 1);

    const response = await uploadFile(content, await createTestStaff(server));

    expect([response.status, response.body.details]).toEqual([413, { maxBytes: MAX_PHOTO_BYTES }]);
  });

  it.each([
    ['a JSON body', (request) => request.send({ file: 'x' })],
    ['another field name', (request) => request.attach('photo', Buffer.from('x'), 'a.jpg')],
    ['a body without its boundary', (request) => request.type('multipart/form-data; boundary=x').send('--y')],
  ])('returns 400 for %s', async (_description, addBody) => {
    const user = await createTestUser(server);

    const response = await addBody(user.api.post('/media'));

    expect([response.status, response.body.code]).toEqual([400, 'validation_failed']);
  });

  it('returns 429 past uploadsPerUserPerHour', async () => {
    server.dependencies.config.limits.uploadsPerUserPerHour = 1;
    const user = await createTestUser(server);
    await uploadFile(await createJpegFile(), user);

    const response = await uploadFile(await createJpegFile(), user);

    expect(response.status).toBe(429);
  });

  it('returns 503 when the media directory cannot be created', async () => {
    await writeFile(server.dependencies.config.mediaDirectory, '');

    const response = await uploadFile(await createJpegFile());

    expect([response.status, response.body.code]).toEqual([503, 'storage_unavailable']);
  });
});

describe('decodeHeic', () => {
  it('returns only the dimensions of an image above maxPixelCount', async () => {
    const result = await decodeHeic({ content: await readHeicFile(), maxPixelCount: 96 * 64 - 1 });

    expect(result).toEqual({ width: 96, height: 64, pixels: null });
  });
});
