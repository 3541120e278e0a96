import type { Category } from '#domain/categories';
import type { Point } from '#domain/geo';
import type { Span } from '#domain/sale-dates';
import { publicPointOf } from '#domain/sale-state';
import { LRUCache } from 'lru-cache';
import type { SaleRow } from '../../../platform/tables/sales';
import { toPublicCard } from '../sale.view';
import { toJsonFields } from './encoded-cards';

const MAX_SHARED_VALUES = 10_000;

interface Schedule {
  dates: Span[];
  endsAt: number;
  cardFields: Buffer;
}

/** An unfinished sale as the public sees it, at its public point. */
export interface LiveSale extends Point {
  id: string;
  sellerId: string;
  addressBlurred: boolean;
  categories: Category[];
  createdAt: number;
  schedule: Schedule;
  /** All but the schedule's, and a viewer's marks. */
  cardFields: Buffer;
}

/** Makes one value for each key, which must say all that the value depends on. */
function sharing<Value extends object>() {
  const values = new LRUCache<string, Value>({ max: MAX_SHARED_VALUES });
  return (key: string, make: () => Value) => {
    const value = values.get(key) ?? make();
    values.set(key, value);
    return value;
  };
}

// Thousands of sales run from eight to one on the same Saturday.
const shareSchedule = sharing<Schedule>();
const shareCategories = sharing<Category[]>();

export function toLiveSale(sale: SaleRow, now: number): LiveSale {
  const card = toPublicCard(sale, now);
  const { lat, lng } = publicPointOf(card);
  const { status, dates, dateChange, revealAt, timeZone, ...own } = card;
  const when = toJsonFields({ status, dates, dateChange, revealAt, timeZone });
  return {
    id: sale.id,
    sellerId: sale.sellerId,
    lat,
    lng,
    addressBlurred: card.addressBlurred,
    categories: shareCategories(sale.categories.join(), () => sale.categories),
    createdAt: sale.createdAt,
    schedule: shareSchedule(when + JSON.stringify(sale.dates), () => ({
      dates: sale.dates,
      endsAt: sale.endsAt,
      cardFields: Buffer.from(when),
    })),
    cardFields: Buffer.from(toJsonFields(own)),
  };
}
