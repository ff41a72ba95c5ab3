import type {
  Credentials,
  PasswordChange,
  Registration,
  SignIn,
} from '../../../core/schemas/account.schema';
import type { Context } from '../context';
import { Failure } from '../failures';
import { type Allowance, clearTries, countTry, TRY_WINDOW_MS } from '../tries';

import { hashSecret, matches } from './hashing';
import { openSession, type Session } from './sessions';
import type { UserRow } from './tables';
import { createUser, findPasswordUser } from './users';

export const PASSWORD_TRIES: Allowance = {
  scope: 'password',
  limit: 10,
  windowMs: TRY_WINDOW_MS,
};

/** Locks the user, and tells whether the password just checked is still theirs. */
export async function holdPassword(
  db: Context['db'],
  user: UserRow,
): Promise<boolean> {
  const held = await db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', user.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return held?.password_hash === user.password_hash;
}

/** Belongs in a transaction. Ends the mailed code, and every session but the one kept. */
export async function setPassword(
  db: Context['db'],
  userId: string,
  password_hash: string,
  kept?: Session,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ password_hash })
    .where('id', '=', userId)
    .execute();
  await db
    .deleteFrom('password_resets')
    .where('user_id', '=', userId)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', 'is distinct from', kept?.tokenHash ?? null)
    .execute();
}

export async function register(
  context: Context,
  { email, password, timeZone }: Registration,
): Promise<SignIn> {
  const { now } = context;
  const password_hash = await hashSecret(password);
  return context.db.transaction().execute(async db => {
    const user = await createUser(
      { db, now },
      { email, password_hash },
      timeZone,
    );
    if (!user)
      throw new Failure(409, 'emailTaken', 'This address has an account.');
    return openSession({ db, now }, user);
  });
}

export async function login(
  context: Context,
  { email, password }: Credentials,
): Promise<SignIn> {
  await countTry(context, PASSWORD_TRIES, email);
  const refusal = new Failure(
    401,
    'wrongCredentials',
    'The e-mail address or the password is wrong.',
  );
  const user = await findPasswordUser(context, email);
  if (!(await matches(user?.password_hash, password)) || !user) throw refusal;

  await clearTries(context, PASSWORD_TRIES, email);
  return context.db.transaction().execute(async db => {
    if (!(await holdPassword(db, user))) throw refusal;
    return openSession({ db, now: context.now }, user);
  });
}

export async function changePassword(
  context: Context,
  session: Session,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  const { userId } = session;
  await countTry(context, PASSWORD_TRIES, userId);
  // Not 401, which would sign the device out.
  const refusal = new Failure(
    400,
    'wrongPassword',
    'The current password is wrong.',
  );
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || !(await matches(user.password_hash, currentPassword)))
    throw refusal;

  await clearTries(context, PASSWORD_TRIES, userId);
  const hashed = await hashSecret(password);
  await context.db.transaction().execute(async db => {
    if (!(await holdPassword(db, user))) throw refusal;
    await setPassword(db, userId, hashed, session);
  });
  context.signals.send('signedOut', userId);
}
