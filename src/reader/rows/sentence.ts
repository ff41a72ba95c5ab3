import { isSaladVegetable } from '../counts/named';
import { statedIn } from '../counts/weigh';
import { flattened } from '../runs';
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

function isGeneral(words: Term[], leading: Term[], phrases: Phrase[]): boolean {
  return (
    words.some(
      word => isPrice(word) || (is(word, 'question') && word.text !== '?'),
    ) ||
    (words.some(({ text }) => PAST.test(text)) &&
      phrases.filter(isMeasured).length === 1) ||
    // "Kalan 1 meyveyi istediğiniz saatte yiyebilirsiniz"
    (leading.some(({ text }) => text === 'kalan') && words.some(permits)) ||
    (has(leading, 'habit', 'daily') &&
      only(words, 'verb', 'not', 'unknown').some(
        ({ text }) => text !== 'var' && !/[dt][iu]g[iu]n[iu]z$/.test(text),
      )) ||
    (has(leading, 'health') && has(words, 'sometimes', 'section')) ||
    phrases.filter((phrase, at) => isEquated(phrase, phrases[at + 1])).length >
      1 ||
    is(words[0], 'not')
  );
}

function isOccasional(words: Term[], leading: Term[]): boolean {
  const unknown = only(leading, 'unknown');
  return (
    has(leading, 'habit', 'daily', 'sometimes', 'dayWord', 'health') ||
    unknown.some(isCondition) ||
    (has(words, 'verb') && unknown.length > (words.some(permits) ? 0 : 1))
  );
}

function tells(words: Term[], hasAmount: boolean): boolean {
  return (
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
    (!hasAmount &&
      (endsInVerb(words) ||
        has(words, 'remark', 'section', 'option', 'dayWord', 'meal', 'same')))
  );
}

function namesFree({ named, words, brackets }: Phrase): boolean {
  return (
    has(words, 'free') ||
    brackets.some(({ terms }) => has(terms, 'free')) ||
    (!!named && (isFree(named.food) || isSaladVegetable(named.food)))
  );
}

function sentenceOf(phrases: Phrase[]): Sentence {
  const words = flattened(phrases.map(phrase => phrase.words));
  const amounts = phrases.find(isMeasured)?.amounts ?? [];
  const firstAmount =
    (amounts.find(({ number }) => number) ?? amounts[0])?.start ?? Infinity;
  const leading = words.filter(word => word.start < firstAmount);
  // Most lines only list foods.
  const speaks = !words.every(word => is(word, 'food', 'cooked', 'dry'));
  const mayWeighProtein =
    has(words, 'otherUnit') ||
    (phrases.length > 1 && words[words.length - 1]?.text === 'protein');
  return {
    forbids:
      speaks &&
      (has(words, 'not') ||
        phrases.some(
          phrase =>
            has(phrase.words, 'excluded') &&
            phrase.atoms[0] !== phrase.amounts[0],
        )),
    tells: speaks && tells(words, firstAmount < Infinity),
    isGeneral: speaks && isGeneral(words, leading, phrases),
    isOccasional: speaks && isOccasional(words, leading),
    isRare: speaks && has(leading, 'sometimes', 'dayWord'),
    namesFree: phrases.some(namesFree),
    givesNutrients: (mayWeighProtein ? words : leading).some(
      ({ text }) => text === 'protein',
    ),
  };
}

/** "Izgara köfte, pilavını yemeyin" names a food and then remarks on it, where "pilav, makarna yok" is one list. */
function opensWithDish([first = [], second = []]: Phrase[][]): boolean {
  const [[dish], [remark]] = [first, second];
  if (first.length !== 1 || !dish?.named || !remark || isMeasured(dish))
    return false;
  const term = remark.named?.term;
  const isItsOwn =
    term?.ending === 'owned' &&
    term.end - term.start - term.text.length >= 'ını'.length;
  return (
    dish.words.every(word => is(word, 'food', 'ingredient', 'cooked')) &&
    (isItsOwn || (is(remark.named?.food, 'free') && remark.words.some(permits)))
  );
}

/**
 * What is said of each phrase of a sentence. A later clause can be advice by itself, and leave the
 * foods before it alone: "1 elma, meyveyi günde 2 porsiyonla sınırlayın".
 */
export function sentencesOf(clauses: Phrase[][]): Sentence[] {
  const whole = sentenceOf(flattened(clauses));
  const measured = clauses.map(clause => clause.some(isMeasured));
  const [first, last] = [measured.indexOf(true), measured.lastIndexOf(true)];
  const tail = flattened(clauses.slice(last + 1));
  const tailTells = last >= 0 && tail.length > 0 && sentenceOf(tail).tells;
  let isForPot = false;
  const said = clauses.map((clause, at) => {
    if (at === 0 && opensWithDish(clauses)) return [sentenceOf(clause)];
    isForPot ||= clause.some(isForThePot);
    const speaks =
      at > first &&
      clause.some(({ words }) => has(words, 'habit', 'daily', 'sometimes'));
    if (!speaks && !isForPot && !tailTells) return clause.map(() => whole);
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
  return flattened(said);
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
