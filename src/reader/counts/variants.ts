import { findFood } from '../../../core/foods/foods';
import { fold } from '../../../core/helpers/text.helper';
import {
  ALTERING_WORDS,
  IMPLIED_FOODS,
  VARIANTS,
} from '../vocabulary/compounds';
import { namesIn } from '../vocabulary/names';
import { is, type KnownFood, tableIdOf, type Term } from '../words/terms';

import type { Amount } from './amounts';

const IMPLIED_IDS = new Map(
  Object.entries(IMPLIED_FOODS).flatMap(([id, words]) =>
    namesIn(fold(words)).map(word => [word, id]),
  ),
);
const VARIANT_IDS = new Map(
  VARIANTS.flatMap(([food, words, becomes]) =>
    namesIn(fold(words)).map(word => [`${food} ${word}`, becomes]),
  ),
);
const VARIANT_WORDS = new Set(
  VARIANTS.flatMap(([, words]) => namesIn(fold(words))),
);

const ALTERED_BY = new Map(
  ALTERING_WORDS.flatMap(([words, foods]) =>
    namesIn(fold(words)).map(word => [word, foods]),
  ),
);

/** Whether a word may make the food another: "pane tavuk", "30 g kabuklu ceviz". Any soup or bread counts alike. */
export function hasOddName(words: Term[], food: KnownFood): boolean {
  const id = tableIdOf(food);
  return words.some(({ kind, text }) =>
    kind === 'unknown'
      ? text.length > 1 && !/corba|ekme[kg]/.test(id)
      : ALTERED_BY.get(text)?.test(`${food.group} ${id}`),
  );
}

/** Whether a word can change how a food is counted, and so belongs in its name: "light", "çiğ". */
export function qualifies(word: Term): boolean {
  return is(word, 'dry') || VARIANT_WORDS.has(word.text);
}

export function variantOf(food: KnownFood, words: Term[]): KnownFood {
  for (const word of words.filter(qualifies)) {
    const like = findFood(
      VARIANT_IDS.get(`${tableIdOf(food)} ${word.text}`) ?? null,
    );
    if (
      like &&
      (food.kind === 'table' ||
        (food.group === 'milk' && food.kind !== 'rough'))
    )
      return { kind: 'table', group: like.group, like };
  }
  return food;
}

/** The food that a helping of this word stands for, where no food is named. */
export function impliedBy(
  word: Term,
  { number, unit }: Amount,
): KnownFood | null {
  const like = findFood(IMPLIED_IDS.get(word.text) ?? null);
  // "1 yemek kaşığı zeytinyağlı" measures the oil itself.
  const isSpoonful =
    /poon/.test(unit ?? '') &&
    (unit !== 'tablespoon' || (number?.value ?? 1) < 3);
  const isOil = is(word, 'ingredient') && (isSpoonful || unit === 'gram');
  const isBrand =
    word.text === 'eti' && /pack|piece|slice|square/.test(unit ?? '');
  return like && unit && !isOil && !isBrand
    ? { kind: 'rough', group: like.group, like }
    : null;
}
