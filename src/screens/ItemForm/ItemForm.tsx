import { useTranslation } from 'react-i18next';
import { itemsApi } from '#domain/api/items';
import { GoneState } from '../../components/GoneState';
import { Header } from '../../components/Header';
import { DraftOwnerOnly } from '../../components/posting/DraftOwnerOnly';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { BLANK_ITEM, valuesOfItem } from '../../libs/items/item-values';
import { lastAddress } from '../../libs/posting/sale-posts';
import { useLeaveEdit } from '../../libs/posting/useLeaveEdit';
import { useApiQuery } from '../../libs/queries/api-queries';
import { useUser } from '../../libs/session/session';
import type { StackProps } from '../../types/navigation.types';
import { ItemEditor } from './ItemEditor';

export function ItemFormScreen({ navigation, route }: StackProps<'ItemForm'>) {
  const { t } = useTranslation();
  const { itemId, saleId = '', draftId } = route.params ?? {};
  const title = t(itemId ? 'market.form.editTitle' : 'market.form.newTitle');
  const { postalCode = '' } = lastAddress.get();

  return (
    <DraftOwnerOnly title={title}>
      {itemId ? (
        <PublishedItem key={itemId} id={itemId} title={title} />
      ) : (
        <ItemEditor
          key={draftId}
          title={title}
          start={{ values: { ...BLANK_ITEM, saleId, postalCode }, draftId }}
          onPublished={id => navigation.replace('ItemDetail', { itemId: id })}
        />
      )}
    </DraftOwnerOnly>
  );
}

function PublishedItem({ id, title }: { id: string; title: string }) {
  const leaveEdit = useLeaveEdit();
  const userId = useUser()?.id;
  const query = useApiQuery(itemsApi.getItem, { params: { id } });
  const item = query.data;

  if (!item || item.sellerId !== userId) {
    return (
      <Screen header={<Header title={title} />}>
        <QueryView query={query}>{() => <GoneState />}</QueryView>
      </Screen>
    );
  }
  return (
    <ItemEditor
      title={title}
      start={{ values: valuesOfItem(item), photoUrls: item.photos, editOf: id }}
      onPublished={() => leaveEdit('ItemDetail', { itemId: id })}
    />
  );
}
