import { untouchedRecord } from '../../core/rules/row';
import type { RowRecord } from '../../core/schemas/day.schema';
import { ISTANBUL, istanbul, item, list, LIST_A, meal } from '../../test/lists';
import { createTranslator, speak } from '../i18n/translator';

import { countdownAt } from './countdown';
import { lockScreenMeal } from './wording';

const [BULGUR, YOGURT] = LIST_A.meals[1]!.items.map(entry =>
  untouchedRecord('A', entry),
);

function at(time: string, rows: RowRecord[] = [], dietList = LIST_A) {
  const days = [{ date: '2027-03-10', rows, picks: [] }];
  return countdownAt(
    { list: dietList, days, timeZone: ISTANBUL },
    istanbul(time),
  );
}

async function foodsOf(countdown: ReturnType<typeof at>) {
  const translator = createTranslator();
  await speak(translator, 'tr');
  return lockScreenMeal(countdown!, 'classic', {
    t: translator.t,
    language: 'tr',
  }).foods;
}

test.each([
  ['03-10 01:00', undefined],
  ['03-10 01:01', 'Sabah'],
  ['03-10 08:59', 'Sabah'],
  ['03-10 09:00', 'Öğle'],
  ['03-10 20:00', undefined],
])('at %s the countdown is for %s', (time, name) => {
  expect(at(time)?.meal.name).toBe(name);
});

test('it moves on once the whole meal is ticked', () => {
  const eaten = [BULGUR!, YOGURT!].map(record => ({ ...record, eaten: true }));
  expect(at('03-10 12:10', eaten.slice(1))?.meal.name).toBe('Öğle');
  expect(at('03-10 12:10', eaten)?.meal.name).toBe('İkindi');
});

test('it follows the weekday across midnight, both ways', () => {
  const week = list('W', [
    meal('wednesday', '23:40', [], { weekdays: [3] }),
    meal('thursday', '05:00', [], { weekdays: [4] }),
    meal('friday', '04:00', [], { weekdays: [5] }),
  ]);
  expect(at('03-11 00:10', [], week)).toMatchObject({ date: '2027-03-10' });
  expect(at('03-11 00:40', [], week)?.meal.id).toBe('thursday');
  expect(at('03-11 22:00', [], week)?.at).toBe(istanbul('03-12 04:00'));
});

test('the foods are those after a swap', async () => {
  const parts = [{ foodId: 'makarna', count: 1 }];
  const swapped = { ...BULGUR!, swap: { id: 's', parts, undone: false } };
  expect(await foodsOf(at('03-10 12:00', [swapped]))).toEqual([
    expect.stringMatching(/^Makarna.*: 2 yemek kaşığı/),
    'yoğurt: 1 su bardağı',
  ]);
});

test('a meal at the limits still fits a Live Activity', async () => {
  const items = Array.from({ length: 80 }, (_, index) =>
    item(`i${index}`, 'bread', 1, { name: 'ş'.repeat(500) }),
  );
  const foods = await foodsOf(
    at('03-10 12:00', [], list('L', [meal('m', '12:00', items)])),
  );
  expect(foods.at(-1)).toBe('ve 76 besin daha');
  expect(Buffer.byteLength(JSON.stringify(foods))).toBeLessThan(2000);
});
