import Add from '@material-design-icons/svg/filled/add.svg';
import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { suggestCategories } from '#domain/category-suggestions';
import { TEXT_LENGTH } from '#domain/limits';
import { AppText } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { pricingPhrases } from '../../libs/utils/pricing-notes.utils';
import type { FieldProps } from './field-props';

export function DescriptionFields(props: FieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <FieldAnchor name="title">
        <FormTextField
          control={props.form.control}
          name="title"
          label={t('posting.what.saleTitle')}
          placeholder={t('posting.what.titleExample')}
          maxCharacters={TEXT_LENGTH.title.max}
          enterKeyHint="done"
          error={props.errorAt('title')}
        />
      </FieldAnchor>
      <Categories {...props} />
      <PricingNotes {...props} />
    </>
  );
}

function Categories({ form, values, errorAt }: FieldProps) {
  const { t } = useTranslation();
  const { title, pricingNotes, categories } = values;
  const suggested = difference(
    suggestCategories(`${title} ${pricingNotes}`),
    categories,
  );

  return (
    <FieldAnchor name="categories" style={styles.field}>
      <CategoryChips
        label={t('posting.what.categories')}
        value={categories}
        error={errorAt('categories')}
        onChange={chosen => form.setValue('categories', chosen)}
      />
      {suggested.length > 0 && (
        <ChipGroup>
          <AppText variant="hintStrong" tone="brandText" style={styles.lead}>
            {t('posting.what.suggested')}
          </AppText>
          {suggested.map(category => {
            const name = t(`common.categories.${category}`);
            return (
              <Chip
                key={category}
                icon={Add}
                iconTone="brandIcon"
                label={name}
                spokenLabel={t('posting.what.addSuggested', { name })}
                onPress={() =>
                  form.setValue('categories', [...categories, category])
                }
              />
            );
          })}
        </ChipGroup>
      )}
    </FieldAnchor>
  );
}

function PricingNotes({ form, values, errorAt }: FieldProps) {
  const { t } = useTranslation();
  const notes = values.pricingNotes;
  const unused = pricingPhrases().filter(
    phrase => !notes.toLowerCase().includes(phrase.toLowerCase()),
  );
  const append = (phrase: string) =>
    form.setValue('pricingNotes', `${notes.trimEnd()}\n${phrase}`.trimStart());

  return (
    <FieldAnchor name="pricingNotes" style={styles.field}>
      <FormTextField
        multiline
        control={form.control}
        name="pricingNotes"
        label={t('posting.what.notes')}
        placeholder={t('posting.what.notesExample')}
        maxCharacters={TEXT_LENGTH.pricingNotes.max}
        error={errorAt('pricingNotes')}
      />
      <ChipGroup>
        {unused.map(phrase => (
          <Chip
            key={phrase}
            icon={Add}
            label={phrase}
            onPress={() => append(phrase)}
          />
        ))}
      </ChipGroup>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  lead: { alignSelf: 'center' },
});
