import { setImmediate } from 'node:timers/promises';

import { newAccount, type TestAccount } from '../../../test/account';
import { signedInDevice, type TestDevice } from '../../../test/device';
import { dishAt } from '../../../test/drafts';
import { LIST_A } from '../../../test/lists';
import { memoryStorage } from '../../../test/memoryStorage';
import { startTestServer } from '../../../test/server';
import { readText } from '../../reader/readList';
import { selectActiveList } from '../selectors';
import { signOut } from '../session.thunks';

import {
  gridChanged,
  listOffered,
  selectDraft,
  selectGrid,
  selectPasted,
  textPasted,
} from './draft.slice';
import { changeDraft, growDraft, saveDraft, takeOffer } from './draft.thunks';
import { EMPTY_GRID_MEAL, withFood } from './grid';
import { addMeal, removeMeal } from './meals';
import { changeRows } from './rows';

const TEXT =
  'Kahvaltı 08:30\n1 yumurta\n5 adet zeytin\nKuşluk 10:00\n1 küçük elma\nÖĞLE 14:00\n90 g tavuk';
const mistype = changeDraft(draft =>
  changeRows(draft, dishAt(draft), () => ({ count: '1,3' })),
);

let server: Awaited<ReturnType<typeof startTestServer>>;
const devices: TestDevice[] = [];

beforeAll(async () => void (server = await startTestServer()));
afterAll(async () => {
  devices.forEach(device => device.close());
  await server.close();
});

function review(device: TestDevice): void {
  const reading = readText(TEXT);
  device.dispatch(
    listOffered({ kind: 'reading', reading, source: 'text', pages: 0 }),
  );
  device.dispatch(takeOffer('en', 'Meal'));
}

/** As after a crash: the app gets no warning, and no timer of its own fires. */
async function restart({ storage }: TestDevice, account: TestAccount) {
  await setImmediate();
  const left = await storage.getMany(await storage.getAllKeys());
  const restarted = await signedInDevice(server, account, {
    storage: memoryStorage(left as Record<string, string>),
  });
  devices.push(restarted);
  return restarted;
}

/** A device with reminders on for every meal, and a new list open in Review. */
async function reviewing() {
  const meals = LIST_A.meals.map(meal => ({
    ...meal,
    notify: true,
    offsetMin: 15 as const,
  }));
  const account = await newAccount(server, { ...LIST_A, meals });
  const device = await signedInDevice(server, account);
  devices.push(device);
  review(device);
  return { account, device };
}

test('a new list keeps the reminders of the meals it replaces', async () => {
  const { device } = await reviewing();
  expect(device.dispatch(saveDraft({ asNew: false }))).toBeNull();
  expect(device.select(selectActiveList)!.meals).toMatchObject([
    { name: 'Kahvaltı', notify: true, offsetMin: 15 },
    { name: 'Kuşluk', notify: false },
    { time: '14:00', notify: true, offsetMin: 15 },
  ]);
  expect(device.select(selectDraft)).toBeNull();
});

test('a draft with an invalid row is not saved without it', async () => {
  const { device } = await reviewing();
  device.dispatch(mistype);
  expect(device.dispatch(saveDraft({ asNew: false }))).toEqual({
    reason: 'invalid',
  });
  expect(device.select(selectActiveList)!.id).toBe(LIST_A.id);
});

test('a thirteenth meal is refused, and the twelve stay', async () => {
  const { device } = await reviewing();
  const refusals = Array.from({ length: 10 }, (_, index) =>
    device.dispatch(growDraft(draft => addMeal(draft, `added-${index}`, 1))),
  );
  expect(refusals.filter(Boolean)).toMatchObject([{ kind: 'tooManyMeals' }]);
  expect(device.select(selectDraft)!.meals).toHaveLength(12);
});

test('the last keystroke outlives a restart, and another after it', async () => {
  const { account, device } = await reviewing();
  device.dispatch(mistype);
  const second = await restart(device, account);
  expect(second.select(selectDraft)).toEqual(device.select(selectDraft));

  second.dispatch(changeDraft(draft => removeMeal(draft, draft.meals[1]!.id)));
  second.dispatch(growDraft(draft => addMeal(draft, 'added', 1)));
  const third = await restart(second, account);
  expect(third.select(selectDraft)).toEqual(second.select(selectDraft));
});

test('a keystroke writes only its own row', async () => {
  const { device } = await reviewing();
  await setImmediate();
  const setMany = jest.spyOn(device.storage, 'setMany');
  device.dispatch(mistype);
  await setImmediate();
  const written = JSON.stringify(setMany.mock.calls[0]);
  expect(written).toContain('yumurta');
  expect(written).not.toMatch(/zeytin|tavuk/);
});

test('the manual grid outlives a restart, and so does pasted text until it is read', async () => {
  const { account, device } = await reviewing();
  const meal = withFood(EMPTY_GRID_MEAL, 'elma', 1.5);
  device.dispatch(textPasted(TEXT));
  device.dispatch(gridChanged({ index: 2, meal }));
  const second = await restart(device, account);
  expect(second.select(selectPasted)).toBe(TEXT);

  review(second);
  const third = await restart(second, account);
  expect(third.select(selectPasted)).toBe('');
  expect(third.select(selectGrid)).toEqual({ 2: meal });
});

test('signing out in the middle of typing leaves no draft on the device', async () => {
  const { device } = await reviewing();
  device.dispatch(mistype);
  device.dispatch(textPasted(TEXT));
  await device.dispatch(signOut());
  expect((await device.storage.getAllKeys()).join()).not.toContain('draft');
});
