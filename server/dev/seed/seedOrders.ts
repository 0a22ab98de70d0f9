import type { SeedContext } from './seedContext.ts';

export async function seedOrders(_context: SeedContext): Promise<void> {}
