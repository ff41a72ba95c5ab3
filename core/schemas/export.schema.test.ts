import { readFileSync } from 'node:fs';

import { LIMITS } from '../limits';

import { openExport } from './export.schema';

const FROZEN = readFileSync('test/fixtures/formats/export-v1.json', 'utf8');
const open = (text: string) =>
  openExport({ bytes: text.length, text: async () => text });

test('an export of the first version opens whole, with or without a byte order mark', async () => {
  const whole = { problem: null, content: JSON.parse(FROZEN) };
  expect(await open(FROZEN)).toEqual(whole);
  expect(await open(`\ufeff${FROZEN}`)).toEqual(whole);
});

test.each([
  ['notJson', ''],
  ['notJson', FROZEN.slice(0, 500)],
  ['notDenk', 'null'],
  ['notDenk', '{"version": 1}'],
  ['laterVersion', '{"app": "denk", "version": 2}'],
  ['damaged', FROZEN.replace('"count": 2', '"count": -2')],
])('a bad file is named as %s', async (problem, text) => {
  expect(await open(text)).toEqual({ problem });
});

test('a file past the limit is refused unread', async () => {
  const text = jest.fn();
  expect(await openExport({ bytes: LIMITS.fileBytes + 1, text })).toEqual({
    problem: 'tooLarge',
  });
  expect(text).not.toHaveBeenCalled();
});
