import { defineRawRoute, defineRoute } from '../../http/defineRoute.ts';
import { idField, idParams } from '../../http/fields.ts';
import { loadOwnOrder, loadStaffOrder } from '../orders/loadOrders.ts';
import { orderSchema } from '../orders/schemas.ts';
import { staffOrderSchema } from '../orders/staffSchemas.ts';
import { handleCallback } from './handleCallback.ts';
import { CALLBACK_PATH, RESULT_PATH, sendResultPage } from './paymentPages.ts';
import { recordLateTransfer } from './recordLateTransfer.ts';
import { completeRefund, provideRefundIban, retryRefund } from './resolveRefund.ts';
import { resolveUnknownCharge } from './resolveUnknownCharge.ts';
import {
  cardPaymentSchema,
  chargeResolutionSchema,
  lateTransferSchema,
  paymentCallbackSchema,
  paymentChallengeSchema,
  refundAccountSchema,
} from './schemas.ts';
import { startPayment } from './startPayment.ts';

const refundParams = idParams.extend({ refundId: idField });

export const paymentsRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders/{id}/payments',
    summary: 'Start a card payment and return its 3D Secure page',
    access: 'user',
    params: idParams,
    body: cardPaymentSchema,
    status: 201,
    response: paymentChallengeSchema,
    handle: ({ user, params, body, request }, dependencies) =>
      startPayment(dependencies, user, params.id, body, request.ip ?? ''),
  }),
  defineRawRoute({
    method: 'post',
    path: CALLBACK_PATH,
    summary:
      "Receive the signed result of 3D Secure from the shopper's web view, and charge the card; an error is an HTML page",
    access: 'public',
    body: paymentCallbackSchema,
    bodyEncoding: 'form',
    status: 303,
    contentType: 'text/plain',
    async handle({ body, response }, dependencies) {
      await handleCallback(dependencies, body);
      response.redirect(303, RESULT_PATH);
    },
  }),
  defineRawRoute({
    method: 'get',
    path: RESULT_PATH,
    summary: 'The page that ends 3D Secure',
    access: 'public',
    contentType: 'text/html',
    handle: ({ response, language }) => sendResultPage(response, language),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/{id}/payments/{attemptId}/resolution',
    summary: "Record what the payment provider's panel shows for a charge with an unknown result",
    access: 'staff',
    params: idParams.extend({ attemptId: idField }),
    body: chargeResolutionSchema,
    response: staffOrderSchema,
    async handle({ user, params, body }, dependencies) {
      await resolveUnknownCharge(dependencies, user.id, params, body.isCharged);
      return loadStaffOrder(dependencies, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/{id}/late-transfer',
    summary: 'Record a bank transfer for a cancelled, unpaid order, which creates its refund',
    access: 'staff',
    params: idParams,
    body: lateTransferSchema,
    response: staffOrderSchema,
    async handle({ user, params, body }, dependencies) {
      await recordLateTransfer(dependencies, user.id, params.id, body.amountKurus);
      return loadStaffOrder(dependencies, params.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/orders/{id}/refund-account',
    summary: 'Give the IBAN for the refund of a transfer or cash order',
    access: 'user',
    params: idParams,
    body: refundAccountSchema,
    response: orderSchema,
    async handle({ user, params, body }, dependencies) {
      await provideRefundIban(dependencies, user.id, params.id, body.iban);
      return loadOwnOrder(dependencies, user.id, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/{id}/refunds/{refundId}/complete',
    summary: "Record a refund made by bank transfer or in the payment provider's panel",
    access: 'staff',
    params: refundParams,
    body: refundAccountSchema.partial(),
    response: staffOrderSchema,
    async handle({ user, params, body }, dependencies) {
      await completeRefund(dependencies, user.id, { id: params.refundId, orderId: params.id }, body.iban);
      return loadStaffOrder(dependencies, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/{id}/refunds/{refundId}/retry',
    summary: 'Submit a failed card refund again',
    access: 'staff',
    params: refundParams,
    response: staffOrderSchema,
    async handle({ user, params }, dependencies) {
      await retryRefund(dependencies, user.id, { id: params.refundId, orderId: params.id });
      return loadStaffOrder(dependencies, params.id);
    },
  }),
];
