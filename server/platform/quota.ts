import { hash } from 'node:crypto';
import type { Context } from './context';
import { TooManyRequests } from './errors';
import type { Settings } from './settings';

export interface Quota {
  name: string;
  max: number;
  windowMs: number;
  message: string;
}

export const scaledLimit = (max: number, settings: Settings) =>
  Math.ceil(max * settings.RATE_LIMIT_FACTOR);

// Subjects include emails and network addresses, which need not be kept.
const keyOf = (quota: Quota, subject: string) =>
  hash('sha256', `${quota.name}:${subject}`, 'base64url');

/**
 * Counts one use by `subject`, or refuses it. The count is in the database, so
 * all processes share it and a transaction that fails gives its use back.
 */
export async function spendQuota(
  context: Context,
  quota: Quota,
  subject: string,
) {
  const { db, clock, settings } = context;
  const now = clock.now();
  const restartOr = (column: string, carriedOn: string) =>
    db.raw(
      `case when quotas."resetsAt" <= ? then excluded.?? else ${carriedOn} end`,
      [now, column],
    );

  const [count] = await db('quotas')
    .insert({
      key: keyOf(quota, subject),
      used: 1,
      resetsAt: now + quota.windowMs,
    })
    .onConflict('key')
    .merge({
      used: restartOr('used', 'quotas.used + 1'),
      resetsAt: restartOr('resetsAt', 'quotas."resetsAt"'),
    })
    .returning(['used', 'resetsAt']);

  if (count && count.used > scaledLimit(quota.max, settings)) {
    throw new TooManyRequests(count.resetsAt - now, quota.message);
  }
}

/** Gives one use back, for a quota that counts only failures. */
export async function refundQuota(
  { db }: Context,
  quota: Quota,
  subject: string,
) {
  await db('quotas')
    .where({ key: keyOf(quota, subject) })
    .decrement('used');
}

export async function pruneQuotas({ db, clock }: Context) {
  await db('quotas').where('resetsAt', '<=', clock.now()).delete();
}
