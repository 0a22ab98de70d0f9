import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  archiveTestProduct,
  changeTestStock,
  createTestProduct,
  createTestVariant,
  setTestPrice,
} from '../builders/catalog.ts';
import { ALL_TOPICS_ENABLED, readInbox } from '../builders/notifications.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { getFieldProblems, getProduct, getTimeAfterMinutes, listProducts, listTitles } from './catalogRequests.ts';

const DAY_MINUTES = 24 * 60;
const server = useTestServer();
let staff;
let variant;
beforeEach(async () => {
  staff = await createTestStaff(server);
  variant = await createTestVariant(server, { priceKurus: 100_000 });
});

// Moving only the clock shows that no price depends on a sweep.
const advanceClock = (minuteCount) => server.dependencies.clock.advanceMinutes(minuteCount);
const getShownPrices = async () => {
  const { priceKurus, previousPriceKurus } = (await getProduct(server, variant.productId)).variants[0];
  return [priceKurus, previousPriceKurus];
};

function putSale(salePriceKurus, { startsInMinutes = 0, endsInMinutes = DAY_MINUTES, notify = false } = {}) {
  return staff.api.put(`/staff/products/${variant.productId}/sale`).send({
    startsAt: getTimeAfterMinutes(server, startsInMinutes),
    endsAt: getTimeAfterMinutes(server, endsInMinutes),
    prices: [{ variantId: variant.id, salePriceKurus }],
    notify,
  });
}

describe('PUT /staff/products/{id}/sale', () => {
  it.each([
    [59, [100_000, null]],
    [60, [80_000, 100_000]],
    [119, [80_000, 100_000]],
    [120, [100_000, null]],
  ])('prices minute %i of a sale from minute 60 to 120 at %o', async (minute, expectedPrices) => {
    await putSale(80_000, { startsInMinutes: 60, endsInMinutes: 120 }).expect(200);
    advanceClock(minute);

    expect(await getShownPrices()).toEqual(expectedPrices);
  });

  it('sorts by the sale price only while the sale runs', async () => {
    await createTestProduct(server, { title: 'Other', variants: [{ priceKurus: 90_000 }] });
    await putSale(80_000, { endsInMinutes: 10 });

    const titlesDuringSale = await listTitles(server, { sort: 'price_asc' });
    advanceClock(10);

    expect(titlesDuringSale).toEqual(['Kilim Tahta', 'Other']);
    expect(await listTitles(server, { sort: 'price_asc' })).toEqual(['Other', 'Kilim Tahta']);
  });

  it('states the dates of the sale on the product', async () => {
    const { sale } = (await putSale(80_000)).body;

    expect((await getProduct(server, variant.productId)).sale).toEqual({
      startsAt: sale.startsAt,
      endsAt: sale.endsAt,
    });
  });

  it.each([
    [100_000, {}, ['prices.0.salePriceKurus', 'sale_price_not_lower']],
    [80_000, { startsInMinutes: 60, endsInMinutes: 30 }, ['endsAt', 'end_not_after_start']],
    [80_000, { startsInMinutes: -60, endsInMinutes: -30 }, ['endsAt', 'end_not_after_start']],
  ])('returns 400 for %i kuruş with %o', async (salePriceKurus, options, expectedProblem) => {
    expect(getFieldProblems(await putSale(salePriceKurus, options))).toEqual([expectedProblem]);
  });

  it('refuses a regular price at or below the open sale price', async () => {
    await putSale(80_000);

    const response = await staff.api
      .patch(`/staff/products/${variant.productId}`)
      .send({ variants: [{ id: variant.id, label: variant.label, priceKurus: 80_000 }] });

    expect(getFieldProblems(response)).toEqual([['variants.0.priceKurus', 'price_not_above_sale']]);
  });
});

describe('DELETE /staff/products/{id}/sale', () => {
  it('restores the regular price and keeps the sale in the price history', async () => {
    await putSale(80_000);
    advanceClock(5);

    await staff.api.delete(`/staff/products/${variant.productId}/sale`).expect(200);

    const history = (await staff.api.get(`/staff/variants/${variant.id}/prices`)).body.items;
    expect(history.map((period) => period.priceKurus)).toEqual([100_000, 80_000, 100_000]);
    expect(await getShownPrices()).toEqual([100_000, null]);
  });
});

describe('previousPriceKurus', () => {
  it.each([
    [10 * DAY_MINUTES - 1, 100_000],
    [10 * DAY_MINUTES + 1, 150_000],
  ])('%i minutes after a price rise from 100000 to 150000 is %i', async (minuteCount, expectedPreviousKurus) => {
    await setTestPrice(server, variant, 150_000);
    advanceClock(minuteCount);

    await putSale(80_000);

    expect(await getShownPrices()).toEqual([80_000, expectedPreviousKurus]);
  });

  it('is null when the sale price is not below the lowest recent price', async () => {
    await setTestPrice(server, variant, 150_000);

    await putSale(120_000);

    expect(await getShownPrices()).toEqual([120_000, null]);
  });

  it('follows a price cut made before a scheduled sale starts', async () => {
    await putSale(80_000, { startsInMinutes: 60 });
    await setTestPrice(server, variant, 90_000);
    advanceClock(60);

    expect(await getShownPrices()).toEqual([80_000, 90_000]);
  });

  it('is the first sale price when a running sale is deepened', async () => {
    await putSale(80_000);
    advanceClock(60);

    await putSale(70_000, { startsInMinutes: -60 });

    expect(await getShownPrices()).toEqual([70_000, 80_000]);
  });

  it('stays the same when a running sale is extended', async () => {
    await putSale(80_000);
    advanceClock(60);

    await putSale(80_000, { endsInMinutes: 3 * DAY_MINUTES });

    expect(await getShownPrices()).toEqual([80_000, 100_000]);
  });
});

describe('a running sale of several variants', () => {
  let product;
  beforeEach(async () => {
    product = await createTestProduct(server, { variants: [{}, {}] });
  });

  async function putSalePrices(salePrices) {
    advanceClock(60);
    const prices = product.variants
      .map(({ id }, index) => ({ variantId: id, salePriceKurus: salePrices[index] }))
      .filter((price) => price.salePriceKurus !== null);
    const body = { endsAt: getTimeAfterMinutes(server, DAY_MINUTES), prices };
    return (await staff.api.put(`/staff/products/${product.id}/sale`).send(body).expect(200)).body;
  }

  it.each([
    ['joins', null, 70_000],
    ['is repriced', 80_000, 70_000],
    ['leaves', 80_000, null],
  ])("keeps one variant's previous price when another %s", async (_change, firstKurus, secondKurus) => {
    await putSalePrices([firstKurus, 80_000]);

    await putSalePrices([secondKurus, 80_000]);

    const { variants } = await getProduct(server, product.id);
    expect(variants[1]).toMatchObject({ priceKurus: 80_000, previousPriceKurus: 100_000 });
  });

  it('keeps its start when a variant joins', async () => {
    const { sale } = await putSalePrices([null, 80_000]);

    expect((await putSalePrices([70_000, 80_000])).sale.startsAt).toBe(sale.startsAt);
  });
});

describe('the price history', () => {
  async function listPrices() {
    const { items } = (await staff.api.get(`/staff/variants/${variant.id}/prices`)).body;
    return items.map((period) => period.priceKurus);
  }

  it('has one period for a sale that was extended', async () => {
    await putSale(80_000);
    advanceClock(60);

    await putSale(80_000, { endsInMinutes: 3 * DAY_MINUTES });

    expect(await listPrices()).toEqual([100_000, 80_000, 100_000]);
  });

  it('has no trace of a sale that was cancelled before its start', async () => {
    await putSale(80_000, { startsInMinutes: 60 });
    advanceClock(5);

    await staff.api.delete(`/staff/products/${variant.productId}/sale`);

    expect(await listPrices()).toEqual([100_000]);
  });
});

describe('sale notifications', () => {
  let subscriber;
  beforeEach(async () => {
    subscriber = await createTestUser(server, { notifPrefs: ALL_TOPICS_ENABLED });
  });

  async function readInboxAfterMinutes(minuteCount) {
    await server.advanceMinutes(minuteCount);
    await server.runJobs();
    return readInbox(subscriber);
  }

  it('notifies once when a scheduled sale starts', async () => {
    await putSale(80_000, { startsInMinutes: 60, notify: true });

    expect(await readInboxAfterMinutes(59)).toEqual([]);
    expect(await readInboxAfterMinutes(1)).toMatchObject([
      { topic: 'discounts', body: expect.stringContaining('₺800') },
    ]);
    expect(await readInboxAfterMinutes(1)).toHaveLength(1);
  });

  it('notifies once when the same sale is saved twice', async () => {
    await putSale(80_000, { notify: true });
    await putSale(80_000, { notify: true });

    expect(await readInboxAfterMinutes(1)).toHaveLength(1);
  });

  it('notifies nobody when the sale is cancelled before its start', async () => {
    await putSale(80_000, { startsInMinutes: 60, notify: true });
    await staff.api.delete(`/staff/products/${variant.productId}/sale`);

    expect(await readInboxAfterMinutes(60)).toEqual([]);
  });

  it('notifies nobody when the variant sells out before the start', async () => {
    await putSale(80_000, { startsInMinutes: 60, notify: true });
    await changeTestStock(server, variant, -variant.stock);

    expect(await readInboxAfterMinutes(60)).toEqual([]);
  });

  it('notifies nobody when the product is archived before the start', async () => {
    await putSale(80_000, { startsInMinutes: 60, notify: true });
    await archiveTestProduct(server, variant.productId);

    expect(await readInboxAfterMinutes(60)).toEqual([]);
  });
});

describe('price agreement', () => {
  const priceArbitrary = fc.integer({ min: 1, max: 9 }).map((step) => step * 20_000);
  const minutesArbitrary = fc.integer({ min: 0, max: 90 });
  const actionArbitrary = fc.oneof(
    fc.tuple(priceArbitrary, minutesArbitrary, minutesArbitrary).map(
      ([priceKurus, startsInMinutes, endsInMinutes]) =>
        () =>
          putSale(priceKurus, { startsInMinutes, endsInMinutes }),
    ),
    priceArbitrary.map(
      (priceKurus) => () =>
        staff.api
          .patch(`/staff/products/${variant.productId}`)
          .send({ variants: [{ id: variant.id, label: variant.label, priceKurus }] }),
    ),
    fc.constant(() => staff.api.delete(`/staff/products/${variant.productId}/sale`)),
  );

  it('shows one price in the catalog, the detail and the quote after any sequence of edits', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(actionArbitrary, minutesArbitrary), { maxLength: 6 }), async (steps) => {
        for (const [runAction, minuteCount] of steps) {
          await runAction();
          advanceClock(minuteCount);

          const [listed] = (await listProducts(server)).items;
          const quote = await server.guest.post('/cart/quote').send({ lines: [{ variantId: variant.id, qty: 1 }] });
          expect([listed.priceKurus, listed.previousPriceKurus]).toEqual(await getShownPrices());
          expect(quote.body.subtotalKurus).toBe(listed.priceKurus);
        }
      }),
      { seed: 20_270_110, numRuns: 20 },
    );
  });
});
