import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientFailure } from '../db/errors.ts';
import { ApiError } from './ApiError.ts';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientFailure(error)) return new ApiError(503, 'service_unavailable', 'A dependency is unreachable');

  // Express and body-parser set `status` on client errors. Their messages can quote the body, so none is forwarded.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError(413, 'body_too_large', 'The request body exceeds the size limit');
  if (status >= 400 && status < 500) return new ApiError(status, 'bad_request', 'The URL, headers or body are invalid');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = toApiError(error);
    if (status >= 500) logger.error({ err: error, requestId: response.getHeader('X-Request-Id') }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(status).type('json').set('Cache-Control', 'no-store').json({ code, message, details });
  };
}
