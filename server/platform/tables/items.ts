import type { Category } from '#domain/categories';
import type { Condition } from '#domain/item';
import type { Cover, PhotoDetails } from '#domain/photo';
import type { Knex } from 'knex';
import type { Moderation } from './safety';

/** The postal code or location fix that placed an item is not kept. */
export interface ItemRow {
  id: string;
  sellerId: string;
  saleId: string | null;
  title: string;
  photos: [PhotoDetails, ...PhotoDetails[]];
  /** Of the first photo, so that a list need not read them all. */
  cover: Cover;
  priceCents: number;
  currency: string;
  category: Category;
  condition: Condition;
  pickupNotes: string;
  blurLat: number;
  blurLng: number;
  /** Of the blurred point. */
  town: string;
  status: 'active' | 'sold';
  moderation: Moderation;
  createdAt: number;
}

/** One way to find an unsold item, with all that a search tests. */
export interface ItemTermRow extends Pick<ItemRow, 'priceCents' | 'category'> {
  /** A keyword's first letter, or first three. All items have the empty term. */
  term: string;
  /** A band of latitude. */
  cell: number;
  lng: number;
  /** Metres from the centre of the Earth. */
  x: number;
  y: number;
  z: number;
  /** Each with a space on both sides. */
  keywords: string;
  itemId: string;
}

type JsonColumn = 'photos' | 'cover';
type EncodedItemRow = Omit<ItemRow, JsonColumn> & Record<JsonColumn, string>;

declare module 'knex/types/tables' {
  interface Tables {
    items: Knex.CompositeTableType<ItemRow, EncodedItemRow>;
    itemTerms: ItemTermRow;
  }
}
