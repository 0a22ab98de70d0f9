import { promisify } from 'node:util';
import express, { type IRouter } from 'express';
import type { ServerDependencies } from '../dependencies.ts';
import { authenticateRequest } from './authenticateRequest.ts';
import type { Route } from './defineRoute.ts';

const MAX_BODY_SIZE = '100kb';
const readJsonBody = promisify(express.json({ limit: MAX_BODY_SIZE }));
const readFormBody = promisify(express.urlencoded({ limit: MAX_BODY_SIZE }));

export function registerRoute(router: IRouter, route: Route, dependencies: ServerDependencies): void {
  if (route.path.startsWith('/staff/') && route.access !== 'staff') {
    throw new Error(`Route ${route.path} requires access "staff"; received "${route.access}"`);
  }
  const readBody = route.bodyEncoding === 'form' ? readFormBody : readJsonBody;
  const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');

  router[route.method](expressPath, async (request, response) => {
    // Authentication runs first, so 401 and 403 take precedence over a malformed body.
    const user = await authenticateRequest(request, route.access, dependencies);
    if (user) response.setHeader('Cache-Control', 'no-store');
    if (route.body) await readBody(request, response);
    await route.respond(request, response, user, dependencies);
  });
}
