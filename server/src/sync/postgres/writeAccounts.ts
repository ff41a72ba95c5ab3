import type { Pool } from 'pg';

import type { Write } from '../syncStore';

import { changedRows, type Row, type TableChange } from './changedRows';

export type OwnersWrite = { ownerId: string; write: Write };

/** Takes each owner's lock, and leaves out those whom another write reached first. */
const CLAIM = `
  claimed as (
    update owners o
    set (revision, theme, time_zone, profile_stamps, profile_revision) =
      (next.revision, next.theme, next.time_zone, next.profile_stamps, next.profile_revision)
    from json_to_recordset($2) as next (
      id uuid, last_revision bigint, revision bigint, theme text, time_zone text,
      profile_stamps jsonb, profile_revision bigint, place int, tables json
    )
    where o.id = any((select $1::uuid[])::uuid[])
      and (o.id, o.revision) = (next.id, next.last_revision)
    returning o.id, next.place, next.tables
  )`;

function claimOf({ ownerId, write }: OwnersWrite): Row {
  const { before, settlement } = write;
  const profile = settlement.written.profile ?? before.copy.profile;
  return {
    id: ownerId,
    last_revision: before.revision,
    revision: settlement.revision,
    theme: profile.theme,
    time_zone: profile.timeZone,
    profile_stamps: profile.stamps,
    profile_revision: profile.revision,
  };
}

function listed(columns: string[], of: string): string {
  return columns.map(column => `${of}.${column}`).join();
}

/** It takes its rows from `claimed`, so without the claim it changes nothing. */
function part({ action, table, key, rows }: TableChange, at: number): string {
  const sent = `claimed, json_populate_recordset(null::${table}, claimed.tables -> ${at}) sent`;
  if (action === 'delete') {
    return `delete_${table} as (
      delete from ${table} held using ${sent}
      where held.owner_id = any((select $1::uuid[])::uuid[])
        and (held.owner_id, ${listed(key, 'held')}) = (claimed.id, ${listed(key, 'sent')})
    )`;
  }
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.filter(column => !key.includes(column));
  return `put_${table} as (
    insert into ${table} (owner_id, ${columns.join()})
    select claimed.id, ${listed(columns, 'sent')} from ${sent}
    on conflict (owner_id, ${key.join()})
    do update set (${values.join()}) = row(${listed(values, 'excluded')})
  )`;
}

/** One statement, and so one transaction, prepared once for each set of tables that it touches. */
export async function writeAccounts(
  pool: Pool,
  writes: readonly OwnersWrite[],
): Promise<boolean[]> {
  // By the table's place in `changedRows`, with gaps for those that no write touches.
  const parts: string[] = [];
  const claims = writes.map((entry, place) => {
    const tables = changedRows(entry.write).map((change, at) => {
      if (change.rows.length > 0) parts[at] ??= part(change, at);
      return change.rows;
    });
    return { ...claimOf(entry), place, tables };
  });

  const { rows } = await pool.query<{ place: number }>({
    name: `write ${Object.keys(parts)}`,
    text: `with ${CLAIM}, ${Object.values(parts)} select place from claimed`,
    values: [writes.map(entry => entry.ownerId), JSON.stringify(claims)],
  });
  return writes.map((_, place) => rows.some(row => row.place === place));
}
