import { SECOND_MS } from '#domain/units';
import { setImmediate as afterTheReply } from 'node:timers/promises';
import PQueue from 'p-queue';
import { perServer, type Context } from './context';
import type { Settings } from './settings';

const MAILS_AT_ONCE = 4;
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const mailQueue = perServer(
  () => new PQueue({ concurrency: MAILS_AT_ONCE }),
  queue => queue.onIdle(),
);

/** Writes and sends a mail, if there is one, without holding up the request. */
export function sendMailLater(
  context: Context,
  write: () => Promise<Mail | undefined>,
) {
  async function writeAndSend() {
    await afterTheReply();
    const mail = await write();
    if (mail) {
      await send(context.settings, mail);
    }
  }
  mailQueue(context)
    .add(writeAndSend)
    .catch(err => context.log.error({ err }, 'A mail was not sent'));
}

async function send(settings: Settings, mail: Mail) {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL = '' } = settings;
  const { createTransport } = await import('nodemailer');
  await createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({
    from: MAIL_FROM ?? `Yard Sale <no-reply@${new URL(PUBLIC_URL).hostname}>`,
    ...mail,
  });
}
