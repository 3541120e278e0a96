import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free port. */
export async function openMailbox(smtpOptions = {}) {
  const unread = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...smtpOptions,
    async onData(stream, { envelope }, accept) {
      const { from, text } = await PostalMime.parse(await buffer(stream));
      const link = text.match(/https?:\S+/)?.[0];
      unread.push({
        from: from.address,
        to: envelope.rcptTo[0].address,
        text,
        link: link && new URL(link),
      });
      arrivals.emit('mail');
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    unread,
    /** The settings that send a server's mail here. */
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      PUBLIC_URL: 'https://sales.example.com',
    },
    async next() {
      if (unread.length === 0) {
        await once(arrivals, 'mail');
      }
      return unread.shift();
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
