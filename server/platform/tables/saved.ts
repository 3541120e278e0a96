export interface FavoriteRow {
  userId: string;
  targetType: 'sale' | 'item';
  targetId: string;
  createdAt: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    favorites: FavoriteRow;
    visits: { userId: string; saleId: string; visitedAt: number };
    follows: { followerId: string; sellerId: string; createdAt: number };
  }
}
