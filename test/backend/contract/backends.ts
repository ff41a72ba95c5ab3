import { startMemoryBackend } from '../../../dev/memory/memoryBackend';
import { istanbul } from '../../lists';
import { startTestServer } from '../../server';

async function startStandIn() {
  let offset = 0;
  const clock = {
    now: () => Date.now() + offset,
    set: (instant: number) => void (offset = instant - Date.now()),
  };
  return { ...(await startMemoryBackend(clock.now)), clock };
}

export type Backend = Pick<
  Awaited<ReturnType<typeof startTestServer>>,
  'address' | 'close'
> & { clock: { now: () => number; set: (instant: number) => void } };

const BACKENDS: [string, () => Promise<Backend>][] = [
  ['the real server', startTestServer],
  ['the stand-in', startStandIn],
];

/** Runs the same tests on both backends. Each test starts on 10 March at 07:00. */
export function onBothBackends(tests: (server: Backend) => void): void {
  describe.each(BACKENDS)('%s', (_, start) => {
    const server = {} as Backend;
    beforeAll(async () => Object.assign(server, await start()));
    beforeEach(() => server.clock.set(istanbul('03-10 07:00')));
    afterAll(() => server.close());
    tests(server);
  });
}
