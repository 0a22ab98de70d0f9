import type { BackgroundTasks } from '../../jobs/defineJob.ts';
import { sendDueRestockAlerts, sendRestockAlertsJob } from './sendRestockAlerts.ts';

export const favouritesTasks: BackgroundTasks = { jobs: [sendRestockAlertsJob], sweeps: [sendDueRestockAlerts] };
