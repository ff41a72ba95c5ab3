import { fold } from '../../../core/helpers/text.helper';

import { namesIn } from './names';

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
    const folded = fold(text);
    return cues.some(cue => patterns.get(cue)?.test(folded));
  };
}
