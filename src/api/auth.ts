import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/ApiError';
import type { TokenStorage } from '../services/AppServices';
import { useServices } from '../services/ServicesContext';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { endSession, setCurrentUser, startSession } from './session';

export type IdentifierKind = 'email' | 'phone';
export type Verification = RequestBody<'post', '/auth/verify'>;
export type CodeSender = (body: RequestBody<'post', '/auth/request-code'>) => Promise<Schemas['CodeDelivery']>;

/** A code that is on its way. `resendAt` is an epoch time in milliseconds. */
export interface SentCode {
  kind: IdentifierKind;
  recipient: string;
  resendAt: number;
}

export const sendSignInCode: CodeSender = (body) => sendRequest('post', '/auth/request-code', { body });
export const sendNewIdentifierCode: CodeSender = (body) =>
  sendRequest('post', '/me/identifiers/request-code', { body });

export function createReauthenticationCodeSender(replacedKind: IdentifierKind): CodeSender {
  return (body) =>
    sendRequest('post', '/me/identifiers/{kind}/reauthentication/request-code', { path: { kind: replacedKind }, body });
}

/** A request within the resend interval succeeds too: the previous code is still valid and can be entered. */
function recoverPreviousDelivery(error: unknown): Schemas['CodeDelivery'] {
  if (!hasErrorCode(error, 'code_requested_too_soon')) throw error;
  return { recipient: String(error.details.recipient), resendAfterSeconds: Number(error.details.retryAfterSeconds) };
}

export function useRequestCodeMutation(sendCode: CodeSender) {
  return useMutation({
    async mutationFn({ kind, recipient }: Omit<SentCode, 'resendAt'>): Promise<SentCode> {
      const delivery = await sendCode({ [kind]: recipient }).catch(recoverPreviousDelivery);
      return { kind, recipient: delivery.recipient, resendAt: Date.now() + delivery.resendAfterSeconds * 1000 };
    },
    meta: { hasInlineError: true },
  });
}

export function useSignInMutation() {
  const { tokenStorage } = useServices();
  return useMutation({
    async mutationFn(body: Verification) {
      const { token, user } = await sendRequest('post', '/auth/verify', { body });
      await startSession(tokenStorage, token, user);
      return user;
    },
    meta: { hasInlineError: true },
  });
}

/** Does not wait for the server to revoke the token, so that signing out also works offline. */
export function signOut(tokenStorage: TokenStorage): Promise<void> {
  sendRequest('post', '/auth/sign-out', {}).catch(() => undefined);
  return endSession(tokenStorage);
}

export function useAddIdentifierMutation() {
  return useMutation({
    mutationFn: (body: Verification) => sendRequest('post', '/me/identifiers', { body }),
    onSuccess: setCurrentUser,
    meta: { hasInlineError: true },
  });
}

/** Resolves to the token that authorizes the replacement of `replacedKind`. */
export async function reauthenticateUser(replacedKind: IdentifierKind, body: Verification): Promise<string> {
  const path = { kind: replacedKind };
  return (await sendRequest('post', '/me/identifiers/{kind}/reauthentication', { path, body })).reauthenticationToken;
}

export function useReplaceIdentifierMutation() {
  return useMutation({
    mutationFn: (body: RequestBody<'put', '/me/identifiers'>) => sendRequest('put', '/me/identifiers', { body }),
    onSuccess: setCurrentUser,
    meta: { hasInlineError: true },
  });
}
