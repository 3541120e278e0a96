import { omit } from 'es-toolkit';
import { messagingApi } from '#domain/api/messaging';
import type { Message, NewMessage } from '#domain/message';
import { removeKeptPhoto } from '../../services/photo-files.service';
import { sendAndAwaitAck } from '../../services/socket.service';
import { showToast } from '../feedback/toast';
import type { Sending } from '../outbox/courier';
import { defineWrite, type QueuedWrite } from '../outbox/outbox';
import { uploadKeptPhoto } from '../posting/upload-photo';
import { pagedQuery, refreshCalls } from '../queries/api-queries';
import { addToNewestFirst } from '../queries/newest-first';
import { describeError } from '../utils/error.utils';

export interface OutgoingMessage extends Omit<NewMessage, 'id'> {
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

/** Uploads a photo only once, however many tries its message takes. */
async function withPhotoUploaded(
  message: OutgoingMessage,
  { saveProgress }: Sending<OutgoingMessage>,
): Promise<OutgoingMessage> {
  if (!message.file || message.photoUrl) {
    return message;
  }
  const { url: photoUrl } = await uploadKeptPhoto(message.file);
  const uploaded = { ...message, photoUrl };
  await saveProgress(uploaded);
  return uploaded;
}

export const outgoingMessages = defineWrite<OutgoingMessage>({
  kind: 'message',
  cleanUp: removeFile,
  async send(payload, sending) {
    const { id } = sending;
    const fields = omit(await withPhotoUploaded(payload, sending), ['file']);
    const ack = await sendAndAwaitAck({ type: 'message:send', id, ...fields });
    addToThread(ack.message);
    await discardMessage({ id, payload });
  },
});

/** False, after saying so, if the device could not store it. */
export async function queueMessage(
  message: OutgoingMessage,
  id?: string,
): Promise<boolean> {
  try {
    await outgoingMessages.enqueue(message, id);
    return true;
  } catch (error) {
    showToast(describeError(error));
    return false;
  }
}

/** Starts afresh, since an unused upload may have been swept by now. */
export const retryMessage = ({ id, payload }: QueuedWrite<OutgoingMessage>) =>
  queueMessage(omit(payload, ['photoUrl']), id);

/** The write goes first, so that none is ever left without its photo. */
export async function discardMessage({
  id,
  payload,
}: Pick<QueuedWrite<OutgoingMessage>, 'id' | 'payload'>): Promise<void> {
  await outgoingMessages.discard(id);
  await removeFile(payload);
}
