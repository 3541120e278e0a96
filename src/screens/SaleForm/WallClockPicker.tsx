import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { MINUTE_MS } from '#domain/units';
import { atTime, timeOf } from '#domain/wall-clock';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { usePalette } from '../../libs/theme/theme';
import { uses24HourClock } from '../../services/locale.service';
import {
  PickerFace,
  pickerWidths,
  readingOf,
  type PickerProps,
} from './PickerFace';

// The system's pickers work in the phone's zone, which may skip an hour that
// the sale's has. So a day is picked at noon, and a time on a day with no change.
const NOON = '12:00';
const PLAIN_DAY = '2025-01-15';

function toPhoneDate({ part, value }: PickerProps): Date {
  const reading =
    part === 'date' ? atTime(value, NOON) : atTime(PLAIN_DAY, timeOf(value));
  return new Date(`${reading}:00`);
}

function fromPhoneDate({ part, value }: PickerProps, picked: Date): string {
  const offsetMs = picked.getTimezoneOffset() * MINUTE_MS;
  const reading = new Date(picked.getTime() - offsetMs).toISOString();
  return part === 'date'
    ? atTime(reading, timeOf(value))
    : atTime(value, timeOf(reading));
}

/** Opens the system's own picker: a dialog on Android, a sheet on iOS. */
export function WallClockPicker(props: PickerProps) {
  const { part, label, onChange } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const close = () => setIsSheetOpen(false);

  const picker = {
    mode: part,
    value: toPhoneDate(props),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(fromPhoneDate(props, picked)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock() });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={readingOf(props)}
        onPress={open}
        style={pickerWidths[part]}
      >
        <PickerFace {...props} />
      </Tappable>
      <Sheet
        visible={isSheetOpen}
        title={t(`posting.when.choose.${part}`)}
        onClose={close}
      >
        <DateTimePicker
          {...picker}
          display={part === 'date' ? 'inline' : 'spinner'}
          accentColor={palette.brandIcon}
          style={styles.picker}
        />
        <Footer>
          <Button label={t('posting.done')} onPress={close} />
        </Footer>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
