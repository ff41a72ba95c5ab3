import { EventEmitter, once } from 'node:events';

import getPort from 'get-port';

import { startAppleStandIn } from '../dev/apple/standIn';
import { type Mail, startMailSink } from '../dev/mailSink';

import { startTestServer } from './server';

/** The real server, set up for mail and Apple, with a stand-in for each. */
export async function startServerWithStandIns(webRoot?: string) {
  const inbox = new EventEmitter();
  const sink = await startMailSink(mail => {
    inbox.emit('mail', mail);
  });
  const apple = await startAppleStandIn((): number => server.clock.now());
  const port = await getPort();
  const server = await startTestServer({
    port,
    webRoot,
    environment: {
      ...sink.environment,
      ...apple.environment,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
    },
  });

  return {
    ...server,
    apple,
    /** The next mail that the action causes, and the code in it. */
    mailAfter: async (action: () => Promise<unknown>) => {
      const [[mail]] = await Promise.all([
        once(inbox, 'mail') as Promise<[Mail]>,
        action(),
      ]);
      return { ...mail, code: mail.text.match(/\d{4} \d{4}/)![0] };
    },
    close: async () => {
      await server.close();
      await Promise.all([sink.close(), apple.close()]);
    },
  };
}

export type ServerWithStandIns = Awaited<
  ReturnType<typeof startServerWithStandIns>
>;
