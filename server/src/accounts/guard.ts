import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { Failure } from '../failures';
import { sha256 } from '../secrets';

import { type Session, sessionFinder } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `guard`. */
    session: Session;
  }
}

export function signedOut(): Failure {
  return new Failure(401, 'signedOut', 'Sign in first.', {
    headers: { 'www-authenticate': 'Bearer' },
  });
}

export function tokenHashOf(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw signedOut();
  return sha256(token);
}

/** An `onRequest` hook that lets only a live session through. */
export function guard(
  context: Context,
): (request: FastifyRequest) => Promise<void> {
  const findSession = sessionFinder(context);
  return async request => {
    const session = await findSession(tokenHashOf(request));
    if (!session) throw signedOut();
    request.session = session;
  };
}
