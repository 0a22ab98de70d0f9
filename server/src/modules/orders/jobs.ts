import type { BackgroundTasks } from '../../jobs/defineJob.ts';
import { sendReturnReceiptJob } from '../returns/sendReturnReceipt.ts';
import { cancelExpiredOrders, releaseExpiredReservations } from './expireOrders.ts';
import { sendOrderConfirmationJob } from './sendOrderConfirmation.ts';

export const ordersTasks: BackgroundTasks = {
  jobs: [sendOrderConfirmationJob, sendReturnReceiptJob],
  sweeps: [cancelExpiredOrders, releaseExpiredReservations],
};
