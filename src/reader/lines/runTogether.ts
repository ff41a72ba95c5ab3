import { upTo } from '../runs';
import { groupNamedBy, is, only, type Term } from '../words/terms';

import { type Cell, cellAt, CLOCK } from './cells';
import { type Line, outsideBrackets } from './line';

/** "Süt/Yoğurt", "Günlük toplam" and "08:00-08:30" are each one heading. */
function goesOn(terms: Term[], at: number): boolean {
  const [before, term] = [terms[at - 1], terms[at]];
  if (is(term, 'total')) return is(before, 'daily');
  // A row's time and name are one label.
  if (at === 1 && is(before, 'clock'))
    return is(term, 'meal') && term.meal === 'any';
  return (
    is(before, 'slash', 'and', 'comma', 'plus', 'dash') &&
    terms[at - 2]?.kind === term?.kind &&
    !is(term, 'meal') &&
    !(
      groupNamedBy(term) &&
      groupNamedBy(terms[at - 2]) &&
      groupNamedBy(term) !== groupNamedBy(terms[at - 2])
    )
  );
}

/** A header whose cells are only a space apart: each meal, group or total starts one. `width` is that of a row. */
export function headerWordsOf(line: Line, width: number): Cell[] {
  const terms = outsideBrackets(line.terms);
  const isClock = (term: Term | undefined): boolean =>
    CLOCK.test(term?.text ?? '');
  const timesLead = isClock(
    terms.find(
      term => isClock(term) || (is(term, 'meal') && term.meal !== 'any'),
    ),
  );
  const places = terms.flatMap((term, at) => {
    const starts =
      timesLead && is(term, 'meal', 'number')
        ? isClock(term)
        : is(term, 'meal', 'food', 'total', 'daily', 'clock', 'otherUnit') ||
          term.text === 'top' ||
          (term.text === 'degisim' &&
            term.ending === 'none' &&
            is(terms[at - 1], 'column', 'group'));
    return starts && !goesOn(terms, at) ? at : [];
  });
  // "Sabah Ara" is two headings, and "Morning Snack" one. The rows tell which.
  const isQualified = (at: number): boolean =>
    is(terms[at - 1], 'meal') &&
    only(terms.slice(at, at + 1), 'meal')[0]?.meal === 'snack';
  const starts = places
    .filter(at => places.length <= width || !isQualified(at))
    .filter(at => places.length < width || terms[at]?.text !== 'degisim')
    .map(
      at =>
        terms[
          is(terms[at - 1], 'ordinal') ||
          (is(terms[at - 1], 'am', 'pm') && !is(terms[at - 2], 'number'))
            ? at - 1
            : at
        ]?.start ?? 0,
    );
  return starts.map((start, at) =>
    cellAt(line, start, starts[at + 1] ?? line.text.length),
  );
}

/** A row whose cells are only a space apart: its label, then a value a word. A unit stays with its number. */
export function rowWordsOf(line: Line): Cell[] {
  const outside = new Set(outsideBrackets(line.terms));
  const isCount = (term: Term, at: number): boolean =>
    is(term, 'number') &&
    !CLOCK.test(term.text) &&
    at > 0 &&
    (outside.has(term) ||
      (is(line.terms[at - 1], 'open') && is(line.terms[at + 1], 'close')));
  const names = only(
    line.terms,
    'meal',
    'food',
    'total',
    'daily',
    'clock',
    'group',
  );
  const tails = [
    ...upTo(line.terms, isCount).filter(
      term =>
        is(term, 'close', 'unit') ||
        (is(names[0], 'meal', 'food') &&
          /^[a-z]{3}/.test(term.text) &&
          !is(term, 'not', 'free', 'number')),
    ),
    ...line.terms.filter(
      (term, at) =>
        is(term, 'close') && CLOCK.test(line.terms[at - 1]?.text ?? ''),
    ),
  ];
  const end = Math.max(names.pop()?.end ?? 0, tails.pop()?.end ?? 0);
  const inUnit = new Uint8Array(line.text.length);
  for (const term of only(line.terms, 'unit', 'size', 'am', 'pm'))
    inUnit.fill(1, term.start, term.end);
  const starts = [
    ...line.text.slice(end).matchAll(/(?<!\S)(?!:\s|^\.(?:\s|$))\S/g),
  ]
    .map(({ index }) => end + index)
    .filter(start => !inUnit[start]);
  const values = starts.map((start, at) =>
    cellAt(
      line,
      start,
      start + line.text.slice(start, starts[at + 1]).trimEnd().length,
    ),
  );
  return end > 0 ? [cellAt(line, 0, end), ...values] : values;
}
