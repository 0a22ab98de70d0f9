import { lt } from 'drizzle-orm';
import type { BackgroundTasks, Sweep } from '../../jobs/defineJob.ts';
import { sendAdditionNoticeJob } from './identifierNotices.ts';
import { deleteIdleSessions } from './sessions.ts';
import { verificationCodes } from './tables.ts';

const deleteExpiredCodes: Sweep = async ({ database, clock }) => {
  await database.delete(verificationCodes).where(lt(verificationCodes.expiresAt, clock.now()));
};

export const authTasks: BackgroundTasks = {
  jobs: [sendAdditionNoticeJob],
  sweeps: [deleteExpiredCodes, deleteIdleSessions],
};
