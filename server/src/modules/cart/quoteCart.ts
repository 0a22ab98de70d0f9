import type { ServerDependencies } from '../../dependencies.ts';
import { loadVariants } from '../catalog/loadVariants.ts';
import { listReplaceableLines } from '../orders/unpaidOrders.ts';
import { listUsableCoupons } from '../points/usableCoupons.ts';
import { buildQuote } from './buildQuote.ts';
import { mergeCartLines, priceCartLines } from './cartLines.ts';
import type { Quote, QuoteRequest } from './schemas.ts';

export async function quoteCart(
  { database, clock }: ServerDependencies,
  userId: string | undefined,
  request: QuoteRequest,
): Promise<Quote> {
  const now = clock.now();
  const lines = mergeCartLines(request.lines);
  const variantIds = lines.map((line) => line.variantId);
  const [variants, reservedLines, coupons] = await Promise.all([
    loadVariants(database, variantIds, now),
    userId ? listReplaceableLines(database, userId) : [],
    userId ? listUsableCoupons(database, userId, now) : [],
  ]);
  return buildQuote(priceCartLines(lines, variants, reservedLines), coupons, request);
}
