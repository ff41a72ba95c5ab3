import { isSaladVegetable, nameOf } from '../counts/named';
import { weigh } from '../counts/weigh';
import { type FoodTerm, has, is, isFree, isMark } from '../words/terms';

import type { Atom } from './brackets';
import { isCompound, lendsAmount } from './compounds';

function isNumbered(atom: Atom | undefined): boolean {
  return is(atom, 'amount') && atom.number !== null;
}

function opensCount([amount, next, unit]: Atom[]): boolean {
  return (
    is(amount, 'amount') &&
    (amount.unit ?? 'exchange') === 'exchange' &&
    is(next, 'food') &&
    (next.food.kind === 'group' ||
      (is(unit, 'amount') && unit.unit === 'exchange'))
  );
}

function equatesUnknown(atoms: Atom[], at: number): boolean {
  const sign = atoms[at];
  return is(sign, 'colon') && sign.text === '=' && is(atoms[at - 1], 'unknown');
}

function describes(atom: Atom | undefined): boolean {
  return (
    is(atom, 'filler', 'cooked', 'dry', 'ingredient', 'free') ||
    (is(atom, 'amount') && !atom.number)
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

/** Whether a food is ever measured so. */
function fits(amount: Atom | undefined, food: FoodTerm): boolean {
  if (!is(amount, 'amount') || isSaladVegetable(food.food)) return false;
  const [reading] = weigh([amount], nameOf([food], [amount]), [], 'classic');
  return (
    !reading?.flagReason ||
    (/Food|Dish/.test(reading.flagReason) && !!reading.group)
  );
}

function isFreeFood(atom: Atom): boolean {
  return is(atom, 'food') && isFree(atom.food);
}

/** A run's foods and amounts, as "FAFA". */
function shapeOf(atoms: Atom[]): string {
  return atoms
    .map(atom => (is(atom, 'food') ? 'F' : isNumbered(atom) ? 'A' : ''))
    .join('');
}

/** Whether the amount between two foods is the second one's: "çay 1 yumurta", but "tavuk 120 g salata". */
function leadsSecond(
  atoms: Atom[],
  at: number,
  first: FoodTerm,
  second: FoodTerm,
): boolean {
  // "Etten üç, ekmekten iki"
  if (
    first.ending === 'from' &&
    first.food.kind === 'group' &&
    first.food.group !== second.food.group &&
    atoms[at - 1] === first
  )
    return false;
  const shape = shapeOf(atoms);
  if (
    /^(FA+)+$/.test(shape) ||
    (isMark(atoms[at + 1]) && !isMark(atoms[at - 1]))
  )
    return false;
  if (atoms.some(isMark) || !is(atoms[at - 1], 'food', 'cooked'))
    return !shape.endsWith('A');
  const [before, after] = [fits(atoms[at], first), fits(atoms[at], second)];
  return before === after
    ? !shapeOf(atoms.filter(atom => !isFreeFood(atom))).endsWith('A')
    : after;
}

/**
 * Where foods begin in a run with no separators. Amounts may lead ("2 ekmek 1 süt"), follow
 * ("Ekmek 2 Süt 1"), or come after a label ("Peynir: 2 dilim lor").
 */
export function cutsIn(atoms: Atom[]): number[] {
  const cuts: number[] = [];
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
        at > 0 &&
        isMark(atoms[at - 1]) &&
        (lastAmount !== undefined || equatesUnknown(atoms, at - 1)) &&
        opensCount(atoms.slice(at, at + 3));
      if (
        (afterUnknown || afterMeasure || (food && !food.leads)) &&
        leadsToFood(atoms, at)
      ) {
        cuts.push(at);
        amounts = [];
        food = null;
      }
      amounts.push(at);
    } else if (
      food &&
      amounts.length > 0 &&
      is(atom, 'not') &&
      /^\W/.test(atom.text) &&
      has(atoms.slice(at + 1), 'food')
    ) {
      // "2 dilim ekmek ❌ poğaça"
      cuts.push(at);
      [amounts, food] = [[], null];
    } else if (is(atom, 'food')) {
      if (food?.leads && lastAmount !== undefined) {
        const isOwn =
          amounts.length === 1
            ? leadsSecond(atoms, lastAmount, food.term, atom)
            : !atoms.slice(lastAmount, at).some(isMark) &&
              !/^(FAA)+$/.test(shapeOf(atoms));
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
