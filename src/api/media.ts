import { ApiError } from '../lib/ApiError';
import type { AppServices, LocalFile } from '../services/AppServices';
import { sendRawRequest, type Schemas } from './client';

// Progress counts bytes as sent once the system has buffered them, so a weak signal can be silent for a minute.
const STALL_TIMEOUT_MS = 120_000;

interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

function postFormData(formData: FormData, { onProgress, signal }: UploadOptions): Promise<Schemas['Upload']> {
  return sendRawRequest({
    method: 'post',
    url: '/media',
    data: formData,
    // Without it, axios declares a URL-encoded body on React Native. The platform appends the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

/** May take any time while it makes progress, and fails with `upload_stalled` when it makes none. */
export async function uploadMedia(
  appendFile: AppServices['appendFile'],
  file: LocalFile,
  { onProgress, signal }: UploadOptions,
): Promise<Schemas['Upload']> {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const formData = new FormData();
  await appendFile(formData, 'file', file);

  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  function reportProgress(progress: number) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    onProgress(progress);
  }

  reportProgress(0);
  try {
    return await postFormData(formData, { onProgress: reportProgress, signal: controller.signal });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal.aborted;
    throw hasStalled ? new ApiError(0, 'upload_stalled', `No progress within ${STALL_TIMEOUT_MS} ms`) : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
