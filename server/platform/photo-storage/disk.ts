import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf } from '../errors';
import { keyOf, type PhotoFile, type PhotoStorage } from './photo-storage';

const unfinished = (path: string) => `${path}.part`;

/** A new name survives a power cut only once its folder has been flushed. */
async function flushFolder(folder: string) {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function diskStorage(dataFolder: string): PhotoStorage {
  const pathOf = (file: PhotoFile) => join(dataFolder, keyOf(file));

  return {
    async write(file, bytes) {
      const path = pathOf(file);
      const folder = dirname(path);
      if (await mkdir(folder, { recursive: true })) {
        await Promise.all([dirname(folder), dataFolder].map(flushFolder));
      }
      await writeFile(unfinished(path), bytes, { flush: true });
      await rename(unfinished(path), path);
      await flushFolder(folder);
    },

    async read(file) {
      try {
        return await readFile(pathOf(file));
      } catch (error) {
        if (codeOf(error) === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async remove(file) {
      await rm(unfinished(pathOf(file)), { force: true });
      await rm(pathOf(file), { force: true });
    },
  };
}
