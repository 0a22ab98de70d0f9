import type { SeedContext } from './seedContext.ts';

export async function seedCatalog(_context: SeedContext): Promise<void> {}
