import { millisecondsInDay } from 'date-fns/constants';

import { dateIn } from '../../core/helpers/calendar.helper';
import type { Edit } from '../../core/schemas/edit.schema';
import { codeOf } from '../../src/services/requestError';
import type { Backend } from '../../src/types/backend.type';
import { stamped } from '../../test/account';
import { clientOf } from '../../test/client';
import { save, swap, tick } from '../../test/intents';
import { ISTANBUL } from '../../test/lists';

import { DEMO_LIST } from './list';

const DIETER = 'dieter@example.com';
const FOLLOWER = 'follower@example.com';
const PASSWORD = 'denk-demo';
const HISTORY_DAYS = 12;
const UNRECORDED_DAY = 4;

export const DEMO_LOGINS = `Sign in as ${DIETER} or ${FOLLOWER}, with the password ${PASSWORD}`;

/** Null if an earlier run made the account. */
async function register(
  address: string,
  email: string,
): Promise<Backend | null> {
  try {
    const signIn = await clientOf({ address }).account.register({
      email,
      password: PASSWORD,
      timeZone: ISTANBUL,
    });
    return clientOf({ address }, signIn);
  } catch (error) {
    if (codeOf(error) === 'emailTaken') return null;
    throw error;
  }
}

function editsOf(daysAgo: number): Edit[] {
  const at = Date.now() - daysAgo * millisecondsInDay;
  const date = dateIn(ISTANBUL, at);
  const eaten = DEMO_LIST.meals
    .flatMap(meal => meal.items)
    .filter((_, place) => daysAgo % 2 === 1 || (place + daysAgo) % 6 > 0);
  return [
    ...(daysAgo === HISTORY_DAYS ? [save(DEMO_LIST)] : []),
    ...(daysAgo % 3 === 1
      ? [
          swap(
            DEMO_LIST,
            'pirinc-pilavi',
            { 'bulgur-pilavi': 1, makarna: 1 },
            date,
          ),
        ]
      : []),
    ...eaten.map(({ id }) => tick(DEMO_LIST, id, date)),
  ].map(intent => stamped(intent, at));
}

/** A dieter with a list and some history, and a follower, made through the API. Those that exist are left alone. */
export async function seedDemo(address: string): Promise<void> {
  const dieter = await register(address, DIETER);
  const follower = await register(address, FOLLOWER);
  if (!dieter) return;

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    if (daysAgo !== UNRECORDED_DAY) await dieter.sync.send(editsOf(daysAgo));
  }
  const { code } = await dieter.share.change({
    active: true,
    ownerName: 'Demo dieter',
  });
  if (code) await follower?.follow.join({ code, name: 'Demo follower' });
}
