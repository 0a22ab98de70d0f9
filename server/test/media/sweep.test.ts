import { describe, expect, it, vi } from 'vitest';
import { detachMedia } from '../../src/modules/media/attachMedia.ts';
import { media } from '../../src/modules/media/tables.ts';
import { silenceErrorLog } from '../builders/errorLog.ts';
import { createTestImage } from '../builders/media.ts';
import { createTestSpot } from '../builders/spots.ts';
import { useTestServer } from '../support/testServer.ts';

const RETENTION_MINUTES = 24 * 60;
const server = useTestServer();

const getStatus = async (image) => (await server.guest.get(image.url)).status;

describe('deleteUnattachedMedia', () => {
  it('keeps an upload for 24 hours', async () => {
    const image = await createTestImage(server, null);

    await server.advanceMinutes(RETENTION_MINUTES - 5);

    expect(await getStatus(image)).toBe(200);
  });

  it('deletes the row and files of an upload after 24 hours', async () => {
    const image = await createTestImage(server, null);

    await server.advanceMinutes(RETENTION_MINUTES + 1);

    expect([await getStatus(image), await server.database.$count(media)]).toEqual([404, 0]);
  });

  it('deletes the later uploads when deleting the files of the oldest fails', async () => {
    await createTestImage(server, null);
    server.dependencies.clock.advanceMinutes(1);
    const image = await createTestImage(server, null);
    vi.spyOn(server.dependencies.mediaStorage, 'deleteFiles').mockRejectedValueOnce(new Error('EACCES'));
    silenceErrorLog();

    await expect(server.advanceMinutes(RETENTION_MINUTES + 1)).rejects.toThrow('sweeps failed');

    expect(await getStatus(image)).toBe(404);
  });

  it('keeps attached media', async () => {
    const spot = await createTestSpot(server);

    await server.advanceMinutes(RETENTION_MINUTES + 1);

    expect(await getStatus(spot.photo)).toBe(200);
  });

  it('keeps detached media that another row refers to', async () => {
    const spot = await createTestSpot(server);
    await detachMedia(server.database, [spot.photo.id], server.dependencies.clock.now());

    await server.advanceMinutes(RETENTION_MINUTES + 1);

    expect(await getStatus(spot.photo)).toBe(200);
  });
});
