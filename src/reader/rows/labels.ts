import { has, is, isMixed, tableIdOf } from '../words/terms';

import { isMeasured, type Phrase } from './phrases';
import { isCount } from './servings';

/** "Omlet: 2 yumurta", "Et grubu - 60 g peynir", "Yağı alınmış 90 g et". */
export function labelsNext(phrase: Phrase, next: Phrase | undefined): boolean {
  const food = phrase.named?.food;
  if (!food || !next?.named || !isMeasured(next)) return false;
  const isRecipe = food.kind === 'dish' && next.named.food.kind !== 'dish';
  if (isMeasured(phrase))
    return isRecipe && is(phrase.atoms[phrase.atoms.length - 1], 'colon');
  // "Omelet made with 2 eggs", "Sandwich with 2 slices of bread"
  if (
    is(phrase.atoms[phrase.atoms.length - 1], 'madeWith') ||
    (next.link === 'with' && isRecipe && food.group === next.named.food.group)
  )
    return true;
  // "Peynir ve yumurtadan toplam 2 değişim"
  if (has(next.words, 'total') && next.joiner === 'and')
    return food.group === next.named.food.group;
  if (next.joiner !== 'none' && next.joiner !== 'dash')
    return next.joiner === 'explains';
  return (
    isRecipe ||
    food.group === next.named.food.group ||
    is(phrase.atoms[phrase.atoms.length - 1], 'participle') ||
    phrase.words[phrase.words.length - 1]?.text === 'olarak'
  );
}

/** "Ekmek ve kaşar ile tost", "60 g kıymadan 2 köfte": the last food is what those before it make. */
export function sumsUp(
  { named, amounts, words, joiner }: Phrase,
  earlier: Phrase[],
): boolean {
  if (!named || joiner === 'comma') return false;
  const { food } = named;
  // "1 kabaktan spagetti"
  const before = earlier[earlier.length - 1];
  if (
    amounts.length === 0 &&
    joiner === 'none' &&
    before?.named?.term.ending === 'from' &&
    isMeasured(before)
  )
    return true;
  const ingredient = earlier.find(
    phrase => isMeasured(phrase) && phrase.named?.food.group === food.group,
  );
  if (!ingredient) return false;
  if (
    words.some(
      word =>
        is(word, 'madeWith') && word.start < (amounts[0] ?? named.term).start,
    ) ||
    (joiner === 'none' &&
      (ingredient.named?.term.ending === 'from' ||
        is(
          ingredient.atoms[ingredient.atoms.length - 1],
          'measured',
          'madeWith',
        )) &&
      ingredient.named?.food.kind !== 'group')
  )
    return true;
  return (
    amounts.length === 0 &&
    food.kind === 'dish' &&
    (isMixed(food) ||
      tableIdOf(ingredient.named?.food ?? food).includes('yogurt'))
  );
}

/** "Tercihen lor", "omlet olarak" and "ve karnabahar" say more of the measured food of their group before them. */
function refines({ words, named }: Phrase): boolean {
  return (
    (named?.food.group === 'vegetable' && !has(words, 'ingredient')) ||
    words.some(
      word =>
        is(word, 'example', 'same') ||
        /^(tercihen|preferably|olarak|seklinde|halinde|such as|vb)$/.test(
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
        (phrase.joiner === 'or' &&
          before &&
          isMeasured(before) &&
          examples.has(before)))
    )
      examples.add(phrase);
    else if (isMeasured(phrase)) {
      measured = phrase;
      isListing = is(named?.food, 'group')
        ? phrases[at + 1]?.joiner !== 'and'
        : is(atoms[atoms.length - 1], 'colon');
    } else if (
      named?.food.group &&
      named.food.group === measured?.named?.food.group
    ) {
      isListing ||= refines(phrase);
      if (isListing) examples.add(phrase);
    }
  });
  return examples;
}
