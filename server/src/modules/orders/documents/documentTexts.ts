import type { PaymentMethod } from '../tables.ts';

/** Stored with each order. Increase it with every change to the wording. */
export const DOCUMENTS_VERSION = 1;

export interface Section {
  heading: string;
  text: string;
}

/** The wording of the pre-information form and the distance sales contract in one language. */
export interface DocumentTexts {
  headings: Record<'seller' | 'buyer' | 'goods' | 'payment', string>;
  labels: Record<
    | 'address'
    | 'phone'
    | 'email'
    | 'taxNumber'
    | 'mersisNumber'
    | 'kepAddress'
    | 'subtotal'
    | 'discount'
    | 'shipping'
    | 'codFee'
    | 'total',
    string
  >;
  paymentTerms: Record<PaymentMethod, string>;
  delivery: Section;
  describeWithdrawal(sellerEmail: string, returnCarrierName: string | undefined): Section;
  exceptions: Section;
  disputes: Section;
  subject: Section;
  defects: Section;
  formation: Section;
}
