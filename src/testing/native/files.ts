import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { mkdir, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventSource } from './bridge';

const home = join(tmpdir(), `yard-sale-phone-${randomUUID()}`);

export const disk = {
  documents: join(home, 'Documents'),
  temporary: join(home, 'tmp'),
  erase: () => rmSync(home, { recursive: true, force: true }),
};

export const pathOf = (uri: string) => uri.replace('file://', '');

export const ReactNativeFs = {
  ...eventSource,
  getConstants: () => ({ DocumentDirectoryPath: disk.documents }),
  exists: async path => existsSync(path),
  mkdir: path => mkdir(path, { recursive: true }),
  unlink,
};
