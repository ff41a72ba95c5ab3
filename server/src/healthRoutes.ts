import type { FastifyInstance } from 'fastify';

import type { Context } from './context';

const QUIET = { logLevel: 'silent' } as const;

export async function healthRoutes(
  app: FastifyInstance,
  { pool }: Context,
): Promise<void> {
  app.get('/health/live', QUIET, async () => ({ status: 'ok' }));

  app.get('/health/ready', QUIET, async () => {
    await pool.query('select');
    return { status: 'ok' };
  });
}
