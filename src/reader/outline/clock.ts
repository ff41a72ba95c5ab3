import { parseTime } from '../../../core/helpers/time.helper';
import type { MealKind } from '../vocabulary/calendar';
import { is, isMark, type Term } from '../words/terms';

/** Minutes since midnight. An hour with no leading zero and no "am" may mean the afternoon. */
export type Clock = { minutes: number; mayBeLater: boolean };

const HALF_DAY = 12 * 60;

/** The hours that, for each kind of meal, can only be after noon. */
const AFTER_NOON: Partial<Record<MealKind, [from: number, to: number]>> = {
  lunch: [1, 5],
  afternoon: [1, 7],
  dinner: [4, 11],
  night: [7, 12],
};

/** Below this, a bare number after a meal's name counts the meal: "Ara öğün 2". */
const EARLIEST_BARE_HOUR = 5;

function writtenMinutes(terms: Term[], at: number): number | null {
  const [before, term, after] = [terms[at - 1], terms[at], terms[at + 1]];
  if (
    term?.text === 'noon' &&
    terms.slice(0, at + 3).some(other => other.text === 'lunch')
  )
    return HALF_DAY;
  if (!is(term, 'number') || is(after, 'otherUnit')) return null;
  const measures = is(
    after,
    'unit',
    'size',
    'food',
    'cooked',
    'ingredient',
    'filler',
    'dry',
  );
  if (
    /^(\d\d?[:.,]\d\d|[012]\d[0-5][05])$/.test(term.text) &&
    !(
      measures &&
      /^\d[.,]|^\d+$/.test(term.text) &&
      !(term.value > 5 && term.value < 10)
    )
  ) {
    const time = parseTime(term.text.replace(/^24/, '00'));
    return time ? Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) : null;
  }
  if (
    measures ||
    after?.text === 'saat' ||
    !(term.value <= 24) ||
    term.value % 0.5 > 0
  )
    return null;
  const hasSuffix =
    term.ending === 'at' ||
    (/^\d+$/.test(term.text) &&
      !term.upTo &&
      term.end - term.start > term.text.length);
  const isCued =
    hasSuffix ||
    is(before, 'clock') ||
    is(terms[at - 2], 'clock') ||
    is(after, 'clock', 'am', 'pm', 'same');
  const standsAlone =
    at > 0 &&
    (!after || isMark(after) || is(after, 'number')) &&
    term.value >= EARLIEST_BARE_HOUR;
  return isCued || standsAlone
    ? term.value * 60 + (before?.text === 'half past' ? 30 : 0)
    : null;
}

/** The time that the term at this place gives, if it gives one. */
export function clockAt(terms: Term[], at: number): Clock | null {
  const minutes = writtenMinutes(terms, at);
  if (minutes === null) return null;
  const half = [terms[at + 1], terms[at + 3]].find(term =>
    is(term, 'am', 'pm'),
  );
  const isRangeOverNoon =
    half !== terms[at + 1] && minutes >= 11 * 60 && minutes < HALF_DAY;
  if (half && !isRangeOverNoon)
    return {
      minutes: (minutes % HALF_DAY) + (half.kind === 'pm' ? HALF_DAY : 0),
      mayBeLater: false,
    };
  return { minutes, mayBeLater: !terms[at]?.text.startsWith('0') };
}

/** As "HH:mm". "Akşam 7" is 19:00, and so is a snack at 7 that follows one at 16:00. */
export function timeOf(
  { minutes, mayBeLater }: Clock,
  kind: MealKind,
  previous: string | null,
): string {
  const format = (total: number): string =>
    [Math.floor(total / 60) % 24, total % 60]
      .map(part => String(part).padStart(2, '0'))
      .join(':');
  const [from, to] = AFTER_NOON[kind] ?? [0, -1];
  const hour = Math.floor(minutes / 60);
  const follows =
    (kind === 'snack' || kind === 'any') &&
    previous !== null &&
    hour < 12 &&
    format(minutes) < previous &&
    format(minutes + HALF_DAY) > previous;
  return format(
    mayBeLater && (follows || (hour >= from && hour <= to))
      ? minutes + HALF_DAY
      : minutes,
  );
}

/** The times among the first `length` terms, leaving out the end of each range. */
export function clocksIn(terms: Term[], length: number): Clock[] {
  return terms.slice(0, length).flatMap((_, at) => {
    const start = at - (is(terms[at - 2], 'am', 'pm') ? 3 : 2);
    const endsRange =
      is(terms[at - 1], 'dash', 'through', 'with', 'slash') &&
      clockAt(terms, start);
    return (!endsRange && clockAt(terms, at)) || [];
  });
}
