import { verifySignature } from './iyzicoSignatures.ts';
import type { CallbackResult, DeclineReason } from './PaymentProvider.ts';

const AUTHENTICATED_MD_STATUS = '1';
const WRONG_CODE_MD_STATUSES = ['0', '-1'];

function getFailureReason(paymentId: string, mdStatus: string): DeclineReason {
  // iyzico sends no paymentId when the shopper cancels on the bank's page.
  if (paymentId === '') return 'authentication_cancelled';
  return WRONG_CODE_MD_STATUSES.includes(mdStatus) ? 'authentication_failed' : 'authentication_unavailable';
}

export function parseIyzicoCallback(secretKey: string, fields: Record<string, string>): CallbackResult | null {
  const { conversationData, conversationId = '', mdStatus = '', paymentId = '', status, signature } = fields;
  if (!verifySignature(secretKey, [conversationData, conversationId, mdStatus, paymentId, status], signature)) {
    return null;
  }
  return status === 'success' && mdStatus === AUTHENTICATED_MD_STATUS
    ? { attemptId: conversationId, isAuthenticated: true, paymentId }
    : { attemptId: conversationId, isAuthenticated: false, reason: getFailureReason(paymentId, mdStatus) };
}
