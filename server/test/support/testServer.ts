import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { LoopbackServer } from './LoopbackServer.ts';

/** Serves the API on loopback for the calling test file; each test starts with empty tables. */
export function useTestServer() {
  const server = new LoopbackServer();
  beforeAll(() => server.start(inject('templateName')));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
