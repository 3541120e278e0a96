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
import { maskingHint } from '../../libs/posting/masking-hint';
import { pricingPhrases } from '../../libs/utils/pricing-notes.utils';
import { formPart } from './form-part';

export const TitleField = formPart(
  ['title'],
  function Title({ form, values, errors }) {
    const { t } = useTranslation();
    return (
      <FieldAnchor name="title">
        <FormTextField
          control={form.control}
          name="title"
          label={t('posting.what.saleTitle')}
          placeholder={t('posting.what.titleExample')}
          maxCharacters={TEXT_LENGTH.title.max}
          enterKeyHint="done"
          hint={maskingHint(values.title)}
          error={errors.title}
        />
      </FieldAnchor>
    );
  },
);

export const CategoriesField = formPart(
  ['categories'],
  function Categories({ form, values, errors }) {
    const { t } = useTranslation();
    return (
      <FieldAnchor name="categories">
        <CategoryChips
          label={t('posting.what.categories')}
          value={values.categories}
          error={errors.categories}
          onChange={chosen => form.setValue('categories', chosen)}
        />
      </FieldAnchor>
    );
  },
);

export const SuggestedCategories = formPart(
  ['title', 'pricingNotes', 'categories'],
  function Suggestions({ form, values }) {
    const { t } = useTranslation();
    const { title, pricingNotes, categories } = values;
    const suggested = difference(
      suggestCategories(`${title} ${pricingNotes}`),
      categories,
    );
    if (suggested.length === 0) {
      return null;
    }
    return (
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
    );
  },
);

export const PricingNotesField = formPart(
  ['pricingNotes'],
  function PricingNotes({ form, values, errors }) {
    const { t } = useTranslation();
    const notes = values.pricingNotes;
    const unused = pricingPhrases().filter(
      phrase => !notes.toLowerCase().includes(phrase.toLowerCase()),
    );
    const append = (phrase: string) =>
      form.setValue(
        'pricingNotes',
        `${notes.trimEnd()}\n${phrase}`.trimStart(),
      );

    return (
      <FieldAnchor name="pricingNotes" style={styles.notes}>
        <FormTextField
          multiline
          control={form.control}
          name="pricingNotes"
          label={t('posting.what.notes')}
          placeholder={t('posting.what.notesExample')}
          maxCharacters={TEXT_LENGTH.pricingNotes.max}
          hint={maskingHint(notes)}
          error={errors.pricingNotes}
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
  },
);

const styles = StyleSheet.create({
  notes: { gap: 4 },
  lead: { alignSelf: 'center' },
});
