import { millisecondsInDay } from 'date-fns/constants';

import type { SignIn } from '../../../core/schemas/account.schema';
import { batched } from '../batched';
import type { Context } from '../context';
import { randomSecret, sha256 } from '../secrets';

import type { AccountTables, UserRow } from './tables';

export type Session = { userId: string; tokenHash: Buffer };

const DISUSE_MS = 180 * millisecondsInDay;

/** A session is live while its `last_used_at` is later than this. */
export function oldestLiveUse(now: number): Date {
  return new Date(now - DISUSE_MS);
}

export async function openSession(
  { db, now }: Pick<Context, 'db' | 'now'>,
  user: UserRow,
): Promise<SignIn> {
  const accessToken = randomSecret();
  await db
    .insertInto('sessions')
    .values({
      token_hash: sha256(accessToken),
      user_id: user.id,
      last_used_at: new Date(now()),
    })
    .execute();
  return {
    accessToken,
    user: {
      id: user.id,
      email: user.email,
      authMethod: user.apple_sub ? 'apple' : 'password',
      createdAt: user.created_at.getTime(),
    },
  };
}

const LOOKUPS_AT_ONCE = 500;

/** Notes the use at most once a day, so that a request usually costs one read. */
export function sessionFinder({
  db,
  pool,
  now,
}: Context): (tokenHash: Buffer) => Promise<Session | null> {
  return batched(LOOKUPS_AT_ONCE, async tokenHashes => {
    // A prepared statement, since every tick passes here. The subquery keeps it from being planned anew.
    const { rows } = await pool.query<AccountTables['sessions']>({
      name: 'find sessions',
      text: `select token_hash, user_id, last_used_at from sessions
             where token_hash = any((select $1::bytea[])::bytea[])`,
      values: [tokenHashes],
    });
    const live = rows.filter(row => row.last_used_at > oldestLiveUse(now()));

    const unnoted = live
      .filter(row => now() - row.last_used_at.getTime() > millisecondsInDay)
      .map(row => row.token_hash);
    if (unnoted.length > 0) {
      await db
        .updateTable('sessions')
        .set({ last_used_at: new Date(now()) })
        .where('token_hash', 'in', unnoted)
        .execute();
    }

    const users = new Map(
      live.map(row => [row.token_hash.toString('hex'), row.user_id]),
    );
    return tokenHashes.map(tokenHash => {
      const userId = users.get(tokenHash.toString('hex'));
      return userId ? { userId, tokenHash } : null;
    });
  });
}

export async function endSession(
  { db, signals }: Context,
  { userId, tokenHash }: Session,
): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
  signals.send('signedOut', userId);
}
