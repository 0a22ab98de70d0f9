import type { BackgroundTasks } from '../../jobs/defineJob.ts';
import { purgeDueAccounts } from './purgeAccount.ts';

export const accountTasks: BackgroundTasks = { sweeps: [purgeDueAccounts] };
