import { createServer } from '../server/src/server';
import { readSettings, type Settings } from '../server/src/settings';

import { createTestDatabase } from './database';

type Options = {
  /** Without it, the server gets a database of its own, dropped on closing. */
  databaseUrl?: string;
  webRoot?: string;
  port?: number;
  environment?: Record<string, string>;
  settings?: Partial<Settings>;
};

/** Keeps running from whatever instant it is set to. */
function settableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set: (instant: number) => {
      offset = instant - Date.now();
    },
    reset: () => {
      offset = 0;
    },
  };
}

/** The real server, in this process, on a free port. */
export async function startTestServer(options: Options = {}) {
  const own = options.databaseUrl ? null : await createTestDatabase();
  const settings = {
    ...readSettings({
      DATABASE_URL: options.databaseUrl ?? own?.url,
      LOG_LEVEL: 'error',
      TRIES_PER_ADDRESS: '1000000',
      ...options.environment,
    }),
    ...options.settings,
  };
  const clock = settableClock();
  const { app, context } = await createServer({
    settings,
    now: clock.now,
    webRoot: options.webRoot,
  });

  return {
    address: await app.listen({ host: '127.0.0.1', port: options.port ?? 0 }),
    databaseUrl: settings.databaseUrl,
    clock,
    app,
    context,
    close: async () => {
      await app.close();
      await own?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
