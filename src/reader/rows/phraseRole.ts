import { LIMITS } from '../../../core/limits';
import { isNeverRaw } from '../counts/ingredients';
import { FORBIDS_NEXT } from '../vocabulary/markers';
import { has, is, isMark, only, tableIdOf } from '../words/terms';

import type { Phrase } from './phrases';
import { isCondition, permits, type Sentence } from './sentence';

/**
 * `aside` is a food that may be advice and not part of the meal. A `label` names what the foods
 * beside it make: "Omlet: 2 yumurta".
 */
export type Role = 'item' | 'aside' | 'label' | 'note';

const LONGEST_UNKNOWN_NAME = 3;
const MOST_GRAMS = 500;
const FORBIDS_EATING = /^(yok|yasak|ye|ic|tuket|al|haric|disinda|degil|kullan)/;

/** "Protein: 60 g, yağ: 40 g" */
function isNutrient({ named, amounts }: Phrase, sentence: Sentence): boolean {
  return (
    sentence.givesNutrients &&
    /^(protein|yag|fat)$/.test(named?.term.text ?? 'fat') &&
    amounts.every(({ unit }) => unit === 'gram')
  );
}

/** With no amount, a food is part of the meal only where nothing else is said of it. */
export function roleWithoutAmount(
  { named, words, brackets, joiner, atoms }: Phrase,
  sentence: Sentence,
): Role {
  if (!named || sentence.forbids || sentence.tells || named.term.doubtful)
    return 'note';
  const { food, term } = named;
  // A line of a form that was left blank: "Süt: ____", "[ ] Sebze".
  const isBlank =
    has(words, 'cell', 'colon', 'dash', 'group') ||
    brackets.some(({ terms }) => terms.every(isMark));
  if (food.kind === 'group' && isBlank && !is(atoms[0], 'amount'))
    return 'note';
  // "Elmanın yarısı", "yumruğunuz kadar meyve"
  if (has(words, 'share') || (has(words, 'measured') && has(words, 'adverb')))
    return 'item';
  // "…, çekirdeği çıkarılarak"
  if (
    joiner === 'comma' &&
    term.ending === 'owned' &&
    is(words[words.length - 1], 'participle')
  )
    return 'note';

  const isBare =
    has(words, 'food') &&
    ['none', 'owned', 'plural', 'having'].includes(term.ending);
  const isRuledOn =
    only(words, 'free').some(
      ({ text }) => !/^(bol|plenty)/.test(text) || !has(words, 'cooked'),
    ) ||
    words[words.length - 1]?.text === 'olarak' ||
    brackets.some(
      ({ terms }) => terms.length === 1 && has(terms, 'not', 'free'),
    );
  // "Çorbalar unsuz" is about every soup.
  const isKind =
    term.end - term.start - term.text.length >= 'ler'.length &&
    term === words[0] &&
    words.length > 1 &&
    term.ending !== 'none';
  const isSaidOf =
    !has(words, 'cooked') &&
    only(words, 'unknown').some(
      word => word.start > term.start && word.text.length > 2,
    );
  if (
    !isBare ||
    isSaidOf ||
    isKind ||
    isRuledOn ||
    only(words, 'unknown').filter(({ text }) => !/^an?$/.test(text)).length > 1
  )
    return 'note';
  const isCooked =
    has(words, 'cooked', 'ingredient') ||
    food.kind === 'dish' ||
    isNeverRaw(food) ||
    (food.kind !== 'group' && tableIdOf(food).startsWith('sebze'));
  return food.group === 'vegetable' && sentence.namesFree && !isCooked
    ? 'note'
    : 'item';
}

/** An amount of something unknown is a row, unless the words around it read as advice. */
function roleOfUnknown(
  { words, amounts, atoms, joiner }: Phrase,
  sentence: Sentence,
): Role {
  // "Hedef 4 kilo", "1 su bardağı = 200 ml"
  const isNoFood =
    amounts.some(
      ({ unit, number }) =>
        unit === 'kilo' || (number?.value ?? 0) > MOST_GRAMS,
    ) ||
    (amounts.length > 1 &&
      words.length > 0 &&
      words.every(word => word.text === '='));
  // "…, spor günleri 2 dilim"
  const isForSomeDays =
    joiner === 'comma' &&
    has(words, 'dayWord', 'occasion', 'sometimes', 'instead') &&
    !words.some(
      word => is(word, 'unknown') && word.start > (amounts[0]?.start ?? 0),
    );
  if (has(words, 'not', 'daily') || isNoFood || isForSomeDays) return 'note';
  const isProse =
    sentence.tells ||
    has(words, 'meal', 'day', 'remark', 'code', 'number', 'otherUnit');
  const unknown = words.filter(
    word => word.doubtful || (is(word, 'unknown') && word.text.length > 2),
  ).length;

  // A brand can look like a verb, but a sentence's verb comes last.
  const isListed =
    atoms[0] === amounts[0] &&
    words.length > 1 &&
    is(words[0], 'verb') &&
    words
      .slice(1)
      .every(word => is(word, 'filler', 'participle', 'cooked', 'dry'));
  const endsInFood =
    is(atoms[atoms.length - 1], 'unknown') &&
    is(atoms[atoms.length - 2], 'amount') &&
    !sentence.tells;
  const isNamed =
    atoms[0] === amounts[0] && unknown > 0 && unknown <= LONGEST_UNKNOWN_NAME;
  if (amounts.some(({ number, unit, size }) => number && (unit ?? size)))
    return isProse && unknown !== 1 && !isNamed && !isListed && !endsInFood
      ? 'note'
      : 'item';
  // "2 el" is a misread "2 et", and "Babybel x1" a food that the vocabulary lacks.
  const isCounted =
    words.length <= LONGEST_UNKNOWN_NAME &&
    words.some(
      word =>
        is(word, 'unknown', 'filler') && /[aeiou].|.[aeiou]/.test(word.text),
    ) &&
    ((atoms[0] === amounts[0] && words.length === 1 && has(words, 'unknown')) ||
      has(words, 'times') ||
      amounts.some(({ unit }) => unit === 'exchange'));
  return (isNamed || isCounted) &&
    !isProse &&
    (amounts[0]?.number?.value ?? Infinity) <= LIMITS.count
    ? 'item'
    : 'note';
}

/** "Yumurta haftada 3 adet" and "3 eggs a week" say how much, where "haftada 3 gün 1 yumurta" says when. */
function isWeeklyLimit({ words, amounts }: Phrase): boolean {
  return (
    words.some(({ text }) => /^(haftada|(a|per) week)$/.test(text)) &&
    !has(words, 'dayWord', 'otherUnit') &&
    amounts.filter(({ number }) => number).length === 1 &&
    !amounts[0]?.number?.doubtful &&
    !words.some(({ text }) => text === 'once' || text === 'twice')
  );
}

export function roleWithAmount(phrase: Phrase, sentence: Sentence): Role {
  const { named, words, amounts, atoms } = phrase;
  const numbered = amounts.filter(({ number }) => number);
  if (
    (numbered.length > 0 &&
      numbered.every(({ number }) => number?.value === 0)) ||
    isNutrient(phrase, sentence)
  )
    return 'note';
  if (!named) return roleOfUnknown(phrase, sentence);
  // "…, elma dilim şeklinde", "…, patatesini tabakta bırak"
  if (
    numbered.length === 0 &&
    phrase.joiner === 'comma' &&
    atoms[0] === named.term &&
    !is(atoms[atoms.length - 1], 'amount', 'bracket')
  )
    return 'note';
  // "…, etli ise 6 kaşık"
  if (is(named.term, 'ingredient') && has(words, 'sometimes')) return 'note';
  // "Meyve akşam 8'den önce"
  const isHour =
    has(words, 'relative') &&
    has(words, 'meal', 'clock') &&
    amounts.every(
      ({ unit, size, start }) => !unit && !size && start > named.term.start,
    );
  if (isHour || isWeeklyLimit(phrase)) return 'note';
  // "Beyaz değil kepekli ekmek" forbids another kind.
  const not = words.find(
    word =>
      is(word, 'not') &&
      (word.start > named.term.start || FORBIDS_NEXT.test(word.text)),
  );
  // A treat that is refused, or for now and then, is no part of the day's menu.
  const isRefused = sentence.forbids && numbered.length === 0;
  if ((sentence.isRare || isRefused) && !named.food.group) return 'note';
  if (!not)
    return sentence.isOccasional ||
      is(atoms[0], 'sometimes') ||
      is(atoms[atoms.length - 1], 'sometimes')
      ? 'aside'
      : 'item';
  // "İki dilimden fazla ekmek yemeyin"
  if (words.some(({ text }) => text === 'fazla' || text === 'az'))
    return 'aside';
  // "2 yumurta sarısını yemeyin" and "120 g balık kızartmayın" forbid something else than the food.
  const forbidsAnother =
    !FORBIDS_EATING.test(not.text) ||
    atoms.indexOf(not) > atoms.indexOf(named.term) + 1 ||
    words[words.length - 1] !== not;
  return forbidsAnother && atoms[0] === amounts[0] ? 'aside' : 'note';
}

/** In a bracket, a food counts only with an amount, or as a salad's oil; an unknown one only among known ones. */
export function roleInBracket(
  { named, amounts, words }: Phrase,
  role: Role,
  outer: Phrase,
  isList: boolean,
): Role {
  const isNumbered = amounts.some(
    ({ number, unit }) => number && (named ?? unit),
  );
  const isOil =
    named?.food.group === 'fat' && tableIdOf(named.food).includes('yag');
  const isDressing = isOil && outer.named?.food.kind === 'salad';
  const isAdded =
    isOil &&
    role === 'aside' &&
    !words.some(word => isCondition(word) || permits(word));
  if (role !== 'item')
    return (isDressing || isAdded) && isNumbered ? 'aside' : 'note';
  const counts = named
    ? isNumbered || (isDressing && tableIdOf(named.food) === 'zeytinyagi')
    : isNumbered && isList && has(words, 'unknown');
  return counts ? role : 'note';
}
