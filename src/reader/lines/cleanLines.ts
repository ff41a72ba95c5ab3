import type { SourceLine } from '../../types/parsedList.type';
import { isMark } from '../words/terms';

import { cutOut, type Line, lineOf } from './line';

const STAMP = /[\d./, :]{4,24}(?:[ \u202f]?(?:[AP]M|Ö[ÖS]))?(?:, [\d./]{6,10})?/
  .source;
const DATED =
  /\d\d?[./]\d\d?[./]\d{2,4},? \d\d?:\d\d(?:[ \u202f]?(?:[AP]M|Ö[ÖS]))?/.source;

/** "[14.04.2025 09:12] Name:" and "14.04.2025 09:12 - Name:", as messaging apps copy them. */
const CHAT_PREFIX = new RegExp(
  `^\\W{0,3}?(?:\\[${STAMP}\\]|${DATED} -) ([^:]{1,40}):`,
  'i',
);

const BULLET =
  /^[ \u00a0]{0,12}(?:[*+>•·●▪–—-]{1,3}(?! ?\t)|[oe«»©®¢](?= {1,3}\d)|[a-h]\)|\(\d\d?\)(?= ))/i;
const DASHED_NUMBER = /^\s{0,12}(\d\d?)( ?)-( ?)(\d*)/;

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

/** Drops blank lines, rules, chat stamps and bullets, and reads each line's terms. */
export function cleanLines(sourceLines: SourceLine[]): Line[] {
  const written = sourceLines.filter(line => line.text.trim());
  let speaker = '';
  return written.flatMap((line, at) => {
    const chat = CHAT_PREFIX.exec(line.text);
    speaker = chat?.[1] ?? speaker;
    const { text, doubts } = cutOut(line, chat?.[0].length ?? 0);
    // Blanked in place, so that the doubts still point at the same characters.
    const bare = isNumbered(written, at)
      ? text.replace(/(\d)( ?)-/, '$1)$2')
      : text.replace(BULLET, bullet => ' '.padStart(bullet.length, '\u00a0'));
    const read = lineOf({ text: bare, doubts }, { source: text, speaker });
    return read.terms.every(isMark) ? [] : [read];
  });
}
