import { omit, Semaphore } from 'es-toolkit';
import { ApiError, offlineError } from '../../services/api-error';
import { currentUser } from '../session/session';
import { createStore } from '../utils/store.utils';
import { uploadKeptPhoto } from './upload-photo';

const UPLOADS_AT_ONCE = 3;

export type Upload =
  | { status: 'uploading'; progress: number }
  /** A refused photo would only be refused again. */
  | { status: 'failed' | 'refused'; error: unknown };

/** The uploads that are under way or went wrong, by the name of their file. */
export const uploads = createStore<Partial<Record<string, Upload>>>({});

const slots = new Semaphore(UPLOADS_AT_ONCE);
const underWay = new Map<string, { url: Promise<string>; stop(): void }>();

const report = (file: string, state: Upload) =>
  uploads.set({ ...uploads.get(), [file]: state });

const forget = (file: string) => uploads.set(omit(uploads.get(), [file]));

async function uploadInTurn(file: string, signal: AbortSignal) {
  const ownerId = currentUser()?.id;
  const isWanted = () => !signal.aborted && currentUser()?.id === ownerId;
  const onProgress = (progress: number) =>
    report(file, { status: 'uploading', progress });

  onProgress(0);
  await slots.acquire();
  try {
    if (!isWanted()) {
      throw offlineError();
    }
    const { url } = await uploadKeptPhoto(file, { signal, onProgress });
    return url;
  } catch (error) {
    if (isWanted()) {
      const isRefused = error instanceof ApiError && error.fields?.photo;
      report(file, { status: isRefused ? 'refused' : 'failed', error });
    } else {
      forget(file);
    }
    throw error;
  } finally {
    slots.release();
    underWay.delete(file);
  }
}

/** Starts an upload, or joins the one under way. It outlives any screen. */
export async function upload(
  file: string,
  onUploaded: (url: string) => unknown,
) {
  let running = underWay.get(file);
  if (!running) {
    const controller = new AbortController();
    const stop = () => controller.abort();
    running = { url: uploadInTurn(file, controller.signal), stop };
    underWay.set(file, running);
  }
  const url = await running.url;
  try {
    await onUploaded(url);
  } finally {
    forget(file);
  }
  return url;
}

export function cancelUpload(file: string) {
  underWay.get(file)?.stop();
  forget(file);
}
