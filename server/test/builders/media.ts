import sharp from 'sharp';
import { storeImage } from '../../src/modules/media/storeImage.ts';

/** Stores an unattached image as an upload of `uploader`. */
export function createTestImage(server, uploader, { width = 40, height = 30 } = {}) {
  const source = sharp({ create: { width, height, channels: 3, background: 'coral' } });
  return storeImage(server.dependencies, source, uploader?.id ?? null);
}
