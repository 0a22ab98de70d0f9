import { describe, expect, it } from 'vitest';
import { orders } from '../../src/modules/orders/tables.ts';
import { EXPORT_BATCH_SIZE } from '../../src/modules/reports/exportOrders.ts';
import { createTestVariant } from '../builders/catalog.ts';
import { createTestStaff } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { ADDRESS, buildOrderRow, insertOrder } from './orderRows.ts';

const server = useTestServer();
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const createdAt = new Date('2026-03-10T14:05:00+03:00');

async function requestExport(range = MARCH) {
  const staff = await createTestStaff(server);
  return staff.api.get('/staff/reports/orders.csv').query(range);
}

const readDataLines = async () => (await requestExport()).text.split('\r\n').slice(1, -1);

const insertOrderFor = (fullName) => insertOrder(server, { createdAt, addressSnapshot: { ...ADDRESS, fullName } });

describe('GET /staff/reports/orders.csv', () => {
  it('starts with a byte order mark and a semicolon-separated header', async () => {
    const response = await requestExport();

    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.text).toMatch(/^\uFEFFSipariş no;Sipariş tarihi;.*;Net tahsilat\r\n$/);
  });

  it('writes Istanbul times and decimal commas', async () => {
    const deck = await createTestVariant(server, { label: '8.25' });
    const grip = await createTestVariant(server, { label: 'Siyah' });
    const order = await insertOrder(server, {
      createdAt,
      paidAt: createdAt,
      subtotalKurus: 124_980,
      discountKurus: 5000,
      shippingKurus: 7500,
      refundedKurus: 23_990,
      lines: [{ variant: deck }, { variant: grip, titleSnapshot: 'Zımpara', qty: 2 }],
    });

    expect(await readDataLines()).toEqual([
      `${order.reference};10.03.2026 14:05;Hazırlanıyor;Çağla Öztürk;İstanbul;Kadıköy;` +
        '1 × Kilim Tahta (8.25) | 2 × Zımpara (Siyah);Kart;10.03.2026 14:05;;' +
        '1249,80;50,00;75,00;0,00;1274,80;1274,80;239,90;1034,90',
    ]);
  });

  it('shows nothing collected for an unpaid order', async () => {
    await insertOrder(server, { createdAt, status: 'cancelled' });

    expect((await readDataLines())[0]).toMatch(/;1000,00;0,00;0,00;0,00$/);
  });

  it('includes both days of the range, by Istanbul time', async () => {
    for (const time of ['02-28T23:59:59', '03-01T00:00:00', '03-31T23:59:59', '04-01T00:00:00']) {
      await insertOrder(server, { createdAt: new Date(`2026-${time}+03:00`) });
    }

    const times = (await readDataLines()).map((line) => line.split(';')[1]);

    expect(times).toEqual(['01.03.2026 00:00', '31.03.2026 23:59']);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1+1', "'+1+1"],
    ['-1+1', "'-1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\t=1+1', "'\t'=1+1"],
    ['Ali,=1+1', "Ali,'=1+1"],
    ['Ali\n=1+1', '"Ali\n\'=1+1"'],
    ['Ali";=1+1', '"Ali"";=1+1"'],
  ])('writes the name %j as the text cell %j', async (fullName, expectedCell) => {
    await insertOrderFor(fullName);

    expect((await readDataLines())[0]).toContain(`;Hazırlanıyor;${expectedCell};İstanbul;`);
  });

  it('lists each order once when orders of the same time span several batches', async () => {
    const orderCount = EXPORT_BATCH_SIZE + 1;
    await server.database.insert(orders).values(Array.from({ length: orderCount }, () => buildOrderRow({ createdAt })));

    const lines = await readDataLines();

    expect(lines).toHaveLength(orderCount);
    expect(new Set(lines).size).toBe(orderCount);
  });

  it.each([
    ['2026-03-02', '2026-03-01', 'range_reversed'],
    ['2025-01-01', '2026-01-02', 'range_too_long'],
    ['2026-02-01', '2026-02-30', 'invalid_format'],
    ['0000-01-01', '0000-01-02', 'invalid_format'],
  ])('refuses %s to %s with %s', async (from, to, reason) => {
    const response = await requestExport({ from, to });

    expect(response.status).toBe(400);
    expect(response.body.details.fields[0].reason).toBe(reason);
  });
});

describe('GET /staff/reports/order-count', () => {
  it('counts the orders of the range', async () => {
    const staff = await createTestStaff(server);
    await insertOrder(server, { createdAt });
    await insertOrder(server, { createdAt: new Date('2026-04-10') });

    const response = await staff.api.get('/staff/reports/order-count').query(MARCH);

    expect(response.body).toEqual({ orderCount: 1 });
  });
});
