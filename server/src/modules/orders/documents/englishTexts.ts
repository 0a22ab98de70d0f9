import { SHOP_RULES } from '../../../lib/shopRules.ts';
import { PAYMENT_WINDOW_HOURS } from '../orderRules.ts';
import type { DocumentTexts } from './documentTexts.ts';

export const englishTexts: DocumentTexts = {
  headings: { seller: 'Seller', buyer: 'Buyer and delivery address', goods: 'Goods and price', payment: 'Payment' },
  labels: {
    address: 'Address',
    phone: 'Phone',
    email: 'Email',
    taxNumber: 'Tax office and number',
    mersisNumber: 'MERSİS number',
    kepAddress: 'KEP address',
    subtotal: 'Subtotal',
    discount: 'Coupon discount',
    shipping: 'Shipping',
    codFee: 'Cash on delivery fee',
    total: 'Total, including all taxes',
  },
  paymentTerms: {
    card: `The price is paid in one instalment by credit or debit card, through iyzico with 3D Secure. An order that is not paid within ${PAYMENT_WINDOW_HOURS.card} hours is cancelled.`,
    cod: 'The price is paid to the courier on delivery.',
    transfer: `The price is paid by bank transfer to the Seller's account, with the order reference as its description. An order that is not paid within ${PAYMENT_WINDOW_HOURS.transfer} hours is cancelled.`,
  },
  delivery: {
    heading: 'Delivery',
    text: `The Seller delivers within Türkiye only. The goods reach the Buyer's address above by courier within ${SHOP_RULES.maxDeliveryDays} days of the order. The Seller is liable for loss and damage until delivery. If delivery becomes impossible, the Seller says so within 3 days and refunds everything collected within 14 days.`,
  },
  describeWithdrawal: (sellerEmail, returnCarrierName) => ({
    heading: 'Right of withdrawal',
    text: [
      `The Buyer may withdraw from the contract before delivery, or within ${SHOP_RULES.returnWindowDays} days of receiving the goods, without a reason or a penalty.`,
      `Notice is given on the order's page in the app, by email to ${sellerEmail}, or in writing to the Seller's address. The Buyer sends the goods back within ${SHOP_RULES.returnShippingDays} days of the notice.`,
      returnCarrierName
        ? `Return carrier: ${returnCarrierName}. Returns by this carrier are free.`
        : "The goods may be returned by any carrier, at the Seller's cost.",
      'The Seller refunds everything collected, including delivery charges, within 14 days, in one payment, by a means that matches the original payment and at no cost. That period starts when the goods are handed to the return carrier; with another carrier, when they reach the Seller; and for a withdrawal before delivery, with the notice. A partial return is refunded at the price of the returned goods less their share of any coupon discount.',
    ].join('\n'),
  }),
  exceptions: {
    heading: 'Exceptions to the right of withdrawal',
    text: "There is no right of withdrawal for goods personalised at the Buyer's request, or for goods that are unfit for return on health or hygiene grounds once their packaging is opened.",
  },
  disputes: {
    heading: 'Complaints and disputes',
    text: "Complaints go to the Seller's contact details above. Depending on the legal monetary limits, the Buyer may apply to the consumer arbitration committee or the consumer court where they live or where the purchase was made. Mediation must precede a lawsuit in the consumer court.",
  },
  subject: {
    heading: 'Subject',
    text: 'This contract sets out the rights and duties of the parties in the sale of the goods below through the Rampa app, under Consumer Protection Law No. 6502 and the Distance Contracts Regulation.',
  },
  defects: {
    heading: 'Defective goods',
    text: 'The Seller is liable for defects for 2 years from delivery. The Buyer may choose rescission, a price reduction, free repair or replacement.',
  },
  formation: {
    heading: 'Formation',
    text: "The contract is formed when the Buyer orders, confirming that they have read the pre-information form and that the order creates an obligation to pay. Both texts are stored with the order and can be read on the order's page in the app.",
  },
};
