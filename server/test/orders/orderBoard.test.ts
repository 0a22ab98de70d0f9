import { describe, expect, it } from 'vitest';
import {
  createTestShop,
  deliverTestOrder,
  placeTestOrder,
  postCancellation,
  postReturn,
  postTransition,
  toLine,
} from '../builders/orders.ts';
import { createTestAddress } from '../builders/users.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

async function listReferences(staff, query) {
  const response = await staff.api.get('/staff/orders').query(query).expect(200);
  return response.body.items.map((order) => order.reference);
}

async function createBoard() {
  const { staff, shopper, variant } = await createTestShop(server);
  const placeOrder = (paymentMethod) => placeTestOrder(shopper, [toLine(variant)], { paymentMethod });
  const orders = {
    awaitingTransfer: await placeOrder('transfer'),
    preparing: await placeOrder('cod'),
    withReturn: await placeOrder('cod'),
    withRefund: await placeOrder('transfer'),
  };
  await deliverTestOrder(staff, orders.withReturn);
  await postReturn(shopper, orders.withReturn, [{ orderLineId: orders.withReturn.lines[0].id, qty: 1 }]).expect(201);
  await postTransition(staff, orders.withRefund, 'preparing').expect(200);
  await postCancellation(shopper, orders.withRefund).expect(200);
  return { staff, orders };
}

async function createOrderOf(fullName, phone) {
  const { staff, shopper, variant } = await createTestShop(server);
  await placeTestOrder(shopper, [toLine(variant)]);
  const address = await createTestAddress(server, shopper, { fullName, phone });
  return { staff, order: await placeTestOrder({ ...shopper, address }, [toLine(variant)]) };
}

describe('the order board', () => {
  it.each([
    ['open', ['preparing', 'awaitingTransfer']],
    ['pending_payment', ['awaitingTransfer']],
    ['returns', ['withReturn']],
    ['refunds', ['withRefund']],
    ['all', ['withRefund', 'withReturn', 'preparing', 'awaitingTransfer']],
  ])('lists under the filter %s: %s', async (filter, expectedNames) => {
    const { staff, orders } = await createBoard();

    expect(await listReferences(staff, { filter })).toEqual(expectedNames.map((name) => orders[name].reference));
  });

  it('counts the orders that need action', async () => {
    const { staff } = await createBoard();

    await staff.api
      .get('/staff/orders/counts')
      .expect(200, { open: 2, pending_payment: 1, preparing: 1, shipped: 0, returns: 1, refunds: 1 });
  });

  it('gives each card its own actions and open work', async () => {
    const { staff } = await createBoard();

    expect((await staff.api.get('/staff/orders')).body.items).toMatchObject([
      { allowedActions: [], hasOpenRefund: true, hasOpenReturn: false },
      { allowedActions: ['correct_tracking'], hasOpenRefund: false, hasOpenReturn: true },
      { allowedActions: ['ship', 'cancel'], hasOpenRefund: false, hasOpenReturn: false },
      { allowedActions: ['confirm_transfer', 'cancel'], hasOpenRefund: false, hasOpenReturn: false },
    ]);
  });

  it.each(['baris', 'ÖZTÜRK BARIŞ', '0544 765 43 21', '+90 (544) 765'])('finds an order by %s', async (query) => {
    const { staff, order } = await createOrderOf('Barış Öztürk', '+905447654321');

    expect(await listReferences(staff, { query })).toEqual([order.reference]);
  });

  it('finds an order by its reference in lower case', async () => {
    const { staff, order } = await createOrderOf('Barış Öztürk', '+905447654321');

    expect(await listReferences(staff, { query: order.reference.toLowerCase() })).toEqual([order.reference]);
  });

  it.each([
    ['RP-12345', ['RP-12345']],
    ['RP-1234', ['RP-12345', 'RP-123456']],
  ])('finds by %s the orders %j', async (query, expectedReferences) => {
    const { staff, shopper, variant } = await createTestShop(server);
    for (const reference of ['RP-12345', 'RP-123456']) {
      const order = await placeTestOrder(shopper, [toLine(variant)]);
      await server.database.$client.query('update orders set reference = $1 where id = $2', [reference, order.id]);
    }

    expect((await listReferences(staff, { query })).sort()).toEqual(expectedReferences);
  });

  it.each(['RP', 'rp ', '#RP-'])('finds a reference typed with the prefix "%s"', async (prefix) => {
    const { staff, order } = await createOrderOf('Barış Öztürk', '+905447654321');

    expect(await listReferences(staff, { query: order.reference.replace('RP-', prefix) })).toEqual([order.reference]);
  });

  it.each(['%', '_', '\\', '％'])('treats %s as plain text', async (query) => {
    const { staff } = await createOrderOf('Barış Öztürk', '+905447654321');

    expect(await listReferences(staff, { query })).toEqual([]);
  });
});
