import type { InputOf } from '#domain/api/endpoint';
import { savedApi, type FavoriteType } from '#domain/api/saved';
import { sellersApi } from '#domain/api/sellers';
import type { ItemCard } from '#domain/item';
import type { SaleCard } from '#domain/sale';
import type { Seller } from '#domain/user';
import { callApi } from '../../services/api.service';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { defineWrite, type Writes } from '../outbox/outbox';
import { pagedQuery, refreshCalls } from '../queries/api-queries';
import { patchCached } from '../queries/cached-records';
import { queryClient } from '../queries/query-client';

/** It carries its whole target, so that Saved can list it while offline. */
interface Mark<Target> {
  target: Target;
  isOn: boolean;
}

export type Marks<Target extends { id: string }> = Writes<Mark<Target>>;

/** A switch that answers at once and syncs later. The last tap wins. */
function defineMarks<Target extends { id: string }>(
  kind: string,
  send: (mark: Mark<Target>) => Promise<void>,
): Marks<Target> {
  return defineWrite<Mark<Target>>({
    kind,
    send,
    subjectOf: mark => mark.target.id,
    onFailed: (_mark, { message }) =>
      showToast(t('market.notSynced', { message })),
  });
}

type SavedList = typeof savedApi.listFavorites | typeof sellersApi.listFollows;

/** Even while Saved is closed, since it may next be opened with no connection. */
async function reloadList<Call extends SavedList>(
  endpoint: Call,
  input: InputOf<Call>,
) {
  const list = pagedQuery(endpoint, input);
  await queryClient.cancelQueries({ queryKey: list.queryKey });
  await queryClient.prefetchInfiniteQuery(list);
}

function defineHearts(targetType: FavoriteType) {
  const kind = `${targetType}-heart`;
  return defineMarks<SaleCard | ItemCard>(kind, async ({ target, isOn }) => {
    const favorite = { targetType, targetId: target.id };
    await (isOn
      ? callApi(savedApi.addFavorite, { body: favorite })
      : callApi(savedApi.removeFavorite, { query: favorite }));
    patchCached<SaleCard | ItemCard>(target.id, { favorite: isOn });
    await reloadList(savedApi.listFavorites, { query: { targetType } });
  });
}

export const hearts = {
  sale: defineHearts('sale'),
  item: defineHearts('item'),
};

export const visits = defineMarks('visit', async ({ target, isOn }) => {
  const visit = { saleId: target.id };
  await (isOn
    ? callApi(savedApi.markVisited, { body: visit })
    : callApi(savedApi.unmarkVisited, { query: visit }));
  patchCached<SaleCard>(target.id, { visited: isOn });
  void refreshCalls(savedApi.planRoute);
});

export const follows = defineMarks<Seller>('follow', async mark => {
  const follow = { sellerId: mark.target.id };
  await (mark.isOn
    ? callApi(sellersApi.follow, { body: follow })
    : callApi(sellersApi.unfollow, { query: follow }));
  patchCached<Seller>(mark.target.id, { following: mark.isOn });
  await reloadList(sellersApi.listFollows, { query: {} });
});
