import type { Pool } from 'pg';

import type { Account } from '../../../../core/edits/settle';
import { batched } from '../../batched';
import type { Head, SyncStore } from '../syncStore';

import { readAccounts, type Wanted } from './readAccounts';
import { type OwnersWrite, writeAccounts } from './writeAccounts';

const OWNERS_AT_ONCE = 32;

export function postgresSyncStore(pool: Pool): SyncStore {
  const readDays = batched<Wanted, Account | null>(OWNERS_AT_ONCE, wanted =>
    readAccounts(pool, 'days', wanted),
  );

  /** A whole copy or all of one's lists can be large, so no one else is made to wait for them. */
  async function readAlone(wanted: Wanted): Promise<Account | null> {
    const [account] = await readAccounts(pool, wanted.kind, [wanted]);
    return account ?? null;
  }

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
      (scope.kind === 'days' ? readDays : readAlone)({
        ...scope,
        ownerId,
        editIds,
      }),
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
