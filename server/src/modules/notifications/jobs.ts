import type { BackgroundTasks } from '../../jobs/defineJob.ts';
import { resumeBroadcasts, sendBroadcastBatchJob } from './broadcasts.ts';
import { deliverPushesJob, resumePushes } from './deliverPushes.ts';
import { deleteExpiredNotifications } from './inbox.ts';

export const notificationsTasks: BackgroundTasks = {
  jobs: [deliverPushesJob, sendBroadcastBatchJob],
  sweeps: [resumeBroadcasts, resumePushes, deleteExpiredNotifications],
};
