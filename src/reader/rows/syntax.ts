import { upTo } from '../runs';
import { COUNTS_AS } from '../vocabulary/markers';
import { groupNamedBy, has, is, isMark, type Term } from '../words/terms';

const LONGEST_COUNTS = 12;

function isPartOfCounts(term: Term): boolean {
  return (
    groupNamedBy(term) !== null ||
    (is(term, 'unit') && term.unit === 'exchange') ||
    is(term, 'number', 'and', 'plus', 'comma') ||
    term.text === 'olarak'
  );
}

/** "5 kaşık pilav 2 ekmek sayılır" and "1 cup rice counts as 3 starch" read as if the counts stood in brackets. */
function withCountsBracketed(terms: Term[]): Term[] {
  const at = terms.findIndex(
    term => is(term, 'equals', 'instead') && COUNTS_AS.test(term.text),
  );
  if (at < 0 || has(terms, 'open')) return terms;
  const after = terms.slice(at + 1);
  const before = upTo(
    terms.slice(Math.max(0, at - LONGEST_COUNTS), at).reverse(),
    term => !isPartOfCounts(term),
  );
  const first = after.every(isMark)
    ? before.filter(term => is(term, 'number')).pop()
    : is(terms[at], 'equals') && after.every(isPartOfCounts) && terms[at];
  const from = first ? terms.indexOf(first) : 0;
  const food = terms.slice(0, is(terms[from - 1], 'comma') ? from - 1 : from);
  return first && has(food, 'food') && has(food, 'number')
    ? [
        ...food,
        { ...first, kind: 'open', end: first.start },
        ...terms.slice(from),
      ]
    : terms;
}

/** "(2) Et (3) Ekmek" needs no brackets, and "1 (bir) dilim" no second number. */
function isSpare(terms: Term[], at: number): boolean {
  const term = terms[at];
  // The dot of "e.g."
  if (is(term, 'stop')) return is(terms[at - 1], 'example');
  const open = at - (is(term, 'open') ? 0 : is(term, 'close') ? 2 : 1);
  const [outer, number] = [terms[open - 1], terms[open + 1]];
  if (
    !is(terms[open], 'open') ||
    !is(number, 'number') ||
    !is(terms[open + 2], 'close')
  )
    return false;
  if (is(outer, 'number')) return outer.value === number.value;
  return (
    term !== number &&
    is(terms[0], 'open') &&
    groupNamedBy(terms[open + 3]) !== null
  );
}

/** Rewrites the rarer ways to put a line as the usual ones. */
export function withSyntaxPlain(terms: Term[]): Term[] {
  return withCountsBracketed(terms.filter((_, at) => !isSpare(terms, at)));
}
