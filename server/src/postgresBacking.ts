import { guard } from './accounts/guard';
import { sessionFinder } from './accounts/sessions';
import type { Backing } from './backing';
import type { Context } from './context';
import { postgresShareStore } from './sharing/postgresShareStore';
import { postgresSyncStore } from './sync/postgres/postgresSyncStore';
import {
  type Allowance,
  countAddressTry,
  countTry,
  TRY_WINDOW_MS,
} from './tries';

export const CODE_TRIES: Allowance = {
  scope: 'code',
  limit: 10,
  windowMs: TRY_WINDOW_MS,
};

export function postgresBacking(context: Context): Backing {
  const findSession = sessionFinder(context);
  return {
    now: context.now,
    signals: context.signals,
    syncStore: postgresSyncStore(context.pool),
    shareStore: postgresShareStore(context),
    guard: guard(context),
    stillOpen: async sessions => {
      const found = await Promise.all(
        sessions.map(session => findSession(session.tokenHash)),
      );
      return sessions.filter((_, place) => found[place]);
    },
    countCodeTry: async request => {
      await countTry(context, CODE_TRIES, request.session.userId);
      await countAddressTry(context, CODE_TRIES.scope, request);
    },
  };
}
