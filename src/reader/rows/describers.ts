import { fold } from '../../../core/helpers/text.helper';
import { outsideBrackets } from '../lines/line';
import { upTo } from '../runs';
import { WITHOUT_AFTER, WITHOUT_BEFORE } from '../vocabulary/descriptions';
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

import { membersAfter } from './groupTitles';
import { endOfMedium, leadOf } from './medium';

const AFTER = new Set(namesIn(fold(WITHOUT_AFTER)));
const BEFORE = new Set(namesIn(fold(WITHOUT_BEFORE)));
const LONGEST_NAME = 3;
const LONGEST_SERIES = 6;

/** In "2 dilim ekmek hariç" the amount is the bread's; in "1 tk şeker ilavesiz reçel" it is the jam's. */
function ownsAmount(terms: Term[], at: number): boolean {
  return (
    has(leadOf(terms, at), 'number', 'unit', 'size') &&
    !has(
      upTo(
        terms.slice(at + 2, at + 2 + LONGEST_NAME),
        term => isMark(term) || is(term, 'number'),
      ),
      'food',
    )
  );
}

/** "Ekmek içi katılmadan", "un kavurmadan", "şeker konmamış" */
function isLeftOut(terms: Term[], at: number): boolean {
  const verb = terms[at + (terms[at + 1]?.text === 'ici' ? 2 : 1)];
  const text = verb?.text ?? '';
  return (
    AFTER.has(text) ||
    (is(verb, 'participle') &&
      (/^(katil|konul|eklen)m[ae][dm]/.test(text) ||
        (at > 0 && /m[ae]d[ae]n$/.test(text))))
  );
}

function opensExclusion(terms: Term[], at: number): boolean {
  const [first, second] = [terms[at], terms[at + 1]];
  if (!first || !second) return false;
  return is(first, 'food', 'ingredient')
    ? isLeftOut(terms, at) && !ownsAmount(terms, at)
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
  if (last === 0 || !is(terms[last - 1], 'or', 'slash')) return last;
  const head = terms[last]?.text.split(' ').slice(1).pop();
  if (!head) return last;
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
    is(mark, 'comma', 'open', 'or') &&
    is(food, 'food') &&
    is(earlier, 'food') &&
    earlier.food.group === food.food.group &&
    earlier.text.includes(food.text.slice(0, -1))
  );
}

/** In "2 dilim ekmek pilav yemezseniz", the second food only says when the first is eaten. */
function opensCondition(terms: Term[], at: number): boolean {
  const [verb, after] = [terms[at + 1], terms[at + 2]];
  return (
    is(terms[at - 1], 'food') &&
    is(verb, 'instead', 'sometimes', 'or') &&
    /s[ae](n|niz)?$|digin/.test(verb.text) &&
    (!after || isMark(after))
  );
}

/** "1 tk yağ omlet için", "4 kaşık yoğurt cacık olarak", "Tavuk için baharat" */
function isPurpose(terms: Term[], at: number): boolean {
  return (
    terms[at]?.ending === 'none' &&
    (at === 0 ? /^icin$/ : /^(icin|olarak|seklinde|yapin|yapabilir.*)$/).test(
      terms[at + 1]?.text ?? '',
    ) &&
    (at === 0 ? terms.length > 2 : is(terms[at - 1], 'food'))
  );
}

/** How many terms say what the food before them is for, in or instead of: "milk for cereal", "tuna in oil". */
function qualifierAt(terms: Term[], at: number): number {
  const word = terms[at]?.text ?? '';
  const isDefinite =
    /^(on|over|to)$/.test(word) &&
    /^(the|your)$/.test(terms[at + 1]?.text ?? '');
  if (
    !isDefinite &&
    !/^(for|in|instead of|rather than|in place of)$/.test(word)
  )
    return 0;
  const run = upTo(
    terms.slice(at + 1, at + LONGEST_SERIES),
    term => isMark(term) || is(term, 'and', 'or', 'with'),
  );
  const food = only(
    upTo(
      outsideBrackets(terms.slice(Math.max(0, at - 2 * LONGEST_SERIES), at))
        .slice(-LONGEST_NAME)
        .reverse(),
      isMark,
    ),
    'food',
  )[0];
  return food?.food.group &&
    !has(run, 'number', 'meal') &&
    !has(terms.slice(Math.max(0, at - LONGEST_SERIES), at), 'equals')
    ? run.length + 1
    : 0;
}

/** "Leek and potato soup", "lemon and herb chicken" */
function isFirstFlavour(
  terms: Term[],
  at: number,
  { food }: FoodTerm,
): boolean {
  const [and, second, head] = terms.slice(at + 1, at + 4);
  if (!/^(and|&)$/.test(and?.text ?? '') || !is(second, 'food')) return false;
  if (food.kind === 'free')
    return second.food.kind === 'free' && is(head, 'food');
  const name = is(head, 'food') ? ` ${head.text}` : second.text;
  return (
    / (soup|bar|pie)$/.test(name) &&
    food.group !== 'bread' &&
    !is(terms[at - 1], 'size')
  );
}

/** Finds the foods that only describe another: "muz hariç meyve", "domates veya sebze çorbası". */
export function withDescribers(terms: Term[]): Term[] {
  const read = [...terms];
  const mark = (
    from: number,
    to: number,
    kind: 'excluded' | 'filler' | 'or' | 'sometimes' | 'group',
  ): void => {
    for (let at = from; at < Math.min(to, terms.length); at++)
      read[at] = { ...(terms[at] as Term), kind };
  };
  terms.forEach((term, at) => {
    if (is(term, 'number', 'unit', 'size', 'comma') && term.text !== 'on')
      return;
    if (opensExclusion(terms, at))
      mark(startOfExclusion(terms, at, terms[at + 2]), at + 2, 'excluded');
    else if (!is(term, 'food')) {
      const end = at + qualifierAt(terms, at);
      // "Rice instead of bread" may only say how to swap.
      const swaps = is(term, 'instead') && has(terms.slice(at, end), 'food');
      mark(at, end, swaps ? 'sometimes' : 'filler');
    } else if (at === terms.length - 1)
      mark(startOfSeries(terms, at), at, 'filler');
    else if (membersAfter(terms, at) > 0)
      mark(at + 1, at + 1 + membersAfter(terms, at), 'group');
    else if (isFirstFlavour(terms, at, term)) mark(at, at + 2, 'filler');
    else if (opensSwap(terms, at)) mark(at, at + 2, 'or');
    else if (opensCondition(terms, at)) mark(at, at + 2, 'sometimes');
    else if (isPurpose(terms, at)) mark(at, at + 1, 'filler');
    else mark(startOfSeries(terms, at), endOfMedium(terms, at, term), 'filler');
  });
  return read;
}
