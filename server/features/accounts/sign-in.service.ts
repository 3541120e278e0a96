import type { SignedIn } from '#domain/api/accounts';
import { maskContacts } from '#domain/contact-masking';
import { inTransaction, type Context } from '../../platform/context';
import { conflict, Refusal } from '../../platform/errors';
import { readGoogleIdentity } from './google';
import { hashNewPassword } from './passwords';
import { startSession } from './sessions';
import { checkGuess } from './throttles';
import { findUser, insertUser, lockUser, type NewUser } from './users.store';

interface Credentials {
  email: string;
  password: string;
}

const EMAIL_TAKEN = 'An account with this email already exists.';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'The email or password is not right.');

function addUser({ db, clock }: Context, user: NewUser) {
  const displayName = maskContacts(user.displayName).text;
  return insertUser(db, { ...user, displayName }, clock.now());
}

export async function register(
  context: Context,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<SignedIn> {
  const passwordHash = await hashNewPassword(password);
  return inTransaction(context, async transaction => {
    const user = await addUser(transaction, {
      email,
      displayName,
      passwordHash,
    });
    if (!user) {
      throw new Refusal(409, 'conflict', EMAIL_TAKEN, { email: EMAIL_TAKEN });
    }
    return startSession(transaction, user);
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<SignedIn> {
  const checked = await findUser(context.db, { email });
  const guess = { email, password, clientAddress };
  const isRight = await checkGuess(context, guess, checked?.passwordHash);
  if (!checked || !isRight) {
    throw wrongCredentials();
  }
  return inTransaction(context, async transaction => {
    const user = await lockUser(transaction.db, checked.id);
    // The password may have been changed while it was being checked.
    if (user?.passwordHash !== checked.passwordHash) {
      throw wrongCredentials();
    }
    return startSession(transaction, user);
  });
}

export async function signInWithGoogle(
  context: Context,
  idToken: string,
): Promise<SignedIn> {
  const identity = await readGoogleIdentity(context, idToken);
  const user =
    (await addUser(context, identity)) ??
    (await findUser(context.db, { googleSubject: identity.googleSubject }));
  // Whoever registered that email never had to prove it was theirs: no linking.
  if (!user) {
    throw conflict(`${EMAIL_TAKEN} Sign in with its password.`);
  }
  return startSession(context, user);
}
