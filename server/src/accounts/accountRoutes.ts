import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  CredentialsSchema,
  RegistrationSchema,
} from '../../../core/schemas/account.schema';
import type { Context } from '../context';
import { Failure } from '../failures';
import { createOwner } from '../sync/createOwner';
import { countAddressTry } from '../tries';

import { guard } from './guard';
import { endSession, openSession } from './sessions';

export async function accountRoutes(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { now } = context;

  app.post('/auth/register', async (request, reply) => {
    const { email, password, timeZone } = v.parse(
      RegistrationSchema,
      request.body,
    );
    await countAddressTry(context, 'register', request);
    const password_hash = await hash(password);
    reply.code(201);
    return context.db.transaction().execute(async db => {
      const user = await db
        .insertInto('users')
        .values({
          id: randomUUID(),
          email,
          password_hash,
          created_at: new Date(now()),
        })
        .onConflict(conflict => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user)
        throw new Failure(409, 'emailTaken', 'This address has an account.');
      await createOwner(db, user.id, timeZone, now());
      return openSession({ db, now }, user);
    });
  });

  app.post('/auth/login', async request => {
    const { email, password } = v.parse(CredentialsSchema, request.body);
    await countAddressTry(context, 'signIn', request);
    const user = await context.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .where('apple_sub', 'is', null)
      .executeTakeFirst();
    if (!user?.password_hash || !(await verify(user.password_hash, password)))
      throw new Failure(
        401,
        'wrongCredentials',
        'The e-mail address or password is wrong.',
      );
    return openSession(context, user);
  });

  app.post(
    '/auth/logout',
    { onRequest: guard(context) },
    async (request, reply) => {
      await endSession(context, request.session);
      context.signals.send('signedOut', request.session.userId);
      return reply.code(204).send();
    },
  );
}
