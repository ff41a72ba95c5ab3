import { fold } from '../../../core/helpers/text.helper';
import { upTo } from '../runs';
import { WITHOUT_AFTER, WITHOUT_BEFORE } from '../vocabulary/descriptions';
import { namesIn } from '../vocabulary/names';
import { knownStems, matchName } from '../words/lexicon';
import { has, is, isMark, tableIdOf, type Term } from '../words/terms';

const AFTER = new Set(namesIn(fold(WITHOUT_AFTER)));
const BEFORE = new Set(namesIn(fold(WITHOUT_BEFORE)));
const LONGEST_NAME = 3;
const LONGEST_SERIES = 6;

/** In "2 dilim ekmek hariç" the amount is the bread's; in "1 tk şeker ilavesiz reçel" it is the jam's. */
function ownsAmount(terms: Term[], at: number): boolean {
  return (
    is(terms[at - 1], 'number', 'unit', 'size') &&
    !has(upTo(terms.slice(at + 2, at + 2 + LONGEST_NAME), isMark), 'food')
  );
}

function opensExclusion(terms: Term[], at: number): boolean {
  const [first, second] = [terms[at], terms[at + 1]];
  if (!first || !second) return false;
  return is(first, 'food', 'ingredient')
    ? AFTER.has(second.text) && !ownsAmount(terms, at)
    : is(second, 'food') && BEFORE.has(first.text);
}

/** "1 elma veya nar suyu" and "8 kaşık sebze veya yayla çorbası" do measure their first food. */
function measuresAlone(
  before: Term | undefined,
  first: Term,
  head: string,
): boolean {
  if (!is(first, 'food')) return false;
  if (!is(before, 'unit')) return is(before, 'number', 'size');
  return (
    before.unit === 'gram' ||
    before.unit === 'piece' ||
    (before.unit === 'tablespoon' && !head.startsWith('cek'))
  );
}

/** Where a series starts whose last word is written once: "domates, sebze veya yayla çorbası". */
function startOfSeries(terms: Term[], last: number): number {
  const [, ...rest] = (terms[last]?.text ?? '').split(' ');
  const head = rest.pop();
  if (!head || !is(terms[last - 1], 'or', 'slash')) return last;
  let start = last;
  for (
    let at = last - 2;
    at >= last - 2 * LONGEST_SERIES &&
    is(terms[at + 1], 'or', 'slash', 'comma');
    at -= 2
  ) {
    const term = terms[at];
    if (!term) break;
    const words = [...term.text.split(' '), head];
    const name = matchName(step => knownStems(words[step] ?? ''));
    if (
      name?.words !== words.length ||
      measuresAlone(terms[at - 1], term, head)
    )
      break;
    // "Bulgur" means "bulgur pilavı" by itself, and so stays an option of its own.
    if (
      !is(term, 'food') ||
      !is(name.meaning, 'food') ||
      tableIdOf(name.meaning.food) !== tableIdOf(term.food)
    )
      start = at;
  }
  return start;
}

/** Finds the foods that only describe another: "muz hariç meyve", "domates veya sebze çorbası". */
export function withDescribers(terms: Term[]): Term[] {
  const read = [...terms];
  const mark = (from: number, to: number, kind: 'excluded' | 'filler'): void =>
    terms.slice(from, to).forEach((term, at) => {
      read[from + at] = { ...term, kind };
    });
  terms.forEach((term, at) => {
    if (opensExclusion(terms, at)) mark(at, at + 2, 'excluded');
    else if (term.kind === 'food') mark(startOfSeries(terms, at), at, 'filler');
  });
  return read;
}
