import {
  areLevel,
  around,
  boundsOf,
  overlapX,
  overlapY,
  padded,
} from '../../../../reader/layout/geometry';
import { isDoubtful } from '../../../../reader/layout/sourceLine';
import type { Box, Word } from '../../../../types/recognition.type';
import { type Gray, shareUnder } from '../picture/gray';
import { INKED } from '../picture/ink';
import { LINE } from '../picture/straighten';

import { isKnown } from './words';

/** The page without what was read from the table top around it, where every streak is a 1. */
export function onPaper(
  lines: Word[][],
  rules: Box[],
  ink: Gray,
): { words: Word[]; rules: Box[] } {
  const { width, height } = ink;
  const spelt = lines
    .filter(line => line.some(word => isSpelt([word]) && isKnown(word)))
    .map(boundsOf);
  if (spelt.length === 0) return { words: lines.flat(), rules };

  const known = around(spelt);
  const ruled = rules.filter(
    rule => overlapX(rule, known) > LINE && overlapY(rule, known) > 0,
  );
  const print = padded(around([known, ...ruled]), LINE / 2, 2 * LINE);
  const isAmongPrint = (box: Box): boolean =>
    overlapX(box, print) > 0 && overlapY(box, print) > 0;
  // A count can stand far out, at the end of a row of dots.
  const endsRow = (box: Box): boolean =>
    Math.min(box.left, width - box.right) > LINE &&
    spelt.some(line => areLevel(line, box)) &&
    shareUnder(ink, padded(box, 1.5 * LINE, 0), INKED / 2) > 0.8;
  const isKept = (box: Box): boolean =>
    Math.min(box.top, height - box.bottom) > LINE / 2 &&
    (isAmongPrint(box) || endsRow(box));
  return {
    words: lines.filter(line => isSpelt(line) || isKept(boundsOf(line))).flat(),
    rules: rules.filter(isAmongPrint),
  };
}

function isSpelt(line: Word[]): boolean {
  return line.some(word =>
    (isDoubtful(word) ? /\p{L}{5}/u : /\p{L}{3}|\d[:.]\d\d/u).test(word.text),
  );
}
