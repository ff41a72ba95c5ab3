import { fold } from '../../../core/helpers/text.helper';
import type { Line } from '../lines/line';
import { flagAll, groupOf, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import { only } from '../words/terms';

import type { Body } from './body';
import type { Menu } from './menus';

/** Flags the rows of each group that a later line speaks of, and keeps that line as a note. */
export function withAmendments(body: Body, amendments: Line[]): Body {
  if (amendments.length === 0) return body;
  const groups = new Set(
    amendments.flatMap(({ terms }) =>
      only(terms, 'food').map(({ food }) => food.group),
    ),
  );
  const check = (slot: Slot): Slot[] =>
    flagAll([slot], groups.has(groupOf(slot)) ? 'changedLater' : null);
  return {
    ...body,
    entries: body.entries.map(entry => ({
      ...entry,
      slots: entry.slots.flatMap(check),
    })),
    notes: [
      ...body.notes,
      ...amendments.flatMap(({ terms, text }) => noteOf(terms, text)),
    ],
  };
}

/** Oil is often given twice, for the pot and for the salad. */
export function repeatsFood(slots: Slot[]): boolean {
  if (slots.length < 2) return false;
  const foods = slots.flatMap(slot => {
    const [row, ...others] = slot[0]?.[0] ?? [];
    return row?.group && row.group !== 'fat' && others.length === 0 ? row : [];
  });
  const repeats = (keys: string[]): number => keys.length - new Set(keys).size;
  // Bread and pulses may be counted apart, so one bare group can come twice.
  return (
    repeats(foods.filter(({ name }) => name).map(({ name }) => fold(name))) >
      0 ||
    repeats(
      foods.filter(({ name }) => !name).map(({ group }) => String(group)),
    ) > 1
  );
}

/** A meal that has the same food twice is likely to be two meals, days or options, run together. */
export function withRepeatsFlagged(menu: Menu): Menu {
  return {
    ...menu,
    options: menu.options.map(slots =>
      flagAll(slots, repeatsFood(slots) ? 'unclearOptions' : null),
    ),
  };
}
