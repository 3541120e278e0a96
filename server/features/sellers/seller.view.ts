import type { Seller } from '#domain/user';
import type { Knex } from 'knex';
import { notFound } from '../../platform/errors';
import type { Viewer } from '../../policy/viewer';
import { toPublicUser } from '../accounts/user.view';

/** The seller of a post that the viewer is already allowed to read. */
export async function getSeller(
  db: Knex,
  viewer: Viewer,
  sellerId: string,
): Promise<Seller> {
  const user = await db('users').where({ id: sellerId }).first();
  if (!user) {
    throw notFound();
  }
  const follow =
    viewer.kind === 'member' &&
    (await db('follows').where({ followerId: viewer.id, sellerId }).first());
  return { ...toPublicUser(user), following: Boolean(follow) };
}
