import type { RecognizedPage } from '../../types/recognition.type';

import { PageError } from './failures';
import { shareOf } from './geometry';
import { isDoubtful } from './sourceLine';

const MOST_DOUBTFUL_SHARE = 0.6;

/** Refuses a page with no words, or one whose words are mostly guesses. */
export function checkLegible({ words }: RecognizedPage): void {
  if (words.length === 0) throw new PageError('blank');
  if (shareOf(words, isDoubtful) > MOST_DOUBTFUL_SHARE) {
    throw new PageError('blurred');
  }
}
