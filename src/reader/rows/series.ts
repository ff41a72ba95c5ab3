import { isSaladVegetable, nameOf } from '../counts/named';
import { has, isFree, tableIdOf } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';

const LONGEST_SERIES = 12;

function offers({ joiner }: Phrase): boolean {
  return joiner === 'or' || joiner === 'slash';
}

function isBareFood(phrase: Phrase): boolean {
  const food = phrase.named?.food;
  return (
    !!food &&
    !isFree(food) &&
    !isSaladVegetable(food) &&
    !isMeasured(phrase) &&
    !has(phrase.words, 'not', 'instead')
  );
}

/** "90 g et, tavuk, balık" is a series too, though "1 yumurta, peynir" is not. */
function isAllOneGroup(phrases: Phrase[]): boolean {
  const [first] = phrases;
  const hasUnit = !!first?.amounts.some(({ unit }) => unit && unit !== 'piece');
  return (
    hasUnit &&
    phrases.length > 2 &&
    phrases.length < LONGEST_SERIES &&
    phrases.every(({ named }) => named?.food.group === first?.named?.food.group)
  );
}

/** "et-tavuk-balık" and "elma, armut veya kivi" are series of alternatives. */
function continuesSeries(phrases: Phrase[], at: number): boolean {
  const [before, phrase] = [phrases[at - 1], phrases[at]];
  if (!before?.named || !phrase || !isBareFood(phrase)) return false;
  if (offers(phrase)) return !isFree(before.named.food);
  if (before.named.food.group !== phrase.named?.food.group) return false;
  if (
    phrase.joiner === 'dash' ||
    (phrase.joiner === 'comma' && offers(before) && isBareFood(before))
  )
    return true;
  const ahead = phrases
    .slice(at, at + LONGEST_SERIES)
    .find(next => next.joiner !== 'comma' || !isBareFood(next));
  return (
    phrase.joiner === 'comma' &&
    (ahead ? offers(ahead) && isBareFood(ahead) : isAllOneGroup(phrases))
  );
}

/** "Birer dilim ekmek ve peynir": one of each. */
function isForEach({ amounts }: Phrase): boolean {
  const number = amounts[0]?.number;
  if (!number || number.upTo) return false;
  const hasSuffix =
    /^\d$/.test(number.text) &&
    Number.isInteger(number.value) &&
    number.end - number.start >= "1'er".length;
  return hasSuffix || /^(?!quart).*[ae]r$/.test(number.text);
}

function isDriedFruit({ named }: Phrase): boolean {
  return named?.food.group === 'fruit' && named.term.text.startsWith('kuru ');
}

function borrow(phrase: Phrase, lender: Phrase): Phrase {
  const { amounts } = lender;
  const named = nameOf(phrase.words, amounts);
  // In "3 kuru kayısı veya erik", the plums may be dried too.
  if (
    named?.food.group === 'fruit' &&
    isDriedFruit(lender) &&
    !tableIdOf(named.food).includes('kuru')
  )
    named.guessed = true;
  return { ...phrase, amounts, named };
}

/** Alternatives share an amount that is written once: "1 bardak süt veya kefir", "Süt / yoğurt: 1 bardak". */
export function shareAmounts(written: Phrase[]): Phrase[] {
  const phrases = [...written];
  written.forEach((phrase, at) => {
    const before = phrases[at - 1];
    if (!before || !isMeasured(before)) return;
    if (continuesSeries(written, at))
      phrases[at] = { ...borrow(phrase, before), joiner: 'or' };
    else if (isForEach(before) && isBareFood(phrase))
      phrases[at] = borrow(phrase, before);
  });
  for (let at = phrases.length - 2; at >= 0; at--) {
    const [phrase, after] = [phrases[at], phrases[at + 1]];
    if (!phrase || !after?.named || !isBareFood(phrase) || !isMeasured(after))
      continue;
    const trails = (after.amounts[0]?.start ?? 0) > after.named.term.start;
    const isKin =
      (['comma', 'dash'].includes(after.joiner) || after.named.saysGroup) &&
      phrase.named?.food.group === after.named.food.group;
    if (!trails || !(offers(after) || isKin)) continue;
    phrases[at] = borrow(phrase, after);
    phrases[at + 1] = { ...after, joiner: 'or' };
  }
  return phrases;
}
