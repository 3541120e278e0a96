import { removeKeptPhoto } from '../../services/photo-files.service';
import { defineStored } from '../storage/stored-value';
import type { Draft, DraftPhoto } from './draft';
import { cancelUpload, upload } from './uploads';

export async function dropPhoto({ file }: DraftPhoto) {
  if (file) {
    cancelUpload(file);
    await removeKeptPhoto(file);
  }
}

/** The current account's drafts of one kind, the last edited first. */
export function defineDrafts<Values>(kind: string) {
  type Stored = Draft<Values>;
  const dropPhotosOf = (drafts: Stored[]) =>
    Promise.all(drafts.flatMap(draft => draft.photos).map(dropPhoto));

  const { get, subscribe, update } = defineStored<Stored[]>({
    name: `${kind}-drafts`,
    version: 1,
    scope: 'account',
    initial: [],
    adopt: (guests, own) => [...guests, ...own],
    isUnsent: drafts => drafts.length > 0,
    cleanUp: dropPhotosOf,
  });

  const allBut = (id: string) => get().filter(draft => draft.id !== id);

  /** Does nothing if the draft has gone meanwhile. */
  const revise = (id: string, changesTo: (draft: Stored) => Partial<Stored>) =>
    update(drafts =>
      drafts.map(draft =>
        draft.id === id ? { ...draft, ...changesTo(draft) } : draft,
      ),
    );

  async function remove(id: string) {
    const removed = get().filter(draft => draft.id === id);
    await update(() => allBut(id));
    await dropPhotosOf(removed);
  }

  /** Stores each photo's success, so that a restart does not repeat it. */
  const uploadPhoto = (id: string, file: string) =>
    upload(file, url =>
      revise(id, ({ photos }) => ({
        photos: photos.map(photo =>
          photo.file === file ? { file, url } : photo,
        ),
      })),
    );

  return {
    get,
    subscribe,
    find: (id: string) => get().find(draft => draft.id === id),
    put: (draft: Stored) => update(() => [draft, ...allBut(draft.id)]),
    revise,
    remove,
    uploadPhoto,
  };
}

export type Drafts<Values> = ReturnType<typeof defineDrafts<Values>>;
