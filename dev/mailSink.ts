import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type Mail = { to: string[]; subject: string; text: string };

export type MailSink = {
  /** The settings that make a server send its mail here. */
  environment: Record<string, string>;
  close: () => Promise<void>;
};

/** An SMTP server that delivers nothing, and hands each message to `onMail`, which may refuse it by throwing. */
export async function startMailSink(
  onMail: (mail: Mail) => void | Promise<void>,
): Promise<MailSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => {
      const to = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const { port } = smtp.server.address() as AddressInfo;
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Denk <denk@example.com>',
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
