import type { SourceLine } from '../../types/parsedList.type';

import { stampsOf, withRepliesAsRemarks } from './chat';
import { cutOut, type Line, lineOf } from './line';

/** The edge of the facing page, caught in a photograph. */
const MARGIN = /^[^\d|\t]{0,2} {0,3}\|(?=[^|]*$)/;
const BULLET =
  /^[ \u00a0]{0,12}(?:[*+>•·●▪–—-]{1,3}(?! ?\t| *$)|[oevy«»©®¢](?= {1,3}\d)|\(\d\d?\)(?= ))/i;
const DASHED_NUMBER = /^[\s\u200b]{0,24}(\d\d?)( ?)-( ?)(\d*)/;
const DOTTED_LETTER = /^( {0,12})([a-h])\.(?= )/i;

/** "S A B A H", "12 : 30" and "1 , 5". */
const SPACED_OUT =
  /(?<![\p{L}\d])(?:(?:\p{L} ){2,12}\p{L}|\d ?\d ?: ?[0-5] ?[05]|\d ?: ?[03]0|[012]\d ?\. ?[03]0(?! ?(?:g|ml))|\d ?, 5(?= (?:su|dilim|kase)))(?![\p{L}\d])|(?<![\d.,])\d , 5(?= )/giu;

/** What is left of a form's dotted line, on each side of what was filled in: "..2..". */
const FORM_DOTS = /(?<!\.)\.\.(?=\d)|(?<=\d)\.\.(?!\.)/g;
/** Markdown's and a chat's marks, and what is left of a web page's. */
const EMPHASIS = /\*{2,3}|(?<=:)\*|^#{1,6}(?= )|<\/?[a-z]{1,6}>/gi;
const SECONDS = /(?<=\d:\d\d):00(?![\d\]])/g;
const HOUR_SIGN = /(?<=\b[012]?\d)h(?=[0-5][05]\b)/gi;
const SHORT_FOR_SAAT = /(?<=[ (])s[.:](?=\d\d[:.]\d\d)/gi;
const NUMBER_SIGN =
  /(?<=(?:snack|meal|opt[iİ]on|day|men[uü]|[uü]n|se[cç]enek) ?)#/gi;

const INDENT_OF_NUMBER = /^[ \t]{1,24}(?=\d\d?[.)-][ \t][^\t]*$)/;

/** "①", "❶" and keycap emoji. Each set of circled digits runs from one to ten. */
const CIRCLED = /^( {0,12})([①-⑨❶-❾➀-➈➊-➒]) /;
const KEYCAP = /^( {0,12}\d)\ufe0f\u20e3/;

function digitIn(circled: string): number {
  const one = circled <= '⑨' ? '①' : '❶';
  return ((circled.charCodeAt(0) - one.charCodeAt(0)) % 10) + 1;
}

/** Every character keeps its place, so that the doubts still point at the same ones. */
function blanked(text: string): string {
  return '\u200b'.repeat(text.length);
}

function closeUp(line: SourceLine): SourceLine {
  const text = line.text
    .replace(/[\u00a0\u2000-\u200a\u202f\ufeff]/g, ' ')
    .replace(
      CIRCLED,
      (_, indent: string, sign: string) => `${indent}${digitIn(sign)})`,
    )
    .replace(KEYCAP, '$1)\u200b')
    .replace(SECONDS, blanked)
    .replace(/<br ?\/?>/gi, tag => ' + '.padEnd(tag.length, '\u200b'))
    .replace(EMPHASIS, blanked)
    .replace(INDENT_OF_NUMBER, blanked)
    .replace(HOUR_SIGN, ':')
    .replace(SHORT_FOR_SAAT, ' \u200b')
    .replace(FORM_DOTS, ' \u200b')
    .replace(NUMBER_SIGN, ' ')
    .replace(SPACED_OUT, written =>
      written.replace(/ /g, '').padEnd(written.length, '\u200b'),
    );
  // A row's last cells may be empty, so tabs stay.
  return {
    text: text.includes('\t') ? text : text.trimEnd(),
    doubts: line.doubts,
  };
}

function numberOf(line: SourceLine | undefined): number {
  return Number(DASHED_NUMBER.exec(line?.text ?? '')?.[1]);
}

/** "2- 3 dilim" numbers its line, and "2-3 dilim" is a range, unless the lines around it count on. */
function isNumbered(lines: SourceLine[], at: number): boolean {
  const [, first, before, after, second] =
    DASHED_NUMBER.exec(lines[at]?.text ?? '') ?? [];
  if (!first) return false;
  const follows = (step: number): boolean =>
    numberOf(lines[at + step]) === Number(first) + step;
  const inRun =
    (follows(-1) && (follows(-2) || follows(1))) || (follows(1) && follows(2));
  return (
    !second || (!before && !!after) || Number(second) <= Number(first) || inRun
  );
}

/** "b. peynir" is white cheese, unless the list has an "a." as well. */
function isLettered(lines: SourceLine[]): boolean {
  const letters = new Set(
    lines.map(({ text }) => DOTTED_LETTER.exec(text)?.[2]),
  );
  return (
    (letters.has('a') && letters.has('b')) ||
    (letters.has('A') && letters.has('B'))
  );
}

/** Drops blank lines, chat stamps and bullets, and reads each line's terms. */
export function cleanLines(sourceLines: SourceLine[]): Line[] {
  const isBlank = sourceLines.map(({ text }) => !text.trim());
  const written = sourceLines.filter((_, at) => !isBlank[at]).map(closeUp);
  const followsGap = [false, ...isBlank].filter((_, at) => !isBlank[at]);
  const hasMargin =
    written.filter(({ text }) => MARGIN.test(text)).length * 2 >
    written.filter(({ text }) => text.includes('|')).length;
  const stamps = stampsOf(written);
  const hasLetters = isLettered(written);
  const lines = written.map((line, at) => {
    const margin = hasMargin ? MARGIN.exec(line.text)?.[0] : undefined;
    const { text, doubts } = cutOut(line, (stamps[at] ?? margin)?.length ?? 0);
    // Blanked in place, so that the doubts still point at the same characters.
    const bare = isNumbered(written, at)
      ? text.replace(/(\d)( ?)-/, '$1)$2')
      : text.replace(BULLET, bullet => ' '.padStart(bullet.length, '\u00a0'));
    return lineOf(
      {
        text: hasLetters ? bare.replace(DOTTED_LETTER, '$1$2)') : bare,
        doubts,
      },
      { source: text, followsGap: followsGap[at] },
    );
  });
  return withRepliesAsRemarks(lines, stamps);
}
