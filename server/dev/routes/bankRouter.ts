import { Router } from 'express';
import type { DevDependencies } from '../createDevDependencies.ts';

export function createBankRouter(_dependencies: DevDependencies): Router {
  return Router();
}
