import { randomUUID } from 'node:crypto';

import { dateIn } from '../core/helpers/calendar.helper';
import type { Edit, Intent } from '../core/schemas/edit.schema';
import type { DietList } from '../core/schemas/list.schema';
import { fetchStream } from '../src/platform/web/fetchStream';
import { createBackend } from '../src/services/backend';

import { ISTANBUL } from './lists';

/** A running server; one in another process has no clock to read. */
export type Served = { address: string; clock?: { now: () => number } };

/** As a device in Istanbul would stamp it. */
export function stamped(intent: Intent, at: number): Edit {
  return { ...intent, id: randomUUID(), at, madeOn: dateIn(ISTANBUL, at) };
}

const TWO_DAYS = 48 * 60 * 60 * 1000;

/** A new account, reached through the app's own services. A list is saved as of two days ago. */
export async function newAccount(server: Served, list?: DietList) {
  const now = () => server.clock?.now() ?? Date.now();
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: 'a long password',
  };
  const backend = createBackend(server.address, fetchStream);
  const { accessToken, user } = await backend.account.register({
    ...credentials,
    timeZone: ISTANBUL,
  });
  backend.actFor({
    token: async () => accessToken,
    onExpired: () => undefined,
  });

  /** Makes an edit as another device would, and fails if it is refused. */
  async function edit(intent: Intent, at = now()) {
    const reply = await backend.sync.send([stamped(intent, at)]);
    const refusal = reply.verdicts[0]?.refusal;
    if (refusal)
      throw new Error(`The ${intent.kind} was refused: ${refusal.reason}`);
  }

  if (list)
    await edit({ kind: 'saveList', list, corrects: null }, now() - TWO_DAYS);
  return {
    ...credentials,
    accessToken,
    user,
    backend,
    edit,
    /** All that the server holds of the account. */
    copy: async () => (await backend.sync.fetch(0)).changes,
    signInAgain: () =>
      createBackend(server.address, fetchStream).account.login(credentials),
  };
}

export type TestAccount = Awaited<ReturnType<typeof newAccount>>;
