import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  type AuthOptions,
  CredentialsSchema,
  PasswordChangeSchema,
  RegistrationSchema,
} from '../../../core/schemas/account.schema';
import type { Context } from '../context';
import { changeAndAnnounce, ownerAndFollowers } from '../sharing/announce';
import { postgresShareStore } from '../sharing/postgresShareStore';
import { countAddressTry } from '../tries';

import { appleRoutes } from './apple/appleRoutes';
import { grantsOf, revokeGrants } from './apple/grants';
import { guard } from './guard';
import { changePassword, login, register } from './passwords';
import { resetRoutes } from './resetRoutes';
import { endSession } from './sessions';
import { deleteUser } from './users';

export async function accountRoutes(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { mail, apple, contactEmail } = context.settings;
  const guarded = { onRequest: guard(context) };
  const shareStore = postgresShareStore(context);
  await app.register(resetRoutes, context);
  await app.register(appleRoutes, context);

  app.get('/auth/options', async (): Promise<AuthOptions> => ({
    passwordReset: Boolean(mail),
    apple: { native: Boolean(apple), web: Boolean(apple?.web) },
    contactEmail,
  }));

  app.post('/auth/register', async (request, reply) => {
    const registration = v.parse(RegistrationSchema, request.body);
    await countAddressTry(context, 'register', request);
    return reply.code(201).send(await register(context, registration));
  });

  app.post('/auth/login', async request => {
    const credentials = v.parse(CredentialsSchema, request.body);
    await countAddressTry(context, 'signIn', request);
    return login(context, credentials);
  });

  app.post('/auth/logout', guarded, async ({ session }, reply) => {
    await endSession(context, session);
    return reply.code(204).send();
  });

  app.put('/account/password', guarded, async ({ session, body }, reply) => {
    await changePassword(context, session, v.parse(PasswordChangeSchema, body));
    return reply.code(204).send();
  });

  app.delete('/account', guarded, async ({ session }, reply) => {
    const grants = await grantsOf(context, session.userId);
    const userIds = await ownerAndFollowers(shareStore, session.userId);
    await deleteUser(context, session.userId);
    // The account is gone whatever comes of this, and followers also ask each minute.
    await changeAndAnnounce(
      { ...context, shareStore },
      userIds,
      async () => null,
    ).catch(err =>
      context.log.warn({ err }, 'Could not tell followers of a deletion'),
    );
    await revokeGrants(context, grants);
    return reply.code(204).send();
  });
}
