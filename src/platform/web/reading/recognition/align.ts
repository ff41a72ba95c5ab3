import { fold } from '../../../../../core/helpers/text.helper';

import type { Glyph } from './engine';

/**
 * Deals another reading of a line into the slots of the first. Slot 2n + 1 is
 * the first reading's glyph n, and the even slots are the places between.
 */
export function inSlots(first: Glyph[], other: Glyph[]): Glyph[][] {
  const [ours = [], theirs = []] = [first, other].map(glyphs =>
    glyphs.map(({ text }) => fold(text)),
  );
  const width = other.length + 1;
  const costs = new Float32Array((first.length + 1) * width);
  const cost = (i: number, j: number): number =>
    i < 0 || j < 0 ? Infinity : (costs[i * width + j] ?? 0);
  const paired = (i: number, j: number): number =>
    cost(i - 1, j - 1) + unlikeness(ours[i - 1], theirs[j - 1]);
  for (let i = 0; i <= first.length; i++) {
    for (let j = i === 0 ? 1 : 0; j <= other.length; j++) {
      costs[i * width + j] = Math.min(
        paired(i, j),
        cost(i - 1, j) + 1,
        cost(i, j - 1) + 1,
      );
    }
  }

  const slots = Array.from({ length: 2 * first.length + 1 }, (): Glyph[] => []);
  for (let i = first.length, j = other.length; j > 0;) {
    const isPair = cost(i, j) === paired(i, j);
    if (!isPair && cost(i, j) === cost(i - 1, j) + 1) {
      i--;
      continue;
    }
    slots[isPair ? 2 * i - 1 : 2 * i]?.unshift(...other.slice(j - 1, j));
    j--;
    if (isPair) i--;
  }
  return slots;
}

function unlikeness(a = '', b = ''): number {
  if (a === b) return 0;
  return a === ' ' || b === ' ' ? 1.75 : 1;
}
