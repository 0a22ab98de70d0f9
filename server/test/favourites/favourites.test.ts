import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { products } from '../../src/modules/catalog/tables.ts';
import { MAX_FAVOURITE_COUNT } from '../../src/modules/favourites/favouriteIds.ts';
import { favouriteProducts } from '../../src/modules/favourites/tables.ts';
import { archiveTestProduct, createTestProduct } from '../builders/catalog.ts';
import { createTestSpot } from '../builders/spots.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const readIds = async (user) => (await user.api.get('/me/favourites').expect(200)).body;

describe.each([
  ['products', 'productIds', createTestProduct],
  ['spots', 'spotIds', createTestSpot],
])('favourite %s', (resource, listName, createItem) => {
  const path = `/me/favourites/${resource}`;

  it('stores an item once when it is saved twice', async () => {
    const [user, item] = [await createTestUser(server), await createItem(server)];

    await user.api.put(`${path}/${item.id}`).expect(204);
    await user.api.put(`${path}/${item.id}`).expect(204);

    expect((await readIds(user))[listName]).toEqual([item.id]);
  });

  it('lists the most recently saved item first', async () => {
    const [user, first, second] = [await createTestUser(server), await createItem(server), await createItem(server)];
    await user.api.put(`${path}/${second.id}`);
    server.dependencies.clock.advanceMinutes(1);
    await user.api.put(`${path}/${first.id}`);

    const { body } = await user.api.get(path).expect(200);

    expect(body.items.map((item) => item.id)).toEqual([first.id, second.id]);
  });

  it("removes only the caller's favourite", async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    const item = await createItem(server);
    await user.api.put(`${path}/${item.id}`);
    await otherUser.api.put(`${path}/${item.id}`);

    await user.api.delete(`${path}/${item.id}`).expect(204);

    expect([(await readIds(user))[listName], (await readIds(otherUser))[listName]]).toEqual([[], [item.id]]);
  });

  it('returns 404 for an unknown id', async () => {
    const user = await createTestUser(server);

    await user.api.put(`${path}/${randomUUID()}`).expect(404);
  });
});

it('omits a saved product once it is archived', async () => {
  const [user, product] = [await createTestUser(server), await createTestProduct(server)];
  await user.api.put(`/me/favourites/products/${product.id}`);

  await archiveTestProduct(server, product.id);

  expect((await readIds(user)).productIds).toEqual([]);
  expect((await user.api.get('/me/favourites/products')).body.items).toEqual([]);
});

it('returns 404 when saving a pending spot', async () => {
  const [user, spot] = [await createTestUser(server), await createTestSpot(server, { status: 'pending' })];

  await user.api.put(`/me/favourites/spots/${spot.id}`).expect(404);
});

it('accepts one of two simultaneous products when the list has room for one', async () => {
  const [user, { id, variants, ...columns }] = [await createTestUser(server), await createTestProduct(server)];
  const rows = await server.database
    .insert(products)
    .values(Array(MAX_FAVOURITE_COUNT - 1).fill(columns))
    .returning();
  const favourites = rows.map((row) => ({ userId: user.id, productId: row.id, createdAt: row.createdAt }));
  await server.database.insert(favouriteProducts).values(favourites);
  const productIds = [id, (await createTestProduct(server)).id];

  const responses = await Promise.all(
    productIds.map((productId) => user.api.put(`/me/favourites/products/${productId}`)),
  );

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['favourite_limit_reached']);
});
