import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Failure } from './failures';

/** The built web app. Any address that a browser opens as a page is one of its screens. */
export async function webRoutes(
  app: FastifyInstance,
  { root }: { root: string },
): Promise<void> {
  await app.register(fastifyStatic, { root });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /\.\w+(\?|$)/.test(request.url))
      throw new Failure(404, 'notFound', 'There is no such file.');
    return reply.sendFile('index.html');
  });
}
