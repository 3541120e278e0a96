import Checked from '@material-design-icons/svg/filled/check_box.svg';
import Unchecked from '@material-design-icons/svg/filled/check_box_outline_blank.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysLater } from '#domain/date-presets';
import type { DateBlock } from '#domain/sale-dates';
import {
  addDays,
  atTime,
  dayOf,
  daysBetween,
  timeOf,
} from '#domain/wall-clock';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/FieldNote';
import { Icon } from '../../components/Icon';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { Tappable } from '../../components/Tappable';
import { WallClockPicker } from './WallClockPicker';

interface Props {
  index: number;
  block: DateBlock;
  errors: Record<string, string | undefined>;
  onChange: (block: DateBlock) => void;
  onRemove: () => void;
}

export function DateBlockRow({
  index,
  block,
  errors,
  onChange,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const { start, end } = block;
  const number = index + 1;
  const endsLater = dayOf(end) !== dayOf(start);
  const startError = errors[`dates.${index}.start`];
  const endError = errors[`dates.${index}.end`];

  const ending = {
    value: end,
    isInvalid: endError !== undefined,
    onChange: (changed: string) => onChange({ start, end: changed }),
  };
  const endTime = (
    <WallClockPicker
      {...ending}
      part="time"
      label={t('posting.when.end', { number })}
    />
  );
  const toggleEndsLater = () =>
    ending.onChange(atTime(addDays(start, endsLater ? 0 : 1), timeOf(end)));

  return (
    <FieldAnchor name={`dates.${index}.end`}>
      <FieldAnchor name={`dates.${index}.start`} style={styles.pickers}>
        <View style={styles.row}>
          {endsLater && <RowLabel text={t('posting.when.from')} />}
          <WallClockPicker
            part="date"
            label={t('posting.when.day', { number })}
            value={start}
            isInvalid={startError !== undefined}
            onChange={day =>
              onChange(daysLater(block, daysBetween(start, day)))
            }
          />
          <WallClockPicker
            part="time"
            label={t('posting.when.start', { number })}
            value={start}
            isInvalid={startError !== undefined}
            onChange={changed => onChange({ start: changed, end })}
          />
          {!endsLater && endTime}
        </View>
        {endsLater && (
          <View style={styles.row}>
            <RowLabel text={t('posting.when.until')} />
            <WallClockPicker
              {...ending}
              part="date"
              label={t('posting.when.endDay', { number })}
            />
            {endTime}
          </View>
        )}
        <FieldNote error={startError ?? endError} />
      </FieldAnchor>
      <View style={styles.options}>
        <Tappable
          role="checkbox"
          aria-checked={endsLater}
          onPress={toggleEndsLater}
          style={styles.checkbox}
        >
          <Icon
            source={endsLater ? Checked : Unchecked}
            size={20}
            tone={endsLater ? 'brandIcon' : 'muted'}
          />
          <AppText variant="hint" tone="soft">
            {t('posting.when.endsLater')}
          </AppText>
        </Tappable>
        <Button
          variant="link"
          label={t('posting.remove')}
          spokenLabel={t('posting.when.removeNumbered', { number })}
          onPress={onRemove}
        />
      </View>
    </FieldAnchor>
  );
}

function RowLabel({ text }: { text: string }) {
  return (
    <AppText aria-hidden tone="soft" style={styles.rowLabel}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  rowLabel: { minWidth: 40, alignSelf: 'center' },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
