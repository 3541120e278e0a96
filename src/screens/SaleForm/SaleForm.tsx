import { useTranslation } from 'react-i18next';
import { salesApi } from '#domain/api/sales';
import type { Sale } from '#domain/sale';
import { GoneState } from '../../components/GoneState';
import { Header } from '../../components/Header';
import { DraftOwnerOnly } from '../../components/posting/DraftOwnerOnly';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { lastAddress } from '../../libs/posting/sale-posts';
import {
  BLANK_SALE,
  valuesOf,
  valuesToPostAgain,
} from '../../libs/posting/sale-values';
import { useLeaveEdit } from '../../libs/posting/useLeaveEdit';
import { useApiQuery } from '../../libs/queries/api-queries';
import { useUser } from '../../libs/session/session';
import type { StackProps } from '../../types/navigation.types';
import { SaleEditor } from './SaleEditor';

export function SaleFormScreen({ navigation, route }: StackProps<'SaleForm'>) {
  const { t } = useTranslation();
  const leaveEdit = useLeaveEdit();
  const userId = useUser()?.id;
  const { saleId, copyOf, draftId } = route.params ?? {};
  const title = t(saleId ? 'posting.sale.editTitle' : 'posting.sale.newTitle');

  const sourceId = saleId ?? copyOf ?? '';
  const source = useApiQuery(
    salesApi.getSale,
    { params: { id: sourceId } },
    { enabled: sourceId !== '' },
  );
  const ownSale = source.data?.sellerId === userId ? source.data : undefined;

  const startFrom = (sale: Sale) => ({
    values: saleId ? valuesOf(sale) : valuesToPostAgain(sale),
    photoUrls: sale.photos,
    editOf: saleId,
    draftId,
  });
  const blank = { values: { ...BLANK_SALE, ...lastAddress.get() }, draftId };

  const showPublished = (id: string) =>
    navigation.replace('SaleDetail', { saleId: id, justPublished: true });

  return (
    <DraftOwnerOnly title={title}>
      {sourceId && ownSale?.street === undefined ? (
        <Screen header={<Header title={title} />}>
          <QueryView query={source}>{() => <GoneState />}</QueryView>
        </Screen>
      ) : (
        <SaleEditor
          key={draftId ?? sourceId}
          title={title}
          start={ownSale ? startFrom(ownSale) : blank}
          onPublished={
            saleId ? () => leaveEdit('SaleDetail', { saleId }) : showPublished
          }
        />
      )}
    </DraftOwnerOnly>
  );
}
