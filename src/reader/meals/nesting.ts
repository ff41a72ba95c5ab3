import type { Line } from '../lines/line';

/** How far a line is indented, and what kind of bullet it has. */
export type Nesting = { indent: number; bullet: string };

const OPENING =
  /^([ \t]{0,24})(?:[([]?(?:(\d\d?)|([a-h]|[IV]{1,3}))(?:[)\]]|\.(?= ))|([🅰🅱Ⓐ-Ⓗ])|([^\p{L}\d\s([]))?/iu;

export function nestingOf({ source }: Line): Nesting {
  const [, indent = '', number, letter, tile, sign = ''] =
    OPENING.exec(source.replace(/\u200b/g, ' ')) ?? [];
  // Each food may have a picture of its own.
  const mark = /\p{Extended_Pictographic}/u.test(sign) ? 'picture' : sign;
  return {
    indent: indent.replace(/\t/g, '    ').length,
    bullet: number ? 'numbered' : letter || tile ? 'lettered' : mark,
  };
}

export function isLevelWith(line: Line, other: Line): boolean {
  const [a, b] = [nestingOf(line), nestingOf(other)];
  return a.bullet === b.bullet && Math.abs(a.indent - b.indent) < 2;
}

/** It is indented further than the other, or has a bullet where that has none. */
export function isUnder(line: Line, other: Line): boolean {
  const [a, b] = [nestingOf(line), nestingOf(other)];
  return a.indent > b.indent + 1 || (!!a.bullet && !b.bullet);
}
