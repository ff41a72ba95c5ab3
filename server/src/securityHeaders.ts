import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The reader runs as WebAssembly, in workers.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      // react-native-web and the print frame write their styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Apple's window answers through its opener.
  crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  xFrameOptions: { action: 'deny' },
});

export function securityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  // No cache may keep an account's data; the web app's files say otherwise for themselves.
  reply.header('cache-control', 'no-store');
  setHeaders(request.raw, reply.raw, done);
}
