import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { hints } from '../vocabulary/cues';
import { has, is } from '../words/terms';

import { asRead, laterClock } from './clock';
import { type Heading, headOf, plainHeading, readHeading } from './heading';
import { completed } from './openMeal';
import { LONGEST_TITLE, type Place } from './place';
import { isSentence } from './shapes';
import { sittingsIn } from './sittings';

/** After "Sabah 8" or "Sabah 8.30", the number of "Öğlen 1" is an hour too, and counts no option. */
export function withBareHour(
  { section, keys }: Place,
  line: Line,
  heading: Heading,
): Heading {
  const before = section?.heading.sittings[0]?.clock;
  const [sitting] = heading.sittings;
  if (
    !sitting ||
    sitting.clock ||
    !before ||
    before.end - before.start > '8.30'.length
  )
    return heading;
  const [meal, hour] = wordsIn(headOf(line, heading));
  if (!is(meal, 'meal') || !is(hour, 'number') || has(line.terms, 'relative'))
    return heading;
  const { start, end, text, value } = hour;
  const fits = keys.has('lunch')
    ? sitting.kind !== 'lunch' && /^[4-9]$/.test(text)
    : sitting.kind === 'lunch' && /^[12]$/.test(text);
  const clock = asRead(
    { start, end, minutes: value * 60, mayBeLater: true },
    line,
  );
  return fits
    ? { ...heading, isOption: false, sittings: [{ ...sitting, clock }] }
    : heading;
}

/** Right under a heading that has no time, a few words with one give it: "Ne zaman? 07:45". */
export function takeTime({ section }: Place, line: Line): boolean {
  const { terms } = line;
  if (
    section?.lines.length !== 0 ||
    terms.length > LONGEST_TITLE ||
    has(terms, 'food', 'code', 'day') ||
    hints(line.text, 'care')
  )
    return false;
  const clocks = laterClock(terms);
  const timed =
    clocks.length > 0 &&
    completed(section, plainHeading(sittingsIn([], clocks, line), 'title'));
  if (timed) section.heading = timed;
  return !!timed;
}

/** A time under a meal's last food, with no food after it, is that meal's. */
export function takeClosingTime(
  { section }: Place,
  heading: Heading,
  next: Line | undefined,
): boolean {
  if (!section || heading.rest.length > 0 || heading.sittings[0]?.name)
    return false;
  const timed =
    (!next ||
      readHeading(next) ||
      ((next.followsGap || isSentence(next)) && !listsFood(next.terms))) &&
    completed({ ...section, lines: [] }, heading);
  if (timed) section.heading = timed;
  return !!timed;
}
