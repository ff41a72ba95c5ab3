import { MADE_OF } from '../vocabulary/markers';
import { has, is, isMixed, only, tableIdOf } from '../words/terms';

import type { Atom } from './brackets';
import { isMeasured, type Phrase } from './phrases';

function endsIn({ atoms }: Phrase, ...kinds: Atom['kind'][]): boolean {
  return is(atoms[atoms.length - 1], ...kinds);
}

function isMadeOf({ named: whole }: Phrase, { named: part }: Phrase): boolean {
  return MADE_OF.some(
    ([dish, food]) =>
      whole &&
      part &&
      dish.test(whole.term.text) &&
      food.test(tableIdOf(part.food)),
  );
}

/** "Omlet: 2 yumurta", "Et grubu - 60 g peynir", "Yağı alınmış 90 g et". */
export function labelsNext(phrase: Phrase, next: Phrase | undefined): boolean {
  const food = phrase.named?.food;
  if (!food || !next?.named || !isMeasured(next)) return false;
  const { joiner } = next;
  const isKin = food.group === next.named.food.group;
  const isRecipe = food.kind === 'dish' && next.named.food.kind !== 'dish';
  const isInIt = isRecipe && (next.named.food.group ?? '') in food.exchanges;
  // "1 tost - 2 dilim ekmek", "Menemen, 2 yumurtayla"
  if (
    isRecipe &&
    isMadeOf(phrase, next) &&
    (joiner === 'dash' ||
      (joiner === 'comma' &&
        (!isMeasured(phrase) ||
          /with|from|having/.test(next.named.term.ending))))
  )
    return true;
  // "1 avuç kuruyemiş: 2 ceviz, 6 badem"
  if (isMeasured(phrase))
    return (
      (isRecipe ||
        (isKin && food.kind === 'rough' && next.named.food.kind !== 'group')) &&
      endsIn(phrase, 'colon')
    );
  // "Omelet made with 2 eggs", "Sandwich with 2 slices of bread"
  if (endsIn(phrase, 'madeWith') || (next.link === 'with' && isRecipe && isKin))
    return true;
  // "Peynir ve yumurtadan toplam 2 değişim"
  if (has(next.words, 'total') && joiner === 'and') return isKin;
  if (joiner !== 'none' && joiner !== 'dash') return joiner === 'explains';
  return (
    isInIt ||
    (isKin &&
      (food.kind !== 'table' ||
        food.group !== 'bread' ||
        /corba/.test(tableIdOf(food)) ===
          /corba/.test(tableIdOf(next.named.food)))) ||
    endsIn(phrase, 'participle') ||
    (joiner === 'none' && has(phrase.words, 'participle')) ||
    phrase.words[phrase.words.length - 1]?.text === 'olarak'
  );
}

/** "1 kabaktan spagetti", "1 yumurta + 1 muz ile kek", "90 g kıyma ile köfte" */
function isMadeFrom(phrase: Phrase, earlier: Phrase[]): boolean {
  const before = earlier[earlier.length - 1];
  if (!before || phrase.amounts.length > 0) return false;
  if (phrase.joiner === 'none' && before.named?.term.ending === 'from')
    return isMeasured(before);
  return (
    phrase.link === 'ile' &&
    (isMadeOf(phrase, before) ||
      phrase.named?.term.text === before.named?.term.text ||
      (is(phrase.named?.food, 'ungrouped') &&
        earlier.filter(isMeasured).length > 1))
  );
}

/** "Ekmek ve kaşar ile tost", "60 g kıymadan 2 köfte": the last food is what those before it make. */
export function sumsUp(phrase: Phrase, earlier: Phrase[]): boolean {
  const { named, amounts, words, joiner } = phrase;
  if (!named || earlier.length === 0) return false;
  const saysAs = words.some(({ text }) =>
    /^(seklinde|halinde|olarak)$/.test(text),
  );
  if (joiner === 'comma' && !saysAs) return false;
  if (isMadeFrom(phrase, earlier)) return true;
  const { food } = named;
  const ingredient = earlier.find(
    other => isMeasured(other) && other.named?.food.group === food.group,
  );
  if (!ingredient) return false;
  if (
    words.some(
      word =>
        is(word, 'madeWith') && word.start < (amounts[0] ?? named.term).start,
    ) ||
    (joiner === 'none' &&
      ((ingredient.named?.term.ending === 'from' &&
        only(ingredient.words, 'food').length === 1) ||
        endsIn(ingredient, 'measured', 'madeWith')) &&
      ingredient.named?.food.kind !== 'group')
  )
    return true;
  return (
    amounts.length === 0 &&
    food.kind === 'dish' &&
    (earlier.some(other => isMeasured(other) && isMadeOf(phrase, other)) ||
      (isMixed(food) && (joiner !== 'and' || phrase.link === 'ile')))
  );
}
