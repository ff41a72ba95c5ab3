import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { LIMITS } from '../../../core/limits';
import { Failure } from '../failures';

/** Returns what counts a reply among its account's open streams, or refuses it past the limit. */
export function streamCap(): (reply: FastifyReply) => void {
  const counts = new Map<string, number>();

  function count(userId: string, step: number): void {
    const open = (counts.get(userId) ?? 0) + step;
    if (open > LIMITS.streams) {
      const message = `An account holds at most ${LIMITS.streams} streams open.`;
      throw new Failure(429, 'tooManyStreams', message);
    }
    if (open > 0) counts.set(userId, open);
    else counts.delete(userId);
  }

  return ({ request, raw }) => {
    const { userId } = request.session;
    count(userId, 1);
    finished(raw, () => count(userId, -1));
  };
}
