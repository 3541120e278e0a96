import { messagingApi } from '#domain/api/messaging';
import type { Message, NewMessage } from '#domain/message';
import { removeKeptPhoto } from '../../services/photo-files.service';
import { sendAndAwaitAck } from '../../services/socket.service';
import { showToast } from '../feedback/toast';
import { defineWrite, type QueuedWrite } from '../outbox/outbox';
import { uploadKeptPhoto } from '../posting/upload-photo';
import { pagedQuery, refreshCalls } from '../queries/api-queries';
import { addToNewestFirst } from '../queries/newest-first';
import { describeError } from '../utils/error.utils';

export interface OutgoingMessage extends Omit<NewMessage, 'id' | 'photoUrl'> {
  /** A kept photo, uploaded when the message's turn comes. */
  file?: string;
}

export const messagesOf = (threadId: string) => ({
  params: { id: threadId },
  query: {},
});

export function addToThread(message: Message): void {
  const input = messagesOf(message.threadId);
  addToNewestFirst(
    pagedQuery(messagingApi.listMessages, input).queryKey,
    message,
  );
  void refreshCalls(messagingApi.listThreads);
}

async function removeFile({ file }: OutgoingMessage) {
  if (file) {
    await removeKeptPhoto(file);
  }
}

export const outgoingMessages = defineWrite<OutgoingMessage>({
  kind: 'message',
  cleanUp: removeFile,
  async send(payload, { id }) {
    const { file, ...fields } = payload;
    const photoUrl = file && (await uploadKeptPhoto(file)).url;
    const frame = { type: 'message:send', id, photoUrl, ...fields } as const;
    addToThread((await sendAndAwaitAck(frame)).message);
    await discardMessage({ id, payload });
  },
});

/** False, after saying so, if the device could not store it. */
export async function queueMessage(message: OutgoingMessage): Promise<boolean> {
  try {
    await outgoingMessages.enqueue(message);
    return true;
  } catch (error) {
    showToast(describeError(error));
    return false;
  }
}

/** The write goes first, so that none is ever left without its photo. */
export async function discardMessage({
  id,
  payload,
}: Pick<QueuedWrite<OutgoingMessage>, 'id' | 'payload'>): Promise<void> {
  await outgoingMessages.discard(id);
  await removeFile(payload);
}
