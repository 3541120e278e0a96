import { EARTH_RADIUS_M, toRadians, type Point } from '#domain/geo';
import { pointOfItem } from '#domain/item';
import { keywordsOf, type SearchPhrase } from '#domain/item-search';
import { maxBy, uniq } from 'es-toolkit';
import type { ItemRow, ItemTermRow } from '../../../platform/tables/items';

/** Short, so that a half-typed word has the term of the whole one. */
const TERM_LENGTH = 3;
/** A cell is about two kilometres from south to north. */
const CELLS_PER_DEGREE = 50;
/** More than a real title needs, and fits PostgreSQL's limit on an index entry. */
const MAX_KEYWORDS_LENGTH = 600;

export const EVERY_ITEM = '';

const termOf = (keyword: string) => keyword.slice(0, TERM_LENGTH);
/** The term for a word that has only just been begun. */
const initialOf = (keyword: string) => keyword.charAt(0);

export const cellOf = (lat: number) => Math.floor(lat * CELLS_PER_DEGREE);

/**
 * A point in whole metres from the centre of the Earth. Distances between these
 * need only integer arithmetic, so both databases put items in the same order.
 */
export function toSpace({ lat, lng }: Point) {
  const fromAxis = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return {
    x: Math.round(fromAxis * Math.cos(toRadians(lng))),
    y: Math.round(fromAxis * Math.sin(toRadians(lng))),
    z: Math.round(EARTH_RADIUS_M * Math.sin(toRadians(lat))),
  };
}

export function termRowsOf(item: ItemRow): ItemTermRow[] {
  const text = keywordsOf(item.title).join(' ').slice(0, MAX_KEYWORDS_LENGTH);
  const keywords = text.split(' ');
  const entry = {
    cell: cellOf(item.blurLat),
    lng: item.blurLng,
    ...toSpace(pointOfItem(item)),
    priceCents: item.priceCents,
    category: item.category,
    keywords: ` ${text} `,
    itemId: item.id,
  };
  const terms = uniq([
    EVERY_ITEM,
    ...keywords.map(initialOf),
    ...keywords.map(termOf),
  ]);
  return terms.map(term => ({ term, ...entry }));
}

/** A term that every match has. The longest word is likely to be the rarest. */
export function termFor({ stems, last }: SearchPhrase): string {
  const hasOneTerm =
    last.start.length >= TERM_LENGTH &&
    termOf(last.start) === termOf(last.stem);
  const lastWord = hasOneTerm ? last.stem : initialOf(last.stem);
  return termOf(maxBy([lastWord, ...stems], word => word.length));
}
