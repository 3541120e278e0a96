import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '#domain/categories';
import { CONDITIONS } from '#domain/item';
import { TEXT_LENGTH } from '#domain/limits';
import { FormTextField } from '../../components/FormTextField';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import type { FieldProps } from './field-props';
import { SelectField } from './SelectField';

export function DescriptionFields({ form, values, errorAt }: FieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <FieldAnchor name="title">
        <FormTextField
          control={form.control}
          name="title"
          label={t('market.form.title')}
          placeholder={t('market.form.titleExample')}
          maxCharacters={TEXT_LENGTH.title.max}
          error={errorAt('title')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('price')}
        />
      </FieldAnchor>
      <FieldAnchor name="price">
        <FormTextField
          control={form.control}
          name="price"
          label={t('market.item.price')}
          hint={t('market.form.priceHint')}
          error={errorAt('price')}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </FieldAnchor>
      <FieldAnchor name="category">
        <SelectField
          label={t('market.form.category')}
          emptyLabel={t('market.form.choose')}
          options={CATEGORIES.map(value => ({
            value,
            label: t(`common.categories.${value}`),
          }))}
          value={values.category}
          error={errorAt('category')}
          onChange={category => form.setValue('category', category)}
        />
      </FieldAnchor>
      <FieldAnchor name="condition">
        <SelectField
          label={t('market.item.condition')}
          emptyLabel={t('market.form.choose')}
          options={CONDITIONS.map(value => ({
            value,
            label: t(`market.conditions.${value}`),
          }))}
          value={values.condition}
          error={errorAt('condition')}
          onChange={condition => form.setValue('condition', condition)}
        />
      </FieldAnchor>
    </>
  );
}
