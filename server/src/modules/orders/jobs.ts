import type { BackgroundTasks } from '../../jobs/defineJob.ts';

export const ordersTasks: BackgroundTasks = {};
