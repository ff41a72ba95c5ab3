// Prints the reader's result for each input, a line of JSON each: npm run read -- INPUT...
import { readFileSync } from 'node:fs';

import { readText } from '../src/reader/readList';

import { firstMenu } from './firstMenu';

async function main(inputs: string[]): Promise<void> {
  if (inputs.length === 0) throw new Error('Usage: npm run read -- INPUT...');
  inputs.forEach(input => {
    const reading = readText(readFileSync(input, 'utf8'));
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
