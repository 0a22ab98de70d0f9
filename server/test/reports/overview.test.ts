import { describe, expect, it } from 'vitest';
import { paymentAttempts, refunds } from '../../src/modules/payments/tables.ts';
import { returns } from '../../src/modules/returns/tables.ts';
import { createTestProduct, createTestVariant } from '../builders/catalog.ts';
import { createTestSettings } from '../builders/settings.ts';
import { createTestSpot } from '../builders/spots.ts';
import { createTestStaff } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { insertOrder } from './orderRows.ts';

const server = useTestServer();

async function readOverview() {
  const staff = await createTestStaff(server);
  return (await staff.api.get('/staff/overview').expect(200)).body;
}

async function listMissingSteps() {
  const { setupSteps } = await readOverview();
  return setupSteps.filter((step) => !step.isDone).map((step) => step.id);
}

describe('the first-start checklist', () => {
  it('lists every step for an empty shop without iyzico', async () => {
    server.dependencies.paymentProvider = null;

    expect(await listMissingSteps()).toEqual(['seller', 'product', 'bankAccount', 'cardPayment']);
  });

  it('is complete with settings and a product in stock', async () => {
    await createTestSettings(server);
    await createTestProduct(server);

    expect(await listMissingSteps()).toEqual([]);
  });

  it('counts neither an unpublished nor a sold-out product', async () => {
    await createTestProduct(server, { active: false });
    await createTestVariant(server, { stock: 0 });

    expect(await listMissingSteps()).toContain('product');
  });
});

describe('the task counts', () => {
  it('are all 0 for an empty shop', async () => {
    const { taskCounts } = await readOverview();

    expect(new Set(Object.values(taskCounts))).toEqual(new Set([0]));
  });

  it('include preparing orders and unpaid transfers, but no unpaid card order', async () => {
    await insertOrder(server, { status: 'preparing' });
    await insertOrder(server, { status: 'shipped' });
    await insertOrder(server, { status: 'pending_payment', paymentMethod: 'transfer' });
    await insertOrder(server, { status: 'pending_payment', paymentMethod: 'card' });

    expect((await readOverview()).taskCounts).toMatchObject({ ordersToShip: 1, awaitedTransfers: 1 });
  });

  it('include an unknown charge only once it is reported to staff', async () => {
    for (const isReportedToStaff of [true, false]) {
      const { id: orderId, createdAt } = await insertOrder(server, { status: 'pending_payment' });
      const attempt = { orderId, status: 'authorizing', providerPaymentId: orderId, isReportedToStaff, createdAt };
      await server.database.insert(paymentAttempts).values(attempt);
    }

    expect((await readOverview()).taskCounts.unknownCharges).toBe(1);
  });

  it('include requested returns only', async () => {
    const { id: orderId, createdAt } = await insertOrder(server, { status: 'delivered' });
    const rows = ['requested', 'refused'].map((status) => ({ orderId, status, reason: 'other', createdAt }));
    await server.database.insert(returns).values(rows);

    expect((await readOverview()).taskCounts.requestedReturns).toBe(1);
  });

  it('include failed refunds and those to transfer by hand, but no pending card refund', async () => {
    const { id: orderId, createdAt } = await insertOrder(server, { status: 'cancelled' });
    const refund = { orderId, reason: 'cancellation', amountKurus: 100, createdAt };
    await server.database.insert(refunds).values([
      { ...refund, method: 'card', status: 'failed' },
      { ...refund, method: 'card', status: 'pending' },
      { ...refund, method: 'bank_transfer', status: 'pending' },
      { ...refund, method: 'bank_transfer', status: 'succeeded' },
    ]);

    expect((await readOverview()).taskCounts).toMatchObject({ failedRefunds: 1, manualRefunds: 1 });
  });

  it('include pending spots only', async () => {
    await createTestSpot(server, { status: 'pending' });
    await createTestSpot(server, { status: 'approved' });

    expect((await readOverview()).taskCounts.pendingSpots).toBe(1);
  });

  it('include each published product with a variant of 3 or fewer once', async () => {
    await createTestProduct(server, { variants: [{ stock: 3 }, { stock: 0 }] });
    await createTestProduct(server, { variants: [{ stock: 4 }] });
    await createTestProduct(server, { variants: [{ stock: 1 }], active: false });

    expect((await readOverview()).taskCounts.lowStockProducts).toBe(1);
  });
});
