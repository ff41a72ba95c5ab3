import { newAccount } from '../../test/account';
import { listen } from '../../test/backend/wire';
import { tick } from '../../test/intents';
import { istanbul, LIST_A } from '../../test/lists';

import { DELAY_MS } from './faults';
import { startMemoryBackend } from './memoryBackend';

const clock = { now: jest.fn(() => istanbul('03-10 07:00')) };
let backend: Awaited<ReturnType<typeof startMemoryBackend>>;
beforeEach(async () => (backend = await startMemoryBackend(clock.now)));
afterEach(() => backend.close());

test.each([
  ['fail', 503],
  ['401', 401],
] as const)(
  '%s cuts streams and answers %i until lifted',
  async (fault, status) => {
    const account = await newAccount(backend, LIST_A);
    const stream = listen(backend, account, '/stream');
    await stream.next();

    backend.setFault(fault);
    expect(await stream.ended).toBeNull();
    await expect(account.copy()).rejects.toMatchObject({ status });
    backend.setFault('none');
    expect((await account.copy()).lists).toHaveLength(1);
  },
);

test('delay answers late', async () => {
  const account = await newAccount(backend);
  backend.setFault('delay');

  const asked = Date.now();
  await account.copy();
  expect(Date.now() - asked).toBeGreaterThan(DELAY_MS / 2);
});

test('hang carries an edit out and never answers', async () => {
  const account = await newAccount({ ...backend, clock }, LIST_A);
  backend.setFault('hang');
  const sent = account.edit(tick(LIST_A, 'elma'));
  // The backend reads its clock when it judges the edit.
  clock.now.mockImplementationOnce(() => {
    setImmediate(() => backend.setFault('none'));
    return istanbul('03-10 07:01');
  });

  await expect(sent).rejects.toMatchObject({ status: null });
  expect((await account.copy()).days).toHaveLength(1);
});
