import type { SourceLine } from '../../types/parsedList.type';
import { only } from '../words/terms';

import { cutOut, type Line, lineOf } from './line';

const STAMP = /[\d./, :]{4,24}(?: ?(?:[AP]M|Ö[ÖS]))?(?:, [\d./]{6,10})?/.source;
const DATED = /\d\d?[./]\d\d?[./]\d{2,4},? \d\d?:\d\d(?: ?(?:[AP]M|Ö[ÖS]))?/
  .source;

/** "[14.04.2025 09:12] Name:" and "14.04.2025 09:12 - Name:", as messaging apps copy them. */
const CHAT_PREFIX = new RegExp(
  `^\\W{0,3}?(?:\\[${STAMP}\\]|${DATED} -) ([^:]{1,40}):`,
  'i',
);

/** "Name, [14.04.2025 09:12]", on a line of its own. */
const CHAT_TITLE = new RegExp(`^([^[]{1,40}), \\[${STAMP}\\]`, 'i');

/** A chat copied without its stamps. Once, such a label is only a field of the header. */
const SPEAKER =
  /^ ?(d[iİı]yet[iİı]syen[^:]{0,30}|dyt[^:]{0,30}|hocam?|ben|d[iİ]et[iİ]t[iİ]an|me):/i;

/** The edge of the facing page, caught in a photograph. */
const MARGIN = /^[^\d|\t]{0,2} {0,3}\|(?=[^|]*$)/;
const BULLET =
  /^[ \u00a0]{0,12}(?:[*+>•·●▪–—-]{1,3}(?! ?\t| *$)|[oevy«»©®¢](?= {1,3}\d)|\(\d\d?\)(?= ))/i;
const DASHED_NUMBER = /^\s{0,12}(\d\d?)( ?)-( ?)(\d*)/;

/** "S A B A H", "12 : 30" and "1 , 5". */
const SPACED_OUT =
  /(?<![\p{L}\d])(?:(?:\p{L} ){2,12}\p{L}|\d ?\d ?: ?[0-5] ?[05]|\d ?: ?[03]0|[012]\d ?\. ?[03]0(?! ?(?:g|ml))|\d ?, 5(?= (?:su|dilim|kase)))(?![\p{L}\d])|(?<![\d.,])\d , 5(?= )/giu;

function closeUp(line: SourceLine): SourceLine {
  const text = line.text
    .replace(/[\u00a0\u2000-\u200a\u202f\ufeff]/g, ' ')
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

/** In a chat, whoever names the most foods sent the list. */
function authorOf(said: { line: Line; speaker: string }[]): string {
  const foods = new Map<string, number>();
  for (const { line, speaker } of said.filter(({ speaker: by }) => by))
    foods.set(
      speaker,
      (foods.get(speaker) ?? 0) + only(line.terms, 'food').length,
    );
  return [...foods].sort(([, a], [, b]) => b - a)[0]?.[0] ?? '';
}

/** Drops blank lines, chat stamps and bullets, and reads each line's terms. */
export function cleanLines(sourceLines: SourceLine[]): Line[] {
  const written = sourceLines.filter(line => line.text.trim()).map(closeUp);
  const hasMargin =
    written.filter(({ text }) => MARGIN.test(text)).length * 2 >
    written.filter(({ text }) => text.includes('|')).length;
  const isDialogue =
    written.filter(({ text }) => SPEAKER.test(text)).length > 2;
  let speaker = '';
  const said = written.map((line, at) => {
    const chat =
      CHAT_PREFIX.exec(line.text) ??
      CHAT_TITLE.exec(line.text) ??
      (isDialogue ? SPEAKER.exec(line.text) : null);
    speaker = chat?.[1] ?? speaker;
    const { text, doubts } = cutOut(
      line,
      (chat ?? (hasMargin ? MARGIN.exec(line.text) : null))?.[0].length ?? 0,
    );
    // Blanked in place, so that the doubts still point at the same characters.
    const bare = isNumbered(written, at)
      ? text.replace(/(\d)( ?)-/, '$1)$2')
      : text.replace(BULLET, bullet => ' '.padStart(bullet.length, '\u00a0'));
    const read = lineOf({ text: bare, doubts }, { source: text });
    return { line: read, speaker };
  });
  const author = authorOf(said);
  return said.map(({ line, speaker: by }) =>
    by === '' || by === author ? line : { ...line, isRemark: true },
  );
}
