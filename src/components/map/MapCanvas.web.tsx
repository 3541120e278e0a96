import { onDemand } from '../on-demand.web';

/** MapLibre is as large as the rest of the app, so nothing waits for it. */
export const MapCanvas = onDemand(
  async () => (await import('./BrowserMap.web')).BrowserMap,
);
