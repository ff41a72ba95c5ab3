import { EMPTY_COPY } from '../../../core/rules/copy';
import { newAccount } from '../../account';
import { tick, TODAY } from '../../intents';
import { ISTANBUL, LIST_A } from '../../lists';
import { call, listen } from '../wire';

import { onBothBackends } from './backends';

onBothBackends(server => {
  test('a device gets everything once, and then only what changed', async () => {
    const account = await newAccount(server, LIST_A);
    const { fetch } = account.backend.sync;
    const first = await fetch(0);
    expect(first).toMatchObject({
      whole: true,
      changes: {
        profile: { theme: 'system', timeZone: ISTANBUL },
        lists: [{ list: LIST_A }],
        versions: [{ date: '2027-03-08' }],
      },
    });

    await account.edit(tick(LIST_A, 'elma'));
    const second = await fetch(first.revision);
    expect(second).toMatchObject({
      whole: false,
      changes: { ...EMPTY_COPY, days: [{ date: TODAY }] },
    });

    await account.edit({ kind: 'changeProfile', fields: { theme: 'dark' } });
    expect((await fetch(second.revision)).changes).toMatchObject({
      ...EMPTY_COPY,
      profile: { theme: 'dark' },
    });
  });

  test('a device that is ahead of the server gets everything again', async () => {
    const { backend } = await newAccount(server, LIST_A);
    const { revision, changes } = await backend.sync.fetch(0);

    expect(await backend.sync.fetch(revision + 1)).toMatchObject({
      whole: true,
      revision,
      changes,
    });
  });

  test.each(['/sync?since=-1', '/stream?since=x', '/intake/2027-02-30'])(
    'GET %s is refused as invalid',
    async path => {
      const account = await newAccount(server);
      expect(await call(server, account, `GET ${path}`)).toMatchObject({
        status: 400,
        body: { code: 'invalid' },
      });
    },
  );

  test('a stream opens with what was missed, then brings each change', async () => {
    const account = await newAccount(server, LIST_A);
    const { revision } = await account.backend.sync.fetch(0);
    const current = listen(server, account, `/stream?since=${revision}`);
    expect((await current.next()).changes).toEqual(EMPTY_COPY);

    await account.edit(tick(LIST_A, 'elma'));
    const late = listen(server, account, `/stream?since=${revision}`);
    const changes = { ...EMPTY_COPY, days: (await account.copy()).days };
    expect((await current.next()).changes).toEqual(changes);
    expect((await late.next()).changes).toEqual(changes);
  });

  test("signing out ends that device's stream and no other", async () => {
    const account = await newAccount(server, LIST_A);
    const leaving = await account.signInAgain();
    const [stays, ends] = [account, leaving].map(caller =>
      listen(server, caller, '/stream'),
    );
    await Promise.all([stays!.next(), ends!.next()]);

    await call(server, leaving, 'POST /auth/logout', {});
    await account.edit(tick(LIST_A, 'elma'));
    expect(await ends!.ended).toBe(401);
    expect(ends!.updates).toHaveLength(1);
    expect((await stays!.next()).changes.days).toHaveLength(1);
  });
});
