import { describe, expect, test } from '@jest/globals';

import {
  centreY,
  heightOf,
  isUpright,
} from '../../../../reader/layout/geometry';

import { bendOf } from './bend';
import { creasesAmong } from './creases';
import { findPaper } from './findPaper';
import { emptyGray, type Gray, pixelAt, quarterTurned } from './gray';
import { halvesIn } from './halves';
import { findMarks } from './marks';
import { reversePanels } from './panels';
import { liftRules } from './rules';
import { straightened } from './straighten';
import { findStrips, hasAccent } from './strips';
import { type Quad, warped } from './warp';

/** Left, top, width, height and value. */
type Patch = [number, number, number, number, number];

function painted(width: number, height: number, patches: Patch[]): Gray {
  const picture = emptyGray(width, height);
  for (const [left, top, across, down, value] of patches) {
    for (let y = top; y < top + down; y++)
      picture.data.fill(value, y * width + left, y * width + left + across);
  }
  return picture;
}

/** Aitches stand in for letters. */
function letters(
  left: number,
  top: number,
  count: number,
  value = 255,
): Patch[] {
  return Array.from({ length: count }, (_, at) => left + 17 * at).flatMap(
    (x): Patch[] => [
      [x, top, 3, 20, value],
      [x + 9, top, 3, 20, value],
      [x, top + 9, 12, 3, value],
    ],
  );
}

describe('rules', () => {
  test('ends a line that climbs across the whole picture at its edge', () => {
    const steps = Array.from({ length: 10 }, (_, at): Patch => [
      40 * at,
      50 - Math.floor(at / 5),
      40,
      3,
      200,
    ]);
    expect(liftRules(painted(400, 100, steps))).toHaveLength(1);
  });

  test('tells a crease from a faint rule, and spares the print that it runs through', () => {
    const draw = () =>
      painted(600, 200, [
        [60, 40, 480, 3, 45],
        [0, 124, 600, 3, 45],
        ...letters(300, 120, 1),
      ]);
    const darkness = draw();
    const rules = liftRules(darkness);
    expect(rules).toHaveLength(2);
    expect(
      creasesAmong(rules, draw()).map(rule => centreY(rule) > 100),
    ).toEqual([true]);
    expect(pixelAt(darkness, 301, 125)).toBe(255);
  });

  test('takes a short upright for a rule only where it meets another', () => {
    const stems: Patch = [100, 42, 3, 64, 255];
    expect(liftRules(painted(400, 200, [stems]))).toEqual([]);
    expect(
      liftRules(painted(400, 200, [stems, [20, 40, 360, 3, 255]])).filter(
        isUpright,
      ),
    ).toHaveLength(1);
  });
});

describe('strips', () => {
  const startsOf = (patches: Patch[]) =>
    findStrips(painted(600, 120, patches), []).map(({ box }) => box.left);

  test('takes in a stroke that glare left faint, but not a faint frame', () => {
    expect(startsOf([[100, 50, 3, 20, 80], ...letters(118, 50, 6)])).toEqual([
      100,
    ]);
    expect(startsOf([[100, 10, 3, 100, 80], ...letters(118, 50, 6)])).toEqual([
      118,
    ]);
  });

  test('takes in the side of a first letter that glare left faint', () => {
    expect(startsOf([[110, 50, 8, 20, 80], ...letters(118, 50, 6)])).toEqual([
      110,
    ]);
  });

  test('parts a full cell from the next where a column starts', () => {
    const cell = (left: number, top: number) => [
      ...letters(left, top, 3),
      ...letters(left + 56, top, 3),
    ];
    expect(startsOf([...cell(100, 25), ...cell(220, 25)])).toEqual([100]);
    expect(
      startsOf([...cell(100, 25), ...cell(220, 25), ...cell(220, 70)]),
    ).toEqual([100, 220, 220]);
  });

  test('leaves out the dots of a form', () => {
    const dots = Array.from({ length: 5 }, (_, at): Patch => [
      116 + 8 * at,
      66,
      4,
      4,
      255,
    ]);
    const ink = painted(600, 120, [...letters(100, 50, 1), ...dots]);
    expect(findStrips(ink, []).map(({ box }) => box.right)).toEqual([112]);
    expect(pixelAt(ink, 117, 67)).toBe(0);
  });

  test('tells an İ from a 1 by its dot', () => {
    const ink = painted(600, 120, [
      [100, 50, 4, 22, 255],
      [100, 43, 4, 4, 255],
      [300, 50, 4, 22, 255],
    ]);
    expect(findStrips(ink, []).map(hasAccent)).toEqual([true, false]);
  });

  test('sees a ½ by its shape', () => {
    const slash = Array.from({ length: 22 }, (_, y): Patch => [
      115 - Math.round(y / 2),
      48 + y,
      3,
      1,
      255,
    ]);
    const two: Patch[] = [
      [115, 58, 8, 3, 255],
      [118, 58, 4, 10, 255],
      [114, 67, 9, 3, 255],
    ];
    const ink = painted(600, 120, [
      [100, 48, 4, 12, 255],
      ...slash,
      ...two,
      ...letters(135, 50, 5),
    ]);
    expect(findStrips(ink, []).flatMap(strip => halvesIn(strip, ink))).toEqual([
      { box: { left: 100, top: 48, right: 123, bottom: 70 }, isJoined: false },
    ]);
  });
});

test('reverses light print on a dark row and column, and leaves the rest', () => {
  const page = painted(900, 400, [
    [0, 0, 900, 400, 220],
    [50, 50, 800, 60, 60],
    [50, 50, 200, 300, 60],
    ...letters(80, 200, 5, 220),
    ...letters(400, 200, 5, 40),
  ]);
  reversePanels(page);
  expect(pixelAt(page, 81, 205)).toBeLessThan(60);
  expect(pixelAt(page, 100, 300)).toBe(255);
  expect([pixelAt(page, 401, 205), pixelAt(page, 400, 300)]).toEqual([40, 220]);
});

test('flattens lines that curl', () => {
  const patches = [40, 80, 120, 160].flatMap(top =>
    Array.from({ length: 600 }, (_, x): Patch => [
      x,
      top + Math.round(12 * Math.sin(x / 190)),
      1,
      6,
      255,
    ]),
  );
  const ink = painted(600, 220, patches);
  const whole: Quad = [
    { x: 0, y: 0 },
    { x: 600, y: 0 },
    { x: 600, y: 220 },
    { x: 0, y: 220 },
  ];
  const tallest = (picture: Gray) =>
    Math.max(...findMarks(picture, 127).map(({ box }) => heightOf(box)));
  expect(tallest(ink)).toBe(18);
  expect(tallest(warped(ink, whole, 1, bendOf(ink, 12)))).toBeLessThan(11);
});

test('finds the paper on a checked cloth', () => {
  const checks = Array.from({ length: 20 * 26 }, (_, at): Patch => {
    const [x, y] = [at % 20, Math.floor(at / 20)];
    return [24 * x, 24 * y, 24, 24, 80 + 30 * ((x % 2) + (y % 2))];
  });
  const [corner] = findPaper(
    painted(480, 624, [...checks, [110, 130, 280, 400, 230]]),
  );
  expect(Math.hypot(corner.x - 110, corner.y - 130)).toBeLessThan(16);
});

test('turns a page by its print, though a pattern runs further the other way', () => {
  const weave = Array.from({ length: 16 * 9 }, (_, at): Patch[] => {
    const [top, step] = [100 + 76 * Math.floor(at / 9), 8 * (at % 9)];
    return [
      [900 + step, top, 2, 66, 30],
      [900, top + step, 66, 2, 30],
    ];
  }).flat();
  const photo = painted(1200, 1600, [
    [0, 0, 1200, 1600, 230],
    ...[200, 250, 300, 350].flatMap(top => letters(200, top, 10, 30)),
    ...weave,
  ]);
  const page = straightened(quarterTurned(photo))?.page;
  expect(page?.height).toBeGreaterThan(page?.width ?? Infinity);
});
