import { salePagePath } from '#domain/api/share';
import { addressOf } from '#domain/trip';
import { SECOND_MS } from '#domain/units';
import { range } from 'es-toolkit';
import ical, { ICalEventStatus } from 'ical-generator';
import type { SharedSale } from './shared-sale';

const BLURRED_NOTE =
  'The address is not public yet. Check the link on the day.';

/** A calendar keeps an event that a file leaves out, so spare ones are cancelled. */
function blocksOf({
  dates,
  dateChange,
  mostBlocks,
  status,
  updatedAt,
}: SharedSale) {
  const dropped = dateChange?.was ?? dates;
  const spare = range(mostBlocks - dates.length).flatMap(
    index => dropped[index % dropped.length] ?? [],
  );
  return [
    ...dates.map(block => ({
      ...block,
      isCancelled: status === 'ended' && Date.parse(block.start) > updatedAt,
    })),
    ...spare.map(block => ({ ...block, isCancelled: true })),
  ];
}

export function writeCalendar(sale: SharedSale, origin: string): string {
  const url = origin + salePagePath(sale.id);
  const address = addressOf(sale);
  const isOver = sale.status === 'ended';
  const description = [
    sale.pricingNotes,
    !address && !isOver && BLURRED_NOTE,
    url,
  ];
  const editedAfterMs = sale.updatedAt - Date.parse(sale.createdAt);

  const events = blocksOf(sale).map(({ start, end, isCancelled }, index) => ({
    // With the same id and a higher sequence, adding it again moves the event.
    id: `${sale.id}-${index + 1}`,
    sequence: Math.ceil(editedAfterMs / SECOND_MS),
    stamp: new Date(sale.updatedAt),
    start: new Date(start),
    end: new Date(end),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: sale.title,
    location: address ?? (sale.town || null),
    description: description.filter(Boolean).join('\n\n'),
    url,
  }));

  const prodId = { company: 'Yard Sale', product: 'Yard Sale' };
  return `${ical({ prodId, events })}\r\n`;
}
