import { perServer } from '../context';
import { diskStorage } from './disk';
import { s3Storage } from './s3';

export const photoStorageOf = perServer(({ settings }) =>
  settings.S3_BUCKET ? s3Storage(settings) : diskStorage(settings.DATA_DIR),
);
