import { menuOn } from '../../../core/rules/menu';
import { CODE_ALPHABET } from '../../../core/sharing/code';
import { newAccount } from '../../account';
import { save, swap, tick } from '../../intents';
import { istanbul, LIST_A } from '../../lists';
import { call, follow, listen, startSharing } from '../wire';

import { onBothBackends } from './backends';

const NOT_VALID = { status: 404, code: 'codeNotValid' };
const NOT_SHARED = { status: 403, code: 'notShared' };

onBothBackends(server => {
  async function pair() {
    const owner = await newAccount(server, LIST_A);
    const cook = await newAccount(server);
    return { owner, cook, ...(await follow(owner, cook)) };
  }

  async function joinAnew(code: string) {
    const { backend } = await newAccount(server);
    return backend.follow.join({ code, name: 'Another' });
  }

  test('sharing starts off, and neither Stop nor Renew starts it', async () => {
    const { share } = (await newAccount(server)).backend;
    const off = { active: false, code: null, followers: [] };

    expect(await share.get()).toMatchObject(off);
    expect(await share.renew()).toMatchObject(off);
    expect(await share.change({ active: false })).toMatchObject(off);
  });

  test('a code typed twice, in any case and with a dash, makes one follow', async () => {
    const { owner, cook, id, code } = await pair();
    expect(code).toMatch(new RegExp(`^[${CODE_ALPHABET}]{8}$`));
    await cook.backend.follow.setNotify(id, true);

    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    await cook.backend.follow.join({ code: typed, name: ' Chef ' });
    expect(await cook.backend.follow.list()).toMatchObject([
      { id, ownerName: 'Owner', active: true, notify: true },
    ]);
    expect((await owner.backend.share.get()).followers).toEqual([
      { id, name: 'Chef', createdAt: expect.any(Number) },
    ]);
  });

  test("one's own code is refused as such", async () => {
    const owner = await newAccount(server);
    const code = await startSharing(owner);
    await expect(
      owner.backend.follow.join({ code, name: 'Me' }),
    ).rejects.toMatchObject({ status: 409, code: 'ownCode' });
  });

  test('a stopped code gets the very reply of an unknown one', async () => {
    const { owner, cook, code } = await pair();
    await owner.backend.share.change({ active: false });
    const tried = (typed: string) =>
      call(server, cook, 'POST /follow', { code: typed, name: 'Cook' });

    expect((await tried(code)).status).toBe(404);
    expect(await tried(code)).toEqual(await tried('00000000'));
  });

  test('Renew ends the old code and keeps the followers', async () => {
    const { owner, cook, id, code } = await pair();
    const renewed = await owner.backend.share.renew();

    await expect(joinAnew(code)).rejects.toMatchObject(NOT_VALID);
    expect((await joinAnew(renewed.code!)).active).toBe(true);
    expect((await cook.backend.follow.view(id)).list).toEqual(LIST_A);
  });

  test('Stop suspends a follow until Start', async () => {
    const { owner, cook, id, code } = await pair();
    const { list, view } = cook.backend.follow;

    await owner.backend.share.change({ active: false });
    expect(await list()).toMatchObject([{ id, active: false }]);
    await expect(view(id)).rejects.toMatchObject(NOT_SHARED);

    expect(await startSharing(owner)).toBe(code);
    expect((await view(id)).list).toEqual(LIST_A);
  });

  test('Remove renews the code, so the person cannot rejoin', async () => {
    const { owner, cook, id, code } = await pair();
    await owner.backend.follow.end(id);

    expect(await cook.backend.follow.list()).toEqual([]);
    await expect(
      cook.backend.follow.join({ code, name: 'Cook' }),
    ).rejects.toMatchObject(NOT_VALID);
  });

  test('a follower can leave, and the code stays', async () => {
    const { owner, cook, id, code, stream } = await pair();
    const live = listen(server, cook, stream);
    await live.next();
    await cook.backend.follow.end(id);

    expect(await live.ended).toBe(403);
    expect(await owner.backend.share.get()).toMatchObject({
      code,
      followers: [],
    });
  });

  test('a first list, a swap and a new name each reach the stream', async () => {
    const [owner, cook] = [await newAccount(server), await newAccount(server)];
    const live = listen(server, cook, (await follow(owner, cook)).stream);
    expect(await live.next()).toMatchObject({ list: null, days: [] });

    await owner.edit(save(LIST_A));
    expect((await live.next()).list).toEqual(LIST_A);
    await owner.edit(swap(LIST_A, 'bulgur', { makarna: 1 }));
    expect((await live.next()).days).toMatchObject([
      { rows: [{ swap: { parts: [{ foodId: 'makarna' }] } }] },
    ]);
    await owner.backend.share.change({ active: true, ownerName: 'Mother' });
    expect((await live.next()).ownerName).toBe('Mother');
  });

  test("scenario 3: a follower in Berlin sees the owner's day in Istanbul", async () => {
    const { owner, cook, id } = await pair();
    const timeZone = 'Europe/Berlin';
    await cook.edit({ kind: 'changeProfile', fields: { timeZone } });
    server.clock.set(istanbul('03-11 00:30'));
    await owner.edit(tick(LIST_A, 'elma', '2027-03-11'));

    const { today, list, days } = await cook.backend.follow.view(id);
    expect(today).toBe('2027-03-11');
    expect(days).toMatchObject([{ date: today }]);
    expect(menuOn(list, today, days[0]).totals.fruit).toEqual({
      eaten: 1,
      allowed: 2,
    });
    expect((await owner.copy()).days).toMatchObject(days);
  });
});
