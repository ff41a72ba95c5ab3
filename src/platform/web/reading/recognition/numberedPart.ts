import { widthOf } from '../../../../reader/layout/geometry';
import type { Box, Word } from '../../../../types/recognition.type';
import { LINE } from '../picture/straighten';
import type { Strip } from '../picture/strips';

import { isKnown } from './words';

const NARROWEST_SPACE = LINE / 5;
/** Any more of a line, and reading it all costs hardly more. */
const LARGEST_SHARE = 0.7;

/** The start of a line, up to a word past its last number or sign. Null unless much is left, all of it known words. */
export function numberedPart(words: Word[], { box, marks }: Strip): Box | null {
  const last = words
    .map(word => /^\p{L}{2,}[,.]?$/u.test(word.text) && isKnown(word))
    .lastIndexOf(false);
  const reach = (words[last + 1]?.box ?? box).right - LINE / 2;
  const end = marks.find(
    (mark, at) =>
      mark.box.right > reach &&
      (marks[at + 1]?.box.left ?? 0) - mark.box.right > NARROWEST_SPACE &&
      marks.slice(0, at).every(before => before.box.right <= mark.box.right),
  );
  const part = { ...box, right: (end?.box ?? box).right };
  return widthOf(part) < LARGEST_SHARE * widthOf(box) ? part : null;
}
