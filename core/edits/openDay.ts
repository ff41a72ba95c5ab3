import { shiftDate } from '../helpers/calendar.helper';
import { findDay } from '../rules/copy';
import { type Menu, menuOn } from '../rules/menu';
import { planOn } from '../rules/plan';
import { factsOf, isHeld, untouchedRecord } from '../rules/row';
import type { Copy, StoredDay } from '../schemas/copy.schema';
import type { Day, RowFacts, RowRecord } from '../schemas/day.schema';
import type { DayEdit } from '../schemas/edit.schema';
import type { DietList } from '../schemas/list.schema';

import { accept, type Moment, type Outcome } from './outcome';
import { FieldWriter } from './stamps';

/** What every edit of a day works from. */
export type OpenDay = {
  day: StoredDay;
  plan: DietList | null;
  menu: Menu;
  writer: FieldWriter;
  /** The row's record as it stands, or a fresh one. */
  recordOf: (row: RowFacts) => RowRecord;
  save: (changed: Partial<Day>) => Outcome;
};

/** Yesterday can be finished, and tomorrow planned but not ticked. */
export function isOpenFor(
  kind: DayEdit['kind'],
  date: string,
  today: string,
): boolean {
  return (
    date === today ||
    date === shiftDate(today, -1) ||
    (kind !== 'tick' && date === shiftDate(today, 1))
  );
}

export function withRecord(rows: RowRecord[], record: RowRecord): RowRecord[] {
  return [...rows.filter(row => row.itemId !== record.itemId), record];
}

export function openDay(
  copy: Copy,
  { date, at }: DayEdit,
  moment: Moment,
): OpenDay {
  const day = findDay(copy, date) ?? {
    date,
    rows: [],
    picks: [],
    stamps: {},
    revision: 0,
  };
  const plan = planOn(copy.versions, date, moment.today);
  const writer = new FieldWriter(day.stamps, at);

  // In a locked list the dietitian's row counts, not what the request says of it.
  function trusted(row: RowFacts): RowFacts {
    const item =
      plan?.locked && plan.id === row.listId
        ? plan.meals.flatMap(({ items }) =>
            items.filter(({ id }) => id === row.itemId),
          )[0]
        : undefined;
    return factsOf(item ? untouchedRecord(row.listId, item) : row);
  }

  return {
    day,
    plan,
    menu: menuOn(plan, date, day),
    writer,
    recordOf: row => {
      const held = day.rows.find(({ itemId }) => itemId === row.itemId);
      return held && isHeld(held)
        ? held
        : { ...trusted(row), eaten: false, swap: held?.swap ?? null };
    },
    save: changed =>
      accept({
        days: [
          {
            ...day,
            ...changed,
            stamps: writer.stamps,
            revision: moment.revision,
          },
        ],
      }),
  };
}
