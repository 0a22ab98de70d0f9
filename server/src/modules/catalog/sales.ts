import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createValidationError, type FieldProblem } from '../../http/ApiError.ts';
import { announceDueSales } from './announcements.ts';
import { editProduct, type ProductEdit } from './editProduct.ts';
import { recordPrices } from './recordPrices.ts';
import { refreshListings } from './refreshListings.ts';
import type { SaleInput, StaffProduct } from './staffSchemas.ts';
import { products, variants, type Variant } from './tables.ts';

type Sale = SaleInput & { startsAt: Date };
type VariantSale = Pick<Variant, 'id' | 'salePriceKurus' | 'saleStartsAt' | 'saleEndsAt'>;

const NO_SALE = { salePriceKurus: null, saleStartsAt: null, saleEndsAt: null };

function findProblems(currentVariants: Variant[], { startsAt, endsAt, prices }: Sale): FieldProblem[] {
  const problems = prices.flatMap(({ variantId, salePriceKurus }, index): FieldProblem[] => {
    const variant = currentVariants.find(({ id }) => id === variantId);
    if (!variant) {
      return [
        { path: `prices.${index}.variantId`, reason: 'unknown_variant', message: 'is not a variant of this product' },
      ];
    }
    if (salePriceKurus < variant.regularPriceKurus) return [];
    const message = `must be less than priceKurus ${variant.regularPriceKurus}`;
    return [{ path: `prices.${index}.salePriceKurus`, reason: 'sale_price_not_lower', message }];
  });
  if (endsAt <= startsAt) {
    problems.push({
      path: 'endsAt',
      reason: 'end_not_after_start',
      message: 'must be after startsAt and the current time',
    });
  }
  return problems;
}

const isOnSale = ({ saleStartsAt, saleEndsAt }: Variant, now: Date) =>
  saleStartsAt !== null && saleEndsAt !== null && saleStartsAt <= now && now < saleEndsAt;

/** True when `sale` carries on the variant's running sale at the same price. */
function isContinuation(variant: Variant, sale: Sale, now: Date): boolean {
  const price = sale.prices.find(({ variantId }) => variantId === variant.id);
  return sale.startsAt <= now && isOnSale(variant, now) && price?.salePriceKurus === variant.salePriceKurus;
}

/**
 * A continued sale keeps its start, and with it its previous price. Any other price starts a new sale for that variant,
 * whose previous price takes the running sale into account.
 */
function planVariantSale(variant: Variant, sale: Sale, now: Date): VariantSale {
  const price = sale.prices.find(({ variantId }) => variantId === variant.id);
  if (!price) return { id: variant.id, ...NO_SALE };
  return {
    id: variant.id,
    salePriceKurus: price.salePriceKurus,
    saleStartsAt: isContinuation(variant, sale, now) ? variant.saleStartsAt : sale.startsAt,
    saleEndsAt: sale.endsAt,
  };
}

/** A sale that is only extended, or saved twice, is not announced again. */
function getNotificationTime({ product, currentVariants, now }: ProductEdit, sale: Sale): Date | null {
  if (!sale.notify) return null;
  const continuedCount = currentVariants.filter((variant) => isContinuation(variant, sale, now)).length;
  return continuedCount === sale.prices.length ? product.saleNotificationDueAt : sale.startsAt;
}

async function writeSales(edit: ProductEdit, variantSales: VariantSale[], saleNotificationDueAt: Date | null) {
  const { transaction, product, now } = edit;
  for (const { id, ...columns } of variantSales) {
    await transaction.update(variants).set(columns).where(eq(variants.id, id));
  }
  await transaction.update(products).set({ saleNotificationDueAt }).where(eq(products.id, product.id));
  const variantIds = variantSales.map(({ id }) => id);
  await recordPrices(transaction, variantIds, now);
  await refreshListings(transaction, [product.id]);
}

export function saveSale(dependencies: ServerDependencies, productId: string, input: SaleInput): Promise<StaffProduct> {
  return editProduct(dependencies, productId, async (edit) => {
    const { transaction, currentVariants, now } = edit;
    const sale = { ...input, startsAt: input.startsAt && input.startsAt > now ? input.startsAt : now };
    const problems = findProblems(currentVariants, sale);
    if (problems.length > 0) throw createValidationError(problems);

    const variantSales = currentVariants.map((variant) => planVariantSale(variant, sale, now));
    await writeSales(edit, variantSales, getNotificationTime(edit, sale));
    await announceDueSales(transaction, now);
  });
}

export function endSale(dependencies: ServerDependencies, productId: string): Promise<StaffProduct> {
  return editProduct(dependencies, productId, (edit) => {
    const variantSales = edit.currentVariants.map(({ id }) => ({ id, ...NO_SALE }));
    return writeSales(edit, variantSales, null);
  });
}
