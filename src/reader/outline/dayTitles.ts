import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { has, is, only, type Term } from '../words/terms';

import { type Days, daysIn } from './days';
import { readHeading } from './heading';
import { LONGEST_TITLE, type Place } from './place';

function titleOf(terms: Term[]): Term[] {
  return upTo(terms, term => is(term, 'meal') && term.meal !== 'any');
}

/** A day's name, or the number beside "gün", whatever stands around it. */
function namedDays(title: Term[]): Days | null {
  if (has(title, 'day')) return daysIn(title);
  const at = title.findIndex(term => is(term, 'dayWord'));
  if (at < 0) return null;
  const [word, count] = [title[at - 2], title[at - 1]];
  if (is(count, 'number') && word && /^(ilk|first)$/.test(word.text))
    return { named: WEEKDAYS.filter(day => day <= count.value), between: [] };
  if (
    is(count, 'number') &&
    word &&
    /^(son|sonraki|kalan|diger|next|last)$/.test(word.text)
  )
    return { named: [], between: [] };
  return daysIn(
    is(title[at - 1], 'ordinal')
      ? title.slice(at - 1, at + 1)
      : wordsIn(title.slice(at)).slice(0, 2),
  );
}

/** Dots show that the day comes before the month. */
function datedDay(title: Term[]): Days | null {
  const [, day, month, year] =
    /^(\d\d?)\.(\d\d?)\.(20\d\d)$/.exec(only(title, 'code')[0]?.text ?? '') ??
    [];
  return day
    ? {
        named: [
          new Date(Number(year), Number(month) - 1, Number(day)).getDay() || 7,
        ],
        between: [],
      }
    : null;
}

/** A list has several menus if two of its main meals are each headed twice. */
export function menusBy(lines: Line[]): Place['menusBy'] {
  const [once, twice] = [new Set<string>(), new Set<string>()];
  for (const { terms } of lines) {
    const [first] = only(terms.slice(0, LONGEST_TITLE), 'meal');
    if (first && isMainMeal(first.meal) && !has(terms, 'verb', 'not'))
      (once.has(first.meal) ? twice : once).add(first.meal);
  }
  if (twice.size < 2) return null;
  return lines.filter(({ terms }) => namedDays(titleOf(terms))).length > 1
    ? 'day'
    : 'date';
}

/** A day's title in any wording ("Diyet listesi (2. gün)", "Tue, May 13") is known by the menu that starts under it. */
export function readDayTitle(
  place: Place,
  line: Line,
  ahead: Line[],
): { days: Days; rest: Term[] } | null {
  if (!place.menusBy || line.isRemark) return null;
  const title = titleOf(line.terms);
  if (
    wordsIn(title).length > LONGEST_TITLE ||
    listsFood(title) ||
    has(title, 'not', 'same') ||
    is(wordsIn(title).pop(), 'verb')
  )
    return null;
  const days = place.menusBy === 'day' ? namedDays(title) : datedDay(title);
  if (!days) return null;
  const rest = line.terms.slice(title.length);
  const [heading] = [{ ...line, terms: rest }, ...ahead.slice(0, 1)].flatMap(
    next => readHeading(next) ?? [],
  );
  const startsMenu = heading?.sittings.some(
    ({ kind }) =>
      kind === (place.outline.sections[0]?.heading.sittings[0]?.kind ?? kind),
  );
  return startsMenu ? { days, rest } : null;
}
