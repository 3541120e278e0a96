import { metresBetween, movePoint, roundPoint, type Point } from '#domain/geo';
import { BLUR_METRES } from '#domain/limits';
import type { Knex } from 'knex';
import { randomInt } from 'node:crypto';
import { takeTurn } from '../platform/database/dialect';

const STORED_DECIMALS = 5;
const RANDOM_STEPS = 2 ** 32;

const REUSE_METRES = {
  sale: BLUR_METRES.offset,
  item: { min: 0, max: BLUR_METRES.itemReuse },
};

const randomFraction = () => randomInt(RANDOM_STEPS) / RANDOM_STEPS;

/** Any point of the ring around `exact` is as likely as any other. */
export function rollBlurredPoint(exact: Point): Point {
  const { min, max } = BLUR_METRES.roll;
  const metres = Math.sqrt(min ** 2 + randomFraction() * (max ** 2 - min ** 2));
  const bearing = 360 * randomFraction();
  return roundPoint(movePoint(exact, metres, bearing), STORED_DECIMALS);
}

/**
 * The seller's public point for a place. A place gets one roll for good,
 * because the average of several would give the house away. A post that has a
 * point keeps it while it can: a jump would put the house on the rim of a ring.
 */
export async function blurredPointFor(
  transaction: Knex,
  sellerId: string,
  exact: Point,
  kind: keyof typeof REUSE_METRES,
  current?: Point | null,
): Promise<Point> {
  await takeTurn(transaction, `blur:${sellerId}`);
  const known = await transaction('blurredPoints')
    .select('lat', 'lng')
    .where({ sellerId })
    .orderBy('position');

  const { min, max } = REUSE_METRES[kind];
  const candidates = current ? [current, ...known] : known;
  const reusable = candidates.find(point => {
    const metres = metresBetween(exact, point);
    return metres >= min && metres <= max;
  });
  if (reusable) {
    return reusable;
  }

  const rolled = rollBlurredPoint(exact);
  await transaction('blurredPoints').insert({
    ...rolled,
    sellerId,
    position: known.length,
  });
  return rolled;
}
