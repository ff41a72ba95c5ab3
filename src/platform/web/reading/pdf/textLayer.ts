import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import {
  areLevel,
  around,
  boundsOf,
  centreX,
  centreY,
  heightOf,
  overlapX,
  overlapY,
  padded,
  runsOf,
  shareOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box, Word } from '../../../../types/recognition.type';

/** In text heights: pieces closer than this are one word. */
const TOUCHING = 0.12;
const ASCENT = 0.78;

type Place = (x: number, y: number) => number[];

/** Nothing for a page that is set sideways as a whole: recognition turns such a page. */
export function wordsOf(runs: TextItem[], place: Place): Word[] {
  const isTurned = (run: TextItem): boolean => {
    const [start, end] = [boxOf(run, 0, 0, place), boxOf(run, 1, 1, place)];
    return Math.abs(end.top - start.top) > Math.abs(end.left - start.left);
  };
  const printed = runs.filter(({ str }) => str.trim());
  if (shareOf(printed, isTurned) > 0.5) return [];
  return [
    ...levelWords(
      runs.filter(run => !isTurned(run)),
      place,
    ),
    ...turnedWords(printed.filter(isTurned), place),
  ];
}

/** A label that runs up the side of its cell is set level, in the middle of where it stood. */
function turnedWords(runs: TextItem[], place: Place): Word[] {
  const pieces = runs.map(run => ({
    text: run.str,
    box: boxOf(run, 0, run.str.length, place),
  }));
  const labels = runsOf(pieces, ({ box }, label) =>
    label.some(
      other =>
        Math.min(overlapX(box, other.box), overlapY(box, other.box)) >
        -0.4 * widthOf(box),
    ),
  );
  return labels.flatMap(label => {
    const text = label
      .map(({ text: piece, box }, index) => {
        const before = label[index - 1]?.box ?? box;
        const isSameWord =
          overlapX(before, box) > widthOf(box) / 2 &&
          overlapY(before, box) > -TOUCHING * widthOf(box);
        return isSameWord ? piece : ` ${piece}`;
      })
      .join('');
    const [x, y] = [centreX(boundsOf(label)), centreY(boundsOf(label))];
    const half = Math.min(...label.map(({ box }) => widthOf(box))) / 2;
    const box = padded({ left: x, top: y, right: x, bottom: y }, half, half);
    return (text.match(/\S+/g) ?? []).map(word => ({
      text: word,
      box,
      confidence: null,
    }));
  });
}

/** A PDF sets text in runs that may hold several words, or only part of one. */
function levelWords(runs: TextItem[], place: Place): Word[] {
  const words: Word[] = [];
  let isOpen = false;
  for (const run of runs) {
    for (const { 0: text, index } of run.str.matchAll(/\S+/g)) {
      const box = boxOf(run, index, index + text.length, place);
      const last = words.at(-1);
      if (last && isOpen && index === 0 && touches(last.box, box)) {
        last.text += text;
        last.box = around([last.box, box]);
      } else {
        words.push({ text, box, confidence: null });
      }
    }
    isOpen = /\S$/.test(run.str);
  }
  return words;
}

function touches(a: Box, b: Box): boolean {
  return areLevel(a, b) && Math.abs(b.left - a.right) < TOUCHING * heightOf(b);
}

function boxOf(
  { str, transform, width, height }: TextItem,
  from: number,
  to: number,
  place: Place,
): Box {
  const [a = 1, b = 0, , , x = 0, y = 0]: number[] = transform;
  const [cos, sin] = [a / Math.hypot(a, b), b / Math.hypot(a, b)];
  const corner = (character: number, rise: number): Box => {
    const along = (width * character) / str.length;
    const [left = 0, top = 0] = place(
      x + along * cos - rise * sin,
      y + along * sin + rise * cos,
    );
    return { left, top, right: left, bottom: top };
  };
  return around([
    corner(from, ASCENT * height),
    corner(to, (ASCENT - 1) * height),
  ]);
}
