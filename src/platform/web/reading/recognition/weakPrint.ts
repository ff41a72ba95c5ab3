import { centreY, shareOf } from '../../../../reader/layout/geometry';
import type { Word } from '../../../../types/recognition.type';
import { LINE } from '../picture/straighten';

import { withNumberDoubted } from './words';

const WEAK = 0.9;
const MOST_WEAK_SHARE = 0.2;
/** Glare and a hand's shadow each cover a few lines. */
const REACH = 4 * LINE;
const FEWEST_WEAK = 4;

/** Where much of the print reads weakly, even a number that every reading agreed on may be wrong. */
export function withWeakPrintDoubted(words: Word[]): Word[] {
  const isWeak = ({ text, confidence }: Word): boolean =>
    (confidence ?? 1) < WEAK && !/^[-–—=]+$/.test(text);
  const readWeakly = (some: Word[]): boolean =>
    some.filter(isWeak).length >= FEWEST_WEAK &&
    shareOf(some, isWeak) > MOST_WEAK_SHARE;
  if (readWeakly(words)) return words.map(withNumberDoubted);
  return words.map(word => {
    const near = words.filter(
      ({ box }) => Math.abs(centreY(box) - centreY(word.box)) < REACH,
    );
    return readWeakly(near) ? withNumberDoubted(word) : word;
  });
}
