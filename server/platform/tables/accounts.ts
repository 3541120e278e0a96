import type { User } from '#domain/user';
import type { Moderation } from './safety';

export interface UserRow extends Omit<
  User,
  'createdAt' | 'hasPassword' | 'postsHidden'
> {
  passwordHash: string | null;
  googleSubject: string | null;
  moderation: Moderation;
  marksRevision: number;
  createdAt: number;
}

export interface TokenRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    users: UserRow;
    sessions: TokenRow;
    passwordResets: TokenRow;
  }
}
