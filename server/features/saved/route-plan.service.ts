import type { RoutePlan, RouteQuery } from '#domain/api/saved';
import { metresBetween, type Point } from '#domain/geo';
import {
  hoursByDay,
  MAX_STOPS,
  planRoute,
  straightLeg,
  type Leg,
} from '#domain/route-plan';
import type { SaleCard } from '#domain/sale';
import type { Span } from '#domain/sale-dates';
import { publicPointOf } from '#domain/sale-state';
import { formatWithOffset } from '#domain/wall-clock';
import { sortBy, uniq } from 'es-toolkit';
import type { Context } from '../../platform/context';
import type { Member } from '../../policy/viewer';
import { driveMatrix } from '../geo/routing.service';
import { toSaleCards } from '../sales/sale.view';
import { findSalesToVisit } from './saved.store';

interface Stop {
  sale: SaleCard;
  point: Point;
  hours: Span[];
}

function stopsOn(day: string | null, sales: SaleCard[], now: number): Stop[] {
  return sales
    .map(sale => ({
      sale,
      point: publicPointOf(sale),
      hours: hoursByDay(sale.dates, now).filter(hours => hours.day === day),
    }))
    .filter(stop => stop.hours.length > 0);
}

/** By road where there is road data, and in a straight line elsewhere. */
async function measureLegs(context: Context, start: Point, stops: Stop[]) {
  const targets = stops.map(stop => stop.point);
  const sources = [start, ...targets];
  const drives = await driveMatrix(context, sources, targets);

  return (from: Stop | null, { point: target }: Stop): Leg => {
    const source = from?.point ?? start;
    const drive = drives[sources.indexOf(source)]?.[targets.indexOf(target)];
    return drive
      ? { ...drive, isStraightLine: false }
      : straightLeg(source, target);
  };
}

export async function planSavedRoute(
  context: Context,
  viewer: Member,
  { day: wantedDay, ...start }: RouteQuery,
): Promise<RoutePlan> {
  const now = context.clock.now();
  const rows = await findSalesToVisit(context.db, viewer, now);
  const sales = await toSaleCards(context, viewer, rows);
  const allHours = sales.flatMap(sale => hoursByDay(sale.dates, now));
  const days = uniq(allHours.map(hours => hours.day)).sort();
  const day = days.find(each => each === wantedDay) ?? days[0] ?? null;

  const candidates = sortBy(stopsOn(day, sales, now), [
    stop => metresBetween(start, stop.point),
    stop => stop.sale.id,
  ]);
  const stops = candidates.slice(0, MAX_STOPS);
  const visits = planRoute(
    stops,
    now,
    await measureLegs(context, start, stops),
  );

  return {
    days,
    day,
    stops: visits.map(({ stop: { sale }, leg, arrivesAt, isClosed }) => ({
      sale,
      leg,
      arrivesAt: formatWithOffset(arrivesAt, sale.timeZone),
      isClosed,
    })),
    leftOut: candidates.length - stops.length,
  };
}
