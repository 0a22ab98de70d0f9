import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../support/testServer.ts';
import { createFixture, EXAMPLES, OPERATIONS, prepareRequest, sendOperation } from './operations.ts';

const server = useTestServer();

async function countQueries(operation, request) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await sendOperation(server, operation, request).expect(operation.successStatus);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return queryCount;
}

describe('the example requests', () => {
  it('cover exactly the operations of openapi.json', () => {
    expect(Object.keys(EXAMPLES).sort()).toEqual(OPERATIONS.map(({ name }) => name).sort());
  });

  it.for(OPERATIONS.filter(({ method }) => method !== 'get'))('$name succeeds', async (operation) => {
    const request = await prepareRequest(operation, await createFixture(server));

    const response = await sendOperation(server, operation, request);

    expect(response.status, response.text).toBe(operation.successStatus);
  });

  it.for(OPERATIONS.filter(({ method }) => method === 'get'))('$name runs no query per row', async (operation) => {
    const fixture = await createFixture(server);
    const firstQueryCount = await countQueries(operation, await prepareRequest(operation, fixture));
    await prepareRequest(operation, fixture);

    const laterQueryCount = await countQueries(operation, await prepareRequest(operation, fixture));

    expect(laterQueryCount).toBe(firstQueryCount);
  });
});
