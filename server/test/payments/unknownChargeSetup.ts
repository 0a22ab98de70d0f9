import { createTestShop, createUnknownCharge, placeTestOrder, toLine } from '../builders/orders.ts';

export const TOTAL_KURUS = 107_500;
export const CHARGED = 'lost_reply';
export const NOT_CHARGED = 'lost_request';

export const postResolution = ({ staff, order, attempt }, isCharged) =>
  staff.api.post(`/staff/orders/${order.id}/payments/${attempt.id}/resolution`).send({ isCharged });

export async function createCardOrder(server) {
  const shop = await createTestShop(server, { stock: 1 });
  const order = await placeTestOrder(shop.shopper, [toLine(shop.variant)], { paymentMethod: 'card' });
  return { ...shop, order, provider: server.dependencies.paymentProvider };
}

export async function createBlockedOrder(server, fault) {
  const shop = await createCardOrder(server);
  return { ...shop, attempt: await createUnknownCharge(server, shop.shopper, shop.order, fault) };
}

export async function createResolvedOrder(server, fault, isCharged) {
  const shop = await createBlockedOrder(server, fault);
  await postResolution(shop, isCharged).expect(200);
  return shop;
}

/** Two sweeps, because a refund or a fraud verdict follows the provider's first answer. */
export async function restoreProvider(server) {
  server.dependencies.paymentProvider.faults = {};
  await server.advanceMinutes(10);
  await server.advanceMinutes(10);
}
