import { LIMITS } from '../../../core/limits';
import type { ParsedItem, ParsedMeal } from '../../types/parsedList.type';
import type { Row, Serving, Slot } from '../rows/row';

import type { Timed } from './order';
import { type Privacy, withoutAddressed } from './personal';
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

type Links = Pick<ParsedItem, 'dishId' | 'choiceId' | 'option' | 'mealOption'>;

function itemOf(
  row: Row,
  note: string,
  { dishId, choiceId, option, mealOption }: Links,
): ParsedItem {
  const { group, count, countSource, foodId, flagReason } = row;
  return {
    group,
    count,
    countSource,
    name: clip(withoutAddressed(row.name)),
    foodId,
    amountText: clip(row.amountText),
    note,
    flagged: flagReason !== null,
    flagReason,
    dishId,
    choiceId,
    option,
    mealOption,
    sourceLine: clip(row.sourceLine),
  };
}

function contentOf(
  { menu, notes }: Planned,
  newId: () => string,
  { cleared }: Privacy,
): Pick<ParsedMeal, 'items' | 'notes'> {
  const items: ParsedItem[] = [];
  const remarks = new Set(notes);
  const addServing = (serving: Serving, links: Links): void => {
    for (const row of serving) {
      const [note = '', ...overflow] = row.note
        ? inPieces(cleared(row.note))
        : [];
      for (const piece of overflow) remarks.add(piece);
      items.push(itemOf(row, note, links));
    }
  };
  const addSlots = (slots: Slot[], mealOption: number | null): void => {
    for (const slot of slots.map(withoutTwins)) {
      const choiceId = slot.length > 1 ? newId() : null;
      slot.forEach((servings, option) => {
        for (const serving of servings)
          addServing(serving, {
            dishId: serving.length > 1 ? newId() : null,
            choiceId,
            option,
            mealOption,
          });
      });
    }
  };
  addSlots(menu.before, null);
  menu.options.forEach((slots, option) =>
    addSlots(slots, menu.options.length > 1 ? option : null),
  );
  addSlots(menu.after, null);
  return { items, notes: [...remarks].flatMap(inPieces) };
}

/** Gives dishes and choices their ids, and makes every field fit. */
export function finishMeals(meals: Timed[], privacy: Privacy): ParsedMeal[] {
  let ids = 0;
  const newId = (): string => `r${++ids}`;
  return meals.map(meal => {
    const { name, time, weekdays } = meal;
    const { items, notes } = contentOf(meal, newId, privacy);
    return { name: clip(name || (time ?? '')), time, weekdays, notes, items };
  });
}
