import type { SeedContext } from './seedContext.ts';

export async function seedNotifications(_context: SeedContext): Promise<void> {}
