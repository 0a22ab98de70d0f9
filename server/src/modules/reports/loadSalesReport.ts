import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { and, count, desc, eq, gt, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { SHOP_TIME_ZONE } from '../../lib/clock.ts';
import { selectCoverImage } from '../catalog/loadVariants.ts';
import { products } from '../catalog/tables.ts';
import { orderLines, orders } from '../orders/tables.ts';
import type { SalesReport } from './schemas.ts';

const BEST_SELLER_COUNT = 5;

/** An order counts on the day that it was placed, once it is confirmed and unless it is cancelled or sent back. */
function isSaleSince(startTime: Date): SQL | undefined {
  return and(gte(orders.createdAt, new Date(startTime)), inArray(orders.status, ['preparing', 'shipped', 'delivered']));
}

function sumSalesByDate(database: Database, startTime: Date) {
  return database
    .select({
      date: sql<string>`to_char(${orders.createdAt} at time zone ${SHOP_TIME_ZONE}, 'YYYY-MM-DD')`.as('date'),
      salesKurus: sql`sum(${orders.totalKurus} - ${orders.refundedKurus})`.mapWith(Number),
      orderCount: count(),
    })
    .from(orders)
    .where(isSaleSince(startTime))
    .groupBy((columns) => columns.date);
}

function listBestSellers(database: Database, startTime: Date) {
  const keptQty = sql`(${orderLines.qty} - ${orderLines.returnedQty})`;
  const ranking = database
    .select({
      productId: orderLines.productId,
      soldQty: sql`sum(${keptQty})`.mapWith(Number).as('sold_qty'),
      salesKurus: sql`sum(${keptQty}::bigint * ${orderLines.unitPriceKurus})`.mapWith(Number).as('sales_kurus'),
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(isSaleSince(startTime), gt(keptQty, 0)))
    .groupBy(orderLines.productId)
    .orderBy((columns) => [desc(columns.soldQty), desc(columns.salesKurus), columns.productId])
    .limit(BEST_SELLER_COUNT)
    .as('ranking');
  return database
    .select({
      productId: products.id,
      title: products.title,
      brand: products.brand,
      image: selectCoverImage(),
      soldQty: ranking.soldQty,
      salesKurus: ranking.salesKurus,
    })
    .from(ranking)
    .innerJoin(products, eq(products.id, ranking.productId))
    .orderBy(desc(ranking.soldQty), desc(ranking.salesKurus), products.id);
}

/** Covers today and the `dayCount - 1` days before it, in the shop's time zone. */
export async function loadSalesReport({ database, clock }: ServerDependencies, dayCount: number): Promise<SalesReport> {
  const startTime = subDays(startOfDay(new TZDate(clock.now(), SHOP_TIME_ZONE)), dayCount - 1);
  const [daysWithSales, bestSellers] = await Promise.all([
    sumSalesByDate(database, startTime),
    listBestSellers(database, startTime),
  ]);

  const days = Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = format(addDays(startTime, dayIndex), 'yyyy-MM-dd');
    return daysWithSales.find((day) => day.date === date) ?? { date, salesKurus: 0, orderCount: 0 };
  });
  const salesKurus = days.reduce((sum, day) => sum + day.salesKurus, 0);
  const orderCount = days.reduce((sum, day) => sum + day.orderCount, 0);
  const averageOrderKurus = orderCount === 0 ? 0 : Math.round(salesKurus / orderCount);
  return { salesKurus, orderCount, averageOrderKurus, days, bestSellers };
}
