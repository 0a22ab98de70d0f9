import type { BackgroundTasks, Sweep } from '../../jobs/defineJob.ts';
import { announceDueSales } from './announcements.ts';

const announceScheduledSales: Sweep = ({ database, clock }) =>
  database.transaction((transaction) => announceDueSales(transaction, clock.now()));

export const catalogTasks: BackgroundTasks = { sweeps: [announceScheduledSales] };
