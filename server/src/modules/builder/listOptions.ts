import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { idField } from '../../http/fields.ts';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { isListedAt, isVariantOfListing } from '../catalog/productSummaries.ts';
import { productListings, variants } from '../catalog/tables.ts';
import { assembleBoard, fitPart, type Board } from './board.ts';
import { findLowest, loadParts, SLOT_CATEGORIES } from './parts.ts';
import type { BoardPart, BuilderOption, Fit, OptionsQuery, Slot } from './schemas.ts';

const FIT_RANKS: Record<Fit['level'], number> = { fits: 0, unknown: 1, warning: 2, mismatch: 3 };
/** The deck width to prefer while no trucks are chosen. */
const COMMON_WIDTH_MILS = 8000;

const cursorSchema = z.tuple([z.int32(), idField]);

function findBestVariant(board: Board, parts: BoardPart[]): BoardPart | undefined {
  const getWidthOffsetMils = ({ dimensions: { deckWidthMils, axleWidthMils } }: BoardPart) => {
    if (deckWidthMils) return Math.abs(deckWidthMils - (board.trucks?.dimensions.axleWidthMils ?? COMMON_WIDTH_MILS));
    if (axleWidthMils) return Math.abs(axleWidthMils - (board.deck?.dimensions.deckWidthMils ?? COMMON_WIDTH_MILS));
    return 0;
  };
  return findLowest(parts, (part) => [FIT_RANKS[part.fit.level], getWidthOffsetMils(part), part.priceKurus]);
}

/** A page of the slot's products that are in stock, cheapest first. */
export async function listProductsInStock({ database, clock }: ServerDependencies, slot: Slot, cursor?: string) {
  const now = clock.now();
  const { productId, priceKurus } = productListings;
  const [cursorPrice, cursorId] = cursor ? decodeCursor(cursor, cursorSchema) : [];
  const rows = await database
    .select({ productId, priceKurus })
    .from(productListings)
    .where(
      and(
        eq(productListings.category, SLOT_CATEGORIES[slot]),
        isListedAt(now),
        sql`exists (select from ${variants} where ${isVariantOfListing} and ${variants.stock} > 0)`,
        cursor ? sql`(${priceKurus}, ${productId}) > (${cursorPrice}::int, ${cursorId}::uuid)` : undefined,
      ),
    )
    .orderBy(priceKurus, productId)
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, (row) => [row.priceKurus, row.productId]);
  const productIds = items.map((row) => row.productId);
  const parts = await loadParts(database, and(inArray(variants.productId, productIds), gt(variants.stock, 0)), now);
  return { productIds, parts, nextCursor };
}

/** Pages follow the price; within a page, the products that fit come first. */
export async function listOptions(
  dependencies: ServerDependencies,
  { slot, variantIds, cursor }: OptionsQuery,
): Promise<Page<BuilderOption>> {
  const { database, clock } = dependencies;
  const board = assembleBoard(variantIds, await loadParts(database, inArray(variants.id, variantIds), clock.now()));
  const { productIds, parts, nextCursor } = await listProductsInStock(dependencies, slot, cursor);

  const items = productIds.flatMap((productId) => {
    const productParts = parts.filter((part) => part.productId === productId).map((part) => fitPart(board, slot, part));
    const bestVariant = findBestVariant(board, productParts);
    return bestVariant ? { id: productId, bestVariant, variants: productParts } : [];
  });
  const getRank = (option: BuilderOption) => FIT_RANKS[option.bestVariant.fit.level];
  return { items: items.sort((first, second) => getRank(first) - getRank(second)), nextCursor };
}
