import fc from 'fast-check';

import { WEEKDAYS } from '../../core/helpers/calendar.helper';
import type { Day } from '../../core/schemas/day.schema';
import type { Meal } from '../../core/schemas/list.schema';
import { ISTANBUL, istanbul, item, list, meal } from '../../test/lists';
import { createTranslator, speak } from '../i18n/translator';
import type { Reminder } from '../types/reminders.type';

import { planReminders } from './reminderPlan';
import { sittingsAround } from './sittings';
import type { Source } from './slotReminders';
import { firesAt } from './timing';
import { exchangesOf, type Voice } from './wording';

const DAY = 24 * 60 * 60 * 1000;
const NOW = istanbul('03-10 07:00');

const translator = createTranslator();
const voice: Voice = { t: translator.t, language: 'en' };
beforeAll(() => speak(translator, 'en'));

function own(meals: Meal[], days: Day[] = []): Source {
  const reminded = meals.map(entry => ({ ...entry, notify: true }));
  return { list: list('L', reminded), days, timeZone: ISTANBUL, follow: null };
}

function plan(sources: Source[], limit = 64, now = NOW) {
  return planReminders(sources, limit, { now, deviceZone: ISTANBUL, voice });
}

/** What an iPhone would show: a repeat starts at its next match, whatever its date. */
function firings(reminders: Reminder[], days: number, now = NOW) {
  return reminders
    .flatMap(reminder => {
      const { repeat, body } = reminder.meal;
      const step = (repeat === 'daily' ? 1 : 7) * DAY;
      const shifts =
        repeat === 'never' ? [0] : [...Array(days + 9).keys()].map(n => n - 8);
      return shifts.map(n => ({ at: firesAt(reminder) + n * step, body }));
    })
    .filter(({ at }) => at > now && at <= now + days * DAY)
    .sort((a, b) => a.at - b.at);
}

function pearOrMilk(id: string, time: string, rest: Partial<Meal> = {}) {
  const choiceId = `${id}-choice`;
  return meal(
    id,
    time,
    [
      item(`${id}-pear`, 'fruit', 1, { choiceId }),
      item(`${id}-milk`, 'milk', 1, { choiceId, option: 1 }),
    ],
    rest,
  );
}

function pickMilk(date: string, mealIds: string[]): Day {
  const picks = mealIds.map(id => ({ choiceId: `${id}-choice`, option: 1 }));
  return { date, rows: [], picks };
}

function weekly(times: string[], count = (day: number) => day): Meal[] {
  return times.flatMap((time, slot) =>
    WEEKDAYS.map(day =>
      meal(
        `${slot}-${day}`,
        time,
        [item(`i${slot}-${day}`, 'bread', count(day))],
        {
          name: 'Öğün',
          weekdays: [day],
        },
      ),
    ),
  );
}

test('a meal at 00:10 with an offset of 30 is reminded of at 23:40 the evening before', () => {
  const night = meal('gece', '00:10', [item('süt', 'milk', 0.5)], {
    offsetMin: 30,
  });
  expect(firings(plan([own([night])]).reminders, 2)).toEqual([
    { at: istanbul('03-10 23:40'), body: 'Milk ×0.5' },
    { at: istanbul('03-11 23:40'), body: 'Milk ×0.5' },
  ]);
});

test.each([
  ['03-10 07:00', ['03-10 23:40', '03-17 23:40']],
  ['03-10 23:50', ['03-17 23:40', '03-24 23:40']],
])(
  'planned at %s, Thursday’s 00:10 meal is reminded of on Wednesdays',
  (start, times) => {
    const now = istanbul(start);
    const night = pearOrMilk('gece', '00:10', { offsetMin: 30, weekdays: [4] });
    const { reminders } = plan([own([night])], 64, now);
    expect(firings(reminders, 14, now).map(({ at }) => at)).toEqual(
      times.map(istanbul),
    );
  },
);

test('a pick changes its own date’s reminder, and no other for eight weeks unopened', () => {
  const source = own(
    [pearOrMilk('ara', '16:00')],
    [pickMilk('2027-03-11', ['ara'])],
  );
  const bodies = firings(plan([source]).reminders, 60).map(({ body }) => body);
  expect(bodies).toEqual([
    'Fruit ×1',
    'Milk ×1',
    ...Array(58).fill('Fruit ×1'),
  ]);
});

test('with no room for a dated reminder, the repeat names no exchanges rather than wrong ones', () => {
  const source = own(
    [pearOrMilk('ara', '16:00')],
    [pickMilk('2027-03-10', ['ara'])],
  );
  expect(plan([source], 3).reminders).toMatchObject([
    { meal: { repeat: 'daily', body: 'Open Denk to see this meal.' } },
  ]);
});

test('seven menus with the same exchanges need one reminder', () => {
  expect(plan([own(weekly(['12:00'], () => 2))]).reminders).toHaveLength(1);
});

test('past the limit, one’s own meals come first and the rest are named', () => {
  const times = ['08:00', '10:00', '12:00', '16:00', '19:00', '22:00'];
  const followed = {
    ...own(weekly(times)),
    follow: { id: 'f', ownerName: 'Annem' },
  };
  const { reminders, leftOff } = plan([own(weekly(times)), followed]);
  expect(reminders.filter(entry => !entry.meal.followId)).toHaveLength(42);
  expect(reminders).toHaveLength(63);
  expect(leftOff).toEqual(times.slice(3).map(time => `Annem · Öğün ${time}`));
});

test('whatever the list, each meal of the next fortnight gets one reminder, never a wrong one', () => {
  const anyMeal = fc.record({
    hour: fc.integer({ min: 0, max: 23 }),
    offsetMin: fc.constantFrom(0, 15, 30),
    weekdays: fc.option(fc.subarray([...WEEKDAYS], { minLength: 1 })),
    pickedOn: fc.subarray(['2027-03-10', '2027-03-11']),
  });
  const anyMeals = fc.uniqueArray(anyMeal, {
    selector: entry => entry.hour,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      anyMeals,
      fc.nat(1439),
      fc.constantFrom(46, 64),
      (meals, minute, limit) => {
        const now = istanbul('03-10 00:00') + minute * 60_000;
        const source = own(
          meals.map(({ hour, offsetMin, weekdays }) =>
            pearOrMilk(`m${hour}`, `${String(hour).padStart(2, '0')}:10`, {
              offsetMin,
              weekdays,
            }),
          ),
          ['2027-03-10', '2027-03-11'].map(date =>
            pickMilk(
              date,
              meals.flatMap(({ hour, pickedOn }) =>
                pickedOn.includes(date) ? `m${hour}` : [],
              ),
            ),
          ),
        );
        const { reminders } = plan([source], limit, now);
        const expected = sittingsAround(source, now, [0, 15])
          .map(sitting => ({
            at: sitting.at - sitting.meal.offsetMin * 60_000,
            body: expect.stringMatching(
              `^(${exchangesOf(sitting.rows, voice)}$|Open Denk)`,
            ),
          }))
          .filter(({ at }) => at > now && at <= now + 14 * DAY);
        expect(firings(reminders, 14, now)).toEqual(expected);
        expect(reminders.length).toBeLessThanOrEqual(limit);
        expect(new Set(reminders.map(entry => entry.meal.id)).size).toBe(
          reminders.length,
        );
      },
    ),
    { seed: 8, numRuns: 150 },
  );
});
