import { isSaladVegetable } from '../counts/named';
import { has, is, isFree, only } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';

/** What a sentence as a whole says about the foods in it. */
export type Sentence = {
  forbids: boolean;
  /** It has a verb, or reads as advice in some other way. */
  tells: boolean;
  /** It is about no one meal: a daily habit, an equivalence, a price, a question. */
  isGeneral: boolean;
  /** Its food is for some days or some cases only. */
  isOccasional: boolean;
  namesFree: boolean;
  givesNutrients: boolean;
};

export function sentenceOf(phrases: Phrase[]): Sentence {
  const words = phrases.flatMap(phrase => phrase.words);
  const firstAmount = phrases.find(isMeasured)?.amounts[0]?.start ?? Infinity;
  const leading = words.filter(word => word.start < firstAmount);
  const remarks = phrases.flatMap(phrase =>
    phrase.brackets.flatMap(bracket => bracket.terms),
  );
  const asks = words.some(word => is(word, 'question') && word.text !== '?');
  const hasPrice = words.some(
    word => is(word, 'price') || /[₺€£$]/.test(word.text),
  );
  const permits = words.some(
    word => is(word, 'verb') && word.text.includes('bilir'),
  );
  const isHabit = has(leading, 'habit', 'daily');
  const hasPreamble =
    has(words, 'verb') && only(leading, 'unknown').length > (permits ? 0 : 1);
  return {
    forbids: has(words, 'not'),
    tells: has(words, 'verb', 'sometimes', 'habit', 'instead', 'relative'),
    isGeneral:
      asks ||
      hasPrice ||
      (isHabit &&
        only(words, 'verb', 'not', 'unknown').some(
          word => word.text !== 'var',
        )) ||
      has(words, 'equals') ||
      is(words[0], 'not'),
    isOccasional:
      isHabit || has(leading, 'sometimes', 'dayWord') || hasPreamble,
    namesFree:
      has([...words, ...remarks], 'free') ||
      phrases.some(
        ({ named }) =>
          named && (isFree(named.food) || isSaladVegetable(named.food)),
      ),
    givesNutrients:
      has(words, 'otherUnit') && words.some(word => word.text === 'protein'),
  };
}

/** "Omlet: 2 yumurta", "Et grubu - 60 g peynir", "Yağı alınmış 90 g et". */
export function labelsNext(phrase: Phrase, next: Phrase | undefined): boolean {
  const food = phrase.named?.food;
  if (!food || !next?.named || !isMeasured(next)) return false;
  const isRecipe = food.kind === 'dish' && next.named.food.kind !== 'dish';
  if (isMeasured(phrase))
    return isRecipe && is(phrase.atoms[phrase.atoms.length - 1], 'colon');
  if (next.joiner !== 'none' && next.joiner !== 'dash')
    return next.joiner === 'explains';
  return (
    isRecipe ||
    food.group === next.named.food.group ||
    is(phrase.atoms[phrase.atoms.length - 1], 'participle')
  );
}

/** "Ekmek ve kaşar ile tost", "60 g kıymadan 2 köfte": the last food is what those before it make. */
export function sumsUp(
  { named, amounts, words, joiner }: Phrase,
  earlier: Phrase[],
): boolean {
  if (!named || joiner === 'comma') return false;
  const { food } = named;
  const ingredient = earlier.find(
    phrase => isMeasured(phrase) && phrase.named?.food.group === food.group,
  );
  if (!ingredient) return false;
  if (
    has(words, 'madeWith') ||
    (joiner === 'none' &&
      ingredient.named?.term.ending === 'from' &&
      ingredient.named.food.kind !== 'group')
  )
    return true;
  return (
    amounts.length === 0 &&
    food.kind === 'dish' &&
    Object.keys(food.exchanges).length > 1
  );
}
