import type { Pool } from 'pg';

import type { Write } from '../syncStore';

import { changedRows, type TableChange } from './changedRows';

/** Takes the owner's lock, and yields no row if another write came first. */
const CLAIM = `
  claimed as (
    update owners
    set (revision, theme, time_zone, profile_stamps, profile_revision) = ($3, $4, $5, $6, $7)
    where id = $1 and revision = $2
    returning id
  )`;

function listed(columns: string[], of: string): string {
  return columns.map(column => `${of}.${column}`).join();
}

/** Each part joins `claimed`, so without the claim it changes nothing. */
function part({ action, table, key, rows }: TableChange, at: number): string {
  const sent = `claimed, json_populate_recordset(null::${table}, $${at}) sent`;
  if (action === 'delete') {
    return `delete_${table} as (
      delete from ${table} held using ${sent}
      where (held.owner_id, ${listed(key, 'held')}) = (claimed.id, ${listed(key, 'sent')})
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
export async function writeAccount(
  pool: Pool,
  ownerId: string,
  write: Write,
): Promise<boolean> {
  const { before, settlement } = write;
  const profile = settlement.written.profile ?? before.copy.profile;
  const claim = [
    ownerId,
    before.revision,
    settlement.revision,
    profile.theme,
    profile.timeZone,
    profile.stamps,
    profile.revision,
  ];
  const tables = changedRows(write);
  const changes = tables.filter(({ rows }) => rows.length > 0);
  const parts = changes.map((change, index) =>
    part(change, claim.length + index + 1),
  );

  const { rowCount } = await pool.query({
    name: `write ${tables.map(({ rows }) => Math.sign(rows.length)).join('')}`,
    text: `with ${[CLAIM, ...parts].join()} select from claimed`,
    values: [...claim, ...changes.map(({ rows }) => JSON.stringify(rows))],
  });
  return rowCount === 1;
}
