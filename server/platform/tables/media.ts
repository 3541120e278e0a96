export interface PhotoRow {
  id: string;
  ownerId: string;
  width: number;
  height: number;
  placeholder: string;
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
