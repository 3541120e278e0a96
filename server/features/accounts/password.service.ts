import type { SignedIn } from '#domain/api/accounts';
import { HOUR_MS } from '#domain/units';
import { inTransaction, type Context } from '../../platform/context';
import { conflict, invalid, Refusal } from '../../platform/errors';
import { sendMailLater, type Mail } from '../../platform/mail';
import { spendQuota } from '../../platform/quota';
import type { Member } from '../../policy/viewer';
import { hashNewPassword } from './passwords';
import { getOwnRow } from './profile.service';
import { findReset, removeResets, saveReset } from './resets.store';
import { endSessionsOf, startSession } from './sessions';
import { checkGuess, RESETS_BY_ADDRESS, RESETS_OF_EMAIL } from './throttles';
import { createToken, hashToken } from './tokens';
import { findUser, lockUser, updateUser } from './users.store';

const RESET_LIFETIME_MS = HOUR_MS;

const deadLink = () =>
  invalid({ token: 'This link has expired or was already used.' });

const notCurrent = () =>
  invalid({ currentPassword: 'This is not your current password.' });

export async function changePassword(
  context: Context,
  member: Member,
  change: { currentPassword: string; password: string },
  clientAddress: string,
) {
  const { email, passwordHash: currentHash } = await getOwnRow(
    context,
    member.id,
  );
  if (!currentHash) {
    throw conflict('You sign in with Google, so you have no password here.');
  }
  const guess = { email, password: change.currentPassword, clientAddress };
  if (!(await checkGuess(context, guess, currentHash))) {
    throw notCurrent();
  }
  const passwordHash = await hashNewPassword(change.password);
  await inTransaction(context, async transaction => {
    await removeResets(transaction.db, { userId: member.id });
    const user = await lockUser(transaction.db, member.id);
    // The old password must not undo a reset made while it was being checked.
    if (user?.passwordHash !== currentHash) {
      throw notCurrent();
    }
    await updateUser(transaction.db, member.id, { passwordHash });
    await endSessionsOf(transaction, member.id, member.tokenHash);
  });
}

/** The link replaces any earlier one. */
export async function issueResetLink(
  { db, clock, settings }: Context,
  userId: string,
): Promise<string> {
  const token = createToken();
  await saveReset(db, {
    userId,
    tokenHash: hashToken(token),
    expiresAt: clock.now() + RESET_LIFETIME_MS,
  });
  const origin = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  return `${origin}/reset-password?token=${token}`;
}

/** Answers before it looks the email up, so that even its timing tells nothing. */
export async function requestPasswordReset(
  context: Context,
  email: string,
  clientAddress: string,
) {
  if (!context.settings.SMTP_URL) {
    const message = 'This server sends no mail. Ask its operator for a link.';
    throw new Refusal(400, 'unavailable', message);
  }
  await spendQuota(context, RESETS_BY_ADDRESS, clientAddress);
  await spendQuota(context, RESETS_OF_EMAIL, email);
  sendMailLater(context, () => writeResetMail(context, email));
}

async function writeResetMail(
  context: Context,
  email: string,
): Promise<Mail | undefined> {
  const user = await findUser(context.db, { email });
  if (!user) {
    return undefined;
  }
  const advice = user.passwordHash
    ? [
        'Open this link within an hour to choose a new password:',
        await issueResetLink(context, user.id),
      ]
    : ['Your account has no password. Choose "Continue with Google" instead.'];
  return {
    to: email,
    subject: 'Reset your Yard Sale password',
    text: [...advice, 'If you did not ask for this, ignore it.'].join('\n\n'),
  };
}

export async function resetPassword(
  context: Context,
  { token, password }: { token: string; password: string },
): Promise<SignedIn> {
  const tokenHash = hashToken(token);
  const reset = await findReset(context.db, tokenHash, context.clock.now());
  if (!reset) {
    throw deadLink();
  }
  const passwordHash = await hashNewPassword(password);
  return inTransaction(context, async transaction => {
    if ((await removeResets(transaction.db, { tokenHash })) === 0) {
      throw deadLink();
    }
    await updateUser(transaction.db, reset.userId, { passwordHash });
    await endSessionsOf(transaction, reset.userId);
    return startSession(
      transaction,
      await getOwnRow(transaction, reset.userId),
    );
  });
}
