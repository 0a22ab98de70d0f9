import { defineRoute } from '../../http/defineRoute.ts';
import { idField, idParams } from '../../http/fields.ts';
import { loadOwnOrder, loadStaffOrder } from '../orders/loadOrders.ts';
import { orderSchema } from '../orders/schemas.ts';
import { staffOrderSchema } from '../orders/staffSchemas.ts';
import { decideReturn } from './decideReturn.ts';
import { quoteReturn, requestReturn } from './requestReturn.ts';
import { returnDecisionSchema, returnQuoteRequestSchema, returnQuoteSchema, returnRequestSchema } from './schemas.ts';

export const returnsRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders/{id}/returns/quote',
    summary: 'Calculate the refund and the reversed points of a return',
    access: 'user',
    params: idParams,
    body: returnQuoteRequestSchema,
    response: returnQuoteSchema,
    handle: ({ user, params, body }, dependencies) => quoteReturn(dependencies, user.id, params.id, body.lines),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/{id}/returns',
    summary: 'Request a return of delivered lines',
    access: 'user',
    params: idParams,
    body: returnRequestSchema,
    status: 201,
    response: orderSchema,
    async handle({ user, params, body }, dependencies) {
      await requestReturn(dependencies, user.id, params.id, body);
      return loadOwnOrder(dependencies, user.id, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/{id}/returns/{returnId}/decision',
    summary: 'Accept and refund a return, or refuse it',
    access: 'staff',
    params: idParams.extend({ returnId: idField }),
    body: returnDecisionSchema,
    response: staffOrderSchema,
    async handle({ user, params, body }, dependencies) {
      await decideReturn(dependencies, user.id, params, body);
      return loadStaffOrder(dependencies, params.id);
    },
  }),
];
