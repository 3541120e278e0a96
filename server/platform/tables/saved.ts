import type { FavoriteTarget } from '#domain/api/saved';

export interface FavoriteRow extends FavoriteTarget {
  userId: string;
  createdAt: number;
}

export interface VisitRow {
  userId: string;
  saleId: string;
  visitedAt: number;
}

export interface FollowRow {
  followerId: string;
  sellerId: string;
  createdAt: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    favorites: FavoriteRow;
    visits: VisitRow;
    follows: FollowRow;
  }
}
