import { newAccount } from '../../test/account';
import { signedInDevice } from '../../test/device';
import { swap, tick } from '../../test/intents';
import { ISTANBUL, istanbul, LIST_A } from '../../test/lists';
import { noCountdown, recordingReminders } from '../../test/reminders';
import { startTestServer, type TestServer } from '../../test/server';
import { createTranslator, speak } from '../i18n/translator';

import { submitEdit } from './edit.thunks';
import { keepReminders } from './keepReminders';
import { selectUserId } from './session.slice';

const LUNCH = 'own/ogle/daily';

let server: TestServer;
let close: () => void;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => close());
afterAll(() => server.close());

/** Öğle's reminder is on, at 11:45. */
async function start() {
  server.clock.set(istanbul('03-10 07:00'));
  const phone = await signedInDevice(server, await newAccount(server, LIST_A));
  const { reminders, held, calls, announce } = recordingReminders();
  const translator = createTranslator();
  await speak(translator, 'en');
  const never = () => () => undefined;
  const device = {
    now: server.clock.now,
    timeZone: () => ISTANBUL,
    language: () => 'en' as const,
    onVisibility: never,
    onNetwork: never,
  };
  const stop = keepReminders(
    phone.store,
    { countdown: noCountdown, device, reminders },
    translator,
  );
  close = () => [stop, phone.close].forEach(end => end());

  function setLunch(notify: boolean) {
    const meals = [{ id: 'ogle', notify, offsetMin: 15 as const }];
    phone.dispatch(
      submitEdit({ kind: 'changeList', listId: 'A', patch: { meals } }),
    );
  }

  /** The calls that it takes to be in line now. */
  async function align(deliveredId?: string) {
    await announce(deliveredId);
    return calls.splice(0);
  }

  setLunch(true);
  expect(await align()).toEqual([`schedule ${LUNCH}`]);
  return { phone, translator, held, align, setLunch };
}

test('ticks, swaps and passing minutes reschedule nothing', async () => {
  const { phone, align } = await start();
  phone.dispatch(submitEdit(tick(LIST_A, 'yogurt')));
  phone.dispatch(submitEdit(swap(LIST_A, 'bulgur', { makarna: 1 })));
  await phone.synced();
  server.clock.set(istanbul('03-10 09:00'));
  expect(await align()).toEqual([]);
});

test('a change of language rewords the reminder', async () => {
  const { translator, held, align } = await start();
  await speak(translator, 'tr');
  await align();
  expect(held.get(LUNCH)?.meal.body).toBe('Süt ×1 · Ekmek ×1');
});

test('a reminder that is about to fire, or is late, is left alone until it has come', async () => {
  const { held, align } = await start();
  server.clock.set(istanbul('03-10 11:44:59'));
  expect(await align()).toEqual([]);
  server.clock.set(istanbul('03-10 12:20'));
  expect(await align()).toEqual([]);
  expect(await align(LUNCH)).toEqual([`schedule ${LUNCH}`]);
  expect(held.get(LUNCH)?.meal.at).toBe(istanbul('03-11 12:00'));
});

test('a due reminder can still be turned off', async () => {
  const { align, setLunch } = await start();
  server.clock.set(istanbul('03-10 11:44:59'));
  setLunch(false);
  expect(await align()).toEqual([`cancel ${LUNCH}`]);
});

test('a 401 clears the reminders and the countdown', async () => {
  const { phone, align } = await start();
  const end = jest.spyOn(noCountdown, 'end');
  await phone.backend.account.logout();
  await phone.until(state => !selectUserId(state));
  expect(await align()).toEqual(['cancelAll']);
  expect(end).toHaveBeenCalled();
});
