import { readFile, rm } from 'node:fs/promises';
import type { Request, Response } from 'express';
import { fileTypeFromFile } from 'file-type';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { User } from '../users/tables.ts';
import { storeVideoUpload } from '../videos/storeVideoUpload.ts';
import { MAX_VIDEO_BYTES } from '../videos/videoFiles.ts';
import { decodePhoto, PHOTO_MIME_TYPES } from './decodePhoto.ts';
import { createFileTooLargeError, isWriteFailure, receiveFile } from './receiveFile.ts';
import type { Upload } from './schemas.ts';
import { storeImage } from './storeImage.ts';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];
// Staff upload the photos of a whole catalog in one sitting.
const STAFF_RATE_LIMIT_FACTOR = 10;

async function storeFile(dependencies: ServerDependencies, user: User, file: Express.Multer.File): Promise<Upload> {
  const mimeType = (await fileTypeFromFile(file.path))?.mime ?? 'unknown';
  if (user.isStaff && VIDEO_MIME_TYPES.includes(mimeType)) return storeVideoUpload(dependencies, file.path, user.id);
  if (!PHOTO_MIME_TYPES.includes(mimeType)) {
    const formats = user.isStaff ? 'JPEG, PNG, HEIC, MP4 or MOV' : 'JPEG, PNG or HEIC';
    throw new ApiError(415, 'unsupported_media_type', `file must be ${formats}; its content is of type ${mimeType}`);
  }
  if (file.size > MAX_PHOTO_BYTES) throw createFileTooLargeError(MAX_PHOTO_BYTES);
  return storeImage(dependencies, await decodePhoto(await readFile(file.path), mimeType), user.id);
}

async function receiveAndStoreFile(dependencies: ServerDependencies, user: User, request: Request, response: Response) {
  const file = await receiveFile(request, response, user.isStaff ? MAX_VIDEO_BYTES : MAX_PHOTO_BYTES);
  try {
    return await storeFile(dependencies, user, file);
  } finally {
    await rm(file.path, { force: true });
  }
}

/** Stores a photo, or a video from staff. The content determines the type; the name and declared type are ignored. */
export async function uploadMedia(
  dependencies: ServerDependencies,
  user: User,
  request: Request,
  response: Response,
): Promise<Upload> {
  await consumeRateLimit(dependencies, {
    name: 'uploads',
    subject: user.id,
    maxCount: dependencies.config.limits.uploadsPerUserPerHour * (user.isStaff ? STAFF_RATE_LIMIT_FACTOR : 1),
    windowSeconds: 3600,
  });
  try {
    return await receiveAndStoreFile(dependencies, user, request, response);
  } catch (error) {
    if (!isWriteFailure(error)) throw error;
    dependencies.logger.error({ err: error }, 'writing an upload failed');
    throw new ApiError(503, 'storage_unavailable', 'MEDIA_DIRECTORY or the temporary directory is not writable');
  }
}
