import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, decodeCursor, isBeforeCursor, PAGE_SIZE } from '../../http/pagination.ts';
import { users } from '../users/tables.ts';
import { stockChanges, variantPrices } from './tables.ts';

const stockCursorSchema = z.tuple([z.int()]);

export async function listStockChanges({ database }: ServerDependencies, variantId: string, cursor?: string) {
  const isOlder = cursor ? lt(stockChanges.id, decodeCursor(cursor, stockCursorSchema)[0]) : undefined;
  const rows = await database
    .select({ ...getTableColumns(stockChanges), staffName: users.displayName })
    .from(stockChanges)
    .leftJoin(users, eq(users.id, stockChanges.staffId))
    .where(and(eq(stockChanges.variantId, variantId), isOlder))
    .orderBy(desc(stockChanges.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.id]);
}

export async function listPricePeriods({ database }: ServerDependencies, variantId: string, cursor?: string) {
  const isOlder = isBeforeCursor(variantPrices.startsAt, variantPrices.variantId, cursor);
  const rows = await database
    .select()
    .from(variantPrices)
    .where(and(eq(variantPrices.variantId, variantId), isOlder))
    .orderBy(desc(variantPrices.startsAt))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.startsAt, row.variantId]);
}
