import { fold } from '../../../core/helpers/text.helper';
import { upTo } from '../runs';
import { WITHOUT_AFTER, WITHOUT_BEFORE } from '../vocabulary/descriptions';
import { MOST_OIL } from '../vocabulary/measures';
import { namesIn } from '../vocabulary/names';
import { knownStems, matchName } from '../words/lexicon';
import {
  type FoodTerm,
  groupNamedBy,
  has,
  is,
  isMark,
  only,
  tableIdOf,
  type Term,
} from '../words/terms';

const AFTER = new Set(namesIn(fold(WITHOUT_AFTER)));
const BEFORE = new Set(namesIn(fold(WITHOUT_BEFORE)));
const LONGEST_NAME = 3;
const LONGEST_SERIES = 6;

/** The words that lead up to a food, nearest first. */
function leadOf(terms: Term[], at: number): Term[] {
  return upTo(
    terms.slice(Math.max(0, at - 2 * LONGEST_NAME), at).reverse(),
    term => isMark(term) || is(term, 'food', 'and', 'with'),
  );
}

/** In "2 dilim ekmek hariç" the amount is the bread's; in "1 tk şeker ilavesiz reçel" it is the jam's. */
function ownsAmount(terms: Term[], at: number): boolean {
  return (
    has(leadOf(terms, at), 'number', 'unit', 'size') &&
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

/** "Muz ve incir dışında meyve" leaves out both. */
function startOfExclusion(
  terms: Term[],
  at: number,
  kept: Term | undefined,
): number {
  const [earlier, food] = [terms[at - 2], terms[at]];
  return groupNamedBy(kept) &&
    is(terms[at - 1], 'and', 'comma') &&
    is(earlier, 'food') &&
    is(food, 'food') &&
    earlier.food.group === food.food.group
    ? at - 2
    : at;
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

/** In "1 kase çorba; çorba yoksa 1 dilim ekmek", naming the food again only leads to its alternative. */
function opensSwap(terms: Term[], at: number): boolean {
  const [earlier, mark, food, next] = [
    terms[at - 2],
    terms[at - 1],
    terms[at],
    terms[at + 1],
  ];
  return (
    (is(next, 'instead') || next?.text === 'yoksa') &&
    is(mark, 'comma', 'open') &&
    is(food, 'food') &&
    is(earlier, 'food') &&
    earlier.food.group === food.food.group &&
    earlier.text.includes(food.text.slice(0, -1))
  );
}

/** Whether the amount before a cooking medium is its own: "1 tk yağda yumurta", but not "8 kaşık yağda pişmiş sebze". */
function isMeasuredMedium(
  terms: Term[],
  at: number,
  { food }: FoodTerm,
  cooked: FoodTerm,
): boolean {
  const before = leadOf(terms, at);
  const [number, unit] = [
    only(before, 'number')[0],
    only(before, 'unit')[0]?.unit,
  ];
  if (cooked.food.kind === 'dish' && cooked.food.group === food.group)
    return true;
  if (!number || food.kind === 'free') return false;
  if (food.group === 'milk')
    return unit !== 'gram' || cooked.food.group !== 'meat';
  if (food.group !== 'fat')
    return unit === 'gram' || unit === 'tablespoon' || unit === 'exchange';
  return number.value <= (MOST_OIL[unit ?? 'piece'] ?? 0);
}

/** Where the food is that was cooked in this one: "suda bekletilmiş zeytin", "yoğurt ile marine edilmiş tavuk". */
function endOfMedium(terms: Term[], at: number, medium: FoodTerm): number {
  const { food, ending } = medium;
  const isMaterial = (ending === 'from' ? /yag|kiyma|unu|sebze/ : /yag/).test(
    tableIdOf(food),
  );
  if (food.kind !== 'free' && food.group !== 'milk' && !isMaterial) return at;
  const link = upTo(
    terms.slice(at + 1, at + 2 * LONGEST_NAME),
    term =>
      term.text !== 'ile' &&
      !is(term, 'filler', 'cooked', 'participle', 'madeWith', 'dry'),
  );
  const end = at + link.length + 1;
  const cooked = terms[end];
  const isLinked =
    ending === 'at' ||
    ending === 'from' ||
    (ending === 'other' && medium.text.endsWith('suyu')) ||
    link.some(({ text }) => /m[iu]s$/.test(text));
  return isLinked &&
    is(cooked, 'food') &&
    cooked.food.group &&
    !isMeasuredMedium(terms, at, medium, cooked)
    ? end
    : at;
}

/** "1 tk yağ omlet için", "Tavuk için baharat" */
function isPurpose(terms: Term[], at: number): boolean {
  return (
    terms[at + 1]?.text === 'icin' &&
    terms[at]?.ending === 'none' &&
    (at === 0 || is(terms[at - 1], 'food'))
  );
}

/** Finds the foods that only describe another: "muz hariç meyve", "domates veya sebze çorbası". */
export function withDescribers(terms: Term[]): Term[] {
  const read = [...terms];
  const mark = (
    from: number,
    to: number,
    kind: 'excluded' | 'filler' | 'or',
  ): void =>
    terms.slice(from, to).forEach((term, at) => {
      read[from + at] = { ...term, kind };
    });
  terms.forEach((term, at) => {
    if (opensExclusion(terms, at))
      mark(startOfExclusion(terms, at, terms[at + 2]), at + 2, 'excluded');
    else if (!is(term, 'food')) return;
    else if (opensSwap(terms, at)) mark(at, at + 2, 'or');
    else if (isPurpose(terms, at)) mark(at, at + 1, 'filler');
    else mark(startOfSeries(terms, at), endOfMedium(terms, at, term), 'filler');
  });
  return read;
}
