import { sql } from 'kysely';

import { dateIn, shiftDate } from '../../../core/helpers/calendar.helper';
import { KEPT_DAYS } from '../../../core/limits';
import { archiveCutoff } from '../../../core/rules/copy';
import type { Context } from '../context';

const OWNERS_AT_ONCE = 100;
const BEFORE_ALL = '00000000-0000-0000-0000-000000000000';

type Owner = { id: string; time_zone: string };

/**
 * Deletes what `pruneCopy` drops on a device. A day's receipts go with it, as
 * a replay can then touch nothing that is shown. Those of lists and the profile
 * are few and stay, or a late replay could bring back a deleted row or list.
 */
async function purgeOwners(
  db: Context['db'],
  owners: Owner[],
  now: number,
): Promise<void> {
  const ids = owners.map(owner => owner.id);
  const firstDates = owners.map(owner =>
    shiftDate(dateIn(owner.time_zone, now), 1 - KEPT_DAYS),
  );
  await sql`
    with kept (owner, first_date) as (
      select * from unnest(${ids}::uuid[], ${firstDates}::date[])
    ), old_lists as (
      delete from lists using kept
      where owner_id = owner and archived_at <= ${new Date(archiveCutoff(now))}
      returning owner
    ), old_versions as (
      delete from list_versions using kept
      where owner_id = owner and date < (
        select max(date) from list_versions where owner_id = owner and date <= first_date
      )
    ), old_days as (
      delete from days using kept where owner_id = owner and date < first_date
      returning owner
    ), old_receipts as (
      delete from receipts using kept where owner_id = owner and date < first_date
    )
    -- An edit writes only what it changes, so one that has read a purged list or day must read again.
    update owners set revision = revision + 1
    where id in (table old_lists union table old_days)
  `.execute(db);
}

/** Safe on any number of processes at once: owners that another has locked are left to it, or to the next run. */
export async function purgeLists({ db, now }: Context): Promise<void> {
  let after: string | undefined = BEFORE_ALL;
  while (after) {
    const last: string = after;
    after = await db.transaction().execute(async transaction => {
      const { rows: owners } = await sql<Owner>`
        select id, time_zone from owners where id > ${last}
        order by id limit ${OWNERS_AT_ONCE} for no key update skip locked
      `.execute(transaction);
      await purgeOwners(transaction, owners, now());
      return owners.at(-1)?.id;
    });
  }
}
