import Dot from '@material-design-icons/svg/filled/fiber_manual_record.svg';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { SalePin } from '#domain/sale';
import { Chip } from '../../components/Chip';
import { FilterChip } from '../../components/search/FilterChip';
import { useNewCount } from '../../libs/new-sales/useNewCount';
import { changeFilters, useFilters } from '../../libs/search/filters';
import { SPACE, TOUCH_TARGET } from '../../libs/theme/measures';
import { PlaceChip } from './PlaceChip';

const PADDING = 8;
export const QUICK_FILTERS_HEIGHT = TOUCH_TARGET + 2 * PADDING;

const DATES = ['today', 'weekend'] as const;

interface Props {
  pins: SalePin[];
  onlyNew: boolean;
  onOnlyNewChange: (onlyNew: boolean) => void;
}

export function QuickFilters({ pins, onlyNew, onOnlyNewChange }: Props) {
  const { t } = useTranslation();
  const { date } = useFilters();
  const count = useNewCount(pins);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <FilterChip overMap />
      {(count > 0 || onlyNew) && (
        <Chip
          floating
          icon={Dot}
          iconTone="fresh"
          label={t('map.newCount', { count })}
          selected={onlyNew}
          onPress={() => onOnlyNewChange(!onlyNew)}
        />
      )}
      {DATES.map(choice => (
        <Chip
          key={choice}
          floating
          label={t(`map.dates.${choice}`)}
          selected={date === choice}
          onPress={() =>
            changeFilters({ date: date === choice ? 'any' : choice })
          }
        />
      ))}
      <PlaceChip />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  chips: { gap: 8, paddingHorizontal: SPACE.list, paddingVertical: PADDING },
});
