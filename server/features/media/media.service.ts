import { PHOTOS } from '#domain/limits';
import { photoSizeSchema, photoUrlOf, type PhotoDetails } from '#domain/photo';
import { DAY_MS } from '#domain/units';
import { randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import { photoStorageOf } from '../../platform/photo-storage/open';
import type { PhotoFile } from '../../platform/photo-storage/photo-storage';
import { spendQuota, type Quota } from '../../platform/quota';
import { develop, type Print } from './darkroom';
import {
  condemnPhoto,
  condemnUnused,
  deletePhotos,
  findCondemnedIds,
  findStandings,
  insertPhoto,
  type PhotoStanding,
} from './media.store';

const ID_BYTES = 16;
const PHOTOS_PER_SWEEP_BATCH = 100;

const UPLOADS: Quota = {
  name: 'uploads',
  max: 500,
  windowMs: DAY_MS,
  message: 'You have uploaded many photos today. Try again tomorrow.',
};

export async function storePhoto(
  context: Context,
  ownerId: string,
  upload: Buffer,
): Promise<PhotoDetails> {
  await spendQuota(context, UPLOADS, ownerId);
  const { prints, ...details } = await develop(upload);
  const id = randomBytes(ID_BYTES).toString('hex');
  const now = context.clock.now();

  // The row comes first, so that the sweep finds whatever a crash leaves.
  await insertPhoto(context.db, {
    id,
    ownerId,
    ...details,
    wasUsed: false,
    sweepAt: now + PHOTOS.unusedLifetimeMs,
    createdAt: now,
  });
  await writeAllOrNone(context, id, prints);
  return { url: photoUrlOf(id), ...details };
}

async function writeAllOrNone(context: Context, id: string, prints: Print[]) {
  const storage = photoStorageOf(context);
  const outcomes = await Promise.allSettled(
    prints.map(({ size, bytes }) => storage.write({ id, size }, bytes)),
  );
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    await erase(context, [id]).catch(() => condemnPhoto(context.db, id));
    throw failure.reason;
  }
}

export async function readPhoto(context: Context, file: PhotoFile) {
  const standings = await findStandings(context.db, file.id);
  const bytes =
    isServed(standings) && (await photoStorageOf(context).read(file));
  if (!bytes) {
    throw notFound();
  }
  return bytes;
}

function isServed(standings: PhotoStanding[]): boolean {
  const [first] = standings;
  if (!first || first.ownerModeration === 'hidden') {
    return false;
  }
  if (!first.holderId) {
    return !first.wasUsed;
  }
  return (
    standings.every(use => use.moderation !== 'hidden') ||
    standings.some(use => !use.moderation && use.saleStatus !== 'draft')
  );
}

export async function sweepPhotos(context: Context) {
  await condemnUnused(context.db, context.clock.now());
  let ids: string[];
  do {
    ids = await findCondemnedIds(context.db, PHOTOS_PER_SWEEP_BATCH);
    await erase(context, ids);
  } while (ids.length === PHOTOS_PER_SWEEP_BATCH);
}

/** The rows go last, so that no file is ever left without one. */
async function erase(context: Context, ids: string[]) {
  const storage = photoStorageOf(context);
  for (const id of ids) {
    await Promise.all(
      photoSizeSchema.options.map(size => storage.remove({ id, size })),
    );
  }
  await deletePhotos(context.db, ids);
}
