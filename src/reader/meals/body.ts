import { GROUPS, type PortionSize } from '../../../core/schemas/basics.schema';
import { holdsAmount } from '../counts/amounts';
import type { Line } from '../lines/line';
import { readContent } from '../rows/readContent';
import { flagAll, type Row, rowsIn, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import type { MealKind } from '../vocabulary/calendar';
import {
  type FoodTerm,
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import { type Days, daysIn, readDays } from './days';

/** The foods of one line, and what the line says about where they go. */
export type Entry = {
  slots: Slot[];
  days: Days | null;
  /** `option` starts a whole-meal option; `or` offers an alternative to what is above. */
  lead:
    | 'option'
    | 'or'
    | 'loneOr'
    | 'pickOne'
    | 'with'
    | 'numbered'
    | 'lettered'
    | null;
};

/** "Öğle yemeğinin aynısı". It is `exact` unless the line goes on to change something. */
export type Reference = {
  kind: MealKind | null;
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

function afterMarks(terms: Term[], from: number): Term[] {
  let at = from;
  while (isMark(terms[at]) && !is(terms[at], 'open')) at++;
  return terms.slice(at);
}

/** How many terms "Seçenek 2:", "2. alternatif" or "B menüsü" takes. */
function optionLength(terms: Term[]): number {
  const [first, second, third] = terms;
  const isLabel = (term: Term | undefined): boolean =>
    is(term, 'number', 'ordinal') || /^([a-e]|i{1,3})$/.test(term?.text ?? '');
  if (isLabel(first) && is(second, 'option')) return 2;
  if (!is(first, 'option')) return 0;
  if (is(second, 'dash') && isLabel(third) && (!terms[3] || isMark(terms[3])))
    return 3;
  return isLabel(second) && (!third || isMark(third) || is(third, 'number'))
    ? 2
    : 1;
}

function splitLead(line: Term[]): { lead: Entry['lead']; terms: Term[] } {
  const terms = afterMarks(line, 0);
  const [first] = terms;
  const length = optionLength(terms);
  const rest = afterMarks(terms, Math.max(1, length));
  // "Alternatif: 2 galeta", with no number, is an alternative to the line above.
  if (length > 0)
    return {
      lead: length === 1 && rest.length > 0 ? 'or' : 'option',
      terms: rest,
    };
  if (is(first, 'or'))
    return optionLength(rest) > 1
      ? splitLead(rest)
      : { lead: rest.length > 0 ? 'or' : 'loneOr', terms: rest };
  const label = terms.slice(
    0,
    terms.slice(0, 5).findIndex(term => is(term, 'colon')) + 1,
  );
  if (has(label, 'occasion')) return { lead: 'option', terms };
  if (is(first, 'ordinal'))
    return {
      lead: /^[a-h]$/.test(first.text) ? 'lettered' : 'numbered',
      terms: rest,
    };
  const opening = terms.slice(
    0,
    terms.findIndex(
      term => is(term, 'food') || (is(term, 'number') && /\d/.test(term.text)),
    ) >>> 0,
  );
  if (has(opening, 'pickOne') && !holdsAmount(terms.slice(opening.length)))
    return { lead: 'pickOne', terms: [] };
  return {
    lead: has(opening, 'with') ? 'with' : null,
    terms: line[0]?.text.startsWith('_') ? line : terms,
  };
}

function referenceIn(terms: Term[], text: string): Reference | null {
  const opening = terms.slice(
    0,
    terms.findIndex(term => is(term, 'food')) >>> 0,
  );
  if (
    !has(opening, 'same') ||
    !has(opening, 'meal', 'day', 'dayWord') ||
    has(opening, 'not', 'clock', 'habit')
  )
    return null;
  return {
    kind: only(opening, 'meal')[0]?.meal ?? null,
    days: daysIn(opening),
    exact: !namesCountedFood(terms),
    without: has(terms, 'not') ? only(terms, 'food') : [],
    words: noteOf(terms, text),
  };
}

/** "Not: …" and "Dikkat! …" are remarks, whatever foods they name. */
function isRemark([first, second]: Term[]): boolean {
  return (
    (is(first, 'remark', 'section', 'subtotal', 'total') ||
      first?.text === 'not') &&
    (!second || isMark(second) || second.text === 'not')
  );
}

/** A title that the reader doesn't know. What stands under it may be no part of the meal. */
function isUnknownTitle(terms: Term[]): boolean {
  return (
    is(terms[terms.length - 1], 'colon') &&
    !has(terms, 'food', 'with', 'number') &&
    has(terms, 'unknown', 'sometimes')
  );
}

/** Under a line of counts ("2 et, 2 ekmek"), foods of those groups show a way to eat them, and add nothing. */
function isExample([first]: Term[], slots: Slot[], above: Entry[]): boolean {
  const counts = rowsIn(
    above
      .slice(-GROUPS.length)
      .flatMap(entry => entry.slots.slice(0, GROUPS.length)),
  );
  if (
    counts.length === 0 ||
    counts.some(row => row.countSource !== 'stated' || row.name)
  )
    return false;
  const isCovered = (row: Row): boolean =>
    row.countSource === 'worked' &&
    counts.some(({ group }) => group === row.group);
  return (
    is(first, 'example') ||
    (above.length === 1 &&
      counts.length > 1 &&
      slots.length > 0 &&
      rowsIn(slots).every(isCovered))
  );
}

/** Reads the lines under a meal's heading. */
export function readBody(
  lines: Line[],
  size: PortionSize,
  isPersonal: (text: string) => boolean,
): Body {
  const body: Body = { entries: [], notes: [], sameAs: null };
  const addNotes = (notes: string[]): void =>
    notes.forEach(note => body.notes.push(note));
  let days: Days | null = null;
  let isAside = false;
  let inAdvice = false;

  for (const line of lines) {
    const { text, source } = line;
    const listsFood = namesCountedFood(line.terms) && holdsAmount(line.terms);
    if (!listsFood && isPersonal(noteOf(line.terms, text).join())) continue;
    if (
      isRemark(line.terms) ||
      line.isRemark ||
      (inAdvice && has(line.terms, 'verb'))
    ) {
      addNotes(noteOf(line.terms, text));
      isAside ||= line.terms.length <= 2 && isRemark(line.terms);
      continue;
    }
    const reference = referenceIn(line.terms, text);
    if (reference && !body.sameAs && body.entries.length === 0) {
      body.sameAs = reference;
      const added = line.terms.slice(
        line.terms.findIndex(term => is(term, 'plus')) >>> 0,
      );
      const { slots } = readContent(added, { text, source, size });
      if (slots.length > 0) body.entries.push({ slots, days, lead: null });
      reference.exact ||= slots.length > 0;
      continue;
    }
    const dated = readDays(line.terms);
    const isDay =
      dated &&
      !has(dated.rest, 'verb', 'not') &&
      (dated.rest.length === 0 || namesCountedFood(dated.rest));
    const { lead, terms } = splitLead(isDay ? dated.rest : line.terms);
    if (isDay && terms.length === 0) days = dated.days;
    if (isDay || (lead && lead !== 'numbered')) isAside = false;

    const { slots, notes } = readContent(terms, { text, source, size });
    if (isExample(line.terms, slots, body.entries)) {
      addNotes(noteOf(line.terms, text));
      continue;
    }
    const doubt = isAside || (dated && !isDay) ? 'unclearPlace' : null;
    addNotes(notes);
    if (slots.length > 0 || (lead && lead !== 'numbered'))
      body.entries.push({
        slots: flagAll(slots, line.flag ?? doubt),
        days: isDay ? dated.days : days,
        lead,
      });
    inAdvice =
      slots.length === 0 &&
      body.entries.length > 0 &&
      (inAdvice || has(terms, 'habit', 'sometimes', 'daily'));
    isAside ||= body.entries.length > 0 && !lead && isUnknownTitle(terms);
  }
  return body;
}
