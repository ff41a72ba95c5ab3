import { LIMITS } from '../../../core/limits';
import type { ParsedItem, ParsedMeal } from '../../types/parsedList.type';
import { timeOf } from '../outline/clock';
import type { Serving, Slot } from '../rows/row';

import type { Menu } from './menus';
import type { Privacy } from './personal';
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
export function finishMeals(
  planned: Planned[],
  { hidesText }: Privacy,
): ParsedMeal[] {
  let ids = 0;
  let previous: { time: string | null; days: string } = {
    time: null,
    days: '',
  };
  return planned.map(({ name, kind, clock, weekdays, menu, notes }) => {
    const before = previous.days === String(weekdays) ? previous.time : null;
    const time = clock && timeOf(clock, kind, before);
    previous = { time: time ?? before, days: String(weekdays) };
    const items = itemsOf(menu, () => `r${++ids}`).map(item =>
      item.note && hidesText(item.note) ? { ...item, note: '' } : item,
    );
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
