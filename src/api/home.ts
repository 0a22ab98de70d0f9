import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n/i18n';
import { sendRequest, type Schemas } from './client';
import { queryClient } from './queryClient';

export type Home = Schemas['Home'];
export type Banner = Schemas['Banner'];

export const HOME_KEY = ['home'];

// The server sends the banners in the request's language.
i18n.on('languageChanged', () => void queryClient.invalidateQueries({ queryKey: HOME_KEY }));

export function useHomeQuery() {
  return useQuery({
    queryKey: HOME_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/home', { signal }),
    meta: { isPersisted: true },
  });
}
