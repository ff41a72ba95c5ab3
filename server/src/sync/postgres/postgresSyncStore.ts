import type { Pool } from 'pg';

import type { Head, SyncStore } from '../syncStore';

import { readAccount } from './readAccount';
import { writeAccount } from './writeAccount';

export function postgresSyncStore(pool: Pool): SyncStore {
  return {
    read: (ownerId, scope, editIds) =>
      readAccount(pool, ownerId, scope, editIds),
    write: (ownerId, write) => writeAccount(pool, ownerId, write),
    heads: async ownerIds => {
      const { rows } = await pool.query<Head>(
        `select id as "ownerId", revision::float8, time_zone as "timeZone"
         from owners where id = any($1)`,
        [ownerIds],
      );
      return rows;
    },
  };
}
