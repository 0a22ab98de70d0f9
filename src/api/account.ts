import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/ApiError';
import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../stores/overlays';
import { useSessionStore } from '../stores/session';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { setCurrentUser } from './session';

export function useUpdateProfileMutation() {
  return useMutation({
    mutationFn: (body: Pick<RequestBody<'patch', '/me'>, 'displayName' | 'language'>) =>
      sendRequest('patch', '/me', { body }),
    onSuccess: setCurrentUser,
    meta: { hasInlineError: true },
  });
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
    onError(error) {
      if (hasErrorCode(error, 'offline')) useSessionStore.setState({ hasUnansweredDeletion: true });
      // SessionRejectionHandler reports a 401.
      if (!hasErrorCode(error, 'unauthenticated')) showErrorToast(error);
    },
    meta: { hasInlineError: true },
  });
}
