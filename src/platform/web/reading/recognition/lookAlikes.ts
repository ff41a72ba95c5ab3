import type { Glyph } from './engine';

/** Strokes that are no word on their own, so must be a one. */
const LONE_ONE = /(?<=^|[ (+])[lIİıi|!\]](?=$| |[/,.-]\d)/g;
const LONE_ZERO = /^[Oo]$/g;
/** Neither model knows ½. */
const HALF = /(?<=^|[ \d])(%|[YV][2%:]|[1']?[%¥][2:])(?= \p{L})/gu;

/** Puts back the digits that were read as letters. `isLone` is for a mark that stands by itself. */
export function withDigitsRestored(glyphs: Glyph[], isLone: boolean): Glyph[] {
  const ones = replaced(glyphs, LONE_ONE, { text: '1' });
  return isLone
    ? replaced(ones, LONE_ZERO, { text: '0' })
    : replaced(ones, HALF, { text: '½', confidence: 0.4 });
}

function replaced(
  glyphs: Glyph[],
  pattern: RegExp,
  change: Partial<Glyph>,
): Glyph[] {
  const line = glyphs.map(({ text }) => text.charAt(0)).join('');
  const matches = [...line.matchAll(pattern)];
  return glyphs.flatMap((glyph, at) => {
    const match = matches.find(
      ({ index, 0: text }) => index <= at && at < index + text.length,
    );
    if (!match) return [glyph];
    return match.index === at ? [{ ...glyph, ...change }] : [];
  });
}
