import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import type { ReturnLine } from './schemas.ts';
import { returnLines, returns, type Return } from './tables.ts';

export type ReturnWithLines = Return & { lines: ReturnLine[] };

export function listReturns(executor: QueryExecutor, orderId: string): Promise<ReturnWithLines[]> {
  const lines = sql<
    ReturnLine[]
  >`json_agg(json_build_object('orderLineId', ${returnLines.orderLineId}, 'qty', ${returnLines.qty}))`;
  return executor
    .select({ ...getTableColumns(returns), lines })
    .from(returns)
    .innerJoin(returnLines, eq(returnLines.returnId, returns.id))
    .where(eq(returns.orderId, orderId))
    .groupBy(returns.id)
    .orderBy(returns.createdAt);
}
