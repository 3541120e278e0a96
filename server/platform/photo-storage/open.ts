import { perServer } from '../context';
import type { Settings } from '../settings';
import { diskStorage } from './disk';
import { s3Storage } from './s3';

export const openPhotoStorage = (settings: Settings) =>
  settings.S3_BUCKET ? s3Storage(settings) : diskStorage(settings.DATA_DIR);

export const photoStorageOf = perServer(({ settings }) =>
  openPhotoStorage(settings),
);
