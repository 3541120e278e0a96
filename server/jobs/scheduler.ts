import { HOUR_MS } from '#domain/units';
import { Cron } from 'croner';
import { accountsJobs } from '../features/accounts/accounts.jobs';
import type { Job } from '../features/job';
import { mediaJobs } from '../features/media/media.jobs';
import { notificationsJobs } from '../features/notifications/notifications.jobs';
import { salesJobs } from '../features/sales/sales.jobs';
import type { Context } from '../platform/context';
import { pruneQuotas } from '../platform/quota';

const EVERY_MINUTE = '* * * * *';

const JOBS: Job[] = [
  ...salesJobs,
  ...notificationsJobs,
  ...accountsJobs,
  ...mediaJobs,
  { name: 'prune-quotas', periodMs: HOUR_MS, run: pruneQuotas },
];

/** True for only the first process to ask in each of the job's periods. */
async function claim({ db, clock }: Context, job: Job): Promise<boolean> {
  const period = Math.floor(clock.now() / job.periodMs);
  const claimed = await db('counters')
    .insert({ name: `job:${job.name}`, value: period })
    .onConflict('name')
    .merge()
    .where('counters.value', '<', period)
    .returning('name');
  return claimed.length > 0;
}

export async function runDueJobs(context: Context) {
  for (const job of JOBS) {
    try {
      if (await claim(context, job)) {
        await job.run(context);
      }
    } catch (err) {
      context.log.error({ job: job.name, err }, 'A job failed');
    }
  }
}

/** Returns a way to stop, which waits for the jobs that are running. */
export function scheduleJobs(context: Context): () => Promise<void> {
  let running = runDueJobs(context);
  const schedule = new Cron(EVERY_MINUTE, { protect: true }, () => {
    running = running.then(() => runDueJobs(context));
    return running;
  });
  return async () => {
    schedule.stop();
    await running;
  };
}
