import type { Box, Word } from '../../types/recognition.type';

import { centreX, centreY, heightOf, moved, padded, widthOf } from './geometry';

const STEEPEST = 0.14;
const SLOPE_STEP = 0.002;
const BANDS_PER_LINE = 4;
/** A slope must line the words up this much better than none does. */
const LEAST_GAIN = 1.05;

/** Turns the words of a skewed page until its lines are level. */
export function levelled(words: Word[], textHeight: number): Word[] {
  let best = { slope: 0, fit: LEAST_GAIN * fitOf(words, 0, textHeight) };
  for (let slope = -STEEPEST; slope <= STEEPEST; slope += SLOPE_STEP) {
    const fit = fitOf(words, slope, textHeight);
    if (fit > best.fit) best = { slope, fit };
  }
  return words.map(word => ({ ...word, box: turned(word.box, best.slope) }));
}

/** How tightly the words gather into lines of this slope. */
function fitOf(words: Word[], slope: number, textHeight: number): number {
  const bands = new Map<number, number>();
  for (const { box } of words) {
    const place =
      ((centreY(box) - slope * centreX(box)) / textHeight) * BANDS_PER_LINE;
    for (let band = Math.floor(place) - 1; band < place + 2; band++) {
      bands.set(band, (bands.get(band) ?? 0) + 2 - Math.abs(band - place));
    }
  }
  return [...bands.values()].reduce((sum, weight) => sum + weight ** 2, 0);
}

function turned(box: Box, slope: number): Box {
  // The box around a slanted word is taller than the word.
  const excess = Math.min(Math.abs(slope) * widthOf(box), heightOf(box) / 2);
  return moved(
    padded(box, 0, -excess / 2),
    slope * centreY(box),
    -slope * centreX(box),
  );
}
