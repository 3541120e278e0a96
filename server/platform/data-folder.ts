import { access, constants, mkdir } from 'node:fs/promises';
import { codeOf, OperatorError } from './errors';

const OWNER_ONLY = 0o700;

export async function prepareDataFolder(folder: string) {
  try {
    await mkdir(folder, { recursive: true, mode: OWNER_ONLY });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to DATA_DIR ${folder} (${codeOf(error)}).`,
    );
  }
}
