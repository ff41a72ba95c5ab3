import Fastify, { type FastifyInstance } from 'fastify';

import { LIMITS } from '../../core/limits';

import { accountRoutes } from './accounts/accountRoutes';
import type { Context } from './context';
import { openDatabase } from './database';
import { Failure, sendFailure } from './failures';
import { startRelay } from './live/relay';
import { Signals } from './live/signals';
import { migrate } from './migrations';
import { postgresBacking } from './postgresBacking';
import { keepPurging } from './purge';
import type { Settings } from './settings';
import { sharingRoutes } from './sharing/sharingRoutes';
import { syncRoutes } from './sync/syncRoutes';
import { webRoutes } from './webRoutes';

export type ServerOptions = {
  settings: Settings;
  now: () => number;
  /** The folder of the built web app; without it only the API is served. */
  webRoot?: string;
};

export type Server = { app: FastifyInstance; context: Context };

/** Migrates the database and returns a server that is ready to listen. */
export async function createServer({
  settings,
  now,
  webRoot,
}: ServerOptions): Promise<Server> {
  const app = Fastify({
    logger: { level: settings.logLevel },
    bodyLimit: LIMITS.requestBytes,
    forceCloseConnections: true,
  });
  const { log } = app;
  const context: Context = {
    settings,
    now,
    log,
    signals: new Signals(),
    ...openDatabase(settings, log),
  };
  app.addHook('onClose', () => context.pool.end());
  await migrate(context.db);

  const stopRelay = startRelay(context);
  const stopPurging = keepPurging(context);
  app.addHook('onClose', () => {
    stopPurging();
    return stopRelay();
  });

  app.decorateRequest('session');
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new Failure(404, 'notFound', 'There is no such route.');
  });

  const backing = postgresBacking(context);
  await app.register(accountRoutes, context);
  await app.register(syncRoutes, backing);
  await app.register(sharingRoutes, backing);
  if (webRoot) {
    app.get('/', (_, reply) => reply.redirect('/app/'));
    await app.register(webRoutes, { prefix: '/app', root: webRoot });
  }
  return { app, context };
}
