import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { EMPTY_COPY } from '../../core/rules/copy';
import type { Intent } from '../../core/schemas/edit.schema';
import { save, swap, tick } from '../../test/intents';
import { istanbul, item, list, LIST_A, MANUAL, meal } from '../../test/lists';
import { FULL_LIST } from '../../test/menus';
import { bareStore, renderScreen } from '../../test/renderScreen';
import { replyReceived, selectQueue } from '../store/copy.slice';
import { submitEdit } from '../store/edit.thunks';

import TodayScreen from './TodayScreen';

async function openToday(intents: Intent[], time = '03-10 07:00') {
  const store = bareStore(istanbul(time));
  intents.forEach(intent =>
    expect(store.dispatch(submitEdit(intent))).toBeNull(),
  );
  await renderScreen('Today', TodayScreen, store);
  await screen.findByText('Daily exchanges');
  return store;
}

const row = (name: string) => screen.queryByRole('checkbox', { name });
const button = (name: string | RegExp) =>
  screen.queryByRole('button', { name });
const press = (target: ReturnType<typeof row>) =>
  act(async () => fireEvent.press(target!));

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});

test('a dish is one tick and one edit, and a screen reader hears both its boxes', async () => {
  const store = await openToday([save(FULL_LIST)]);
  await press(row('mantı'));

  expect(selectQueue(store.getState()).slice(1)).toMatchObject([
    { edit: { rows: [{ itemId: 'mantiMeat' }, { itemId: 'mantiBread' }] } },
  ]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'mantı ticked. Meat: 1 of 2. Bread: 2 of 4.',
  );
});

test('a whole meal counts but for its second starred fruit, which is named', async () => {
  await openToday([save(FULL_LIST)]);
  await press(button('Tick the whole meal: Night'));
  expect(row('muz')).toBeChecked();
  expect(row('üzüm')).not.toBeChecked();
  expect(screen.getByText('Not counted: üzüm')).toBeOnTheScreen();
  expect(button('Choose another fruit')).toBeOnTheScreen();

  await press(row('muz'));
  expect(screen.queryByText('Not counted: üzüm')).toBeNull();
});

test('rows show their notes, their flags, and an example where no food is named', async () => {
  await openToday([save(FULL_LIST)]);
  expect(row('yumurta')).toHaveTextContent(/Haşlanmış olacak/);
  expect(screen.getByText('Domates, salatalık serbest')).toBeOnTheScreen();
  expect(row('Wholemeal bread')).toHaveTextContent(/Bread ×2 · 2\sthin/);
  expect(button('Choose a food: Bread')).toBeOnTheScreen();
  expect(button('Correct zeytin')).toBeOnTheScreen();
  expect(button('Edit the list')).toBeNull();
});

test('a finished meal opens folded, but not over an Undo, nor under the hand that finished it', async () => {
  await openToday([
    save(LIST_A),
    swap(LIST_A, 'elma', { portakal: 1 }),
    ...['ekmek', 'peynir', 'elma'].map(id => tick(LIST_A, id)),
  ]);
  expect(row('beyaz peynir')).toBeNull();
  expect(button('Undo the swap to Orange')).toBeOnTheScreen();

  await press(row('armut'));
  expect(row('armut')).toBeChecked();
  await press(button('Show Sabah'));
  expect(row('beyaz peynir')).toBeChecked();
});

test('the countdown moves on once its meal is eaten', async () => {
  await openToday([save(LIST_A)], '03-10 11:35');
  expect(screen.getByText('in 25 min')).toBeOnTheScreen();
  await press(button('Tick the whole meal: Öğle'));
  expect(screen.getByText('in 4 h 25 min')).toBeOnTheScreen();
});

test('a countdown that runs past midnight shows on Tomorrow’s box', async () => {
  const early = meal('Sahur', '04:30', [item('ekmek', 'bread', 1)]);
  await openToday([save(list('early', [early]))], '03-10 22:00');
  expect(screen.getByRole('radio', { name: /^Tomorrow/ })).toHaveTextContent(
    /Next meal: in 6 h 30 min/,
  );
});

test('a very long menu opens one meal, a page at a time', async () => {
  const rows = (prefix: string) =>
    Array.from({ length: 40 }, (_, index) =>
      item(`${prefix}${index}`, 'fat', 1),
    );
  const meals = [
    meal('Early', '08:00', rows('a')),
    meal('Late', '19:00', rows('b')),
  ];
  await openToday([save(list('long', meals, MANUAL))], '03-10 18:00');
  expect(screen.getAllByRole('checkbox')).toHaveLength(25);
  expect(row('a0')).toBeNull();

  await press(button(/^Show more/));
  expect(row('b39')).toBeOnTheScreen();
  expect(button('Edit the list')).toBeOnTheScreen();
});

test('a refused list is told until dismissed, and can be opened again', async () => {
  const store = await openToday([save(LIST_A), save(FULL_LIST, 'A')]);
  const editId = selectQueue(store.getState())[1]!.edit.id;
  const verdicts = [{ editId, refusal: { reason: 'listReplaced' } as const }];
  await act(async () =>
    store.dispatch(replyReceived({ verdicts, changes: EMPTY_COPY })),
  );

  // In its notice, and in a toast.
  expect(
    screen.getAllByText(
      'The list you saved on Wednesday 10 March is not in use',
    ),
  ).toHaveLength(2);
  expect(
    screen.getByText('The list was replaced in the meantime.'),
  ).toBeOnTheScreen();
  expect(button('Open that list again')).toBeOnTheScreen();
  await press(button('Got it'));
  expect(button('Open that list again')).toBeNull();
});

test('what was eaten from the previous list keeps that list’s portion size', async () => {
  await openToday([
    save(LIST_A),
    swap(LIST_A, 'elma', { muz: 1 }),
    tick(LIST_A, 'elma'),
    save(
      list(
        'B',
        [
          meal('Lunch', '12:00', [
            item('kivi', 'fruit', 1, { amountText: '2' }),
          ]),
        ],
        {
          portionSize: 'current',
        },
      ),
    ),
  ]);
  expect(row('Banana')).toHaveTextContent(/\b50 g/);
  expect(row('kivi')).toHaveTextContent(/Fruit ×1 · 2 kivi/);
});

test('a swapped row keeps its count through a correction, and says what the list gives now', async () => {
  const corrected = list('B', [
    meal('sabah', '08:00', [
      item('ekmek', 'bread', 1, { amountText: '1 dilim' }),
    ]),
  ]);
  await openToday([
    save(LIST_A),
    swap(LIST_A, 'ekmek', { makarna: 2 }),
    save(corrected, 'A'),
  ]);
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Bread ×2/);
  expect(
    screen.getByText(/changed to: ekmek · Bread ×1 · 1 dilim/),
  ).toBeOnTheScreen();

  await press(button(/^Undo the swap/));
  expect(row('ekmek')).toHaveTextContent(/Bread ×1 · 1 dilim/);
  expect(screen.queryByText(/changed to/)).toBeNull();
});

test('the day before the first list shows no allowance', async () => {
  await openToday([save(LIST_A)]);
  await press(screen.getByRole('radio', { name: /^Yesterday/ }));
  expect(screen.getByText('There is no list for this day')).toBeOnTheScreen();
  expect(screen.queryByText('Daily exchanges')).toBeNull();
});
