import { fold } from '../../../core/helpers/text.helper';

import { remembering } from './remembering';

export type Span = { start: number; end: number };

const MARKS = {
  cell: /[\t|│¦]| {3,}|\.{3,}|…+|_{2,}/u,
  colon: /[-=]+>|[:=≈≡→⇒➡➜➔]/u,
  // Recognition often gives "*" for "+".
  plus: /[+&➕]|\*(?= ?\d)|(?<=\S ?)#(?= ?\d)|(?<= )\*(?= )|(?<=[\p{L})])\*(?=\p{L})/u,
  comma: /[,;•·●▪]/u,
  slash: /[/\\↔⇄⇔🔄🔁]|<[-=]>/u,
  dash: /[-–—−]+/u,
  open: /[([{]/u,
  close: /[)\]}]/u,
  stop: /[.!]/u,
  question: /\?/u,
  not: /[❌❎✖✗✘🚫⛔]|^×(?= \p{L})/u,
};
export type Mark = keyof typeof MARKS;

export type Token = Span & {
  /** A `code` holds digits but no amount: a date, a price, a percentage. */
  kind: 'word' | 'digits' | 'code' | Mark;
  /** Folded, for a word. */
  text: string;
};

/** Old PDFs give Turkish letters as Icelandic ones, and recognition mixes in Cyrillic and Greek twins. */
const FOREIGN = 'ðþý×авекмнорстухѕіαβεζηικμνορτυχ';
const LATIN = 'gsixabekmhopctyxsiabezhikmnoptyx';
const FOREIGN_LETTER = new RegExp(`[${FOREIGN}]`, 'gi');

const SUFFIX = /(?:['’`´]\p{L}{1,6})?/u.source;
const PATTERNS: [Token['kind'] | null, string][] = [
  // Keycap emoji and smileys.
  [null, /\d\ufe0f?\u20e3|[:;]-?[()](?=\s|$)/u.source],
  [
    'code',
    /\d{1,4}(?:[./]\d\d?[./]|-\d\d-)\d{2,4}(?![\d.:])|[%₺€£] ?\d[\d.,]{0,9}|\$\d[\d.,]{0,9}/u
      .source,
  ],
  ['code', /\d[\d.,]{0,9}(?:%| ?[₺€])|\d{5,}|[bB]12/u.source],
  [
    'digits',
    `(?:\\d+(?:[.,]\\d+|:\\d\\d(?!\\d)| ?[/⁄] ?\\d+(?![.:]\\d))?|[¼-¾⅐-⅞])${SUFFIX}`,
  ],
  ['word', `${/\p{L}[\p{L}\p{M}¸˘¨]*/u.source}${SUFFIX}|×`],
  ...Object.entries(MARKS).map(([mark, { source }]): [Mark, string] => [
    mark as Mark,
    source,
  ]),
];
const TOKEN = new RegExp(
  PATTERNS.map(([, source]) => `(${source})`).join('|'),
  'gu',
);

function withoutSuffix(written: string): string {
  return written.length < 3 ? written : written.replace(/['’`´].*/, '');
}

const foldWord = remembering(written =>
  fold(
    withoutSuffix(written)
      .replace(/[¸˘¨]/g, '')
      .normalize('NFKC')
      .replace(
        FOREIGN_LETTER,
        sign => LATIN[FOREIGN.indexOf(sign.toLowerCase())] ?? sign,
      ),
  ),
);

/** Most tokens are a plain word before a space, which this finds in a fraction of the time. */
const PLAIN_WORD = / ?[a-zA-ZçğıöşüÇĞİÖŞÜ]+(?=[ ,]|$)/y;

/** Words, numbers and punctuation. Emoji, bullets and quotes are passed over. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let end = 0; end < text.length;) {
    PLAIN_WORD.lastIndex = TOKEN.lastIndex = end;
    if (PLAIN_WORD.test(text)) {
      const start = text[end] === ' ' ? end + 1 : end;
      end = PLAIN_WORD.lastIndex;
      tokens.push({
        kind: 'word',
        text: foldWord(text.slice(start, end)),
        start,
        end,
      });
      continue;
    }
    const match = TOKEN.exec(text);
    if (!match) break;
    const [written] = match;
    const kind = PATTERNS[match.indexOf(written, 1) - 1]?.[0];
    end = TOKEN.lastIndex;
    if (kind)
      tokens.push({
        kind,
        text: kind === 'word' ? foldWord(written) : withoutSuffix(written),
        start: match.index,
        end,
      });
  }
  return tokens;
}
