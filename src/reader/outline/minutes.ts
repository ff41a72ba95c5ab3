import { parseTime } from '../../../core/helpers/time.helper';
import {
  has,
  is,
  isMark,
  type Term,
  type TermOf,
  groupNamedBy,
} from '../words/terms';

export const HALF_DAY = 12 * 60;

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
    (!measuresFood(terms[place + 1]) ||
      next.text === '00' ||
      !!groupNamedBy(terms[place + 1])) &&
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

/** Whether some terms hold what can only be a time, as a bare "8" does not. */
export function showsClock(terms: Term[]): boolean {
  return terms.some(
    term =>
      /^(\d\d?[:.]\d\d|0\d[0-5][05]|saat)$/.test(term.text) ||
      is(term, 'am', 'pm'),
  );
}

/** "Akşam: 7 8 kaşık sebze", "İkindi üç beş tane badem" */
export function opensRange(terms: Term[], at: number): boolean {
  const [low, high, unit] = terms.slice(at, at + 3);
  if (!is(low, 'number') || !is(high, 'number')) return false;
  const step = high.value - low.value;
  return /^(tane|adet)$/.test(unit?.text ?? '') && low.value > 2
    ? step === 1 || step === 2
    : step === 1 && is(terms[at - 1], 'colon') && measuresFood(unit);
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
    // "o'clock" has lost what follows its apostrophe.
    (after?.text === 'o' && after.end - after.start > 1) ||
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
  if (
    !isCued &&
    (!standsAlone || countsMeal(terms, at) || opensRange(terms, at))
  )
    return null;
  // In Turkish, "yarım" is half past twelve.
  const minutes = value * 60 + (value < 1 ? HALF_DAY : 0);
  return minutes + (minutesBefore(terms, at) ?? minutesAfter(terms, at) ?? 0);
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

/** The minutes since midnight that the term at this place gives, on a clock of 12 hours or 24. */
export function writtenMinutes(terms: Term[], at: number): number | null {
  const [term, after] = [terms[at], terms[at + 1]];
  if (
    is(term, 'meal') &&
    /^(noon|midday)$/.test(term.text) &&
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
