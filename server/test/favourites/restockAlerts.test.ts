import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { products } from '../../src/modules/catalog/tables.ts';
import { archiveTestProduct, changeTestStock, createTestVariant } from '../builders/catalog.ts';
import { ALL_TOPICS_ENABLED, readInbox } from '../builders/notifications.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function createTestAlert(userOverrides = {}) {
  const user = await createTestUser(server, { language: 'en', notifPrefs: ALL_TOPICS_ENABLED, ...userOverrides });
  const variant = await createTestVariant(server, { label: '8.25"', stock: 0 });
  await user.api.put(`/me/restock-alerts/${variant.id}`).expect(204);
  return { user, variant };
}

async function restockVariant(variant) {
  await changeTestStock(server, variant, 5);
  await server.runJobs();
}

it('lists the variant that the user is waiting for', async () => {
  const { user, variant } = await createTestAlert();

  const { body } = await user.api.get('/me/restock-alerts').expect(200);

  expect(body.items).toMatchObject([{ id: variant.id, title: 'Kilim Tahta', label: '8.25"' }]);
});

it('notifies under the products topic when the variant is restocked', async () => {
  const { user, variant } = await createTestAlert();

  await restockVariant(variant);

  expect(await readInbox(user)).toMatchObject([
    {
      topic: 'products',
      body: 'Kilim Tahta (8.25") is available again.',
      deepLink: `rampa://products/${variant.productId}`,
    },
  ]);
});

it('does not notify again after a second sell-out and restock', async () => {
  const { user, variant } = await createTestAlert();
  await restockVariant(variant);

  await changeTestStock(server, variant, -5);
  await restockVariant(variant);

  expect(await readInbox(user)).toHaveLength(1);
});

it('notifies once when the job and two sweeps run concurrently', async () => {
  const { user, variant } = await createTestAlert();
  await changeTestStock(server, variant, 5);

  await Promise.all([server.runJobs(), server.advanceMinutes(1), server.advanceMinutes(1)]);

  expect(await readInbox(user)).toHaveLength(1);
});

it('keeps the alert when the stock is gone again before the job runs', async () => {
  const { user, variant } = await createTestAlert();
  await changeTestStock(server, variant, 1);
  await changeTestStock(server, variant, -1);

  await server.runJobs();

  expect((await user.api.get('/me/favourites')).body.restockVariantIds).toEqual([variant.id]);
});

it('waits until a product that was restocked while archived is published again', async () => {
  const { user, variant } = await createTestAlert();
  await archiveTestProduct(server, variant.productId);
  await restockVariant(variant);
  expect(await readInbox(user)).toEqual([]);

  await server.database.update(products).set({ active: true }).where(eq(products.id, variant.productId));
  await server.advanceMinutes(1);

  expect(await readInbox(user)).toHaveLength(1);
});

it('does not notify after the alert is cancelled', async () => {
  const { user, variant } = await createTestAlert();
  await user.api.delete(`/me/restock-alerts/${variant.id}`).expect(204);

  await restockVariant(variant);

  expect(await readInbox(user)).toEqual([]);
});

it('does not notify a user whose products topic is off', async () => {
  const { user, variant } = await createTestAlert({ notifPrefs: { ...ALL_TOPICS_ENABLED, products: false } });

  await restockVariant(variant);

  expect(await readInbox(user)).toEqual([]);
});

it('returns 409 for a variant that is in stock', async () => {
  const [user, variant] = [await createTestUser(server), await createTestVariant(server, { stock: 1 })];

  const { body } = await user.api.put(`/me/restock-alerts/${variant.id}`).expect(409);

  expect(body.code).toBe('variant_in_stock');
});
