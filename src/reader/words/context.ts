import type { Stem } from './endings';
import { kindOf } from './lexicon';
import { has, is, isFree, type Meaning, type Term } from './terms';
import type { Token } from './tokens';

/** A token with the vocabulary's words that it may be. */
export type Word = Token & { stems: Stem[]; guessed: boolean };

/** Only these are worth a guess at the spelling; any other word may as well stay unknown. */
const WORTH_GUESSING = new Set<string>([
  'food',
  'unit',
  'size',
  'meal',
  'day',
  'cooked',
  'option',
  'filler',
  'measured',
]);

/** Amid a sentence, a word one slip from a food is more often itself: "gider" is no "ciğer" unless it has an amount. */
export function isLikely(
  meaning: Meaning,
  before: Term[],
  words: Word[],
  at: number,
): boolean {
  if (meaning.kind === 'andAHalf')
    return is(before[before.length - 1], 'number');
  if (meaning.kind === 'number')
    return (
      words[at - 1]?.kind !== 'word' &&
      /unit|size|food/.test(kindOf(words[at + 1]?.stems ?? []) ?? '')
    );
  if (!WORTH_GUESSING.has(meaning.kind)) return false;
  if (
    meaning.kind !== 'unit' &&
    (meaning.kind !== 'food' || isFree(meaning.food))
  )
    return true;
  const isWord = (step: number): boolean => words[at + step]?.kind === 'word';
  const isInSentence = isWord(-1)
    ? isWord(-2) || isWord(1)
    : isWord(1) && isWord(2);
  return (
    !isInSentence ||
    has(before.slice(-3), 'number', 'unit', 'size', 'or', 'cooked') ||
    words[at + 1]?.kind === 'digits'
  );
}

/** "But" is a drumstick, "can" a tin and "form" a biscuit only where something is measured. */
export function isEverydayWord(
  name: string,
  last: Term | undefined,
  next: Word | undefined,
): boolean {
  if (name !== 'but' && name !== 'can' && name !== 'form') return false;
  if (is(last, 'number', 'unit', 'size', 'cooked', 'or') || last?.text === 'a')
    return false;
  if (name === 'form') return !is(last, 'filler', 'ingredient');
  return (
    next?.kind === 'word' && !/^(hindi|kuzu|dana|pilic)$/.test(last?.text ?? '')
  );
}
