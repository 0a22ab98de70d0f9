import type { SeedContext } from './seedContext.ts';

export async function seedVideos(_context: SeedContext): Promise<void> {}
