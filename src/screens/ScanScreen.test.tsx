import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { fixedReader, pageFile } from '../../test/pages';
import { bareStore, renderScreen } from '../../test/renderScreen';
import { PageError } from '../reader/layout/failures';
import type { PageFile, Reading } from '../types/reading.type';

import ScanScreen from './ScanScreen';

const LETTER = pageFile('letter.jpg');

const reader = fixedReader({
  'letter.jpg': ['Randevunuzu unutmayın.'],
  'list.jpg': ['Öğle 12:00\n2 ince dilim ekmek'],
  'blurred.jpg': [new PageError('blurred')],
  'locked.pdf': new PageError('locked'),
});
const mockWithReading = jest.fn();

jest.mock('../hooks/useOpenReview', () => ({
  useOpenReview: () => ({ withReading: mockWithReading }),
}));

async function openScan(scan: () => Promise<PageFile[]>) {
  const discarded: PageFile[] = [];
  const reading: Reading = {
    reader,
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

test('names faults in order, and keeps the reading as faulty pages are removed', async () => {
  await openScan(async () =>
    ['list.jpg', 'blurred.jpg', 'locked.pdf'].map(name => pageFile(name)),
  );
  fireEvent.press(await screen.findByText('Read the list'));
  await screen.findByText(/^Page 2: It is too blurred.*File 3: It is locked/s);

  fireEvent.press(screen.getByLabelText('Remove: Page 2'));
  await screen.findByText(/^File 2: It is locked/);
  fireEvent.press(screen.getByLabelText('Remove: File 2'));
  expect(screen.queryByText('Not every page could be read')).toBeNull();

  const read = jest.spyOn(reader, 'read');
  await act(async () => fireEvent.press(screen.getByText('Read the list')));
  expect(mockWithReading).toHaveBeenCalledTimes(1);
  expect(read).not.toHaveBeenCalled();
});

test('drops the reading when a page that was read is removed', async () => {
  await openScan(async () =>
    ['list.jpg', 'blurred.jpg'].map(name => pageFile(name)),
  );
  fireEvent.press(await screen.findByText('Read the list'));
  await screen.findByText(/^Go on with/);
  fireEvent.press(screen.getByLabelText('Remove: Page 1'));
  expect(screen.queryByText(/^Go on with/)).toBeNull();
});
