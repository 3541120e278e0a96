import type { SignedIn } from '#domain/api/accounts';
import { SESSION_LIFETIME_MS } from '#domain/limits';
import { DAY_MS } from '#domain/units';
import { inTransaction, type Context } from '../../platform/context';
import { hotLookup } from '../../platform/database/hot-query';
import type { UserRow } from '../../platform/tables/accounts';
import type { Member } from '../../policy/viewer';
import { createToken, hashToken } from './tokens';
import { toOwnUser } from './user.view';

/** Spares all but one request a day from writing. */
const RENEW_AFTER_MS = DAY_MS;

const findSession = hotLookup<Omit<Member, 'kind'> & { expiresAt: number }>(
  'sessionUser',
  'tokenHash',
  db =>
    db('sessions')
      .join('users', 'users.id', 'sessions.userId')
      .select('users.id', 'role', 'status', 'marksRevision')
      .select('tokenHash', 'expiresAt'),
);

export async function startSession(
  { db, clock }: Context,
  user: UserRow,
): Promise<SignedIn> {
  const token = createToken();
  await db('sessions').insert({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: clock.now() + SESSION_LIFETIME_MS,
  });
  return { token, user: toOwnUser(user) };
}

/** Using a session renews it. */
export async function findMember(
  { db, clock }: Context,
  token: string,
): Promise<Member | null> {
  const session = await findSession(db, hashToken(token));
  if (!session || session.expiresAt <= clock.now()) {
    return null;
  }
  const { expiresAt, ...user } = session;
  const renewedUntil = clock.now() + SESSION_LIFETIME_MS;
  if (renewedUntil - expiresAt >= RENEW_AFTER_MS) {
    await db('sessions')
      .where({ tokenHash: user.tokenHash })
      .update({ expiresAt: renewedUntil });
  }
  return { kind: 'member', ...user };
}

export function endSession(context: Context, { id, tokenHash }: Member) {
  return inTransaction(context, async ({ db, bus }) => {
    await db('sessions').where({ tokenHash }).delete();
    await bus.publish(db, { type: 'account:changed', userId: id });
  });
}

export async function endSessionsOf(
  { db, bus }: Context,
  userId: string,
  sparedTokenHash = '',
) {
  await db('sessions')
    .where({ userId })
    .whereNot({ tokenHash: sparedTokenHash })
    .delete();
  await bus.publish(db, { type: 'account:changed', userId });
}
