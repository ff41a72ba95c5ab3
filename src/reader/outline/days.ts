import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { onFrom } from '../runs';
import { has, is, isMark, only, type Term } from '../words/terms';

/** Days as written. "Salı-Perşembe" names two, and may also mean those `between` them. */
export type Days = { named: number[]; between: number[] };

const LONGEST_HEADING = 24;

function from(first: number, last: number): number[] {
  const length =
    Math.min(last > first ? last - first : last + 7 - first, 31) - 1;
  return Array.from({ length }, (_, step) =>
    last > first ? first + step + 1 : ((first + step) % 7) + 1,
  );
}

/** The days that some terms name. A day's name wins over its number; day 1 is Monday. */
export function daysIn(terms: Term[]): Days | null {
  const names = only(terms, 'day');
  const numbers = has(terms, 'dayWord')
    ? only(terms, 'ordinal', 'number').filter(
        term => Number.isInteger(term.value) && term.value > 0,
      )
    : [];
  if (names.length + numbers.length === 0) return null;
  const range = only(numbers, 'number')[0]?.upTo;
  const named =
    names.length > 0
      ? names.flatMap(term => term.days)
      : [...numbers.map(term => term.value), ...(range ? [range.value] : [])];
  if (terms.some(term => /^(haric|disinda|except)$/.test(term.text)))
    return { named: WEEKDAYS.filter(day => !named.includes(day)), between: [] };
  const [first = 0, last = 0] = named;
  if (named.length !== 2 || names.length === 1) return { named, between: [] };
  const isSpan = terms.some(
    term =>
      is(term, 'through') || term.text === 'arasi' || term.ending === 'from',
  );
  if (isSpan) return { named: [...named, ...from(first, last)], between: [] };
  return {
    named,
    between: range || has(terms, 'dash') ? from(first, last) : [],
  };
}

/** Reads "Pazartesi", "1. gün" or "12 Mayıs Salı" from the start of a line. */
export function readDays(terms: Term[]): { days: Days; rest: Term[] } | null {
  if (!has(terms, 'day', 'dayWord')) return null;
  let [end, depth] = [0, 0];
  for (const [at, term] of terms.slice(0, LONGEST_HEADING).entries()) {
    const [before, after] = [terms[at - 1], terms[at + 1]];
    depth += Number(is(term, 'open')) - Number(is(term, 'close'));
    const isNumber =
      is(term, 'number', 'ordinal') &&
      Number.isInteger(term.value) &&
      !is(after, 'unit', 'food', 'size', 'otherUnit');
    const countsDay =
      isNumber &&
      is(before, 'dayWord') &&
      !has(terms.slice(0, at), 'day', 'number', 'ordinal');
    const isMonth = is(term, 'unknown') && is(before, 'number') && end === 0;
    if (
      is(term, 'day', 'dayWord') ||
      countsDay ||
      (is(term, 'close', 'code') && end > 0)
    )
      end = at + 1;
    else if (is(term, 'colon') && end > 0) break;
    else if (
      depth > 0
        ? is(term, 'food', 'same')
        : !(
            isNumber ||
            isMonth ||
            isMark(term) ||
            is(term, 'and', 'through', 'code', 'clock', 'weekWord')
          )
    )
      break;
  }
  const written = terms.slice(0, terms[end]?.text === 'arasi' ? end + 1 : end);
  const bracket = written.findIndex(term => is(term, 'open'));
  const days = daysIn(
    has(written, 'day') || bracket < 0
      ? written.slice(written.findIndex(term => is(term, 'weekWord')) + 1)
      : written.slice(0, bracket),
  );
  const after = terms.slice(written.length);
  const rest = onFrom(after, term => !isMark(term));
  // "3 gün boyunca" counts days and names none.
  const counts =
    !has(written, 'day', 'ordinal') &&
    is(written[written.length - 1], 'dayWord') &&
    after[0] &&
    !isMark(after[0]) &&
    !is(after[0], 'meal');
  return days && !counts ? { days, rest } : null;
}

/**
 * The weekdays that a heading means, given all of the list's day headings; null for every day.
 * Two days with a dash span the days between them, unless another heading names one of those.
 */
export function weekdaysResolver(
  all: Days[],
): (days: Days | null) => Weekday[] | null {
  const named = new Set(
    all
      .filter(days => days.named.length < WEEKDAYS.length)
      .flatMap(days => days.named),
  );
  const leavesRest = all.some(days => days.named.length === 0);
  const meant = ({ named: own, between }: Days): number[] =>
    between.some(day => named.has(day)) || (leavesRest && between.length < 3)
      ? own
      : [...own, ...between];
  const taken = new Set(
    all.filter(days => days.named.length < WEEKDAYS.length).flatMap(meant),
  );
  return days => {
    if (!days) return null;
    const weekdays = WEEKDAYS.filter(day =>
      days.named.length > 0 ? meant(days).includes(day) : !taken.has(day),
    );
    return weekdays.length % WEEKDAYS.length === 0 ? null : weekdays;
  };
}
