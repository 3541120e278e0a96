import type { messagingApi } from '#domain/api/messaging';
import type { Routes } from '../route';
import { messagePresenter } from './message.view';
import { listMessagesOf } from './messages.store';
import { threadPresenter, toThread } from './thread.view';
import { openThread } from './threads.service';
import { getOwnThread, listInbox } from './threads.store';

export const messagingRoutes: Routes<typeof messagingApi> = {
  async openThread({ context, viewer, body }) {
    return toThread(context, viewer, await openThread(context, viewer, body));
  },

  async listThreads({ context, viewer, query }) {
    const { results, next } = await listInbox(context.db, viewer.id, query);
    const present = await threadPresenter(context, viewer, results);
    return { results: results.map(present), next };
  },

  async getThread({ context, viewer, params }) {
    const thread = await getOwnThread(context.db, viewer.id, params.id);
    return toThread(context, viewer, thread);
  },

  async listMessages({ context, viewer, params, query }) {
    const { id } = await getOwnThread(context.db, viewer.id, params.id);
    const { results, next } = await listMessagesOf(context.db, id, query);
    const present = messagePresenter(context, viewer, id);
    return { results: await Promise.all(results.map(present)), next };
  },
};
