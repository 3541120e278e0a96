import { compact, sortBy } from 'es-toolkit';
import type { Pin } from '#domain/address-pin';
import { maskContacts } from '#domain/contact-masking';
import { toTimestamp } from '#domain/fields';
import { movePoint } from '#domain/geo';
import { BLUR_METRES } from '#domain/limits';
import type { SaleLocation } from '#domain/sale';
import { cleanLine, cleanParagraphs } from '#domain/text';
import { withOffset } from '#domain/wall-clock';
import { keptPhotoUri } from '../../services/photo-files.service';
import type { ShownSale } from '../../types/sale.types';
import { serverNow } from '../clock/server-clock';
import { t } from '../i18n/i18n';
import { currentUser } from '../session/session';
import type { DraftPhoto } from './draft';
import { revealAtOf, zoneOf, type SaleValues } from './sale-values';

/** Only the server rolls the real blurred point. */
const SAMPLE_BLUR_BEARING = 50;

function strangersViewOf(pin: Pin, values: SaleValues): SaleLocation {
  const { addressBlurred, street, postalCode } = values;
  const blurred = movePoint(pin, BLUR_METRES.roll.min, SAMPLE_BLUR_BEARING);
  const exact = {
    street,
    postalCode,
    exactLat: pin.lat,
    exactLng: pin.lng,
    pinApproximate: pin.isApproximate,
  };
  return {
    addressBlurred,
    blurLat: blurred.lat,
    blurLng: blurred.lng,
    town: pin.locality?.town ?? '',
    timeZone: zoneOf(values),
    ...(!addressBlurred && exact),
  };
}

/** A draft as a stranger would see it, or null while there is too little. */
export async function previewOf(
  values: SaleValues,
  photos: DraftPhoto[],
): Promise<ShownSale | null> {
  const uris = await Promise.all(
    photos.map(({ url, file }) => url ?? (file && keptPhotoUri(file))),
  );
  const photoDetails = compact(uris).map(url => ({ url }));
  const [cover] = photoDetails;
  const dates = values.dates.filter(({ start, end }) => start < end);
  if (!cover || !values.pin || dates.length === 0) {
    return null;
  }

  const atSale = (time: string) => withOffset(time, zoneOf(values));
  const revealAt = values.addressBlurred && revealAtOf(values);
  return {
    title:
      maskContacts(cleanLine(values.title)).text ||
      t('posting.drafts.untitled'),
    pricingNotes: maskContacts(cleanParagraphs(values.pricingNotes)).text,
    categories: values.categories,
    status: 'active',
    createdAt: toTimestamp(serverNow()),
    cover,
    photoDetails,
    photoCount: photoDetails.length,
    dates: sortBy(dates, ['start']).map(({ start, end }) => ({
      start: atSale(start),
      end: atSale(end),
    })),
    dateChange: null,
    revealAt: revealAt ? atSale(revealAt) : null,
    seller: currentUser() ?? undefined,
    ...strangersViewOf(values.pin, values),
  };
}
