import { z } from 'zod';
import { identifierField } from './iyzicoRequests.ts';
import { verifySignature } from './iyzicoSignatures.ts';
import type { FraudStatus, PaymentReference, PaymentState, RefundExtent, RefundRequest } from './PaymentProvider.ts';

const priceField = z.coerce.number();
const signedFields = { paymentId: identifierField, conversationId: z.string().nullish(), signature: z.string() };

const fraudStatusField = z.literal([1, 0, -1]).transform((value): FraudStatus => {
  if (value === 0) return 'under_review';
  return value === 1 ? 'approved' : 'rejected';
});

const isAmount = (price: number, amountKurus: number) => Math.round(price * 100) === amountKurus;

export function createInitializeReplySchema(secretKey: string, attemptId: string) {
  return z
    .object({ ...signedFields, conversationId: z.literal(attemptId), threeDSHtmlContent: z.string().min(1) })
    .refine((reply) => verifySignature(secretKey, [reply.paymentId, reply.conversationId], reply.signature))
    .transform((reply) => ({
      paymentId: reply.paymentId,
      html: Buffer.from(reply.threeDSHtmlContent, 'base64').toString(),
    }));
}

/** Accepts only a signed reply that describes this payment and this amount. */
export function createChargeReplySchema(secretKey: string, payment: PaymentReference) {
  return z
    .object({
      ...signedFields,
      currency: z.literal('TRY'),
      basketId: z.literal(payment.orderReference),
      paidPrice: priceField,
      price: priceField,
      fraudStatus: fraudStatusField,
    })
    .refine(({ paymentId, currency, basketId, conversationId, paidPrice, price, signature }) =>
      verifySignature(secretKey, [paymentId, currency, basketId, conversationId, paidPrice, price], signature),
    )
    .refine((reply) => reply.paymentId === payment.paymentId && isAmount(reply.paidPrice, payment.amountKurus))
    .transform(({ fraudStatus }) => ({ fraudStatus }));
}

export function createRetrieveReplySchema(secretKey: string, payment: PaymentReference): z.ZodType<PaymentState> {
  const mapPaymentStatus = <State extends PaymentState['state']>(paymentStatuses: string[], state: State) =>
    z.object({ paymentStatus: z.enum(paymentStatuses) }).transform(() => ({ state }));
  return z.union([
    mapPaymentStatus(['SUCCESS'], 'charged').and(createChargeReplySchema(secretKey, payment)),
    mapPaymentStatus(['FAILURE'], 'failed'),
    mapPaymentStatus(['INIT_THREEDS', 'CALLBACK_THREEDS'], 'uncharged'),
  ]);
}

/** iyzico does not sign the reply to a cancel. */
export const cancelReplySchema = z.object({});

export function createRefundReplySchema(secretKey: string, request: RefundRequest) {
  return z
    .object({ ...signedFields, price: priceField, currency: z.literal('TRY') })
    .refine(({ paymentId, price, currency, conversationId, signature }) =>
      verifySignature(secretKey, [paymentId, price, currency, conversationId], signature),
    )
    .refine((reply) => reply.paymentId === request.paymentId && isAmount(reply.price, request.amountKurus))
    .transform(() => ({}));
}

const EXTENT_BY_REFUND_STATUS = {
  NOT_REFUNDED: 'none',
  PARTIALLY_REFUNDED: 'partial',
  TOTALLY_REFUNDED: 'total',
} satisfies Record<string, RefundExtent>;

const reportedPaymentSchema = z.object({
  paymentRefundStatus: z.enum(['NOT_REFUNDED', 'PARTIALLY_REFUNDED', 'TOTALLY_REFUNDED']),
});

export const reportReplySchema = z
  .object({ payments: z.tuple([reportedPaymentSchema]) })
  .transform(({ payments: [payment] }) => ({ extent: EXTENT_BY_REFUND_STATUS[payment.paymentRefundStatus] }));
