import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.ts';
import { createErrorHandler } from '../src/http/errorHandler.ts';
import type { DevDependencies } from './createDevDependencies.ts';
import { createDevRouter } from './routes/devRouter.ts';

/** The production app plus the /dev routes, and CORS for the browser preview, which has its own port. */
export function createDevApp(dependencies: DevDependencies): Express {
  return express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/, maxAge: 600 }))
    .use('/dev', createDevRouter(dependencies), createErrorHandler(dependencies.logger))
    .use(createApp(dependencies));
}
