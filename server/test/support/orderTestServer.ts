import { afterEach } from 'vitest';
import { expectConservation } from './conservation.ts';
import { useTestServer } from './testServer.ts';

/** As `useTestServer`, and each test ends with the conservation check. */
export function useOrderTestServer() {
  const server = useTestServer();
  afterEach(() => expectConservation(server.database.$client));
  return server;
}
