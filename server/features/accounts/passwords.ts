import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { invalid } from '../../platform/errors';

const loadCommonPasswords = once(async () => {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return new Set<string>(dictionary['passwords-common']);
});

// The list leaves out repeats such as 12341234 and runs such as 87654321.
const SHORT_REPEAT = /^(?=[ -~]{1,15}$)(.+)\1+$/;
const RUNS = [
  '01234567890',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];
const OUR_NAME = /^yard ?sales?\d{0,4}!?$/;

async function isCommon(password: string): Promise<boolean> {
  const listed = await loadCommonPasswords();
  const forwards = password.toLowerCase();
  const backwards = [...forwards].reverse().join('');
  const isKnown = (text: string) =>
    listed.has(text) || RUNS.some(run => run.includes(text));
  return (
    [forwards, backwards].some(isKnown) ||
    [SHORT_REPEAT, OUR_NAME].some(pattern => pattern.test(forwards))
  );
}

/** Argon2id. Refuses a password that a guesser would try early. */
export async function hashNewPassword(password: string): Promise<string> {
  if (await isCommon(password)) {
    throw invalid({
      password: 'This password is too common. Try a few unrelated words.',
    });
  }
  return hash(password);
}

/** Takes as long with no hash, so that timing does not tell who has an account. */
export async function isRightPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password);
  }
  await hash(password);
  return false;
}
