import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { loadStaffOrder } from './loadOrders.ts';
import { countBoardOrders, listBoardOrders } from './orderBoard.ts';
import {
  boardCountsSchema,
  boardQuery,
  shipmentSchema,
  staffOrderSchema,
  staffOrderSummarySchema,
  transitionSchema,
} from './staffSchemas.ts';
import { correctShipment, transitionOrder } from './transitionOrder.ts';

export const staffOrderRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/orders',
    summary: 'List or search all orders, newest first',
    access: 'staff',
    query: boardQuery,
    response: createPageSchema(staffOrderSummarySchema),
    handle: ({ query }, dependencies) => listBoardOrders(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/orders/counts',
    summary: 'Count the orders that need action',
    access: 'staff',
    response: boardCountsSchema,
    handle: (_input, { database }) => countBoardOrders(database),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/orders/{id}',
    summary: 'Read any order, with who acted on it',
    access: 'staff',
    params: idParams,
    response: staffOrderSchema,
    handle: ({ params }, dependencies) => loadStaffOrder(dependencies, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/{id}/transitions',
    summary: "Change an order's status; `preparing` confirms a bank transfer",
    access: 'staff',
    params: idParams,
    body: transitionSchema,
    response: staffOrderSchema,
    async handle({ user, params, body }, dependencies) {
      await transitionOrder(dependencies, user.id, params.id, body);
      return loadStaffOrder(dependencies, params.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/staff/orders/{id}/shipment',
    summary: 'Correct the carrier and tracking number',
    access: 'staff',
    params: idParams,
    body: shipmentSchema,
    response: staffOrderSchema,
    async handle({ user, params, body }, dependencies) {
      await correctShipment(dependencies, user.id, params.id, body);
      return loadStaffOrder(dependencies, params.id);
    },
  }),
];
