import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { listPointsEntries, loadPointsSummary } from './loadPoints.ts';
import { redeemPoints } from './redeemPoints.ts';
import { couponSchema, pointsEntrySchema, pointsSummarySchema, redemptionSchema } from './schemas.ts';

export const pointsRoutes = [
  defineRoute({
    method: 'get',
    path: '/points',
    summary: 'Read the balance, the pending points, the rewards and the usable coupons',
    access: 'user',
    response: pointsSummarySchema,
    handle: ({ user }, dependencies) => loadPointsSummary(dependencies, user),
  }),
  defineRoute({
    method: 'get',
    path: '/points/history',
    summary: 'List the points history, newest first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(pointsEntrySchema),
    handle: ({ user, query }, dependencies) => listPointsEntries(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/points/redeem',
    summary: 'Exchange points for a coupon',
    access: 'user',
    body: redemptionSchema,
    status: 201,
    response: couponSchema,
    handle: ({ user, body }, dependencies) => redeemPoints(dependencies, user.id, body),
  }),
];
