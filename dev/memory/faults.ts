import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { signedOut } from '../../server/src/accounts/guard';
import { Failure } from '../../server/src/failures';

/** Past the second after which the app shows a spinner. */
export const DELAY_MS = 2000;

/**
 * `delay` answers late, `fail` with 503 and `401` with that.
 * `hang` carries a request out, and never answers.
 */
export const FAULTS = ['none', 'delay', 'fail', 'hang', '401'] as const;
export type Fault = (typeof FAULTS)[number];

/** Returns what chooses the fault. Choosing cuts open streams, so that they meet it too. */
export function addFaults(app: FastifyInstance): (fault: Fault) => void {
  const unfinished = new Set<ServerResponse>();
  let fault: Fault = 'none';

  app.addHook('onRequest', async (_, { raw }) => {
    unfinished.add(raw);
    raw.once('close', () => unfinished.delete(raw));
    if (fault === 'fail') throw new Failure(503, 'unavailable', 'As asked.');
    if (fault === '401') throw signedOut();
    if (fault === 'delay') await sleep(DELAY_MS);
  });
  app.addHook('onSend', (_request, _reply, _payload, send) => {
    if (fault !== 'hang') send();
  });

  return next => {
    fault = next;
    unfinished.forEach(response => response.destroy());
  };
}
