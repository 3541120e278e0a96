import { pick } from 'es-toolkit';
import { marksAddress, pinAfterLookup } from '#domain/address-pin';
import { geoApi } from '#domain/api/geo';
import { PHOTOS } from '#domain/limits';
import type { NewSale } from '#domain/sale-input';
import { ApiError } from '../../services/api-error';
import { callApi } from '../../services/api.service';
import { push } from '../../services/push.service';
import { t } from '../i18n/i18n';
import { currentUser } from '../session/session';
import { defineStored } from '../storage/stored-value';
import { changeOwnSale, createOwnSale } from './own-sales';
import { definePosts } from './posts';
import { syncReminders } from './reminders';
import { revealAtOf, type SaleValues } from './sale-values';

export const lastAddress = defineStored<Partial<SaleValues>>({
  name: 'last-address',
  version: 1,
  scope: 'account',
  initial: {},
});

async function withPin(values: SaleValues): Promise<SaleValues> {
  if (marksAddress(values.pin, values)) {
    return values;
  }
  const body = pick(values, ['postalCode', 'street']);
  const place = await callApi(geoApi.geocode, { body });
  return { ...values, pin: pinAfterLookup(values.pin, values, place) };
}

function toBody(values: SaleValues, photos: string[]): NewSale {
  const { pin } = values;
  if (!pin?.isConfirmed) {
    throw new ApiError(400, {
      code: 'invalid',
      message: t('posting.where.needsPin'),
    });
  }
  return {
    ...pick(values, ['title', 'categories', 'pricingNotes', 'dates']),
    ...pick(values, ['postalCode', 'street', 'addressBlurred']),
    photos,
    exactLat: pin.lat,
    exactLng: pin.lng,
    pinApproximate: pin.isApproximate ?? false,
    revealAt: values.addressBlurred ? revealAtOf(values) : null,
  };
}

export const salePosts = definePosts<SaleValues, NewSale>({
  kind: 'sale',
  maxPhotos: PHOTOS.maxPerSale,
  complete: withPin,
  toBody,

  async create(id, body, values) {
    await createOwnSale({ ...body, id });
    void lastAddress.set(pick(values, ['postalCode', 'street', 'pin']));
    const needsReminder = body.addressBlurred && !body.revealAt;
    if (needsReminder && currentUser()?.pushEnabled) {
      void push.register().then(syncReminders);
    }
  },

  change: changeOwnSale,
});
