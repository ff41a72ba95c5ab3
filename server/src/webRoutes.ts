import { join, sep } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Failure } from './failures';

const FILE_ADDRESS = /^[^?]*\.\w+(\?|$)/;

/** The built web app. An address that names no file is one of its screens. */
export async function webRoutes(
  app: FastifyInstance,
  { root }: { root: string },
): Promise<void> {
  // Only the files in here have their content's hash in their name.
  const hashed = join(root, 'assets', sep);
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.headers({
        'cache-control': path.startsWith(hashed)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
        vary: 'accept-encoding',
      }),
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    if (!['GET', 'HEAD'].includes(method) || FILE_ADDRESS.test(url))
      throw new Failure(404, 'notFound', 'There is no such file.');
    return reply.sendFile('index.html');
  });
}
