import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { countModerationTasks, listStaffSpots } from './listSpots.ts';
import { loadStaffSpot } from './loadSpot.ts';
import { addShopSpot, editSpotAsStaff, reviewSpot } from './moderateSpot.ts';
import {
  newSpotSchema,
  spotEditSchema,
  spotReportSchema,
  spotReviewSchema,
  spotSearchQuery,
  spotStatusSchema,
  staffSpotSchema,
} from './schemas.ts';
import { listSpotReports, resolveSpotReport } from './spotReports.ts';

export const staffSpotRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/spots',
    summary: 'List the spots of one status; by default the review queue, oldest first',
    access: 'staff',
    query: spotSearchQuery.extend({ status: spotStatusSchema.default('pending') }),
    response: createPageSchema(staffSpotSchema),
    handle: ({ query }, dependencies) => listStaffSpots(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/spot-counts',
    summary: 'Count the pending spots and open reports',
    access: 'staff',
    response: z.object({ pendingCount: z.int(), reportCount: z.int() }),
    handle: (_input, dependencies) => countModerationTasks(dependencies),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/spots',
    summary: 'Add a spot of the shop, published at once',
    access: 'staff',
    body: newSpotSchema,
    status: 201,
    response: staffSpotSchema,
    handle: ({ user, body }, dependencies) => addShopSpot(dependencies, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/spots/{id}',
    summary: 'Get a spot with its possible duplicates',
    access: 'staff',
    params: idParams,
    response: staffSpotSchema,
    handle: ({ user, params }, dependencies) => loadStaffSpot(dependencies, params.id, user),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/spots/{id}',
    summary: 'Edit any spot without changing its status',
    access: 'staff',
    params: idParams,
    body: spotEditSchema,
    response: staffSpotSchema,
    handle: ({ user, params, body }, dependencies) => editSpotAsStaff(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/spots/{id}/review',
    summary: 'Approve a spot, or reject or unpublish it with a reason',
    access: 'staff',
    params: idParams,
    body: spotReviewSchema,
    response: staffSpotSchema,
    handle: ({ user, params, body }, dependencies) => reviewSpot(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/spot-reports',
    summary: 'List the open reports, oldest first',
    access: 'staff',
    query: pageQuery,
    response: createPageSchema(spotReportSchema),
    handle: ({ query }, dependencies) => listSpotReports(dependencies, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/spot-reports/{id}',
    summary: 'Resolve a report',
    access: 'staff',
    params: idParams,
    handle: ({ params }, dependencies) => resolveSpotReport(dependencies, params.id),
  }),
];
