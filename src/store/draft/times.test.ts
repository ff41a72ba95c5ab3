import fc from 'fast-check';

import { suggestTimes } from './times';

function suggest(...meals: string[]): string[] {
  return suggestTimes(
    meals.map(meal => {
      const [name = '', time = null] = meal.split('@');
      return { name, time, weekdays: null };
    }),
  );
}

test('snacks go between the meals around them', () => {
  expect(
    suggest(
      'KAHVALTI',
      'Ara öğün',
      'Öğle',
      'Ara Öğün',
      'Akşam',
      'Akşam ara öğünü',
    ),
  ).toEqual(['08:00', '10:30', '12:30', '16:00', '19:00', '21:30']);
});

test('a usual time gives way to the times that the list states', () => {
  expect(suggest('Breakfast@13:00', 'Lunch', 'Dinner@18:00')).toEqual([
    '13:00',
    '15:30',
    '18:00',
  ]);
});

test('each day of a weekly list starts again in the morning', () => {
  const meals = ([1, 2] as const).flatMap(day =>
    ['Sabah', 'Akşam'].map(name => ({ name, time: null, weekdays: [day] })),
  );
  expect(suggestTimes(meals)).toEqual(['08:00', '19:00', '08:00', '19:00']);
});

test('whatever the names, suggestions are valid times in the written order', () => {
  const name = fc.constantFrom(
    'Sabah',
    'Kuşluk',
    'Ara',
    'Öğle',
    'İkindi',
    'Akşam',
    'Gece',
  );
  fc.assert(
    fc.property(fc.array(name, { minLength: 1, maxLength: 12 }), names => {
      const times = suggest(...names);
      times.forEach(time => expect(time).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/));
      expect(times).toEqual([...new Set(times)].sort());
    }),
    { seed: 1 },
  );
});
