import type { FastifyRequest } from 'fastify';

import type { Session } from './accounts/sessions';
import type { Signals } from './live/signals';
import type { ShareStore } from './sharing/shareStore';
import type { SyncStore } from './sync/syncStore';

/** All that the sync and sharing routes stand on. They hold no SQL themselves. */
export type Backing = {
  now: () => number;
  signals: Signals;
  syncStore: SyncStore;
  shareStore: ShareStore;
  /** Sets `request.session`, or refuses with 401. */
  guard: (request: FastifyRequest) => Promise<void>;
  /** Those of the sessions that have not ended. */
  stillOpen: (sessions: Session[]) => Promise<Session[]>;
  /** Counts one try of a share code, and refuses with 429 past the limit. */
  countCodeTry: (request: FastifyRequest) => Promise<void>;
};
