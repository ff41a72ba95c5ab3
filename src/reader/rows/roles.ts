import { cutBefore, onFrom, flattened } from '../runs';
import { has, is, only } from '../words/terms';

import { examplesIn } from './examples';
import { isFreeFood } from './free';
import { labelsNext, sumsUp } from './labels';
import { type Role, roleWithAmount, roleWithoutAmount } from './phraseRole';
import { isMeasured, type Phrase } from './phrases';
import { isEquated, permits, reckons, sentencesOf } from './sentence';

const MOST_INGREDIENTS = 4;

function opensWithInstead({ atoms }: Phrase): boolean {
  return is(atoms[0], 'instead');
}

/** "1 bardak süt içemezseniz kefir" still asks for the milk, though "1 bardak süt yerine kefir" doesn't. */
function isFirstChoice({ atoms, amounts, words }: Phrase): boolean {
  return (
    atoms[0] === amounts[0] &&
    words.some(word => is(word, 'instead') && /s[ae](n|niz)?$/.test(word.text))
  );
}

/** "Ekmek yerine pilav olabilir" is advice, where "poğaça yerine yarım simit alın" may be the meal's food. */
function offersSwap(phrases: Phrase[], instead: number): boolean {
  const verbs = phrases.flatMap(({ words }) => only(words, 'verb'));
  const replaced = phrases[instead];
  const before = phrases.slice(
    0,
    instead + (replaced && opensWithInstead(replaced) ? 0 : 1),
  );
  const isOrder =
    !!replaced &&
    before.some(({ named }) => named) &&
    !before.some(phrase => isMeasured(phrase) && phrase.named?.food.group) &&
    replaced.words.some(({ text }) => text.endsWith('yerine')) &&
    !verbs.some(verb => permits(verb) || verb.text.endsWith('olur'));
  return verbs.length > 0 && !isOrder;
}

function rolesInSentence(phrases: Phrase[]): Role[] {
  const instead = phrases.findIndex(({ words }) => has(words, 'instead'));
  const advisesSwap = instead >= 0 && offersSwap(phrases, instead);
  const clauses = cutBefore(
    phrases,
    ({ link }) => link === ',' || link === ';',
  );
  const reckoned = flattened(clauses.filter(clause => clause.some(reckons)));
  const compares = reckoned.some(isMeasured);
  const reckoning = new Set(
    compares ? onFrom(phrases, phrase => phrase === reckoned[0]) : reckoned,
  );
  // "Lor / yumurta: 2 yumurta"
  const first = phrases.findIndex(isMeasured);
  const titled =
    phrases[first]?.named && is(phrases[first - 1]?.atoms.slice(-1)[0], 'colon')
      ? first
      : 0;
  const examples = examplesIn(phrases);
  const sentences = sentencesOf(clauses);
  return phrases.map((phrase, at) => {
    const [next, sentence] = [phrases[at + 1], sentences[at]];
    if (
      !sentence ||
      sentence.isGeneral ||
      examples.has(phrase) ||
      reckoning.has(phrase) ||
      isEquated(phrases[at - 1], phrase) ||
      isFreeFood(phrase)
    )
      return 'note';
    if (at === 0 && phrase.named && isFirstChoice(phrase)) return 'aside';
    if (
      (advisesSwap && at >= instead) ||
      (at === instead && !opensWithInstead(phrase))
    )
      return 'note';
    if (
      at < titled ||
      labelsNext(phrase, next) ||
      sumsUp(phrase, phrases.slice(Math.max(0, at - MOST_INGREDIENTS), at))
    )
      return 'label';
    const role = isMeasured(phrase)
      ? roleWithAmount(phrase, sentence)
      : roleWithoutAmount(phrase, sentence);
    // "Pilav yerine 4 kaşık bulgur" may be the meal's food, or only a way to swap one.
    const isSwap = instead >= 0 && (at === instead || at === instead + 1);
    return role === 'item' && (isSwap || compares || isEquated(phrase, next))
      ? 'aside'
      : role;
  });
}

/** Tells the foods to be eaten from free foods, forbidden ones and advice. */
export function rolesOf(phrases: Phrase[]): Role[] {
  return flattened(
    cutBefore(phrases, ({ joiner }) => joiner === 'stop').map(rolesInSentence),
  );
}
