import type { SourceLine } from '../../types/parsedList.type';
import { upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { has, is, isMark, type Term } from '../words/terms';
import type { Span } from '../words/tokens';

import { HALF_DAY, writtenMinutes } from './minutes';

export type Clock = Span & {
  /** Since midnight. */
  minutes: number;
  /** An hour with no leading zero and no "am" may mean the afternoon. */
  mayBeLater: boolean;
  /** Recognition was unsure of its digits. */
  isDoubted?: boolean;
};

const DIGITAL = /^\d\d?[:.]\d\d$/;

/** Two times further apart than this are two meals'. */
const LONGEST_RANGE = 3 * 60;

/** Between one meal and the next. */
const LONGEST_WAIT = 8 * 60;

/** The hours that, for each kind of meal, can only be after noon. */
const AFTER_NOON: Partial<Record<MealKind, [from: number, to: number]>> = {
  lunch: [1, 5],
  afternoon: [1, 7],
  dinner: [1, 11],
  night: [7, 12],
};

/** The time that the term at this place gives, if it gives one. */
export function clockAt(terms: Term[], at: number): Clock | null {
  const minutes = writtenMinutes(terms, at);
  const term = terms[at];
  if (!term || minutes === null) return null;
  const { start, end, text } = term;
  const half = [terms[at + 1], terms[at + 3]].find(term =>
    is(term, 'am', 'pm'),
  );
  const isRangeOverNoon =
    half !== terms[at + 1] && minutes >= 11 * 60 && minutes < HALF_DAY;
  if (half && !isRangeOverNoon)
    return {
      start,
      end,
      minutes: (minutes % HALF_DAY) + (half.kind === 'pm' ? HALF_DAY : 0),
      mayBeLater: false,
    };
  return { start, end, minutes, mayBeLater: !text.startsWith('0') };
}

/** With what only the line's text shows: recognition's doubts, and the raised minutes of "10³⁰". */
export function asRead(clock: Clock, { text, doubts }: SourceLine): Clock {
  const raised = /^[⁰¹²³⁴⁵]{2}/.exec(text.slice(clock.end, clock.end + 2));
  return {
    ...clock,
    minutes: clock.minutes + Number(raised?.[0].normalize('NFKC') ?? 0),
    isDoubted: doubts.some(
      ({ start, end }) => start < clock.end && end > clock.start,
    ),
  };
}

/** As "HH:mm". "Akşam 7" is 19:00, and so is a snack at 7 that follows one at 16:00. A time can't be flagged, so a doubted one is none. */
export function timeOf(
  { minutes, mayBeLater, isDoubted }: Clock,
  kind: MealKind,
  previous: string | null,
): string | null {
  if (isDoubted) return null;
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
    format(minutes + HALF_DAY) > previous &&
    format(minutes + HALF_DAY - LONGEST_WAIT) <= previous;
  return format(
    mayBeLater && (follows || (hour >= from && hour <= to))
      ? minutes + HALF_DAY
      : minutes,
  );
}

function endsRange(terms: Term[], at: number, clock: Clock): boolean {
  const isJoined =
    is(terms[at - 1], 'dash', 'through', 'with', 'slash') ||
    (is(terms[at - 1], 'and') && terms.some(({ text }) => text === 'between'));
  const start =
    isJoined && clockAt(terms, at - (is(terms[at - 2], 'am', 'pm') ? 3 : 2));
  return !!start && clock.minutes - start.minutes <= LONGEST_RANGE;
}

/** The times among the first `length` terms, leaving out the end of each range. */
export function clocksIn(terms: Term[], length: number): Clock[] {
  const head = terms.slice(0, length);
  if (
    !has(head, 'number') &&
    !head.some(({ text }) => /^(noon|midday)$/.test(text))
  )
    return [];
  const digital = head.findIndex(({ text }) => DIGITAL.test(text));
  return head.flatMap((_, at) => {
    // In "Kutu 5 • Akşam • 19:00", the first number only counts.
    const isCount =
      at < digital &&
      has(head.slice(at, digital), 'meal') &&
      !is(head[at + 1], 'am', 'pm');
    const clock = isCount ? null : clockAt(terms, at);
    return clock && !endsRange(terms, at, clock) ? clock : [];
  });
}

/** A time that closes a meal's line: "… 1 süt (saat 08:00)". */
function closingClock(terms: Term[]): Clock[] {
  const at = terms.length - (is(terms[terms.length - 1], 'close') ? 2 : 1);
  const isTime =
    terms[at - 1]?.text === 'saat' ||
    ((isMark(terms[at - 1]) || is(terms[at - 1], 'day')) &&
      /^\d\d?[:.]\d[05]$/.test(terms[at]?.text ?? ''));
  const clock = isTime && clockAt(terms, at);
  return clock && !terms.some(term => is(term, 'stop')) ? [clock] : [];
}

/** The time of a meal whose name is not followed by one: "Öğle için önerilenler (12:30): …". */
export function laterClock(terms: Term[]): Clock[] {
  const label = upTo(terms, term => is(term, 'food', 'verb', 'not'));
  const at = label.findIndex(term => /^\d\d?[:.]\d[05]$/.test(term.text));
  const clock = at >= 0 && !has(label, 'relative') && clockAt(terms, at);
  return clock ? [clock] : closingClock(terms);
}
