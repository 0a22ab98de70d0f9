import { randomUUID } from 'node:crypto';
import { orderLines, orders } from '../../src/modules/orders/tables.ts';

export const ADDRESS = {
  fullName: 'Çağla Öztürk',
  phone: '+905320000000',
  city: 'İstanbul',
  district: 'Kadıköy',
  line: 'Şair Nefi Sok. 14',
  postalCode: null,
};

/** The columns of an order in any state and at any time, which the order routes could not produce directly. */
export function buildOrderRow({ subtotalKurus = 100_000, discountKurus = 0, shippingKurus = 0, ...overrides } = {}) {
  return {
    status: 'preparing',
    paymentMethod: 'card',
    subtotalKurus,
    discountKurus,
    shippingKurus,
    codFeeKurus: 0,
    totalKurus: subtotalKurus - discountKurus + shippingKurus,
    addressSnapshot: ADDRESS,
    idempotencyKey: randomUUID(),
    requestHash: '',
    createdAt: new Date(),
    ...overrides,
  };
}

/** Each of `lines` has a `variant`, and overrides the other columns. */
export async function insertOrder(server, { lines = [], ...overrides } = {}) {
  const [order] = await server.database.insert(orders).values(buildOrderRow(overrides)).returning();
  for (const [position, { variant, ...line }] of lines.entries()) {
    await server.database.insert(orderLines).values({
      orderId: order.id,
      position,
      variantId: variant.id,
      productId: variant.productId,
      titleSnapshot: 'Kilim Tahta',
      variantLabel: variant.label,
      unitPriceKurus: variant.priceKurus,
      qty: 1,
      ...line,
    });
  }
  return order;
}
