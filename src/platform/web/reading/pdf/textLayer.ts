import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import { areLevel, around, heightOf } from '../../../../reader/layout/geometry';
import type { Box, Word } from '../../../../types/recognition.type';

/** In text heights: pieces closer than this are one word. */
const TOUCHING = 0.12;
const ASCENT = 0.78;

/** A PDF sets text in runs that may hold several words, or only part of one. */
export function wordsOf(
  runs: TextItem[],
  place: (x: number, y: number) => number[],
): Word[] {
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
  place: (x: number, y: number) => number[],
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
