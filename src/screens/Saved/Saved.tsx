import Heart from '@material-design-icons/svg/filled/favorite_border.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountOnly } from '../../components/account/AccountOnly';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { Following, SavedItems, SavedSales } from './SavedLists';

const TABS = ['sales', 'items', 'following'] as const;
const LISTS = { sales: SavedSales, items: SavedItems, following: Following };

export function SavedScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('sales');
  const tabs = TABS.map(value => ({ value, label: t(`market.tabs.${value}`) }));
  const List = LISTS[tab];

  return (
    <Screen header={<TabHeader title={t('common.tabs.Saved')} />}>
      <AccountOnly
        icon={Heart}
        title={t('market.saved.guest')}
        hint={t('market.saved.guestHint')}
      >
        <UnderlineTabs tabs={tabs} value={tab} onChange={setTab} />
        <List />
      </AccountOnly>
    </Screen>
  );
}
