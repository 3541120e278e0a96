import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { salesApi } from '#domain/api/sales';
import { FormSection } from '../../components/posting/FormSection';
import { PostForm } from '../../components/posting/PostForm';
import { itemPosts } from '../../libs/items/item-posts';
import { findItemProblems } from '../../libs/items/item-problems';
import type { ItemValues } from '../../libs/items/item-values';
import type { DraftStart } from '../../libs/posting/draft';
import { lastAddress } from '../../libs/posting/sale-posts';
import { useDraftForm } from '../../libs/posting/useDraftForm';
import { useApiQuery, usePagedQuery } from '../../libs/queries/api-queries';
import { useServerConfig } from '../../libs/queries/useServerConfig';
import { useUser } from '../../libs/session/session';
import {
  CategoryField,
  ConditionField,
  PriceField,
  TitleField,
} from './DescriptionFields';
import { PickupNotesField, PlaceField, SaleField } from './PickupFields';

interface Props {
  title: string;
  start: DraftStart<ItemValues>;
  onPublished: (itemId: string) => void;
}

export function ItemEditor({ title, start, onPublished }: Props) {
  const { t } = useTranslation();
  const draft = useDraftForm(itemPosts, start);
  const { form, values } = draft;
  const { data: ownSales } = usePagedQuery(
    salesApi.listMySales,
    { query: {} },
    { enabled: useUser() !== null },
  );
  const ownStreets = useOwnStreets(values.saleId || ownSales?.[0]?.id);
  const country = useServerConfig()?.country;
  const isEdit = draft.original !== undefined;

  const problems = findItemProblems(values, { isEdit, ownStreets, country });
  const field = (name: keyof ItemValues) => ({
    form,
    error: draft.errorAt(name, problems),
  });

  return (
    <PostForm
      title={title}
      draft={draft}
      problems={problems}
      onPublished={onPublished}
    >
      <FormSection number={2} title={t('posting.what.title')}>
        <TitleField {...field('title')} title={values.title} />
        <PriceField {...field('price')} />
        <CategoryField {...field('category')} category={values.category} />
        <ConditionField {...field('condition')} condition={values.condition} />
      </FormSection>
      <FormSection number={3} title={t('market.item.pickup')}>
        <SaleField form={form} saleId={values.saleId} ownSales={ownSales} />
        {values.saleId === '' && (
          <PlaceField
            {...field('postalCode')}
            isLocated={values.point !== null}
            isEdit={isEdit}
          />
        )}
        <PickupNotesField
          {...field('pickupNotes')}
          pickupNotes={values.pickupNotes}
        />
      </FormSection>
    </PostForm>
  );
}

/** An item has no street, so the seller's is known only from their sales. */
function useOwnStreets(saleId = ''): string[] {
  const { data: sale } = useApiQuery(
    salesApi.getSale,
    { params: { id: saleId } },
    { enabled: saleId !== '' },
  );
  return compact([sale?.street, lastAddress.get().street]);
}
