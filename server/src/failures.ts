import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { LIMITS } from '../../core/limits';
import type { Problem } from '../../core/schemas/problem.schema';

import { isOutage } from './database';

/** A refusal that a route throws. */
export class Failure extends Error {
  readonly status: number;
  readonly code: string;
  readonly headers: Record<string, string>;

  constructor(
    status: number,
    code: string,
    message: string,
    {
      headers = {},
      cause,
    }: ErrorOptions & { headers?: Record<string, string> } = {},
  ) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}

function asFailure(error: FastifyError): Failure {
  if (error instanceof Failure) return error;
  if (v.isValiError(error)) {
    // The issue's own message quotes what was sent, which may be a password.
    const field = v.getDotPath(error.issues[0]) ?? 'The request';
    return new Failure(400, 'invalid', `${field} is missing or not valid.`);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = `A request holds at most ${LIMITS.requestBytes} bytes.`;
    return new Failure(413, 'tooLarge', limit);
  }
  if (statusCode < 500)
    return new Failure(statusCode, 'invalid', error.message);
  return isOutage(error)
    ? new Failure(503, 'unavailable', 'The database cannot be reached.')
    : new Failure(500, 'internal', 'The server failed.');
}

export function sendFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, headers } = asFailure(error);
  if (status >= 500) request.log.error({ err: error.cause ?? error }, message);
  return reply
    .code(status)
    .headers(headers)
    .send({ code, message } satisfies Problem);
}
