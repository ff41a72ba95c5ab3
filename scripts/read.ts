// Prints the reader's result for each input, a line of JSON each: npm run read -- INPUT...
// An input is a text file, a photo, a PDF, or a folder of page-N.jpg.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { readText } from '../src/reader/readList';
import type { ParsedList } from '../src/types/parsedList.type';

import { firstMenu } from './firstMenu';

const PAGE = /\.(jpe?g|png|webp|pdf)$/i;

/** Null for a text file. */
function pagesOf(input: string): string[] | null {
  if (!statSync(input).isDirectory()) return PAGE.test(input) ? [input] : null;
  return readdirSync(input)
    .filter(name => PAGE.test(name))
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .map(name => join(input, name));
}

async function recognise(documents: string[][]): Promise<ParsedList[]> {
  if (documents.length === 0) return [];
  const { readPhotos } = await import('./readPhotos');
  return readPhotos(documents);
}

async function main(inputs: string[]): Promise<void> {
  if (inputs.length === 0) throw new Error('Usage: npm run read -- INPUT...');
  const pages = inputs.map(pagesOf);
  const recognised = await recognise(pages.filter(files => files !== null));
  inputs.forEach((input, at) => {
    const reading = pages[at]
      ? recognised.shift()
      : readText(readFileSync(input, 'utf8'));
    if (!reading) throw new Error(`${input} gave no reading`);
    const dayLimits =
      Object.keys(reading.dayLimits).length > 0 ? reading.dayLimits : null;
    console.log(
      JSON.stringify({ meals: firstMenu(reading), dayLimits, reading }),
    );
  });
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
