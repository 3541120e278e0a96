import Heart from '@material-design-icons/svg/filled/favorite_border.svg';
import Route from '@material-design-icons/svg/filled/route.svg';
import People from '@material-design-icons/svg/outlined/people.svg';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { savedApi, type FavoriteType } from '#domain/api/saved';
import { sellersApi } from '#domain/api/sellers';
import { Button } from '../../components/Button';
import { SellerCard } from '../../components/detail/SellerCard';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { ItemGrid } from '../../components/item/ItemGrid';
import { PagedList } from '../../components/PagedList';
import { SaleRow } from '../../components/sale/SaleRow';
import { FollowButton } from '../../components/saved/FollowButton';
import { useGoToTab } from '../../libs/hooks/useGoToTab';
import { usePagedQuery } from '../../libs/queries/api-queries';
import { follows, hearts } from '../../libs/saved/marks';
import { useMarkedList } from '../../libs/saved/useMarks';

const ROW_GAP = 12;

function useFavorites(targetType: FavoriteType) {
  const list = usePagedQuery(
    savedApi.listFavorites,
    { query: { targetType } },
    // Coming back to the tab then loads it again.
    { subscribed: useIsFocused() },
  );
  return { ...list, data: useMarkedList(hearts[targetType], list.data) };
}

export function SavedSales() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favorites = useFavorites('sale');
  const sales = favorites.data?.filter(card => 'dates' in card);

  return (
    <>
      <PagedList
        query={{ ...favorites, data: sales }}
        gap={ROW_GAP}
        renderRow={sale => <SaleRow sale={sale} />}
        empty={<NothingYet list="noSales" wayOut="Map" />}
      />
      {sales && sales.length > 0 && (
        <Footer>
          <Button
            icon={Route}
            label={t('market.route.title')}
            onPress={() => navigation.navigate('PlanRoute')}
          />
        </Footer>
      )}
    </>
  );
}

export function SavedItems() {
  const favorites = useFavorites('item');
  const items = favorites.data?.filter(card => 'priceCents' in card);
  return (
    <ItemGrid
      query={{ ...favorites, data: items }}
      empty={<NothingYet list="noItems" wayOut="Listings" />}
    />
  );
}

export function Following() {
  const list = usePagedQuery(
    sellersApi.listFollows,
    { query: {} },
    { subscribed: useIsFocused() },
  );
  return (
    <PagedList
      query={{ ...list, data: useMarkedList(follows, list.data) }}
      gap={ROW_GAP}
      renderRow={seller => (
        <SellerCard seller={seller} action={<FollowButton seller={seller} />} />
      )}
      empty={<NothingYet list="noFollows" wayOut="Map" />}
    />
  );
}

interface EmptyProps {
  list: 'noSales' | 'noItems' | 'noFollows';
  wayOut: 'Map' | 'Listings';
}

function NothingYet({ list, wayOut }: EmptyProps) {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  return (
    <EmptyState
      icon={list === 'noFollows' ? People : Heart}
      title={t(`market.saved.${list}`)}
      hint={t(`market.saved.${list}Hint`)}
      action={{
        label: t(`market.saved.open${wayOut}`),
        onPress: () => goToTab(wayOut),
      }}
    />
  );
}
