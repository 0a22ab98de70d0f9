import type { IyzicoConfig } from '../../config.ts';
import { parseIyzicoCallback } from './iyzicoCallback.ts';
import {
  cancelReplySchema,
  createChargeReplySchema,
  createInitializeReplySchema,
  createRefundReplySchema,
  createRetrieveReplySchema,
  reportReplySchema,
} from './iyzicoReplies.ts';
import { buildInitializeBody, callIyzico, formatRequestPrice } from './iyzicoRequests.ts';
import type { PaymentProvider, ProviderResult } from './PaymentProvider.ts';

const DEFAULT_TIMEOUT_MS = 20_000;
const UNKNOWN_PAYMENT_ERROR_CODE = '5087';

/** When the bank does not answer iyzico, the money may have moved although iyzico reports a failure. */
function treatBankTimeoutAsIndeterminate<Value>(result: ProviderResult<Value>): ProviderResult<Value> {
  return result.outcome === 'declined' && result.reason === 'bank_unreachable' ? { outcome: 'indeterminate' } : result;
}

export function createIyzicoPaymentProvider(config: IyzicoConfig, timeoutMs = DEFAULT_TIMEOUT_MS): PaymentProvider {
  const { secretKey } = config;
  return {
    initialize: (request) =>
      callIyzico(config, timeoutMs, {
        path: '/payment/3dsecure/initialize',
        body: buildInitializeBody(request, config.buyerIdentityNumber),
        replySchema: createInitializeReplySchema(secretKey, request.attemptId),
      }),

    parseCallback: (fields) => parseIyzicoCallback(secretKey, fields),

    authorize: (payment) =>
      callIyzico(config, timeoutMs, {
        path: '/payment/v2/3dsecure/auth',
        body: {
          locale: 'tr',
          conversationId: payment.attemptId,
          paymentId: payment.paymentId,
          paidPrice: formatRequestPrice(payment.amountKurus),
          basketId: payment.orderReference,
          currency: 'TRY',
        },
        replySchema: createChargeReplySchema(secretKey, payment),
      }).then(treatBankTimeoutAsIndeterminate),

    async retrieve(payment) {
      const result = await callIyzico(config, timeoutMs, {
        path: '/payment/detail',
        body: { locale: 'tr', conversationId: payment.attemptId, paymentId: payment.paymentId },
        replySchema: createRetrieveReplySchema(secretKey, payment),
      });
      const isUnknownPayment = result.outcome === 'declined' && result.errorCode === UNKNOWN_PAYMENT_ERROR_CODE;
      return isUnknownPayment ? { outcome: 'succeeded', state: 'uncharged' } : result;
    },

    cancel: ({ refundId, paymentId }) =>
      callIyzico(config, timeoutMs, {
        path: '/payment/cancel',
        body: { locale: 'tr', conversationId: refundId, paymentId },
        replySchema: cancelReplySchema,
      }).then(treatBankTimeoutAsIndeterminate),

    refund: (request) =>
      callIyzico(config, timeoutMs, {
        path: '/v2/payment/refund',
        body: {
          locale: 'tr',
          conversationId: request.refundId,
          paymentId: request.paymentId,
          price: formatRequestPrice(request.amountKurus),
          currency: 'TRY',
        },
        replySchema: createRefundReplySchema(secretKey, request),
      }).then(treatBankTimeoutAsIndeterminate),

    retrieveRefundExtent: (paymentId) =>
      callIyzico(config, timeoutMs, {
        path: '/v2/reporting/payment/details',
        query: { paymentId },
        replySchema: reportReplySchema,
      }),
  };
}
