import type {
  PhotoFacts,
  PhotoSource,
  PickOutcome,
} from '../types/photo-picker.types';

export interface PickedPhoto extends PhotoFacts {
  file: File;
}

const ACCEPTED = 'image/jpeg,image/png,image/webp,.heic,.heif';

export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<PickOutcome<PickedPhoto>> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED;
  input.hidden = true;
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  } else {
    input.multiple = limit > 1;
  }

  // Safari sends no events to an input outside the page.
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const photos = Array.from(input.files ?? [], file => ({
    file,
    name: file.name,
    bytes: file.size,
  }));
  return photos.length > 0
    ? { status: 'picked', photos }
    : { status: 'cancelled' };
}
