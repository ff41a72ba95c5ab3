// What a line's ink shows, and the models miss.
import {
  boundsOf,
  centreX,
  centreY,
  heightOf,
  median,
  overlapX,
  runsOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import { isDoubtful } from '../../../../reader/layout/sourceLine';
import type { Box, Word } from '../../../../types/recognition.type';
import { dividersOf, dotsOf } from '../picture/bullets';
import type { Gray } from '../picture/gray';
import { type Half, halvesIn } from '../picture/halves';
import type { Mark } from '../picture/marks';
import { LINE } from '../picture/straighten';
import { isLetter, type Strip } from '../picture/strips';

import type { Glyph } from './engine';
import { DISPUTED, textOf } from './vote';
import { withNumberDoubted } from './words';

const WIDE_GAP = 0.75 * LINE;
/** How the models spell a ½, after any bracket or whole number. */
const MISREAD_HALF = /(?<=^|[(=])\d?[\d%¥YVvWw»¼'’“"/*][\da-zB%>,:;/]{0,2}$/;

export function checkedAgainstInk(
  words: Word[],
  strip: Strip,
  ink: Gray,
): Word[] {
  const checked = withDividers(
    withDots(withLeadingOne(words, strip), dotsOf(strip)),
    dividersOf(strip),
  ).map(word => withFractionDoubted(withComma(word, strip), strip));
  return withWideGaps(halvesIn(strip, ink).reduce(withHalf, checked), strip);
}

/** Where a 1 is a bare stroke, every reading can pass over it at the start of a line. */
export function withLeadingOne(words: Word[], { marks }: Strip): Word[] {
  const [stroke, next] = marks.map(({ box }) => box);
  const [first] = words;
  const isLost =
    stroke &&
    next &&
    first &&
    heightOf(stroke) > Math.max(0.55 * LINE, 2.5 * widthOf(stroke)) &&
    next.left - stroke.right > 0.3 * LINE &&
    next.left - stroke.right < WIDE_GAP &&
    /^[^\P{Ll}lıitj]/u.test(first.text);
  if (!isLost) return words;
  return [
    {
      text: '1',
      confidence: DISPUTED,
      box: { ...first.box, right: stroke.right },
    },
    { ...first, box: { ...first.box, left: next.left } },
    ...words.slice(1),
  ];
}

/** The place of the word that ends nearest to `x`; -1 if none ends near it. */
function endingAt(words: Word[], x: number): number {
  const offsets = words.map(({ box }) => Math.abs(box.right - x));
  return offsets.indexOf(Math.min(0.8 * LINE, ...offsets));
}

function withHalf(words: Word[], { box, isJoined }: Half): Word[] {
  const place = endingAt(words, box.right);
  return words.map((word, at) => {
    // A bold 5 or 6 has much the same outline.
    const isPlain =
      /[568]$/.test(word.text) ||
      (!isDoubtful(word) &&
        (isJoined ? /^\p{Ll}+$/u : /^(\p{Ll}+|\d\/\d)$/u).test(word.text));
    if (at !== place || isPlain || !MISREAD_HALF.test(word.text)) return word;
    const text = word.text.replace(MISREAD_HALF, misread =>
      isJoined && /^\d./.test(misread) ? `${misread[0]}½` : '½',
    );
    return { ...word, text, confidence: DISPUTED };
  });
}

/** Gives back the gaps that are wider than a space, where the cells of a close-set table meet. */
function withWideGaps(words: Word[], { marks }: Strip): Word[] {
  const parts = runsOf(
    marks,
    ({ box }, run) => box.left - boundsOf(run).right < WIDE_GAP,
  ).map(boundsOf);
  // In a typewriter's face, every space is wide.
  if (parts.length > Math.max(2, words.length / 2)) return words;
  const boxes = words.map(({ box }) => ({ ...box }));
  parts.slice(1).forEach((part, at) => {
    const end = parts[at]?.right ?? 0;
    const place = endingAt(words, end);
    const [before, after] = [boxes[place], boxes[place + 1]];
    if (!before || !after || before.left >= end || after.right <= part.left)
      return;
    before.right = end;
    after.left = part.left;
  });
  return words.map((word, at) => ({ ...word, box: boxes[at] ?? word.box }));
}

function withDividers(words: Word[], dividers: Box[]): Word[] {
  const isDivider = ({ text, box }: Word): boolean =>
    /^[1lIİi|!]$/.test(text) && dividers.some(bar => overlapX(bar, box) > -2);
  return words.map((word, index) =>
    index > 0 && isDivider(word) ? { ...word, text: '|', confidence: 1 } : word,
  );
}

function withDots(words: Word[], dots: Box[]): Word[] {
  const isDot = ({ text, box }: Word): boolean =>
    /^[-=*«»+]{1,2}$/.test(text) &&
    dots.some(dot => overlapX(dot, box) > -LINE / 3);
  return words.map(word =>
    isDot(word) ? { ...word, text: '•', confidence: 1 } : word,
  );
}

/** With no words around it, both models can miss the comma of "1,5", though it is there in the ink. */
function withComma(word: Word, { box, marks }: Strip): Word {
  const isComma = (mark: Mark): boolean =>
    mark.box.top > centreY(box) &&
    Math.abs(centreX(mark.box) - centreX(box)) < widthOf(box) / 4;
  const lacksComma =
    /^\d5$/.test(word.text) && widthOf(box) < 2 * LINE && marks.some(isComma);
  return lacksComma ? { ...word, text: [...word.text].join(',') } : word;
}

/** Both models can agree that "1½" is "1/2", or "1,5" is "15". A small mark in the ink gives it away. */
function withFractionDoubted(word: Word, { marks }: Strip): Word {
  const baseline = median(marks.filter(isLetter).map(({ box }) => box.bottom));
  const own = marks.filter(({ box }) => overlapX(box, word.box) > 0);
  const isRaised = ({ box }: Mark): boolean =>
    box.bottom < baseline - 0.2 * LINE && heightOf(box) > 0.3 * LINE;
  const isLow = ({ box }: Mark): boolean => box.top > baseline - 0.25 * LINE;
  const hidesFraction = /^\d5$/.test(word.text)
    ? own.some(isLow)
    : /[1247]$/.test(word.text) && own.some(isRaised);
  return hidesFraction ? withNumberDoubted(word) : word;
}

/** One narrow mark is one character, though a model that wavers between two digits writes both. */
export function asManyAsInked(glyphs: Glyph[], { box, marks }: Strip): Glyph[] {
  const isOne = marks.length === 1 && widthOf(box) < 0.8 * heightOf(box);
  if (!isOne || !/^\d\d$/.test(textOf({ glyphs }))) return glyphs;
  return [...glyphs].sort((a, b) => b.confidence - a.confidence).slice(0, 1);
}
