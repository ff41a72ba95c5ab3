import { fold } from '../../../core/helpers/text.helper';
import type { Section } from '../outline/heading';
import { flagAll, type Row, rowsIn, type Slot } from '../rows/row';
import type { FoodTerm } from '../words/terms';

import type { Body, Entry, Reference } from './body';

export type ReadSection = Section & { body: Body };

/** "Same as lunch" looks no further back than a week of meals, and copies no more lines than a meal has. */
const REACH = 100;

function sourceOf(
  { kind, days }: Reference,
  section: Section,
  earlier: ReadSection[],
): ReadSection | undefined {
  const wanted = kind ?? section.heading.sittings[0]?.kind;
  const day = (days ?? section.days)?.named[0];
  return earlier
    .slice(-REACH)
    .filter(other =>
      other.heading.sittings.some(sitting => sitting.kind === wanted),
    )
    .filter(
      other => day === undefined || (other.days?.named.includes(day) ?? true),
    )
    .pop();
}

function isAmong(slot: Slot, foods: FoodTerm[]): boolean {
  const [row] = rowsIn([slot]);
  // The last letter may have softened: ekmek, ekmeği.
  return foods.some(({ text, food }) =>
    row?.name
      ? fold(row.name).includes(text.slice(0, Math.max(3, text.length - 1)))
      : row?.group === food.group,
  );
}

/** A reference to a meal that is not there is a row for a person to fill in. */
function unread(words: string): Entry {
  const row: Row = {
    group: null,
    count: 1,
    countSource: 'worked',
    foodId: null,
    flagReason: 'unknownFood',
    name: words,
    amountText: '',
    note: '',
    sourceLine: words,
  };
  return { days: null, lead: null, slots: [[[[row]]]] };
}

/** Fills in "öğle yemeğinin aynısı" from the meal that it points to. */
export function withCopy(
  section: ReadSection,
  earlier: ReadSection[],
): ReadSection {
  const { body } = section;
  if (!body.sameAs) return section;
  const { exact, without, words } = body.sameAs;
  const copied = sourceOf(body.sameAs, section, earlier)
    ?.body.entries.slice(0, REACH)
    .map(entry => ({
      ...entry,
      slots: flagAll(
        entry.slots.filter(slot => !isAmong(slot, without)),
        exact ? null : 'unclearPlace',
      ),
    }));
  const entries = [
    ...(copied ?? (body.entries.length > 0 ? [] : words.map(unread))),
    ...body.entries,
  ];
  const notes = exact && copied ? body.notes : [...words, ...body.notes];
  return { ...section, body: { ...body, entries, notes } };
}
