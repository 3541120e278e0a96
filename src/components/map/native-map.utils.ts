import type { LatLng, Region } from 'react-native-maps';
import { centreOf, type Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { WORLD_WIDTH_AT_ZOOM_0, type Viewport } from '../../types/map.types';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});
export const fromLatLng = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

export function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(centreOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function toViewport(region: Region, mapWidth: number): Viewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const worldWidth = (mapWidth * 360) / longitudeDelta;
  return {
    centre: fromLatLng(region),
    zoom: Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_0),
    bounds: {
      west: longitude - longitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
    },
  };
}
