import { swap } from '../../../../test/intents';
import { istanbul, LIST_A } from '../../../../test/lists';
import {
  isIos,
  killApp,
  moveApp,
  openApp,
  passTimeTo,
  settle,
  ui,
  useNewPhone,
} from '../../../../test/phone/app';
import { handset, setClock } from '../../../../test/phone/handset';
import { centre, showing } from '../../../../test/phone/notificationCentre';
import {
  find,
  press,
  startWith,
  useServer,
} from '../../../../test/phone/steps';
import type { NextMeal } from '../../../types/reminders.type';

useServer();
useNewPhone();

function timerTo(instant: number) {
  const minutes = Math.ceil((instant - Date.now()) / 60_000);
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** The text of each countdown on the lock screen. */
function lockScreen(): string[] {
  const cards = [...handset.activities]
    .filter(([, { startAt }]) => startAt <= Date.now())
    .map(([card, { foodsAt }]) => {
      const { name, time, at, foods }: NextMeal = JSON.parse(card);
      return `${name} ${time}: ${foodsAt > Date.now() ? timerTo(at) : foods.join(', ')}`;
    });
  const notifications = showing().map(
    ({ title, body, android }) =>
      `${title}: ${android?.showChronometer ? timerTo(android.timestamp!) : body?.replaceAll('<br>', ', ')}`,
  );
  return [...cards, ...notifications];
}

test.each(isIos ? ['17.5', '26.0'] : ['16'])(
  'scenario 14: on version %s, the countdown starts under seven true hours before breakfast, then lists its foods',
  async version => {
    Object.assign(handset, { version, timeZone: 'Europe/Berlin' });
    setClock(Date.parse('2027-03-27T23:30+01:00'));
    await startWith(LIST_A);

    async function openAt(time: string) {
      moveApp('background');
      await settle();
      await passTimeTo(Date.parse(time));
      moveApp('active');
      await settle();
    }
    await openAt('2027-03-27T23:59+01:00');
    expect(lockScreen()).toEqual([]);
    await openAt('2027-03-28T00:01+01:00');
    expect(lockScreen()).toEqual(['Sabah 08:00: 6 h 59 min']);

    await killApp();
    await passTimeTo(Date.parse('2027-03-28T08:00+02:00'));
    expect(lockScreen()).toEqual([
      'Sabah 08:00: tam buğday ekmeği: 2 ince dilim, beyaz peynir: 1 kibrit kutusu',
    ]);
  },
);

test('a swap reaches a later meal’s countdown, and the switch in Settings ends them all', async () => {
  const account = await startWith(LIST_A);
  await account.edit(swap(LIST_A, 'bulgur', { makarna: 1 }));
  await find('checkbox', /Pasta/);
  await killApp();
  await passTimeTo(istanbul('03-10 12:00'));
  expect(lockScreen().filter(text => text.startsWith('Öğle'))).toEqual([
    expect.stringMatching(/^Öğle 12:00: Pasta.*, yoğurt: 1 su bardağı$/),
  ]);

  openApp();
  await press('button', 'Settings');
  ui.fireEvent.press(
    await ui.screen.findByRole('switch', {
      name: 'Lock screen countdown',
      checked: true,
    }),
  );
  await killApp();
  expect([...lockScreen(), ...handset.activities, ...centre.booked]).toEqual(
    [],
  );
});
