import type { ItemSearch } from '#domain/api/items';
import type { Page } from '#domain/api/parameters';
import { boundsAround, WHOLE_WORLD, type Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { parseSearch } from '#domain/item-search';
import { MAX_PRICE_CENTS } from '#domain/limits';
import { METRES_PER_KM } from '#domain/units';
import { uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Context } from '../../../platform/context';
import { cutPage, decodeCursor, type Position } from '../../../platform/paging';
import type { Viewer } from '../../../policy/viewer';
import { marksOf } from '../../../policy/viewer-marks';
import { findMatches, type Match, type Probe } from './search.store';
import { EVERY_ITEM, termFor } from './terms';

/** In a city a page lies close by, so the search starts small and widens. */
const FIRST_STEP_M = { everyItem: 1250, oneTerm: 5000 };
const WIDENING = 3;

/** A circle bulges a little beyond the box of its centre's latitude. */
const BOX_MARGIN = 1.01;
const POLAR_LATITUDE = 85;

const BEFORE_ALL: Position = [-1, '00000000-0000-0000-0000-000000000000'];

const positionOf = (match: Match): Position => [match.squareMetres, match.id];

/** Across the date line or near a pole, it takes in every longitude. */
function boxAround(centre: Point, metres: number): Bounds {
  const box = boundsAround(centre, metres * BOX_MARGIN);
  const { west, east } = WHOLE_WORLD;
  const isPolar = Math.abs(centre.lat) > POLAR_LATITUDE;
  const wraps = isPolar || box.west === west || box.east === east;
  return wraps ? { ...box, west, east } : box;
}

/** Each probe goes on from the last, until enough are shown or none is left. */
async function findNearest(
  db: Knex,
  wanted: Omit<Probe, 'bounds'>,
  isShown: (match: Match) => boolean,
): Promise<Match[]> {
  const shown: Match[] = [];
  let { after } = wanted;
  let step = FIRST_STEP_M[wanted.term === EVERY_ITEM ? 'everyItem' : 'oneTerm'];
  const startM = Math.sqrt(Math.max(after[0], 0));

  while (shown.length < wanted.limit) {
    const reachM = Math.min(startM + step, wanted.reachM);
    const bounds = boxAround(wanted.centre, reachM);
    const matches = await findMatches(db, { ...wanted, reachM, bounds, after });
    shown.push(...matches.filter(isShown));

    const furthest = matches.at(-1);
    after = furthest ? positionOf(furthest) : after;
    if (matches.length < wanted.limit) {
      if (reachM === wanted.reachM) {
        break;
      }
      step *= WIDENING;
    }
  }
  return shown;
}

export async function searchItems(
  context: Context,
  viewer: Viewer,
  search: ItemSearch,
): Promise<Page<Match>> {
  const after = search.cursor ? decodeCursor(search.cursor) : BEFORE_ALL;
  const phrase = search.q ? parseSearch(search.q) : null;
  if (search.q && !phrase) {
    return { results: [], next: null };
  }

  const { blockedUsers } = await marksOf(context, viewer);
  const matches = await findNearest(
    context.db,
    {
      term: phrase ? termFor(phrase) : EVERY_ITEM,
      phrase,
      categories: uniq(search.category ?? []),
      priceCents: [search.minPrice ?? 0, search.maxPrice ?? MAX_PRICE_CENTS],
      centre: search,
      reachM: search.radius * METRES_PER_KM,
      after,
      limit: search.limit + 1,
    },
    match => Boolean(match.isPublic) && !blockedUsers.has(match.sellerId),
  );
  return cutPage(matches, search.limit, positionOf);
}
