import { isSaladVegetable, nameOf } from '../counts/named';
import { statedIn } from '../counts/weigh';
import { has, is, isFree, only, tableIdOf } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';

const LONGEST_SERIES = 12;
const HELPING_GRAMS = 90;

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

/** "… veya balık (90 g)" */
function isMeasuredInBracket({ atoms, amounts, named }: Phrase): boolean {
  return !!named && amounts.length > 0 && !has(atoms, 'amount');
}

/** In "100 g et veya tavuk (3 değişim)", the count is stated for both. */
function withCountForAll(phrases: Phrase[]): Phrase[] {
  const [first, last] = [phrases[0], phrases[phrases.length - 1]];
  const isShared =
    first &&
    last &&
    offers(last) &&
    isMeasuredInBracket(last) &&
    last.amounts[0]?.unit === 'exchange' &&
    isMeasured(first) &&
    !statedIn(first.amounts, first.named) &&
    first.named?.food.group === last.named?.food.group &&
    phrases.slice(1, -1).every(isBareFood);
  return isShared
    ? [
        { ...first, amounts: [...first.amounts, ...last.amounts] },
        ...phrases.slice(1),
      ]
    : phrases;
}

/** "90 g et, tavuk, balık" is a series too, though "1 yumurta, peynir" is not. */
function isAllOneGroup(phrases: Phrase[]): boolean {
  const [first] = phrases;
  const hasUnit = !!first?.amounts.some(({ unit }) => unit && unit !== 'piece');
  return (
    hasUnit &&
    phrases.length > 2 &&
    phrases.length < LONGEST_SERIES &&
    !phrases.some(phrase => phrase.joiner === 'comma' && isMeasured(phrase)) &&
    phrases.every(({ named }) => named?.food.group === first?.named?.food.group)
  );
}

/** "et-tavuk-balık" and "elma, armut veya kivi" are series of alternatives. */
function continuesSeries(phrases: Phrase[], at: number): boolean {
  const [before, phrase] = [phrases[at - 1], phrases[at]];
  if (!before?.named || !phrase || !isBareFood(phrase)) return false;
  // "… veya zeytin olmayan günlerde 2 ceviz"
  if (
    phrases[at + 1]?.joiner === 'none' &&
    has(phrase.words, 'dayWord', 'occasion', 'sometimes')
  )
    return false;
  if (offers(phrase)) return !isFree(before.named.food);
  if (before.named.food.group !== phrase.named?.food.group) return false;
  if (
    phrase.joiner === 'dash' ||
    (phrase.joiner === 'none' && only(before.words, 'food').length > 1) ||
    (phrase.joiner === 'comma' &&
      (offers(before) || before.joiner === 'dash') &&
      isBareFood(before))
  )
    return true;
  const ahead = phrases
    .slice(at, at + LONGEST_SERIES)
    .find(next => next.joiner !== 'comma' || !isBareFood(next));
  return (
    phrase.joiner === 'comma' &&
    (ahead
      ? offers(ahead) && (isBareFood(ahead) || isMeasuredInBracket(ahead))
      : isAllOneGroup(phrases))
  );
}

/** "Birer dilim ekmek ve peynir": one of each. */
function isForEach({ amounts }: Phrase): boolean {
  const number = amounts[0]?.number;
  if (!number || number.upTo) return false;
  const hasSuffix =
    /^\d$/.test(number.text) &&
    Number(number.text) === number.value &&
    number.end - number.start >= "1'er".length;
  return hasSuffix || /^(?!quart).*[ae]r$/.test(number.text);
}

function isDriedFruit({ named }: Phrase): boolean {
  return named?.food.group === 'fruit' && named.term.text.startsWith('kuru ');
}

function borrow(phrase: Phrase, lender: Phrase): Phrase {
  // "2 et veya yumurta"
  const stated = statedIn(lender.amounts, lender.named);
  const amounts = lender.amounts.map(amount =>
    amount === stated ? { ...amount, unit: 'exchange' as const } : amount,
  );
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

function saysAnyOne({ words, brackets }: Phrase): boolean {
  return [
    words,
    ...brackets.map(({ terms }) => (has(terms, 'food') ? [] : terms)),
  ].some(terms =>
    terms.some(({ text }) => /^(donusumlu|hangisi(ni)?|whichever)$/.test(text)),
  );
}

/** "2 ceviz, 6 badem, 6 fındıktan biri" and "1 elma, 1 armut veya 3 kayısı" list alternatives with commas. */
function isChoice(phrases: Phrase[]): boolean {
  const last = phrases[phrases.length - 1];
  if (!last?.named || phrases.length < 2 || phrases.length > LONGEST_SERIES)
    return false;
  const { group } = last.named.food;
  if (
    (phrases.some(saysAnyOne) &&
      phrases.every(({ named }) => named?.food.group === group)) ||
    is(last.words[last.words.length - 1], 'pickOne') ||
    is(last.brackets[0]?.terms.slice(-1)[0], 'pickOne') ||
    [last.words, last.brackets[0]?.terms ?? []].some(words =>
      words.some(
        (word, at) =>
          is(word, 'pickOne') &&
          /^(sec|tercih)/.test(words[at + 1]?.text ?? ''),
      ),
    )
  )
    return true;
  // An egg and a cheese, or a soup and a bread, are as likely eaten together.
  const isAlike = ({ named, amounts }: Phrase): boolean =>
    named?.food.group === group &&
    (group === 'fruit' ||
      group === 'milk' ||
      /ici|badem|fistigi|kaju|kofte|galeta|grissini|etimek|biskuvi|pilav|makarna|eriste/.test(
        tableIdOf(named.food),
      ) ||
      (amounts[0]?.number?.value ?? 0) >= HELPING_GRAMS);
  // Nobody is given three helpings of meat.
  return (
    (last.joiner === 'or' ||
      (group === 'meat' && phrases.length > 2 && isAlike(last))) &&
    phrases.slice(0, -1).every(isAlike)
  );
}

/** "Ekmeği kesmiyoruz, 2 dilim yiyebilirsiniz" measures the food of the clause before. */
function withFoodOf({ named, words }: Phrase, phrase: Phrase): Phrase {
  const amount = phrase.amounts.find(({ number, unit }) => number && unit);
  const after = phrase.words.filter(
    ({ start }) => amount && start > amount.start,
  );
  return named?.food.group &&
    !phrase.named &&
    !words.some(({ text }) => /^(ye|ic|al|tuket)m[ae]y/.test(text)) &&
    has(after, 'verb') &&
    !has(after, 'unknown')
    ? { ...phrase, named: { ...named, guessed: true } }
    : phrase;
}

/** Alternatives share an amount that is written once: "1 bardak süt veya kefir", "Süt / yoğurt: 1 bardak". */
export function shareAmounts(written: Phrase[]): Phrase[] {
  const phrases = [...withCountForAll(written)];
  written.forEach((phrase, at) => {
    const before = phrases[at - 1];
    if (!before) return;
    if (!isMeasured(before)) phrases[at] = withFoodOf(before, phrase);
    else if (continuesSeries(written, at))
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
    const isOption = offers(after) || isKin;
    if (!trails || !(isOption || isForEach(after))) continue;
    phrases[at] = borrow(phrase, after);
    if (isOption) phrases[at + 1] = { ...after, joiner: 'or' };
  }
  return isChoice(written)
    ? phrases.map((phrase, at) =>
        /comma|slash|dash/.test(phrase.joiner) ||
        is(written[at - 1]?.atoms.slice(-1)[0], 'cell')
          ? { ...phrase, joiner: 'or' }
          : phrase,
      )
    : phrases;
}
