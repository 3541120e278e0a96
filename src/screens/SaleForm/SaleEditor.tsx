import { useTranslation } from 'react-i18next';
import { PostForm } from '../../components/posting/PostForm';
import { useNow } from '../../libs/clock/useNow';
import type { DraftStart } from '../../libs/posting/draft';
import { salePosts } from '../../libs/posting/sale-posts';
import { findSaleProblems } from '../../libs/posting/sale-problems';
import type { SaleValues } from '../../libs/posting/sale-values';
import { useAddressLookup } from '../../libs/posting/useAddressLookup';
import { useDraftForm } from '../../libs/posting/useDraftForm';
import { FormSection } from '../../components/posting/FormSection';
import { AddressFields } from './AddressFields';
import { DatesField } from './DatesField';
import { DescriptionFields } from './DescriptionFields';
import { PinField } from './PinField';
import { PrivacyFields } from './PrivacyFields';

interface Props {
  title: string;
  start: DraftStart<SaleValues>;
  onPublished: (saleId: string) => void;
}

export function SaleEditor({ title, start, onPublished }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const draft = useDraftForm(salePosts, start);
  const { form, values, original } = draft;
  const lookup = useAddressLookup(form, values);
  const problems = findSaleProblems(values, { now, original, lookup });
  const fields = {
    form,
    values,
    errorAt: (field: string) => draft.errorAt(field, problems),
  };

  return (
    <PostForm
      title={title}
      draft={draft}
      problems={problems}
      onPublished={onPublished}
    >
      <FormSection number={2} title={t('posting.what.title')}>
        <DescriptionFields {...fields} />
      </FormSection>
      <FormSection number={3} title={t('posting.when.title')}>
        <DatesField {...fields} />
      </FormSection>
      <FormSection number={4} title={t('posting.where.title')}>
        <AddressFields {...fields} />
        <PinField {...fields} lookup={lookup} />
        <PrivacyFields {...fields} />
      </FormSection>
    </PostForm>
  );
}
