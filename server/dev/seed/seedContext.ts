import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import type { Image } from '../../src/modules/media/schemas.ts';
import { storeImage } from '../../src/modules/media/storeImage.ts';
import type { User } from '../../src/modules/users/tables.ts';
import type { DevDependencies } from '../createDevDependencies.ts';

export interface SeedContext {
  /** Each step starts at the real time; a step backdates rows with a negative `clock.advanceMinutes`. */
  dependencies: DevDependencies;
  staff: User;
  shopper: User;
  /** Further customers, as buyers and spot submitters. */
  customers: User[];
}

export const getAssetPath = (relativePath: string) => fileURLToPath(new URL(`assets/${relativePath}`, import.meta.url));

export function storeAssetImage(dependencies: DevDependencies, relativePath: string, uploader: User): Promise<Image> {
  return storeImage(dependencies, sharp(getAssetPath(relativePath)), uploader.id);
}
