import { photoSizeSchema } from '#domain/photo';
import Database from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import type { Context } from '../../platform/context';
import { codeOf, OperatorError } from '../../platform/errors';
import { photoStorageOf } from '../../platform/photo-storage/open';

/** A backup is a copy of the SQLite database, with the photos in this table. */
export const PHOTO_FILES_TABLE = 'photoFiles';

const OWNER_ONLY = 0o600;

/** Safe while the server runs. `file` appears only once it is complete. */
export async function writeBackup(context: Context, file: string) {
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists. Choose another name.`);
  }
  const unfinished = `${file}.part`;
  try {
    await writeFile(unfinished, '', { mode: OWNER_ONLY });
    await context.db.raw('vacuum into ?', [unfinished]);
    await addPhotos(context, unfinished);
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw new OperatorError(
      `Cannot write ${file} (${codeOf(error) ?? error}).`,
    );
  }
}

async function addPhotos(context: Context, file: string) {
  const backup = new Database(file);
  try {
    backup.exec(
      `begin; create table ${PHOTO_FILES_TABLE} (id text, size text, bytes blob)`,
    );
    const insert = backup.prepare(
      `insert into ${PHOTO_FILES_TABLE} values (?, ?, ?)`,
    );
    const ids = backup
      .prepare<[], string>('select id from photos')
      .pluck()
      .all();
    for (const id of ids) {
      for (const size of photoSizeSchema.options) {
        // A photo that is still uploading, or being swept, has a row but no file.
        const bytes = await photoStorageOf(context).read({ id, size });
        if (bytes) {
          insert.run(id, size, bytes);
        }
      }
    }
    backup.exec('commit');
  } finally {
    backup.close();
  }
}
