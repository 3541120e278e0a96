import type { Job } from '../job';

export const notificationsJobs: Job[] = [];
