import { LIMITS } from '../../../core/limits';
import type { ParsedItem, ParsedMeal } from '../../types/parsedList.type';
import { timeOf } from '../outline/clock';
import type { Row, Serving, Slot } from '../rows/row';
import type { MealKind } from '../vocabulary/calendar';

import type { Privacy } from './personal';
import type { Planned } from './plan';

/** The earliest that a meal with no time is likely to be, for telling 4 in the morning from 16:00 after it. */
const USUAL_TIMES: Partial<Record<MealKind, string>> = {
  breakfast: '06:00',
  lunch: '12:00',
  dinner: '17:00',
};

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
    name: clip(row.name),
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
  { hidesText }: Privacy,
): Pick<ParsedMeal, 'items' | 'notes'> {
  const items: ParsedItem[] = [];
  const remarks = new Set(notes);
  const addServing = (serving: Serving, links: Links): void => {
    for (const row of serving) {
      const [note = '', ...overflow] =
        row.note && !hidesText(row.note) ? inPieces(row.note) : [];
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

/** Gives meals their times and ids, and makes every field fit. */
export function finishMeals(
  planned: Planned[],
  privacy: Privacy,
): ParsedMeal[] {
  let ids = 0;
  const newId = (): string => `r${++ids}`;
  let previous: { time: string | null; days: string } = {
    time: null,
    days: '',
  };
  return planned.map(meal => {
    const { name, kind, clock, weekdays } = meal;
    const before = previous.days === String(weekdays) ? previous.time : null;
    const time = clock && timeOf(clock, kind, before);
    previous = {
      time: time ?? USUAL_TIMES[kind] ?? before,
      days: String(weekdays),
    };
    const { items, notes } = contentOf(meal, newId, privacy);
    return { name: clip(name || (time ?? '')), time, weekdays, notes, items };
  });
}
