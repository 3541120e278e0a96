import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '#domain/units';
import { serverNow } from './server-clock';

type Primitive = string | number | boolean | null | undefined;

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function onEachSecond(listener: () => void) {
  listeners.add(listener);
  ticker ??= setInterval(() => listeners.forEach(tell => tell()), SECOND_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(ticker);
      ticker = undefined;
    }
  };
}

const roundDown = (time: number, stepMs: number) => time - (time % stepMs);

/** Follows the server's time, but renders again only when the value changes. */
export function useFromNow<Value extends Primitive>(
  derive: (now: number) => Value,
): Value {
  return useSyncExternalStore(onEachSecond, () =>
    derive(roundDown(serverNow(), SECOND_MS)),
  );
}

/** The start of the server's current minute. */
export function useNow(): number {
  return useFromNow(now => roundDown(now, MINUTE_MS));
}
