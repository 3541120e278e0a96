import Item from '@material-design-icons/svg/outlined/sell.svg';
import Sale from '@material-design-icons/svg/outlined/storefront.svg';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { itemsApi } from '#domain/api/items';
import { salesApi } from '#domain/api/sales';
import type { SaleCard } from '#domain/sale';
import { AccountOnly } from '../../components/account/AccountOnly';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ItemActionsButton } from '../../components/item/ItemActions';
import { ItemGrid } from '../../components/item/ItemGrid';
import { PagedList } from '../../components/PagedList';
import { SaleActionsButton } from '../../components/posting/SaleActionsButton';
import { SaleRow } from '../../components/sale/SaleRow';
import { Screen } from '../../components/Screen';
import { PostTabs } from '../../components/seller/PostTabs';
import { usePagedQuery } from '../../libs/queries/api-queries';

export function MyPostsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('posting.tab.myPosts')} />}>
      <AccountOnly icon={Sale} title={t('market.mine.guest')}>
        <OwnPosts />
      </AccountOnly>
    </Screen>
  );
}

function OwnPosts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sales = usePagedQuery(salesApi.listMySales, { query: {} });
  const items = usePagedQuery(itemsApi.listMyItems, { query: {} });

  const noSales = (
    <EmptyState
      icon={Sale}
      title={t('market.mine.noSales')}
      hint={t('posting.sale.pitch')}
      action={{
        label: t('map.empty.post'),
        onPress: () => navigation.navigate('SaleForm'),
      }}
    />
  );
  const noItems = (
    <EmptyState
      icon={Item}
      title={t('market.mine.noItems')}
      hint={t('posting.item.pitch')}
      action={{
        label: t('market.listings.list'),
        onPress: () => navigation.navigate('ItemForm'),
      }}
    />
  );

  return (
    <PostTabs
      hasOnlyItems={sales.data?.length === 0 && Boolean(items.data?.length)}
      sales={
        <PagedList
          query={sales}
          gap={12}
          renderRow={sale => <OwnSale sale={sale} />}
          empty={noSales}
        />
      }
      items={
        <ItemGrid
          query={items}
          renderCorner={item => (
            <ItemActionsButton item={item} variant="overPhoto" />
          )}
          empty={noItems}
        />
      }
    />
  );
}

function OwnSale({ sale }: { sale: SaleCard }) {
  const { t } = useTranslation();
  const { status } = sale;
  return (
    <View style={styles.sale}>
      {(status === 'draft' || status === 'hidden') && (
        <AppText variant="hintStrong" tone="brandText">
          {t(`sale.notice.${status}`)}
        </AppText>
      )}
      <SaleRow sale={sale} trailing={<SaleActionsButton sale={sale} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  sale: { gap: 4 },
});
