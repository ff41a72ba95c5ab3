import { sql } from 'kysely';

import type { Context } from '../context';

/** Belongs in the transaction that creates the user. */
export async function createOwner(
  db: Context['db'],
  userId: string,
  timeZone: string,
  now: number,
): Promise<void> {
  await sql`
    insert into owners (id, revision, theme, time_zone, profile_stamps, profile_revision)
    values (${userId}, ${now}, 'system', ${timeZone}, '{}', ${now})
  `.execute(db);
}
