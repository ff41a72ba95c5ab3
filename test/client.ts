import { fetchStream } from '../src/platform/web/fetchStream';
import { createBackend } from '../src/services/backend';
import { RequestError } from '../src/services/requestError';
import type { Backend } from '../src/types/backend.type';

/** The app's own services, as a guest or with a token. */
export function clientOf(
  server: { address: string },
  signIn?: { accessToken: string },
): Backend {
  const backend = createBackend(server.address, fetchStream);
  if (signIn)
    backend.actFor({
      token: async () => signIn.accessToken,
      onExpired: () => undefined,
    });
  return backend;
}

/** "ok", or a refusal such as "401 signedOut". */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    error => {
      if (error instanceof RequestError) return `${error.status} ${error.code}`;
      throw error;
    },
  );
}

/** Resolves once the account's stream is open; `ended` gives the status that later ends it. */
export function openOwnStream(
  backend: Backend,
): Promise<{ ended: Promise<number | null> }> {
  return new Promise(opened => {
    const ended = new Promise<number | null>(onEnd => {
      backend.sync.watch(0, {
        onData: () => opened({ ended }),
        onPing: () => undefined,
        onEnd,
      });
    });
  });
}
