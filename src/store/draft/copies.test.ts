import type { Weekday } from '../../../core/helpers/calendar.helper';
import { rowsOf } from '../../../core/rules/menu';
import { swappedParts } from '../../../core/rules/row';
import type { Intent } from '../../../core/schemas/edit.schema';
import type { DietList } from '../../../core/schemas/list.schema';
import { newAccount } from '../../../test/account';
import { signedInDevice, type TestDevice } from '../../../test/device';
import { swap, tick, TODAY } from '../../../test/intents';
import { istanbul, item, list, MANUAL, meal } from '../../../test/lists';
import { startTestServer } from '../../../test/server';
import { selectRefused } from '../copy.slice';
import { selectMenu } from '../selectors';

import { listOffered } from './draft.slice';
import { changeDraft, saveDraft, takeOffer } from './draft.thunks';
import { splitMeal } from './meals';

const TOMORROW = '2027-03-11';
const LOCKED = list('shared', [
  meal('ara', '16:00', [
    item('simit', 'bread', 1, { mealOption: 0 }),
    item('elma', 'fruit', 1, { mealOption: 1, foodId: 'elma' }),
    item('muz', 'fruit', 1, { mealOption: 1, foodId: 'muz' }),
    item('ceviz', 'fat', 1, { mealOption: 1, choiceId: 'or' }),
    item('sut', 'milk', 1, { mealOption: 1, choiceId: 'or', option: 1 }),
  ]),
]);

function planFor(date: string): Intent[] {
  return [
    { kind: 'pick', date, choiceId: 'ara', option: 1 },
    { kind: 'pick', date, choiceId: 'or', option: 1 },
    swap(LOCKED, 'sut', { kefir: 1 }, date),
    swap(LOCKED, 'muz', { elma: 1 }, date),
    swap(LOCKED, 'elma', { muz: 1 }, date),
    swap(LOCKED, 'muz', { portakal: 1 }, date),
  ];
}

function shown(device: TestDevice) {
  return [TODAY, TOMORROW].map(date =>
    rowsOf(device.select(state => selectMenu(state, date))).map(
      ({ record }) => [record.name, record.eaten, swappedParts(record)],
    ),
  );
}

let server: Awaited<ReturnType<typeof startTestServer>>;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(istanbul('03-10 07:00'));
});
afterAll(() => server.close());

describe.each<[string, DietList]>([
  ['locked', LOCKED],
  ['manual', { ...LOCKED, ...MANUAL }],
])('on a Wednesday, a meal of a %s list', (_, shared) => {
  test.each<[Weekday[]]>([[[3]], [[4]], [[5]], [[3, 4]], [[4, 3]]])(
    'split for weekdays %j keeps today’s and tomorrow’s ticks, swaps and picks',
    async days => {
      const account = await newAccount(server, shared);
      for (const intent of [
        ...planFor(TODAY),
        ...planFor(TOMORROW),
        tick(shared, 'sut'),
      ])
        await account.edit(intent);
      const device = await signedInDevice(server, account);
      const before = shown(device);

      device.dispatch(listOffered({ kind: 'activeList', list: shared }));
      device.dispatch(takeOffer('en', 'Meal'));
      for (const day of days)
        device.dispatch(
          changeDraft(draft => splitMeal(draft, 'ara', day, `copy-${day}`)),
        );
      const refusal = device.dispatch(saveDraft({ asNew: false }));
      await device.synced();
      device.close();

      expect(refusal).toBeNull();
      expect(before[1]!.map(([, , parts]) => parts)).not.toContain(null);
      expect(shown(device)).toEqual(before);
      expect(device.select(selectRefused)).toEqual([]);
    },
  );
});
