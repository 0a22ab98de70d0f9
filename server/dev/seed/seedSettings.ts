import type { SeedContext } from './seedContext.ts';

export async function seedSettings(_context: SeedContext): Promise<void> {}
