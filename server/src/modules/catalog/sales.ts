import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createValidationError, type FieldProblem } from '../../http/ApiError.ts';
import { announceDueSales } from './announcements.ts';
import { editProduct, type ProductEdit } from './editProduct.ts';
import { recordPrices } from './recordPrices.ts';
import { refreshListings } from './refreshListings.ts';
import type { SaleInput, StaffProduct } from './staffSchemas.ts';
import { products, variants, type Variant } from './tables.ts';

type SalePrices = SaleInput['prices'];
type Sale = { startsAt: Date; endsAt: Date; prices: SalePrices };

const findSalePrice = (prices: SalePrices, variant: Variant) =>
  prices.find((price) => price.variantId === variant.id)?.salePriceKurus ?? null;

function findProblems(currentVariants: Variant[], { startsAt, endsAt, prices }: Sale, now: Date): FieldProblem[] {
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
  if (endsAt <= startsAt || endsAt <= now) {
    problems.push({
      path: 'endsAt',
      reason: 'end_not_after_start',
      message: 'must be after startsAt and the current time',
    });
  }
  return problems;
}

/**
 * A running sale keeps its start while its prices stay the same. Other prices make a new sale that starts now, so that
 * its previous price takes the running sale into account.
 */
function resolveStart({ currentVariants, now }: ProductEdit, { startsAt, prices }: SaleInput): Date {
  if (startsAt && startsAt > now) return startsAt;
  const runningSale = currentVariants.find(
    ({ saleStartsAt, saleEndsAt }) => saleStartsAt && saleEndsAt && saleStartsAt <= now && now < saleEndsAt,
  );
  const hasSamePrices = currentVariants.every((variant) => variant.salePriceKurus === findSalePrice(prices, variant));
  return runningSale?.saleStartsAt && hasSamePrices ? runningSale.saleStartsAt : now;
}

async function writeSale(edit: ProductEdit, sale: Sale | null, saleNotificationDueAt: Date | null): Promise<void> {
  const { transaction, product, currentVariants, now } = edit;
  const changedIds = [];
  for (const variant of currentVariants) {
    const salePriceKurus = sale && findSalePrice(sale.prices, variant);
    if (salePriceKurus === null && variant.salePriceKurus === null) continue;
    const period = salePriceKurus === null ? null : sale;
    await transaction
      .update(variants)
      .set({ salePriceKurus, saleStartsAt: period?.startsAt ?? null, saleEndsAt: period?.endsAt ?? null })
      .where(eq(variants.id, variant.id));
    changedIds.push(variant.id);
  }
  await transaction.update(products).set({ saleNotificationDueAt }).where(eq(products.id, product.id));
  await recordPrices(transaction, changedIds, now);
  await refreshListings(transaction, [product.id]);
}

export function saveSale(dependencies: ServerDependencies, productId: string, input: SaleInput): Promise<StaffProduct> {
  return editProduct(dependencies, productId, async (edit) => {
    const { transaction, product, currentVariants, now } = edit;
    const sale = { ...input, startsAt: resolveStart(edit, input) };
    const problems = findProblems(currentVariants, sale, now);
    if (problems.length > 0) throw createValidationError(problems);

    // A sale that is only extended, or saved twice, is not announced again.
    const isAlreadyAnnounced = sale.startsAt < now && product.saleNotificationDueAt === null;
    await writeSale(edit, sale, input.notify && !isAlreadyAnnounced ? sale.startsAt : null);
    await announceDueSales(transaction, now);
  });
}

export function endSale(dependencies: ServerDependencies, productId: string): Promise<StaffProduct> {
  return editProduct(dependencies, productId, (edit) => writeSale(edit, null, null));
}
