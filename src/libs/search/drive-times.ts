import { chunk, groupBy } from 'es-toolkit';
import { geoApi, MAX_DRIVE_TARGETS, type Drive } from '#domain/api/geo';
import type { Point } from '#domain/geo';
import { callApi } from '../../services/api.service';

/** Long enough for a list to mount a screenful of rows. */
const GATHER_MS = 60;

interface Asked {
  from: Point;
  to: Point;
  resolve: (drive: Promise<Drive | null>) => void;
}

const waiting: Asked[] = [];

function sendWaiting() {
  const byStart = groupBy(
    waiting.splice(0),
    ({ from }) => `${from.lat},${from.lng}`,
  );
  Object.values(byStart)
    .flatMap(asked => chunk(asked, MAX_DRIVE_TARGETS))
    .forEach(sendBatch);
}

function sendBatch(batch: Asked[]) {
  const [first] = batch;
  if (first) {
    const reply = callApi(geoApi.getDriveTimes, {
      body: { from: first.from, to: batch.map(({ to }) => to) },
    });
    batch.forEach(({ resolve }, index) =>
      resolve(reply.then(({ results }) => results[index] ?? null)),
    );
  }
}

/** Drives that are asked for together share one request. Null: no route. */
export function measureDrive(from: Point, to: Point): Promise<Drive | null> {
  if (waiting.length === 0) {
    setTimeout(sendWaiting, GATHER_MS);
  }
  return new Promise(resolve => waiting.push({ from, to, resolve }));
}
