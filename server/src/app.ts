import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerDependencies } from './dependencies.ts';
import { ApiError } from './http/ApiError.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { registerRoute } from './http/registerRoute.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { CALLBACK_PATH, sendCallbackErrorPage } from './modules/payments/paymentPages.ts';
import { routes } from './routes.ts';

export function createApp(dependencies: ServerDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  // Hashing every JSON body costs more than it saves; the one large response, the spot pins, sets its own ETag.
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger), helmet(), compression());
  for (const route of routes) registerRoute(app, route, dependencies);
  app.use((request) => {
    throw new ApiError(404, 'not_found', `No ${request.method} route matches this path`);
  });
  app.use(CALLBACK_PATH, createErrorHandler(dependencies.logger, sendCallbackErrorPage));
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
