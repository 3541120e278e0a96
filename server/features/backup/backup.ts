import { photoSizeSchema } from '#domain/photo';
import Database from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { sqliteFileIn } from '../../platform/database/open';
import { OperatorError, reasonOf } from '../../platform/errors';
import { openPhotoStorage } from '../../platform/photo-storage/open';
import type { PhotoStorage } from '../../platform/photo-storage/photo-storage';
import type { Settings } from '../../platform/settings';

/** A backup is a copy of the SQLite database, with the photos in this table. */
export const PHOTO_FILES_TABLE = 'photoFiles';

const OWNER_ONLY = 0o600;

/**
 * Safe while the server runs. `file` appears only once it is complete. Returns
 * the number of photos in use that the photo store did not have.
 */
export async function writeBackup(settings: Settings, file: string) {
  const source = sqliteFileIn(settings.DATA_DIR);
  if (!existsSync(source)) {
    throw new OperatorError(
      `There is no database in DATA_DIR ${settings.DATA_DIR}.`,
    );
  }
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists. Choose another name.`);
  }

  const unfinished = `${file}.part`;
  try {
    await writeFile(unfinished, '', { mode: OWNER_ONLY });
    copyDatabase(source, unfinished);
    const missing = await addPhotos(openPhotoStorage(settings), unfinished);
    await rename(unfinished, file);
    return missing;
  } catch (error) {
    await Promise.allSettled([rm(unfinished)]);
    throw new OperatorError(`Cannot write ${file}: ${reasonOf(error)}.`);
  }
}

/** Runs no migration: a backup made for an upgrade must suit the old release. */
function copyDatabase(source: string, target: string) {
  const database = new Database(source, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

async function addPhotos(storage: PhotoStorage, file: string) {
  const backup = new Database(file);
  try {
    backup.exec(
      `begin; create table ${PHOTO_FILES_TABLE} (id text, size text, bytes blob)`,
    );
    const insert = backup.prepare(
      `insert into ${PHOTO_FILES_TABLE} values (?, ?, ?)`,
    );
    const photos = backup.prepare<[], { id: string; isInUse: number }>(
      'select id, id in (select photoId from photoUses) as isInUse from photos',
    );
    const missing = new Set<string>();
    for (const { id, isInUse } of photos.all()) {
      for (const size of photoSizeSchema.options) {
        // A photo that is still uploading, or being swept, has a row but no file.
        const bytes = await storage.read({ id, size });
        if (bytes) {
          insert.run(id, size, bytes);
        } else if (isInUse) {
          missing.add(id);
        }
      }
    }
    backup.exec('commit');
    return missing.size;
  } finally {
    backup.close();
  }
}
