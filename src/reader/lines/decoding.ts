import type { SourceLine } from '../../types/parsedList.type';

/** UTF-8 that was read as Windows-1252, some PDFs' Turkish letters, and a web page's entities. */
const STANDS_FOR = new Map(
  Object.entries({
    'Ã§': 'ç',
    'Ã‡': 'Ç',
    ÄŸ: 'ğ',
    Äž: 'Ğ',
    'Ä±': 'ı',
    'Ä°': 'İ',
    'Ã¶': 'ö',
    'Ã–': 'Ö',
    ÅŸ: 'ş',
    Åž: 'Ş',
    'Ã¼': 'ü',
    Ãœ: 'Ü',
    'Ã¢': 'â',
    Ġ: 'İ',
    Ģ: 'ş',
    ġ: 'Ş',
    'Â½': '½',
    'â€¢': '•',
    'â€“': '–',
    'â€™': '’',
    '&ccedil;': 'ç',
    '&Ccedil;': 'Ç',
    '&ouml;': 'ö',
    '&Ouml;': 'Ö',
    '&uuml;': 'ü',
    '&Uuml;': 'Ü',
    '&acirc;': 'â',
    '&frac12;': '½',
    '&bull;': '•',
    '&ndash;': '–',
    '&rsquo;': '’',
    '&quot;': '"',
    '&amp;': '&',
    '&nbsp;': ' ',
  }),
);
const ENCODED = new RegExp(
  `${[...STANDS_FOR.keys()].join('|')}|&#(\\d{2,4});`,
  'g',
);
/** A PDF may give an accent after its letter, and a bullet as its place in a font. */
const LOOSE_ACCENT = /[cgiosu][¸˘¨˙]/gi;
const MAY_BE_ENCODED = /[ÃÄÅÂâĠĢġ&¸˘¨˙<\\]|cid:/;
const LOST_BULLET = /^\(cid:\d{1,5}\)/;
const BREAK = /<br ?\/?>|<\/(?:p|li|tr|h\d)>(?=.)|\\n(?![a-z])/;

/** Undoes what a mail program or a web page encoded, line breaks too. In a table's row, those are a cell's own. */
export function decoded(line: SourceLine): SourceLine[] {
  if (!MAY_BE_ENCODED.test(line.text)) return [line];
  const text = line.text
    .replace(
      ENCODED,
      (written, code?: string) =>
        STANDS_FOR.get(written) ?? String.fromCharCode(Number(code)),
    )
    .replace(LOOSE_ACCENT, pair =>
      pair.normalize('NFKD').replace(' ', '').normalize(),
    )
    .replace(LOST_BULLET, '•');
  const parts = text.includes('|') ? [text] : text.split(BREAK);
  return line.doubts.length > 0 || parts[0] === line.text
    ? [line]
    : parts.map(part => ({ text: part, doubts: [] }));
}
