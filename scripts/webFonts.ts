// Cuts the bundled fonts down to the letters of Turkish and English, for the web.
import { readdir, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const LATIN_1 = String.fromCharCode(
  ...Array.from({ length: 0xe0 }, (_, index) => 0x20 + index),
);
const CHARACTERS = `${LATIN_1}ĞğİıŞş–—‘’“”•…−⅓⅔⅛≈`;

async function main(): Promise<void> {
  for (const name of await readdir('assets/fonts')) {
    const subset = await subsetFont(
      await readFile(`assets/fonts/${name}`),
      CHARACTERS,
      {
        targetFormat: 'woff2',
        noLayoutClosure: true,
      },
    );
    await writeFile(`web/fonts/${name.replace('.ttf', '.woff2')}`, subset);
  }
}

main();
