import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { Member } from '../../policy/viewer';
import { requireVisibleSeller, storeFollow } from './sellers.store';

export async function follow(
  { db, clock }: Context,
  viewer: Member,
  sellerId: string,
) {
  if (sellerId === viewer.id) {
    throw invalid({ sellerId: 'You cannot follow yourself.' });
  }
  await requireVisibleSeller(db, viewer, sellerId);
  const createdAt = clock.now();
  await storeFollow(db, { followerId: viewer.id, sellerId, createdAt });
}
