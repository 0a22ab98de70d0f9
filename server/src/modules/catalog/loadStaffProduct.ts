import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { selectImage } from '../media/images.ts';
import { dimensionColumns } from './dimensions.ts';
import { hasOpenSale, selectCurrentPrice, selectLowestPriceBefore } from './prices.ts';
import { selectProductImages } from './productImages.ts';
import type { ProductStatus, StaffProduct } from './staffSchemas.ts';
import { products, variants } from './tables.ts';

export const productStatusColumn = sql<ProductStatus>`case
  when ${products.active} then 'published' when ${products.publishedAt} is null then 'draft' else 'archived' end`;

export async function loadStaffProduct(executor: QueryExecutor, productId: string, now: Date): Promise<StaffProduct> {
  const rows = await executor
    .select({
      product: products,
      status: productStatusColumn,
      images: selectProductImages(),
      undersideImage: selectImage(products.undersideImageId),
      variant: {
        id: variants.id,
        label: variants.label,
        stock: variants.stock,
        priceKurus: variants.regularPriceKurus,
        currentPriceKurus: selectCurrentPrice(now),
        salePriceKurus: sql<number | null>`case when ${hasOpenSale(now)} then ${variants.salePriceKurus} end`,
        lowestRecentPriceKurus: sql<number>`coalesce(
          case when ${hasOpenSale(now)} then ${variants.preSalePriceKurus} else ${selectLowestPriceBefore(now)} end,
          ${selectCurrentPrice(now)})`,
      },
      sale: { startsAt: variants.saleStartsAt, endsAt: variants.saleEndsAt },
      dimensions: dimensionColumns,
    })
    .from(products)
    .innerJoin(variants, and(eq(variants.productId, products.id), eq(variants.active, true)))
    .where(eq(products.id, productId))
    .orderBy(variants.position);
  if (!rows[0]) throw createNotFoundError('product', productId);

  const { product, status, images, undersideImage } = rows[0];
  // A variant that joined a running sale has a later start than the sale.
  const [firstSale] = rows
    .filter((row) => row.variant.salePriceKurus !== null)
    .map((row) => row.sale)
    .toSorted((first, second) => Number(first.startsAt) - Number(second.startsAt));
  const { startsAt, endsAt } = firstSale ?? {};
  const notify = product.saleNotificationDueAt !== null;
  return {
    ...product,
    status,
    images,
    undersideImage,
    variants: rows.map(({ variant, dimensions }) => ({ ...variant, dimensions })),
    sale: startsAt && endsAt ? { startsAt, endsAt, isRunning: startsAt <= now, notify } : null,
  };
}
