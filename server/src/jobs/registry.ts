import { deleteExpiredRateLimits } from '../http/rateLimit.ts';
import { accountTasks } from '../modules/account/jobs.ts';
import { authTasks } from '../modules/auth/jobs.ts';
import { catalogTasks } from '../modules/catalog/jobs.ts';
import { favouritesTasks } from '../modules/favourites/jobs.ts';
import { mediaTasks } from '../modules/media/jobs.ts';
import { notificationsTasks } from '../modules/notifications/jobs.ts';
import { ordersTasks } from '../modules/orders/jobs.ts';
import { paymentsTasks } from '../modules/payments/jobs.ts';
import { videosTasks } from '../modules/videos/jobs.ts';
import type { BackgroundTasks } from './defineJob.ts';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.ts';

// Sweeps run in this order: payments are reconciled before any order expires, and orders before any account is purged.
const moduleTasks: BackgroundTasks[] = [
  paymentsTasks,
  ordersTasks,
  catalogTasks,
  favouritesTasks,
  mediaTasks,
  authTasks,
  videosTasks,
  notificationsTasks,
  accountTasks,
  { sweeps: [deleteExpiredRateLimits, unlockAbandonedJobs] },
];

export const jobs = moduleTasks.flatMap((tasks) => tasks.jobs ?? []);
export const sweeps = moduleTasks.flatMap((tasks) => tasks.sweeps ?? []);
