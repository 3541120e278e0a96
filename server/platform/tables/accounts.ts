import type { User } from '#domain/user';
import type { Moderation } from './safety';

export interface UserRow extends Omit<User, 'createdAt'> {
  passwordHash: string | null;
  moderation: Moderation;
  marksRevision: number;
  createdAt: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    users: UserRow;
    sessions: { tokenHash: string; userId: string; expiresAt: number };
  }
}
