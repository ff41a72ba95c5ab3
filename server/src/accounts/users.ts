import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { sha256 } from '../secrets';
import { createOwner } from '../sync/createOwner';

import type { UserRow } from './tables';

type Identity =
  | { email: string; password_hash: string }
  | { email: string | null; apple_sub: string };

/** Belongs in a transaction. Returns nothing if the identity has an account already. */
export async function createUser(
  { db, now }: Pick<Context, 'db' | 'now'>,
  identity: Identity,
  timeZone: string,
): Promise<UserRow | undefined> {
  const user = await db
    .insertInto('users')
    .values({ ...identity, id: randomUUID(), created_at: new Date(now()) })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) await createOwner(db, user.id, timeZone, now());
  return user;
}

/** An address never leads to an Apple account. */
export function findPasswordUser(
  { db }: Context,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('apple_sub', 'is', null)
    .executeTakeFirst();
}

/** Every table but `tries` hangs on the user by a cascading key. */
export async function deleteUser(
  context: Context,
  userId: string,
): Promise<void> {
  await context.db.transaction().execute(async db => {
    const user = await db
      .deleteFrom('users')
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirst();
    const subjects =
      user?.email && !user.apple_sub ? [userId, user.email] : [userId];
    await db
      .deleteFrom('tries')
      .where('subject_hash', 'in', subjects.map(sha256))
      .execute();
  });
  context.signals.send('signedOut', userId);
}
