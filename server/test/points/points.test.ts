import { describe, expect, it, vi } from 'vitest';
import {
  addTestPoints,
  createTestShop,
  deliverTestOrder,
  getPoints,
  getPointsHistory,
  placeTestOrder,
  postRedemption,
  postTransition,
  toLine,
} from '../builders/orders.ts';
import { createTestUser } from '../builders/users.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

async function createOrder() {
  const shop = await createTestShop(server);
  return { ...shop, order: await placeTestOrder(shop.shopper, [toLine(shop.variant)]) };
}

async function createUserWithPoints(pointCount) {
  const user = await createTestUser(server);
  await addTestPoints(server, user, pointCount);
  return user;
}

describe('earning points', () => {
  it('counts the points of an undelivered order as pending', async () => {
    const { shopper } = await createOrder();

    expect(await getPoints(shopper)).toMatchObject({ balance: 0, pendingPoints: 100 });
  });

  it('awards 100 points once for ₺1.000, also when delivery is marked twice at once', async () => {
    const { staff, shopper, order } = await createOrder();
    await postTransition(staff, order, 'shipped').expect(200);

    await Promise.all([postTransition(staff, order, 'delivered'), postTransition(staff, order, 'delivered')]);

    expect(await getPoints(shopper)).toMatchObject({ balance: 100, pendingPoints: 0 });
    expect(await getPointsHistory(shopper)).toMatchObject([
      { delta: 100, reason: 'order', orderReference: order.reference },
    ]);
  });

  it('reverses the points of a refunded order', async () => {
    const { staff, shopper, order } = await createOrder();
    await deliverTestOrder(staff, order);

    await postTransition(staff, order, 'returned').expect(200);

    expect((await getPointsHistory(shopper)).map((entry) => entry.delta)).toEqual([-100, 100]);
  });

  it('clamps a reversal of 100 to a balance of 30, once, and logs the shortfall', async () => {
    const { staff, shopper, order } = await createOrder();
    await deliverTestOrder(staff, order);
    await addTestPoints(server, shopper, 230);
    await postRedemption(shopper, 'free_shipping').expect(201);

    await Promise.all([postTransition(staff, order, 'returned'), postTransition(staff, order, 'returned')]);

    expect((await getPoints(shopper)).balance).toBe(0);
    expect((await getPointsHistory(shopper)).filter(({ reason }) => reason === 'reversal')).toMatchObject([
      { delta: -30 },
    ]);
    expect(server.logEntries.filter((entry) => entry.shortfallPoints)).toMatchObject([{ shortfallPoints: 70 }]);
  });
});

describe('redeeming points', () => {
  it.each([
    ['amount', 5000, 0],
    ['free_shipping', null, 200],
  ])('turns 500 points into a coupon of kind %s', async (kind, amountKurus, balance) => {
    const user = await createUserWithPoints(500);

    const { body: coupon } = await postRedemption(user, kind).expect(201);

    expect(coupon).toMatchObject({ kind, amountKurus });
    expect(await getPoints(user)).toMatchObject({ balance, coupons: [coupon] });
  });

  it('gives a coupon 90 days of 24 hours on a server whose time zone has daylight saving', async ({
    onTestFinished,
  }) => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    onTestFinished(() => vi.unstubAllEnvs());
    server.dependencies.clock.setTime(new Date('2027-03-01T09:00:00Z'));

    const { body: coupon } = await postRedemption(await createUserWithPoints(500)).expect(201);

    expect(coupon.expiresAt).toMatch(/^2027-05-30T09:/);
  });

  it('reports the points that each reward still needs', async () => {
    const user = await createUserWithPoints(420);

    expect((await getPoints(user)).rewards).toMatchObject([
      { kind: 'free_shipping', costPoints: 300, missingPoints: 0 },
      { kind: 'amount', costPoints: 500, missingPoints: 80 },
    ]);
  });

  it('returns 400 when the balance is 1 point short', async () => {
    const user = await createUserWithPoints(499);

    expect((await postRedemption(user).expect(400)).body.code).toBe('insufficient_points');
  });

  it('accepts one of two simultaneous redemptions of 500 points', async () => {
    const user = await createUserWithPoints(500);

    const responses = await Promise.all([postRedemption(user), postRedemption(user)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  it('returns the first coupon when idempotencyKey is repeated', async () => {
    const user = await createUserWithPoints(1000);
    const { body: coupon } = await postRedemption(user, 'amount', 'key-1').expect(201);

    await postRedemption(user, 'amount', 'key-1').expect(201, coupon);

    expect((await getPoints(user)).balance).toBe(500);
  });

  it('returns 409 when idempotencyKey is repeated with another kind', async () => {
    const user = await createUserWithPoints(1000);
    await postRedemption(user, 'amount', 'key-1').expect(201);

    await postRedemption(user, 'free_shipping', 'key-1').expect(409);
  });
});
