import Fastify from 'fastify';

import { LIMITS } from '../../core/limits';
import type { Backing } from '../../server/src/backing';
import { sendFailure } from '../../server/src/failures';
import { Signals } from '../../server/src/live/signals';
import { sharingRoutes } from '../../server/src/sharing/sharingRoutes';
import { syncRoutes } from '../../server/src/sync/syncRoutes';

import { addFaults, type Fault } from './faults';
import { memoryAccounts } from './memoryAccounts';
import { memoryShareStore } from './memoryShareStore';
import { memorySyncStore, type Owners } from './memorySyncStore';

type MemoryBackend = {
  address: string;
  setFault: (fault: Fault) => void;
  close: () => Promise<void>;
};

/** The server's own sync and sharing routes, with memory for a database. It purges nothing and limits no tries. */
export async function startMemoryBackend(
  now = Date.now,
): Promise<MemoryBackend> {
  const owners: Owners = new Map();
  const signals = new Signals();
  const { routes, ...sessions } = memoryAccounts(owners, { now, signals });
  const backing: Backing = {
    ...sessions,
    now,
    signals,
    syncStore: memorySyncStore(owners),
    shareStore: memoryShareStore(owners),
    countCodeTry: async () => undefined,
  };

  const app = Fastify({
    bodyLimit: LIMITS.requestBytes,
    forceCloseConnections: true,
  });
  const setFault = addFaults(app);
  app.decorateRequest('session');
  app.setErrorHandler(sendFailure);
  await app.register(routes);
  await app.register(syncRoutes, backing);
  await app.register(sharingRoutes, backing);

  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return { address, setFault, close: () => app.close() };
}
