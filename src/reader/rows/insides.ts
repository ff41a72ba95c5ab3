import { groupNamedBy, has, is, only } from '../words/terms';

import type { Bracket } from './brackets';
import { isAlternative, isMeasured, type Phrase } from './phrases';
import {
  type Context,
  groupOf,
  type Row,
  rowsIn,
  type Slot,
  flagAll,
} from './row';
import { permits } from './sentence';
import { slotOf } from './servings';

/** The foods or counts that a bracket holds. */
export type Inside = { bracket: Bracket; slots: Slot[]; statesCounts: boolean };

/** "Peynir (et) 2": the bracket gives the group, so a bare number is the count. */
export function regroup(phrase: Phrase, context: Context): Slot | null {
  const bracket = phrase.brackets.find(
    ({ terms }) =>
      groupNamedBy(terms[0]) &&
      terms[0]?.ending !== 'with' &&
      terms.slice(1).every(term => is(term, 'group', 'unit', 'instead')),
  );
  const group = groupNamedBy(bracket?.terms[0]);
  if (!bracket || !group || !isMeasured(phrase)) return null;
  const amounts = phrase.amounts.map(amount =>
    !amount.unit && !amount.size && amount.start > bracket.start
      ? { ...amount, unit: 'exchange' as const }
      : amount,
  );
  const toGroup = (row: Row): Row =>
    row.group === group
      ? row
      : {
          ...row,
          group,
          foodId: null,
          flagReason: row.countSource === 'stated' ? null : 'guessedFood',
        };
  return slotOf({ ...phrase, amounts }, [bracket], context).map(option =>
    option.map(serving => serving.slice(0, 1).map(toGroup)),
  );
}

/** "Rice (2 cereal exchanges)" */
export function isInExchanges(
  { amounts, named }: Phrase,
  outer: Phrase,
): boolean {
  return (
    amounts.length > 0 &&
    amounts.every(({ unit }) => (unit ?? 'exchange') === 'exchange') &&
    amounts.some(({ unit }) => unit) &&
    named?.food.group === outer.named?.food.group
  );
}

export function offers({ terms }: Bracket): boolean {
  return is(terms[0], 'or') || isAlternative(terms);
}

/** Foods in a bracket are added ("1 tk yağ ile"), unless they only say the same in other words. */
export function addsFood(
  { bracket, slots }: Inside,
  { named }: Phrase,
): boolean {
  return (
    has(bracket.terms, 'with') ||
    is(bracket.terms[0], 'plus') ||
    rowsIn(slots).every(row => row.group !== named?.food.group)
  );
}

/** "1 kase yoğurt (4 kaşık yoğurt + 12 çilek)" and "1 kase tavuklu salata (90 g tavuk ile)" spell out the whole. */
export function spellsOut(inside: Inside, phrase: Phrase): boolean {
  const own = inside.slots.filter(
    slot => groupOf(slot) === phrase.named?.food.group,
  );
  if (is(phrase.named?.term, 'ingredient')) return own.length > 0;
  if (is(phrase.named?.food, 'rough') && own.length > 1) return true;
  return (
    !addsFood(inside, phrase) &&
    own.length < inside.slots.length &&
    has(inside.bracket.terms, 'plus')
  );
}

export function isPlainAddition({ bracket, slots }: Inside): boolean {
  return (
    (has(bracket.terms, 'with', 'plus', 'ingredient') &&
      !bracket.terms.some(permits)) ||
    rowsIn(slots).every(row => row.group === 'fat')
  );
}

/** The bracket of "peynirli dürüm (yarım yufkadan)" leaves the cheese out, so it may not be the whole dish. */
export function withFillingsChecked(recipe: Slot[], { words }: Phrase): Slot[] {
  const groups = rowsIn(recipe).map(({ group }) => group);
  const lacksOne = only(words, 'ingredient').some(
    ({ food }) =>
      /meat|bread|milk/.test(food.group ?? '') && !groups.includes(food.group),
  );
  return flagAll(recipe, lacksOne ? 'guessedFood' : null);
}
