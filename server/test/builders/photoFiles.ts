import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } };

/** The transformation that a camera applies to the upright image before it stores each EXIF orientation. */
const STORED_TRANSFORMATIONS = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

/** 96 x 64 pixels, blue, with a red top-left quarter. */
export async function createUprightImage() {
  const marker = { create: { width: 48, height: 32, channels: 3, background: 'red' } };
  const content = await sharp({ create: { width: 96, height: 64, channels: 3, background: 'blue' } })
    .composite([{ input: marker, gravity: 'northwest' }])
    .png()
    .toBuffer();
  return sharp(content);
}

/** A JPEG with a GPS position that displays as the upright image. */
export async function createJpegFile(orientation = 1) {
  const storedImage = STORED_TRANSFORMATIONS[orientation](await createUprightImage());
  return storedImage.withExif(GPS_EXIF).withMetadata({ orientation }).jpeg().toBuffer();
}

/** The output of `heif-enc` for `createJpegFile(1)`; sharp cannot encode HEVC. */
export const readHeicFile = () => readFile(new URL('upright.heic', import.meta.url));
