import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

// Each import fills a hidden folder, and one rename turns that into the edition
// NAME@TIME, which never changes again. The newest edition of a name is in use.

export interface Edition {
  /** The folder's own name. */
  id: string;
  name: string;
  importedAt: number;
  folder: string;
}

export const DATABASE_FILE = 'region.sqlite';
export const GRAPH_FOLDER = 'roads';

const EDITION_ID = /^([\w-]+)@(\d+)$/;

export const regionsFolder = (dataDir: string) => join(dataDir, 'regions');
const draftPrefix = (name: string) => `.${name}@`;

export const deleteFolder = (folder: string) =>
  rm(folder, { recursive: true, force: true });

function entriesOf(dataDir: string): string[] {
  const folder = regionsFolder(dataDir);
  return existsSync(folder) ? readdirSync(folder) : [];
}

/** Newest first. */
function allEditions(dataDir: string): Edition[] {
  return entriesOf(dataDir)
    .flatMap(id => {
      const [, name, time] = EDITION_ID.exec(id) ?? [];
      const folder = join(regionsFolder(dataDir), id);
      return name ? [{ id, name, importedAt: Number(time), folder }] : [];
    })
    .sort((a, b) => b.importedAt - a.importedAt);
}

const editionsOf = (dataDir: string, name: string) =>
  allEditions(dataDir).filter(edition => edition.name === name);

export function currentEditions(dataDir: string): Edition[] {
  return allEditions(dataDir).filter(
    (edition, _, all) =>
      all.find(({ name }) => name === edition.name) === edition,
  );
}

/** Also clears away what an interrupted import of this name left behind. */
export async function startDraft(
  dataDir: string,
  name: string,
): Promise<string> {
  const folder = regionsFolder(dataDir);
  await mkdir(folder, { recursive: true });
  for (const entry of entriesOf(dataDir)) {
    if (entry.startsWith(draftPrefix(name))) {
      await deleteFolder(join(folder, entry));
    }
  }
  const draft = join(folder, draftPrefix(name) + randomUUID());
  await mkdir(draft);
  return draft;
}

/** Hides each one first, oldest first, so that no server opens half of one. */
async function retire(dataDir: string, editions: Edition[]): Promise<void> {
  for (const { id, folder } of editions.toReversed()) {
    const hidden = join(regionsFolder(dataDir), `.${id}`);
    await rename(folder, hidden);
    await deleteFolder(hidden);
  }
}

export async function publishDraft(
  dataDir: string,
  name: string,
  draft: string,
) {
  const earlier = editionsOf(dataDir, name);
  const time = Math.max(
    Date.now(),
    ...earlier.map(({ importedAt }) => importedAt + 1),
  );
  await rename(draft, join(regionsFolder(dataDir), `${name}@${time}`));
  await retire(dataDir, earlier);
}

/** False if there is no such region. */
export async function removeRegion(
  dataDir: string,
  name: string,
): Promise<boolean> {
  const editions = editionsOf(dataDir, name);
  await retire(dataDir, editions);
  return editions.length > 0;
}
