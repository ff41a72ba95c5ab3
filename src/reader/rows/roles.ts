import { LIMITS } from '../../../core/limits';
import type { Group } from '../../../core/schemas/basics.schema';
import { isSaladVegetable, tableIdOf } from '../counts/named';
import { statedIn } from '../counts/weigh';
import { cutBefore } from '../runs';
import { has, is, isFree, only } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';
import { labelsNext, type Sentence, sentenceOf, sumsUp } from './sentence';

/**
 * `aside` is a food that may be advice and not part of the meal. A `label` names what the foods
 * beside it make: "Omlet: 2 yumurta".
 */
export type Role = 'item' | 'aside' | 'label' | 'note';

const LONGEST_UNKNOWN_NAME = 3;
const MOST_INGREDIENTS = 4;

function isFreeFood({ named, amounts, words }: Phrase): boolean {
  if (!named || statedIn(amounts, named)) return false;
  const isMeasuredIn = (...units: string[]): boolean =>
    amounts.some(({ unit }) => units.includes(unit ?? ''));
  if (named.food.group !== 'vegetable' || named.mixedWith.length > 0)
    return isFree(named.food);
  if (has(words, 'cooked'))
    return isSaladVegetable(named.food) && !isMeasuredIn('tablespoon');
  return isSaladVegetable(named.food) || isMeasuredIn('handful', 'leaf');
}

/** "Protein: 60 g, yağ: 40 g" */
function isNutrient({ named, amounts }: Phrase, sentence: Sentence): boolean {
  return (
    sentence.givesNutrients &&
    /^(protein|yag|fat)$/.test(named?.term.text ?? 'fat') &&
    amounts.every(({ unit }) => unit === 'gram')
  );
}

/** With no amount, a food is part of the meal only where nothing else is said of it. */
function roleWithoutAmount(
  { named, words, brackets }: Phrase,
  sentence: Sentence,
): Role {
  if (!named || sentence.forbids || sentence.tells || named.term.doubtful)
    return 'note';
  const { food, term } = named;
  // A line of a form that was left blank: "Süt: ____", "[ ] Sebze".
  const isBlank =
    has(words, 'cell', 'colon', 'dash', 'group') ||
    brackets.some(({ terms }) => terms.length === 0);
  if (food.kind === 'group' && isBlank) return 'note';
  if (has(words, 'share')) return 'item';

  const isBare =
    has(words, 'food') &&
    ['none', 'owned', 'plural', 'having'].includes(term.ending);
  const isRuledOn =
    has(words, 'free') ||
    brackets.some(
      ({ terms }) => terms.length === 1 && has(terms, 'not', 'free'),
    );
  if (!isBare || isRuledOn || only(words, 'unknown').length > 1) return 'note';
  const isCooked =
    has(words, 'cooked', 'ingredient') ||
    food.kind === 'dish' ||
    (food.kind !== 'group' && tableIdOf(food).startsWith('sebze'));
  return food.group === 'vegetable' && sentence.namesFree && !isCooked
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
  return leads && !isProse && unknown > 0 && unknown <= LONGEST_UNKNOWN_NAME
    ? 'item'
    : 'note';
}

function roleWithAmount(phrase: Phrase, sentence: Sentence): Role {
  const { named, words, amounts, atoms } = phrase;
  if (
    amounts.every(amount => amount.number?.value === 0) ||
    isNutrient(phrase, sentence)
  )
    return 'note';
  if (!named) return roleOfUnknown(phrase, sentence);
  // "Yumurta haftada 3 adet" is a limit for the week.
  if (
    words.some(
      word =>
        word.text === 'haftada' &&
        word.start > named.term.start &&
        word.start < (amounts[0]?.start ?? 0),
    )
  )
    return 'note';
  if (!has(words, 'not')) return sentence.isOccasional ? 'aside' : 'item';
  // In "2 yumurta sarısını yemeyin", what is forbidden may be something else.
  const forbidsAnother = only(words, 'unknown', 'filler').some(
    word => word.start > named.term.start,
  );
  return forbidsAnother && atoms[0] === amounts[0] ? 'aside' : 'note';
}

function opensWithInstead({ atoms }: Phrase): boolean {
  return is(atoms[0], 'instead');
}

function rolesInSentence(phrases: Phrase[]): Role[] {
  const sentence = sentenceOf(phrases);
  const instead = phrases.findIndex(({ words }) => has(words, 'instead'));
  const advisesSwap =
    instead >= 0 && phrases.some(({ words }) => has(words, 'verb'));
  // "1 porsiyon meyve: elma, armut" lists what the portion can be.
  let listed: Group | null = null;
  return phrases.map((phrase, at) => {
    const next = phrases[at + 1];
    const group = phrase.named?.food.group ?? null;

    if (isMeasured(phrase))
      listed =
        is(phrase.named?.food, 'group') && next?.joiner !== 'and'
          ? group
          : null;
    else if (listed && group === listed) return 'note';

    if (
      sentence.isGeneral ||
      (advisesSwap && at >= instead) ||
      (at === instead && !opensWithInstead(phrase)) ||
      isFreeFood(phrase)
    )
      return 'note';
    if (
      labelsNext(phrase, next) ||
      sumsUp(phrase, phrases.slice(Math.max(0, at - MOST_INGREDIENTS), at))
    )
      return 'label';
    const role = isMeasured(phrase)
      ? roleWithAmount(phrase, sentence)
      : roleWithoutAmount(phrase, sentence);
    // "Pilav yerine 4 kaşık bulgur" may be the meal's food, or only a way to swap one.
    return role === 'item' &&
      instead >= 0 &&
      (at === instead || at === instead + 1)
      ? 'aside'
      : role;
  });
}

/** Tells the foods to be eaten from free foods, forbidden ones and advice. */
export function rolesOf(phrases: Phrase[]): Role[] {
  return cutBefore(phrases, ({ joiner }) => joiner === 'stop').flatMap(
    rolesInSentence,
  );
}
