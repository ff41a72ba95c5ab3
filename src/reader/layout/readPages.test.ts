import { expect, test } from '@jest/globals';

import { LIMITS } from '../../../core/limits';
import { fixedReader, pageFile } from '../../../test/pages';
import type { ReadProgress } from '../../types/reading.type';

import { ModelMissingError, PageError } from './failures';

const BREAKFAST = 'Sabah 08:00\n2 ince dilim ekmek';
const LUNCH = 'Öğle 12:30\n90 g tavuk';
const reader = fixedReader({
  'a.jpg': [BREAKFAST],
  'b.pdf': ['', LUNCH, new Error('bad stream')],
  'locked.pdf': new PageError('locked'),
  'long.pdf': Array(LIMITS.pages).fill(LUNCH),
  'offline.jpg': [new ModelMissingError()],
});

function watched() {
  const control = new AbortController();
  const seen: ReadProgress[] = [];
  return {
    control,
    seen,
    signal: control.signal,
    onProgress: (progress: ReadProgress) => void seen.push(progress),
  };
}

test('names each page that cannot be read, and keeps the others', async () => {
  const files = [
    ...['a.jpg', 'locked.pdf', 'long.pdf', 'b.pdf'].map(name => pageFile(name)),
    pageFile('huge.jpg', LIMITS.fileBytes + 1),
  ];
  const options = watched();
  expect(await reader.read(files, options)).toMatchObject({
    pages: 2,
    list: { meals: [{ time: '08:00' }, { time: '12:30' }] },
    problems: [
      { file: { name: 'locked.pdf' }, pdfPage: null, fault: 'locked' },
      { file: { name: 'long.pdf' }, pdfPage: null, fault: 'tooManyPages' },
      { file: { name: 'huge.jpg' }, pdfPage: null, fault: 'tooManyBytes' },
      { file: { name: 'b.pdf' }, pdfPage: 1, fault: 'blank' },
      { file: { name: 'b.pdf' }, pdfPage: 3, fault: 'corrupt' },
    ],
  });
  expect(options.seen).toEqual(
    [1, 2, 3, 4].map(page => ({ stage: 'reading', page, pages: 4 })),
  );
});

test('gives ModelMissing when the recogniser cannot be fetched', async () => {
  expect(await reader.read([pageFile('offline.jpg')], watched())).toEqual({
    kind: 'ModelMissing',
  });
});

test('starts no further page once cancelled', async () => {
  const { control, seen, signal } = watched();
  const reading = reader.read([pageFile('a.jpg'), pageFile('b.pdf')], {
    signal,
    onProgress(progress) {
      seen.push(progress);
      control.abort();
    },
  });
  await expect(reading).rejects.toThrow('cancelled');
  expect(seen).toHaveLength(1);
});
