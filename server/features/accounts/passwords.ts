import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { invalid } from '../../platform/errors';

const loadCommonPasswords = once(async () => {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return new Set<string>(dictionary['passwords-common']);
});

/** Argon2id. Refuses a password that a guesser would try early. */
export async function hashNewPassword(password: string): Promise<string> {
  const common = await loadCommonPasswords();
  if (common.has(password.toLowerCase())) {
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
