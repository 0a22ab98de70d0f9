import { lt } from 'drizzle-orm';
import type { BackgroundTasks, Sweep } from '../../jobs/defineJob.ts';
import { verificationCodes } from './tables.ts';

const deleteExpiredCodes: Sweep = async ({ database, clock }) => {
  await database.delete(verificationCodes).where(lt(verificationCodes.expiresAt, clock.now()));
};

export const authTasks: BackgroundTasks = { sweeps: [deleteExpiredCodes] };
