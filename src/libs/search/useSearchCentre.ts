import { useMemo } from 'react';
import { systemApi } from '#domain/api/system';
import type { Point } from '#domain/geo';
import { useOnline } from '../hooks/useOnline';
import { useApiQuery } from '../queries/api-queries';
import { useServerConfig } from '../queries/useServerConfig';
import { useUser } from '../session/session';
import { useStore } from '../utils/store.utils';
import {
  areaSearched,
  lastLoadedCentre,
  useHasLookedAround,
  whereabouts,
} from './whereabouts';

/** The same object for as long as it is the same place. */
function usePoint(lat?: number | null, lng?: number | null): Point | null {
  return useMemo(
    () =>
      typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null,
    [lat, lng],
  );
}

/** Where distances are measured from. The demo puts everyone in its town. */
export function useViewerPoint(): Point | null {
  const demoCentre = useServerConfig()?.demoCentre;
  const known = useStore(whereabouts)?.point;
  const user = useUser();
  const { lat, lng } = demoCentre ??
    known ?? { lat: user?.homeLat, lng: user?.homeLng };
  return usePoint(lat, lng);
}

/** What the Map and Listings search around. */
export function useSearchCentre(): Point | null {
  const viewerPoint = useViewerPoint();
  const wanted = useStore(areaSearched) ?? viewerPoint;
  const cached = useStore(lastLoadedCentre);
  // Offline, the results from a street back are better than none from here.
  const centre = useOnline() ? wanted : (cached ?? wanted);
  return usePoint(centre?.lat, centre?.lng);
}

/** True while the device or the demo may yet give a location. */
export function useIsLocating(): boolean {
  const config = useApiQuery(systemApi.getConfig, {}, { enabled: false });
  const hasLooked = useHasLookedAround();
  return !hasLooked || config.isLoading;
}
