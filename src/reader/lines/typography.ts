import type { SourceLine } from '../../types/parsedList.type';

/** "S A B A H", "12 : 30" and "1 , 5". */
const SPACED_OUT =
  /(?<![\p{L}\d])(?:(?:\p{L} ){2,12}\p{L}|\d ?\d ?: ?[0-5O] ?[05O]|\d ?: ?[03]0|[012]\d ?\. ?[03]0(?! ?(?:g|ml))|\d ?, 5(?= (?:su|dilim|kase)))(?![\p{L}\d])|(?<![\d.,])\d , 5(?= )/giu;

/** What is left of a form's dotted line, on each side of what was filled in: "..2..". */
const FORM_DOTS = /(?<!\.)\.\.(?=\d)|(?<=\d)\.\.(?!\.)|(?<=^\.\.\d)\.{3,12}/g;
/** A dotted line as recognition gives it. Between counts, the dots are a grid's empty cells. */
const SPACED_DOTS = /(?<=\p{L} )[.,][.,: ]{3,60}[.,](?= \S)(?![\d .]{4,80}$)/gu;
/** Markdown's and a chat's marks, and what is left of a web page's. */
const EMPHASIS =
  /\*{2,3}|(?<=:)\*|^#{1,6}(?= )|<<|>>(?=\s*$)|<\/?(?:[abipu]|h\d|li|[ou]l|em|div|span|font|strong|table|t[rdh]|tbody|thead)(?: [^<>]{0,200})?>|\[\/?[biu]\](?! )/gi;
/** An amount that a chat strikes out for the one after it: "~3~ 2". */
const STRUCK_AMOUNT = /(~~?)\d{1,3}(?: \p{L}{1,16}){0,5}\1(?= \S)/gu;
const FIELD_LABEL =
  /(?<=^|\s\s|\t)(?:öğün (?:ad[ıI]|saat[iİ])|meal (?:name|time)|besin ad[ıI]|grup) ?:/giu;
const DOTS_FOR_SPACES =
  /^(?=.{3,40}\.\d)\p{L}{3,20}(?:\.[\p{L}\d]{1,20}){2,60}$/u;
const HTML_CELL = /<\/t[dh]> ?(?=<t[dh])/gi;
const SECONDS = /(?<=\d:\d\d):00(?![\d\]])/g;
const HOUR_SIGN = /(?<=\b[012]?\d)h(?=[0-5][05]\b)/gi;
const SHORT_FOR_SAAT = /(?<=[ (])s[.:](?=\d\d[:.]\d\d)/gi;
const NUMBER_SIGN =
  /(?<=(?:snack|meal|opt[iİ]on|day|men[uü]|[uü]n|se[cç]enek) ?)#/gi;

/** "①", "❶" and keycap emoji. Each set of circled digits runs from one to ten. */
const CIRCLED = /^( {0,12})([①-⑨❶-❾➀-➈➊-➒]) /;
const KEYCAP = /^( {0,12}\d)\ufe0f\u20e3/;

/** Inside a line, or in a cell, a keycap is an amount. */
const KEYCAP_AMOUNT =
  /(?<=[\t|] ?\d)\ufe0f?\u20e3(?= ?(?:[\t|]|$))|(?<=\S \d)\ufe0f?\u20e3(?= \p{L})/gu;

function digitIn(circled: string): number {
  const one = circled <= '⑨' ? '①' : '❶';
  return ((circled.charCodeAt(0) - one.charCodeAt(0)) % 10) + 1;
}

/** Replaces a text so that every character after it keeps its place, and the doubts still point at the same ones. */
export function inPlace(by = ''): (written: string) => string {
  return written => by.padEnd(written.length, '\u200b');
}

function withoutMarkup(text: string): string {
  if (!/[*#<>~[\u00a0¦\u2000-\uffff]/.test(text)) return text;
  return text
    .replace(/[\u00a0\u2000-\u200a\u202f\ufeff]/g, ' ')
    .replace(/[│┃║┆┊¦｜]/g, '|')
    .replace(
      CIRCLED,
      (_, indent: string, sign: string) => `${indent}${digitIn(sign)})`,
    )
    .replace(KEYCAP, '$1)\u200b')
    .replace(KEYCAP_AMOUNT, inPlace())
    .replace(HTML_CELL, inPlace('\t'))
    .replace(EMPHASIS, inPlace())
    .replace(STRUCK_AMOUNT, inPlace())
    .replace(NUMBER_SIGN, ' ');
}

function withStopsPlain(text: string): string {
  if (!/[.:]/.test(text)) return text;
  return text
    .replace(SECONDS, inPlace())
    .replace(FIELD_LABEL, inPlace())
    .replace(DOTS_FOR_SPACES, words =>
      words.replace(/\.(?![0-5][05]\.\d)/g, ' '),
    )
    .replace(SHORT_FOR_SAAT, inPlace(' '))
    .replace(SPACED_DOTS, dots => '.'.repeat(dots.length))
    .replace(FORM_DOTS, inPlace(' '));
}

/** Undoes what markup, typesetting and recognition add to the words. */
export function closeUp(line: SourceLine): SourceLine {
  const text = withStopsPlain(withoutMarkup(line.text))
    .replace(HOUR_SIGN, ':')
    .replace(SPACED_OUT, written =>
      inPlace(written.replace(/ /g, ''))(written),
    );
  // A row's last cells may be empty, so tabs stay.
  return {
    text: text.includes('\t') ? text : text.trimEnd(),
    doubts: line.doubts,
  };
}
