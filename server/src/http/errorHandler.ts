import type { ErrorRequestHandler, Response } from 'express';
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

type ErrorSender = (response: Response, error: ApiError) => void;

const sendJsonError: ErrorSender = (response, { code, message, details }) =>
  void response.type('json').json({ code, message, details });

/** `sendError` writes the body, after the status is set. */
export function createErrorHandler(logger: Logger, sendError = sendJsonError): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error);
    const { status } = apiError;
    if (status >= 500) logger.error({ err: error, requestId: response.getHeader('X-Request-Id') }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    sendError(response.status(status).set('Cache-Control', 'no-store'), apiError);
  };
}
