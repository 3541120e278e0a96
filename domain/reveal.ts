import type { SaleCard } from './sale';
import { firstStartOf, toSpan, type DateBlock } from './sale-dates';
import { HOUR_MS } from './units';
import { addDays, atTime, wallClockAt } from './wall-clock';

export const REVEAL_CHOICES = [
  'manual',
  'eveningBefore',
  'hourBefore',
  'opening',
] as const;

export type RevealChoice = (typeof REVEAL_CHOICES)[number];

const EVENING = '18:00';

/** On the sale's wall clock. Null while the choice gives no time. */
export function revealTimeOf(
  choice: RevealChoice,
  dates: readonly DateBlock[],
  timeZone: string,
): string | null {
  if (choice === 'manual' || dates.length === 0) {
    return null;
  }
  const opening = firstStartOf(dates.map(block => toSpan(block, timeZone)));
  switch (choice) {
    case 'eveningBefore':
      return atTime(addDays(wallClockAt(opening, timeZone), -1), EVENING);
    case 'hourBefore':
      return wallClockAt(opening - HOUR_MS, timeZone);
    case 'opening':
      return wallClockAt(opening, timeZone);
  }
}

/** When to remind a seller whose sale would open with its address hidden. */
export function reminderTimeOf(
  sale: Pick<SaleCard, 'status' | 'dates' | 'addressBlurred' | 'revealAt'>,
  now: number,
): number | undefined {
  if (sale.status !== 'active' || !sale.addressBlurred || sale.revealAt) {
    return undefined;
  }
  return sale.dates
    .map(block => Date.parse(block.start) - HOUR_MS)
    .find(time => time > now);
}
