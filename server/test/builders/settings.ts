import { shopSettings } from '../../src/modules/settings/tables.ts';

export const TEST_SELLER = {
  tradeName: 'Rampa Kaykay Ltd. Şti.',
  address: 'Caferağa Mah. Moda Cad. No: 1, Kadıköy/İstanbul',
  phone: '+90 216 000 00 00',
  email: 'destek@rampa.test',
  taxOffice: 'Kadıköy',
  taxNumber: '1234567890',
  mersisNumber: '0123456789000015',
  kepAddress: null,
  chamber: null,
};

export const TEST_BANK_ACCOUNT = {
  bankName: 'Örnek Bankası',
  accountHolder: 'Rampa Kaykay Ltd. Şti.',
  iban: 'TR330006100519786457841326',
};

/** Stores complete settings, replacing any earlier ones. */
export async function createTestSettings(server, overrides = {}) {
  const values = { seller: TEST_SELLER, bankAccount: TEST_BANK_ACCOUNT, returnCarrierId: 'yurtici', ...overrides };
  await server.database
    .insert(shopSettings)
    .values(values)
    .onConflictDoUpdate({ target: shopSettings.id, set: values });
}
