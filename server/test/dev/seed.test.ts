import { describe, expect, it, vi } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed/seedDatabase.ts';
import { products } from '../../src/modules/catalog/tables.ts';
import { createTestUser } from '../builders/users.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

describe('seedEmptyDatabase', () => {
  it('leaves a database that has a user unchanged', async () => {
    await createTestUser(server);

    await seedEmptyDatabase(server.dependencies);

    expect(await server.database.$count(products)).toBe(0);
  });

  it('loads the whole demo shop after an interrupted seed', { timeout: 300_000 }, async () => {
    // The clock is first reset after the users and the settings are stored.
    vi.spyOn(server.dependencies.clock, 'reset').mockImplementationOnce(() => {
      throw new Error('simulated interruption');
    });
    await expect(seedEmptyDatabase(server.dependencies)).rejects.toThrow('simulated interruption');

    await seedEmptyDatabase(server.dependencies);

    expect(await server.database.$count(products)).toBe(36);
  });
});
