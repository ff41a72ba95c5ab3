import { emptyGray, type Gray, shrunk } from './gray';

export type Point = { x: number; y: number };

/** Corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** How far print sags, as a share of the height, at evenly spaced places: rows from the top, each from the left. */
export type Bend = number[][];

const FLAT: Bend = [
  [0, 0],
  [0, 0],
];

/** Over this many pixels, perspective and bend are as good as straight. */
const STRAIGHT_FOR = 32;
/** Places are kept in whole parts of a pixel, which is far faster than fractions. */
const PARTS = 1 << 16;

type Perspective = Record<
  'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h',
  number
>;

export function mapQuad(
  [a, b, c, d]: Quad,
  map: (corner: Point) => Point,
): Quad {
  return [map(a), map(b), map(c), map(d)];
}

export function sizeOf([a, b, c, d]: Quad): { width: number; height: number } {
  const between = (p: Point, q: Point): number =>
    Math.hypot(p.x - q.x, p.y - q.y);
  return {
    width: (between(a, b) + between(d, c)) / 2,
    height: (between(a, d) + between(b, c)) / 2,
  };
}

/** Where a point of the unit square falls within the quad. */
export function pointIn(quad: Quad, u: number, v: number): Point {
  return projected(perspectiveOf(quad), u, v);
}

function projected(
  { a, b, c, d, e, f, g, h }: Perspective,
  u: number,
  v: number,
): Point {
  const depth = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / depth, y: (d * u + e * v + f) / depth };
}

/** The quad as an upright rectangle, `scale` times its size. */
export function warped(
  picture: Gray,
  quad: Quad,
  scale: number,
  bend = FLAT,
): Gray {
  const size = sizeOf(quad);
  const flat = emptyGray(
    Math.ceil(size.width * scale),
    Math.ceil(size.height * scale),
  );
  // Sampling alone would skip over thin strokes when it shrinks by much.
  const factor = Math.max(1, Math.floor(1 / scale));
  const source = shrunk(picture, factor);
  const perspective = perspectiveOf(
    mapQuad(quad, ({ x, y }) => ({ x: x / factor, y: y / factor })),
  );
  const { width, height } = flat;
  for (let y = 0; y < height; y++) {
    const sags = sagsAt(bend, y / height);
    const inSource = (x: number): Point =>
      projected(perspective, x / width, y / height + partWay(sags, x / width));
    for (let x = 0, from = inSource(0); x < width; x += STRAIGHT_FOR) {
      const length = Math.min(STRAIGHT_FOR, width - x);
      const to = inSource(x + length);
      copyAlong(source, from, to, flat.data, y * width + x, length);
      from = to;
    }
  }
  return flat;
}

function partWay(values: number[], share: number): number {
  const place = share * (values.length - 1);
  const at = Math.min(Math.floor(place), values.length - 2);
  const before = values[at] ?? 0;
  return before + (place - at) * ((values[at + 1] ?? 0) - before);
}

function sagsAt(bend: Bend, share: number): number[] {
  const place = share * (bend.length - 1);
  const [above = [], below = []] = bend.slice(Math.floor(place));
  return above.map((sag, at) => sag + (place % 1) * ((below[at] ?? sag) - sag));
}

/** Fills `length` pixels of `target` from a straight line in the picture. Past its edge, they are those of the edge. */
export function copyAlong(
  { width, height, data }: Gray,
  from: Point,
  to: Point,
  target: Gray['data'],
  start: number,
  length: number,
): void {
  const lastX = (width - 1) * PARTS - 1;
  const lastY = (height - 1) * PARTS - 1;
  const stepX = (((to.x - from.x) * PARTS) / length) | 0;
  const stepY = (((to.y - from.y) * PARTS) / length) | 0;
  let atX = (from.x * PARTS) | 0;
  let atY = (from.y * PARTS) | 0;
  for (let index = start; index < start + length; index++) {
    const x = atX < 0 ? 0 : atX > lastX ? lastX : atX;
    const y = atY < 0 ? 0 : atY > lastY ? lastY : atY;
    const across = (x >> 8) & 255;
    const down = (y >> 8) & 255;
    const at = (y >> 16) * width + (x >> 16);
    const above = blend(data[at] ?? 0, data[at + 1] ?? 0, across);
    const below = blend(
      data[at + width] ?? 0,
      data[at + width + 1] ?? 0,
      across,
    );
    target[index] = (blend(above, below, down) + (1 << 15)) >> 16;
    atX = (atX + stepX) | 0;
    atY = (atY + stepY) | 0;
  }
}

/** 256 times the value that lies `share` 256ths of the way from one to the other. */
function blend(one: number, other: number, share: number): number {
  return ((one << 8) + Math.imul(other - one, share)) | 0;
}

/** The projective map from the unit square onto the quad. */
function perspectiveOf([p, q, r, s]: Quad): Perspective {
  const skewX = p.x - q.x + r.x - s.x;
  const skewY = p.y - q.y + r.y - s.y;
  const area = (q.x - r.x) * (s.y - r.y) - (s.x - r.x) * (q.y - r.y);
  const g = (skewX * (s.y - r.y) - skewY * (s.x - r.x)) / area;
  const h = (skewY * (q.x - r.x) - skewX * (q.y - r.y)) / area;
  return {
    a: q.x - p.x + g * q.x,
    b: s.x - p.x + h * s.x,
    c: p.x,
    d: q.y - p.y + g * q.y,
    e: s.y - p.y + h * s.y,
    f: p.y,
    g,
    h,
  };
}
