import { guard } from './accounts/guard';
import { oldestLiveUse, type Session } from './accounts/sessions';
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

async function stillOpen(
  { pool, now }: Context,
  sessions: Session[],
): Promise<Session[]> {
  const { rows } = await pool.query<{ place: number }>({
    name: 'open sessions',
    text: `
      select place::int
      from unnest((select $1::bytea[])) with ordinality as asked (hash, place)
      where $2 < (select last_used_at from sessions where token_hash = asked.hash)`,
    values: [sessions.map(session => session.tokenHash), oldestLiveUse(now())],
  });
  return rows.flatMap(({ place }) => sessions[place - 1] ?? []);
}

export function postgresBacking(context: Context): Backing {
  return {
    now: context.now,
    signals: context.signals,
    syncStore: postgresSyncStore(context.pool),
    shareStore: postgresShareStore(context),
    guard: guard(context),
    stillOpen: sessions => stillOpen(context, sessions),
    countCodeTry: async request => {
      await countTry(context, CODE_TRIES, request.session.userId);
      await countAddressTry(context, CODE_TRIES.scope, request);
    },
  };
}
