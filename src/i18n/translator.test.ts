import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { texts } from './en';
import { texts as first } from './en/first';
import { createTranslator, loadAllTexts, speak } from './translator';

/** A file with all that it loads at once. */
function loadedWith(entry: string): string[] {
  const files = new Set([entry]);
  for (const file of files) {
    const imports = readFileSync(file, 'utf8').matchAll(/from '(\.[^']+)'/g);
    for (const [, path] of imports)
      ['.ts', '.tsx']
        .map(ending => join(dirname(file), path + ending))
        .filter(existsSync)
        .forEach(found => files.add(found));
  }
  return [...files];
}

test.each([
  'web/main.tsx',
  'src/screens/WelcomeScreen.tsx',
  'src/screens/TodayScreen.tsx',
  'src/navigation/ReminderWork.tsx',
  'src/platform/phone/whileAwake.ts',
])('%s needs only the first texts', entry => {
  const later = Object.keys(texts).filter(part => !(part in first));
  const key = new RegExp(`['\`](${later.join('|')})\\.[\\w.]*`, 'g');
  const files = loadedWith(entry);
  expect(files.length).toBeGreaterThan(10);
  expect(
    files.flatMap(file => readFileSync(file, 'utf8').match(key) ?? []),
  ).toEqual([]);
});

test('texts asked for during a change of language come in the new one', async () => {
  const translator = createTranslator();
  await speak(translator, 'en');
  expect(translator.exists('review.save')).toBe(false);
  await Promise.all([speak(translator, 'tr'), loadAllTexts(translator)]);
  expect(translator.t('review.save')).toBe('Listeyi kaydet');
});
