import { useFromNow } from './useNow';

/**
 * The latest of the deadlines to have passed, or 0. It answers any question
 * about them as the present would, but changes only when one more passes.
 */
export function useLastPassed(deadlines: readonly number[]): number {
  return useFromNow(now =>
    deadlines.reduce(
      (last, deadline) => (deadline <= now ? Math.max(last, deadline) : last),
      0,
    ),
  );
}
