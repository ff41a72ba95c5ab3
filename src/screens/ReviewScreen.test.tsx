import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { bareStore, renderScreen } from '../../test/renderScreen';
import { readText } from '../reader/readList';
import { draftChanged, listOffered } from '../store/draft/draft.slice';

import ReviewScreen from './ReviewScreen';

async function openReview(text: string) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  const store = bareStore();
  store.dispatch(draftChanged(null));
  store.dispatch(
    listOffered({
      kind: 'reading',
      reading: readText(text),
      source: 'photo',
      pages: 2,
    }),
  );
  await renderScreen('Review', ReviewScreen, store);
  await screen.findByText('Daily limits');
}

const button = (name: string) => screen.getByRole('button', { name });
const press = (name: string) => act(async () => fireEvent.press(button(name)));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('an amount recounts its row until a count is typed, and a bad count says why Save is off', async () => {
  await openReview('Öğle 12:00\n2 yemek kaşığı makarna');
  expect(
    screen.getByText('1 meal and 1 item read from 2 pages.'),
  ).toBeOnTheScreen();
  await type('Amount', '5 yemek kaşığı');
  expect(screen.getByLabelText('Exchanges: makarna')).toHaveDisplayValue('2.5');

  await type('Exchanges: makarna', '1,2');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'A count must be from 0.5 to 30, in halves.',
  );
  expect(button('Save list')).toBeDisabled();

  await type('Exchanges: makarna', '1,5');
  await type('Amount', '6 yemek kaşığı');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('Bread 1.5')).toBeOnTheScreen();
  await press('Make it 3');
  expect(screen.getByText('Bread 3')).toBeOnTheScreen();
  expect(button('Save list')).toBeEnabled();
});

test('a mixed dish is one flag, settled by one tap', async () => {
  await openReview('Sabah 08:00\n1 porsiyon menemen');
  expect(screen.getAllByLabelText('Food')).toHaveLength(1);
  expect(screen.getByText('1 row needs a look')).toBeOnTheScreen();
  await press('Looks right');
  expect(screen.queryByText('1 row needs a look')).toBeNull();
});

test('an unknown food keeps Save off, but not the way from flag to flag', async () => {
  await openReview('Sabah 08:00\n1 yumurta\n5-10 adet zeytin\n2 adet zırvana');
  expect(button('Save list')).toBeDisabled();
  expect(button('Next flag')).toBeEnabled();
});

test('the totals above Save are what Today will allow', async () => {
  await openReview('Öğle 12:00\n4 ekmek\n2 et');
  await type('Bread: daily limit', '3');
  expect(screen.getByText(/^Meat\s2 · Bread\s3$/)).toBeOnTheScreen();
});

test('a time that no page gave asks for a look, until it is kept or typed', async () => {
  await openReview(
    'Sabah\n1 yumurta\nÖğle 12:00\n90 g tavuk\nAkşam\n1 küçük elma',
  );
  expect(screen.getByText('2 meal times need a look')).toBeOnTheScreen();
  expect(screen.getAllByText('Suggested time')).toHaveLength(2);
  await press('Keep 08:00');
  expect(button('Next flag')).toBeOnTheScreen();
  await type('Time: Akşam', '18:30');
  expect(screen.queryByText('Suggested time')).toBeNull();
  expect(screen.queryByText('Next flag')).toBeNull();
});
