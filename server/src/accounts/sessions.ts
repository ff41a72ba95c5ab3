import { millisecondsInDay } from 'date-fns/constants';

import type { SignIn } from '../../../core/schemas/account.schema';
import type { Context } from '../context';
import { randomSecret, sha256 } from '../secrets';

import type { UserRow } from './tables';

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

/** Notes the use at most once a day, so that a request usually costs one read. */
export async function findSession(
  { db, pool, now }: Context,
  tokenHash: Buffer,
): Promise<Session | null> {
  // A prepared statement, since every tick passes here.
  const { rows } = await pool.query<{ user_id: string; last_used_at: Date }>({
    name: 'find session',
    text: 'select user_id, last_used_at from sessions where token_hash = $1',
    values: [tokenHash],
  });
  const [session] = rows;
  if (!session || session.last_used_at <= oldestLiveUse(now())) return null;

  if (now() - session.last_used_at.getTime() > millisecondsInDay) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: new Date(now()) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { userId: session.user_id, tokenHash };
}

export async function endSession(
  { db, signals }: Context,
  { userId, tokenHash }: Session,
): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
  signals.send('signedOut', userId);
}
