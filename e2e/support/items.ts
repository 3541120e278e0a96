import { postItem } from '../../server/testing/items';
import { TOWN_CENTRE } from '../../server/testing/town';
import { field } from './controls';
import { addPhotos, photoFiles } from './sale-form';

/** Lists an item near where the browsers are. */
export const postItemInTown = (seller, overrides = {}) =>
  postItem(seller, { ...TOWN_CENTRE, ...overrides });

export const itemTile = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title} · (\\$|Free)`) });

export const itemTiles = page => itemTile(page, '.+');

export const choose = (page, name, label) =>
  page.getByRole('combobox', { name }).selectOption({ label });

/** Fills in all of the Item form but the place. */
export async function describeLamp(page) {
  await addPhotos(page, photoFiles(64));
  await field(page, 'Title').fill('Brass lamp');
  await field(page, 'Price').fill('12,50');
  await choose(page, 'Category', 'Home');
  await choose(page, 'Condition', 'Fair');
}
