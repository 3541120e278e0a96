import Plus from '@material-design-icons/svg/outlined/add_circle_outline.svg';
import Minus from '@material-design-icons/svg/outlined/remove_circle_outline.svg';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS_KM } from '#domain/limits';
import { RADIUS_STEPS_KM } from '../../libs/search/filters';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';

interface Props {
  value: number;
  onChange: (km: number) => void;
}

export function RadiusField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const step = (km: number) =>
    onChange(clamp(value + km, RADIUS_KM.min, RADIUS_KM.max));
  return (
    <View>
      <View style={styles.row}>
        <AppText style={styles.label}>{t('map.filters.radius')}</AppText>
        <IconButton
          icon={Minus}
          label={t('map.filters.narrower')}
          disabled={value <= RADIUS_KM.min}
          onPress={() => step(-1)}
        />
        <AppText
          aria-live="polite"
          variant="calloutStrong"
          align="center"
          style={styles.value}
        >
          {t('common.travel.km', { km: value })}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('map.filters.wider')}
          disabled={value >= RADIUS_KM.max}
          onPress={() => step(1)}
        />
      </View>
      <ChipGroup exclusive>
        {RADIUS_STEPS_KM.map(km => (
          <Chip
            key={km}
            exclusive
            label={String(km)}
            spokenLabel={t('common.travel.km', { km })}
            selected={km === value}
            onPress={() => onChange(km)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  label: { flex: 1 },
  value: { minWidth: 52 },
});
