import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

const LONGEST_WAIT_MS = 5000;

/** On closing, lets requests under way finish before their connections are cut. */
export async function drain(app: FastifyInstance): Promise<void> {
  const underWay = new Set<ServerResponse>();
  app.server.on('request', (_, response) => {
    underWay.add(response);
    response.once('close', () => underWay.delete(response));
  });

  app.addHook('preClose', async () => {
    await Promise.race([
      Promise.allSettled(
        [...underWay].map(response => once(response, 'close')),
      ),
      sleep(LONGEST_WAIT_MS, null, { ref: false }),
    ]);
  });
}
