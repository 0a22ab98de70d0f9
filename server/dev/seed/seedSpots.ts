import type { SeedContext } from './seedContext.ts';

export async function seedSpots(_context: SeedContext): Promise<void> {}
