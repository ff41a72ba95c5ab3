import Fastify, { type FastifyInstance } from 'fastify';

import { LIMITS } from '../../core/limits';

import { accountRoutes } from './accounts/accountRoutes';
import { appLinkRoutes } from './appLinkRoutes';
import type { Context } from './context';
import { cutHungConnections, openDatabase } from './database';
import { drain } from './drain';
import { Failure, sendFailure } from './failures';
import { healthRoutes } from './healthRoutes';
import { startRelay } from './live/relay';
import { Signals } from './live/signals';
import { logOptions, logRequest } from './logging';
import { migrate } from './migrations';
import { postgresBacking } from './postgresBacking';
import { keepPurging } from './purge';
import { securityHeaders } from './securityHeaders';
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

const UPLOAD_TIMEOUT_MS = 60_000;

/** Migrates the database and returns a server that is ready to listen. */
export async function createServer({
  settings,
  now,
  webRoot,
}: ServerOptions): Promise<Server> {
  const app = Fastify({
    ...logOptions(settings.logLevel),
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: sendFailure,
    requestTimeout: UPLOAD_TIMEOUT_MS,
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
  // Only now, since a migration may take long.
  cutHungConnections(context.pool);

  const stopRelay = startRelay(context);
  const stopPurging = keepPurging(context);
  app.addHook('onClose', () => {
    stopPurging();
    return stopRelay();
  });

  app.decorateRequest('session');
  app.addHook('onRequest', securityHeaders);
  app.addHook('onResponse', logRequest);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new Failure(404, 'notFound', 'There is no such route.');
  });

  const backing = postgresBacking(context);
  await app.register(healthRoutes, context);
  await app.register(appLinkRoutes, context);
  await app.register(accountRoutes, context);
  await app.register(syncRoutes, backing);
  await app.register(sharingRoutes, backing);
  if (webRoot) {
    for (const path of ['/', '/app'])
      app.get(path, (_, reply) => reply.redirect('/app/'));
    await app.register(webRoutes, { prefix: '/app', root: webRoot });
  }
  // Last, so that the streams have been ended by the time it waits.
  await app.register(drain);
  return { app, context };
}
