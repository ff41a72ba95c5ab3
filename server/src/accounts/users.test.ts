import { newAccount, type TestAccount } from '../../../test/account';
import { clientOf, openOwnStream, outcomeOf } from '../../../test/client';
import { allRows } from '../../../test/database';
import { save, swap, tick } from '../../../test/intents';
import { LIST_A, istanbul } from '../../../test/lists';
import {
  type ServerWithStandIns,
  startServerWithStandIns,
} from '../../../test/standIns';
import { sha256 } from '../secrets';

let server: ServerWithStandIns;
beforeAll(async () => {
  server = await startServerWithStandIns();
  server.clock.set(istanbul('03-10 07:00'));
});
afterAll(() => server.close());

async function follow(follower: TestAccount, owner: TestAccount) {
  const { code } = await owner.backend.share.change({
    active: true,
    ownerName: 'Owner',
  });
  await follower.backend.follow.join({ code: code!, name: 'Follower' });
}

it('deletes every row of an account, and nothing of those it shared with', async () => {
  const empty = await allRows(server.databaseUrl);
  const [leaving, staying] = [
    await newAccount(server, LIST_A),
    await newAccount(server, LIST_A),
  ];
  const { email } = leaving;
  await leaving.edit(tick(LIST_A, 'ekmek'));
  await leaving.edit(swap(LIST_A, 'bulgur', { makarna: 1 }));
  await leaving.edit(save({ ...LIST_A, id: 'B' }));
  await follow(leaving, staying);
  await follow(staying, leaving);
  await outcomeOf(
    clientOf(server).account.login({ email, password: 'a guess' }),
  );
  await server.mailAfter(() =>
    clientOf(server).account.requestReset({ email, language: 'en' }),
  );
  const stream = await openOwnStream(leaving.backend);
  const { lists } = await staying.copy();

  await leaving.backend.account.delete();
  expect(await stream.ended).toBe(401);
  expect((await allRows(server.databaseUrl)).join()).not.toContain(
    leaving.user.id,
  );
  expect((await staying.copy()).lists).toEqual(lists);
  expect(await staying.backend.follow.list()).toEqual([]);
  expect((await staying.backend.share.get()).followers).toEqual([]);

  // With both gone, only the network address's count of tries is left.
  await staying.backend.account.delete();
  const network = sha256('127.0.0.1').toString('hex');
  expect(
    (await allRows(server.databaseUrl)).filter(row => !row.includes(network)),
  ).toEqual(empty);
  expect(await outcomeOf(leaving.signInAgain())).toBe('401 wrongCredentials');
});
