import { HOME, uploadPhoto } from './sales';

/** A valid body for `createItem`: at HOME, unless another place is given. */
export async function itemBody(seller, overrides = {}) {
  const hasPlace = overrides.saleId || overrides.postalCode;
  return {
    title: 'Oak side table',
    photos: overrides.photos ?? [await uploadPhoto(seller)],
    priceCents: 2500,
    category: 'furniture',
    condition: 'good',
    ...(!hasPlace && HOME),
    ...overrides,
  };
}

export async function postItem(seller, overrides = {}) {
  return seller.call('createItem', { body: await itemBody(seller, overrides) });
}

export const readItem = (viewer, { id }) =>
  viewer.call('getItem', { params: { id } });

export const changeItem = (seller, { id }, body) =>
  seller.call('changeItem', { params: { id }, body });

/** The titles that a search around HOME finds, nearest first. */
export async function nearbyItemTitles(viewer, query = {}) {
  const page = await viewer.call('listItems', { query: { ...HOME, ...query } });
  return page.results.map(item => item.title);
}

export const save = (viewer, targetType, { id }) =>
  viewer.call('addFavorite', { body: { targetType, targetId: id } });
