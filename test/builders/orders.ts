const PLACED_AT = '2027-01-08T11:02:00.000Z';

export const DELIVERY_ADDRESS = {
  fullName: 'Deniz Yılmaz',
  phone: '+905320000000',
  city: 'İstanbul',
  district: 'Kadıköy',
  line: 'Caferağa Mah. Şair Nefi Sok. 14/3',
  postalCode: '34710',
};

export const BANK_ACCOUNT = { bankName: 'Örnek Bank', accountHolder: 'Rampa Ltd.', iban: 'TR330006100519786457841326' };

export function buildOrderLine(overrides = {}) {
  return {
    id: 'line-1',
    variantId: 'variant-1',
    productId: 'product-1',
    titleSnapshot: 'Lodos Kilim Tahta',
    variantLabel: '8.0"',
    image: null,
    unitPriceKurus: 90000,
    qty: 1,
    lineTotalKurus: 90000,
    returnedQty: 0,
    returnableQty: 1,
    ...overrides,
  };
}

export function buildOrderEvent(overrides = {}) {
  return { id: 1, type: 'placed', status: 'pending_payment', note: null, at: PLACED_AT, ...overrides };
}

/** A paid card order of ₺975 that is being prepared. */
export function buildOrder(overrides = {}) {
  return {
    id: 'order-1',
    reference: 'RP-10482',
    status: 'preparing',
    paymentMethod: 'card',
    paymentStatus: 'paid',
    subtotalKurus: 90000,
    discountKurus: 0,
    shippingKurus: 7500,
    codFeeKurus: 0,
    totalKurus: 97500,
    refundedKurus: 0,
    itemCount: 1,
    firstLineTitle: 'Lodos Kilim Tahta',
    images: [],
    paymentDeadline: null,
    createdAt: PLACED_AT,
    cancellationReason: null,
    couponId: null,
    addressSnapshot: DELIVERY_ADDRESS,
    lines: [buildOrderLine()],
    timeline: [buildOrderEvent()],
    carrier: null,
    carrierName: null,
    trackingNo: null,
    trackingUrl: null,
    earnedPoints: 90,
    pointsAwarded: false,
    bankAccount: null,
    lastPayment: null,
    returnDeadline: null,
    isRefundIbanRequired: false,
    returns: [],
    refunds: [],
    allowedActions: ['cancel'],
    ...overrides,
  };
}

export function buildUnpaidOrder(overrides = {}) {
  return buildOrder({
    status: 'pending_payment',
    paymentStatus: 'unpaid',
    paymentDeadline: '2027-01-09T11:02:00.000Z',
    allowedActions: ['pay', 'cancel'],
    ...overrides,
  });
}

export function buildDeliveredOrder(overrides = {}) {
  return buildOrder({
    status: 'delivered',
    pointsAwarded: true,
    returnDeadline: '2027-01-24T20:59:59.999Z',
    allowedActions: ['request_return'],
    ...overrides,
  });
}
