import { maskContacts } from '#domain/contact-masking';
import type { ProfileChanges, User } from '#domain/user';
import { inTransaction, type Context } from '../../platform/context';
import { invalid, Refusal, unauthenticated } from '../../platform/errors';
import { attachPhotos, releasePhotos } from '../media/photo-uses';
import { toOwnUser } from './user.view';
import { findUser, lockUser, updateUser } from './users.store';

export async function getOwnRow({ db }: Context, id: string) {
  const user = await findUser(db, { id });
  if (!user) {
    throw unauthenticated();
  }
  return user;
}

export function changeProfile(
  context: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  const { avatarUrl, displayName } = changes;
  return inTransaction(context, async transaction => {
    await lockUser(transaction.db, userId);
    if (avatarUrl !== undefined) {
      await holdAvatar(transaction, userId, avatarUrl);
    }
    await updateUser(transaction.db, userId, {
      ...changes,
      displayName: displayName && maskContacts(displayName).text,
    });
    return toOwnUser(await getOwnRow(transaction, userId));
  });
}

async function holdAvatar(
  context: Context,
  userId: string,
  url: string | null,
) {
  const holder = { holderType: 'user', holderId: userId } as const;
  if (url === null) {
    await releasePhotos(context, holder);
    return;
  }
  try {
    await attachPhotos(context, holder, userId, [url]);
  } catch (error) {
    throw error instanceof Refusal
      ? invalid({ avatarUrl: 'Upload this photo again.' })
      : error;
  }
}
