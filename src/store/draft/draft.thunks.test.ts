import { newAccount, type TestAccount } from '../../../test/account';
import { signedInDevice, type TestDevice } from '../../../test/device';
import { dishAt } from '../../../test/drafts';
import { LIST_A } from '../../../test/lists';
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
import { addMeal } from './meals';
import { changeRows } from './rows';

const TEXT =
  'Kahvaltı 08:30\n1 yumurta\nKuşluk 10:00\n1 küçük elma\nÖĞLE 14:00\n90 g tavuk';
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

async function restart(device: TestDevice, account: TestAccount) {
  device.setVisible(false);
  const restarted = await signedInDevice(server, account, {
    storage: device.storage,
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

test('the last keystroke before leaving the app outlives a restart', async () => {
  const { account, device } = await reviewing();
  device.dispatch(mistype);
  const restarted = await restart(device, account);
  expect(restarted.select(selectDraft)).toEqual(device.select(selectDraft));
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
  device.setVisible(false);
  expect((await device.storage.getAllKeys()).join()).not.toContain('draft');
});
