import type { FastifyBaseLogger } from 'fastify';
import type { Kysely } from 'kysely';
import type { Pool } from 'pg';

import type { AccountTables } from './accounts/tables';
import type { Signals } from './live/signals';
import type { Settings } from './settings';

/** What every route works with. */
export type Context = {
  settings: Settings;
  /** The one clock; SQL never asks the database for the time. */
  now: () => number;
  pool: Pool;
  db: Kysely<AccountTables>;
  log: FastifyBaseLogger;
  signals: Signals;
};
