import { HOUR_MS } from '#domain/units';
import type { Job } from '../job';

export const accountsJobs: Job[] = [
  {
    name: 'prune-tokens',
    periodMs: HOUR_MS,
    async run({ db, clock }) {
      for (const table of ['sessions', 'passwordResets'] as const) {
        await db(table).where('expiresAt', '<=', clock.now()).delete();
      }
    },
  },
];
