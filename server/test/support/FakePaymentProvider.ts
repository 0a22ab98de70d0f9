import { randomInt } from 'node:crypto';
import { parseIyzicoCallback } from '../../src/adapters/payment/iyzicoCallback.ts';
import { createDeclinedResult } from '../../src/adapters/payment/iyzicoErrors.ts';
import { signValues } from '../../src/adapters/payment/iyzicoSignatures.ts';
import type {
  FraudStatus,
  PaymentProvider,
  PaymentReference,
  PaymentRequest,
  PaymentState,
  ProviderResult,
  RefundExtent,
  RefundRequest,
} from '../../src/adapters/payment/PaymentProvider.ts';
import { renderBankPage } from './renderBankPage.ts';

const SECRET_KEY = 'fake-secret-key';

/** iyzico's sandbox cards. Any number that is not listed in this file pays. */
export const TEST_CARDS = {
  success: '5528790000000008',
  insufficientFunds: '4111111111111129',
  stolen: '4126111111111114',
  initializeFails: '4151111111111112',
  authenticationFails: '4131111111111117',
  refundFails: '5406670000000009',
};

const AUTH_ERROR_CODE_BY_CARD: Record<string, string> = {
  [TEST_CARDS.insufficientFunds]: '10051',
  [TEST_CARDS.stolen]: '10043',
  '4129111111111111': '10005',
  '4128111111111112': '10012',
  '4127111111111113': '10041',
  '4125111111111115': '10054',
  '4124111111111116': '10084',
  '4123111111111117': '10057',
  '4122111111111118': '10058',
  '4121111111111119': '10034',
  '4120111111111110': '10202',
  '4130111111111118': '10202',
};
const MD_STATUS_BY_CARD: Record<string, string> = { [TEST_CARDS.authenticationFails]: '0', '4141111111111115': '4' };
const GENERAL_ERROR_CODE = '10202';

export const BANK_DECISIONS = ['pass', 'fail', 'cancel'] as const;
export type BankDecision = (typeof BANK_DECISIONS)[number];

type Operation = Exclude<keyof PaymentProvider, 'parseCallback'>;
/** `lost_request`: the call has no effect. `lost_reply`: it takes effect. Both are indeterminate to the caller. */
export const FAULTS = ['lost_request', 'lost_reply'] as const;
type Fault = (typeof FAULTS)[number];

interface FakePayment {
  attemptId: string;
  orderReference: string;
  callbackPath: string;
  cardNumber: string;
  isAuthenticated: boolean;
  isDeclined: boolean;
  chargedKurus: number;
  refundedKurus: number;
}

/** Keeps its own ledger, so that a test can compare the money that moved with what the database says. */
export class FakePaymentProvider implements PaymentProvider {
  readonly payments = new Map<string, FakePayment>();
  faults: Partial<Record<Operation, Fault>> = {};
  fraudStatus: FraudStatus = 'approved';

  initialize(request: PaymentRequest) {
    return this.runOperation<{ paymentId: string; html: string }>('initialize', () => {
      const { attemptId, orderReference, card } = request;
      if (card.cardNumber === TEST_CARDS.initializeFails) return createDeclinedResult(GENERAL_ERROR_CODE);
      const paymentId = String(randomInt(1e11, 1e12));
      const { pathname, search } = new URL(request.callbackUrl);
      this.payments.set(paymentId, {
        attemptId,
        orderReference,
        callbackPath: pathname + search,
        cardNumber: card.cardNumber,
        isAuthenticated: false,
        isDeclined: false,
        chargedKurus: 0,
        refundedKurus: 0,
      });
      return { outcome: 'succeeded', paymentId, html: renderBankPage(request) };
    });
  }

  /** Returns the form that the bank's page posts after `decision`, or undefined for an unknown attempt. */
  completeChallenge(attemptId: string, decision: BankDecision) {
    const [storedPaymentId, payment] = [...this.payments].find(([, entry]) => entry.attemptId === attemptId) ?? [];
    if (!storedPaymentId || !payment) return undefined;
    const mdStatus = decision === 'pass' ? (MD_STATUS_BY_CARD[payment.cardNumber] ?? '1') : '0';
    payment.isAuthenticated = mdStatus === '1';
    const status = payment.isAuthenticated ? 'success' : 'failure';
    const paymentId = decision === 'cancel' ? '' : storedPaymentId;
    const signature = signValues(SECRET_KEY, ['', attemptId, mdStatus, paymentId, status]);
    const fields = { conversationData: '', conversationId: attemptId, mdStatus, paymentId, status, signature };
    return { path: payment.callbackPath, fields };
  }

  parseCallback(fields: Record<string, string>) {
    return parseIyzicoCallback(SECRET_KEY, fields);
  }

  authorize({ paymentId, amountKurus }: PaymentReference) {
    return this.runOperation<{ fraudStatus: FraudStatus }>('authorize', () => {
      const payment = this.payments.get(paymentId);
      if (!payment?.isAuthenticated) return createDeclinedResult(GENERAL_ERROR_CODE);
      const errorCode = AUTH_ERROR_CODE_BY_CARD[payment.cardNumber];
      if (errorCode) {
        payment.isDeclined = true;
        return createDeclinedResult(errorCode);
      }
      // A repeated call charges again, so that a test detects one.
      payment.chargedKurus += amountKurus;
      return { outcome: 'succeeded', fraudStatus: this.fraudStatus };
    });
  }

  retrieve({ paymentId }: PaymentReference) {
    return this.runOperation<PaymentState>('retrieve', () => {
      const payment = this.payments.get(paymentId);
      if (payment?.chargedKurus) return { outcome: 'succeeded', state: 'charged', fraudStatus: this.fraudStatus };
      return { outcome: 'succeeded', state: payment?.isDeclined ? 'failed' : 'uncharged' };
    });
  }

  cancel(request: RefundRequest) {
    return this.runOperation('cancel', () => this.applyRefund(request));
  }

  refund(request: RefundRequest) {
    return this.runOperation('refund', () => this.applyRefund(request));
  }

  retrieveRefundExtent(paymentId: string) {
    return this.runOperation<{ extent: RefundExtent }>('retrieveRefundExtent', () => {
      const { chargedKurus = 0, refundedKurus = 0 } = this.payments.get(paymentId) ?? {};
      if (refundedKurus === 0) return { outcome: 'succeeded', extent: 'none' };
      return { outcome: 'succeeded', extent: refundedKurus === chargedKurus ? 'total' : 'partial' };
    });
  }

  /** The money that moved for one order, over all its attempts. */
  getLedger(orderReference: string) {
    const payments = [...this.payments.values()].filter((payment) => payment.orderReference === orderReference);
    return {
      chargedKurus: payments.reduce((sum, payment) => sum + payment.chargedKurus, 0),
      refundedKurus: payments.reduce((sum, payment) => sum + payment.refundedKurus, 0),
    };
  }

  private applyRefund({ paymentId, amountKurus }: RefundRequest): ProviderResult {
    const payment = this.payments.get(paymentId);
    // An unknown payment predates this process: the dev database outlives the ledger.
    if (!payment) return { outcome: 'succeeded' };
    if (payment.cardNumber === TEST_CARDS.refundFails || payment.refundedKurus + amountKurus > payment.chargedKurus) {
      return createDeclinedResult(GENERAL_ERROR_CODE);
    }
    payment.refundedKurus += amountKurus;
    return { outcome: 'succeeded' };
  }

  private runOperation<Value>(
    operation: Operation,
    apply: () => ProviderResult<Value>,
  ): Promise<ProviderResult<Value>> {
    const fault = this.faults[operation];
    if (!fault) return Promise.resolve(apply());
    if (fault === 'lost_reply') apply();
    return Promise.resolve({ outcome: 'indeterminate' });
  }
}
