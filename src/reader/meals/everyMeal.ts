import type { PortionSize } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { kindOf } from '../outline/heading';
import { readContent } from '../rows/readContent';
import { flagAll, groupOf, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import { upTo, flatMapped } from '../runs';
import { isMainMeal, type MealKind } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { says } from '../vocabulary/menuCues';
import { has, is, only } from '../words/terms';

import type { ReadSection } from './sameAs';

const MOST_LINES = 3;

type Extra = { line: Line; kinds: MealKind[] | null; slots: Slot[] };

/** "Her ana öğünde 2 dilim ekmek", "Öğle ve akşam yemeklerinin yanında 1 kase yoğurt". */
function extraOn(line: Line, size: PortionSize): Extra[] {
  const { terms, text, source } = line;
  const opening = upTo(terms, term => is(term, 'number', 'food'));
  if (!has(opening, 'meal', 'habit') || !listsFood(terms)) return [];
  const kinds = only(opening, 'meal')
    .map(term => term.meal)
    .filter(isMainMeal);
  const isForAll = says(noteOf(opening, text).join(), 'everyMeal');
  if (
    (!isForAll && new Set(kinds).size < 2) ||
    has(terms, 'not', 'instead', 'sometimes', 'equals', 'question') ||
    hints(text, 'cap', 'least')
  )
    return [];
  const { slots } = readContent(terms.slice(opening.length), {
    text,
    source,
    size,
  });
  return [{ line, kinds: isForAll ? null : kinds, slots }];
}

/** Gives each main meal the foods that one line prescribes for them all, unless the meals list that group themselves. */
export function withEveryMealFoods(
  sections: ReadSection[],
  header: Line[],
  size: PortionSize,
): ReadSection[] {
  const extras = flatMapped(
    [...header, ...flatMapped(sections, ({ lines }) => lines)],
    line => extraOn(line, size),
  ).slice(0, MOST_LINES);
  return extras.reduce((all, { line, kinds, slots }) => {
    const takes = (section: ReadSection): boolean =>
      kinds?.includes(kindOf(section)) ?? isMainMeal(kindOf(section));
    const listed = new Set(
      all
        .filter(takes)
        .flatMap(({ body }) => body.entries)
        .flatMap(entry => (entry.line === line ? [] : entry.slots))
        .map(groupOf),
    );
    const added = slots.filter(slot => !listed.has(groupOf(slot)));
    const extra = {
      slots: flagAll(added, 'unclearPlace'),
      days: null,
      lead: 'with' as const,
    };
    return all.map(section => {
      const { entries, notes, sameAs } = section.body;
      const others = entries.filter(entry => entry.line !== line);
      const gets = added.length > 0 && takes(section) && others.length > 0;
      return {
        ...section,
        body: {
          entries: gets ? [...others, extra] : others,
          notes:
            others.length < entries.length
              ? [...notes, ...noteOf(line.terms, line.text)]
              : notes,
          sameAs,
        },
      };
    });
  }, sections);
}
