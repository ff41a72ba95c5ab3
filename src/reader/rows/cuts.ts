import { fold } from '../../../core/helpers/text.helper';
import type { Amount } from '../counts/amounts';
import { isSaladVegetable } from '../counts/named';
import { HEAD_WORDS, KIND_WORDS } from '../vocabulary/compounds';
import { namesIn } from '../vocabulary/names';
import {
  type FoodTerm,
  is,
  isFree,
  isMark,
  isMixed,
  tableIdOf,
  type Term,
} from '../words/terms';

type Atom = Term | Amount | { kind: 'bracket' };

const HEADS = new Set(namesIn(fold(HEAD_WORDS)));
const KINDS = new Set(namesIn(fold(KIND_WORDS)));

function isNumbered(atom: Atom | undefined): boolean {
  return is(atom, 'amount') && atom.number !== null;
}

function opensCount(amount: Atom, next: Atom | undefined): boolean {
  return (
    is(amount, 'amount') &&
    (amount.unit ?? 'exchange') === 'exchange' &&
    is(next, 'food') &&
    next.food.kind === 'group'
  );
}

function describes(atom: Atom | undefined): boolean {
  return (
    is(atom, 'filler', 'cooked', 'dry', 'ingredient', 'free') ||
    (is(atom, 'amount') && !atom.number)
  );
}

/** "Tavuk çorbası" is one food, and "peynir zeytin" two. */
function isCompound(
  first: FoodTerm,
  second: FoodTerm,
  between: Atom[],
): boolean {
  if (between.some(isMark)) return false;
  // "Pırasa gibi bir sebze"
  if (between.some(atom => is(atom, 'same'))) return true;
  const isKin = first.food.group === second.food.group;
  if (second.food.kind === 'dish' && (isKin || isMixed(second.food)))
    return (
      first.ending !== 'with' &&
      !between.some(atom => is(atom, 'unknown', 'verb', 'participle'))
    );
  // "Köri soslu tavuk", "çavdar unlu ekmek"
  if (
    is(between[0], 'ingredient') &&
    (/^(sos|un)$/.test(between[0].text) || isSaladVegetable(first.food))
  )
    return true;
  if (between.some(atom => !is(atom, 'filler', 'cooked', 'dry'))) return false;
  // "Ekmek çorbanın yanına"
  if (
    second.ending === 'with' ||
    (first.text === 'ekmek' && second.text === 'corba')
  )
    return false;
  if (
    second.ending === 'owned' ||
    (second.text === 'suyu' && second.ending === 'none')
  )
    return true;
  if (isFree(second.food))
    return (
      second.text === 'salad' ||
      (second.text.endsWith('si') && (isKin || isSaladVegetable(first.food)))
    );
  if (HEADS.has(second.text) || tableIdOf(second.food).includes('corba'))
    return true;
  return (
    isKin &&
    (KINDS.has(second.text) ||
      // "Tavuğun göğüs kısmı", "Activia probiyotik yoğurt"
      ((first.ending === 'other' ||
        (first.food.kind === 'table' && second.food.kind === 'table')) &&
        tableIdOf(first.food) === tableIdOf(second.food)) ||
      / \w+[iu]$/.test(second.text) ||
      [first, second].some(({ food }) => food.kind === 'group'))
  );
}

/** Herbs and spices don't come by the gram or the bowl: "120 g köri tavuk" is chicken. */
function lendsAmount(
  amount: Atom | undefined,
  first: FoodTerm,
  second: FoodTerm,
): boolean {
  // Nor is a weighed food followed by another of its group with no amount: "100 g tam buğday penne".
  if (
    is(amount, 'amount') &&
    amount.unit === 'gram' &&
    first.food.group === 'bread' &&
    second.food.group === 'bread'
  )
    return second.start - first.end === 1;
  return (
    first.food.kind === 'free' &&
    second.food.group !== null &&
    is(amount, 'amount') &&
    /gram|tablespoon|bowl|ladle|portion|meatball|matchbox/.test(
      amount.unit ?? '',
    )
  );
}

/** Whether the amount at `at` has a food of its own after it. */
function leadsToFood(atoms: Atom[], at: number): boolean {
  const rest = atoms.slice(at + 1);
  const upToNext = rest.findIndex(isNumbered);
  const words = rest.slice(0, upToNext < 0 ? undefined : upToNext);
  const amount = atoms[at];
  const isWeight = is(amount, 'amount') && amount.unit === 'gram';
  return words.some(
    atom =>
      is(atom, 'food', 'ingredient') ||
      (!isWeight && is(atom, 'unknown') && atom.text.length > 2),
  );
}

function startOfName(atoms: Atom[], at: number): number {
  return describes(atoms[at - 1]) ? startOfName(atoms, at - 1) : at;
}

/** A free food at the end shows nothing, since it needs no amount: "Peynir 2 dilim zeytin 5 çay". */
function amountsFollow(atoms: Atom[]): boolean {
  const isFreeFood = (atom: Atom | undefined): boolean =>
    is(atom, 'food') && isFree(atom.food);
  const run = atoms.filter(atom => is(atom, 'food') || isNumbered(atom));
  const leads =
    is(run[0], 'food') &&
    !isFreeFood(run[0]) &&
    isNumbered(run[1]) &&
    isNumbered(run[3]) &&
    !atoms.some(isMark);
  return isNumbered(run.filter(atom => !leads || !isFreeFood(atom)).pop());
}

/**
 * Where foods begin in a run with no separators. Amounts may lead ("2 ekmek 1 süt"), follow
 * ("Ekmek 2 Süt 1"), or come after a label ("Peynir: 2 dilim lor").
 */
export function cutsIn(atoms: Atom[]): number[] {
  const cuts: number[] = [];
  const endsInAmount = amountsFollow(atoms);
  let amounts: number[] = [];
  let food: { term: FoodTerm; at: number; leads: boolean } | null = null;

  for (const [at, atom] of atoms.entries()) {
    const lastAmount: number | undefined = amounts[amounts.length - 1];
    if (isNumbered(atom)) {
      const afterUnknown =
        !food &&
        lastAmount !== undefined &&
        atoms
          .slice(lastAmount, at)
          .some(word => is(word, 'unknown', 'ingredient'));
      // "100 g = 2 ekmek"
      const afterMeasure =
        !food &&
        lastAmount !== undefined &&
        isMark(atoms[at - 1]) &&
        opensCount(atom, atoms[at + 1]);
      if (
        (afterUnknown || afterMeasure || (food && !food.leads)) &&
        leadsToFood(atoms, at)
      ) {
        cuts.push(at);
        amounts = [];
        food = null;
      }
      amounts.push(at);
    } else if (is(atom, 'food')) {
      if (food?.leads && lastAmount !== undefined) {
        const isOwn =
          amounts.length === 1
            ? !endsInAmount
            : !atoms.slice(lastAmount, at).some(isMark);
        cuts.push(isOwn ? lastAmount : startOfName(atoms, at));
        amounts = isOwn ? [lastAmount] : [];
      } else if (
        food &&
        !lendsAmount(atoms[lastAmount ?? -1], food.term, atom) &&
        !isCompound(food.term, atom, atoms.slice(food.at + 1, at))
      ) {
        cuts.push(startOfName(atoms, at));
        amounts = [];
      }
      food = { term: atom, at, leads: amounts.length === 0 };
    }
  }
  return cuts;
}
