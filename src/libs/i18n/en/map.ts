export const map = {
  place: { area: 'Map of the approximate area', exact: 'Map of the address' },
  picker: {
    map: 'Map: tap to place the pin',
    pin: 'Your pin',
    nudge: 'Nudge the pin',
    north: 'Move the pin north',
    south: 'Move the pin south',
    east: 'Move the pin east',
    west: 'Move the pin west',
  },
  notes: {
    noStreets: 'Streets are not loaded here',
    unsupported: 'This browser can’t draw the map',
  },
} as const;
