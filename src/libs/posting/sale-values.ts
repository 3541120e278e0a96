import { addressKey, type Pin } from '#domain/address-pin';
import type { Category } from '#domain/categories';
import { onWallClock } from '#domain/date-presets';
import {
  REVEAL_CHOICES,
  revealTimeOf,
  type RevealChoice,
} from '#domain/reveal';
import type { Sale } from '#domain/sale';
import type { DateBlock } from '#domain/sale-dates';
import { exactPointOf } from '#domain/sale-state';
import { withoutOffset } from '#domain/wall-clock';
import { usableZone } from './sale-zone';

/** What the Sale form holds, besides its photos. */
export type SaleValues = {
  title: string;
  categories: Category[];
  pricingNotes: string;
  /** On the sale's wall clock. */
  dates: DateBlock[];
  postalCode: string;
  street: string;
  pin: Pin | null;
  addressBlurred: boolean;
  /** Null leaves alone a time that another client set. */
  reveal: RevealChoice | null;
};

export const BLANK_SALE: SaleValues = {
  title: '',
  categories: [],
  pricingNotes: '',
  dates: [],
  postalCode: '',
  street: '',
  pin: null,
  addressBlurred: true,
  reveal: 'manual',
};

/** Until the address is known, the sale is taken to be where the device is. */
export const zoneOf = ({ pin }: Pick<SaleValues, 'pin'>) =>
  usableZone(pin?.locality?.timeZone);

export function revealAtOf(
  values: Pick<SaleValues, 'reveal' | 'dates' | 'pin'>,
) {
  const { reveal, dates } = values;
  return reveal ? revealTimeOf(reveal, dates, zoneOf(values)) : undefined;
}

/** The form's values for one of the user's own sales. */
export function valuesOf(sale: Sale): SaleValues {
  const { street = '', postalCode = '', town, timeZone } = sale;
  const point = exactPointOf(sale);
  const revealAt =
    sale.revealAt && sale.addressBlurred ? withoutOffset(sale.revealAt) : null;
  const reveal = REVEAL_CHOICES.find(
    choice => revealTimeOf(choice, sale.dates, timeZone) === revealAt,
  );
  return {
    title: sale.title,
    categories: sale.categories,
    pricingNotes: sale.pricingNotes,
    dates: sale.dates.map(onWallClock),
    postalCode,
    street,
    pin: point && {
      ...point,
      address: addressKey({ postalCode, street }),
      placedBy: 'hand',
      isConfirmed: true,
      isApproximate: sale.pinApproximate ?? false,
      locality: { town, timeZone },
    },
    addressBlurred: sale.addressBlurred,
    reveal: reveal ?? null,
  };
}

/** A sale to hold again: the same goods and place, private and undated. */
export function valuesToPostAgain(sale: Sale): SaleValues {
  const { dates, addressBlurred, reveal } = BLANK_SALE;
  return { ...valuesOf(sale), dates, addressBlurred, reveal };
}
