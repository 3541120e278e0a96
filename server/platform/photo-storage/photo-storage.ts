import type { PhotoSize } from '#domain/photo';

export interface PhotoFile {
  id: string;
  size: PhotoSize;
}

export interface PhotoStorage {
  /** Stores the whole file durably, or none of it. */
  write(file: PhotoFile, bytes: Buffer): Promise<void>;
  read(file: PhotoFile): Promise<Buffer | null>;
  /** Succeeds if the file is already gone. */
  remove(file: PhotoFile): Promise<void>;
}

/** Spread over 256 folders, so that none grows huge. */
export const keyOf = ({ id, size }: PhotoFile) =>
  `photos/${id.slice(0, 2)}/${id}-${size}.jpg`;
