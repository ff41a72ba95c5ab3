import { has, is, tableIdOf } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';
import { isCount } from './servings';

/** "Tercihen lor", "omlet olarak" and "ve karnabahar" say more of the measured food of their group before them. */
function refines({ words, named, joiner }: Phrase): boolean {
  return (
    (named?.food.group === 'vegetable' && !has(words, 'ingredient')) ||
    (joiner === 'comma' && has(words, 'unknown')) ||
    words.some(
      word =>
        is(word, 'example', 'same') ||
        /^(tercihen|preferably|olarak|seklinde|halinde|such as|vb|daha)$/.test(
          word.text,
        ),
    )
  );
}

/** "1 porsiyon meyve, örneğin 1 elma" and "3 dilim ekmek, 1'i çorba olsun" measure the same food again. */
function isInstance(
  { atoms, amounts, words, named, joiner }: Phrase,
  whole: Phrase,
): boolean {
  const number = amounts[0]?.number;
  const isPart =
    joiner === 'comma' &&
    !!number &&
    !amounts[0]?.unit &&
    number.end - number.start === "1'i".length &&
    number.text === '1';
  return (
    named?.food.group === whole.named?.food.group &&
    (isPart ||
      words.some(({ text }) => text === 'which') ||
      (!isCount(whole) &&
        [atoms[0], whole.words[whole.words.length - 1]].some(
          word =>
            is(word, 'example') ||
            (is(word, 'filler', 'same') && /^(such as|like)$/.test(word.text)),
        )) ||
      (joiner === 'comma' &&
        whole.named?.food.kind === 'dish' &&
        words[words.length - 1]?.text === 'olsun'))
  );
}

/** "1 porsiyon meyve, elma, armut" lists kinds of fruit, where "2 dilim ekmek, çorba" lists a meal. */
function listsKinds({ named }: Phrase, next: Phrase | undefined): boolean {
  return next?.joiner === 'comma'
    ? (named?.food.group !== 'bread' ||
        !next.named ||
        tableIdOf(next.named.food).includes('ekme')) &&
        !is(next.named?.food, 'dish')
    : next?.joiner !== 'and';
}

/** The foods that only say what a measured one can be: "1 porsiyon meyve: elma, armut". */
export function examplesIn(phrases: Phrase[]): Set<Phrase> {
  const examples = new Set<Phrase>();
  let measured: Phrase | undefined;
  let isListing = false;
  phrases.forEach((phrase, at) => {
    const { named, atoms } = phrase;
    const before = phrases[at - 1];
    if (
      measured &&
      isMeasured(phrase) &&
      (isInstance(phrase, measured) ||
        (phrase.amounts[0]?.number?.text === 'bir' &&
          before?.words[before.words.length - 1]?.text === 'gibi' &&
          phrase.joiner === 'none') ||
        (phrase.joiner === 'or' &&
          before &&
          isMeasured(before) &&
          examples.has(before)))
    )
      examples.add(phrase);
    else if (isMeasured(phrase)) {
      measured = phrase;
      isListing = is(named?.food, 'group')
        ? listsKinds(phrase, phrases[at + 1])
        : is(atoms[atoms.length - 1], 'colon');
    } else if (
      named?.food.group &&
      (named.food.group === measured?.named?.food.group ||
        // "Kurubaklagil: nohut, fasulye"
        (isListing &&
          phrase.joiner === 'comma' &&
          !!before &&
          examples.has(before) &&
          /^(fasulye|sebze|domates)$/.test(named.term.text)))
    ) {
      isListing ||= refines(phrase);
      if (isListing) examples.add(phrase);
    }
  });
  return examples;
}
