import { parseTime } from '../../../core/helpers/time.helper';
import type { SourceLine } from '../../types/parsedList.type';
import { upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { has, is, isMark, type Term, type TermOf } from '../words/terms';
import type { Span } from '../words/tokens';

export type Clock = Span & {
  /** Since midnight. */
  minutes: number;
  /** An hour with no leading zero and no "am" may mean the afternoon. */
  mayBeLater: boolean;
  /** Recognition was unsure of its digits. */
  isDoubted?: boolean;
};

const DIGITAL = /^\d\d?[:.]\d\d$/;

const HALF_DAY = 12 * 60;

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

/** Below this, a bare number after a meal's name counts the meal: "Ara öğün 2". */
const EARLIEST_BARE_HOUR = 5;
const EARLIEST_TEA = 3;
const MOST_MEALS = 7;

function measuresFood(term: Term | undefined): boolean {
  return is(
    term,
    'unit',
    'size',
    'food',
    'cooked',
    'ingredient',
    'filler',
    'dry',
  );
}

/** "08:30", "8.30" and "0830", though "1.50 ekmek" is a count. */
function digitalMinutes(
  { text, value }: TermOf<'number'>,
  after: Term | undefined,
): number | null {
  const mayBeCount =
    measuresFood(after) &&
    !text.startsWith('0') &&
    (value < EARLIEST_BARE_HOUR || value >= 1000);
  const time =
    mayBeCount || /^0[.,]/.test(text)
      ? null
      : parseTime(text.replace(/^24/, '00'));
  return time ? Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) : null;
}

/** "Öğün 5" */
function countsMeal(terms: Term[], at: number): boolean {
  const name = terms[at - (is(terms[at - 1], 'dash') ? 2 : 1)];
  return is(name, 'meal') && name.meal === 'any';
}

function partsClock(term: Term | undefined): boolean {
  return is(term, 'comma', 'dash', 'colon', 'stop');
}

/** The minutes of "12-30", "8;30" and "altı otuz", where the hour is a number of its own. */
function minutesAfter(terms: Term[], at: number): number | null {
  const hour = terms[at];
  if (
    !is(hour, 'number') ||
    !Number.isInteger(hour.value) ||
    countsMeal(terms, at)
  )
    return null;
  if (hour.upTo)
    return [30, 45].includes(hour.upTo.value) ? hour.upTo.value : null;
  const place = at + (partsClock(terms[at + 1]) ? 2 : 1);
  const next = terms[place];
  return is(next, 'number') &&
    ([0, 15, 30, 45].includes(next.value) || /^[0-5][05]$/.test(next.text)) &&
    !measuresFood(terms[place + 1]) &&
    !is(terms[place + 1], 'otherUnit')
    ? next.value
    : null;
}

/** "half seven", "quarter past eight", "quarter to eight". */
function minutesBefore(terms: Term[], at: number): number | undefined {
  return { half: 30, 'half past': 30, 'quarter past': 15, 'quarter to': -15 }[
    terms[at - 1]?.text ?? ''
  ];
}

/** "saat 8", "4'te", "7 buçukta", "1 gibi", "6 pm". */
function spokenMinutes(
  terms: Term[],
  at: number,
  hour: TermOf<'number'>,
): number | null {
  const [before, after] = [terms[at - 1], terms[at + 1]];
  const { text, value } = hour;
  if (
    measuresFood(after) ||
    (is(after, 'cell') && is(terms[at + 2], 'unit', 'size')) ||
    after?.text === 'saat' ||
    before?.text === 'her' ||
    !(value <= 24) ||
    value % 0.5 > 0 ||
    (text === 'half' && is(after, 'number')) ||
    // "8'i çeyrek geçe" has been multiplied out.
    value < Number(text)
  )
    return null;
  const hasSuffix =
    hour.ending === 'at' ||
    (/^\d+$/.test(text) && !hour.upTo && hour.end - hour.start > text.length);
  const isCued =
    hasSuffix ||
    // "19 akşam"; a smaller number counts the meals.
    (at === 0 && is(after, 'meal') && value > MOST_MEALS) ||
    is(before, 'clock') ||
    is(terms[at - 2], 'clock') ||
    is(after, 'clock', 'am', 'pm', 'same');
  const isAfternoon = is(terms[0], 'meal') && terms[0].meal === 'afternoon';
  const standsAlone =
    at > 0 &&
    !(is(before, 'cell') && showsClock(terms.slice(0, at))) &&
    // "Adım 5 - Akşam"
    !(is(terms[at + 2], 'meal') && !has(terms.slice(0, at), 'meal')) &&
    (!after || isMark(after) || is(after, 'number')) &&
    (value >= (isAfternoon ? EARLIEST_TEA : EARLIEST_BARE_HOUR) ||
      !!hour.upTo ||
      (/^[a-z]/.test(text) && before?.text !== 'snack'));
  // "Akşam: 7 8 kaşık sebze"
  const opensRange =
    is(before, 'colon') &&
    is(after, 'number') &&
    after.value === value + 1 &&
    measuresFood(terms[at + 2]);
  if (!isCued && (!standsAlone || countsMeal(terms, at) || opensRange))
    return null;
  // In Turkish, "yarım" is half past twelve.
  const minutes = value * 60 + (value < 1 ? HALF_DAY : 0);
  return minutes + (minutesBefore(terms, at) ?? minutesAfter(terms, at) ?? 0);
}

function writtenMinutes(terms: Term[], at: number): number | null {
  const [term, after] = [terms[at], terms[at + 1]];
  if (
    /^(noon|midday)$/.test(term?.text ?? '') &&
    !is(terms[at - 1], 'number') &&
    !is(after, 'number', 'open') &&
    terms.slice(0, at + 3).some(other => other.text === 'lunch')
  )
    return HALF_DAY;
  if (!is(term, 'number') || isMinutes(terms, at)) return null;
  const before = terms[at - 1];
  const isDigital =
    /^(\d\d?[:.,]\d\d|[012]\d[0-5][05])$/.test(term.text) ||
    (is(before, 'meal') &&
      before.meal === 'breakfast' &&
      /^[7-9](00|15|30|45)$/.test(term.text) &&
      !measuresFood(after));
  if (is(after, 'otherUnit') && !(isDigital && /^(hour|hr)$/.test(after.text)))
    return null;
  // "17 Şubat 2025"
  const isYear =
    is(before, 'unknown') &&
    /^20\d\d$/.test(term.text) &&
    !has(terms.slice(0, at), 'meal');
  const isPhone = /^0\d{3} \d{3}(\d{4})?$/.test(
    `${term.text} ${terms[at + (is(after, 'close', 'dash') ? 2 : 1)]?.text}`,
  );
  if (isYear || isPhone) return null;
  return isDigital
    ? digitalMinutes(term, after)
    : spokenMinutes(terms, at, term);
}

/** Whether the number at this place is the minutes of the hour before it. */
export function isMinutes(terms: Term[], at: number): boolean {
  return (
    minutesAfter(terms, at - (partsClock(terms[at - 1]) ? 2 : 1)) !== null &&
    /^([0-5][05]|otuz|kirk|on|thirty|forty|fifteen)$/.test(
      terms[at]?.text ?? '',
    )
  );
}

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

/** Whether some terms hold what can only be a time, as a bare "8" does not. */
export function showsClock(terms: Term[]): boolean {
  return terms.some(
    term =>
      /^(\d\d?[:.]\d\d|0\d[0-5][05]|saat)$/.test(term.text) ||
      is(term, 'am', 'pm'),
  );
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
