import type { AppServices, LocalFile } from '../services/AppServices';
import { sendRawRequest, type Schemas } from './client';

interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Has no timeout, because a large file on a weak signal takes minutes; cancel it with `signal`. */
export async function uploadMedia(
  appendFile: AppServices['appendFile'],
  file: LocalFile,
  { onProgress, signal }: UploadOptions = {},
): Promise<Schemas['Upload']> {
  const formData = new FormData();
  await appendFile(formData, 'file', file);
  return sendRawRequest({
    method: 'post',
    url: '/media',
    data: formData,
    // Without it, axios declares a URL-encoded body on React Native. The platform appends the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
}
