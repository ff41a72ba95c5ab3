import type { Context } from '../context';

import { oldestLiveUse } from './sessions';

const EXPIRING = ['password_resets', 'apple_challenges', 'tries'] as const;

/** Deletes the sessions, codes, challenges and counts of tries that have expired. */
export async function purgeAccounts({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<=', oldestLiveUse(now()))
    .execute();
  for (const table of EXPIRING) {
    await db
      .deleteFrom(table)
      .where('expires_at', '<=', new Date(now()))
      .execute();
  }
}
