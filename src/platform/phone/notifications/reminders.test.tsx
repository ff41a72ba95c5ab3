import { WEEKDAYS } from '../../../../core/helpers/calendar.helper';
import type { DietList, Meal } from '../../../../core/schemas/list.schema';
import { newAccount } from '../../../../test/account';
import { istanbul, item, list, LIST_A, meal } from '../../../../test/lists';
import {
  isIos,
  killApp,
  moveApp,
  openApp,
  passTimeTo,
  settle,
  tapNotification,
  ui,
  useNewPhone,
} from '../../../../test/phone/app';
import { handset, setClock } from '../../../../test/phone/handset';
import {
  centre,
  NotifeeApiModule,
} from '../../../../test/phone/notificationCentre';
import {
  find,
  openLink,
  press,
  server,
  signIn,
  startWith,
  useServer,
} from '../../../../test/phone/steps';

useServer();
useNewPhone();

const LUNCH = 'Reminder: Öğle, 12:00';

function reminding(ids: string[], fields: Partial<Meal> = {}): DietList {
  const meals = LIST_A.meals.map((meal): Meal =>
    ids.includes(meal.id)
      ? { ...meal, notify: true, offsetMin: 15, ...fields }
      : meal,
  );
  return { ...LIST_A, meals };
}

async function timesUntil(end: number) {
  return (await passTimeTo(end)).map(({ at }) => at);
}

async function visitSystemSettings(change: Partial<typeof centre>) {
  moveApp('background');
  await settle();
  Object.assign(centre, change);
  moveApp('active');
  await settle();
}

test('acceptance 8: at 11:45 a notification lists the exchanges of the 12:00 meal, and a tap opens Today', async () => {
  centre.permission = 'unasked';
  await startWith(LIST_A);
  await press('button', 'Settings');
  await press('switch', LUNCH);
  await press('radio', '15 min before');
  moveApp('background');
  await settle();

  expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Öğle 12:00' }),
    {
      type: 0,
      timestamp: istanbul('03-10 11:45'),
      repeatFrequency: 1,
      alarmManager: { type: 3 },
    },
  );
  const came = await passTimeTo(istanbul('03-10 11:50'));
  expect(came).toMatchObject([
    { at: istanbul('03-10 11:45'), body: 'Milk ×1 · Bread ×1' },
  ]);

  expect(ui.screen.queryByRole('checkbox', { name: /yoğurt/ })).toBeNull();
  tapNotification(came[0]!);
  await find('checkbox', /yoğurt/);
});

test('a tap on a reminder or on the countdown opens today, though the app was left on another day', async () => {
  await startWith(reminding(['ogle']));
  const showing = (name: RegExp) =>
    ui.screen.findByRole('radio', { name, checked: true });

  await press('radio', /^Tomorrow/);
  await showing(/^Tomorrow/);
  moveApp('background');
  await settle();
  const [reminder] = await passTimeTo(istanbul('03-10 11:50'));
  tapNotification(reminder!);
  await showing(/^Today/);

  await press('radio', /^Tomorrow/);
  await showing(/^Tomorrow/);
  openLink('denk://app/today');
  await showing(/^Today/);
});

test('a tap on a followed list’s reminder opens that list, from a cold start', async () => {
  const owner = await newAccount(server, LIST_A);
  const cook = await newAccount(server, { ...LIST_A, id: 'own' });
  const { code } = await owner.backend.share.change({
    active: true,
    ownerName: 'Annem',
  });
  const { id } = await cook.backend.follow.join({ code: code!, name: 'Kızı' });
  await cook.backend.follow.setNotify(id, true);
  handset.timeZone = 'Europe/Berlin';
  await signIn(cook);
  await ui.waitFor(() =>
    expect(centre.booked.has(`${id}/sabah/daily`)).toBe(true),
  );
  await killApp();

  const came = await passTimeTo(istanbul('03-10 08:30'));
  expect(came).toMatchObject([
    { at: istanbul('03-10 08:00'), title: 'Annem · Sabah 08:00' },
  ]);
  await killApp();
  tapNotification(came[0]!);
  await find('heading', /Annem/);
});

test('scenario 10: blocked notifications disable the toggles, and allowing them again needs no restart', async () => {
  await startWith(reminding(['ogle']));
  await press('button', 'Settings');
  await visitSystemSettings({ permission: 'denied' });
  await press('button', 'Open system settings');
  await ui.screen.findByRole('switch', { name: LUNCH, disabled: true });
  expect(
    isIos
      ? require('react-native').Linking.openSettings
      : NotifeeApiModule.openNotificationSettings,
  ).toHaveBeenCalled();

  await passTimeTo(istanbul('03-10 11:00'));
  await visitSystemSettings({ permission: 'granted' });
  await ui.screen.findByRole('switch', { name: LUNCH, disabled: false });
  expect(await timesUntil(istanbul('03-10 23:59'))).toEqual([
    istanbul('03-10 11:45'),
  ]);
});

test.each([
  ['03-27T06:00', '03-27T10:45', '03-28T09:45', '03-29T05:00'],
  ['10-30T05:00', '10-30T09:45', '10-31T10:45', '11-01T06:00'],
])(
  'scenario 11: from %s UTC, an unopened app reminds at 11:45 in Berlin across the change of clocks',
  async (...times) => {
    const [start, first, second, end] = times.map(time =>
      Date.parse(`2027-${time}Z`),
    );
    handset.timeZone = 'Europe/Berlin';
    setClock(start!);
    await startWith(reminding(['ogle']));
    await killApp();
    expect(await timesUntil(end!)).toEqual([first, second]);
  },
);

test('scenario 12: after the phone was off, the missed reminder stays away and the others keep coming', async () => {
  await startWith(reminding(['ogle', 'aksam']));
  await killApp();
  await passTimeTo(istanbul('03-10 11:30'));
  await killApp();
  setClock(istanbul('03-10 13:00'));

  expect(await timesUntil(istanbul('03-12 23:59'))).toEqual(
    [
      '03-10 18:45',
      '03-11 11:45',
      '03-11 18:45',
      '03-12 11:45',
      '03-12 18:45',
    ].map(istanbul),
  );
});

test('scenario 13: a moved meal and a changed offset leave one reminder, at the new time', async () => {
  const account = await startWith(reminding(['ogle']));
  await press('button', 'Settings');
  await ui.waitFor(() =>
    expect(centre.booked.has('own/ogle/daily')).toBe(true),
  );
  await passTimeTo(istanbul('03-10 10:00'));
  await account.edit({
    kind: 'changeList',
    listId: LIST_A.id,
    patch: { meals: [{ id: 'ogle', time: '13:00' }] },
  });
  await find('switch', 'Reminder: Öğle, 13:00');
  await passTimeTo(istanbul('03-10 10:05'));
  await press('radio', '30 min before');
  await killApp();

  const body = 'Milk ×1 · Bread ×1';
  expect(await passTimeTo(istanbul('03-11 23:59'))).toMatchObject([
    { at: istanbul('03-10 12:30'), body },
    { at: istanbul('03-11 12:30'), body },
  ]);
});

test('a new time zone moves the reminders, and signing out clears everything', async () => {
  await startWith(reminding(['ogle'], { name: '<b>Öğle</b>' }));
  await killApp();
  handset.timeZone = 'Europe/London';
  openApp();
  await press('button', 'Settings');
  await visitSystemSettings({});
  expect(await passTimeTo(Date.parse('2027-03-10T11:50Z'))).toMatchObject([
    {
      at: Date.parse('2027-03-10T11:45Z'),
      // Android reads a title as HTML.
      title: isIos ? '<b>Öğle</b> 12:00' : '&lt;b&gt;Öğle&lt;/b&gt; 12:00',
    },
  ]);

  await press('button', 'Sign out');
  const buttons = await ui.screen.findAllByRole('button', {
    name: /^Sign out/,
  });
  ui.fireEvent.press(buttons.at(-1)!);
  await find('button', 'Create account');
  await killApp();
  expect([...centre.booked, ...centre.shown, ...handset.activities]).toEqual(
    [],
  );
  expect(handset.keychain).toBe(false);
});

test('Settings names the meals of a weekly list that the system has no room for', async () => {
  const meals = Array.from({ length: 10 }, (_, slot) =>
    WEEKDAYS.map(day =>
      meal(
        `${slot}-${day}`,
        `1${slot}:00`,
        [item(`i${slot}-${day}`, 'bread', day)],
        {
          name: 'Öğün',
          notify: true,
          weekdays: [day],
        },
      ),
    ),
  );
  await startWith(list('W', meals.flat()));
  await press('button', 'Settings');
  await ui.screen.findByText(
    isIos ? /not come: Öğün 19:00\./ : /not come: Öğün 16:00, .*19:00\./,
  );
  await killApp();
  expect(centre.booked.size).toBeLessThanOrEqual(isIos ? 64 : 50);
  setClock(istanbul('03-11 09:00'));
  expect(await passTimeTo(istanbul('03-11 10:30'))).toMatchObject([
    { body: 'Bread ×4' },
  ]);
});

if (!isIos) {
  test('without exact alarms reminders still come, and Settings offers to allow them', async () => {
    const alarm = () =>
      centre.booked.get('own/ogle/daily')?.trigger.alarmManager;
    centre.exactAlarms = false;
    await startWith(reminding(['ogle']));
    await press('button', 'Settings');
    await press('button', 'Get them on time');
    expect(NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
    await ui.waitFor(() => expect(alarm()).toEqual({ type: 1 }));

    await visitSystemSettings({ exactAlarms: true });
    expect(alarm()).toEqual({ type: 3 });
  });
}
