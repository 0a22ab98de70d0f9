import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { cancelOwnOrder } from './cancelOwnOrder.ts';
import { previewOrderDocuments } from './checkoutTerms.ts';
import { listOwnOrders, loadOrderDocuments, loadOwnOrder } from './loadOrders.ts';
import { placeOrder } from './placeOrder.ts';
import {
  cancellationSchema,
  documentsRequestSchema,
  orderDocumentsSchema,
  orderRequestSchema,
  orderSchema,
  orderSummarySchema,
  ownOrdersQuery,
} from './schemas.ts';
import { staffOrderRoutes } from './staffRoutes.ts';

export const ordersRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Place an order; a repeat of idempotencyKey returns the first order',
    access: 'user',
    body: orderRequestSchema,
    status: 201,
    response: orderSchema,
    handle: ({ user, body, language }, dependencies) => placeOrder(dependencies, user, body, language),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/documents',
    summary: 'Preview the legal texts of an order that is not placed yet',
    access: 'user',
    body: documentsRequestSchema,
    response: orderDocumentsSchema,
    handle: ({ user, body, language }, dependencies) => previewOrderDocuments(dependencies, user, body, language),
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    summary: "List the user's orders, newest first",
    access: 'user',
    query: ownOrdersQuery,
    response: createPageSchema(orderSummarySchema),
    handle: ({ user, query }, dependencies) => listOwnOrders(dependencies, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/{id}',
    summary: 'Read an order',
    access: 'user',
    params: idParams,
    response: orderSchema,
    handle: ({ user, params }, dependencies) => loadOwnOrder(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/{id}/documents',
    summary: 'Read the legal texts that were accepted with an order',
    access: 'user',
    params: idParams,
    response: orderDocumentsSchema,
    handle: ({ user, params }, dependencies) => loadOrderDocuments(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/{id}/cancel',
    summary: 'Cancel an order that is not shipped, and refund it if it is paid',
    access: 'user',
    params: idParams,
    body: cancellationSchema,
    response: orderSchema,
    async handle({ user, params, body }, dependencies) {
      await cancelOwnOrder(dependencies, user.id, params.id, body.refundIban);
      return loadOwnOrder(dependencies, user.id, params.id);
    },
  }),
  ...staffOrderRoutes,
];
