import { describe, expect, it } from 'vitest';
import { createTestShop, placeTestOrder, toLine } from '../builders/orders.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function listEmailsAfterLock(lockAgeMinutes) {
  const { shopper, variant } = await createTestShop(server);
  await placeTestOrder(shopper, [toLine(variant)]);
  await server.database.$client.query(
    "update graphile_worker._private_jobs set locked_by = 'pool-1', locked_at = now() - make_interval(mins => $1)",
    [lockAgeMinutes],
  );
  await server.advanceMinutes(0);
  await server.runJobs();
  return server.outbox.filter(({ channel }) => channel === 'email');
}

describe("an order confirmation that another server's worker has locked", () => {
  it('is sent once the lock is 11 minutes old', async () => {
    expect(await listEmailsAfterLock(11)).toHaveLength(1);
  });

  it('is left to that worker while the lock is 9 minutes old', async () => {
    expect(await listEmailsAfterLock(9)).toEqual([]);
  });
});
