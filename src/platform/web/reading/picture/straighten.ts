import {
  around,
  boundsOf,
  heightOf,
  median,
  overlapX,
  overlapY,
  padded,
  runsOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { bendOf } from './bend';
import { findPaper } from './findPaper';
import { type Gray, quarterTurned, shareUnder } from './gray';
import { darknessOf, evened, INKED } from './ink';
import { chainMarks, findMarks, type Mark } from './marks';
import { type Sides, slantedFrame } from './slant';
import { mapQuad, pointIn, type Quad, sizeOf, warped } from './warp';

/** The height, in pixels, of a line of body text on a straightened page. */
export const LINE = 30;

const SURVEY_SIZE = 1600;
/** Lines this many pixels tall show well enough how they bend. */
const BEND_LINE = 12;
const MOST_PIXELS = 9_000_000;

/** `bare` is the empty paper left out on each side, as shares of the page's width. */
type Straightened = { page: Gray; bare: Sides };
type Survey = { paper: Quad; ink: Gray; marks: Mark[]; words: Box[] };

/**
 * The printed part of a photo, squared up, level and scaled to LINE, though
 * perhaps upside down. Null if nothing is printed on it.
 */
export function straightened(photo: Gray): Straightened | null {
  const { paper, ink, marks, words } = survey(photo);
  if (words.length === 0) return null;
  const line = median(words.map(heightOf));
  const print = marks
    .map(({ box }) => box)
    .filter(box => heightOf(box) > line / 2 && isClearOfEdges(box, ink));
  const text = padded(around(words), 0, 2 * line);
  // A speck may be all that shows, at this size, of a faint rule or digit.
  const traces = marks
    .map(({ box }) => box)
    .filter(
      box =>
        overlapY(box, text) > 0 &&
        (overlapX(box, text) > 0 || isClearOfEdges(box, ink)),
    );
  const { quad: slanted, bare } = slantedFrame(
    ink,
    { words, print, traces },
    1.5 * line,
  );
  const frame = mapQuad(slanted, ({ x, y }) =>
    pointIn(paper, x / ink.width, y / ink.height),
  );
  const { width, height } = sizeOf(frame);
  const scale = (LINE / line) * (ink.height / sizeOf(paper).height);
  const page = warped(
    photo,
    frame,
    Math.min(scale, Math.sqrt(MOST_PIXELS / (width * height))),
    bendOf(
      warped(ink, slanted, Math.min(1, BEND_LINE / line)),
      Math.min(line, BEND_LINE),
    ),
  );
  return { page, bare };
}

/** A first, small look at the page, turned so that its lines run across. */
function survey(photo: Gray): Survey {
  const paper = findPaper(photo);
  const { width, height } = sizeOf(paper);
  const page = warped(photo, paper, SURVEY_SIZE / Math.max(width, height));
  const ink = evened(darknessOf(page, 8), 16);
  const [a, b, c, d] = paper;
  const asTaken = withWords(paper, ink);
  const turned = withWords([d, a, b, c], quarterTurned(ink));
  return lengthOf(turned.words) > lengthOf(asTaken.words) ? turned : asTaken;
}

/** Letters stand closer than lines do, so they only form words the right way round. */
function withWords(paper: Quad, ink: Gray): Survey {
  const marks = findMarks(ink, INKED);
  const sized = marks.filter(
    ({ box }) => heightOf(box) >= 5 && heightOf(box) < SURVEY_SIZE / 12,
  );
  // The frame of a card or a cell is mostly empty.
  const letters = sized.filter(
    ({ box, area }) => area > 0.15 * widthOf(box) * heightOf(box),
  );
  const words = chainMarks(letters, height => 0.5 * height)
    .filter(looksLikeLetters)
    .flatMap(inShortRuns)
    .map(boundsOf)
    // What lies along the very edge is table top, or print too cut off to read.
    .filter(({ top, bottom }) => top > 0 && bottom < ink.height)
    .filter(
      box => widthOf(box) > 2.5 * heightOf(box) && isOnBarePaper(box, ink),
    );
  return { paper, ink, marks, words };
}

/** The box around a long, slanted run is far taller than its line. */
function inShortRuns(chain: Mark[]): Mark[][] {
  const longest = 10 * median(chain.map(({ box }) => heightOf(box)));
  return runsOf(
    chain,
    ({ box }, [first]) => box.right - (first?.box.left ?? 0) < longest,
  );
}

/** Several marks, and not the long streaks of wood or cloth. */
function looksLikeLetters(chain: Mark[]): boolean {
  const shape = median(chain.map(({ box }) => widthOf(box) / heightOf(box)));
  return chain.length > 1 && shape > 0.35 && shape < 6;
}

/** The grain of a table top makes marks too, but leaves no clean space between them. */
export function isOnBarePaper(box: Box, ink: Gray, grain = INKED / 4): boolean {
  const margin = Math.max(4, heightOf(box) / 2);
  return shareUnder(ink, padded(box, margin, margin), grain) > 0.5;
}

function isClearOfEdges(box: Box, { width, height }: Gray): boolean {
  return (
    Math.min(box.left, box.top, width - box.right, height - box.bottom) >
    SURVEY_SIZE / 80
  );
}

/** In heights of each word, so that a broad band of table top counts for a few letters only. */
function lengthOf(words: Box[]): number {
  return words.reduce((sum, box) => sum + widthOf(box) / heightOf(box), 0);
}
