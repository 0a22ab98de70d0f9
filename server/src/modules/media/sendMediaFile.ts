import type { Response } from 'express';
import type { MediaStorage } from '../../adapters/storage/MediaStorage.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

/** Sends an immutable file, with byte-range support. Pages on other origins may embed it. */
export function sendMediaFile(
  response: Response,
  mediaStorage: MediaStorage,
  mediaId: string,
  fileName: string,
): Promise<void> {
  const options = {
    maxAge: '1y',
    immutable: true,
    // MEDIA_DIRECTORY may contain a segment that starts with a dot.
    dotfiles: 'allow' as const,
    headers: { 'Cross-Origin-Resource-Policy': 'cross-origin' },
  };
  return new Promise((resolve, reject) => {
    response.sendFile(mediaStorage.getFilePath(mediaId, fileName), options, (error?: NodeJS.ErrnoException) => {
      if (!error || error.code === 'ECONNABORTED' || response.headersSent) resolve();
      else reject(error.code === 'ENOENT' ? createNotFoundError('media', mediaId) : error);
    });
  });
}
