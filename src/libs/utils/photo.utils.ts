import { photoUrlAt, type PhotoSize } from '#domain/photo';
import { settings } from '../../services/settings.service';

/** Where to load one size of a photo from. A local file is left as it is. */
export function photoUri(url: string, size: PhotoSize): string {
  return url.startsWith('/media/')
    ? settings.serverUrl + photoUrlAt(url, size)
    : url;
}
