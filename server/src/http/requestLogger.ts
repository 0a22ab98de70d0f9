import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route template instead of the URL, and no header or address: each of those can hold personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ requestId, method: request.method, route, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
