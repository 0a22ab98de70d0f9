import type { PaymentServices } from '../../src/services/PaymentServices';

export const previewPaymentServices: PaymentServices = {};
