export const SELLER = {
  tradeName: 'Rampa Kaykay Ltd. Şti.',
  address: 'Moda Cad. No: 1, Kadıköy/İstanbul',
  phone: '+90 216 000 00 00',
  email: 'destek@rampa.test',
  taxOffice: 'Kadıköy',
  taxNumber: '1234567890',
  mersisNumber: null,
  kepAddress: null,
  chamber: null,
};

export const CARRIER = {
  id: 'yurtici',
  name: 'Yurtiçi Kargo',
  trackingUrlTemplate: 'https://kargo.test/takip?code={n}',
  isActive: true,
};

export function buildShopConfig(overrides = {}) {
  return {
    seller: SELLER,
    returnCarrierName: CARRIER.name,
    signInMethods: ['email', 'phone'],
    paymentMethods: ['card', 'transfer', 'cod'],
    ...overrides,
  };
}

export function buildShopSettings(overrides = {}) {
  return {
    seller: SELLER,
    bankAccount: { bankName: 'Örnek Bankası', accountHolder: SELLER.tradeName, iban: 'TR330006100519786457841326' },
    carriers: [CARRIER],
    returnCarrier: CARRIER,
    ...overrides,
  };
}
