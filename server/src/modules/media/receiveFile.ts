import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createValidationError } from '../../http/ApiError.ts';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const WRITE_FAILURE_CODES = ['EACCES', 'EPERM', 'EROFS', 'ENOSPC', 'EDQUOT', 'ENOTDIR', 'EEXIST', 'EIO'];

export const createFileTooLargeError = (maxBytes: number) =>
  new ApiError(413, 'file_too_large', `file must be at most ${maxBytes} bytes`, { maxBytes });

const createMissingFileError = () =>
  createValidationError([
    { path: 'file', reason: 'invalid_type', message: 'must be the only file of a multipart/form-data body' },
  ]);

export const isWriteFailure = (error: unknown) =>
  error instanceof Error && 'code' in error && WRITE_FAILURE_CODES.includes(String(error.code));

/** Streams the multipart field `file` to a temporary file, which the caller deletes. */
export async function receiveFile(request: Request, response: Response, maxBytes: number) {
  if (Number(request.headers['content-length']) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createFileTooLargeError(maxBytes);
  }
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const readMultipartBody = promisify(multer({ dest: tmpdir(), limits }).single('file'));
  try {
    await readMultipartBody(request, response);
  } catch (error) {
    if (isWriteFailure(error)) throw error;
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? createFileTooLargeError(maxBytes) : createMissingFileError();
  }
  if (!request.file) throw createMissingFileError();
  return request.file;
}
