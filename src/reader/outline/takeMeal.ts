import type { Line } from '../lines/line';
import { isMainMeal } from '../vocabulary/calendar';
import { has } from '../words/terms';

import { isPastPlan } from './chapters';
import {
  headsNothing,
  isAboutElse,
  isPause,
  isStamp,
  pointsBack,
} from './falseHeadings';
import { type Heading, kindOf, readHeading } from './heading';
import { looseHeading } from './looseHeading';
import { openMeal } from './openMeal';
import { asOwnLine } from './ownLines';
import type { Place } from './place';
import { takeClosingTime, takeTime, withBareHour } from './strayTimes';

/** A snack told of between two main meals, which have no other between them. */
function fillsGap(
  { section }: Place,
  { terms }: Line,
  { sittings: [sitting] }: Heading,
  next: Line | undefined,
): boolean {
  const after = next && readHeading(next)?.sittings[0];
  return (
    sitting?.kind === 'snack' &&
    !!section &&
    !!after &&
    [kindOf(section), after.kind].every(isMainMeal) &&
    !has(terms, 'sometimes', 'instead', 'not')
  );
}

/** Among proper headings, a sentence about a meal is advice, unless nothing else gives that meal. */
function takeSentence(
  place: Place,
  line: Line,
  heading: Heading,
  next: Line | undefined,
): void {
  const { section, headed, outline } = place;
  const isGiven =
    heading.sittings.some(({ kind }) => headed.has(kind)) &&
    !fillsGap(place, line, heading, next);
  const startsDay =
    outline.sections.length === 0 && heading.sittings[0]?.kind === 'breakfast';
  const flag = has(line.terms, 'verb') ? 'unclearPlace' : line.flag;
  if (isGiven || isPastPlan(place))
    section?.lines.push({ ...line, isRemark: true });
  else if (section || startsDay) openMeal(place, { ...line, flag }, heading);
}

/** Takes a line that opens a meal, gives one its time, or only seems to. */
export function takeMeal(place: Place, line: Line, ahead: Line[]): boolean {
  if (line.isRemark) return false;
  const [next] = ahead;
  const read = readHeading(line);
  const heading =
    read && read.form !== 'guess'
      ? read
      : (looseHeading(place, line, ahead) ?? read);
  if (!heading) return takeTime(place, line);
  if (isStamp(place, line, heading)) return true;
  if (
    isPause(line) ||
    isAboutElse(place, line, heading, ahead) ||
    pointsBack(place, line, heading)
  )
    return false;
  const own = asOwnLine(place, line, heading);
  if (own) place.section?.lines.push(own);
  else if (place.section && headsNothing(line, heading, next)) return false;
  else if (heading.form === 'prose' && place.headed.size > 1)
    takeSentence(place, line, heading, next);
  else if (!takeClosingTime(place, heading, next))
    openMeal(place, line, withBareHour(place, line, heading));
  return true;
}
