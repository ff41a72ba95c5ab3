import type { SourceLine } from '../../types/parsedList.type';
import type { RecognizedPage, Word } from '../../types/recognition.type';

import { withBlankLines } from './blankLines';
import { flowLines, type Setting } from './flow';
import {
  areLevel,
  boundsOf,
  centreY,
  heightOf,
  isUpright,
  quantile,
} from './geometry';
import { levelled } from './level';
import { partedAtMargins } from './margins';
import { withMarkersSettled } from './markers';
import { withTimesBorneOut } from './order';
import { type Block, rejoined } from './pageBreaks';
import { findPhrases, type Phrase } from './phrases';
import { findRuledTables, type RuledTable } from './ruled';
import { type Line, toSourceLine } from './sourceLine';
import { tableLines } from './table';

// Word processors draw bullets from the private use area.
const BULLET = /^[.•·●○◦▪■□☐✓✔➢►\uE000-\uF8FF]$/;

type Sheet = { head: Line[]; blocks: Block[]; after: Line[] };

/** The words of some pages as lines in reading order. */
export function layOut(...pages: RecognizedPage[]): SourceLine[] {
  let loose: Line[] = [];
  const blocks = pages.map(sheetOf).flatMap(sheet => {
    loose.push(...sheet.head);
    const own = sheet.blocks.map(block => ({
      ...block,
      before: [...loose.splice(0), ...block.before],
    }));
    loose = [...loose, ...sheet.after];
    return own;
  });
  return withTimesBorneOut([
    ...rejoined(blocks).flatMap(({ before, table }) => [
      ...before,
      ...tableLines(table),
    ]),
    ...loose,
  ]).map(toSourceLine);
}

function sheetOf(page: RecognizedPage): Sheet {
  const { width, words, rules = [] } = page;
  const printed = words.filter(
    word =>
      word.text.trim() && (!BULLET.test(word.text) || partsFoods(word, words)),
  );
  const textHeight = Math.max(
    1,
    quantile(
      printed.map(({ box }) => heightOf(box)),
      0.7,
    ),
  );
  // A recogniser that looks for rules has already levelled the page.
  const level = page.rules ? printed : levelled(printed, textHeight);
  const uprights = rules.filter(isUpright);
  const phrases = withMarkersSettled(
    findPhrases(level, uprights, textHeight),
    uprights,
    textHeight,
  );
  const { left, right } = boundsOf(phrases);
  const tables = findRuledTables(phrases, rules, textHeight);
  return aroundTables(phrases, tables, {
    textHeight,
    margin: Math.max(right, width - left),
    rules: rules.filter(rule => !isUpright(rule)),
  });
}

/** Within a line, a dot stands for a comma. */
function partsFoods({ text, box }: Word, words: Word[]): boolean {
  return (
    /[•·]/.test(text) &&
    words.some(
      other =>
        other.box.left < box.left &&
        areLevel(other.box, box) &&
        box.left - other.box.right <= heightOf(other.box) / 2,
    )
  );
}

function aroundTables(
  phrases: Phrase[],
  tables: RuledTable[],
  setting: Setting,
): Sheet {
  const framed = new Set(tables.flatMap(table => table.phrases));
  const isLoose = (phrase: Phrase): boolean => !framed.has(phrase);
  // Small print in the margins reads badly, and is no food to ask about.
  const asPrinted = (rows: Phrase[][]): Line[] =>
    rows
      .flat()
      .filter(isLoose)
      .map(({ words }) => [words.map(word => ({ ...word, confidence: null }))]);
  const { head, body, foot } = partedAtMargins(phrases, setting.textHeight);
  const flow = (part: Phrase[], followsTable: boolean): Line[] => [
    ...(followsTable && part.length > 0 ? [[]] : []),
    ...withBlankLines(flowLines(part, setting), setting.textHeight),
  ];
  let loose = body.filter(isLoose);
  const blocks = tables.map(({ box, table }, index) => {
    const before = loose.filter(
      phrase =>
        centreY(phrase.box) <
        (phrase.box.right < box.left ? box.bottom : box.top),
    );
    loose = loose.filter(phrase => !before.includes(phrase));
    return {
      before: flow(before, index > 0),
      table,
      opensPage: index === 0,
    };
  });
  return {
    head: asPrinted(head),
    blocks,
    after: [...flow(loose, tables.length > 0), ...asPrinted(foot)],
  };
}
