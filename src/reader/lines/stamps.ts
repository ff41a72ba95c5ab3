import { has } from '../words/terms';

import { lineSaying } from './line';

/** What a messaging app adds to a line: the message lies between `from` and `to`. `speaker` is empty if it names nobody. */
export type Stamp = { speaker: string; from: number; to?: number };

/** A stamp by its shape alone. `when` is its date and time. */
type Found = Stamp & { when: string; shape: RegExp };

const CLOCK = /\d\d?:\d\d(?::\d\d|\u200b{3})?/.source;
const DATE = /\d{1,4}[./-]\d\d?[./-]\d{2,4}|\d\d?\/\d\d?/.source;
const MONTH =
  /(?:oca|şub|mar|nis|may|haz|tem|ağu|eyl|eki|kas|aralık|ara(?= 20\d\d)|jan|feb|apr|jun|jul|aug|sep|oct|nov|dec)\p{L}{0,6}/u
    .source;
const NAMED_DATE = `(?:\\d\\d? ${MONTH}|${MONTH} \\d\\d?(?![:\\d]))(?:,? \\d{4})?`;
const DAY =
  /bugün|dün|today|yesterday|pazartesi|salı|çarşamba|perşembe|cumartesi|cuma|pazar|pzt|sal|çar|per|cum|cmt|paz|(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun)(?:day)?/
    .source;
const AGO =
  /\d\d? ?(?:dk|dakika|sa|saat|gün|hafta|ay|yıl|min|minute|hour|day|week|month|year)s?\.? (?:önce|ago)/
    .source;
const HALF = '[AP]M|Ö[ÖS]';
const WHEN = `(?<when>(?:(?:${DATE}|${NAMED_DATE}|${DAY}|${HALF}|at|-),? ){0,4}${CLOCK}(?: ?(?:${HALF}))?(?:,? (?:${DATE}))?|${AGO})`;
const SET_OFF = `[[(]?${WHEN}[\\])]?`;
const NAME = /(?<name>[~@]? ?\p{L}[^:\t|()[\]]{0,48}?|\+\d[\d ()-]{8,18})/u
  .source;
const TICKS = /(?:[ ✓✔√]|\ufe0f){0,8}/.source;

function shaped(source: string): RegExp {
  return new RegExp(source, 'iu');
}

const BEFORE_MESSAGE = [
  `^\\W{0,3}?\\[(?<when>[\\d./, :]{4,24}\\u200b{0,3}(?: ?(?:${HALF}))?(?:, [\\d./]{6,10})?)\\] (?<name>[^:]{1,40}):(?!\\d)`,
  `^\\W{0,3}?${SET_OFF}(?: -)?\\s{1,3}${NAME}(?: \\([^()]{1,30}\\))? ?:(?!\\d)`,
  `^${SET_OFF} <${NAME}>`,
  `^${NAME},? [[(]${WHEN}[\\])]:`,
].map(shaped);
const OVER_MESSAGE = [
  `^(?:On )?${WHEN}(?: tarihinde|,)? ${NAME}(?: <[^<>]{1,60}>)?,? (?:şunu yazdı|yazdı|wrote):$`,
  `^${NAME}[\\s,·•—–|-]{1,8}${SET_OFF}$`,
  `^${SET_OFF}[\\s,·•—–|-]{1,8}${NAME}$`,
].map(shaped);
/** A channel puts its count of views before the time. */
const ALONE = shaped(
  `^\\s{0,80}(?:👁\\S? ?[\\d.,]{1,6}[BKM]? )?(?:(?:düzenlendi|edited|görüldü|okundu|iletildi|read|seen) )?${SET_OFF}${TICKS}$`,
);
const AFTER_MESSAGE = shaped(` (?<when>${CLOCK}(?: ?(?:${HALF}))?)${TICKS}$`);
const SHAPES = [ALONE, ...OVER_MESSAGE, ...BEFORE_MESSAGE, AFTER_MESSAGE];

/** Messages sent within so many minutes are one conversation. */
const LONGEST_PAUSE = 15;

/** Whether some words can be a person's name, and no part of a plan. */
export function isName(words: string): boolean {
  const terms = lineSaying(words).terms.filter(term => !term.doubtful);
  return (
    /^[~ ]*(uzm|dyt|dr)\b/i.test(words) ||
    !has(
      terms,
      'meal',
      'day',
      'dayWord',
      'food',
      'option',
      'clock',
      'with',
      'or',
      'not',
      'remark',
    )
  );
}

function foundOn(text: string): Found | null {
  if (!/\d:\d\d|\d\]|önce|ago/.test(text)) return null;
  for (const shape of SHAPES) {
    const match = shape.exec(text);
    const { name = '', when = '' } = match?.groups ?? {};
    const namesMeal = (): boolean =>
      lineSaying(name).terms.some(
        term => term.kind === 'meal' && !term.doubtful,
      );
    if (
      !match ||
      namesMeal() ||
      (OVER_MESSAGE.includes(shape) && !isName(name))
    )
      continue;
    const speaker = name.trim();
    return shape === AFTER_MESSAGE
      ? { speaker, from: 0, to: match.index, when, shape }
      : { speaker, from: match[0].length, when, shape };
  }
  return null;
}

function minutesOf({ when }: Found): number {
  const [, hour, minute] = /(\d\d?):(\d\d)/.exec(when) ?? [];
  return Number(hour) * 60 + Number(minute);
}

const DATED = shaped(
  `${DATE}|${NAMED_DATE}|:\\d\\d:|bugün|dün|today|yesterday|ago`,
);

const DAYS = shaped(`^(?:${DAY}) `);

/** Nobody gives a meal a date and a time, or sets it at 14:32. */
function isNoMealTime(found: Found): boolean {
  return DATED.test(found.when) || minutesOf(found) % 5 > 0;
}

const ANY_AGO = new RegExp(AGO, 'i');

function mayBeSureStamp(text: string): boolean {
  return (
    /\d\]|\d:\d[^05]/.test(text) ||
    ANY_AGO.test(text) ||
    (/\d:\d\d/.test(text) && (text.includes(']') || DATED.test(text)))
  );
}

function isUntimedHeading(text = ''): boolean {
  const { terms } = lineSaying(text);
  return (
    terms.length < 5 &&
    has(terms, 'meal') &&
    !has(terms, 'food') &&
    !/\d[:.]\d\d/.test(text)
  );
}

/** Finds the stamps that hold a time. One that could be a meal's counts only among others that can't. */
export function timedStampsOf(texts: string[]): (Stamp | null)[] {
  // The shapes take longer to compile than a list does to read.
  if (!texts.some(mayBeSureStamp)) return texts.map(() => null);
  const found = texts.map((text, at) => {
    const stamp = foundOn(text);
    const timesMeal =
      stamp &&
      !stamp.speaker &&
      isUntimedHeading(
        stamp.shape === ALONE ? texts[at - 1] : text.slice(0, stamp.to),
      );
    return timesMeal ? null : stamp;
  });
  const all = found.filter(stamp => stamp !== null);
  const sure = all.filter(isNoMealTime);
  const speakers = new Set(sure.map(({ speaker }) => speaker));
  const times = [...new Set(sure.map(minutesOf))];
  const shapes = new Set(sure.map(({ shape }) => shape));
  const agos = all.filter(
    stamp => stamp.speaker && Number.isNaN(minutesOf(stamp)),
  );
  const onDays = sure.filter(({ when }) => DAYS.test(when)).length;
  const isStamp = (stamp: Found): boolean => {
    if (stamp.shape === BEFORE_MESSAGE[0] || DATED.test(stamp.when))
      return true;
    if (all.length < 2 || !isName(stamp.speaker)) return false;
    const minutes = minutesOf(stamp);
    if (DAYS.test(stamp.when) && onDays > 0) return true;
    if (Number.isNaN(minutes)) return !!stamp.speaker && agos.length > 2;
    return (
      (!!stamp.speaker && speakers.has(stamp.speaker)) ||
      (shapes.has(stamp.shape) &&
        times.some(time => Math.abs(time - minutes) <= LONGEST_PAUSE))
    );
  };
  return found.map(stamp => (stamp && isStamp(stamp) ? stamp : null));
}
