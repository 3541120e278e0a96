import type { MessageKind } from '#domain/message';
import type { AppNotification } from '#domain/notification';
import type { SubjectRef } from '#domain/thread';
import type { Moderation } from './safety';

export interface ThreadRow extends SubjectRef {
  id: string;
  buyerId: string;
  sellerId: string;
  buyerUnread: number;
  sellerUnread: number;
  lastMessageId: string | null;
  lastMessageAt: number;
}

export interface MessageRow {
  id: string;
  threadId: string;
  senderId: string;
  kind: MessageKind;
  body: string;
  photoUrl: string | null;
  saleId: string | null;
  masked: boolean;
  moderation: Moderation;
  createdAt: number;
}

/** What happened, who did it and what it is about. */
export interface News extends Pick<
  AppNotification,
  'type' | 'refType' | 'refId'
> {
  actorId: string;
}

export interface NotificationRow extends News {
  id: string;
  userId: string;
  count: number;
  read: boolean;
  createdAt: number;
}

/** News that part of its audience has yet to be told. */
export interface BroadcastRow extends News {
  id: string;
  /** The audience is told in order of id, and has been up to this one. */
  lastUserId: string | null;
  createdAt: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    threads: ThreadRow;
    messages: MessageRow;
    notifications: NotificationRow;
    broadcasts: BroadcastRow;
  }
}
