import Fastify, { type FastifyInstance } from 'fastify';

import { LIMITS } from '../../core/limits';

import { accountRoutes } from './accounts/accountRoutes';
import type { Context } from './context';
import { openDatabase } from './database';
import { Failure, sendFailure } from './failures';
import { migrate } from './migrations';
import type { Settings } from './settings';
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
    ...openDatabase(settings, log),
  };
  app.addHook('onClose', () => context.pool.end());
  await migrate(context.db);

  app.decorateRequest('session');
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new Failure(404, 'notFound', 'There is no such route.');
  });

  await app.register(accountRoutes, context);
  if (webRoot) {
    app.get('/', (_, reply) => reply.redirect('/app/'));
    await app.register(webRoutes, { prefix: '/app', root: webRoot });
  }
  return { app, context };
}
