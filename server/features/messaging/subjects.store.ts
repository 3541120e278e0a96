import type { Cover } from '#domain/photo';
import type { SubjectRef } from '#domain/thread';
import { pick } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';
import { isOver } from '../../policy/address';
import type { Identity } from '../../policy/viewer';
import { visibleTo } from '../../policy/visibility';

/** The sale or item that a thread is about. */
export interface Subject extends SubjectRef {
  sellerId: string;
  title: string;
  cover: Cover;
  isSold: boolean;
  /** The sale whose address its seller can share in the thread. */
  addressSaleId: string | null;
}

type Post = Pick<SaleRow, 'id' | 'sellerId' | 'title' | 'photos'>;

const summarise = ({ id, sellerId, title, photos }: Post) => ({
  subjectId: id,
  sellerId,
  title,
  cover: pick(photos[0], ['url', 'placeholder']),
});

export const findVisibleSales = (db: Knex, viewer: Identity, ids: string[]) =>
  db('sales').whereIn('id', ids).where(visibleTo(viewer, 'sales'));

const findVisibleItems = (db: Knex, viewer: Identity, ids: string[]) =>
  ids.length === 0
    ? []
    : db('items').whereIn('id', ids).where(visibleTo(viewer, 'items'));

/** Those that the viewer may read, in two queries however many are asked for. */
export async function findSubjects(
  { db, clock }: Context,
  viewer: Identity,
  refs: SubjectRef[],
): Promise<Subject[]> {
  const idsOf = (type: SubjectRef['subjectType']) =>
    refs.filter(ref => ref.subjectType === type).map(ref => ref.subjectId);
  const saleIds = idsOf('sale');

  const items = await findVisibleItems(db, viewer, idsOf('item'));
  const linkedIds = items.flatMap(item => item.saleId ?? []);
  const sales = await findVisibleSales(db, viewer, [...saleIds, ...linkedIds]);

  const ifPublished = (saleId: string | null) =>
    sales.find(
      sale => sale.id === saleId && sale.status !== 'draft' && !sale.moderation,
    )?.id ?? null;

  const aboutSales = sales
    .filter(sale => saleIds.includes(sale.id))
    .map((sale): Subject => ({
      ...summarise(sale),
      subjectType: 'sale',
      isSold: false,
      addressSaleId: isOver(sale, clock.now()) ? null : ifPublished(sale.id),
    }));
  const aboutItems = items.map((item): Subject => ({
    ...summarise(item),
    subjectType: 'item',
    isSold: item.status === 'sold',
    addressSaleId: ifPublished(item.saleId),
  }));
  return [...aboutSales, ...aboutItems];
}

/** Clients choose ids, so a deleted post's id may now be another seller's. */
export function subjectOf(
  thread: SubjectRef & { sellerId: string },
  subjects: Subject[],
): Subject | undefined {
  return subjects.find(
    ({ subjectType, subjectId, sellerId }) =>
      subjectId === thread.subjectId &&
      subjectType === thread.subjectType &&
      sellerId === thread.sellerId,
  );
}
