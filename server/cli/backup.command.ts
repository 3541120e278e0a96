import { Command } from 'commander';
import { writeBackup } from '../features/backup/backup';
import { restoreBackup } from '../features/backup/restore';
import { OperatorError } from '../platform/errors';
import { parseSettings } from '../platform/settings';

async function backUp(file: string) {
  const settings = parseSettings(process.env);
  if (settings.DATABASE_URL) {
    throw new OperatorError(
      'This backs up the embedded database. For DATABASE_URL, use pg_dump.',
    );
  }
  const missingPhotos = await writeBackup(settings, file);
  console.log(
    `Wrote ${file}. It holds addresses and messages: keep it private.`,
  );
  if (missingPhotos > 0) {
    throw new OperatorError(
      `It lacks ${missingPhotos} of the photos in use. Are DATA_DIR and S3_* set as for the server?`,
    );
  }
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
