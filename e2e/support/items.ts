import { postItem } from '../../server/testing/items';
import { TOWN_CENTRE } from '../../server/testing/town';

/** Lists an item near where the browsers are. */
export const postItemInTown = (seller, overrides = {}) =>
  postItem(seller, { ...TOWN_CENTRE, ...overrides });

export const itemTile = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title} · (\\$|Free)`) });

export const itemTiles = page => itemTile(page, '.+');
