import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { bundleFaults } from './bundle';
import { filesIn, read } from './files';
import { moduleFaults } from './modules';
import { resourceFaults } from './resources';
import { syntaxFaults } from './syntax';
import { xcodeFaults } from './xcode';

const copy = mkdtempSync(join(tmpdir(), 'denk-planted-'));
const generated = join(copy, 'generated');

beforeAll(() => {
  ['android', 'assets', 'ios']
    .flatMap(folder => filesIn(folder, /./))
    .forEach(path => cpSync(path, join(copy, path)));
  execFileSync('node_modules/.bin/react-native', [
    'codegen',
    `--outputPath=${generated}`,
  ]);
}, 120_000);
afterAll(() => rmSync(copy, { recursive: true }));

const modules = (root: string) => moduleFaults(root, generated);

test.each([
  ['Pages.swift', 'throws -> Int {', 'throws -> Int', syntaxFaults],
  ['MealCard.swift', '.lineLimit(1)', '.lineLimit(1', syntaxFaults],
  ['Pages.kt', 'val turn = Matrix()', 'val turn = = Matrix()', syntaxFaults],
  ['MainActivity.kt', 'Bundle?) {', 'Bundle? {', syntaxFaults],
  ['AndroidManifest.xml', '</activity>', '', syntaxFaults],
  ['Denk.entitlements', '</array>', '</dict>', syntaxFaults],
  ['InfoPlist.strings', '";', '"', syntaxFaults],
  ['project.pbxproj', /\w+ \/\* Pages.swift in Sources \*\/,/, '', xcodeFaults],
  [
    'project.pbxproj',
    /\w+ \/\* DenkCountdown.appex in .*\*\/,/,
    '',
    xcodeFaults,
  ],
  ['project.pbxproj', 'path = MealCard', 'path = Card', xcodeFaults],
  ['Info.plist', '.SceneDelegate', '.Scene', xcodeFaults],
  ['NotificationChannels.kt', 'channel_meals', 'meals', resourceFaults],
  ['PageReaderModule.kt', 'index: Double', 'index: Int', modules],
  ['PageReaderModule.mm', 'side:(double)', 'size:(double)', modules],
  ['MealActivity.swift', '@objc(endCard:', '@objc(end:', modules],
])('a fault planted in %s at %s is caught', (name, right, wrong, check) => {
  const path = filesIn(copy, new RegExp(`^${name}$`))[0]!;
  const text = read(path);
  expect(check(copy)).toEqual([]);
  writeFileSync(path, text.replace(right, wrong));
  const faults = check(copy);
  writeFileSync(path, text);
  expect(faults).not.toEqual([]);
});

test('a stand-in, and a call that phones lack, are caught in a bundle', () => {
  expect(
    bundleFaults('/denk', {
      sources: ['/denk/dev/fake.ts', '/denk/src/a.ts', '/denk/src/b.ts'],
      sourcesContent: ['', 'structuredClone(list)', 'list.sort()'],
    }),
  ).toEqual([
    'dev/fake.ts is in a release bundle',
    'src/a.ts uses structuredClone(, which a phone may lack',
  ]);
});
