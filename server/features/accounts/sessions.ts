import { SESSION_LIFETIME_MS } from '#domain/limits';
import { hash, randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context';
import { hotQuery } from '../../platform/database/hot-query';
import type { Member } from '../../policy/viewer';

const TOKEN_BYTES = 32;

const hashToken = (token: string) => hash('sha256', token, 'base64url');

const selectSessionUser = hotQuery<Omit<Member, 'kind'>>(
  'sessionUser',
  (db, slot) =>
    db('sessions')
      .join('users', 'users.id', 'sessions.userId')
      .select('users.id', 'role', 'status', 'marksRevision', 'tokenHash')
      .where('tokenHash', slot)
      .where('expiresAt', '>', slot),
);

export async function startSession({ db, clock }: Context, userId: string) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db('sessions').insert({
    tokenHash: hashToken(token),
    userId,
    expiresAt: clock.now() + SESSION_LIFETIME_MS,
  });
  return token;
}

export async function findMember(
  { db, clock }: Context,
  token: string,
): Promise<Member | null> {
  const [user] = await selectSessionUser(db, hashToken(token), clock.now());
  return user ? { kind: 'member', ...user } : null;
}
