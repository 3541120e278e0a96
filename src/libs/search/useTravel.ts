import { skipToken, useQuery } from '@tanstack/react-query';
import { metresBetween, type Point } from '#domain/geo';
import { measureDrive } from './drive-times';
import { useViewerPoint } from './useSearchCentre';

/** The straight line from the viewer at once, then the drive if there is one. */
export function useTravel(
  destination: Point | null | undefined,
): { distanceM: number; durationS?: number } | undefined {
  const from = useViewerPoint();
  const to = destination && { lat: destination.lat, lng: destination.lng };
  const { data: drive } = useQuery({
    queryKey: ['drive', from, to],
    queryFn: from && to ? () => measureDrive(from, to) : skipToken,
    staleTime: Infinity,
    retry: false,
  });
  return from && to
    ? (drive ?? { distanceM: metresBetween(from, to) })
    : undefined;
}
