import type { Knex } from 'knex';
import { Refusal } from '../platform/errors';

interface PostKey {
  id: string;
  sellerId: string;
}

/**
 * Takes an id for a new post, or returns the post that this seller already made
 * with it. Links, threads and reports outlive a post, so its id is never freed.
 */
export async function claimPostId<Post extends PostKey>(
  transaction: Knex,
  { id, sellerId }: PostKey,
  findPost: (db: Knex, id: string) => Promise<Post | undefined>,
): Promise<Post | null> {
  // Waits for any transaction that is taking the same id.
  const claimed = await transaction('postIds')
    .insert({ id })
    .onConflict()
    .ignore()
    .returning('id');
  if (claimed.length > 0) {
    return null;
  }
  const earlier = await findPost(transaction, id);
  if (earlier?.sellerId !== sellerId) {
    throw new Refusal(
      409,
      'id_taken',
      'This id belongs to another post, or to one that was deleted.',
    );
  }
  return earlier;
}
