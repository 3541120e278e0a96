import Block from '@material-design-icons/svg/outlined/block.svg';
import Flag from '@material-design-icons/svg/outlined/flag.svg';
import Item from '@material-design-icons/svg/outlined/sell.svg';
import Sale from '@material-design-icons/svg/outlined/storefront.svg';
import More from '@material-design-icons/svg/filled/more_horiz.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sellersApi } from '#domain/api/sellers';
import type { Seller } from '#domain/user';
import { ActionMenu } from '../../components/ActionMenu';
import { SellerCard } from '../../components/detail/SellerCard';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ItemGrid } from '../../components/item/ItemGrid';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { SaleRow } from '../../components/sale/SaleRow';
import { FollowButton } from '../../components/saved/FollowButton';
import { Screen } from '../../components/Screen';
import { PostTabs } from '../../components/seller/PostTabs';
import { useGoToTab } from '../../libs/hooks/useGoToTab';
import { useApiQuery, usePagedQuery } from '../../libs/queries/api-queries';
import { confirmAndBlock } from '../../libs/safety/blocks';
import { useReport } from '../../libs/safety/useReport';
import { useUser } from '../../libs/session/session';
import { useRequireAccount } from '../../libs/session/useRequireAccount';
import { SPACE } from '../../libs/theme/measures';
import type { StackProps } from '../../types/navigation.types';

export function SellerProfileScreen({ route }: StackProps<'SellerProfile'>) {
  const { t } = useTranslation();
  const id = route.params.sellerId;
  const query = useApiQuery(sellersApi.getSeller, { params: { id } });
  const isOwn = useUser()?.id === id;
  const menu = query.data && !isOwn && <SafetyMenu seller={query.data} />;

  return (
    <Screen header={<Header title={t('market.seller.title')} right={menu} />}>
      <QueryView query={query}>
        {seller => (
          <>
            <View style={styles.card}>
              <SellerCard
                disabled
                seller={seller}
                action={<FollowButton seller={seller} />}
              />
            </View>
            <PublicPosts key={id} id={id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PublicPosts({ id }: { id: string }) {
  const { t } = useTranslation();
  const input = { params: { id }, query: {} };
  const sales = usePagedQuery(sellersApi.listSellerSales, input);
  const items = usePagedQuery(sellersApi.listSellerItems, input);
  const { noSales, noItems, emptyHint } = t('market.seller', {
    returnObjects: true,
  });

  return (
    <PostTabs
      hasOnlyItems={sales.data?.length === 0 && Boolean(items.data?.length)}
      sales={
        <PagedList
          query={sales}
          gap={12}
          renderRow={sale => <SaleRow sale={sale} />}
          empty={<EmptyState icon={Sale} title={noSales} hint={emptyHint} />}
        />
      }
      items={
        <ItemGrid
          query={items}
          empty={<EmptyState icon={Item} title={noItems} hint={emptyHint} />}
        />
      }
    />
  );
}

function SafetyMenu({ seller }: { seller: Seller }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const report = useReport();
  const requireAccount = useRequireAccount();
  const goToTab = useGoToTab();

  async function block() {
    if ((await requireAccount('account')) && (await confirmAndBlock(seller))) {
      goToTab('Map');
    }
  }

  const actions = [
    {
      icon: Flag,
      label: t('safety.report.action'),
      onPress: () => report({ targetType: 'user', targetId: seller.id }),
    },
    {
      icon: Block,
      label: t('safety.block.action'),
      destructive: true,
      onPress: block,
    },
  ];
  return (
    <>
      <IconButton
        icon={More}
        label={t('market.seller.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={seller.displayName}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.list, paddingTop: 12, paddingBottom: 4 },
});
