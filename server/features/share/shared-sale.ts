import { idSchema } from '#domain/fields';
import type { Context } from '../../platform/context';
import { GUEST } from '../../policy/viewer';
import { visibleTo } from '../../policy/visibility';
import { toPublicCard } from '../sales/sale.view';

export type SharedSale = ReturnType<typeof toPublicCard> & {
  updatedAt: number;
  mostBlocks: number;
};

/** A sale as a guest sees it, whoever asks: what is shared gets passed on. */
export async function findSharedSale(
  { db, clock }: Context,
  linkedId: string,
): Promise<SharedSale | undefined> {
  const { data: id } = idSchema.safeParse(linkedId);
  if (!id) {
    return undefined;
  }
  const sale = await db('sales')
    .where({ id })
    .where(visibleTo(GUEST, 'sales'))
    .first();
  return (
    sale && {
      ...toPublicCard(sale, clock.now()),
      updatedAt: sale.updatedAt,
      mostBlocks: sale.mostBlocks,
    }
  );
}
