import Bubble from '@material-design-icons/svg/outlined/chat_bubble_outline.svg';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsApi } from '#domain/api/items';
import { itemCardSchema, type ItemCard } from '#domain/item';
import { Button } from '../../components/Button';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { Header } from '../../components/Header';
import { ItemActions } from '../../components/item/ItemActions';
import { QueryView } from '../../components/QueryView';
import { HeartButton } from '../../components/saved/HeartButton';
import { Screen } from '../../components/Screen';
import { useMessageSeller } from '../../libs/chat/useMessageSeller';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { useScreenTitle } from '../../libs/hooks/useScreenTitle';
import { useApiQuery } from '../../libs/queries/api-queries';
import { findCached } from '../../libs/queries/cached-records';
import { useUser } from '../../libs/session/session';
import { ApiError } from '../../services/api-error';
import type { StackProps } from '../../types/navigation.types';
import { ItemFacts, type OpenedItem } from './ItemFacts';

export function ItemDetailScreen({ route }: StackProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const userId = useUser()?.id;
  const query = useItem(route.params.itemId);
  const item = query.data;
  const title = item?.title ?? t('market.item.title');
  useScreenTitle(title);

  if (!item) {
    return (
      <Screen header={<Header title={title} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const renderHeart = (variant: 'plain' | 'overPhoto') => (
    <HeartButton targetType="item" target={item} variant={variant} />
  );
  const hasFailed = query.error !== null && query.fetchStatus === 'idle';

  return (
    <DetailLayout
      title={title}
      photos={item.photoDetails ?? [item.cover]}
      actions={renderHeart}
      footer={
        item.sellerId === userId ? (
          <ItemActions item={item} onDeleted={goBack} />
        ) : (
          <MessageButton item={item} />
        )
      }
    >
      <ItemFacts item={item} onRetry={hasFailed ? query.refetch : undefined} />
    </DetailLayout>
  );
}

/** Until the item loads, the card that led here stands in for it. */
function useItem(id: string) {
  const { data, error, fetchStatus, refetch } = useApiQuery(itemsApi.getItem, {
    params: { id },
  });
  const isGone = error instanceof ApiError && error.status === 404;
  const item = useMemo(
    (): OpenedItem | undefined =>
      isGone ? undefined : (data ?? findCached(itemCardSchema, id)),
    [data, id, isGone],
  );
  return { data: item, error, fetchStatus, refetch };
}

function MessageButton({ item }: { item: ItemCard }) {
  const { t } = useTranslation();
  const { message, busy } = useMessageSeller('item', item.id);
  return (
    <Button
      variant="brand"
      icon={Bubble}
      label={t('sale.seller.message')}
      disabled={item.status !== 'active'}
      busy={busy}
      onPress={message}
    />
  );
}
