import { PRECISIONS, type Precision } from '#domain/api/geo';
import type { Point } from '#domain/geo';

/** What one source knows of an address. */
export interface Finding extends Point {
  precision: Precision;
  postalCode?: string | null;
  town?: string | null;
  /** Estimated from the numbers on the other side of the road. */
  isFromOpposite?: boolean;
}

/** All of the findings that share the best precision. */
export function mostPrecise<Found extends Finding>(findings: Found[]): Found[] {
  const best = PRECISIONS.find(level =>
    findings.some(({ precision }) => precision === level),
  );
  return findings.filter(({ precision }) => precision === best);
}

/** Those that pass `test`, or all of them if none does. */
export function preferring<Value>(
  values: Value[],
  test: (value: Value) => boolean,
): Value[] {
  return values.some(test) ? values.filter(test) : values;
}
