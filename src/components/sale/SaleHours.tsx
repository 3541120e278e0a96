import Clock from '@material-design-icons/svg/outlined/schedule.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateBlock } from '#domain/sale-dates';
import { useNow } from '../../libs/clock/useNow';
import {
  dayOfSaleLine,
  liveHoursLine,
  withZone,
} from '../../libs/utils/hours.utils';
import {
  formatBlock,
  formatDay,
  formatHours,
  isDeviceTime,
} from '../../libs/utils/time.utils';
import type { ShownSale } from '../../types/sale.types';
import { AppText } from '../AppText';
import { FactRow } from '../FactRow';

interface Props {
  sale: ShownSale;
  action?: ReactNode;
}

export function SaleHours({ sale, action }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { status, dates, timeZone } = sale;
  const line = liveHoursLine({ status, dates }, now);
  const progress = dayOfSaleLine(sale, now);
  const label = t('sale.hours.label');
  const foreign = dates.find(({ start }) => !isDeviceTime(start));

  return (
    <FactRow
      icon={Clock}
      label={foreign ? withZone(label, foreign.start, timeZone) : label}
      value={line.text}
      valueTone={line.tone}
    >
      {progress ? <AppText tone="soft">{progress}</AppText> : null}
      {dates.map(block => (
        <BlockLine
          key={block.start}
          block={block}
          isOver={status === 'ended' || Date.parse(block.end) <= now}
        />
      ))}
      {action}
    </FactRow>
  );
}

function BlockLine({ block, isOver }: { block: DateBlock; isOver: boolean }) {
  const { t } = useTranslation();
  const tone = isOver ? 'muted' : 'text';
  const spoken = formatBlock(block);
  return (
    <View
      accessible
      role="group"
      aria-label={isOver ? t('sale.hours.over', { block: spoken }) : spoken}
      style={styles.block}
    >
      <AppText tone={tone} style={isOver && styles.over}>
        {formatDay(block.start)}
      </AppText>
      <AppText tone={tone} style={isOver && styles.over}>
        {formatHours(block)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 2,
  },
  over: { textDecorationLine: 'line-through' },
});
