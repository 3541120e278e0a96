import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSection } from '../../components/posting/FormSection';
import { PostForm } from '../../components/posting/PostForm';
import { useNow } from '../../libs/clock/useNow';
import { showToast } from '../../libs/feedback/toast';
import type { DraftStart } from '../../libs/posting/draft';
import { salePosts } from '../../libs/posting/sale-posts';
import { previewOf } from '../../libs/posting/sale-preview';
import { findSaleProblems } from '../../libs/posting/sale-problems';
import type { SaleValues } from '../../libs/posting/sale-values';
import { useAddressLookup } from '../../libs/posting/useAddressLookup';
import { useDraftForm } from '../../libs/posting/useDraftForm';
import type { ShownSale } from '../../types/sale.types';
import { AddressFields } from './AddressFields';
import { DatesField } from './DatesField';
import {
  CategoriesField,
  PricingNotesField,
  SuggestedCategories,
  TitleField,
} from './DescriptionFields';
import { PinField } from './PinField';
import { PrivacyFields } from './PrivacyFields';
import { SalePreview } from './SalePreview';

interface Props {
  title: string;
  start: DraftStart<SaleValues>;
  onPublished: (saleId: string) => void;
}

export function SaleEditor({ title, start, onPublished }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const [preview, setPreview] = useState<ShownSale | null>(null);
  const draft = useDraftForm(salePosts, start);
  const { form, values, original } = draft;
  const lookup = useAddressLookup(form, values);
  const problems = findSaleProblems(values, { now, original, lookup });
  const errors = Object.fromEntries(
    problems.map(({ field }) => [field, draft.errorAt(field, problems)]),
  );
  const fields = { form, values, errors };

  async function openPreview() {
    const sale = await previewOf(values, draft.photos.photos);
    setPreview(sale);
    if (!sale) {
      showToast(t('posting.preview.notReady'));
    }
  }

  return (
    <PostForm
      title={title}
      draft={draft}
      problems={problems}
      onPreview={openPreview}
      onPublished={onPublished}
    >
      <FormSection number={2} title={t('posting.what.title')}>
        <TitleField {...fields} />
        <View>
          <CategoriesField {...fields} />
          <SuggestedCategories {...fields} />
        </View>
        <PricingNotesField {...fields} />
      </FormSection>
      <FormSection number={3} title={t('posting.when.title')}>
        <DatesField {...fields} />
      </FormSection>
      <FormSection number={4} title={t('posting.where.title')}>
        <AddressFields {...fields} />
        <PinField form={form} {...lookup} />
        <PrivacyFields {...fields} />
      </FormSection>
      {preview && (
        <SalePreview sale={preview} onClose={() => setPreview(null)} />
      )}
    </PostForm>
  );
}
