import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

type Fault = Error & { code?: string; constraint?: string };

/** An error's message can quote a row or an address, so only its kind and its place are kept. */
function describeFault({
  name,
  code,
  constraint,
  message,
  stack = '',
}: Fault): { type: string; message: string; stack: string } {
  return {
    type: name,
    message: [code, constraint].filter(Boolean).join(' '),
    stack:
      stack
        .replace(message, '')
        .match(/^ +at .*/gm)
        ?.join('\n') ?? '',
  };
}

/** Fastify's own request lines hold the URL and the client's address, so `logRequest` replaces them. */
export function logOptions(
  level: string,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: {
      level,
      serializers: { err: describeFault, req: ({ method }) => ({ method }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function logRequest(
  { log, method, routeOptions }: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  log.info({
    method,
    route: routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}
