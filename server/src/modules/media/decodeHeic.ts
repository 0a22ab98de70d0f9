import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const DECODE_TIMEOUT_MS = 60_000;
// Decoding a 12-megapixel photo takes about 260 MiB, so each process decodes one at a time.
const limitConcurrency = pLimit(1);

export interface HeicRequest {
  content: Uint8Array;
  maxPixelCount: number;
}

interface HeicResult {
  width: number;
  height: number;
  /** Upright RGBA; null when the image exceeds `maxPixelCount`. */
  pixels: Uint8ClampedArray | null;
}

/** sharp's binary has no HEVC decoder. The WebAssembly decoder blocks its thread for seconds, so it gets its own. */
export function decodeHeic(request: HeicRequest): Promise<HeicResult> {
  return limitConcurrency(async () => {
    // `stdout: true` keeps the decoder's diagnostics out of the JSON log.
    const worker = new Worker(new URL('heicWorker.js', import.meta.url), { workerData: request, stdout: true });
    try {
      const messages = await once(worker, 'message', { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
      return messages[0] as HeicResult;
    } finally {
      await worker.terminate();
    }
  });
}
