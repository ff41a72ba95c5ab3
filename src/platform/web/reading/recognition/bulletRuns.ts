import {
  areLevel,
  around,
  boundsOf,
  heightOf,
  shareOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';
import { lookAlike } from '../picture/bullets';
import { AS_IT_IS, cutOut } from '../picture/cutOut';
import { isHalf } from '../picture/halves';
import type { Mark } from '../picture/marks';
import type { Sheet } from '../picture/sheet';
import { LINE } from '../picture/straighten';
import { isLetter, type Strip } from '../picture/strips';

import type { Engine } from './engine';
import { textOf } from './vote';

/** A squarish mark that opens a line, and the start of the print after it. */
type Lead = { mark: Mark; after: Box };

const FEWEST_IN_A_RUN = 3;
const SAMPLED = 5;
const WIDEST_INDENT = 3 * LINE;

/**
 * Takes off the ticks, arrows and stars that open several lines, and would be
 * read as digits. Whatever their shape, they stand before amounts, as digits do not.
 */
export async function withoutBulletRuns(
  { ink, strips }: Sheet,
  read: Engine,
): Promise<Strip[]> {
  const runs: Lead[][] = [];
  for (const lead of strips.flatMap(strip => leadOf(strip, strips) ?? [])) {
    if (isHalf(lead.mark.box, ink)) continue;
    const run = runs.find(
      ([first]) => first && lookAlike(first.mark, lead.mark, ink),
    );
    if (run) run.push(lead);
    else runs.push([lead]);
  }

  const textsIn = (boxes: Box[]): Promise<string[]> =>
    Promise.all(
      boxes.map(async box =>
        textOf({ glyphs: await read(cutOut(ink, box, AS_IT_IS)) }),
      ),
    );
  const bullets: Mark[] = [];
  for (const run of runs.filter(({ length }) => length >= FEWEST_IN_A_RUN)) {
    const sample = run.filter(
      (_, at) => at % Math.ceil(run.length / SAMPLED) === 0,
    );
    const starts = await textsIn(sample.map(({ after }) => after));
    const amounts = shareOf(starts, text => /^\d/.test(text));
    const capitals = shareOf(starts, text => /^\p{Lu}/u.test(text));
    if ((amounts === 0 && run.length < SAMPLED) || amounts + capitals / 2 < 0.4)
      continue;
    // In a grid, a digit does stand before another. A tick passes for a 7, and a ring for a 0.
    const whole = await textsIn(
      sample.map(({ mark, after }) => around([mark.box, after])),
    );
    if (shareOf(whole, text => /^[1-689]/.test(text)) <= Math.min(0.6, amounts))
      bullets.push(...run.map(({ mark }) => mark));
  }

  return strips.flatMap(strip => {
    const [first, ...marks] = strip.marks;
    if (!first || !bullets.some(bullet => lookAlike(bullet, first, ink)))
      return [strip];
    return marks.some(isLetter) ? [{ box: boundsOf(marks), marks }] : [];
  });
}

function leadOf(
  { marks: [mark, ...rest] }: Strip,
  strips: Strip[],
): Lead | null {
  if (!mark || !isLetter(mark)) return null;
  const shape = widthOf(mark.box) / heightOf(mark.box);
  const after = (
    rest.length > 0 ? [boundsOf(rest)] : strips.map(({ box }) => box)
  ).find(
    box =>
      areLevel(box, mark.box) &&
      widthOf(box) > 1.5 * LINE &&
      box.left - mark.box.right >= LINE / 6 &&
      box.left - mark.box.right < WIDEST_INDENT,
  );
  if (!after || shape < 0.72 || shape > 1.5) return null;
  return {
    mark,
    after: { ...after, right: Math.min(after.right, after.left + 3 * LINE) },
  };
}
