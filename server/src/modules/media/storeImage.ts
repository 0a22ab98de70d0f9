import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { ServerDependencies } from '../../dependencies.ts';
import { getImageFileName, IMAGE_SIZES, toImage, type ImageSize } from './images.ts';
import type { Image } from './schemas.ts';
import { media } from './tables.ts';

const MAX_EDGE_PIXELS: Record<ImageSize, number> = { small: 256, medium: 560, large: 1600 };
const PLACEHOLDER_EDGE_PIXELS = 64;

const resizeToFit = (image: Sharp, edgePixels: number) =>
  image.clone().resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });

async function createPlaceholder(image: Sharp): Promise<string> {
  const { data, info } = await resizeToFit(image, PLACEHOLDER_EDGE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Returns upright sRGB pixels, which carry no metadata. */
export async function decodeToLargestSize(source: Sharp) {
  const { data, info } = await resizeToFit(source.autoOrient(), MAX_EDGE_PIXELS.large)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { image: sharp(data, { raw: { width, height, channels } }), width, height };
}

/** Stores `source` upright and without metadata, in every size. It stays unattached until `attachMedia`. */
export async function storeImage(
  { database, mediaStorage, clock }: ServerDependencies,
  source: Sharp,
  uploaderId: string | null,
): Promise<Image> {
  const { image, width, height } = await decodeToLargestSize(source);
  const id = randomUUID();
  const placeholder = await createPlaceholder(image);

  // The row precedes the files, so the sweep of unattached media removes the files of an interrupted write.
  const now = clock.now();
  await database
    .insert(media)
    .values({ id, kind: 'image', uploaderId, width, height, placeholder, createdAt: now, unattachedSince: now });
  await Promise.all(
    IMAGE_SIZES.map(async (size) => {
      const content = await resizeToFit(image, MAX_EDGE_PIXELS[size]).webp({ quality: 80, effort: 2 }).toBuffer();
      await mediaStorage.writeFile(id, getImageFileName(size), content);
    }),
  );
  return toImage(id, placeholder);
}
