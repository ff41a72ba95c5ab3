import type { Glyph } from './engine';

type Repair = [pattern: RegExp, change: Partial<Glyph>];

/** Low enough to stay in doubt though every reading makes the same guess. */
const GUESSED = 0.25;
/** Neither model knows ½, so it is never more than a guess. */
const HALF = { text: '½', confidence: GUESSED };

const ON_ITS_OWN: Repair[] = [
  [/^([lIİıi|!\]]1?|1[lIİıi|!\]])$/g, { text: '1' }],
  [/^[%¥]$/g, HALF],
  [/^[Oo]$/g, { text: '0' }],
];

const IN_A_LINE: Repair[] = [
  // A stroke that is no word, where an amount is due.
  [/(?<=^|[(+=]|[,:+] )[lIİıi|!\]](?= |[/,.-]\d)/g, { text: '1' }],
  [/(?<=[:=] ?|\p{L}-)[lIİıi|!\]]$/gu, { text: '1' }],
  [
    /(?<=\p{Ll}:? )S$|(?<=^|[,+] )S(?= \p{Ll})/gu,
    { text: '5', confidence: GUESSED },
  ],
  [/(?<=^| )(5S|S5)(?=[ .]|$)/g, { text: '5', confidence: GUESSED }],
  [/(?<= )[lIı|](?= \p{Ll}|[/,.-]\d)/gu, { text: '1' }],
  [/(?<=^|\(|\+ ?)Z(?= \p{Ll})/gu, { text: '2', confidence: GUESSED }],
  [
    /(?<=^|[(+,/] ?)B(?= (ka[sş]|yemek|yk|adet|tane|tbsp))/g,
    { text: '8', confidence: GUESSED },
  ],
  [/(?<=^|[(+/] ?)&(?= \p{Ll})/gu, { text: '6', confidence: GUESSED }],
  [/(?<=\S )[—-]*»(?= )/g, { text: '→', confidence: 1 }],
  [/(?<=\d ?)I(?=t\b)/g, { text: 'l' }],
  // A bullet, unless it is what is left of "0,5".
  [/^0(?= [1-46-9] \p{L})/gu, { text: '•' }],
  [/^[©€¢](?=[.)])/g, { text: 'c' }],
  [/^@(?=\))/g, { text: 'a' }],
  [/\{/g, { text: '(' }],
  [/\+\+/g, { text: '+' }],
  [/(?<=^| )[YVv]½|(?<=\d)\/½|(?<=^|[(+,] ?)\/2(?= \p{L})/gu, HALF],
  [
    /(?<=^|[(:+] ?)[YV][aeo](?= (su b|çay |tatlı |yemek |adet|kase|porsiyon|cup))|(?<=: )[YV][aeo]$/g,
    HALF,
  ],
  // A letter that leads into a number, or stands inside one.
  [/(?<=^|[ +])S(?=\d)|(?<=\d)S(?=\d)/g, { text: '5', confidence: GUESSED }],
  [/(?<=^|[ +\d:])[lIı](?=\d)/g, { text: '1', confidence: GUESSED }],
  [/(?<=\d[:.]?)O(?!\p{L}{2})/gu, { text: '0', confidence: GUESSED }],
  [/(?<=\d ?)9(?=r\b)/g, { text: 'g' }],
  [/(?<=\d ?)(0o?|o0)(?=z\b)/g, { text: 'o' }],
  [/(?<=\d ?m)[iIı1|](?![\p{L}\d])/gu, { text: 'l' }],
  [/(?<=^|\(|[^\d] )([%¥]{1,2}[2:>]?|[YVv][24%>])(?= \p{L})/gu, HALF],
];

/** Undoes the usual confusions of digits with letters. `isLone` is for a mark that stands by itself. */
export function repaired(glyphs: Glyph[], isLone: boolean): Glyph[] {
  return (isLone ? ON_ITS_OWN : IN_A_LINE).reduce(replaced, glyphs);
}

/** For a percent sign after a digit that only the English model sees: it is the ½ of "1½". */
export function withHalves(glyphs: Glyph[]): Glyph[] {
  return replaced(glyphs, [/(?<=\d ?)[%¥]{1,2}2?(?= |$)/g, HALF]);
}

function replaced(glyphs: Glyph[], [pattern, change]: Repair): Glyph[] {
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
