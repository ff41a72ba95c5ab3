import { randomInt } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import {
  type PasswordReset,
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  type SignIn,
} from '../../../core/schemas/account.schema';
import type { Context } from '../context';
import { Failure } from '../failures';
import { type Allowance, clearTries, countTry, TRY_WINDOW_MS } from '../tries';

import { hashSecret, matches } from './hashing';
import { holdPassword, PASSWORD_TRIES, setPassword } from './passwords';
import { openSession } from './sessions';
import { findPasswordUser } from './users';

/** A new code brings no new tries. */
const RESET_TRIES: Allowance = {
  scope: 'reset',
  limit: 5,
  windowMs: TRY_WINDOW_MS,
};

/** Replaces any earlier code. Null if the address has no account with a password. */
export async function issueResetCode(
  context: Context,
  email: string,
): Promise<string | null> {
  const user = await findPasswordUser(context, email);
  if (!user) return null;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
  const reset = {
    code_hash: await hashSecret(code),
    expires_at: new Date(
      context.now() + RESET_CODE_MINUTES * millisecondsInMinute,
    ),
  };
  await context.db
    .insertInto('password_resets')
    .values({ ...reset, user_id: user.id })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(reset))
    .execute();
  return code;
}

export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
): Promise<SignIn> {
  const { now } = context;
  await countTry(context, RESET_TRIES, email);
  const refusal = new Failure(
    400,
    'wrongCode',
    'The code is wrong or has expired.',
  );
  const user = await context.db
    .selectFrom('users')
    .innerJoin('password_resets', 'user_id', 'id')
    .selectAll()
    .where('email', '=', email)
    .where('apple_sub', 'is', null)
    .where('expires_at', '>', new Date(now()))
    .executeTakeFirst();
  if (!(await matches(user?.code_hash, code)) || !user) throw refusal;

  await clearTries(context, PASSWORD_TRIES, email);
  const hashed = await hashSecret(password);
  const signIn = await context.db.transaction().execute(async db => {
    // Of two uses of one code, the second finds the password changed.
    if (!(await holdPassword(db, user))) throw refusal;
    await setPassword(db, user.id, hashed);
    return openSession({ db, now }, user);
  });
  context.signals.send('signedOut', user.id);
  return signIn;
}
