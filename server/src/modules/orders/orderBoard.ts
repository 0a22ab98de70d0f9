import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { containsEveryTerm } from '../../db/textSearch.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Page } from '../../http/pagination.ts';
import { refunds } from '../payments/tables.ts';
import { returns } from '../returns/tables.ts';
import { listOrders } from './loadOrders.ts';
import { isOpenOrder, isOpenRefund, isRequestedReturn } from './orderConditions.ts';
import type { BoardCounts, BoardQuery, StaffOrderSummary } from './staffSchemas.ts';
import { orders } from './tables.ts';

const MAX_COUNT = 1000;
// Banks drop the hyphen from a transfer's description.
const REFERENCE_PREFIX = /^\s*#?rp\W*(?=\d)/i;
const PHONE_QUERY = /^[\d\s()+-]+$/;

function buildFilterCondition(filter: BoardQuery['filter']): SQL | undefined {
  switch (filter) {
    case 'all':
      return undefined;
    case 'open':
      return isOpenOrder;
    case 'returns':
      return inArray(orders.id, sql`(select ${returns.orderId} from ${returns} where ${isRequestedReturn})`);
    case 'refunds':
      return inArray(orders.id, sql`(select ${refunds.orderId} from ${refunds} where ${isOpenRefund})`);
    default:
      return eq(orders.status, filter);
  }
}

/**
 * A complete reference finds only its order. Otherwise every word must occur in the reference, name or phone number.
 * A number may be typed with any separators.
 */
async function buildSearchCondition(database: Database, query = ''): Promise<SQL | undefined> {
  const text = query.replace(REFERENCE_PREFIX, 'RP-').normalize('NFKD');
  const hasReference = eq(orders.reference, text.trim());
  if (REFERENCE_PREFIX.test(query) && (await database.$count(orders, hasReference)) > 0) return hasReference;

  const words = PHONE_QUERY.test(text) ? [text.replaceAll(/\D/g, '')] : text.split(/\s+/);
  return containsEveryTerm(orders.searchText, words.filter(Boolean));
}

export async function listBoardOrders(
  { database }: ServerDependencies,
  { filter, query, cursor }: BoardQuery,
): Promise<Page<StaffOrderSummary>> {
  const searchCondition = await buildSearchCondition(database, query);
  return listOrders(database, and(buildFilterCondition(filter), searchCondition), cursor);
}

/** Each count stops at MAX_COUNT, so that its cost does not grow with the table. */
export async function countBoardOrders(database: Database): Promise<BoardCounts> {
  async function countOrders(filter: keyof BoardCounts): Promise<number> {
    const matches = database
      .select({ id: orders.id })
      .from(orders)
      .where(buildFilterCondition(filter))
      .limit(MAX_COUNT);
    return getFirstRow(await database.select({ value: count() }).from(matches.as('matches'))).value;
  }
  const [pendingPayment, preparing, shipped, returnCount, refundCount] = await Promise.all([
    countOrders('pending_payment'),
    countOrders('preparing'),
    countOrders('shipped'),
    countOrders('returns'),
    countOrders('refunds'),
  ]);
  const open = Math.min(MAX_COUNT, pendingPayment + preparing + shipped);
  return { open, pending_payment: pendingPayment, preparing, shipped, returns: returnCount, refunds: refundCount };
}
