import { emailSchema } from '#domain/user';
import { Command } from 'commander';
import { issueResetLink } from '../features/accounts/password.service';
import { findUser, updateUser } from '../features/accounts/users.store';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { withContext } from './with-context';

async function getAccount({ db }: Context, typedEmail: string) {
  const email = emailSchema.safeParse(typedEmail).data;
  const user = email && (await findUser(db, { email }));
  if (!user) {
    throw new OperatorError(`No account has the email ${typedEmail}.`);
  }
  return user;
}

async function grant(context: Context, email: string) {
  const { db, bus } = context;
  const user = await getAccount(context, email);
  await updateUser(db, user.id, { role: 'admin' });
  await bus.publish(db, { type: 'account:changed', userId: user.id });
  console.log(`${user.displayName} <${user.email}> is now a moderator.`);
}

async function printResetLink(context: Context, email: string) {
  const user = await getAccount(context, email);
  if (!user.passwordHash) {
    throw new OperatorError(
      `${user.email} signs in with Google and has no password.`,
    );
  }
  const link = await issueResetLink(context, user.id);
  console.log(`This link works once, within an hour:\n${link}`);
}

export const adminCommand = new Command('admin').description(
  'manage accounts, whether or not the server is running',
);

adminCommand
  .command('grant <email>')
  .description('make an account a moderator')
  .action((email: string) => withContext(context => grant(context, email)));

adminCommand
  .command('reset-password <email>')
  .description('print a link with which to choose a new password')
  .action((email: string) =>
    withContext(context => printResetLink(context, email)),
  );
