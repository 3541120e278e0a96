import { useSyncExternalStore } from 'react';
import type { Place } from '#domain/api/geo';
import { metresBetween, roundPoint, type Point } from '#domain/geo';
import { locate } from '../../services/location.service';
import { checkPermission } from '../../services/permissions.service';
import type { LocationResult } from '../../types/location.types';
import { accountFolder, watchAccountFolder } from '../storage/account-folder';
import { defineStored } from '../storage/stored-value';
import { createStore, useStore } from '../utils/store.utils';
import { rememberOnAccount } from './remember-on-account';

/** Fixes wander. Within this, the old one stands, and so do its cached results. */
const SAME_PLACE_METRES = 100;
const KEPT_DECIMALS = 4;

interface Whereabouts {
  point: Point;
  /** Present when the point was typed rather than found by the device. */
  postalCode?: string;
}

export const onboarded = defineStored({
  name: 'onboarded',
  version: 1,
  scope: 'device',
  initial: false,
});

export const whereabouts = defineStored<Whereabouts | null>({
  name: 'whereabouts',
  version: 1,
  scope: 'account',
  initial: null,
  adopt: guests => guests,
});

/** The centre of the last search that succeeded, whose results are cached. */
export const lastLoadedCentre = defineStored<Point | null>({
  name: 'last-loaded-centre',
  version: 1,
  scope: 'account',
  initial: null,
  adopt: guests => guests,
});

/** Set by "Search this area", until the viewer recentres. */
export const areaSearched = createStore<Point | null>(null);

const lookedAroundFor = createStore<string | null>(null);

/** False until the device has been asked where it is for whoever is using it. */
export function useHasLookedAround(): boolean {
  const folder = useSyncExternalStore(watchAccountFolder, accountFolder);
  return useStore(lookedAroundFor) === folder;
}

export function searchAround(point: Point): void {
  areaSearched.set(roundPoint(point, KEPT_DECIMALS));
}

/** Asks for the permission if it has to. */
export async function findDevice(): Promise<LocationResult['status']> {
  const before = whereabouts.get();
  const fix = await locate('area');
  const wasTypedMeanwhile =
    whereabouts.get()?.postalCode !== before?.postalCode;
  if (fix.status === 'found' && !wasTypedMeanwhile) {
    const hasStayed =
      before && metresBetween(before.point, fix.point) < SAME_PLACE_METRES;
    await whereabouts.set({
      point: hasStayed ? before.point : roundPoint(fix.point, KEPT_DECIMALS),
    });
  }
  return fix.status;
}

/** Follows the device without ever prompting. A typed postal code stands. */
export async function lookAround(): Promise<void> {
  const isAllowed = (await checkPermission('location')) === 'granted';
  if (!whereabouts.get()?.postalCode) {
    await (isAllowed ? findDevice() : whereabouts.clear());
  }
  lookedAroundFor.set(accountFolder());
}

export function settleAt({ lat, lng, postalCode }: Place): void {
  areaSearched.set(null);
  void whereabouts.set({ point: { lat, lng }, postalCode });
  rememberOnAccount({ homeLat: lat, homeLng: lng });
}
