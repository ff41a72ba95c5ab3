import { PageError } from '../../../../reader/layout/failures';
import {
  areLevel,
  centreX,
  centreY,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { creasesAmong } from './creases';
import { type Gray, peakIn, upsideDown } from './gray';
import { darknessOf, evened } from './ink';
import { darkOnLight, reversePanels } from './panels';
import { liftRules } from './rules';
import type { Sides } from './slant';
import { LINE, straightened } from './straighten';
import { findStrips, type Strip } from './strips';

/** A page made ready to read. `ink` is `darkness` brought up to an even strength. */
export type Sheet = {
  darkness: Gray;
  ink: Gray;
  rules: Box[];
  strips: Strip[];
  /** The empty paper left out on each side, as shares of the width. */
  bare: Sides;
};

/** Print is at least this share as dark as the print nearest to it. */
const FAINTEST_SHARE = 0.36;
/** Of 255. Glare can leave a digit this faint, and its neighbours dark. */
const SURELY_PRINTED = 30;

export function sheetOf(photo: Gray): Sheet {
  const found = straightened(darkOnLight(photo));
  if (!found) throw new PageError('blank');
  const { page, bare } = found;
  reversePanels(page);
  const ruled = darknessOf(page, 0.4 * LINE);
  const darkness = { ...ruled, data: ruled.data.slice() };
  const lines = liftRules(darkness);
  const creases = creasesAmong(lines, ruled);
  return withStrips({
    darkness,
    ink: evened(darkness, 0.8 * LINE),
    rules: lines.filter(line => !creases.includes(line)),
    bare,
  });
}

export function turnedOver({ darkness, ink, rules, bare }: Sheet): Sheet {
  return withStrips({
    darkness: upsideDown(darkness),
    ink: upsideDown(ink),
    rules: rules.map(({ left, top, right, bottom }) => ({
      left: ink.width - right,
      top: ink.height - bottom,
      right: ink.width - left,
      bottom: ink.height - top,
    })),
    bare: { left: bare.right, right: bare.left },
  });
}

/** Leaves out the faint scraps of a crease or a shadow's edge, each of which would be read as a 1. */
function withStrips(sheet: Omit<Sheet, 'strips'>): Sheet {
  const strips = findStrips(sheet.ink, sheet.rules);
  const words = strips.filter(
    ({ box, marks }) => widthOf(box) > 2 * LINE && marks.length > 1,
  );
  // Far from any word, a grid's figure can only be held against the figures around it.
  const isInGrid = ({ box }: Strip): boolean =>
    words.some(word => areLevel(word.box, box)) &&
    strips.filter(
      other =>
        Math.abs(centreX(other.box) - centreX(box)) < LINE / 4 &&
        peakIn(sheet.darkness, other.box) > 2 * SURELY_PRINTED,
    ).length > 1;
  const isPrinted = (strip: Strip): boolean => {
    if (words.length === 0 || words.includes(strip)) return true;
    const distance = ({ box }: Strip): number =>
      Math.hypot(
        centreX(box) - centreX(strip.box),
        centreY(box) - centreY(strip.box),
      );
    const nearest = (
      isInGrid(strip) ? strips.filter(other => other !== strip) : words
    ).reduce((a, b) => (distance(b) < distance(a) ? b : a));
    return (
      peakIn(sheet.darkness, strip.box) >
      Math.min(
        SURELY_PRINTED,
        FAINTEST_SHARE * peakIn(sheet.darkness, nearest.box),
      )
    );
  };
  return { ...sheet, strips: strips.filter(isPrinted) };
}
