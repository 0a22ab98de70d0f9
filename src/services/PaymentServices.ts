export interface PaymentServices {}
