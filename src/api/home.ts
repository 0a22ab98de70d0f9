import { useQuery } from '@tanstack/react-query';
import { sendRequest, type Schemas } from './client';

export type Banner = Schemas['Banner'];

export const HOME_KEY = ['home'];

export function useHomeQuery() {
  return useQuery({
    queryKey: HOME_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/home', { signal }),
    meta: { isPersisted: true },
  });
}
