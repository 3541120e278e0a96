import { salePagePath } from '#domain/api/share';
import { addressOf } from '#domain/trip';
import { SECOND_MS } from '#domain/units';
import ical, { ICalEventStatus } from 'ical-generator';
import type { SharedSale } from './shared-sale';

const BLURRED_NOTE =
  'The address is not public yet. Check the link on the day.';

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

  const events = sale.dates.map(({ start, end }, index) => ({
    // With the same id and a higher sequence, adding it again moves the event.
    id: `${sale.id}-${index + 1}`,
    sequence: Math.ceil(editedAfterMs / SECOND_MS),
    stamp: new Date(sale.updatedAt),
    start: new Date(start),
    end: new Date(end),
    status:
      isOver && Date.parse(start) > sale.updatedAt
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
    summary: sale.title,
    location: address ?? (sale.town || null),
    description: description.filter(Boolean).join('\n\n'),
    url,
  }));

  const prodId = { company: 'Yard Sale', product: 'Yard Sale' };
  return `${ical({ prodId, events })}\r\n`;
}
