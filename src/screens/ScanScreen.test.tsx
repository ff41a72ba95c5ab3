import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { fixedReader, pageFile } from '../../test/pages';
import { bareStore, renderScreen } from '../../test/renderScreen';
import type { PageFile, Reading } from '../types/reading.type';

import ScanScreen from './ScanScreen';

const LETTER = pageFile('letter.jpg');

async function openScan(scan: () => Promise<PageFile[]>) {
  const discarded: PageFile[] = [];
  const reading: Reading = {
    reader: fixedReader({ 'letter.jpg': ['Randevunuzu unutmayın.'] }),
    source: {
      scan,
      pickPhotos: scan,
      pickPdf: scan,
      discard: async files => void discarded.push(...files),
    },
    Host: () => <Text>Host</Text>,
  };
  await renderScreen('Scan', ScanScreen, bareStore(), {
    services: { reading },
    params: { from: 'camera' },
  });
  await screen.findByText('Host');
  return discarded;
}

test('keeps pages that hold no plan until the screen is left', async () => {
  const discarded = await openScan(async () => [LETTER]);
  fireEvent.press(await screen.findByText('Read the list'));
  await screen.findByText('No meal plan found');
  expect(discarded).toEqual([]);
  screen.unmount();
  expect(discarded).toEqual([LETTER]);
});

test('discards pages that a picker hands over after the screen was left', async () => {
  let answer = (_: PageFile[]) => {};
  const discarded = await openScan(
    () => new Promise(resolve => (answer = resolve)),
  );
  screen.unmount();
  await act(async () => answer([LETTER]));
  expect(discarded).toEqual([LETTER]);
});

test.each([20, 22])(
  'gives the notice at %d pages, and discards any past the limit',
  async length => {
    const picked = Array.from({ length }, (_, index) =>
      pageFile(`${index}.jpg`),
    );
    const discarded = await openScan(async () => picked);
    await screen.findByText('A list can have 20 pages at most');
    expect(discarded).toEqual(picked.slice(20));
  },
);

test('offers photos when the scanner cannot open', async () => {
  await openScan(() => Promise.reject(new Error('No camera')));
  await screen.findByText(/The camera could not be opened/);
  expect(screen.getByText('Pick photos')).toBeTruthy();
});
