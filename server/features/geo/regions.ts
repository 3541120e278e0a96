import { perServer, type Context } from '../../platform/context';
import { watchRegions } from '../../region/region.store';

const watcherOf = perServer(
  ({ settings }) => watchRegions(settings.DATA_DIR),
  watcher => watcher.close(),
);

/** Newest first. Read from them before the next `await`, which may close one. */
export const currentRegions = (context: Context) =>
  watcherOf(context).current();
