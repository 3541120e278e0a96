import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DATE_FILTERS } from '#domain/date-filter';
import { RADIUS_KM } from '#domain/limits';
import {
  changeFilters,
  UNFILTERED,
  useFilters,
} from '../../libs/search/filters';
import { Button } from '../Button';
import { CategoryChips } from '../CategoryChips';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { FieldNote } from '../FieldNote';
import { FormLayout } from '../FormLayout';
import { FormTextField } from '../FormTextField';
import { filterFormSchema, toFilterForm } from './filter-form';
import { RadiusField } from './RadiusField';

export function FilterForm({ onApplied }: { onApplied: () => void }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useForm({
    mode: 'onChange',
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFilterForm(useFilters()),
  });
  const categories = useController({ control, name: 'categories' }).field;
  const date = useController({ control, name: 'date' }).field;
  const radius = useController({ control, name: 'radiusKm' }).field;

  const clear = () =>
    reset(toFilterForm({ ...UNFILTERED, radiusKm: RADIUS_KM.default }));
  const apply = handleSubmit(filters => {
    changeFilters(filters);
    onApplied();
  });

  return (
    <FormLayout
      contentContainerStyle={styles.fields}
      footer={
        <View style={styles.row}>
          <Button
            variant="outline"
            label={t('map.filters.reset')}
            onPress={clear}
          />
          <Button
            label={t('map.filters.apply')}
            disabled={Object.keys(formState.errors).length > 0}
            onPress={apply}
            style={styles.fill}
          />
        </View>
      }
    >
      <RadiusField value={radius.value} onChange={radius.onChange} />
      <CategoryChips
        label={t('map.filters.categories')}
        value={categories.value}
        onChange={categories.onChange}
      />
      <ChipGroup exclusive label={t('map.filters.date')}>
        {DATE_FILTERS.map(choice => (
          <Chip
            key={choice}
            exclusive
            label={t(`map.dates.${choice}`)}
            selected={date.value === choice}
            onPress={() => date.onChange(choice)}
          />
        ))}
      </ChipGroup>
      <View style={styles.prices}>
        <View style={styles.row}>
          <FormTextField
            control={control}
            name="minPriceCents"
            alsoChecks="maxPriceCents"
            label={t('map.filters.minPrice')}
            inputMode="decimal"
            style={styles.fill}
          />
          <FormTextField
            control={control}
            name="maxPriceCents"
            label={t('map.filters.maxPrice')}
            inputMode="decimal"
            style={styles.fill}
          />
        </View>
        <FieldNote hint={t('map.filters.priceHint')} />
      </View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: 0 },
  prices: { gap: 6 },
  row: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
});
