import { newAccount } from '../../account';
import { LIST_A } from '../../lists';
import { call, listen } from '../wire';

import { onBothBackends } from './backends';

onBothBackends(server => {
  test('an address registers once, and signs in with its own password only', async () => {
    const { email, password, user } = await newAccount(server);
    const post = (path: string, typed: string) =>
      call(server, null, `POST /auth/${path}`, { email, password: typed });

    expect((await post('login', password)).body.user).toEqual(user);
    expect(await post('login', 'another password')).toMatchObject({
      status: 401,
      body: { code: 'wrongCredentials' },
    });
    expect(await post('register', password)).toMatchObject({
      status: 409,
      body: { code: 'emailTaken' },
    });
    expect((await post('register', '1234567')).status).toBe(400);
  });

  test('a backend that is not set up for Apple says so', async () => {
    const { backend } = await newAccount(server);
    expect((await backend.account.options()).apple.native).toBe(false);
    expect(await call(server, null, 'POST /auth/apple', {})).toMatchObject({
      status: 404,
      body: { code: 'notSetUp' },
    });
  });

  test("a new password ends the other devices' streams", async () => {
    const account = await newAccount(server, LIST_A);
    const other = listen(server, await account.signInAgain(), '/stream');
    await other.next();

    await account.backend.account.changePassword({
      currentPassword: account.password,
      password: 'a newer password',
    });
    expect(await other.ended).toBe(401);
    expect((await account.copy()).lists).toHaveLength(1);
  });

  test('a deleted account is signed out, and its address starts afresh', async () => {
    const { email, password, ...account } = await newAccount(server, LIST_A);
    const own = listen(server, account, '/stream');
    await own.next();

    await account.backend.account.delete();
    expect(await own.ended).toBe(401);
    await expect(account.copy()).rejects.toMatchObject({ status: 401 });
    const again = { email, password };
    const { body } = await call(server, null, 'POST /auth/register', again);
    expect((await call(server, body, 'GET /list')).body.active).toBeNull();
  });
});
