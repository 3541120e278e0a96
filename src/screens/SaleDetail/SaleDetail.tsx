import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useScreenTitle } from '../../libs/hooks/useScreenTitle';
import { useFirstViewing } from '../../libs/new-sales/useFirstViewing';
import { useSale } from '../../libs/sale/useSale';
import type { StackProps } from '../../types/navigation.types';
import { LiveSale } from './LiveSale';

export function SaleDetailScreen({ route }: StackProps<'SaleDetail'>) {
  const { t } = useTranslation();
  const { saleId, justPublished } = route.params;
  const query = useSale(saleId);
  const { data: sale, error, fetchStatus, refetch } = query;
  const isNew = useFirstViewing(sale, justPublished);
  const title = sale?.title ?? t('sale.title');
  useScreenTitle(title);

  if (!sale) {
    return (
      <Screen header={<Header title={title} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const hasFailed = error !== null && fetchStatus === 'idle';
  return (
    <LiveSale
      key={saleId}
      sale={sale}
      isNew={isNew}
      onRetry={hasFailed ? refetch : undefined}
    />
  );
}
