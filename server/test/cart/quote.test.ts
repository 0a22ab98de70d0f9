import { describe, expect, it } from 'vitest';
import { archiveTestProduct, createTestSale, createTestVariant } from '../builders/catalog.ts';
import { createTestCoupon, createTestShop, createTestShopper, getQuote, toLine } from '../builders/orders.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function quoteWithCoupon(priceKurus, kind) {
  const { shopper, variant } = await createTestShop(server, { priceKurus });
  const coupon = await createTestCoupon(server, shopper, kind);
  return getQuote(shopper.api, [toLine(variant)], { couponId: coupon.id });
}

describe('POST /cart/quote', () => {
  it.each([
    [149_999, 7500, 1],
    [150_000, 0, 0],
  ])('gives a subtotal of %i the shipping %i and %i to go', async (priceKurus, shippingKurus, remainingKurus) => {
    const variant = await createTestVariant(server, { priceKurus });

    const quote = await getQuote(server.guest, [toLine(variant)]);

    expect(quote).toMatchObject({
      shippingKurus,
      totalKurus: priceKurus + shippingKurus,
      freeShipping: { remainingKurus },
    });
  });

  it.each([
    [999, 0],
    [129_990, 129],
    [100_000, 100],
  ])('gives goods of %i by cash on delivery %i points', async (priceKurus, earnedPoints) => {
    const variant = await createTestVariant(server, { priceKurus });

    const quote = await getQuote(server.guest, [toLine(variant)], { paymentMethod: 'cod' });

    expect(quote).toMatchObject({ earnedPoints, codFeeKurus: 3000 });
  });

  it('prices a line at its sale price', async () => {
    const variant = await createTestVariant(server);
    await createTestSale(server, variant, 80_000);

    const quote = await getQuote(server.guest, [toLine(variant, 2)]);

    expect(quote.lines).toMatchObject([
      { title: 'Lodos Kilim Tahta', unitPriceKurus: 80_000, lineTotalKurus: 160_000 },
    ]);
  });

  it('marks a line whose quantity exceeds the stock', async () => {
    const variant = await createTestVariant(server, { stock: 2 });

    const quote = await getQuote(server.guest, [toLine(variant, 3)]);

    expect(quote).toMatchObject({ isOrderable: false, lines: [{ problem: 'insufficient_stock', maxQty: 2 }] });
  });

  it('leaves sold-out, archived and unknown variants out of the totals', async () => {
    const soldOutVariant = await createTestVariant(server, { stock: 0 });
    const archivedVariant = await createTestVariant(server);
    await archiveTestProduct(server, archivedVariant.productId);
    const unknownVariant = { id: crypto.randomUUID() };

    const quote = await getQuote(server.guest, [
      toLine(soldOutVariant),
      toLine(archivedVariant),
      toLine(unknownVariant),
    ]);

    expect(quote.lines.map((line) => line.problem)).toEqual(['out_of_stock', 'unavailable', 'unavailable']);
    expect(quote.totalKurus).toBe(0);
  });

  it('quotes an empty cart as not orderable', async () => {
    expect(await getQuote(server.guest, [])).toMatchObject({ totalKurus: 0, isOrderable: false });
  });
});

describe('a coupon in a quote', () => {
  it('lowers ₺1.550 to ₺1.500', async () => {
    expect(await quoteWithCoupon(155_000, 'amount')).toMatchObject({
      totalKurus: 150_000,
      coupons: [{ savingKurus: 5000 }],
    });
  });

  it('is not applied to ₺1.520, where it would cost the free shipping', async () => {
    expect(await quoteWithCoupon(152_000, 'amount')).toMatchObject({
      totalKurus: 152_000,
      appliedCouponId: null,
      couponProblem: 'would_lose_free_shipping',
    });
  });

  it('does not bring the subtotal below 0', async () => {
    expect(await quoteWithCoupon(3000, 'amount')).toMatchObject({ discountKurus: 3000, totalKurus: 7500 });
  });

  it('removes the shipping fee', async () => {
    expect(await quoteWithCoupon(90_000, 'free_shipping')).toMatchObject({
      totalKurus: 90_000,
      freeShipping: { remainingKurus: 0 },
    });
  });

  it('is not applied to shipping that is already free', async () => {
    expect((await quoteWithCoupon(160_000, 'free_shipping')).couponProblem).toBe('shipping_already_free');
  });

  it('is unavailable after 90 days', async () => {
    const { shopper, variant } = await createTestShop(server);
    const { id: couponId } = await createTestCoupon(server, shopper);
    server.dependencies.clock.advanceMinutes(90 * 1440);

    const quote = await getQuote(shopper.api, [toLine(variant)], { couponId });

    expect(quote).toMatchObject({ discountKurus: 0, couponProblem: 'unavailable', coupons: [] });
  });

  it('is unavailable to another user', async () => {
    const { shopper, variant } = await createTestShop(server);
    const { id: couponId } = await createTestCoupon(server, await createTestShopper(server));

    expect((await getQuote(shopper.api, [toLine(variant)], { couponId })).couponProblem).toBe('unavailable');
  });
});
