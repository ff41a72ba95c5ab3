import { readPages } from '../src/reader/layout/readPages';
import type { ListReader, PageFile } from '../src/types/reading.type';
import type { Box, RecognizedPage } from '../src/types/recognition.type';

const [COLUMN, ROW, TEXT] = [10, 30, 20];

/** What a recogniser would make of a page drawn in text, with ─, │ and ┼ for its rules. */
export function drawnPage(drawing: string): RecognizedPage {
  const rows = drawing.split('\n');
  const columns = Array.from(
    { length: Math.max(...rows.map(row => row.length)) },
    (_, x) => rows.map(row => row[x] ?? ' ').join(''),
  );
  const runs = (lines: string[], pattern: RegExp) =>
    lines.flatMap((line, at) =>
      [...line.matchAll(pattern)].map(({ 0: text, index }) => ({
        text,
        at,
        from: index,
        to: index + text.length,
      })),
    );
  const rule = (x: number, y: number, toX: number, toY: number): Box => ({
    left: (x + 0.5) * COLUMN,
    top: y * ROW + TEXT / 2,
    right: (toX + 0.5) * COLUMN + 1,
    bottom: toY * ROW + TEXT / 2 + 1,
  });
  return {
    width: 100 * COLUMN,
    height: rows.length * ROW,
    words: runs(rows, /[^\s─│┼]+/g).map(({ text, at, from, to }) => ({
      text,
      confidence: null,
      box: {
        left: from * COLUMN,
        top: at * ROW,
        right: to * COLUMN,
        bottom: at * ROW + TEXT,
      },
    })),
    rules: [
      ...runs(rows, /[─┼]{2,}/g).map(({ at, from, to }) =>
        rule(from, at, to - 1, at),
      ),
      ...runs(columns, /[│┼]{2,}/g).map(({ at, from, to }) =>
        rule(at, from, at, to - 1),
      ),
    ],
  };
}

export function pageFile(name: string, bytes = 1000): PageFile {
  return {
    uri: `file:///${name}`,
    name,
    kind: name.endsWith('.pdf') ? 'pdf' : 'image',
    bytes,
  };
}

/** A reader that finds a fixed text, or meets a fixed error, on each page of each named file. */
export function fixedReader(
  files: Record<string, (string | Error)[] | Error>,
): ListReader {
  const given = <T>(value: T | Error | undefined): T => {
    if (value === undefined || value instanceof Error) throw value;
    return value;
  };
  return {
    read: (picked, options) =>
      readPages(
        picked,
        async ({ name }) => {
          const pages = given(files[name]);
          return {
            pages: pages.length,
            recognize: async index => drawnPage(given(pages[index])),
          };
        },
        options,
      ),
  };
}
