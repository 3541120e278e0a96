import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/units';
import type { Context } from '../../platform/context';
import type { Job } from '../job';
import { continueBroadcast } from './broadcasts';
import { removeNotificationsBefore } from './notifications.store';
import { sendRevealNotices } from './sale-notices';

const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

/** Finishes what a process that stopped left in the queue. */
async function resumeBroadcasts(context: Context) {
  let wasWaiting: boolean;
  do {
    wasWaiting = await continueBroadcast(context);
  } while (wasWaiting);
}

const pruneNotifications = ({ db, clock }: Context) =>
  removeNotificationsBefore(db, clock.now() - NOTIFICATION_LIFETIME_MS);

export const notificationsJobs: Job[] = [
  { name: 'tell-of-reveals', periodMs: MINUTE_MS, run: sendRevealNotices },
  { name: 'resume-broadcasts', periodMs: MINUTE_MS, run: resumeBroadcasts },
  { name: 'prune-notifications', periodMs: HOUR_MS, run: pruneNotifications },
];
