import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { getOrder, postTransition } from '../builders/orders.ts';
import { CHARGED, createResolvedOrder, NOT_CHARGED, restoreProvider } from '../payments/unknownChargeSetup.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();
const MIGRATION_URL = new URL('../../migrations/0004_reverify_denied_charges.sql', import.meta.url);

it.each([
  [NOT_CHARGED, 'failed'],
  [CHARGED, 'paid'],
])('verifies a charge after a %s that 1.1.0 stored as denied, and marks its order %s', async (fault, paymentStatus) => {
  const { staff, shopper, order } = await createResolvedOrder(server, fault, true);
  await postTransition(staff, order, 'shipped').expect(200);
  await server.database.$client.query(`
    update payment_attempts set is_unverified = false, reconcile_at = null;
    insert into order_events (order_id, type, status, actor_role, at)
    select id, 'charge_not_found', status, 'system', now() from orders`);

  await server.database.$client.query(await readFile(MIGRATION_URL, 'utf8'));
  await restoreProvider(server);

  expect(await getOrder(shopper, order)).toMatchObject({ status: 'shipped', paymentStatus });
});
