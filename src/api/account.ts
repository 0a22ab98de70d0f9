import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/ApiError';
import type { TokenStorage } from '../services/AppServices';
import { useServices } from '../services/ServicesContext';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { queryClient } from './queryClient';
import { CURRENT_USER_KEY, endSession, startSession, type User } from './session';

export type IdentifierKind = 'email' | 'phone';
export type CodeRequestPath = '/auth/request-code' | '/me/identifiers/request-code';
export type Verification = RequestBody<'post', '/auth/verify'>;

/** A code that is on its way. `resendAt` is an epoch time in milliseconds. */
export interface SentCode {
  kind: IdentifierKind;
  recipient: string;
  resendAt: number;
}

const setCurrentUser = (user: User) => void queryClient.setQueryData(CURRENT_USER_KEY, user);

/** A request within the resend interval succeeds too: the previous code is still valid and can be entered. */
function recoverPreviousDelivery(error: unknown): Schemas['CodeDelivery'] {
  if (!hasErrorCode(error, 'code_requested_too_soon')) throw error;
  return { recipient: String(error.details.recipient), resendAfterSeconds: Number(error.details.retryAfterSeconds) };
}

export function useRequestCodeMutation(path: CodeRequestPath) {
  return useMutation({
    async mutationFn({ kind, recipient }: Omit<SentCode, 'resendAt'>): Promise<SentCode> {
      const delivery = await sendRequest('post', path, { body: { [kind]: recipient } }).catch(recoverPreviousDelivery);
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

export function useAddIdentifierMutation() {
  return useMutation({
    mutationFn: (body: Verification) => sendRequest('post', '/me/identifiers', { body }),
    onSuccess: setCurrentUser,
    meta: { hasInlineError: true },
  });
}

export function useUpdateProfileMutation() {
  return useMutation({
    mutationFn: (body: Pick<RequestBody<'patch', '/me'>, 'displayName' | 'language'>) =>
      sendRequest('patch', '/me', { body }),
    onSuccess: setCurrentUser,
    meta: { hasInlineError: true },
  });
}

/** Does not wait for the server to revoke the token, so that signing out also works offline. */
export function signOut(tokenStorage: TokenStorage): Promise<void> {
  sendRequest('post', '/auth/sign-out', {}).catch(() => undefined);
  return endSession(tokenStorage);
}

export function useExportDataMutation() {
  const { shareFile } = useServices();
  return useMutation({
    async mutationFn() {
      const content = JSON.stringify(await sendRequest('get', '/me/export', {}), null, 2);
      await shareFile({ name: 'rampa-data.json', mimeType: 'application/json', content });
    },
  });
}

/** `onDeleted` also runs when the screen has been left, so it can be relied on to end the session. */
export function useDeleteAccountMutation(onDeleted: (status: Schemas['AccountDeletion']['status']) => Promise<void>) {
  return useMutation({
    mutationFn: () => sendRequest('delete', '/me', {}),
    onSuccess: ({ status }) => onDeleted(status),
  });
}
