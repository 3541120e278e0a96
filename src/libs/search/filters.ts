import type { Category } from '#domain/categories';
import type { DateFilter } from '#domain/date-filter';
import { RADIUS_KM } from '#domain/limits';
import { useMemo } from 'react';
import { currentUser, useUser } from '../session/session';
import { defineStored } from '../storage/stored-value';
import { useStore } from '../utils/store.utils';
import { rememberOnAccount } from './remember-on-account';

export interface Filters {
  categories: Category[];
  minPriceCents: number | null;
  maxPriceCents: number | null;
  date: DateFilter;
  radiusKm: number;
}

/** Until a radius is chosen on this device, the account's applies. */
type ChosenFilters = Omit<Filters, 'radiusKm'> & { radiusKm?: number };

export const UNFILTERED: ChosenFilters = {
  categories: [],
  minPriceCents: null,
  maxPriceCents: null,
  date: 'any',
};

export const RADIUS_STEPS_KM = [
  RADIUS_KM.min,
  5,
  RADIUS_KM.default,
  25,
  RADIUS_KM.max,
];

const chosenFilters = defineStored<ChosenFilters>({
  name: 'filters',
  version: 1,
  scope: 'account',
  initial: UNFILTERED,
  adopt: guests => guests,
});

function withRadius(chosen: ChosenFilters, accountRadiusKm?: number): Filters {
  return { radiusKm: accountRadiusKm ?? RADIUS_KM.default, ...chosen };
}

/** The same on the Map and in Listings. */
export function useFilters(): Filters {
  const chosen = useStore(chosenFilters);
  const accountRadiusKm = useUser()?.radiusKm;
  return useMemo(
    () => withRadius(chosen, accountRadiusKm),
    [chosen, accountRadiusKm],
  );
}

export function changeFilters(changes: Partial<Filters>): void {
  void chosenFilters.update(chosen => ({ ...chosen, ...changes }));
  if (changes.radiusKm && changes.radiusKm !== currentUser()?.radiusKm) {
    rememberOnAccount({ radiusKm: changes.radiusKm });
  }
}

/** Leaves the radius as it is. */
export const clearFilters = () => changeFilters(UNFILTERED);

export function widenRadius(): void {
  const { radiusKm } = withRadius(chosenFilters.get(), currentUser()?.radiusKm);
  changeFilters({
    radiusKm: RADIUS_STEPS_KM.find(step => step > radiusKm) ?? RADIUS_KM.max,
  });
}
