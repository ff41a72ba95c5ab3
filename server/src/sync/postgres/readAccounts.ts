import type { Pool } from 'pg';

import type { Account } from '../../../../core/edits/settle';
import type { Verdict } from '../../../../core/schemas/edit.schema';
import type { Scope } from '../syncStore';

/** A query's rows as a JSON array of objects. */
function rowsOf(query: string): string {
  return `array_to_json(array(select found from (${query}) found))`;
}

function instant(column: string): string {
  return `(extract(epoch from ${column}) * 1000)::bigint`;
}

const ITEMS = `
  select i.id, i.food_group as "group", i.count, i.count_source as "countSource", i.name,
    i.food_id as "foodId", i.amount_text as "amountText", i.note, i.flagged,
    i.flag_reason as "flagReason", i.dish_id as "dishId", i.choice_id as "choiceId",
    i.option, i.meal_option as "mealOption"
  from meal_items i
  where (i.owner_id, i.list_id, i.meal_id) = (m.owner_id, m.list_id, m.id)
  order by i.position`;

const MEALS = `
  select m.id, m.name, m.time, m.sort_order as "order", m.notify, m.offset_min as "offsetMin",
    m.weekdays, m.notes, ${rowsOf(ITEMS)} as items
  from meals m
  where (m.owner_id, m.list_id) = (l.owner_id, l.id)
  order by m.position`;

const LISTS = `
  select
    json_build_object(
      'id', l.id, 'source', l.source, 'locked', l.locked, 'portionSize', l.portion_size,
      'dayLimits', l.day_limits, 'meals', ${rowsOf(MEALS)}
    ) as list,
    l.status, ${instant('l.created_at')} as "createdAt",
    ${instant('l.archived_at')} as "archivedAt", l.stamps, l.revision
  from lists l
  where l.owner_id = o.id`;

const VERSIONS = `
  select v.date, v.list, v.revision from list_versions v where v.owner_id = o.id`;

const DAY_ROWS = `
  select r.item_id as "itemId", r.list_id as "listId", r.food_group as "group", r.count, r.name,
    r.food_id as "foodId", r.amount_text as "amountText", r.dish_id as "dishId", r.eaten,
    (
      select json_build_object('id', s.id, 'parts', s.parts, 'undone', s.undone)
      from swaps s
      where (s.owner_id, s.date, s.item_id) = (r.owner_id, r.date, r.item_id)
    ) as swap
  from day_rows r
  where (r.owner_id, r.date) = (d.owner_id, d.date)
  order by r.revision, r.position`;

const PICKS = `
  select p.choice_id as "choiceId", p.option
  from picks p
  where (p.owner_id, p.date) = (d.owner_id, d.date)
  order by p.revision, p.position`;

const DAYS = `
  select d.date, ${rowsOf(DAY_ROWS)} as rows, ${rowsOf(PICKS)} as picks, d.stamps, d.revision
  from days d
  where d.owner_id = o.id`;

type Conditions = { lists: string; versions: string; days: string };

const RECEIPTS = `
  select edit_id as "editId", refusal
  from receipts
  where owner_id = o.id and edit_id = any(wanted."editIds")`;

/** One statement, and so one snapshot. It gives a row for each entry of `wanted`, in order. */
function statement({ lists, versions, days }: Conditions): string {
  return `
    select (
      select json_build_object(
        'revision', o.revision,
        'receipts', ${rowsOf(RECEIPTS)},
        'profile', json_build_object(
          'theme', o.theme, 'timeZone', o.time_zone,
          'stamps', o.profile_stamps, 'revision', o.profile_revision
        ),
        'lists', ${rowsOf(`${LISTS} and ${lists} order by l.created_at, l.id`)},
        'versions', ${rowsOf(`${VERSIONS} and ${versions} order by v.date`)},
        'days', ${rowsOf(`${DAYS} and ${days} order by d.date`)}
      )
      from owners o
      where o.id = wanted."ownerId"
    ) as found
    from json_to_recordset($1) as wanted (
      "ownerId" uuid, "editIds" text[], dates date[], "listIds" text[], since bigint
    )`;
}

const STATEMENTS: Record<Scope['kind'], string> = {
  changes: statement({
    lists: 'l.revision > wanted.since',
    versions: 'v.revision > wanted.since',
    days: 'd.revision > wanted.since',
  }),
  days: statement({
    lists: `l.id = any(wanted."listIds") and l.status = 'archived'`,
    versions: `v.date >= (
      select coalesce(max(date), '-infinity')
      from list_versions
      where owner_id = o.id and date <= all(wanted.dates)
    )`,
    days: 'd.date = any(wanted.dates)',
  }),
  lists: statement({
    lists: 'true',
    versions: 'true',
    days: 'd.date = any(wanted.dates)',
  }),
};

export type Wanted = Scope & { ownerId: string; editIds: string[] };

type Found = Account['copy'] & { revision: number; receipts: Verdict[] };

function accountOf({ revision, receipts, ...copy }: Found): Account {
  return {
    copy,
    revision,
    receipts: new Map(receipts.map(({ editId, refusal }) => [editId, refusal])),
  };
}

export async function readAccounts(
  pool: Pool,
  kind: Scope['kind'],
  wanted: readonly Wanted[],
): Promise<(Account | null)[]> {
  const { rows } = await pool.query<{ found: Found | null }>({
    name: `read ${kind}`,
    text: STATEMENTS[kind],
    values: [JSON.stringify(wanted)],
  });
  return rows.map(({ found }) => found && accountOf(found));
}
