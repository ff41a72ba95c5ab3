import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  type AuthOptions,
  CredentialsSchema,
  PasswordChangeSchema,
  RegistrationSchema,
  type SignIn,
  type User,
} from '../../core/schemas/account.schema';
import { signedOut, tokenHashOf } from '../../server/src/accounts/guard';
import type { Session } from '../../server/src/accounts/sessions';
import type { Backing } from '../../server/src/backing';
import { Failure } from '../../server/src/failures';
import { randomSecret, sha256 } from '../../server/src/secrets';

import { newOwner, type Owners } from './memorySyncStore';

type Login = { user: User; password: string };

type Accounts = Pick<Backing, 'guard' | 'stillOpen'> & {
  routes: (app: FastifyInstance) => Promise<void>;
};

const OPTIONS: AuthOptions = {
  passwordReset: false,
  apple: { native: false, web: false },
  contactEmail: null,
};

/** Answers as a server with neither mail nor Apple set up. */
export function memoryAccounts(
  owners: Owners,
  { now, signals }: Pick<Backing, 'now' | 'signals'>,
): Accounts {
  let logins: Login[] = [];
  let sessions: Session[] = [];

  function signIn(user: User): SignIn {
    const accessToken = randomSecret();
    sessions.push({ userId: user.id, tokenHash: sha256(accessToken) });
    return { accessToken, user };
  }

  function signOut(userId: string, ends: (session: Session) => boolean): void {
    sessions = sessions.filter(held => held.userId !== userId || !ends(held));
    signals.send('signedOut', userId);
  }

  const guard: Accounts['guard'] = async request => {
    const tokenHash = tokenHashOf(request);
    const session = sessions.find(held => held.tokenHash.equals(tokenHash));
    if (!session) throw signedOut();
    request.session = session;
  };

  async function routes(app: FastifyInstance): Promise<void> {
    const guarded = { onRequest: guard };

    app.get('/auth/options', () => OPTIONS);

    app.post('/auth/apple', () => {
      throw new Failure(404, 'notSetUp', 'The stand-in has no Apple.');
    });

    app.post('/auth/register', ({ body }, reply) => {
      const { email, password, timeZone } = v.parse(RegistrationSchema, body);
      if (logins.some(login => login.user.email === email))
        throw new Failure(409, 'emailTaken', 'This address has an account.');
      const id = randomUUID();
      const user: User = {
        id,
        email,
        authMethod: 'password',
        createdAt: now(),
      };
      logins.push({ user, password });
      owners.set(id, newOwner(timeZone, now()));
      return reply.code(201).send(signIn(user));
    });

    app.post('/auth/login', ({ body }) => {
      const { email, password } = v.parse(CredentialsSchema, body);
      const login = logins.find(({ user }) => user.email === email);
      if (login?.password !== password)
        throw new Failure(401, 'wrongCredentials', 'No such login.');
      return signIn(login.user);
    });

    app.post('/auth/logout', guarded, ({ session }, reply) => {
      signOut(session.userId, held => held === session);
      return reply.code(204).send();
    });

    app.put('/account/password', guarded, ({ session, body }, reply) => {
      const { currentPassword, password } = v.parse(PasswordChangeSchema, body);
      const login = logins.find(({ user }) => user.id === session.userId);
      if (login?.password !== currentPassword)
        throw new Failure(400, 'wrongPassword', 'The password is wrong.');
      login.password = password;
      signOut(session.userId, held => held !== session);
      return reply.code(204).send();
    });

    app.delete('/account', guarded, ({ session }, reply) => {
      logins = logins.filter(({ user }) => user.id !== session.userId);
      owners.delete(session.userId);
      signOut(session.userId, () => true);
      return reply.code(204).send();
    });
  }

  return {
    guard,
    routes,
    stillOpen: async asked => sessions.filter(held => asked.includes(held)),
  };
}
