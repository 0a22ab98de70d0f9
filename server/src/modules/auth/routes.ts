import { readBearerToken } from '../../http/authenticateRequest.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { identifierSchema } from '../users/identifier.ts';
import { identifierRoutes } from './identifierRoutes.ts';
import { requestCode } from './requestCode.ts';
import { codeDeliverySchema, sessionSchema, verificationSchema } from './schemas.ts';
import { revokeSession } from './sessions.ts';
import { signIn } from './signIn.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Send a sign-in code to an email address or a mobile number',
    access: 'public',
    body: identifierSchema,
    response: codeDeliverySchema,
    handle: ({ body, language, request }, dependencies) =>
      requestCode(dependencies, { identifier: body, purpose: 'signIn', language, ipAddress: request.ip }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a bearer token',
    access: 'public',
    body: verificationSchema,
    response: sessionSchema,
    handle: ({ body, language }, dependencies) => signIn(dependencies, body, language),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke this request's bearer token",
    access: 'user',
    handle: ({ request }, dependencies) => revokeSession(dependencies, readBearerToken(request) ?? ''),
  }),
  ...identifierRoutes,
];
