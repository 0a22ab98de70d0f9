import type { BackgroundTasks } from '../../jobs/defineJob.ts';
import { deleteUnattachedMedia } from './deleteMedia.ts';

export const mediaTasks: BackgroundTasks = { sweeps: [deleteUnattachedMedia] };
