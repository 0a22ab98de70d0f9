import type { BackgroundTasks } from '../../jobs/defineJob.ts';
import { processCardRefundJob, processDueRefunds } from './processCardRefunds.ts';
import { reconcilePayments } from './reconcilePayments.ts';

export const paymentsTasks: BackgroundTasks = {
  jobs: [processCardRefundJob],
  sweeps: [reconcilePayments, processDueRefunds],
};
