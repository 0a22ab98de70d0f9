// JavaScript, because Node.js loads a worker thread's file without the TypeScript loader of Vitest.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

/** @type {import('./decodeHeic.ts').HeicRequest} */
const { content, maxPixelCount } = workerData;
const [image] = await decodeHeic.all({ buffer: content });
if (!image) throw new Error('content holds no HEIC image');

const { width, height } = image;
if (width * height > maxPixelCount) {
  parentPort?.postMessage({ width, height, pixels: null });
} else {
  const { data } = await image.decode();
  parentPort?.postMessage({ width, height, pixels: data }, [/** @type {ArrayBuffer} */ (data.buffer)]);
}
