import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../UnderlineTabs';

const TABS = ['sales', 'items'] as const;

type Tab = (typeof TABS)[number];

interface Props extends Record<Tab, ReactNode> {
  /** It then opens on Items, and not on an empty tab. */
  hasOnlyItems: boolean;
}

/** One seller's sales and items. */
export function PostTabs({ hasOnlyItems, ...lists }: Props) {
  const { t } = useTranslation();
  const [chosen, choose] = useState<Tab>();
  const tab = chosen ?? (hasOnlyItems ? 'items' : 'sales');
  return (
    <>
      <UnderlineTabs
        tabs={TABS.map(value => ({ value, label: t(`market.tabs.${value}`) }))}
        value={tab}
        onChange={choose}
      />
      {lists[tab]}
    </>
  );
}
