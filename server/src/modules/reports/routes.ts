import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { defineRawRoute, defineRoute } from '../../http/defineRoute.ts';
import { countExportedOrders, generateOrdersCsv } from './exportOrders.ts';
import { loadOverview } from './loadOverview.ts';
import { loadSalesReport } from './loadSalesReport.ts';
import { dateRangeQuery, overviewSchema, salesQuery, salesReportSchema } from './schemas.ts';

export const reportsRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/overview',
    summary: 'Read the first-start checklist and the counts of open tasks',
    access: 'staff',
    response: overviewSchema,
    handle: (_input, dependencies) => loadOverview(dependencies),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/reports/sales',
    summary: 'Read the daily sales and best sellers of the last 7 or 30 days',
    access: 'staff',
    query: salesQuery,
    response: salesReportSchema,
    handle: ({ query }, dependencies) => loadSalesReport(dependencies, query.dayCount),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/reports/order-count',
    summary: 'Count the orders placed in a date range',
    access: 'staff',
    query: dateRangeQuery,
    response: z.object({ orderCount: z.int() }),
    handle: ({ query }, dependencies) => countExportedOrders(dependencies, query),
  }),
  defineRawRoute({
    method: 'get',
    path: '/staff/reports/orders.csv',
    summary: 'Export the orders placed in a date range, for Turkish Excel',
    access: 'staff',
    query: dateRangeQuery,
    contentType: 'text/csv',
    async handle({ query, response }, dependencies) {
      response.attachment(`rampa-siparisler-${query.from}-${query.to}.csv`);
      await pipeline(generateOrdersCsv(dependencies, query), response);
    },
  }),
];
