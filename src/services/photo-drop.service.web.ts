import type { PickedPhoto } from './photo-picker.service.web';

/** Hears of files that are dropped on the page or pasted into it. */
export function watchDroppedPhotos(
  listener: (photos: PickedPhoto[]) => void,
): () => void {
  const watch = new AbortController();
  const options = { signal: watch.signal };

  function take(event: Event, transfer: DataTransfer | null) {
    const files = Array.from(transfer?.files ?? []);
    if (files.length > 0) {
      event.preventDefault();
      listener(
        files.map(file => ({ file, name: file.name, bytes: file.size })),
      );
    }
  }

  function allowFiles(event: DragEvent) {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
    }
  }

  window.addEventListener('dragover', allowFiles, options);
  window.addEventListener(
    'drop',
    drop => take(drop, drop.dataTransfer),
    options,
  );
  window.addEventListener(
    'paste',
    paste => take(paste, paste.clipboardData),
    options,
  );
  return () => watch.abort();
}
