import { COUNT_STEP, LIMITS } from '../../../core/limits';
import type { DayLimits } from '../../../core/schemas/list.schema';
import type { ParsedItem, ParsedMeal } from '../../types/parsedList.type';
import type { Serving, Slot } from '../rows/row';

import { timeOf } from './clock';
import type { Total } from './limits';
import type { Menu } from './menus';
import type { Planned } from './plan';

const PIECE = new RegExp(
  `\\S[^]{0,${LIMITS.fieldCharacters - 1}}(?=\\s|$)|\\S{1,${LIMITS.fieldCharacters}}`,
  'g',
);

/** A long note becomes several, broken between words. */
function inPieces(text: string): string[] {
  return text.length > LIMITS.fieldCharacters
    ? (text.match(PIECE) ?? [])
    : [text];
}

function clip(text: string): string {
  return text.slice(0, LIMITS.fieldCharacters).trim();
}

/** "Starch/bread: 2" offers the same thing twice. */
function withoutTwins(slot: Slot): Slot {
  const keyOf = (option: Serving[]): string =>
    option
      .flat()
      .map(row => [row.group, row.count, row.name, row.amountText])
      .join();
  return slot.length > 1
    ? [...new Map(slot.map(option => [keyOf(option), option])).values()]
    : slot;
}

function itemsOf(
  { before, options, after }: Menu,
  newId: () => string,
): ParsedItem[] {
  const itemsIn = (slots: Slot[], mealOption: number | null): ParsedItem[] =>
    slots.map(withoutTwins).flatMap(slot => {
      const choiceId = slot.length > 1 ? newId() : null;
      return slot.flatMap((servings, option) =>
        servings.flatMap(serving => {
          const dishId = serving.length > 1 ? newId() : null;
          return serving.map(row => ({
            ...row,
            flagged: row.flagReason !== null,
            dishId,
            choiceId,
            option,
            mealOption,
          }));
        }),
      );
    });
  const chosen = options.flatMap((slots, option) =>
    itemsIn(slots, options.length > 1 ? option : null),
  );
  return [...itemsIn(before, null), ...chosen, ...itemsIn(after, null)];
}

/** Gives meals their times and ids, and makes every field fit. */
export function finishMeals(planned: Planned[]): ParsedMeal[] {
  let ids = 0;
  let previous: { time: string | null; days: string } = {
    time: null,
    days: '',
  };
  return planned.map(({ name, kind, clock, weekdays, menu, notes }) => {
    const before = previous.days === String(weekdays) ? previous.time : null;
    const time = clock && timeOf(clock, kind, before);
    previous = { time: time ?? before, days: String(weekdays) };
    const items = itemsOf(menu, () => `r${++ids}`);
    const overflow = items.flatMap(item => inPieces(item.note).slice(1));
    return {
      name: clip(name || (time ?? '')),
      time,
      weekdays,
      notes: [...new Set([...notes, ...overflow])].flatMap(inPieces),
      items: items.map(item => ({
        ...item,
        name: clip(item.name),
        amountText: clip(item.amountText),
        note: inPieces(item.note)[0] ?? '',
        sourceLine: clip(item.sourceLine),
      })),
    };
  });
}

/** A group given two different totals has them by meal or by day, and so has no limit of its own. */
export function limitsOf(totals: Total[]): DayLimits {
  const byLabel = new Map(totals.map(total => [total.label, total]));
  if (totals.some(({ label, count }) => byLabel.get(label)?.count !== count))
    return {};
  const limits: DayLimits = {};
  for (const { group, count } of byLabel.values())
    limits[group] = (limits[group] ?? 0) + count;
  return Object.fromEntries(
    Object.entries(limits).filter(
      ([, count]) => count <= LIMITS.count && count % COUNT_STEP === 0,
    ),
  );
}

/** Menus, price lists and shopping lists name meals and foods too, but give few amounts that one person eats. */
export function isPlan(meals: ParsedMeal[]): boolean {
  const items = meals.flatMap(meal => meal.items);
  const measured = items.filter(
    item =>
      item.group &&
      item.flagReason !== 'unusualCount' &&
      item.count < LIMITS.count / 3 &&
      (item.amountText || item.countSource === 'stated'),
  );
  return (
    (measured.length > 1 || measured.some(item => !item.flagged)) &&
    measured.length * 5 >= items.length * 2
  );
}
