import { and, eq, gt, inArray, isNotNull, lte } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { formatKurus } from '../../lib/money.ts';
import { startBroadcast } from '../notifications/broadcasts.ts';
import { getVariantColumns } from './loadVariants.ts';
import { selectPreviousPrice } from './prices.ts';
import { loadProductSummaries } from './productSummaries.ts';
import { products, variants } from './tables.ts';

const getDeepLink = (productId: string) => `rampa://products/${productId}`;

export async function announceNewProduct(transaction: Transaction, productId: string, now: Date): Promise<void> {
  const [product] = await loadProductSummaries(transaction, [productId], now);
  if (!product) return;
  const name = `${product.brand} ${product.title}`;
  const price = formatKurus(product.priceKurus);
  await startBroadcast(
    transaction,
    {
      topic: 'products',
      title: { tr: 'Mağazada yeni', en: 'New in the shop' },
      body: { tr: `${name} geldi: ${price}`, en: `${name} has arrived: ${price}` },
      deepLink: getDeepLink(productId),
    },
    now,
  );
}

/** Announces each due sale once. Only a variant that is in stock and shows a discount in the catalog is advertised. */
export async function announceDueSales(transaction: Transaction, now: Date): Promise<void> {
  const dueIds = transaction
    .select({ id: products.id })
    .from(products)
    .where(lte(products.saleNotificationDueAt, now))
    .for('no key update', { skipLocked: true });
  const rows = await transaction
    .update(products)
    .set({ saleNotificationDueAt: null })
    .where(inArray(products.id, dueIds))
    .returning({ id: products.id });

  for (const { id } of rows) {
    const [discount] = await transaction
      .select(getVariantColumns(now))
      .from(variants)
      .innerJoin(products, eq(products.id, variants.productId))
      .where(
        and(
          eq(products.id, id),
          eq(products.active, true),
          eq(variants.active, true),
          gt(variants.stock, 0),
          isNotNull(selectPreviousPrice(now)),
        ),
      )
      .orderBy(variants.salePriceKurus)
      .limit(1);
    if (!discount?.previousPriceKurus) continue;
    const name = `${discount.brand} ${discount.title}`;
    const price = formatKurus(discount.priceKurus);
    const previousPrice = formatKurus(discount.previousPriceKurus);
    await startBroadcast(
      transaction,
      {
        topic: 'discounts',
        title: { tr: 'İndirim başladı', en: 'Now on sale' },
        body: { tr: `${name}: ${previousPrice} yerine ${price}`, en: `${name}: ${price}, was ${previousPrice}` },
        deepLink: getDeepLink(id),
      },
      now,
    );
  }
}
