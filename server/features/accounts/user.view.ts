import { toTimestamp } from '#domain/fields';
import type { PublicUser, User } from '#domain/user';
import type { UserRow } from '../../platform/tables/accounts';

export function toPublicUser(
  user: Pick<UserRow, keyof PublicUser>,
): PublicUser {
  const { id, displayName, avatarUrl } = user;
  return { id, displayName, avatarUrl, createdAt: toTimestamp(user.createdAt) };
}

export function toOwnUser(user: UserRow): User {
  const { email, homeLat, homeLng, radiusKm, pushEnabled, role, status } = user;
  return {
    ...toPublicUser(user),
    email,
    homeLat,
    homeLng,
    radiusKm,
    pushEnabled,
    role,
    status,
  };
}
