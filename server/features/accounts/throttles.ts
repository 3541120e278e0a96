import { HOUR_MS, MINUTE_MS } from '#domain/units';
import type { Context } from '../../platform/context';
import { refundQuota, spendQuota, type Quota } from '../../platform/quota';
import { isRightPassword } from './passwords';

const WRONG_PASSWORDS = {
  windowMs: 15 * MINUTE_MS,
  message: 'Too many wrong passwords. Try again in 15 minutes.',
};

// The limits by address leave room for a street of neighbours behind one.
const GUESSES_BY_ADDRESS: Quota = {
  ...WRONG_PASSWORDS,
  name: 'guesses-by-address',
  max: 200,
};

const GUESSES_AT_EMAIL_BY_ADDRESS: Quota = {
  ...WRONG_PASSWORDS,
  name: 'guesses-at-email-by-address',
  max: 10,
};

const GUESSES_AT_EMAIL: Quota = {
  ...WRONG_PASSWORDS,
  name: 'guesses-at-email',
  max: 25,
};

export const REGISTRATIONS_BY_ADDRESS: Quota = {
  name: 'registrations',
  max: 200,
  windowMs: HOUR_MS,
  message: 'Too many new accounts from this network. Try again in an hour.',
};

export const RESETS_BY_ADDRESS: Quota = {
  name: 'resets-by-address',
  max: 50,
  windowMs: HOUR_MS,
  message: 'Too many reset links were asked for. Try again in an hour.',
};

export const RESETS_OF_EMAIL: Quota = {
  ...RESETS_BY_ADDRESS,
  name: 'resets-of-email',
  max: 5,
};

interface Guess {
  email: string;
  password: string;
  clientAddress: string;
}

/** Counts a guess before checking it, so that parallel ones gain nothing. */
export async function checkGuess(
  context: Context,
  { email, password, clientAddress }: Guess,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  // In this order, one guesser is stopped before they can lock the owner out.
  const counts: [Quota, string][] = [
    [GUESSES_AT_EMAIL_BY_ADDRESS, `${email} ${clientAddress}`],
    [GUESSES_BY_ADDRESS, clientAddress],
    [GUESSES_AT_EMAIL, email],
  ];
  for (const [quota, subject] of counts) {
    await spendQuota(context, quota, subject);
  }
  if (!(await isRightPassword(password, passwordHash))) {
    return false;
  }
  for (const [quota, subject] of counts) {
    await refundQuota(context, quota, subject);
  }
  return true;
}
