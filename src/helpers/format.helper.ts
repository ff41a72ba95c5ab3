import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../../core/schemas/basics.schema';

const LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' };

const DATE_STYLES = {
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 January 2027 */
  dated: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 January at 12:30 */
  moment: { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Takes a calendar date or an instant. */
export function formatDate(
  when: string | number,
  style: keyof typeof DATE_STYLES,
  language: Language,
): string {
  const key = `${language} ${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
  formatters.set(key, formatter);
  // A formatter keeps the zone it was made in, so the device's present one is applied here.
  const local = typeof when === 'string' ? parseISO(when) : new Date(when);
  return formatter.format(local.getTime() - local.getTimezoneOffset() * 60_000);
}
