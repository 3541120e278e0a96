import type { Category } from '#domain/categories';
import type { Point } from '#domain/geo';
import type { PhotoDetails } from '#domain/photo';
import type { DateChange } from '#domain/rescheduling';
import type { Span } from '#domain/sale-dates';
import type { Knex } from 'knex';
import type { Moderation } from './safety';

export interface SaleRow {
  id: string;
  sellerId: string;
  title: string;
  photos: [PhotoDetails, ...PhotoDetails[]];
  categories: Category[];
  pricingNotes: string;
  dates: Span[];
  dateChange: DateChange | null;
  /** The most blocks it has had while published, so the most events in a calendar. */
  mostBlocks: number;
  endsAt: number;
  timeZone: string;
  street: string;
  postalCode: string;
  exactLat: number;
  exactLng: number;
  pinApproximate: boolean;
  blurLat: number;
  blurLng: number;
  /** Of the blurred point. */
  town: string;
  /** The seller's switch. `revealAt` overrides it once that time has come. */
  addressBlurred: boolean;
  revealAt: number | null;
  status: 'draft' | 'active' | 'ended';
  moderation: Moderation;
  createdAt: number;
  updatedAt: number;
}

type JsonColumn = 'photos' | 'categories' | 'dates' | 'dateChange';

/** JSON columns are written as text and read back parsed. */
export type EncodedSaleRow = Omit<SaleRow, JsonColumn> &
  Record<JsonColumn, string | null>;

declare module 'knex/types/tables' {
  interface Tables {
    postIds: { id: string };
    sales: Knex.CompositeTableType<SaleRow, EncodedSaleRow>;
    saleRevisions: { saleId: string; revision: number };
    blurredPoints: Point & { sellerId: string; position: number };
    addressGrants: { saleId: string; userId: string };
    openedSales: { userId: string; saleId: string; publishedAt: number };
  }
}
