import { randomUUID } from 'node:crypto';
import { addresses } from '../../src/modules/addresses/tables.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { users } from '../../src/modules/users/tables.ts';

/** Returns the user's row with a bearer `token` and an `api` client that sends it. */
export async function createTestUser(server, overrides = {}) {
  const createdAt = server.dependencies.clock.now();
  const [user] = await server.database
    .insert(users)
    .values({ displayName: 'Deniz Yılmaz', email: `${randomUUID()}@example.com`, createdAt, ...overrides })
    .returning();
  const token = await createSession(server.database, user.id, createdAt);
  return { ...user, token, api: server.createClient(token) };
}

export function createTestStaff(server, overrides = {}) {
  return createTestUser(server, { displayName: 'Ece Karaca', isStaff: true, ...overrides });
}

export async function createTestAddress(server, user, overrides = {}) {
  const [address] = await server.database
    .insert(addresses)
    .values({
      userId: user.id,
      fullName: user.displayName,
      phone: '+905320000000',
      city: 'İstanbul',
      district: 'Kadıköy',
      line: 'Caferağa Mah. Şair Nefi Sok. 14/3',
      createdAt: server.dependencies.clock.now(),
      ...overrides,
    })
    .returning();
  return address;
}
