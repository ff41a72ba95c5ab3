import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom } from '../runs';
import { hints } from '../vocabulary/cues';
import { has, is, namesCountedFood, only } from '../words/terms';

import { readHeading, type Section } from './heading';
import { followsFoods, type Place } from './place';

/** An afterthought is about one of the day's meals. */
const REACH = 12;

function sectionNamed(
  { outline, days }: Place,
  { terms }: Line,
): Section | undefined {
  const kinds = only(terms, 'meal')
    .filter(term => !term.doubtful && term.ending !== 'from')
    .map(term => term.meal);
  const kind = kinds.includes('snack')
    ? 'snack'
    : kinds.find(named => named !== 'any');
  return outline.sections
    .slice(-REACH)
    .filter(
      section =>
        section.days === days &&
        section.heading.sittings.some(sitting => sitting.kind === kind),
    )
    .pop();
}

function repeatsFood({ lines }: Section, { terms }: Line): boolean {
  const above = lines.slice(-REACH).flatMap(line => only(line.terms, 'food'));
  return only(terms, 'food').some(({ text }) =>
    above.some(food => food.text.includes(text)),
  );
}

/**
 * Takes a line that goes back on a meal above it: "Pardon, öğlen 2 dilim olacak". The reader
 * doesn't apply it, but the rows that it may change are flagged, and a food that it adds is too.
 */
export function takeAmendment(place: Place, line: Line): boolean {
  const { terms } = line;
  if (
    line.isRemark ||
    !has(terms, 'unknown', 'verb', 'not', 'participle') ||
    !namesCountedFood(terms)
  )
    return false;
  if (has(terms, 'sometimes', 'question', 'occasion', 'day', 'same'))
    return false;
  const named = sectionNamed(place, line);
  const lead = noteOf(terms.slice(0, 3), line.text).join();
  const corrects = hints(named ? line.text : lead, 'correction');
  const section =
    named ?? (corrects && !has(terms, 'meal') ? place.section : null);
  if (!section || (place.section && !followsFoods(place))) return false;
  // "Kızartma değil, 120 g tavuk" goes back on nothing.
  if (
    section === place.section &&
    has(terms.slice(0, 3), 'not') &&
    !repeatsFood(section, line)
  )
    return false;

  const heading = readHeading(line);
  const isOwnHeading =
    heading &&
    (heading.form !== 'prose' ||
      heading.sittings[0]?.kind === 'snack' ||
      place.headed.size < 2);
  const adds =
    hints(line.text, 'addition') && listsFood(terms) && !has(terms, 'not');
  if (isOwnHeading && !hints(lead, 'correction', 'addition')) return false;
  if (
    !corrects &&
    !adds &&
    (section === place.section ||
      !place.section?.lines.length ||
      !has(terms, 'verb') ||
      !has(terms, 'number'))
  )
    return false;

  if (adds && !corrects) {
    const foods = onFrom(
      terms,
      (term, at) =>
        is(term, 'number', 'food') && !has(terms.slice(at, at + 3), 'meal'),
    );
    section.lines.push({
      ...line,
      terms: foods.filter(term => !is(term, 'clock', 'meal')),
      flag: 'changedLater',
      followsGap: false,
    });
  } else
    place.outline.amendments.set(
      section,
      [...(place.outline.amendments.get(section) ?? []), line].slice(-REACH),
    );
  return true;
}
