import type { Point } from '#domain/geo';
import type { ItemPlace } from '#domain/item-input';
import type { Context } from '../../platform/context';
import { invalid, Refusal } from '../../platform/errors';
import type { ItemRow } from '../../platform/tables/items';
import type { SaleRow } from '../../platform/tables/sales';
import { blurredPointFor } from '../../policy/blurred-point';
import { geocode } from '../geo/geocoding.service';
import { townAt } from '../geo/places.service';
import { lockSale } from '../sales/sales.store';

type PublicPlace = Pick<ItemRow, 'saleId' | 'blurLat' | 'blurLng' | 'town'>;

/** Where the seller says that an item is: at a sale, or at a private point. */
type Whereabouts = { saleId: string } | Point;

/** May ask another server, so it runs before the transaction does. */
export async function findWhereabouts(
  context: Context,
  { saleId, lat, lng, postalCode }: ItemPlace,
): Promise<Whereabouts | null> {
  if (saleId) {
    return { saleId };
  }
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  if (lat !== undefined || lng !== undefined) {
    const missing = lat === undefined ? 'lat' : 'lng';
    throw invalid({ [missing]: 'Give both lat and lng.' });
  }
  return postalCode ? centreOfPostalCode(context, postalCode) : null;
}

async function centreOfPostalCode(context: Context, postalCode: string) {
  try {
    return await geocode(context, { postalCode, street: '' });
  } catch (error) {
    // The geocoder's 404 would here mean that the item is gone.
    const fields = error instanceof Refusal && error.fields;
    throw fields ? invalid(fields) : error;
  }
}

/** The blurred point even of a revealed sale, since the item outlives it. */
export function placeAtSale(sale: SaleRow): PublicPlace {
  const { id: saleId, blurLat, blurLng, town } = sale;
  return { saleId, blurLat, blurLng, town };
}

export async function placeItem(
  context: Context,
  sellerId: string,
  whereabouts: Whereabouts,
): Promise<PublicPlace> {
  const { db } = context;
  if ('saleId' in whereabouts) {
    const sale = await lockSale(db, whereabouts.saleId);
    if (sale?.sellerId !== sellerId) {
      throw invalid({ saleId: 'Choose one of your own sales.' });
    }
    return placeAtSale(sale);
  }
  const blurred = await blurredPointFor(db, sellerId, whereabouts, 'item');
  return {
    saleId: null,
    blurLat: blurred.lat,
    blurLng: blurred.lng,
    town: await townAt(context, blurred),
  };
}
