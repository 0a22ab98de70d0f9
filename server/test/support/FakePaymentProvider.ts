import type { PaymentProvider } from '../../src/adapters/payment/PaymentProvider.ts';

export class FakePaymentProvider implements PaymentProvider {}
