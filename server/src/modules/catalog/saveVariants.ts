import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { createValidationError, type FieldProblem } from '../../http/ApiError.ts';
import type { User } from '../users/tables.ts';
import { changeStock } from './changeStock.ts';
import type { ProductEdit } from './editProduct.ts';
import { recordPrices } from './recordPrices.ts';
import type { VariantInput } from './staffSchemas.ts';
import { variantPrices, variants } from './tables.ts';

function findProblems({ currentVariants, now }: ProductEdit, input: VariantInput, index: number): FieldProblem[] {
  if (!input.id) return [];
  const variant = currentVariants.find(({ id }) => id === input.id);
  if (!variant) {
    return [{ path: `variants.${index}.id`, reason: 'unknown_variant', message: 'is not a variant of this product' }];
  }
  const { salePriceKurus, saleEndsAt } = variant;
  if (salePriceKurus && saleEndsAt && saleEndsAt > now && input.priceKurus <= salePriceKurus) {
    const message = `must be greater than salePriceKurus ${salePriceKurus}`;
    return [{ path: `variants.${index}.priceKurus`, reason: 'price_not_above_sale', message }];
  }
  return [];
}

/** Makes `inputs` the product's variants. Only a new variant takes `stock`, so an open form never overwrites an order. */
export async function saveVariants(edit: ProductEdit, staff: User, inputs: VariantInput[]): Promise<void> {
  const { transaction, product, currentVariants, now } = edit;
  const problems = inputs.flatMap((input, index) => findProblems(edit, input, index));
  if (problems.length > 0) throw createValidationError(problems);

  const entries = inputs.map(({ id, label, priceKurus, stock = 0, dimensions }, position) => ({
    current: currentVariants.find((variant) => variant.id === id),
    row: {
      id: id ?? randomUUID(),
      productId: product.id,
      position,
      label,
      regularPriceKurus: priceKurus,
      ...dimensions,
    },
    stock,
  }));

  const removedIds = currentVariants.map(({ id }) => id).filter((id) => !inputs.some((input) => input.id === id));
  if (removedIds.length > 0) {
    await transaction.update(variants).set({ active: false }).where(inArray(variants.id, removedIds));
  }
  for (const { current, row } of entries) {
    if (current) await transaction.update(variants).set(row).where(eq(variants.id, current.id));
  }
  const newEntries = entries.filter(({ current }) => !current);
  if (newEntries.length > 0) {
    await transaction.insert(variants).values(newEntries.map(({ row }) => row));
    const initialStock = newEntries.map(({ row, stock }) => ({ variantId: row.id, delta: stock }));
    await changeStock(transaction, initialStock, { reason: 'initial', staffId: staff.id }, now);
  }

  const repricedIds = entries
    .filter(({ current, row }) => current?.regularPriceKurus !== row.regularPriceKurus)
    .map(({ row }) => row.id);
  // A draft's earlier prices were never offered, so a corrected typo must not count as the lowest recent price.
  if (product.publishedAt === null) {
    await transaction.delete(variantPrices).where(inArray(variantPrices.variantId, repricedIds));
  }
  await recordPrices(transaction, repricedIds, now);
}
