import { dateIn, shiftDate } from '../helpers/calendar.helper';
import { planOn } from '../rules/plan';
import { factsOf, isHeld } from '../rules/row';
import type { Copy, Profile } from '../schemas/copy.schema';
import type { Day, RowRecord } from '../schemas/day.schema';
import type { DietList } from '../schemas/list.schema';
import type { FollowedView } from '../schemas/share.schema';

export type SharedAccount = {
  ownerName: string;
  /** At least the newest version, and the days around now. */
  copy: Copy & { profile: Profile };
  revision: number;
};

function withoutReminders(list: DietList): DietList {
  return {
    ...list,
    meals: list.meals.map(meal => ({ ...meal, notify: false, offsetMin: 0 })),
  };
}

function idsIn(list: DietList | null): Set<string | null> {
  return new Set(
    list?.meals.flatMap(meal => [
      meal.id,
      ...meal.items.flatMap(item => [item.id, item.choiceId]),
    ]),
  );
}

function sharedRow(row: RowRecord): RowRecord {
  const swap = row.swap?.undone ? null : row.swap;
  return { ...factsOf(row), eaten: row.eaten, swap };
}

/** Of a replaced list, only what was eaten today still shows: it counts in today's boxes. */
function sharedDay(day: Day, onList: Set<string | null>, today: string): Day {
  const shows = (row: RowRecord): boolean =>
    onList.has(row.itemId) ? isHeld(row) : row.eaten && day.date === today;
  return {
    date: day.date,
    rows: day.rows.filter(shows).map(sharedRow),
    picks: day.picks.filter(pick => onList.has(pick.choiceId)),
  };
}

/** Cuts an account down to what a follower may see: the plan, the owner's today, and tomorrow. */
export function followedView(
  { ownerName, copy, revision }: SharedAccount,
  now: number,
): FollowedView {
  const { timeZone } = copy.profile;
  const today = dateIn(timeZone, now);
  const tomorrow = shiftDate(today, 1);
  const plan = planOn(copy.versions, today, today);
  const onList = idsIn(plan);

  return {
    ownerName,
    timeZone,
    today,
    list: plan && withoutReminders(plan),
    days: copy.days
      .filter(({ date }) => date === today || date === tomorrow)
      .map(day => sharedDay(day, onList, today)),
    revision,
    now,
  };
}
