import { HOUR_MS } from '#domain/units';
import type { Job } from '../job';
import { sweepPhotos } from './media.service';

export const mediaJobs: Job[] = [
  { name: 'sweep-photos', periodMs: HOUR_MS, run: sweepPhotos },
];
