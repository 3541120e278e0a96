import type { MapScheme } from '#domain/api/geo';

// Quiet enough that the orange and black pins are the first thing seen.

const light = {
  land: '#F1EFE8',
  water: '#ABD3EE',
  park: '#D0E7C0',
  wood: '#DCE8CF',
  campus: '#EDE7DC',
  building: '#E0DBCF',
  road: '#FFFFFF',
  roadEdge: '#DDD8CB',
  major: '#FCE6B4',
  highway: '#F8CE83',
  rail: '#CFCBC2',
  border: '#B9B3A6',
  townText: '#45433E',
  streetText: '#666259',
  waterText: '#2B5A7D',
  parkText: '#3F6633',
  halo: '#FAF9F5',
};

export type Palette = typeof light;

const dark: Palette = {
  land: '#1F2123',
  water: '#1C3547',
  park: '#233528',
  wood: '#212C24',
  campus: '#252629',
  building: '#2E3033',
  road: '#3D4044',
  roadEdge: '#1A1B1D',
  major: '#554E41',
  highway: '#705C3A',
  rail: '#36383B',
  border: '#5A5D62',
  townText: '#D5D5D5',
  streetText: '#B0B2B6',
  waterText: '#8DB6D3',
  parkText: '#8FB892',
  halo: '#1A1B1D',
};

export const PALETTES: Record<MapScheme, Palette> = { light, dark };
