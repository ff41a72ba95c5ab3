import {
  areLevel,
  boundsOf,
  centreX,
  centreY,
  heightOf,
  overlapX,
  overlapY,
  padded,
  runsOf,
  standsBetween,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { partedAtColumns } from './columnEdges';
import { faintMarksBeside, withFaintSide } from './faintMarks';
import type { Gray } from './gray';
import { INKED } from './ink';
import { liftLeaders } from './leaders';
import { chainMarks, findMarks, type Mark } from './marks';
import { isOnBarePaper, LINE } from './straighten';

/** The print on one line of one cell or column. Its marks run from the left. */
export type Strip = { box: Box; marks: Mark[] };

const SMALLEST_MARK = 6;
const SHORTEST_LETTER = 0.36 * LINE;
const TALLEST_LETTER = 4 * LINE;
const GRAIN_IN_SHADOW = INKED / 2;
const WIDEST_SPACE = 1.1 * LINE;

export function findStrips(ink: Gray, rules: Box[]): Strip[] {
  const found = findMarks(ink, INKED).filter(
    ({ area }) => area >= SMALLEST_MARK,
  );
  const marks = liftLeaders(found, ink).filter(
    mark =>
      heightOf(mark.box) < TALLEST_LETTER &&
      !isEmblem(mark) &&
      !isScrapOfRule(mark, rules),
  );
  const letters = marks.filter(isLetter);
  const uprights = rules.filter(rule => heightOf(rule) > widthOf(rule));
  const strips = chained(partedByLine(marks.filter(isCharacter)))
    .flatMap(chain =>
      runsOf(
        chain,
        (mark, run) =>
          !isWalledOff(boundsOf(run.slice(-1)), mark.box, uprights),
      ),
    )
    .map(toStrip);
  const withFaintMarks = (strip: Strip): Strip =>
    widthOf(strip.box) < 2 * LINE
      ? strip
      : toStrip([
          ...strip.marks,
          ...faintMarksBeside(strip.box, ink).filter(
            faint =>
              !isScrapOfRule(faint, rules) &&
              !isWalledOff(faint.box, strip.box, uprights) &&
              !isWalledOff(strip.box, faint.box, uprights) &&
              !letters.some(
                ({ box }) =>
                  overlapX(box, faint.box) > 0 && overlapY(box, faint.box) > 0,
              ),
          ),
        ]);
  const lettered = merged(
    strips.filter(strip => strip.marks.some(isLetter)).map(withFaintMarks),
    uprights,
  );
  const taken = new Set(lettered.flatMap(strip => strip.marks));
  const loose = marks.filter(
    mark => !taken.has(mark) && !adopt(lettered, mark),
  );
  return [
    ...partedAtColumns(
      lettered.map(({ box, marks: own }) =>
        own.map((mark, at) =>
          at === 0 ? withFaintSide(mark, box, ink) : mark,
        ),
      ),
    ),
    ...loose.filter(isDash).map(mark => [mark]),
  ]
    .map(toStrip)
    .filter(
      ({ box }) =>
        !isInMargin(box, ink) && isOnBarePaper(box, ink, GRAIN_IN_SHADOW),
    )
    .sort((a, b) => a.box.top - b.box.top);
}

export function isDash({ box }: Pick<Mark, 'box'>): boolean {
  return (
    heightOf(box) < SHORTEST_LETTER &&
    widthOf(box) > Math.max(LINE / 5, 1.4 * heightOf(box))
  );
}

export function isLetter({ box }: Mark): boolean {
  return heightOf(box) >= SHORTEST_LETTER;
}

/** Dots above make a stroke an İ and a ring an Ö, where they would be a 1 and a bullet. */
export function hasAccent({ marks }: Strip): boolean {
  const letters = marks.filter(isLetter);
  return (
    letters.length > 0 &&
    marks.some(({ box }) => box.bottom <= boundsOf(letters).top)
  );
}

/** A logo would tie the lines beside it into one. */
function isEmblem({ box }: Mark): boolean {
  return (
    heightOf(box) > 2.4 * LINE &&
    Math.abs(widthOf(box) / heightOf(box) - 1) < 0.2
  );
}

function isCharacter(mark: Mark): boolean {
  return isLetter(mark) || isDash(mark);
}

function chained(letters: Mark[]): Mark[][] {
  return chainMarks(letters, height => Math.max(WIDEST_SPACE, height));
}

function toStrip(marks: Mark[]): Strip {
  return {
    box: boundsOf(marks),
    marks: [...marks].sort((a, b) => a.box.left - b.box.left),
  };
}

/** A straightened page has a margin around its print, and what shows there is the table top. */
function isInMargin(box: Box, { width, height }: Gray): boolean {
  const isAtSide =
    Math.min(box.left, width - box.right) < LINE / 4 && widthOf(box) < 3 * LINE;
  return isAtSide || Math.min(box.top, height - box.bottom) < LINE / 4;
}

function isWalledOff(before: Box, after: Box, uprights: Box[]): boolean {
  return uprights.some(rule => standsBetween(rule, before, after));
}

/** A chain can stray along an underline or a comma, and leave the rest of its line to another. */
function merged(strips: Strip[], uprights: Box[]): Strip[] {
  const whole: Strip[] = [];
  for (const strip of [...strips].sort((a, b) => a.box.left - b.box.left)) {
    const host = whole.find(
      ({ box }) =>
        areLevel(box, strip.box) &&
        overlapX(box, strip.box) > -LINE / 2 &&
        !isWalledOff(box, strip.box, uprights),
    );
    if (host) Object.assign(host, toStrip([...host.marks, ...strip.marks]));
    else whole.push(strip);
  }
  return whole;
}

function isScrapOfRule({ box, area }: Mark, rules: Box[]): boolean {
  if (heightOf(box) > 1.3 * LINE && area < 0.12 * widthOf(box) * heightOf(box))
    return true;
  // The box of a slanted rule is wide enough to hold real letters.
  const isStroke = Math.min(widthOf(box), heightOf(box)) < LINE / 5;
  return rules.some(rule => {
    if (turnsCorner(rule, box)) return true;
    if (!isStroke && Math.min(widthOf(rule), heightOf(rule)) > LINE / 2)
      return false;
    const reach = padded(rule, 5, 5);
    return (
      overlapX(reach, box) >= widthOf(box) &&
      overlapY(reach, box) >= heightOf(box)
    );
  });
}

/** The side of a low box or band is too short to be found as a rule, and would be read as a 1. */
function turnsCorner(rule: Box, stroke: Box): boolean {
  return (
    widthOf(rule) > 6 * LINE &&
    heightOf(stroke) > Math.max(0.9 * LINE, 2.5 * widthOf(stroke)) &&
    overlapY(rule, stroke) > -LINE / 5 &&
    [rule.left, rule.right].some(
      end => Math.abs(end - centreX(stroke)) < LINE / 3,
    )
  );
}

/** Where a letter's tail touches the line below, gives each line its own part. */
function partedByLine(letters: Mark[]): Mark[] {
  const isTall = ({ box }: Mark): boolean => heightOf(box) > 1.35 * LINE;
  const lines = chained(letters.filter(mark => !isTall(mark))).map(boundsOf);
  return letters.flatMap(mark => {
    if (!isTall(mark)) return [mark];
    const beside = lines.filter(
      line => overlapX(line, mark.box) > -LINE && areLevel(line, mark.box),
    );
    if (beside.every(a => beside.every(b => areLevel(a, b)))) return [mark];
    return beside.map(({ top, bottom }) => ({
      ...mark,
      box: { ...mark.box, top, bottom },
    }));
  });
}

/** Gives an accent, a comma or a hyphen to the line it belongs to, if there is one. */
function adopt(strips: Strip[], mark: Mark): boolean {
  const offset = ({ box }: Strip): number =>
    Math.abs(centreY(box) - centreY(mark.box));
  const [nearest] = strips
    .filter(({ box }) =>
      overlapX(box, mark.box) > 0
        ? overlapY(box, mark.box) > -0.2 * LINE
        : overlapY(box, mark.box) > 0 &&
          overlapX(box, mark.box) >
            -(mark.box.left < box.left ? 0.2 : 0.6) * LINE,
    )
    .sort((a, b) => offset(a) - offset(b));
  nearest?.marks.push(mark);
  return nearest !== undefined;
}
