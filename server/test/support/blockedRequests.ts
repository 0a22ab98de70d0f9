import { expect } from 'vitest';

async function countBlockedQueries(server) {
  const { rowCount } = await server.database.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Sends `request` and waits until `expectedCount` queries are blocked. `response` settles once the lock is released. */
export async function startBlockedRequest(server, request, expectedCount = 1) {
  const response = Promise.resolve(request);
  await expect.poll(() => countBlockedQueries(server), { timeout: 30_000 }).toBe(expectedCount);
  return { response };
}
