import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { changeTestStock, createTestVariant, getStock } from '../builders/catalog.ts';
import { createTestStaff } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { getFieldProblems } from './catalogRequests.ts';

const server = useTestServer();
let staff;
beforeEach(async () => {
  staff = await createTestStaff(server);
});

const getPath = (variant) => `/staff/variants/${variant.id}/stock-changes`;
const postChange = (variant, change) => staff.api.post(getPath(variant)).send({ reason: 'correction', ...change });
const getHistory = async (variant, cursor) => (await staff.api.get(getPath(variant)).query({ cursor })).body;

describe('stock changes', () => {
  it('records the delta, reason, note and staff name, newest first', async () => {
    const variant = await createTestVariant(server, { stock: 10 });

    await postChange(variant, { delta: -3, reason: 'damage', note: 'Kargoda kırıldı' });

    expect((await getHistory(variant)).items).toMatchObject([
      { delta: -3, resultingStock: 7, reason: 'damage', note: 'Kargoda kırıldı', staffName: staff.displayName },
      { delta: 10, resultingStock: 10, reason: 'initial' },
    ]);
  });

  it('applies a repeated idempotencyKey once', async () => {
    const variant = await createTestVariant(server, { stock: 10 });
    const change = { delta: 5, idempotencyKey: 'key-1' };

    const responses = await Promise.all([postChange(variant, change), postChange(variant, change)]);

    expect([responses[0].ok, responses[1].ok, await getStock(server, variant)]).toEqual([true, true, 15]);
  });

  it('returns 409 when an idempotencyKey is repeated with another delta', async () => {
    const variant = await createTestVariant(server, { stock: 10 });
    await postChange(variant, { delta: 5, idempotencyKey: 'key-1' });

    const response = await postChange(variant, { delta: 6, idempotencyKey: 'key-1' });

    expect([response.status, response.body.code]).toEqual([409, 'idempotency_key_reused']);
  });

  it('returns 409 when the stock would become negative', async () => {
    const variant = await createTestVariant(server, { stock: 2 });

    const response = await postChange(variant, { delta: -3 });

    expect([response.status, response.body.code, await getStock(server, variant)]).toEqual([
      409,
      'insufficient_stock',
      2,
    ]);
  });

  it('returns 400 for a delta of 0', async () => {
    const response = await postChange(await createTestVariant(server), { delta: 0 });

    expect(getFieldProblems(response)).toEqual([['delta', 'delta_zero']]);
  });

  it('pages the history', async () => {
    const variant = await createTestVariant(server, { stock: 1 });
    for (let index = 0; index < 21; index += 1) await changeTestStock(server, variant, 1);

    const lastPage = await getHistory(variant, (await getHistory(variant)).nextCursor);

    expect(lastPage.items.map((change) => change.resultingStock)).toEqual([2, 1]);
  });

  it('keeps the stock equal to the sum of the accepted deltas under concurrent changes', async () => {
    const deltasArbitrary = fc.array(fc.integer({ min: -6, max: 6 }).filter(Boolean), { minLength: 1, maxLength: 10 });
    const sumValues = (values) => values.reduce((total, value) => total + value, 0);

    await fc.assert(
      fc.asyncProperty(deltasArbitrary, async (deltas) => {
        const variant = await createTestVariant(server, { stock: 5 });

        const responses = await Promise.all(deltas.map((delta) => postChange(variant, { delta })));

        const expectedStock = 5 + sumValues(deltas.filter((_, index) => responses[index].ok));
        expect(await getStock(server, variant)).toBe(expectedStock);
        expect(sumValues((await getHistory(variant)).items.map((change) => change.delta))).toBe(expectedStock);
      }),
      { seed: 20_270_110, numRuns: 10 },
    );
  });
});
