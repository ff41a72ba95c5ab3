// What the vocabulary says of a word that the readings spell in several ways.
import { fold } from '../../../../../core/helpers/text.helper';
import {
  boundsOf,
  overlapX,
  widthOf,
} from '../../../../reader/layout/geometry';
import { isHalfARow, namesFood } from '../../../../reader/layout/labels';
import { readTerms } from '../../../../reader/words/readTerms';
import { is } from '../../../../reader/words/terms';
import type { Word } from '../../../../types/recognition.type';

import { isKnown, withNumberDoubted } from './words';

const SURE = 0.95;

/** Where the vote gave no known word but one of the readings did, that reading wins. */
export function respelt(line: Word[], readings: Word[][]): Word[] {
  const rivals = [...readings.flat(), ...readings.flatMap(inPairs)].filter(
    ({ text }) => /^(\d ?)?\D*\p{L}{2}\D*$/u.test(text),
  );
  return line.map(word => {
    if (!/^\D*\p{L}{2}\D*$/u.test(word.text)) return word;
    const better = rivals.filter(
      rival =>
        overlapX(rival.box, word.box) > widthOf(word.box) / 2 &&
        (areAlike(fold(rival.text), fold(word.text)) ||
          (line.length === 1 && rival.text.length === word.text.length)) &&
        improvesOn(word, rival),
    );
    // One that only puts a space back loses nothing.
    const best =
      better.find(rival => lettersOf(rival) === lettersOf(word)) ??
      better.find(isKnown) ??
      better[0];
    return best ? withNumberDoubted({ ...word, text: best.text }) : word;
  });
}

/** A word that is known, or surely read, can only have lost a space or a bracket: "let" for "1 et". */
function improvesOn(word: Word, rival: Word): boolean {
  const partsOf = ({ text }: Word): number =>
    text.match(/\p{L}+|\d+/gu)?.length ?? 0;
  if (partsOf(rival) > partsOf(word))
    return (
      rival.text.replace(' ', '').length === word.text.length &&
      senseIn(rival) > senseIn(word) + 1
    );
  if (isKnown(word) || !isKnown(rival) || /\d/.test(rival.text)) return false;
  const [ours, theirs] = [word.confidence ?? 1, rival.confidence ?? 1];
  return theirs >= Math.min(ours, SURE) || (ours < SURE && senseIn(rival) > 0);
}

/** No known word, and not what most of the readings saw. */
export function isGarbled(word: Word, readings: Word[][]): boolean {
  const backers = readings
    .flat()
    .filter(rival => lettersOf(rival) === lettersOf(word));
  return lettersOf(word).length > 1 && backers.length < 3 && !isKnown(word);
}

/** Whether a word that says nothing could be a misread amount or food, however surely it was read. */
export function mayHideAmount(words: Word[]): boolean {
  const idle = words.filter(word => senseIn(word) === 0);
  return isHalfARow({ words })
    ? idle.length > 0
    : idle.some(
        word =>
          /^[lIİSZB]/.test(word.text) &&
          namesFood({ words: [{ ...word, text: word.text.slice(1) }] }),
      );
}

/** How many of its characters make up the words that a plan is read from. */
function senseIn({ text }: Word): number {
  return readTerms({ text, doubts: [] })
    .filter(
      term =>
        !term.doubtful &&
        is(term, 'food', 'ingredient', 'unit', 'size', 'number', 'meal', 'or'),
    )
    .reduce((sum, { start, end }) => sum + end - start, 0);
}

function inPairs(words: Word[]): Word[] {
  return words.slice(1).map((word, at) => {
    const pair = words.slice(at, at + 2);
    return {
      ...word,
      text: pair.map(({ text }) => text).join(' '),
      box: boundsOf(pair),
    };
  });
}

function lettersOf({ text }: Word): string {
  return fold(text).replace(/[^a-z]/g, '');
}

/** The same but for two letters side by side, at most. */
function areAlike(a: string, b: string): boolean {
  const shortest = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shortest && a[start] === b[start]) start++;
  while (start + end < shortest && a.at(-1 - end) === b.at(-1 - end)) end++;
  return start + end >= Math.max(2, a.length - 2, b.length - 2);
}
