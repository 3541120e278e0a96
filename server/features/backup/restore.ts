import { mediaApi } from '#domain/api/media';
import Database from 'better-sqlite3';
import type { Knex } from 'knex';
import { HISTORY_TABLE, replayHistory } from '../../platform/database/migrate';
import { openDatabase } from '../../platform/database/open';
import { OperatorError, reasonOf } from '../../platform/errors';
import { openPhotoStorage } from '../../platform/photo-storage/open';
import type { PhotoFile } from '../../platform/photo-storage/photo-storage';
import type { Settings } from '../../platform/settings';
import { PHOTO_FILES_TABLE } from './backup';

type Backup = Database.Database;

const ROWS_PER_INSERT = 400;

/** Fills an empty database of either kind, wholly or not at all. */
export async function restoreBackup(settings: Settings, file: string) {
  const backup = openBackup(file);
  try {
    const db = await openDatabase(settings, empty =>
      empty.transaction(async transaction => {
        await refuseToOverwrite(transaction, settings);
        await copyRows(backup, transaction);
        await copyPhotos(backup, settings);
      }),
    );
    await db.destroy();
  } finally {
    backup.close();
  }
}

function openBackup(file: string): Backup {
  try {
    const backup = new Database(file, { readonly: true });
    backup.prepare(`select 1 from ${PHOTO_FILES_TABLE}`);
    if (backup.pragma('quick_check', { simple: true }) !== 'ok') {
      throw new Error('it is damaged');
    }
    return backup;
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${file} as a backup: ${reasonOf(error)}.`,
    );
  }
}

async function refuseToOverwrite(db: Knex, settings: Settings) {
  if (await db.schema.hasTable(HISTORY_TABLE)) {
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(
      `${setting} already holds data. Restore into an empty one.`,
    );
  }
}

async function copyRows(backup: Backup, db: Knex) {
  const namesFrom = (source: string) =>
    backup.prepare<[], string>(`select name from ${source}`).pluck().all();
  await replayHistory(db, namesFrom(HISTORY_TABLE));

  // In the order of their making, so that a row follows those it refers to.
  const tables = namesFrom("sqlite_schema where type = 'table' order by rowid");
  const isBookkeeping = (table: string) =>
    [HISTORY_TABLE, PHOTO_FILES_TABLE, 'sqlite_'].some(start =>
      table.startsWith(start),
    );
  for (const table of tables.filter(name => !isBookkeeping(name))) {
    await copyTable(backup, db, table);
  }
}

async function copyTable(backup: Backup, db: Knex, table: string) {
  const batch: object[] = [];
  for (const row of backup
    .prepare<[], object>(db(table).toString())
    .iterate()) {
    if (batch.push(row) === ROWS_PER_INSERT) {
      await db(table).insert(batch.splice(0));
    }
  }
  if (batch.length > 0) {
    await db(table).insert(batch);
  }
}

async function copyPhotos(backup: Backup, settings: Settings) {
  const storage = openPhotoStorage(settings);
  const files = backup.prepare<[], PhotoFile & { bytes: Buffer }>(
    `select * from ${PHOTO_FILES_TABLE}`,
  );
  try {
    for (const { bytes, ...file } of files.iterate()) {
      await storage.write(mediaApi.getPhoto.params.parse(file), bytes);
    }
  } catch (error) {
    throw new OperatorError(
      `Cannot store the photos, so nothing was restored: ${reasonOf(error)}.`,
    );
  }
}
