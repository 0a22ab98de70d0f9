import { and, eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import type { Category } from '../catalog/categories.ts';
import { dimensionColumns } from '../catalog/dimensions.ts';
import { selectCoverImage } from '../catalog/loadVariants.ts';
import { selectCurrentPrice, selectPreviousPrice } from '../catalog/prices.ts';
import { products, variants } from '../catalog/tables.ts';
import { selectImage } from '../media/images.ts';
import type { Part, Slot } from './schemas.ts';

export type CatalogPart = Part & { category: Category };

export const SLOT_CATEGORIES: Record<Slot, Category> = {
  deck: 'deck',
  trucks: 'trucks',
  wheels: 'wheels',
  bearings: 'bearings',
  grip: 'griptape',
};

/** Returns the variants on sale that match `condition`, sold out or not, in the order that staff gave them. */
export function loadParts(executor: QueryExecutor, condition: SQL | undefined, now: Date): Promise<CatalogPart[]> {
  return executor
    .select({
      variantId: variants.id,
      productId: products.id,
      title: products.title,
      brand: products.brand,
      category: products.category,
      label: variants.label,
      priceKurus: selectCurrentPrice(now),
      previousPriceKurus: selectPreviousPrice(now),
      stock: variants.stock,
      image: selectCoverImage(),
      undersideImage: selectImage(products.undersideImageId),
      dimensions: dimensionColumns,
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(condition, variants.active, products.active))
    .orderBy(variants.position, variants.id);
}

/** Returns the item with the lowest score. Scores compare element by element; the first item wins a tie. */
export function findLowest<Item>(items: Item[], getScore: (item: Item) => number[]): Item | undefined {
  const compareScores = (first: number[], second: number[]) =>
    first.map((value, index) => value - (second[index] ?? 0)).find((difference) => difference !== 0) ?? 0;
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => compareScores(first.score, second.score))[0]?.item;
}
