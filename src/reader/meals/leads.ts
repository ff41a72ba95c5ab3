import { holdsAmount, listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is, isMark, only, type Term } from '../words/terms';

import { nestingOf } from './nesting';
import type { Title } from './optionTitles';

/**
 * How a line opens. `option` starts a whole-meal option, `or` offers an alternative to what is
 * above, `pickOne` makes alternatives of the lines below, and `with` adds to what is above.
 */
export type Lead =
  | 'option'
  | 'or'
  | 'loneOr'
  | 'pickOne'
  | 'with'
  | 'numbered'
  | 'lettered'
  | 'labelled'
  | 'someDays'
  | null;

const LONGEST_LABEL = 5;
const OPENS_CHOICE = /^(ya|ister|either)$/;

export function isPlain(lead: Lead): boolean {
  return lead === null || lead === 'labelled' || lead === 'someDays';
}

/** It shapes the meal, even with no food of its own. */
export function isStructure(lead: Lead): boolean {
  return !isPlain(lead) && lead !== 'numbered' && lead !== 'lettered';
}

function afterMarks(terms: Term[]): Term[] {
  return onFrom(
    terms,
    term => !isMark(term) || is(term, 'open') || term.text.startsWith('_'),
  );
}

function isLabel(term: Term | undefined): boolean {
  return (
    is(term, 'number', 'ordinal') || /^([a-e]|i{1,3})$/.test(term?.text ?? '')
  );
}

/** How many terms "Seçenek 2:", "2. alternatif" or "B menüsü" takes. */
function optionLength([first, second, third, fourth]: Term[]): number {
  if (isLabel(first) && is(second, 'option')) return 2;
  if (!is(first, 'option')) return 0;
  if (is(second, 'dash') && isLabel(third) && (!fourth || isMark(fourth)))
    return 3;
  return isLabel(second) && (!third || isMark(third) || is(third, 'number'))
    ? 2
    : 1;
}

/** "Ya da şöyle:" */
function isTitle(terms: Term[]): boolean {
  return is(terms[terms.length - 1], 'colon') && !has(terms, 'food', 'pickOne');
}

/** "Diğer seçenek:", "Sebze günü:", "Plan B:", and "Haftada 3 gün:", which names no day. */
function labelsOption(label: Term[]): boolean {
  if (
    label.length === 2 &&
    label.some(isLabel) &&
    label.some(({ text }) => /^plani?$/.test(text))
  )
    return true;
  if (label.length < LONGEST_LABEL && is(label[label.length - 1], 'dayWord'))
    return true;
  return (
    label.length < LONGEST_LABEL &&
    !has(label, 'food', 'example') &&
    ((has(label, 'option') && !label.some(term => term.text === 'menu')) ||
      (is(label[0], 'sometimes') && has(label, 'dayWord', 'otherUnit')))
  );
}

function asChoice(terms: Term[]): Term[] {
  return terms.map(term =>
    is(term, 'comma') ? { ...term, kind: 'or' } : term,
  );
}

/** "Haftada 2 gün balık", "2 gün balık", "Balık (haftada 2 gün)". */
function isForSomeDays(terms: Term[], text: string): boolean {
  const bracket = onFrom(terms, term => is(term, 'open'));
  return (
    (is(terms[0], 'sometimes') && is(terms[2], 'dayWord', 'otherUnit')) ||
    (is(terms[0], 'number') && is(terms[1], 'dayWord')) ||
    (bracket.length <= LONGEST_LABEL &&
      says(noteOf(bracket, text).join(), 'often'))
  );
}

/** "Muadili: 120 g balık" and "120 g balık da olur" offer another food for the one above. */
function swapped(
  terms: Term[],
  { text, source }: Line,
  above: Line | undefined,
): Term[] | null {
  const label = upTo(terms, term => is(term, 'colon'));
  const rest = terms.slice(label.length + 1);
  if (label.length < 3 && listsFood(rest) && !has(label, 'food', 'number'))
    return !says(noteOf(label, text).join(), 'swap')
      ? null
      : has(label, 'pickOne')
        ? asChoice(rest)
        : rest;
  // "Tavuk yoksa 3 köfte"
  if (is(terms[0], 'food') && /^(yoksa|olmazsa)$/.test(terms[1]?.text ?? ''))
    return terms.slice(2);
  const offers =
    /^\s{0,12}[🔄🔁⇄⇆↔]/u.test(source) ||
    (!terms.some(isMark) &&
      only(terms, 'food').length === 1 &&
      is(terms[terms.length - 2], 'food') &&
      only(terms, 'food')[0]?.food.group ===
        only(above?.terms ?? [], 'food')[0]?.food.group &&
      says(text, 'alsoFine'));
  return offers && listsFood(terms) ? terms : null;
}

/** "Seçiniz:", "Şunlardan 1'ini seç". */
function asksToChoose(terms: Term[], text: string): boolean {
  return (
    terms.length <= 2 * LONGEST_LABEL &&
    !has(terms, 'food', 'not') &&
    only(terms, 'number').every(({ value }) => value === 1) &&
    (has(terms, 'pickOne', 'number', 'colon') || terms.length === 1) &&
    optionLength(terms) < 2 &&
    says(text, 'choose')
  );
}

export function splitLead(
  all: Term[],
  line: Line,
  title: Title | undefined,
  above: Line | undefined,
): { lead: Lead; terms: Term[] } {
  const words = wordsIn(all);
  if (words.length === 1 && is(words[0], 'or'))
    return { lead: 'loneOr', terms: [] };
  const terms = afterMarks(all);
  if (title && optionLength(terms) < 2)
    return { lead: 'option', terms: title.rest };
  if (asksToChoose(terms, line.text)) return { lead: 'pickOne', terms: [] };
  const other = swapped(terms, line, above);
  if (other) return { lead: 'or', terms: other };

  const [first] = terms;
  const length = optionLength(terms);
  const rest = afterMarks(terms.slice(Math.max(1, length)));
  // "Alternatif: 2 galeta", with no number, is an alternative to the line above.
  if (length > 0)
    return {
      lead: length === 1 && rest.length > 0 ? 'or' : 'option',
      terms: rest,
    };
  // In "ya … ya da …", the first only opens the choice.
  if (
    OPENS_CHOICE.test(first?.text ?? '') &&
    rest.length > 0 &&
    !OPENS_CHOICE.test(afterMarks(above?.terms ?? [])[0]?.text ?? '')
  )
    return { lead: null, terms: rest };
  if (is(first, 'or'))
    return optionLength(rest) > 1
      ? splitLead(rest, line, undefined, above)
      : rest.length > 0 && !isTitle(rest)
        ? { lead: 'or', terms: rest }
        : { lead: 'loneOr', terms: [] };
  if (is(first, 'ordinal'))
    return {
      lead: /^[a-h]$/.test(first.text) ? 'lettered' : 'numbered',
      // The "kap" of "2. kap:" is no measure.
      terms: is(rest[0], 'unit') && is(rest[1], 'colon') ? rest.slice(2) : rest,
    };

  const label = upTo(terms, term => is(term, 'colon'));
  if (
    label.length < LONGEST_LABEL &&
    label.some(
      term => is(term, 'occasion') || /ys[ae]n(iz)?$/.test(term.text),
    ) &&
    !holdsAmount(label) &&
    !is(label[label.length - 1], 'verb')
  )
    return { lead: 'option', terms };
  if (
    label.length < terms.length &&
    !says(noteOf(label, line.text).join(), 'part') &&
    (labelsOption(label) || says(noteOf(label, line.text).join(), 'version'))
  )
    return { lead: 'option', terms };
  const opening = upTo(terms, term => is(term, 'food') || /\d/.test(term.text));
  // "Dışarıda yiyecekseniz 1 lahmacun"
  if (
    is(first, 'occasion') &&
    /[kry]s[ae]n(iz)?$/.test(opening[1]?.text ?? '') &&
    listsFood(terms)
  )
    return { lead: 'option', terms };
  // "Ana yemek (birini seçin)" names no food of its own.
  if (
    has(terms.slice(opening.length), 'pickOne') &&
    !has(terms, 'number', 'not', 'habit', 'sometimes') &&
    only(terms, 'food').length === 1
  )
    return {
      lead: 'pickOne',
      terms: onFrom(terms, term => is(term, 'pickOne')),
    };
  const isAdvice =
    has(terms, 'food') && has(terms, 'verb') && !says(line.text, 'choose');
  if (
    has(opening, 'pickOne') &&
    !isAdvice &&
    !holdsAmount(terms.slice(opening.length))
  )
    return { lead: 'pickOne', terms };
  // "Şunlardan biri: 1 elma, 3 kayısı"
  if (label.length < terms.length && has(label, 'pickOne'))
    return { lead: null, terms: asChoice(terms) };
  if (
    has(opening, 'with') ||
    is(all[0], 'plus') ||
    (is(first, 'and') && terms.length === 1) ||
    (opening.length > 0 && says(noteOf(opening, line.text).join(), 'shared'))
  )
    return { lead: 'with', terms };
  if (isForSomeDays(terms, line.text)) return { lead: 'someDays', terms };
  const { bullet } = nestingOf(line);
  if (
    all[0] &&
    all[0].start < 8 &&
    (bullet === 'numbered' || bullet === 'lettered')
  )
    return { lead: bullet, terms };
  const isLabelled =
    label.length < Math.min(LONGEST_LABEL, terms.length - 1) &&
    !holdsAmount(label);
  return { lead: isLabelled ? 'labelled' : null, terms };
}
