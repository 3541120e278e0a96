import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { writeBackup } from '../features/backup/backup';
import { restoreBackup } from '../features/backup/restore';
import { sqliteFileIn } from '../platform/database/open';
import { OperatorError } from '../platform/errors';
import { parseSettings } from '../platform/settings';
import { withContext } from './with-context';

async function backUp(file: string) {
  const settings = parseSettings(process.env);
  if (settings.DATABASE_URL) {
    throw new OperatorError(
      'This backs up the embedded database. For DATABASE_URL, use pg_dump.',
    );
  }
  if (!existsSync(sqliteFileIn(settings.DATA_DIR))) {
    throw new OperatorError(
      `There is no database in DATA_DIR ${settings.DATA_DIR}.`,
    );
  }
  await withContext(context => writeBackup(context, file), settings);
  console.log(
    `Wrote ${file}. It holds addresses and messages: keep it private.`,
  );
}

async function restore(file: string) {
  await restoreBackup(parseSettings(process.env), file);
  console.log(
    `Restored ${file}. Regions are not part of a backup: import them again.`,
  );
}

export const backupCommand = new Command('backup')
  .description('copy the embedded database and the photos into one file')
  .argument('<file>')
  .action(backUp);

export const restoreCommand = new Command('restore')
  .description(
    'fill an empty DATA_DIR, or an empty DATABASE_URL, from a backup',
  )
  .argument('<file>')
  .action(restore);
