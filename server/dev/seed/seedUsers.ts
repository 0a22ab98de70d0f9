import { getFirstRow } from '../../src/db/database.ts';
import { addresses } from '../../src/modules/addresses/tables.ts';
import { users } from '../../src/modules/users/tables.ts';
import type { DevDependencies } from '../createDevDependencies.ts';

const STAFF = { displayName: 'Rampa Ekibi', email: 'staff@rampa.test', city: 'İstanbul', district: 'Kadıköy' };
const SHOPPER = { displayName: 'Deniz Yılmaz', email: 'shopper@rampa.test', city: 'İstanbul', district: 'Kadıköy' };
const CUSTOMERS = [
  { displayName: 'Ece Karaca', email: 'ece@rampa.test', city: 'İzmir', district: 'Karşıyaka' },
  { displayName: 'Barış Öztürk', email: 'baris@rampa.test', city: 'Ankara', district: 'Çankaya' },
  { displayName: 'Çağla Aksoy', email: 'cagla@rampa.test', city: 'Antalya', district: 'Konyaaltı' },
  { displayName: 'Mert Demir', email: 'mert@rampa.test', city: 'Eskişehir', district: 'Tepebaşı' },
];

/** Creates the test logins, each with one address. */
export async function seedUsers({ database, clock }: DevDependencies) {
  const createdAt = clock.now();

  async function createUser({ displayName, email, city, district }: typeof SHOPPER, isStaff: boolean) {
    const user = getFirstRow(
      await database.insert(users).values({ displayName, email, isStaff, createdAt }).returning(),
    );
    await database.insert(addresses).values({
      userId: user.id,
      fullName: displayName,
      phone: '+905320000000',
      city,
      district,
      line: 'Cumhuriyet Mah. Şair Nefi Sok. 14/3',
      createdAt,
    });
    return user;
  }

  return {
    staff: await createUser(STAFF, true),
    shopper: await createUser(SHOPPER, false),
    customers: await Promise.all(CUSTOMERS.map((customer) => createUser(customer, false))),
  };
}
