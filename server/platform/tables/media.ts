export interface PhotoRow {
  id: string;
  ownerId: string;
  width: number;
  height: number;
  placeholder: string;
  /** Until then it is served, so that its owner can see it in a form. */
  wasUsed: boolean;
  /** When it goes, unless something uses it then. */
  sweepAt: number | null;
  createdAt: number;
}

export interface PhotoHolder {
  holderType: 'sale' | 'item' | 'user' | 'message';
  holderId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    photos: PhotoRow;
    photoUses: PhotoHolder & { photoId: string };
  }
}
