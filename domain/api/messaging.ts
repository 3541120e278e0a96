import { messageSchema } from '../message';
import { subjectRefSchema, threadSchema } from '../thread';
import type { Api } from './endpoint';
import { idParams, pageOf, pageQuery } from './parameters';

/** Messages are sent, and marked read, over the socket. */
export const messagingApi = {
  openThread: {
    method: 'post',
    path: '/threads',
    summary: 'Start, or find, your thread with the seller of a sale or item',
    access: 'active',
    body: subjectRefSchema,
    response: threadSchema,
  },
  listThreads: {
    method: 'get',
    path: '/threads',
    summary: 'List your threads, latest message first',
    access: 'account',
    query: pageQuery,
    response: pageOf(threadSchema),
  },
  getThread: {
    method: 'get',
    path: '/threads/:id',
    summary: 'Read one of your threads',
    access: 'account',
    params: idParams,
    response: threadSchema,
  },
  listMessages: {
    method: 'get',
    path: '/threads/:id/messages',
    summary: 'List the messages of one of your threads, newest first',
    access: 'account',
    params: idParams,
    query: pageQuery,
    response: pageOf(messageSchema),
  },
} as const satisfies Api;
