import type { Pool } from 'pg';

import type { Account } from '../../../../core/edits/settle';
import { batched } from '../../batched';
import type { Head, Scope, SyncStore } from '../syncStore';

import { readAccounts, type Wanted } from './readAccounts';
import { type OwnersWrite, writeAccounts } from './writeAccounts';

const OWNERS_AT_ONCE = 32;

export function postgresSyncStore(pool: Pool): SyncStore {
  function reader(
    kind: Scope['kind'],
    atOnce: number,
  ): (wanted: Wanted) => Promise<Account | null> {
    return batched(atOnce, wanted => readAccounts(pool, kind, wanted));
  }
  // A whole copy or all of one's lists can be large, so no one else is made to wait for them.
  const readers = {
    days: reader('days', OWNERS_AT_ONCE),
    changes: reader('changes', 1),
    lists: reader('lists', 1),
  };

  /** If a batch fails, each write is tried alone, so that one owner's fault is no one else's. */
  async function writeAll(
    writes: readonly OwnersWrite[],
  ): Promise<(boolean | Error)[]> {
    return writeAccounts(pool, writes).catch(async (error: Error) =>
      writes.length === 1
        ? [error]
        : (await Promise.all(writes.map(write => writeAll([write])))).flat(),
    );
  }
  const writer = batched(OWNERS_AT_ONCE, writeAll);

  return {
    read: (ownerId, scope, editIds = []) =>
      readers[scope.kind]({ ...scope, ownerId, editIds }),
    write: (ownerId, write) => writer({ ownerId, write }),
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
