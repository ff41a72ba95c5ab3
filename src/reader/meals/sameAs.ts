import type { Section } from '../outline/heading';
import { flagAll, type Row } from '../rows/row';

import { isAmong } from './asides';
import type { Body, Entry, Reference } from './body';

export type ReadSection = Section & { body: Body };

/** "Same as lunch" looks no further back than a week of meals, and copies no more lines than a meal has. */
const REACH = 100;

function sourceOf(
  { kind, nth, days }: Reference,
  section: Section,
  earlier: ReadSection[],
): ReadSection | undefined {
  const wanted = kind ?? section.heading.sittings[0]?.kind;
  const day = (days ?? section.days)?.named[0];
  const candidates = earlier
    .slice(-REACH)
    .filter(other =>
      other.heading.sittings.some(sitting => sitting.kind === wanted),
    )
    .filter(
      other => day === undefined || (other.days?.named.includes(day) ?? true),
    );
  return candidates[(nth ?? candidates.length) - 1];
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
