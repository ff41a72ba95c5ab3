import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { LIMITS } from '../../../core/limits';
import { flagAll, groupOf, rowsIn, type Slot } from '../rows/row';
import { isMainMeal } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';

import type { Menu } from './menus';
import type { Planned } from './plan';

const FEWEST_NAMED = 3;

function slotsOn({ before, options, after }: Menu): Slot[] {
  return [...before, ...options.flat(), ...after];
}

function asOptions({ before, options, after }: Menu): Slot[][] {
  return (options.length > 0 ? options : [[]]).map(option => [
    ...before,
    ...option,
    ...after,
  ]);
}

/** A list may give its times apart from its foods, as headings with nothing under them. */
function timetableOf(meals: Planned[]): Map<string, Planned['clock'][]> {
  const times = new Map<string, Planned['clock'][]>();
  for (const { kind, clock, menu, notes } of meals.slice(
    0,
    LIMITS.itemsPerList,
  ))
    if (clock && slotsOn(menu).length + notes.length === 0)
      times.set(kind, [...(times.get(kind) ?? []), clock]);
  return times.size > 1 ? times : new Map();
}

/** Among named meals, a bare time with no measured food under it is a message's stamp. */
export function withoutStamps(meals: Planned[]): Planned[] {
  const isNamed = ({ key }: Planned): boolean => key !== '';
  if (meals.filter(isNamed).length < FEWEST_NAMED) return meals;
  return meals.filter(
    meal =>
      isNamed(meal) ||
      slotsOn(meal.menu).length === 0 ||
      rowsIn(slotsOn(meal.menu)).some(
        row =>
          row.amountText ||
          row.countSource === 'stated' ||
          meal.notes.length === 0,
      ),
  );
}

/** A heading with nothing to count is no meal. Its words go to the meal before it, or else the one after. */
export function withoutEmpty(meals: Planned[]): Planned[] {
  const kept: Planned[] = [];
  const times = timetableOf(meals);
  let waiting: string[] = [];
  for (const meal of meals) {
    const last = kept[kept.length - 1];
    if (slotsOn(meal.menu).length > 0) {
      const listed = times.get(meal.kind) ?? [];
      const clock =
        meal.clock ??
        (isMainMeal(meal.kind)
          ? listed.length === 1 && listed[0]
          : listed.shift());
      kept.push({
        ...meal,
        clock: clock || null,
        notes: [...waiting, ...meal.notes],
      });
      waiting = [];
    } else if (
      last?.key !== meal.key ||
      String(last.weekdays) === String(meal.weekdays)
    ) {
      const notes =
        last && String(last.weekdays) === String(meal.weekdays)
          ? last.notes
          : waiting;
      for (const note of meal.notes)
        notes.push(meal.name ? `${meal.name}: ${note}` : note);
    }
  }
  for (const note of waiting) kept[kept.length - 1]?.notes.push(note);
  return kept;
}

/** A heading written again on the next page goes on with its meal; it shares no group with it. */
function goesOn(first: Planned, again: Planned): boolean {
  const groups = new Set(slotsOn(again.menu).map(groupOf));
  return (
    !again.isOption &&
    first.menu.options.length < 2 &&
    (again.notes.some(
      note =>
        /^(devam|cont)/i.test(note) ||
        hints(note.split(' ')[0] ?? '', 'course'),
    ) ||
      !slotsOn(first.menu).some(slot => groups.has(groupOf(slot))))
  );
}

function merge(first: Planned, again: Planned, isNext: boolean): void {
  const added = asOptions(again.menu);
  if (isNext && goesOn(first, again))
    first.menu = {
      ...first.menu,
      after: [...first.menu.after, ...added.flat()],
    };
  else {
    if (
      first.menu.before.length + first.menu.after.length > 0 ||
      !first.isOption
    )
      first.menu = { before: [], options: asOptions(first.menu), after: [] };
    for (const option of added)
      first.menu.options.push(
        flagAll(option, again.isOption ? null : 'unclearOptions'),
      );
    first.isOption = true;
  }
  for (const note of again.notes) first.notes.push(note);
}

/** "Ara öğün (seçenek 2)", right under the same snack. */
function offersAnother(above: Planned, meal: Planned): boolean {
  return (
    meal.isOption &&
    meal.name === above.name &&
    String(meal.weekdays) === String(above.weekdays) &&
    (!meal.clock || meal.clock.minutes === above.clock?.minutes)
  );
}

/** A snack that only the second menu has cannot be an option of anything. */
function asNote({ name, menu, notes }: Planned): string {
  const foods = new Set(
    rowsIn(slotsOn(menu)).map(row => row.sourceLine.trim()),
  );
  const note = [...foods, ...notes].join(', ');
  return note.includes(name) ? note : `${name}: ${note}`;
}

/**
 * Nobody has two lunches. A main meal that comes again on the same day is an option of the first,
 * and if it starts a second menu for the day, so are the snacks that follow it.
 */
export function mergeRepeats(meals: Planned[]): Planned[] {
  const kept: Planned[] = [];
  const firsts = new Map<string, Planned>();
  let lastMain = { id: '', startsAgain: false, snacks: 0 };
  for (const meal of meals) {
    const isMain = isMainMeal(meal.kind);
    const above = kept[kept.length - 1];
    if (
      above &&
      !isMain &&
      !lastMain.startsAgain &&
      offersAnother(above, meal)
    ) {
      merge(above, meal, false);
      continue;
    }
    const id = isMain
      ? `${String(meal.weekdays)} ${meal.key}`
      : `${lastMain.id} ${String(meal.weekdays)} ${lastMain.snacks++}`;
    const first = firsts.get(id);
    const isNext = first === kept[kept.length - 1] && !lastMain.startsAgain;
    const isLater =
      isNext &&
      meal.clock &&
      first?.clock &&
      meal.clock.minutes !== first.clock.minutes &&
      !meal.isOption;
    const isRepeat = !!first && !isLater && (isMain || lastMain.startsAgain);
    if (isMain)
      lastMain = {
        id,
        startsAgain: isRepeat && !isNext,
        snacks: 0,
      };
    if (first && isRepeat) merge(first, meal, isNext);
    else if (lastMain.startsAgain)
      firsts.get(lastMain.id)?.notes.push(asNote(meal));
    else {
      const own = { ...meal, isOption: false };
      kept.push(own);
      if (!first) firsts.set(id, own);
    }
  }
  return kept;
}

/** With a "Pazar kahvaltısı", the plain "Kahvaltı" is for the other six days. */
export function withoutOverlap(meals: Planned[]): Planned[] {
  const taken = new Set(
    meals.flatMap(
      ({ kind, weekdays }) => weekdays?.map(day => `${kind} ${day}`) ?? [],
    ),
  );
  return meals.map(meal => {
    const free = WEEKDAYS.filter(day => !taken.has(`${meal.kind} ${day}`));
    return !meal.weekdays &&
      isMainMeal(meal.kind) &&
      free.length % WEEKDAYS.length > 0
      ? { ...meal, weekdays: free }
      : meal;
  });
}
