import { readBearerToken } from '../../http/authenticateRequest.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { identifierSchema } from '../users/identifier.ts';
import { userSchema } from '../users/schemas.ts';
import { addIdentifier, replaceIdentifier, requestNewIdentifierCode } from './changeIdentifier.ts';
import { reauthenticateUser, requestReauthenticationCode } from './reauthentication.ts';
import {
  codeDeliverySchema,
  kindParams,
  reauthenticationSchema,
  replacementSchema,
  verificationSchema,
} from './schemas.ts';

export const identifierRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/identifiers/request-code',
    summary: "Send a code to the user's new email address or mobile number",
    access: 'user',
    body: identifierSchema,
    response: codeDeliverySchema,
    handle: ({ body, user, request }, dependencies) => requestNewIdentifierCode(dependencies, user, body, request.ip),
  }),
  defineRoute({
    method: 'post',
    path: '/me/identifiers',
    summary: 'Add the verified email address or mobile number to the user',
    access: 'user',
    body: verificationSchema,
    response: userSchema,
    handle: ({ body, user }, dependencies) => addIdentifier(dependencies, user, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/identifiers/{kind}/reauthentication/request-code',
    summary: "Send a code to one of the user's current identifiers, to authorize the replacement of kind",
    access: 'user',
    params: kindParams,
    body: identifierSchema,
    response: codeDeliverySchema,
    handle: ({ params, body, user, request }, dependencies) =>
      requestReauthenticationCode(dependencies, user, {
        replacedKind: params.kind,
        identifier: body,
        ipAddress: request.ip,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/identifiers/{kind}/reauthentication',
    summary: 'Exchange that code for the token that authorizes the replacement of kind',
    access: 'user',
    params: kindParams,
    body: verificationSchema,
    response: reauthenticationSchema,
    handle: ({ params, body, user }, dependencies) => reauthenticateUser(dependencies, user, params.kind, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/identifiers',
    summary: 'Replace the email address or mobile number with the verified one, and sign out the other sessions',
    access: 'user',
    body: replacementSchema,
    response: userSchema,
    handle: ({ body, user, request }, dependencies) =>
      replaceIdentifier(dependencies, user, body, readBearerToken(request) ?? ''),
  }),
];
