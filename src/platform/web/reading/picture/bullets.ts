import {
  boundsOf,
  centreX,
  centreY,
  heightOf,
  median,
  overlapX,
  padded,
  quantile,
  shareOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { type Gray, pixelAt, pixelsIn } from './gray';
import { INKED } from './ink';
import type { Mark } from './marks';
import { LINE } from './straighten';
import { isLetter, type Strip } from './strips';

/** Takes a bullet or a tick box off the front of a line, where it would be read as a digit. */
export function withoutBullet(strip: Strip, ink: Gray): Strip {
  const [first, ...marks] = strip.marks;
  const box = boundsOf(marks);
  if (!first || widthOf(box) < LINE || box.left - first.box.right < LINE / 6)
    return strip;
  // A capital O is a ring too, but stands close to its word.
  const isApart = box.left - first.box.right > LINE / 4;
  return !isLetter(first) || (isApart && isBullet(first, ink))
    ? { box, marks }
    : strip;
}

/** As wide as it is tall, and either solid or an empty ring. Digits are narrower. */
export function isBullet({ box, area }: Mark, ink: Gray): boolean {
  const [width, height] = [widthOf(box), heightOf(box)];
  if (width < 0.86 * height || width > 1.25 * height) return false;
  const pixels = pixelsIn(ink, box).map(value => value > INKED);
  const asymmetry =
    pixels.filter((inked, at) => inked !== pixels[pixels.length - 1 - at])
      .length / pixels.length;
  const core = shareOf(
    pixelsIn(ink, padded(box, -0.3 * width, -0.3 * height)),
    value => value > INKED,
  );
  return (
    asymmetry < 0.25 &&
    (core < 0.1 ||
      (core === 1 && area > 0.7 * width * height && height < 0.62 * LINE))
  );
}

/** The round dots, half way up a line, that part one food from the next. They would be read as = or -. */
export function dotsOf({ marks }: Strip): Box[] {
  const baseline = median(marks.filter(isLetter).map(({ box }) => box.bottom));
  return marks
    .filter(
      mark =>
        Math.abs(widthOf(mark.box) / heightOf(mark.box) - 1.1) < 0.35 &&
        heightOf(mark.box) > LINE / 6 &&
        mark.area > 0.68 * widthOf(mark.box) * heightOf(mark.box) &&
        mark.box.bottom < baseline - LINE / 10 &&
        marks.every(
          other => other === mark || overlapX(other.box, mark.box) < -LINE / 8,
        ),
    )
    .map(({ box }) => box);
}

/** Whether two marks are prints of the same sign. */
export function lookAlike(a: Mark, b: Mark, ink: Gray): boolean {
  if ([widthOf, heightOf].some(size => Math.abs(size(a.box) - size(b.box)) > 3))
    return false;
  const across = Math.round(centreX(b.box) - centreX(a.box));
  const down = Math.round(centreY(b.box) - centreY(a.box));
  let [shared, all] = [0, 0];
  for (let y = a.box.top; y < a.box.bottom; y++) {
    for (let x = a.box.left; x < a.box.right; x++) {
      const pair = [pixelAt(ink, x, y), pixelAt(ink, x + across, y + down)];
      shared += Math.min(...pair);
      all += Math.max(...pair);
    }
  }
  return shared > 0.72 * all;
}

/** The upright bars that divide a line. Each would pass for a 1, but is taller than any digit. */
export function dividersOf({ marks }: Strip): Box[] {
  const isThin = ({ box, area }: Mark): boolean =>
    widthOf(box) < heightOf(box) / 4 &&
    area > 0.6 * widthOf(box) * heightOf(box);
  const tall = quantile(
    marks
      .filter(mark => isLetter(mark) && !isThin(mark))
      .map(({ box }) => heightOf(box)),
    0.8,
  );
  return marks
    .filter(
      mark => isThin(mark) && tall > 0 && heightOf(mark.box) > 1.17 * tall,
    )
    .map(({ box }) => box);
}
