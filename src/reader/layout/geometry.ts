import type { Box } from '../../types/recognition.type';

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const centreX = (box: Box): number => (box.left + box.right) / 2;
export const centreY = (box: Box): number => (box.top + box.bottom) / 2;

/** Negative where the boxes are apart. */
export const overlapX = (a: Box, b: Box): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Box, b: Box): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export function areLevel(a: Box, b: Box): boolean {
  return overlapY(a, b) > Math.min(heightOf(a), heightOf(b)) / 2;
}

export const isUpright = (rule: Box): boolean => heightOf(rule) > widthOf(rule);

export function standsBetween(rule: Box, before: Box, after: Box): boolean {
  const x = centreX(rule);
  return overlapY(rule, after) > 0 && x > centreX(before) && x < centreX(after);
}

/** Whether other print starts where the box does: twice on the page, or once in the next line up or down. */
export function isColumnEdge(box: Box, others: Box[], slack: number): boolean {
  const aligned = others.filter(
    ({ left }) => Math.abs(left - box.left) < slack,
  );
  return (
    aligned.length > 1 ||
    aligned.some(other => overlapY(other, box) > -1.6 * heightOf(other))
  );
}

export function around(boxes: Box[]): Box {
  return boxes.reduce(
    (all, box) => ({
      left: Math.min(all.left, box.left),
      top: Math.min(all.top, box.top),
      right: Math.max(all.right, box.right),
      bottom: Math.max(all.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function boundsOf(things: { box: Box }[]): Box {
  return around(things.map(({ box }) => box));
}

export function moved(box: Box, x: number, y: number): Box {
  return {
    left: box.left + x,
    top: box.top + y,
    right: box.right + x,
    bottom: box.bottom + y,
  };
}

export function padded(box: Box, x: number, y: number): Box {
  return {
    left: box.left - x,
    top: box.top - y,
    right: box.right + x,
    bottom: box.bottom + y,
  };
}

/** The value that this share of the values lies below; 0 where there are none. */
export function quantile(values: number[], share: number): number {
  return (
    [...values].sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0
  );
}

export const median = (values: number[]): number => quantile(values, 0.5);

export function shareOf<T>(things: T[], test: (thing: T) => boolean): number {
  return things.filter(test).length / Math.max(1, things.length);
}

/** Splits a sequence wherever a thing does not belong with the run before it. */
export function runsOf<T>(
  things: T[],
  belongs: (thing: T, run: T[]) => boolean,
): T[][] {
  const runs: T[][] = [];
  for (const thing of things) {
    const run = runs[runs.length - 1];
    if (run && belongs(thing, run)) run.push(thing);
    else runs.push([thing]);
  }
  return runs;
}
