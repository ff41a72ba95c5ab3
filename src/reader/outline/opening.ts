import { listsFood, holdsAmount } from '../counts/amounts';
import type { Line } from '../lines/line';
import { upTo, onFrom } from '../runs';
import { has, is } from '../words/terms';

import { laterClock } from './clock';
import { type Heading, plainHeading, type Section } from './heading';
import type { Outline } from './place';
import { sittingsIn } from './sittings';

const LONGEST_MEAL = 12;
const LATEST_BREAKFAST = 10 * 60;

function startsDay({ sittings }: Heading): boolean {
  return sittings.some(({ kind, clock }) =>
    kind === 'any'
      ? (clock?.minutes ?? 0) < LATEST_BREAKFAST
      : kind === 'waking' || kind === 'breakfast',
  );
}

function isFoodLine({ terms }: Line): boolean {
  return (
    has(terms, 'food') &&
    !has(terms, 'colon', 'verb', 'not') &&
    (is(terms[0], 'number') || !listsFood(terms))
  );
}

function foodsEnding(lines: Line[]): Line[] {
  return upTo(
    lines.slice(-LONGEST_MEAL).reverse(),
    line => !isFoodLine(line),
  ).reverse();
}

/** In a list whose first known heading is not breakfast, the line where breakfast's would stand. */
export function openerOf(above: Line[], first: Heading): Line | undefined {
  return startsDay(first)
    ? undefined
    : above[above.length - foodsEnding(above).length - 1];
}

/** A letter may come to breakfast in the middle of its greeting. */
function takeToldBreakfast(header: Line[]): Section[] {
  const line = header[header.length - 1];
  const told = onFrom(
    line?.terms ?? [],
    term => is(term, 'meal') && term.meal === 'breakfast',
  );
  const terms = onFrom(
    told,
    (term, at) => is(term, 'food') || holdsAmount(told.slice(at, at + 1)),
  );
  if (!line || !listsFood(terms)) return [];
  header.pop();
  const clocks = laterClock(line.terms.slice(0, -terms.length));
  return [
    {
      heading: plainHeading(
        sittingsIn(told.slice(0, 1), clocks, line),
        'guess',
      ),
      days: null,
      lines: [{ ...line, terms: terms.filter(term => !is(term, 'question')) }],
    },
  ];
}

/** Foods just above a list's first heading, when that is not breakfast, have lost their own. */
export function takeHeadless({ header }: Outline, next: Heading): Section[] {
  const lines = foodsEnding(header);
  if (startsDay(next)) return [];
  if (!lines.some(line => listsFood(line.terms)))
    return takeToldBreakfast(header);
  header.length -= lines.length;
  const sitting = { name: '', kind: 'any' as const, key: '', clock: null };
  return [{ heading: plainHeading([sitting], 'guess'), days: null, lines }];
}
