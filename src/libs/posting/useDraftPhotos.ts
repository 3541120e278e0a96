import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PickedPhoto } from '../../services/photo-picker.service';
import { useOnline } from '../hooks/useOnline';
import { useUser } from '../session/session';
import { useRequireAccount } from '../session/useRequireAccount';
import { useStore } from '../utils/store.utils';
import { keepPhotos } from './choose-photos';
import type { DraftPhoto } from './draft';
import { dropPhoto } from './draft-store';
import { uploads, type Upload } from './uploads';

/** After this many returns of the connection, a failed upload waits for Retry. */
const AUTOMATIC_RETRIES = 2;

export interface FormPhoto extends DraftPhoto {
  upload: Upload | { status: 'waiting' | 'done' };
}

interface PhotoList {
  photos: DraftPhoto[];
  max: number;
  /** The list as it is now, which may be later than the last render. */
  read: () => DraftPhoto[];
  write: (photos: DraftPhoto[]) => void;
  upload: (file: string) => Promise<unknown>;
}

export function moveWithin<Entry>(list: Entry[], from: number, to: number) {
  const moved = [...list];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** A form's photos, which upload whenever there is an account and a network. */
export function useDraftPhotos(list: PhotoList) {
  const { max, read, write } = list;
  const requireAccount = useRequireAccount();
  const states = useStore(uploads);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [batchesWaiting, setBatchesWaiting] = useState(0);
  const lastBatch = useRef<Promise<unknown>>(Promise.resolve());

  const photos = list.photos.map((photo): FormPhoto => {
    const upload = states[photo.file ?? ''] ?? { status: 'waiting' };
    return { ...photo, upload: photo.url ? { status: 'done' } : upload };
  });

  function startUpload({ file }: DraftPhoto) {
    if (file) {
      // The photo's own tile shows a failure.
      list.upload(file).catch(() => {});
    }
  }
  useAutomaticUploads(photos, startUpload);

  async function add(picked: PickedPhoto[]) {
    if (picked.length === 0) {
      return;
    }
    const areFirst = read().length === 0;
    const batch = lastBatch.current.then(() =>
      keepPhotos(picked, max - read().length, file =>
        write([...read(), { file }]),
      ),
    );
    lastBatch.current = batch;
    setBatchesWaiting(count => count + 1);
    setRefusals(await batch);
    setBatchesWaiting(count => count - 1);
    if (areFirst && read().length > 0) {
      await requireAccount();
    }
  }

  function remove(index: number) {
    const kept = [...read()];
    const removed = kept.splice(index, 1);
    write(kept);
    setRefusals([]);
    removed.forEach(dropPhoto);
  }

  return {
    photos,
    max,
    refusals,
    isAdding: batchesWaiting > 0,
    add,
    remove,
    move: (from: number, to: number) => write(moveWithin(read(), from, to)),
    retry: startUpload,
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;

function useAutomaticUploads(
  photos: FormPhoto[],
  start: (photo: DraftPhoto) => void,
) {
  const isOnline = useOnline();
  const canUpload = useUser()?.status === 'active' && isOnline;
  const retriesLeft = useRef(AUTOMATIC_RETRIES);
  const thatAre = (status: FormPhoto['upload']['status']) =>
    photos.filter(photo => photo.upload.status === status);

  useEffect(() => {
    if (canUpload) {
      thatAre('waiting').forEach(start);
    }
  });

  const retryFailed = useEffectEvent(() => {
    const failed = thatAre('failed');
    if (failed.length > 0 && retriesLeft.current > 0) {
      retriesLeft.current -= 1;
      failed.forEach(start);
    }
  });
  useEffect(() => {
    if (canUpload) {
      retryFailed();
    }
  }, [canUpload]);
}
