import { randomUUID } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import { getFirstRow } from '../../src/db/database.ts';
import { addresses } from '../../src/modules/addresses/tables.ts';
import { quoteCart } from '../../src/modules/cart/quoteCart.ts';
import { products, variants } from '../../src/modules/catalog/tables.ts';
import { releaseExpiredReservations } from '../../src/modules/orders/expireOrders.ts';
import { placeOrder } from '../../src/modules/orders/placeOrder.ts';
import { redeemPoints } from '../../src/modules/points/redeemPoints.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { ORDER_SCENARIOS, type OrderScenario, type OrderStep } from './orderScenarios.ts';
import { runOrderStep } from './runOrderStep.ts';
import type { SeedContext } from './seedContext.ts';

const MINUTES_BEFORE_STEP: Record<OrderStep, number> = {
  pay: 3,
  payWithUnrefundableCard: 3,
  failPayment: 3,
  ship: 20 * 60,
  deliver: 47 * 60,
  cancel: 95,
  refuseParcel: 70 * 60,
  requestReturn: 30 * 60,
  acceptReturn: 50 * 60,
};

/** Takes the variant with the most stock, so that the sold-out and low-stock demo products stay as they are. */
async function findCartLine({ dependencies }: SeedContext, category: OrderScenario['categories'][number]) {
  const rows = await dependencies.database
    .select({ variantId: variants.id })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(products.category, category), eq(products.active, true)))
    .orderBy(desc(variants.stock), products.title, variants.position)
    .limit(1);
  return { ...getFirstRow(rows), qty: 1 };
}

async function placeScenarioOrder(context: SeedContext, buyer: User, scenario: OrderScenario) {
  const { dependencies } = context;
  const { paymentMethod, redeemedReward: kind } = scenario;
  const coupon = kind && (await redeemPoints(dependencies, buyer.id, { kind, idempotencyKey: randomUUID() }));
  const couponId = coupon?.kind === 'amount' ? coupon.id : undefined;
  const lines = await Promise.all(scenario.categories.map((category) => findCartLine(context, category)));
  const quote = await quoteCart(dependencies, buyer.id, { lines, paymentMethod, couponId });
  const address = getFirstRow(
    await dependencies.database.select().from(addresses).where(eq(addresses.userId, buyer.id)),
  );
  const request = { lines: quote.lines, addressId: address.id, paymentMethod, couponId, idempotencyKey: randomUUID() };
  return placeOrder(
    dependencies,
    buyer,
    { ...request, expectedTotalKurus: quote.totalKurus, termsAccepted: true },
    'tr',
  );
}

export async function seedOrders(context: SeedContext): Promise<void> {
  const { dependencies, shopper, customers } = context;
  for (const scenario of ORDER_SCENARIOS) {
    const buyer = customers[scenario.buyerIndex - 1] ?? shopper;
    dependencies.clock.advanceMinutes(-scenario.hoursAgo * 60);
    const order = await placeScenarioOrder(context, buyer, scenario);
    for (const step of scenario.steps) {
      dependencies.clock.advanceMinutes(MINUTES_BEFORE_STEP[step]);
      await runOrderStep(context, buyer, order, step);
    }
    dependencies.clock.reset();
  }
  await releaseExpiredReservations(dependencies);
}
