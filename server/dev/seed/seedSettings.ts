import { updateBankAccount, updateSeller } from '../../src/modules/settings/updateShopSettings.ts';
import type { SeedContext } from './seedContext.ts';

const TRADE_NAME = 'Rampa Kaykay Ltd. Şti.';

export async function seedSettings({ dependencies }: SeedContext): Promise<void> {
  await updateSeller(dependencies, {
    tradeName: TRADE_NAME,
    address: 'Caferağa Mah. Moda Cad. No: 1, Kadıköy/İstanbul',
    phone: '+90 216 000 00 00',
    email: 'destek@rampa.test',
    taxOffice: 'Kadıköy',
    taxNumber: '1234567890',
    mersisNumber: '0123456789000015',
    kepAddress: 'rampa@kep.test',
    chamber: 'İstanbul Ticaret Odası',
    returnCarrierId: 'yurtici',
  });
  await updateBankAccount(dependencies, {
    bankName: 'Örnek Bankası',
    accountHolder: TRADE_NAME,
    iban: 'TR330006100519786457841326',
  });
}
