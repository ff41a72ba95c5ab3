import type { SourceLine } from '../../types/parsedList.type';
import { flatMapped } from '../runs';

import { withoutBullets } from './bullets';
import { stampsOf } from './chat';
import { decoded } from './decoding';
import { withBlanksFilled } from './forms';
import { cutOut, type Line, lineOf } from './line';
import { withLettersClosedUp } from './looseLetters';
import { withNumberingSettled } from './numbering';
import { withRepliesAsRemarks } from './replies';
import { withTallCellsSplit } from './tallCells';
import { closeUp, inPlace } from './typography';

/** The edge of the facing page, caught in a photograph. */
const MARGIN = /^[^\d|\t]{0,2} {0,3}\|(?=[^|]*$)/;
const BAR_FOR_ONE =
  /(?:(?<=^(?:[•*+e-] )?)\|(?= ?\p{Ll}{2}| \p{Lu}\p{Ll}\D*$)|(?<=[,+:] |\.\. )\|(?= ?\p{L}{2}|$))(?!.*\|)/u;
const QUOTING = /^(?:> ?){1,8}/;

/** A page's number or address, and the buttons under a message. */
const FURNITURE =
  /^\s*(?:(?:sayfa|page|s\.) ?:? ?\d\d?(?: ?(?:\/|of) ?\d\d?)?|[-–—] ?\d\d? ?[-–—]|o|(?:https?:\/\/|www\.)\S+(?:\s+\d\d?\/\d\d?)?|(?:(?:beğen|yanıtla|paylaş|[iİ]letildi|görüldü|reklam|like|reply|share|forwarded|seen|advertisement)[\s·•|]*){1,4})\s*$/i;
const CONTACTS =
  /^[^\p{L}]*[a-z][\w.@-]*\.(?:com|net|org)(?:\.tr)?[^\p{L}]*$/iu;
/** The part of a long text message, its sender's code, and a clause's number. */
const MESSAGE_PART =
  /^\(\d\/\d\)(?= \p{Lu})| B\d{3}$|^(?:Madde|MADDE|madde) \d\d? ?[-–:.)]/gu;

/** An indent that every line has says nothing. */
function withoutIndent(lines: SourceLine[]): SourceLine[] {
  const indent = lines.reduce((least, { text }) => {
    const start = text.search(/\S/);
    return start < 0 ? least : Math.min(least, start);
  }, Infinity);
  return indent > 0 ? lines.map(line => cutOut(line, indent)) : lines;
}

/** Cuts off a sign that runs down the left of the list. */
function withoutMargins(lines: SourceLine[]): SourceLine[] {
  const hasMargin =
    lines.filter(({ text }) => MARGIN.test(text)).length * 2 >
    lines.filter(({ text }) => text.includes('|')).length;
  return lines.map(line => {
    const [margin] =
      QUOTING.exec(line.text) ??
      (hasMargin ? MARGIN.exec(line.text) : null) ??
      [];
    return margin ? cutOut(line, margin.length) : line;
  });
}

/** In a list with no ruled table, a bar where an amount should start is a misread 1. */
function withBarsAsOnes(lines: SourceLine[]): SourceLine[] {
  const barred = lines.filter(({ text }) => text.includes('|'));
  if (barred.length * 3 > lines.length) return lines;
  return lines.map(line => {
    const start = line.text.search(BAR_FOR_ONE);
    return start < 0 || line.text.indexOf('|') < start
      ? line
      : {
          text: line.text.replace('|', '1'),
          doubts: [...line.doubts, { start, end: start + 1 }],
        };
  });
}

/** Drops blank lines, chat stamps, page numbers and bullets, and reads each line's terms. */
export function cleanLines(sourceLines: SourceLine[]): Line[] {
  const closed = withTallCellsSplit(flatMapped(sourceLines, decoded)).map(
    closeUp,
  );
  const all = withoutMargins(withBarsAsOnes(withoutIndent(closed))).filter(
    ({ text }) =>
      text.length > 200 || !(FURNITURE.test(text) || CONTACTS.test(text)),
  );
  const isBlank = all.map(({ text }) => !text.trim());
  const written = all.filter((_, at) => !isBlank[at]);
  const followsGap = [false, ...isBlank].filter((_, at) => !isBlank[at]);
  const stamps = stampsOf(written.map(({ text }) => text));
  const said = written.map((line, at) =>
    cutOut(line, stamps[at]?.from ?? 0, stamps[at]?.to),
  );
  const bare = withoutBullets(
    withNumberingSettled(
      withLettersClosedUp(
        said.map(({ text }) =>
          withBlanksFilled(text.replace(MESSAGE_PART, inPlace())),
        ),
      ),
    ),
  );
  const lines = said.map(({ text, doubts }, at) =>
    lineOf(
      { text: bare[at] ?? text, doubts },
      { source: text, followsGap: followsGap[at] },
    ),
  );
  return withRepliesAsRemarks(lines, stamps);
}
