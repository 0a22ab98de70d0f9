import { beforeEach, describe, expect, it } from 'vitest';
import { createTestVariant } from '../builders/catalog.ts';
import { createTestStaff } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { insertOrder } from './orderRows.ts';

const server = useTestServer();
const NOW = new Date('2026-03-10T12:00:00+03:00');

beforeEach(() => {
  server.dependencies.clock = { now: () => NOW };
});

const insertSale = (overrides) => insertOrder(server, { createdAt: NOW, ...overrides });

async function readSales(dayCount = 7) {
  const staff = await createTestStaff(server);
  return (await staff.api.get('/staff/reports/sales').query({ dayCount }).expect(200)).body;
}

describe('GET /staff/reports/sales', () => {
  it.each([
    [7, '2026-03-04'],
    [30, '2026-02-09'],
  ])('returns %i days of 0 from %s for an empty shop', async (dayCount, firstDate) => {
    const report = await readSales(dayCount);

    expect(report).toMatchObject({ salesKurus: 0, orderCount: 0, averageOrderKurus: 0, bestSellers: [] });
    expect(report.days).toHaveLength(dayCount);
    expect(report.days[0]).toEqual({ date: firstDate, salesKurus: 0, orderCount: 0 });
  });

  it('starts each day at midnight in Istanbul', async () => {
    await insertSale({ createdAt: new Date('2026-03-03T23:59:59+03:00'), subtotalKurus: 100 });
    await insertSale({ createdAt: new Date('2026-03-04T00:00:00+03:00'), subtotalKurus: 200 });
    await insertSale({ createdAt: new Date('2026-03-05T01:00:00+03:00'), subtotalKurus: 400 });

    const report = await readSales();

    expect(report.days.map((day) => day.salesKurus)).toEqual([200, 400, 0, 0, 0, 0, 0]);
  });

  it('leaves out unpaid, cancelled and returned orders', async () => {
    for (const status of ['pending_payment', 'cancelled', 'returned', 'shipped']) await insertSale({ status });

    expect(await readSales()).toMatchObject({ salesKurus: 100_000, orderCount: 1 });
  });

  it('subtracts refunds from the total and the average', async () => {
    await insertSale({ status: 'delivered', subtotalKurus: 100_000, refundedKurus: 23_990 });
    await insertSale({ subtotalKurus: 50_000, shippingKurus: 7500 });

    expect(await readSales()).toMatchObject({ salesKurus: 133_510, averageOrderKurus: 66_755 });
  });

  it('sums past the range of a 32-bit integer', async () => {
    await insertSale({ subtotalKurus: 2_000_000_000 });
    await insertSale({ subtotalKurus: 2_000_000_000 });

    expect((await readSales()).salesKurus).toBe(4_000_000_000);
  });

  it('ranks products by the quantity that was not returned', async () => {
    const deck = await createTestVariant(server, { priceKurus: 200_000 }, { title: 'Tahta' });
    const wheel = await createTestVariant(server, { priceKurus: 50_000 }, { title: 'Teker' });
    await insertSale({ lines: [{ variant: deck, qty: 3, returnedQty: 2 }, { variant: wheel }] });
    await insertSale({ lines: [{ variant: wheel }] });

    expect((await readSales()).bestSellers).toMatchObject([
      { title: 'Teker', soldQty: 2, salesKurus: 100_000 },
      { title: 'Tahta', soldQty: 1, salesKurus: 200_000 },
    ]);
  });
});
