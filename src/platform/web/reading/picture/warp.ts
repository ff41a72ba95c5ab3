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

/** Points to sample a picture at. Taken a row at a time, no number has to be boxed. */
type Row = {
  xs: Float64Array;
  ys: Float64Array;
  values: Uint8ClampedArray | Float64Array;
};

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
  const { a, b, c, d, e, f, g, h } = perspectiveOf(quad);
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
  const { a, b, c, d, e, f, g, h } = perspectiveOf(
    mapQuad(quad, ({ x, y }) => ({ x: x / factor, y: y / factor })),
  );
  const row = emptyRow(flat.width);
  const { xs, ys } = row;
  const pixel = 1 / flat.width;
  for (let y = 0; y < flat.height; y++) {
    const sags = sagsAt(bend, y / flat.height);
    const span = flat.width / (sags.length - 1);
    for (let x = 0, band = 0; x < flat.width; band++) {
      const [from = 0, to = from] = sags.slice(band, band + 2);
      const slope = (to - from) / span;
      const start = y / flat.height + from - slope * band * span;
      for (const end = Math.min(flat.width, (band + 1) * span); x < end; x++) {
        const u = x * pixel;
        const v = start + slope * x;
        const near = 1 / (g * u + h * v + 1);
        xs[x] = (a * u + b * v + c) * near;
        ys[x] = (d * u + e * v + f) * near;
      }
    }
    flat.data.set(sampled(source, row), y * flat.width);
  }
  return flat;
}

function sagsAt(bend: Bend, share: number): number[] {
  const place = share * (bend.length - 1);
  const [above = [], below = []] = bend.slice(Math.floor(place));
  return above.map((sag, at) => sag + (place % 1) * ((below[at] ?? sag) - sag));
}

export function emptyRow(length: number): Row {
  return {
    xs: new Float64Array(length),
    ys: new Float64Array(length),
    values: new Uint8ClampedArray(length),
  };
}

/** Fills in the values between pixels. Past the picture's edge, they are those of the edge. */
export function sampled(
  { width, height, data }: Gray,
  { xs, ys, values }: Row,
): Row['values'] {
  const [lastX, lastY] = [width - 1.001, height - 1.001];
  for (let index = 0; index < values.length; index++) {
    const atX = xs[index] ?? 0;
    const atY = ys[index] ?? 0;
    const x = atX < 0 ? 0 : atX > lastX ? lastX : atX;
    const y = atY < 0 ? 0 : atY > lastY ? lastY : atY;
    const across = x - (x | 0);
    const down = y - (y | 0);
    const at = (y | 0) * width + (x | 0);
    const above = (data[at] ?? 0) * (1 - across) + (data[at + 1] ?? 0) * across;
    const below =
      (data[at + width] ?? 0) * (1 - across) +
      (data[at + width + 1] ?? 0) * across;
    values[index] = above * (1 - down) + below * down;
  }
  return values;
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
