import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import {
  readSettings,
  SettingsError,
  STAGES,
  toEnvFile,
  toXcconfig,
} from './settings.js';

const root = process.cwd();
const xcodeFolder = join(root, 'ios/settings');

/** Says whether the file was different. */
function update(name, content) {
  const path = join(xcodeFolder, name);
  if (existsSync(path) && readFileSync(path, 'utf8') === content) {
    return false;
  }
  mkdirSync(xcodeFolder, { recursive: true });
  writeFileSync(path, content);
  return true;
}

function writeForXcode(settings) {
  return [
    update(`${settings.STAGE}.env`, toEnvFile(settings)),
    update(`${settings.STAGE}.xcconfig`, toXcconfig(settings)),
  ].includes(true);
}

program
  .command('gradle <stage>')
  .description("print a stage's settings as JSON")
  .action(stage => console.log(JSON.stringify(readSettings(root, stage))));

program
  .command('check-release <stage>')
  .description("fail unless a stage's settings are fit for a release")
  .action(stage => {
    readSettings(root, stage, { release: true });
  });

program
  .command('xcode')
  .description("write each stage's settings where Xcode reads them")
  .action(() =>
    STAGES.forEach(stage => writeForXcode(readSettings(root, stage))),
  );

program
  .command('check-xcode <stage> <configuration>')
  .description('fail a build that began with unfit or outdated settings')
  .action((stage, configuration) => {
    const release = configuration !== 'Debug';
    if (writeForXcode(readSettings(root, stage, { release }))) {
      throw new SettingsError(
        'The settings have changed. Build again to use them.',
      );
    }
  });

try {
  program.parse();
} catch (error) {
  if (!(error instanceof SettingsError)) {
    throw error;
  }
  // Xcode lists a line that begins this way among the build's errors.
  program.error(`error: ${error.message}`);
}
