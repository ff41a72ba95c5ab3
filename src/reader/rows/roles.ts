import { LIMITS } from '../../../core/limits';
import type { Group } from '../../../core/schemas/basics.schema';
import { isSaladVegetable, tableIdOf } from '../counts/named';
import { statedIn } from '../counts/weigh';
import { has, is, isFree, only } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';

/**
 * `aside` is a food that may be advice and not part of the meal. A `label` names what follows
 * it: "Omlet: 2 yumurta".
 */
export type Role = 'item' | 'aside' | 'label' | 'note';

type Sentence = {
  forbids: boolean;
  tells: boolean;
  general: boolean;
  occasional: boolean;
  free: boolean;
};

function sentenceOf(phrases: Phrase[]): Sentence {
  const words = phrases.flatMap(phrase => phrase.words);
  const firstAmount = phrases.find(isMeasured)?.amounts[0]?.start ?? Infinity;
  const leading = words.filter(word => word.start < firstAmount);
  const remarks = phrases.flatMap(phrase =>
    phrase.brackets.flatMap(bracket => bracket.terms),
  );
  const permits = words.some(
    word => is(word, 'verb') && word.text.includes('bilir'),
  );
  const asks = words.some(
    word => word.kind === 'question' && word.text !== '?',
  );
  return {
    forbids: has(words, 'not'),
    tells: has(words, 'verb', 'sometimes', 'habit', 'instead', 'relative'),
    general:
      asks ||
      has(leading, 'habit', 'daily', 'instead') ||
      has(words, 'equals', 'price') ||
      words.some(word => is(word, 'code') && /[₺€£$]/.test(word.text)),
    occasional:
      has(leading, 'sometimes') ||
      (has(words, 'verb') &&
        only(leading, 'unknown').length > Number(!permits)),
    free:
      has([...words, ...remarks], 'free') ||
      phrases.some(
        ({ named }) =>
          named && (isFree(named.food) || isSaladVegetable(named.food)),
      ),
  };
}

function isFreeFood({ named, amounts, words }: Phrase): boolean {
  if (!named || statedIn(amounts, named)) return false;
  const isCooked =
    has(words, 'cooked') &&
    amounts.some(amount => amount.unit === 'tablespoon');
  const isRawGreens =
    named.food.group === 'vegetable' &&
    !has(words, 'cooked') &&
    amounts.some(({ unit }) => unit === 'handful' || unit === 'leaf');
  return (
    isFree(named.food) ||
    isRawGreens ||
    (isSaladVegetable(named.food) && !isCooked && named.mixedWith.length === 0)
  );
}

function labels(phrase: Phrase, next: Phrase | undefined): boolean {
  const food = phrase.named?.food;
  if (!food || !next?.named || !isMeasured(next)) return false;
  const isRecipe = food.kind === 'dish' && next.named.food.kind !== 'dish';
  if (isMeasured(phrase))
    return isRecipe && is(phrase.atoms[phrase.atoms.length - 1], 'colon');
  if (next.joiner === 'explains') return true;
  return (
    (next.joiner === 'none' || next.joiner === 'dash') &&
    (isRecipe || food.group === next.named.food.group)
  );
}

/** With no amount, a food is part of the meal only where nothing else is said of it. */
function roleWithoutAmount(
  { named, words, brackets }: Phrase,
  sentence: Sentence,
): Role {
  if (!named || sentence.forbids || sentence.tells || named.term.doubtful)
    return 'note';
  // A form's blank line: "Süt: ____".
  if (
    named.food.kind === 'group' &&
    has(words, 'cell', 'colon', 'dash', 'group')
  )
    return 'note';
  if (has(words, 'share')) return 'item';
  const isBare =
    has(words, 'food') &&
    ['none', 'owned', 'plural', 'having'].includes(named.term.ending);
  if (!isBare || only(words, 'unknown').length > 1 || has(words, 'free'))
    return 'note';
  if (
    brackets.some(
      ({ terms }) => terms.length === 1 && has(terms, 'not', 'free'),
    )
  )
    return 'note';
  const isCooked =
    has(words, 'cooked', 'ingredient') ||
    (named.food.kind !== 'group' && tableIdOf(named.food).startsWith('sebze'));
  return named.food.group === 'vegetable' &&
    named.food.kind !== 'dish' &&
    sentence.free &&
    !isCooked
    ? 'note'
    : 'item';
}

/** An amount of something unknown is a row, unless the words around it read as advice. */
function roleOfUnknown(
  { words, amounts, atoms }: Phrase,
  sentence: Sentence,
): Role {
  if (has(words, 'not')) return 'note';
  const isProse =
    sentence.tells || has(words, 'meal', 'code', 'number', 'otherUnit');
  const unknown = only(words, 'unknown').filter(
    word => word.text.length > 2,
  ).length;
  if (amounts.some(amount => amount.number && amount.unit))
    return isProse && unknown !== 1 ? 'note' : 'item';
  const leads =
    atoms[0] === amounts[0] &&
    (amounts[0]?.number?.value ?? Infinity) <= LIMITS.count;
  return leads && !isProse && unknown > 0 && unknown < 4 ? 'item' : 'note';
}

function roleWithAmount(phrase: Phrase, sentence: Sentence): Role {
  const { named, words, amounts } = phrase;
  if (amounts.every(amount => amount.number?.value === 0)) return 'note';
  if (!named) return roleOfUnknown(phrase, sentence);
  if (has(words, 'not')) {
    const forbidsAnother =
      only(words, 'unknown').some(word => word.start > named.term.start) &&
      phrase.atoms[0] === amounts[0];
    return forbidsAnother ? 'aside' : 'note';
  }
  return sentence.occasional ? 'aside' : 'item';
}

/** "2 dilim ekmek ve 30 g kaşar ile tost": the dish only says what the foods before it make. */
function sumsUp(
  { named, amounts, words, joiner }: Phrase,
  earlier: Phrase[],
): boolean {
  if (!named || amounts.length > 0 || joiner === 'comma') return false;
  const { food } = named;
  const isMade =
    has(words, 'made') ||
    (food.kind === 'dish' && Object.keys(food.exchanges).length > 1);
  return (
    isMade &&
    earlier.some(
      phrase => isMeasured(phrase) && phrase.named?.food.group === food.group,
    )
  );
}

function rolesInSentence(phrases: Phrase[]): Role[] {
  const sentence = sentenceOf(phrases);
  let isSwapAdvice = false;
  // "1 porsiyon meyve: elma, armut" lists what the portion can be.
  let listed: Group | null = null;
  return phrases.map((phrase, at) => {
    isSwapAdvice ||= has(phrase.words, 'instead');
    const group = phrase.named?.food.group ?? null;
    if (isMeasured(phrase))
      listed =
        phrase.named?.food.kind === 'group' && phrases[at + 1]?.joiner !== 'and'
          ? group
          : null;
    else if (listed && group === listed) return 'note';
    if (sentence.general || isSwapAdvice || isFreeFood(phrase)) return 'note';
    if (
      labels(phrase, phrases[at + 1]) ||
      sumsUp(phrase, phrases.slice(Math.max(0, at - 3), at))
    )
      return 'label';
    return isMeasured(phrase)
      ? roleWithAmount(phrase, sentence)
      : roleWithoutAmount(phrase, sentence);
  });
}

/** Tells the foods to be eaten from free foods, forbidden ones and advice. */
export function rolesOf(phrases: Phrase[]): Role[] {
  const starts = phrases.flatMap((phrase, at) =>
    at === 0 || phrase.joiner === 'stop' ? [at] : [],
  );
  return starts.flatMap((from, at) =>
    rolesInSentence(phrases.slice(from, starts[at + 1])),
  );
}
