import { isSaladVegetable } from '../counts/named';
import { statedIn } from '../counts/weigh';
import { has, is, isFree } from '../words/terms';

import type { Phrase } from './phrases';

/** "1 kaşık light sos (serbest)". Of a fruit or a meat, that would only leave the choice free. */
function isCalledFree({ named, brackets }: Phrase): boolean {
  return (
    /^(vegetable|fat)?$/.test(named?.food.group ?? '') &&
    brackets.some(
      ({ terms: [word, more] }) =>
        /^(free|serbest|sayilmaz)$/.test(word?.text ?? '') &&
        (!more || more.text === 'food'),
    )
  );
}

export function isFreeFood(phrase: Phrase): boolean {
  const { named, amounts, words } = phrase;
  if (!named || statedIn(amounts, named)) return false;
  if (isCalledFree(phrase)) return true;
  const isMeasuredIn = (...units: string[]): boolean =>
    amounts.some(({ unit }) => units.includes(unit ?? ''));
  if (named.food.group !== 'vegetable' || named.mixedWith.length > 0)
    // "2 köfte kadar ot" is misread meat.
    return isFree(named.food) && !isMeasuredIn('meatball', 'matchbox');
  // "1 kase domates aşı" is no tomato.
  if (
    named.guessed &&
    !named.term.doubtful &&
    isMeasuredIn('bowl', 'ladle', 'tablespoon')
  )
    return false;
  if (has(words, 'cooked'))
    return isSaladVegetable(named.food) && !isMeasuredIn('tablespoon');
  const isRaw =
    amounts.length === 0 &&
    words.some(
      word => is(word, 'dry') || /^(sogus|yaprakli|leafy)$/.test(word.text),
    );
  return (
    isRaw || isSaladVegetable(named.food) || isMeasuredIn('handful', 'leaf')
  );
}
