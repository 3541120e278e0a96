import type { FavoriteTarget } from '#domain/api/saved';
import type { Knex } from 'knex';
import { inTransaction, type Context } from '../../platform/context';
import type { Member } from '../../policy/viewer';
import { reviseMarks } from '../../policy/viewer-marks';
import { getVisibleItem } from '../items/items.store';
import { getVisibleSale } from '../sales/sales.store';
import {
  eraseFavorite,
  eraseVisit,
  storeFavorite,
  storeVisit,
} from './saved.store';

const GET_VISIBLE = { sale: getVisibleSale, item: getVisibleItem };

function changeMarks(
  outer: Context,
  viewer: Member,
  change: (transaction: Knex) => Promise<void>,
) {
  return inTransaction(outer, async ({ db }) => {
    await change(db);
    await reviseMarks(db, viewer.id);
  });
}

export function addFavorite(
  context: Context,
  viewer: Member,
  target: FavoriteTarget,
) {
  const createdAt = context.clock.now();
  return changeMarks(context, viewer, async db => {
    await GET_VISIBLE[target.targetType](db, viewer, target.targetId);
    await storeFavorite(db, { ...target, userId: viewer.id, createdAt });
  });
}

export function removeFavorite(
  context: Context,
  viewer: Member,
  target: FavoriteTarget,
) {
  return changeMarks(context, viewer, db =>
    eraseFavorite(db, viewer.id, target),
  );
}

export function markVisited(context: Context, viewer: Member, saleId: string) {
  const visitedAt = context.clock.now();
  return changeMarks(context, viewer, async db => {
    await getVisibleSale(db, viewer, saleId);
    await storeVisit(db, { userId: viewer.id, saleId, visitedAt });
  });
}

export function unmarkVisited(
  context: Context,
  viewer: Member,
  saleId: string,
) {
  return changeMarks(context, viewer, db => eraseVisit(db, viewer.id, saleId));
}
