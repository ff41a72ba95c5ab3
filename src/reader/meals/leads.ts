import { holdsAmount, listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is, isMark, type Term } from '../words/terms';

import {
  asChoice,
  asksToChoose,
  headsChoices,
  openingOf,
  swapped,
} from './choosing';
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

type Split = { lead: Lead; terms: Term[] };

const LONGEST_LABEL = 5;
const WIDEST_BULLET = 8;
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

/** "(veya 2 dilim peynir, 5 zeytin)" */
function withoutOuterBracket(terms: Term[]): Term[] {
  return is(terms[0], 'open') &&
    is(terms[1], 'or') &&
    is(terms[terms.length - 1], 'close')
    ? terms.slice(1, -1)
    : terms;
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

/** "Haftada 2 gün balık", "2 gün balık", "Balık (haftada 2 gün)". */
function isForSomeDays(terms: Term[], text: string): boolean {
  const bracket = onFrom(terms, term => is(term, 'open'));
  return (
    (is(terms[0], 'sometimes') && is(terms[2], 'dayWord', 'otherUnit')) ||
    (is(terms[0], 'number') && is(terms[1], 'dayWord')) ||
    (bracket.length > 0 &&
      bracket.length <= LONGEST_LABEL &&
      says(noteOf(bracket, text).join(), 'often'))
  );
}

function leavesChoiceOpen(line: Line | undefined): boolean {
  const [first, ...rest] = afterMarks(line?.terms ?? []);
  return OPENS_CHOICE.test(first?.text ?? '') && !has(rest, 'or');
}

/** A line that opens with "seçenek", "veya" or its number. */
function byFirstWord(terms: Term[], above: Line | undefined): Split | null {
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
    !leavesChoiceOpen(above)
  )
    return { lead: null, terms: rest };
  if (is(first, 'ordinal'))
    return {
      lead: /^[a-h]$/.test(first.text) ? 'lettered' : 'numbered',
      // The "kap" of "2. kap:" is no measure.
      terms: is(rest[0], 'unit') && is(rest[1], 'colon') ? rest.slice(2) : rest,
    };
  if (!is(first, 'or')) return null;
  if (optionLength(rest) > 1) return byFirstWord(rest, above);
  return rest.length > 0 && !isTitle(rest)
    ? { lead: 'or', terms: rest }
    : { lead: 'loneOr', terms: [] };
}

/** "Evde: …", "Vejetaryen versiyon: …", "Dışarıda yiyecekseniz 1 lahmacun". */
function opensOption(terms: Term[], label: Term[], text: string): boolean {
  const namesOccasion =
    label.length < LONGEST_LABEL &&
    label.some(
      term => is(term, 'occasion') || /ys[ae]n(iz)?$/.test(term.text),
    ) &&
    !holdsAmount(label) &&
    !is(label[label.length - 1], 'verb');
  const supposesOccasion =
    is(terms[0], 'occasion') &&
    /[kry]s[ae]n(iz)?$/.test(terms[1]?.text ?? '') &&
    listsFood(terms);
  if (namesOccasion || supposesOccasion) return true;
  if (label.length === terms.length) return false;
  const words = noteOf(label, text).join();
  return (
    !says(words, 'part') && (labelsOption(label) || says(words, 'version'))
  );
}

/** "Yanında …", "Ek olarak …", or a lone "ve". */
function addsOn(terms: Term[], text: string): boolean {
  const opening = openingOf(terms);
  return (
    has(opening, 'with') ||
    (is(terms[0], 'and') && terms.length === 1) ||
    (opening.length > 0 && says(noteOf(opening, text).join(), 'shared'))
  );
}

/** `title` is the line's, if it stands in parallel with others; `above` is the last line that gave something. */
export function splitLead(
  all: Term[],
  line: Line,
  title: Title | undefined,
  above: Line | undefined,
): Split {
  const { text } = line;
  if (has(all, 'or') && wordsIn(all).length === 1)
    return { lead: 'loneOr', terms: [] };
  const terms = withoutOuterBracket(afterMarks(all));
  if (optionLength(terms) < 2) {
    if (title) return { lead: 'option', terms: title.rest };
    if (asksToChoose(terms, text)) return { lead: 'pickOne', terms: [] };
  }
  const other = swapped(terms, line, above);
  if (other) return { lead: 'or', terms: other };
  const split = byFirstWord(terms, above);
  if (split) return split;

  const label = upTo(terms, term => is(term, 'colon'));
  if (opensOption(terms, label, text)) return { lead: 'option', terms };
  const heading = has(terms, 'pickOne') && headsChoices(terms, text);
  if (heading) return { lead: 'pickOne', terms: heading };
  // "Şunlardan biri: 1 elma, 3 kayısı"
  if (label.length < terms.length && has(label, 'pickOne'))
    return { lead: null, terms: asChoice(terms) };
  if (is(all[0], 'plus') || addsOn(terms, text)) return { lead: 'with', terms };
  if (isForSomeDays(terms, text)) return { lead: 'someDays', terms };
  const { bullet } = nestingOf(line);
  const opensLine = !!all[0] && all[0].start < WIDEST_BULLET;
  if (opensLine && (bullet === 'numbered' || bullet === 'lettered'))
    return { lead: bullet, terms };
  const isLabelled =
    label.length < Math.min(LONGEST_LABEL, terms.length - 1) &&
    !holdsAmount(label);
  return { lead: isLabelled ? 'labelled' : null, terms };
}
