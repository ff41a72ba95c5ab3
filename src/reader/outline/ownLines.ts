import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets, wordsIn } from '../lines/line';
import { isMainMeal } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { has, is, namesCountedFood, only } from '../words/terms';

import { looksLikeHeading } from './dress';
import { type Heading, headOf, kindOf, type Section } from './heading';
import { followsFoods, type Place } from './place';

/** Nothing but a meal's plain name, its number and its time. */
function isPlain(line: Line, heading: Heading): boolean {
  const words = wordsIn(outsideBrackets(headOf(line, heading)));
  return (
    words.length > 0 &&
    words.every(term =>
      is(term, 'meal')
        ? term.ending === 'none' || term.ending === 'owned'
        : is(term, 'ordinal', 'number', 'clock', 'am', 'pm'),
    )
  );
}

function isSetOff(line: Line, heading: Heading): boolean {
  return (
    heading.rest.length === 0 ||
    !!heading.sittings[0]?.clock ||
    has(headOf(line, heading), 'colon', 'cell', 'dash')
  );
}

/** Whether a line that reads as a heading only speaks of the meal above it. */
function namesSameMeal(section: Section, { sittings }: Heading): boolean {
  const { clock } = section.heading.sittings[0] ?? {};
  return sittings.every(sitting =>
    sitting.clock
      ? sitting.clock.minutes === clock?.minutes
      : sitting.kind === kindOf(section),
  );
}

function belongs(
  place: Place,
  section: Section,
  line: Line,
  heading: Heading,
): boolean {
  const { rest, form, sittings } = heading;
  const { kind = 'any', key = '' } = sittings[0] ?? {};
  if (kind === 'waking' && rest.length > 0) return true;
  // "3 öğün" counts meals, and "3 Meal" is misread meat.
  if (
    kind === 'any' &&
    line.terms.length === 2 &&
    key &&
    is(line.terms[0], 'number') &&
    !sittings[0]?.clock &&
    kindOf(section) !== 'any'
  )
    return !looksLikeHeading(line, place.dress);
  if (looksLikeHeading(line, place.dress) || heading.isOption || heading.days)
    return false;
  if (
    !key &&
    !namesCountedFood(line.terms) &&
    !has(line.terms, 'relative') &&
    hints(line.text, 'care')
  )
    return true;
  const isProper = isPlain(line, heading) && isSetOff(line, heading);
  if (namesSameMeal(section, heading) && !(isProper && key))
    return (
      !followsFoods(place) ||
      (rest.length > 0 &&
        !line.followsGap &&
        !(kind === 'snack' && isPlain(line, heading) && !is(rest[0], 'filler')))
    );
  if (followsFoods(place))
    // "Akşam hazırladığınız 1 yumurta" says how a food is made.
    return (
      form === 'prose' &&
      !line.followsGap &&
      is(wordsIn(rest).pop(), 'food') &&
      (kind === 'night' || place.headed.has(kind)) &&
      !is(rest[0], 'number')
    );
  const isTimed = !!section.heading.sittings[0]?.clock;
  if (!key)
    return (
      !sittings[0]?.clock || (form === 'guess' && !listsFood(rest) && isTimed)
    );
  const [meal] = only(line.terms, 'meal');
  return (
    !(isProper && (kind !== 'any' || has(line.terms, 'ordinal'))) &&
    !(isMainMeal(kind) && meal?.ending === 'none' && form !== 'prose') &&
    !sittings[0]?.clock
  );
}

/**
 * Under a heading that has a line to itself, a line may start with a meal's name or a time and
 * still be that meal's own: "Kahvaltıda 1 yumurta yiyin", "Yatmadan 3 saat önce", "07:30 ilaç".
 */
export function asOwnLine(
  place: Place,
  line: Line,
  heading: Heading,
): Line | null {
  const { section } = place;
  if (
    !section ||
    has(section.heading.rest, 'food') ||
    !belongs(place, section, line, heading)
  )
    return null;
  if (!namesCountedFood(line.terms)) return line;
  const isPlace =
    namesSameMeal(section, heading) || has(headOf(line, heading), 'relative');
  return {
    ...line,
    terms: isPlace ? heading.rest : line.terms,
    flag:
      line.flag ??
      (followsFoods(place) && heading.form === 'prose' ? 'unclearPlace' : null),
  };
}
