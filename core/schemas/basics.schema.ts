import * as v from 'valibot';

import { isRealDate, isTimeZone, WEEKDAYS } from '../helpers/calendar.helper';
import { COUNT_STEP, LIMITS } from '../limits';

export const GROUPS = [
  'meat',
  'milk',
  'vegetable',
  'fruit',
  'bread',
  'fat',
] as const;
export const GroupSchema = v.picklist(GROUPS);
export type Group = (typeof GROUPS)[number];

/** The two sizes that Turkish hand-outs come in; `current` has the larger fruit. */
export const PORTION_SIZES = ['classic', 'current'] as const;
export const PortionSizeSchema = v.picklist(PORTION_SIZES);
export type PortionSize = (typeof PORTION_SIZES)[number];

export const LANGUAGES = ['tr', 'en'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const ThemeChoiceSchema = v.picklist(THEME_CHOICES);
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** Devices make ids, so an id is unique only within its account. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,40}$/));

export const TextSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.fieldCharacters),
  // PostgreSQL stores neither NUL nor half a surrogate pair.
  v.transform(text => text.replace(/[\0\ud800-\udfff]/gu, '')),
);

export const CountSchema = v.pipe(
  v.number(),
  v.minValue(COUNT_STEP),
  v.maxValue(LIMITS.count),
  v.multipleOf(COUNT_STEP),
);

/** Unlike a row's count, a daily limit may be zero. */
export const DayLimitSchema = v.union([v.literal(0), CountSchema]);

export const TimeSchema = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/),
);

/** A calendar date in the owner's time zone, as `yyyy-MM-dd`. */
export const DateSchema = v.pipe(
  v.string(),
  v.regex(/^[12]\d{3}-\d\d-\d\d$/),
  v.check(isRealDate),
);

export const WeekdaySchema = v.picklist(WEEKDAYS);

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.check(isTimeZone),
);

/** Milliseconds since 1970, by the server's clock. */
export const InstantSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
