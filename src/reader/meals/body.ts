import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { type Days, daysIn, readDays } from '../outline/days';
import type { Section } from '../outline/heading';
import { readContent } from '../rows/readContent';
import { flagAll, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { type FoodTerm, has, is, namesCountedFood, only } from '../words/terms';

import {
  isExample,
  isRemark,
  isUnknownTitle,
  opensWithMeal,
  swapsAbove,
  titleOver,
} from './asides';
import { type Lead, splitLead } from './leads';

/** The foods of one line, and what the line says about where they go. */
export type Entry = { slots: Slot[]; days: Days | null; lead: Lead };

/** "Öğle yemeğinin aynısı". It is `exact` unless the line goes on to change something. */
export type Reference = {
  kind: MealKind | null;
  /** Which of that kind: 2 for "2. ara öğün". */
  nth: number | null;
  days: Days | null;
  exact: boolean;
  /** The foods that it leaves out. */
  without: FoodTerm[];
  words: string[];
};

export type Body = {
  entries: Entry[];
  notes: string[];
  sameAs: Reference | null;
};

/** A body so far, and what its last lines said about those to come. */
type Reading = Body & {
  size: PortionSize;
  days: Days | null;
  isAside: boolean;
  inAdvice: boolean;
};

function takeRemark(reading: Reading, line: Line): boolean {
  const { terms } = line;
  if (
    !line.isRemark &&
    !isRemark(terms) &&
    !swapsAbove(terms, reading.entries) &&
    !(reading.inAdvice && has(terms, 'verb'))
  )
    return false;
  reading.notes.push(...noteOf(terms, line.text));
  reading.isAside ||= terms.length <= 2 && isRemark(terms);
  return true;
}

function takeReference(
  reading: Reading,
  { terms, text, source }: Line,
): boolean {
  const opening = upTo(terms, term => is(term, 'food'));
  const refers =
    has(opening, 'same') &&
    has(opening, 'meal', 'day', 'dayWord') &&
    !has(opening, 'not', 'clock', 'habit');
  if (!refers || reading.sameAs || reading.entries.length > 0) return false;
  const added = has(terms, 'not', 'instead')
    ? []
    : onFrom(terms, term => is(term, 'plus', 'and'));
  const { slots } = readContent(added, { text, source, size: reading.size });
  if (slots.length > 0) reading.entries.push({ slots, days: null, lead: null });
  reading.sameAs = {
    kind: only(opening, 'meal')[0]?.meal ?? null,
    nth: has(opening, 'dayWord')
      ? null
      : (only(opening, 'ordinal', 'number')[0]?.value ?? null),
    days: daysIn(opening),
    exact: !namesCountedFood(terms.slice(0, terms.length - added.length)),
    without: has(terms, 'not') ? only(terms, 'food') : [],
    words: noteOf(terms, text),
  };
  return true;
}

function takeFoods(reading: Reading, line: Line): void {
  const { text, source } = line;
  const { entries, size } = reading;
  const dated = readDays(line.terms);
  const isDay =
    dated &&
    !has(dated.rest, 'verb', 'not') &&
    (dated.rest.length === 0 || namesCountedFood(dated.rest));
  const { lead, terms } = splitLead(isDay ? dated.rest : line.terms);
  const isStructure =
    lead !== null && lead !== 'numbered' && lead !== 'lettered';
  if (isDay && terms.length === 0) reading.days = dated.days;
  if (isDay || isStructure) reading.isAside = false;

  const { slots, notes } = readContent(terms, { text, source, size });
  if (isExample(line.terms, slots, entries)) {
    reading.notes.push(...noteOf(line.terms, text));
    return;
  }
  for (const note of notes) reading.notes.push(note);
  const above = entries[entries.length - 1];
  const title = !lead && titleOver(slots, above);
  if (above && title) {
    above.slots = [];
    reading.notes.push(title);
  }
  const isStray = reading.isAside || (dated && !isDay) || opensWithMeal(terms);
  if (slots.length > 0 || isStructure)
    entries.push({
      slots: flagAll(slots, line.flag ?? (isStray ? 'unclearPlace' : null)),
      days: isDay ? dated.days : reading.days,
      lead,
    });

  const hasBegun = entries.length > 0;
  reading.inAdvice =
    hasBegun &&
    slots.length === 0 &&
    (reading.inAdvice || has(terms, 'habit', 'sometimes', 'daily'));
  reading.isAside ||= hasBegun && !lead && isUnknownTitle(terms);
}

/** Reads the lines under a meal's heading. */
export function readBody({ heading, lines }: Section, size: PortionSize): Body {
  const reading: Reading = {
    entries: [],
    notes: [],
    sameAs: null,
    size,
    days: null,
    isAside: heading.form === 'guess',
    inAdvice: false,
  };
  for (const line of lines)
    if (!takeRemark(reading, line) && !takeReference(reading, line))
      takeFoods(reading, line);
  return reading;
}
