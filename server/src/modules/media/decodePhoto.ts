import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/ApiError.ts';
import { decodeHeic } from './decodeHeic.ts';
import { decodeToLargestSize } from './storeImage.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];
export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', ...HEIC_MIME_TYPES];

function createPixelLimitError(width: number, height: number): ApiError {
  const message = `A photo must have at most ${MAX_PIXEL_COUNT} pixels; received ${width} x ${height}`;
  return new ApiError(413, 'image_too_many_pixels', message, { maxPixelCount: MAX_PIXEL_COUNT });
}

async function openHeic(content: Buffer): Promise<Sharp> {
  const { width, height, pixels } = await decodeHeic({ content, maxPixelCount: MAX_PIXEL_COUNT });
  if (!pixels) throw createPixelLimitError(width, height);
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

async function openJpegOrPng(content: Buffer): Promise<Sharp> {
  // The default, failOn: 'warning', refuses valid photos from some phones.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_PIXEL_COUNT) throw createPixelLimitError(width, height);
  return image;
}

/** Decodes every pixel of `content`, so that a damaged file is refused before anything is stored. */
export async function decodePhoto(content: Buffer, mimeType: string): Promise<Sharp> {
  const openImage = HEIC_MIME_TYPES.includes(mimeType) ? openHeic : openJpegOrPng;
  try {
    return (await decodeToLargestSize(await openImage(content))).image;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(400, 'image_unreadable', `file is a truncated or damaged ${mimeType}`);
  }
}
