import { useEffect, useState, type ComponentType } from 'react';
import { createStore, useStore } from '../libs/utils/store.utils';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

const loaders = new Set<() => Promise<void>>();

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
      load().catch(() => setHasFailed(true));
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
  await Promise.allSettled([...loaders].map(load => load()));
}
