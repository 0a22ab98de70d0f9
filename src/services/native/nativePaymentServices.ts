import type { PaymentServices } from '../PaymentServices';

export const nativePaymentServices: PaymentServices = {};
