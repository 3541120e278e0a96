import Add from '@material-design-icons/svg/filled/add.svg';
import Calendar from '@material-design-icons/svg/outlined/calendar_today.svg';
import { useTranslation } from 'react-i18next';
import {
  comingSaturday,
  datePresets,
  DAYS_IN_WEEK,
  daysLater,
  nextDaySameHours,
} from '#domain/date-presets';
import { SALE_DATES } from '#domain/limits';
import type { DateBlock } from '#domain/sale-dates';
import { wallClockAt, withOffset } from '#domain/wall-clock';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { useNow } from '../../libs/clock/useNow';
import { zoneOf } from '../../libs/posting/sale-values';
import { withZone } from '../../libs/utils/hours.utils';
import { isDeviceTime } from '../../libs/utils/time.utils';
import { DateBlockRow } from './DateBlockRow';
import { formPart } from './form-part';

export const DatesField = formPart(
  ['dates', 'pin'],
  function Dates({ form, values, errors }) {
    const { t } = useTranslation();
    const { dates } = values;
    const timeZone = zoneOf(values);
    const now = wallClockAt(useNow(), timeZone);
    const last = dates[dates.length - 1];
    const setDates = (blocks: DateBlock[]) => form.setValue('dates', blocks);

    if (!last) {
      return (
        <FieldAnchor name="dates">
          <ChipGroup error={errors.dates}>
            {datePresets(now).map(preset => (
              <Chip
                key={preset.name}
                label={t(`posting.when.presets.${preset.name}`)}
                onPress={() => setDates(preset.dates)}
              />
            ))}
            <Chip
              icon={Calendar}
              label={t('posting.when.pick')}
              onPress={() => setDates([comingSaturday(now)])}
            />
          </ChipGroup>
        </FieldAnchor>
      );
    }

    const replace = (index: number, ...blocks: DateBlock[]) =>
      setDates([
        ...dates.slice(0, index),
        ...blocks,
        ...dates.slice(index + 1),
      ]);
    const opening = withOffset(last.start, timeZone);
    const zoneHint = isDeviceTime(opening)
      ? undefined
      : withZone(t('posting.when.zone'), opening, timeZone);

    return (
      <FieldAnchor name="dates">
        {dates.map((block, index) => (
          <DateBlockRow
            key={index}
            index={index}
            block={block}
            errors={errors}
            onChange={changed => replace(index, changed)}
            onRemove={() => replace(index)}
          />
        ))}
        <ChipGroup hint={zoneHint}>
          {dates.length < SALE_DATES.maxBlocks && (
            <>
              <Chip
                icon={Add}
                label={t('posting.when.nextDay')}
                onPress={() => setDates([...dates, nextDaySameHours(last)])}
              />
              <Chip
                icon={Add}
                label={t('posting.when.another')}
                onPress={() =>
                  setDates([...dates, daysLater(last, DAYS_IN_WEEK)])
                }
              />
            </>
          )}
        </ChipGroup>
      </FieldAnchor>
    );
  },
);
