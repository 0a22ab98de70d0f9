import { tz } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { SHOP_TIME_ZONE } from '../../lib/clock.ts';
import { orderLines, orders } from '../orders/tables.ts';
import { ORDER_CSV_COLUMNS, type ExportedOrder } from './orderCsvColumns.ts';
import type { DateRange } from './schemas.ts';

export const EXPORT_BATCH_SIZE = 1000;

// Turkish Excel separates cells with semicolons.
const CSV_OPTIONS = { delimiter: ';', record_delimiter: 'windows', quoted_match: /[\r\n]/, escape_formulas: true };

function isPlacedWithin({ from, to }: DateRange) {
  const parseDay = (date: string) => parseISO(date, { in: tz(SHOP_TIME_ZONE) });
  return and(gte(orders.createdAt, new Date(parseDay(from))), lt(orders.createdAt, new Date(addDays(parseDay(to), 1))));
}

function loadOrderBatch(database: Database, range: DateRange, lastOrder?: ExportedOrder): Promise<ExportedOrder[]> {
  const lineText = sql`${orderLines.qty} || ' × ' || ${orderLines.titleSnapshot} || ' (' || ${orderLines.variantLabel} || ')'`;
  const lineSummary = database
    .select({ text: sql`string_agg(${lineText}, ' | ' order by ${orderLines.position})` })
    .from(orderLines)
    .where(eq(orderLines.orderId, orders.id));
  const isAfterLastOrder =
    lastOrder &&
    sql`(${orders.createdAt}, ${orders.id}) > (${lastOrder.createdAt}::timestamptz, ${lastOrder.id}::uuid)`;
  return database
    .select({ ...getTableColumns(orders), lineSummary: sql<string>`coalesce(${lineSummary}, '')` })
    .from(orders)
    .where(and(isPlacedWithin(range), isAfterLastOrder))
    .orderBy(orders.createdAt, orders.id)
    .limit(EXPORT_BATCH_SIZE);
}

export async function countExportedOrders({ database }: ServerDependencies, range: DateRange) {
  return { orderCount: await database.$count(orders, isPlacedWithin(range)) };
}

/** Yields the file in chunks, oldest order first, so that memory stays bounded for any range. */
export async function* generateOrdersCsv({ database }: ServerDependencies, range: DateRange): AsyncGenerator<string> {
  // Excel decodes UTF-8 only after a byte order mark.
  yield stringify([Object.keys(ORDER_CSV_COLUMNS)], { ...CSV_OPTIONS, bom: true });

  const cellFormatters = Object.values(ORDER_CSV_COLUMNS);
  let batch: ExportedOrder[] = [];
  do {
    batch = await loadOrderBatch(database, range, batch.at(-1));
    const rows = batch.map((order) => cellFormatters.map((formatCell) => formatCell(order)));
    yield stringify(rows, CSV_OPTIONS);
  } while (batch.length === EXPORT_BATCH_SIZE);
}
