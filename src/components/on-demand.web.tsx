import { delay } from 'es-toolkit';
import { useEffect, useState, type ComponentType } from 'react';
import { createStore, useStore } from '../libs/utils/store.utils';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Leaves the connection to what has just been drawn, for its data. */
const HEAD_START_MS = 500;

const loaders = new Set<() => Promise<void>>();
/** The fetches that something on screen has waited for. */
const urgent: Promise<unknown>[] = [];

/**
 * A component whose code is fetched when it is first shown. Unlike
 * `React.lazy`, it shows no spinner once the code has been fetched ahead.
 */
export function onDemand<Props extends object>(
  fetchCode: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const code = createStore<ComponentType<Props> | null>(null);
  const load = () => fetchCode().then(code.set);
  loaders.add(load);

  return function OnDemand(props: Props) {
    const Loaded = useStore(code);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!code.get()) {
        urgent.push(load().catch(() => setHasFailed(true)));
      }
    }, []);

    if (Loaded) {
      return <Loaded {...props} />;
    }
    // A browser remembers a failed import until the page is loaded again.
    return hasFailed ? (
      <ErrorState cause="offline" onRetry={() => window.location.reload()} />
    ) : (
      <LoadingState />
    );
  };
}

/** Fetches the rest of the app, so that losing the connection loses no screen. */
export async function fetchAllAhead() {
  await delay(HEAD_START_MS);
  // The list grows meanwhile: a screen's code brings a map, whose code is next.
  for (const fetching of urgent) {
    await fetching;
    await delay(HEAD_START_MS);
  }
  await Promise.allSettled([...loaders].map(load => load()));
}
