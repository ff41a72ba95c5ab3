import type { Line } from '../lines/line';
import { cutBefore } from '../runs';
import { hints } from '../vocabulary/cues';
import { has, is, only } from '../words/terms';

import { clocksIn } from './clock';
import { readHeading, type Section } from './heading';
import type { Place } from './place';
import { type Sitting, sittingsIn } from './sittings';

/** Two may be opening hours: "sabah 08.00 - akşam 18.00". */
const FEWEST_MEALS = 3;
const LONGEST_LINE = 60;

/** Takes a line that only says when each is: "Kahvaltı 07.30, öğle 12.30, akşam 19.30". */
export function takeTimetable(
  place: Place,
  line: Line,
  next: Line | undefined,
): boolean {
  const { terms } = line;
  if (
    terms.length < 2 * FEWEST_MEALS ||
    terms.length > LONGEST_LINE ||
    has(terms, 'food', 'day', 'sometimes') ||
    only(terms, 'meal').length < FEWEST_MEALS ||
    (next && has(next.terms, 'food') && !readHeading(next))
  )
    return false;
  const timed = cutBefore(terms, term => is(term, 'meal'))
    .slice(1)
    .flatMap(part => sittingsIn(part, clocksIn(part, part.length), line))
    .filter(({ clock }) => clock);
  if (timed.length < FEWEST_MEALS || hints(line.text, 'care')) return false;
  place.timetable = timed;
  return true;
}

/** Gives a list with no times of its own those of its timetable. Several snacks take theirs in turn. */
export function giveTimes(sections: Section[], timetable: Sitting[]): void {
  if (
    timetable.length === 0 ||
    sections.some(({ heading }) => heading.sittings[0]?.clock)
  )
    return;
  let unused = timetable;
  const timed = (sitting: Sitting): Sitting => {
    const found = unused.find(({ kind }) => kind === sitting.kind);
    if (sitting.kind === 'snack')
      unused = unused.filter(other => other !== found);
    else if (sitting.kind === 'breakfast') unused = timetable;
    return { ...sitting, clock: found?.clock ?? null };
  };
  for (const section of sections)
    section.heading = {
      ...section.heading,
      sittings: section.heading.sittings.map(timed),
    };
}
