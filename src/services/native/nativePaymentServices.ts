import type { PaymentServices } from '../PaymentServices';
import { NativeBankPage } from './NativeBankPage';

export const nativePaymentServices: PaymentServices = { BankPage: NativeBankPage };
