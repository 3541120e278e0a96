import { toTimestamp } from '#domain/fields';
import type { PublicUser, User } from '#domain/user';
import { pick } from 'es-toolkit';
import type { UserRow } from '../../platform/tables/accounts';

export function toPublicUser(
  user: Pick<UserRow, keyof PublicUser>,
): PublicUser {
  const { id, displayName, avatarUrl } = user;
  return { id, displayName, avatarUrl, createdAt: toTimestamp(user.createdAt) };
}

export function toOwnUser(user: UserRow): User {
  return {
    ...toPublicUser(user),
    ...pick(user, [
      'email',
      'homeLat',
      'homeLng',
      'radiusKm',
      'pushEnabled',
      'notifyNewPosts',
      'notifyMessages',
      'notifySaleChanges',
      'role',
      'status',
    ]),
    hasPassword: user.passwordHash !== null,
    postsHidden: user.moderation !== null,
  };
}
