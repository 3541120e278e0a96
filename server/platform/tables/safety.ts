/** Held by reports until a moderator looks, or hidden by one. */
export type Moderation = 'held' | 'hidden' | null;

declare module 'knex/types/tables' {
  interface Tables {
    blocks: { blockerId: string; blockedId: string; createdAt: number };
  }
}
