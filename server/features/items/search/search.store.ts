import type { Bounds } from '#domain/bounds';
import type { Category } from '#domain/categories';
import type { Point } from '#domain/geo';
import type { SearchPhrase } from '#domain/item-search';
import { memoize, range } from 'es-toolkit';
import type { Knex } from 'knex';
import { hotQuery } from '../../../platform/database/hot-query';
import type { Position } from '../../../platform/paging';
import { shownToPublic } from '../../../policy/visibility';
import { CARD_COLUMNS, type ItemCardRow } from '../items.store';
import { cellOf, toSpace } from './terms';

/** One look in the index: the nearest matches within a reach, past a position. */
export interface Probe {
  term: string;
  phrase: SearchPhrase | null;
  categories: Category[];
  priceCents: [min: number, max: number];
  centre: Point;
  reachM: number;
  /** Holds the whole circle. */
  bounds: Bounds;
  after: Position;
  limit: number;
}

export interface Match extends ItemCardRow {
  squareMetres: number;
  isPublic: boolean | 0 | 1;
}

/** The lengths of a probe's lists, which are all that its SQL depends on. */
type Shape = [cells: number, categories: number, patterns: number];

const HAS_KEYWORD = "keywords like ? escape '!'";

const escapeLike = (word: string) => word.replace(/[%_!]/g, '!$&');
const wholeWord = (word: string) => `% ${escapeLike(word)} %`;
const startOfWord = (word: string) => `% ${escapeLike(word)}%`;

/** Repeats a value up to a power of two, so that few statements are prepared. */
function padded<Value>(values: Value[]): Value[] {
  const [first] = values;
  if (first === undefined) {
    return [];
  }
  const length = 2 ** Math.ceil(Math.log2(values.length));
  return range(length).map(index => values[index] ?? first);
}

/** The two forms of the last word, then the other words. */
function patternsOf({ stems, last }: SearchPhrase): string[] {
  const others = padded(stems.map(wholeWord));
  return [startOfWord(last.start), wholeWord(last.stem), ...others];
}

function selectCandidates(db: Knex, slot: Knex.Raw, shape: Shape) {
  const [cells, categories, patterns] = shape;
  const slots = (count: number) => range(count).map(() => slot);
  const squareMetres = ['x', 'y', 'z']
    .map(axis => `(${axis} - cast(? as bigint))`)
    .map(difference => `${difference} * ${difference}`)
    .join(' + ');

  const candidates = db
    .select('itemId', db.raw(`${squareMetres} as "squareMetres"`))
    .from({ terms: 'itemTerms' })
    .where('term', slot)
    .whereIn('cell', slots(cells))
    .whereBetween('lng', [slot, slot])
    .whereBetween('priceCents', [slot, slot]);
  if (categories > 0) {
    candidates.whereIn('category', slots(categories));
  }
  if (patterns > 0) {
    candidates.whereRaw(`(${HAS_KEYWORD} or ${HAS_KEYWORD})`);
    range(2, patterns).forEach(() => candidates.whereRaw(HAS_KEYWORD));
  }
  return candidates.as('candidates');
}

/** Cuts to the limit first, so that only those items' rows are read. */
function selectMatches(db: Knex, slot: Knex.Raw, shape: Shape) {
  const nearest = db
    .from(selectCandidates(db, slot, shape))
    .where('squareMetres', '<=', slot)
    .whereRaw('("squareMetres", "itemId") > (?, ?)')
    .orderByRaw('"squareMetres", "itemId" limit cast(? as integer)');
  // As text, since a hot query binds only the values of its call.
  const isPublic = db.select(1).where(shownToPublic('items')).toQuery();

  return db
    .select(...CARD_COLUMNS, 'squareMetres')
    .select(db.raw(`exists (${isPublic}) as "isPublic"`))
    .from(nearest.as('nearest'))
    .join('items', 'items.id', 'nearest.itemId')
    .orderBy(['squareMetres', 'itemId']);
}

const statementFor = memoize(
  (shape: Shape) =>
    hotQuery<Match>(`itemSearch ${shape}`, (db, slot) =>
      selectMatches(db, slot, shape),
    ),
  { getCacheKey: String },
);

export function findMatches(db: Knex, probe: Probe): Promise<Match[]> {
  const { west, south, east, north } = probe.bounds;
  const { x, y, z } = toSpace(probe.centre);
  const cells = padded(range(cellOf(south), cellOf(north) + 1));
  const categories = padded(probe.categories);
  const patterns = probe.phrase ? patternsOf(probe.phrase) : [];

  return statementFor([cells.length, categories.length, patterns.length])(
    db,
    ...[x, x, y, y, z, z],
    ...[probe.term, ...cells, west, east],
    ...[...probe.priceCents, ...categories, ...patterns],
    ...[Math.round(probe.reachM ** 2), ...probe.after, probe.limit],
  );
}
