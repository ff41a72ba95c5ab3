import { isSaladVegetable } from '../counts/named';
import { statedIn } from '../counts/weigh';
import { mayEndSentence } from '../words/endings';
import { has, is, isFree, isPrice, only, type Term } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';

/** What a sentence as a whole says about the foods in it. */
export type Sentence = {
  forbids: boolean;
  /** It has a verb, or reads as advice in some other way. */
  tells: boolean;
  /** It is about no one meal: a daily habit, a recipe, a price, a question. */
  isGeneral: boolean;
  /** Its food is for some days or some cases only. */
  isOccasional: boolean;
  isRare: boolean;
  namesFree: boolean;
  givesNutrients: boolean;
};

const POT_GRAMS = 500;
const PAST = /^(dun|eskiden|yesterday)$|(yordu|mis(s|t)i)n[iu]z$|^vardi$/;

/** "Ekleyebilirsiniz" allows a food, and doesn't prescribe it. */
export function permits(word: Term): boolean {
  return is(word, 'verb') && word.text.includes('bilir');
}

/** "Sevmezseniz", "etsizse", "kışın" */
export function isCondition(word: Term): boolean {
  return (
    is(word, 'sometimes', 'occasion') ||
    (is(word, 'instead', 'unknown') &&
      /..([zk]s[ae]|s[ae]n[iu]z|digin(iz)?(de)?)$/.test(word.text))
  );
}

function endsInVerb(words: Term[]): boolean {
  const last = words[words.length - 1];
  return (
    words.length > 1 &&
    (last?.text === 'icin' ||
      (is(last, 'unknown') && mayEndSentence(last.text)))
  );
}

/** "1 kg sebzeye 2 kaşık yağ" is for the pot. */
function isForThePot({ named, amounts, words }: Phrase): boolean {
  const isSolid = named?.food.group && named.food.group !== 'milk';
  return (
    amounts.some(
      ({ unit, number }) =>
        isSolid &&
        (unit === 'kilo'
          ? (number?.value ?? 1) >= 0.5
          : (number?.value ?? 0) >= POT_GRAMS && named.term.ending === 'other'),
    ) ||
    words.some(
      ({ text }, at) =>
        /^tencere(ye| yemege)?$/.test(text) ||
        (text === 'kisilik' &&
          !/^(1|tek|bir)$/.test(words[at - 1]?.text ?? '')),
    )
  );
}

function sentenceOf(phrases: Phrase[]): Sentence {
  const words = phrases.flatMap(phrase => phrase.words);
  const firstAmount = phrases.find(isMeasured)?.amounts[0]?.start ?? Infinity;
  const leading = words.filter(word => word.start < firstAmount);
  const remarks = phrases.flatMap(phrase =>
    phrase.brackets.flatMap(bracket => bracket.terms),
  );
  const asks = words.some(word => is(word, 'question') && word.text !== '?');
  const hasPrice = words.some(isPrice);
  const isLeave = words.some(permits);
  const isHabit = has(leading, 'habit', 'daily');
  const hasPreamble =
    has(words, 'verb') && only(leading, 'unknown').length > (isLeave ? 0 : 1);
  return {
    forbids: has(words, 'not', 'excluded'),
    tells:
      has(
        words,
        'verb',
        'sometimes',
        'habit',
        'instead',
        'relative',
        'health',
        'equals',
      ) ||
      (firstAmount === Infinity &&
        (endsInVerb(words) ||
          has(
            words,
            'remark',
            'section',
            'option',
            'dayWord',
            'meal',
            'same',
          ))),
    isGeneral:
      asks ||
      hasPrice ||
      (phrases.filter(isMeasured).length === 1 &&
        words.some(({ text }) => PAST.test(text))) ||
      // "Kalan 1 meyveyi istediğiniz saatte yiyebilirsiniz"
      (isLeave && leading.some(({ text }) => text === 'kalan')) ||
      (isHabit &&
        only(words, 'verb', 'not', 'unknown').some(
          word =>
            word.text !== 'var' && !/[dt][iu]g[iu]n[iu]z$/.test(word.text),
        )) ||
      (has(leading, 'health') && has(words, 'sometimes', 'section')) ||
      phrases.filter((phrase, at) => isEquated(phrase, phrases[at + 1]))
        .length > 1 ||
      is(words[0], 'not'),
    isOccasional:
      isHabit ||
      has(leading, 'sometimes', 'dayWord', 'health') ||
      hasPreamble ||
      leading.some(word => is(word, 'unknown') && isCondition(word)),
    isRare: has(leading, 'sometimes', 'dayWord'),
    namesFree:
      has([...words, ...remarks], 'free') ||
      phrases.some(
        ({ named }) =>
          named && (isFree(named.food) || isSaladVegetable(named.food)),
      ),
    givesNutrients: (has(words, 'otherUnit') ||
    (phrases.length > 1 && words[words.length - 1]?.text === 'protein')
      ? words
      : leading
    ).some(word => word.text === 'protein'),
  };
}

/**
 * What is said of each phrase of a sentence. A later clause can be advice by itself, and leave the
 * foods before it alone: "1 elma, meyveyi günde 2 porsiyonla sınırlayın".
 */
export function sentencesOf(clauses: Phrase[][]): Sentence[] {
  const whole = sentenceOf(clauses.flat());
  const measured = clauses.map(clause => clause.some(isMeasured));
  const [first, last] = [measured.indexOf(true), measured.lastIndexOf(true)];
  const tail = clauses.slice(last + 1).flat();
  const tailTells = last >= 0 && tail.length > 0 && sentenceOf(tail).tells;
  let isForPot = false;
  return clauses.flatMap((clause, at) => {
    isForPot ||= clause.some(isForThePot);
    const speaks =
      at > first &&
      clause.some(({ words }) => has(words, 'habit', 'daily', 'sometimes'));
    const own = speaks ? sentenceOf(clause) : whole;
    const sentence = {
      ...whole,
      tells: whole.tells || (at > last && tailTells),
      isGeneral: whole.isGeneral || own.isGeneral || isForPot,
      isOccasional: whole.isOccasional || own.isOccasional,
      isRare: whole.isRare || own.isRare,
    };
    return clause.map(() => sentence);
  });
}

/** "1 dilim ekmek = 2 kaşık pilav" gives two measures of one exchange, and no count. */
export function isEquated(
  phrase: Phrase | undefined,
  next: Phrase | undefined,
): boolean {
  if (
    !phrase?.named ||
    !next?.named ||
    phrase.named.food.group !== next.named.food.group
  )
    return false;
  const sign = phrase.atoms[phrase.atoms.length - 1];
  return (
    is(sign, 'colon') &&
    sign.text === '=' &&
    [phrase, next].every(
      side =>
        isMeasured(side) &&
        side.named?.food.kind !== 'dish' &&
        !statedIn(side.amounts, side.named),
    )
  );
}

/** "1 dilim ekmek sayılır" and "1 dilim çıkarın" prescribe nothing, while "derisini çıkarın" is said of a meal's food. */
export function reckons({ words }: Phrase): boolean {
  return words.some((word, at) => {
    const before = words[at - 1];
    return (
      is(word, 'equals') &&
      !(is(before, 'filler', 'unknown') && /n[iu]$/.test(before.text))
    );
  });
}
