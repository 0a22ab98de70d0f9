import { and, eq, sql } from 'drizzle-orm';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { FREE_SHIPPING_THRESHOLD_KURUS } from '../cart/calculateTotals.ts';
import { calculateEarnedPoints } from '../points/pointsRules.ts';
import { getShareUrl } from '../pages/shareUrl.ts';
import { dimensionColumns } from './dimensions.ts';
import { selectCurrentPrice, selectPreviousPrice } from './prices.ts';
import { selectProductImages } from './productImages.ts';
import type { ProductDetail } from './schemas.ts';
import { products, variants } from './tables.ts';

const selectProduct = definePreparedStatement((database) =>
  database
    .select({
      product: {
        id: products.id,
        title: products.title,
        brand: products.brand,
        category: products.category,
        description: products.description,
        images: selectProductImages(),
      },
      variant: {
        id: variants.id,
        label: variants.label,
        stock: variants.stock,
        priceKurus: selectCurrentPrice(sql.placeholder('now')),
        previousPriceKurus: selectPreviousPrice(sql.placeholder('now')),
      },
      sale: { startsAt: variants.saleStartsAt, endsAt: variants.saleEndsAt },
      dimensions: dimensionColumns,
    })
    .from(products)
    .innerJoin(variants, and(eq(variants.productId, products.id), eq(variants.active, true)))
    .where(and(eq(products.id, sql.placeholder('productId')), eq(products.active, true)))
    .orderBy(variants.position)
    .prepare('load_product'),
);

/** Throws 404 for an unknown or unpublished product. */
export async function loadProduct(
  { database, clock, config }: ServerDependencies,
  productId: string,
): Promise<ProductDetail> {
  const rows = await selectProduct(database).execute({ productId, now: clock.now() });
  if (!rows[0]) throw createNotFoundError('product', productId);

  const { startsAt, endsAt } = rows.find((row) => row.variant.previousPriceKurus !== null)?.sale ?? {};
  return {
    ...rows[0].product,
    shareUrl: getShareUrl(config, 'products', productId),
    sale: startsAt && endsAt ? { startsAt, endsAt } : null,
    variants: rows.map(({ variant, dimensions }) => ({
      ...variant,
      dimensions,
      earnedPoints: calculateEarnedPoints(variant.priceKurus),
      hasFreeShipping: variant.priceKurus >= FREE_SHIPPING_THRESHOLD_KURUS,
    })),
  };
}
