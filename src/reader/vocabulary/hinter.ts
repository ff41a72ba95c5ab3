import { fold } from '../../../core/helpers/text.helper';
import { remembering } from '../words/remembering';

import { namesIn } from './names';

/** Several stages ask about the same line. */
const foldedOnce = remembering(fold);

/** Makes a test of whether a text holds, as whole words, any name of the cues asked for. */
export function hinterOf<Cue extends string>(
  names: Record<Cue, string>,
): (text: string, ...cues: Cue[]) => boolean {
  const patterns = new Map(
    Object.entries<string>(names).map(([cue, words]) => [
      cue,
      new RegExp(`\\b(?:${namesIn(fold(words)).join('|')})\\b`),
    ]),
  );
  return (text, ...cues) => {
    const folded = foldedOnce(text);
    return cues.some(cue => patterns.get(cue)?.test(folded));
  };
}
