import { listsFood } from '../counts/amounts';
import { type Line, onceEach, wordsIn } from '../lines/line';
import { withoutTreats } from '../lines/splitAtMeals';
import { noteOf } from '../rows/wording';
import { upTo, flatMapped, flattened } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { mayEndSentence } from '../words/endings';
import { has, is, isMark, only, type Term } from '../words/terms';

import { clockAt, clocksIn, laterClock } from './clock';
import { type Days, daysIn } from './days';
import { type Head, mealSharing, MOST_UNKNOWN_WORDS, splitHead } from './head';
import { showsClock } from './minutes';
import { namesPartOfDay } from './moments';
import { type Sitting, sittingsIn } from './sittings';

/**
 * A `title` is set apart from its foods, and a `row` is a table's first cell. `prose` is part of a
 * sentence: "Kahvaltıda 1 yumurta yiyin". A `guess` is unknown words with a time.
 */
type Form = 'title' | 'row' | 'prose' | 'guess';

export type Heading = {
  sittings: Sitting[];
  form: Form;
  days: Days | null;
  /** It says that it is one of several options: "Kahvaltı 2", "Öğle (dışarıda)". */
  isOption: boolean;
  notes: string[];
  rest: Term[];
};

/** A meal's heading and the lines under it. */
export type Section = { heading: Heading; days: Days | null; lines: Line[] };

function unknownIn(terms: Term[]): Term[] {
  return terms.filter(term => is(term, 'unknown') && term.text.length > 2);
}

function numbersMeal(term: Term): boolean {
  return is(term, 'ordinal', 'number') || /^(i{1,3}|iv|vi?)$/.test(term.text);
}

/** "İyi akşamlar", "Konu: öğle yemeği" and "Öğün planı" name a meal and open none. */
function onlyMentions(meal: Term, head: Term[]): boolean {
  const before = head.slice(0, head.indexOf(meal));
  const lead = only(before, 'unknown', 'filler').filter(
    term => term.text.length > 2 && !/^(for|your|the)$/.test(term.text),
  );
  const isBare = meal.ending === 'none' || meal.ending === 'owned';
  const isUnnamed = only(head, 'meal').every(term =>
    /^(ogun|meal)$/.test(term.text),
  );
  return (
    // "Bir gece önceden" and "Akşamdan ıslatılmış" say how a food is prepared.
    before.some(term => term.text === 'bir') ||
    (meal.ending === 'from' && !has(head, 'relative')) ||
    lead.length > (isBare && !has(before, 'colon', 'otherUnit') ? 1 : 0) ||
    unknownIn(head).length > (meal.doubtful ? 0 : MOST_UNKNOWN_WORDS) ||
    (isUnnamed && !((isBare || has(head, 'clock')) && head.some(numbersMeal)))
  );
}

/** "… tok kalır." */
export function endsSentence(terms: Term[]): boolean {
  const [word, stop] = terms.slice(-2);
  return is(stop, 'stop') && is(word, 'unknown') && mayEndSentence(word.text);
}

/** Any bullet, arrow or emoji after a name does a colon's work. */
function followsSign({ text }: Line, head: Term[], rest: Term[]): boolean {
  return /[^\s,.'’"()\u200b]/.test(
    text.slice(wordsIn(head).pop()?.end, rest[0]?.start).replace(/\(.*\)/, ''),
  );
}

function formByName(
  meal: Term,
  { head, brackets, rest }: Head,
  line: Line,
  hasTime: boolean,
): Form | null {
  if (onlyMentions(meal, head)) return null;
  if (
    rest.length > 0 &&
    head.some(term => is(term, 'cell') || term.text === ';')
  )
    return 'row';
  const copies = has(rest, 'same') && has(rest, 'meal', 'day');
  if (rest.length === 0 || has(head, 'colon') || copies) return 'title';

  // "Öğlen et yediyseniz: …" is a case of another meal.
  if (
    has(rest, 'colon') &&
    has(
      upTo(rest, term => is(term, 'colon')),
      'sometimes',
    )
  )
    return null;
  const isSetApart =
    hasTime ||
    brackets.length > 0 ||
    has(head, 'dash') ||
    head.some(({ text }) => /^k[ck]al$/.test(text)) ||
    followsSign(line, head, rest) ||
    is(rest[0], 'open', 'option', 'ordinal');
  const tells =
    has(rest, 'verb', 'sometimes') ||
    (!isSetApart &&
      (meal.ending === 'at' ||
        meal.ending === 'other' ||
        has(head, 'sometimes') ||
        endsSentence(rest)));
  // In "Öğlen 4 köfte ekmek yok", only the last food is forbidden.
  const forbids = upTo(withoutTreats(rest), isMark).some(
    (term, at) =>
      is(term, 'not') &&
      !(
        is(rest[0], 'number') &&
        is(rest[at - 1], 'food') &&
        is(rest[at - 2], 'food')
      ),
  );
  // "Ara meyve"
  if (
    meal.text === 'ara' &&
    rest.every(term => is(term, 'food', 'plus', 'comma', 'or', 'and'))
  )
    return 'title';
  // "Öğle 12:30 geciktirmeyin" is a title with a remark.
  if (!listsFood(rest))
    return isSetApart &&
      (meal.ending === 'none' || !(tells || forbids)) &&
      !has(head, 'relative')
      ? 'title'
      : null;
  const followsWord = /\p{L}/u.test(
    line.text.charAt((head[0]?.start ?? 0) - 2),
  );
  // A name, a time and an amount are a meal's line, whatever is said after them.
  const isRow = hasTime && meal.ending === 'none' && is(rest[0], 'number');
  if (
    forbids &&
    !isRow &&
    !(isSetApart && meal.ending === 'none' && has(rest.slice(0, -1), 'stop'))
  )
    return null;
  const isLabel = meal.ending === 'none' && followsSign(line, head, rest);
  return (tells && !isRow && !isLabel) || followsWord ? 'prose' : 'title';
}

/** "2 saat sonra" says when, though not by the clock. So, less surely, does "Ders arası". */
function formByMoment({ head, rest }: Head): Form | null {
  const words = wordsIn(head);
  const last = words[words.length - 1];
  const isSetOff = rest.length === 0 || has(head, 'colon', 'cell');
  if (!is(last, 'relative') || !words.some(term => term.text === 'saat'))
    return isSetOff && namesPartOfDay(words) ? 'guess' : null;
  const opensRow =
    last.text === 'sonra' &&
    is(rest[0], 'number') &&
    listsFood(rest) &&
    !has(rest, 'verb', 'not');
  return isSetOff || opensRow ? 'title' : null;
}

function formByTime({ head, rest }: Head): Form | null {
  // "10'da 1 elma", though not "4'te 1 simit", which is a quarter.
  const isHour =
    is(head[0], 'number') &&
    (head[0].value > 8 ||
      head[0].ending === 'at' ||
      head[1]?.text === 'gibi') &&
    is(rest[0], 'number');
  if (
    !(showsClock(head) || isHour) ||
    (rest.length > 0 && !listsFood(rest) && !has(rest, 'same')) ||
    has(head, 'code')
  )
    return null;
  if (unknownIn(head).length > 0) return 'guess';
  return rest.length > 0 && has(head, 'cell') ? 'row' : 'title';
}

/** Whether a heading's bracket is worth a note, beside the time, day or name that it gives. */
function saysMore(bracket: Term[]): boolean {
  return wordsIn(bracket).some(
    term =>
      (term.text.length > 1 || bracket.length > 1) &&
      !is(term, 'number', 'ordinal', 'clock', 'am', 'pm', 'with') &&
      !is(term, 'day', 'option', 'meal', 'otherUnit') &&
      !(is(term, 'filler', 'same') && showsClock(bracket)),
  );
}

function mayHead(term: Term): boolean {
  return (
    is(term, 'meal', 'clock', 'am', 'pm', 'same', 'unknown') ||
    (is(term, 'number') && term.end - term.start > 3)
  );
}

function headingOn(line: Line): Heading | null {
  const parts = splitHead(line.terms);
  const { head, brackets, rest } = parts;
  if (rest.length === line.terms.length) return null;
  const clocks = clocksIn(line.terms, line.terms.length - rest.length);
  const [meal] = only(head, 'meal');
  const all = [...head, ...flattened(brackets)];
  const form = meal
    ? formByName(meal, parts, line, clocks.length > 0)
    : clocks.length > 0
      ? formByTime({ ...parts, head: all })
      : formByMoment(parts);
  if (!form) return null;

  return {
    sittings: sittingsIn(
      [...head, ...flatMapped(brackets, mealSharing)],
      clocks.length > 0 ? clocks : laterClock(rest),
      line,
    ),
    form,
    days: daysIn(only(all, 'day', 'dash', 'not')),
    isOption:
      has([...all, ...rest.slice(0, 2)], 'option', 'occasion') ||
      head.some(
        (term, at) =>
          /^[1-4a-d]$/.test(term.text) &&
          !is(term, 'ordinal') &&
          !is(head[at + 1], 'clock', 'otherUnit') &&
          !clockAt(head, at),
      ),
    notes: flatMapped(brackets.filter(saysMore), inner =>
      noteOf(inner, line.text),
    ),
    rest: rest.length > 0 ? rest : only(all, 'pickOne').slice(0, 1),
  };
}

const headingOnce = onceEach(headingOn);

/** Reads a meal's name, its time or both from the start of a line. */
export function readHeading(line: Line): Heading | null {
  return line.terms.some(mayHead) ? headingOnce(line) : null;
}

export function kindOf({ heading }: Section): MealKind {
  return heading.sittings[0]?.kind ?? 'any';
}

export function plainHeading(sittings: Sitting[], form: Form): Heading {
  return { sittings, form, days: null, isOption: false, notes: [], rest: [] };
}

/** The terms of a heading's line that come before its foods. */
export function headOf({ terms }: Line, { rest }: Heading): Term[] {
  return terms.slice(0, terms.length - rest.length);
}
