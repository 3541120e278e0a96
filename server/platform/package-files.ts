import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const packageFolder = dirname(require.resolve('#package'));

export const { version }: { version: string } = require('#package');

/** A file of this package, in a checkout or installed. */
export const packagePath = (...parts: string[]) =>
  join(packageFolder, ...parts);

export const WEB_APP_FOLDER = packagePath('dist', 'web');
