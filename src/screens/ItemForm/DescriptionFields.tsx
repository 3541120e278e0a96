import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '#domain/categories';
import { CONDITIONS } from '#domain/item';
import { TEXT_LENGTH } from '#domain/limits';
import { FormTextField } from '../../components/FormTextField';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import type { ItemValues } from '../../libs/items/item-values';
import { maskingHint } from '../../libs/posting/masking-hint';
import type { FieldProps } from './field-props';
import { SelectField } from './SelectField';

export const TitleField = memo(function Title({
  form,
  title,
  error,
}: FieldProps & Pick<ItemValues, 'title'>) {
  const { t } = useTranslation();
  return (
    <FieldAnchor name="title">
      <FormTextField
        control={form.control}
        name="title"
        label={t('market.form.title')}
        placeholder={t('market.form.titleExample')}
        maxCharacters={TEXT_LENGTH.title.max}
        hint={maskingHint(title)}
        error={error}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
      />
    </FieldAnchor>
  );
});

export const PriceField = memo(function Price({ form, error }: FieldProps) {
  const { t } = useTranslation();
  return (
    <FieldAnchor name="price">
      <FormTextField
        control={form.control}
        name="price"
        label={t('market.item.price')}
        hint={t('market.form.priceHint')}
        error={error}
        inputMode="decimal"
        enterKeyHint="done"
      />
    </FieldAnchor>
  );
});

export const CategoryField = memo(function Category({
  form,
  category,
  error,
}: FieldProps & Pick<ItemValues, 'category'>) {
  const { t } = useTranslation();
  return (
    <FieldAnchor name="category">
      <SelectField
        label={t('market.form.category')}
        emptyLabel={t('market.form.choose')}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`common.categories.${value}`),
        }))}
        value={category}
        error={error}
        onChange={chosen => form.setValue('category', chosen)}
      />
    </FieldAnchor>
  );
});

export const ConditionField = memo(function Condition({
  form,
  condition,
  error,
}: FieldProps & Pick<ItemValues, 'condition'>) {
  const { t } = useTranslation();
  return (
    <FieldAnchor name="condition">
      <SelectField
        label={t('market.item.condition')}
        emptyLabel={t('market.form.choose')}
        options={CONDITIONS.map(value => ({
          value,
          label: t(`market.conditions.${value}`),
        }))}
        value={condition}
        error={error}
        onChange={chosen => form.setValue('condition', chosen)}
      />
    </FieldAnchor>
  );
});
