import type { PaymentServices } from '../../src/services/PaymentServices';
import { PreviewBankPage } from './PreviewBankPage';

export const previewPaymentServices: PaymentServices = { BankPage: PreviewBankPage };
