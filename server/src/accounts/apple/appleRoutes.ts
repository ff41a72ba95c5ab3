import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  AppleProofSchema,
  type SignIn,
} from '../../../../core/schemas/account.schema';
import type { Context } from '../../context';
import { Failure } from '../../failures';
import { APPLE_RETURN_PATH, type AppleSettings } from '../../settings';
import { countAddressTry } from '../../tries';
import { openSession } from '../sessions';
import { createUser } from '../users';

import { isOpenState, issueChallenge, spendNonce } from './challenges';
import { keepGrant } from './grants';
import { type AppleIdentity, createIdentifier } from './identity';
import { RETURN_PAGE_HEADERS, returnPage } from './returnPage';

const ReturnSchema = v.object({
  state: v.string(),
  code: v.optional(v.string(), ''),
  id_token: v.optional(v.string(), ''),
  error: v.optional(v.string(), ''),
});

/** Finds the account by Apple's `sub` alone, creating it the first time. */
function signIn(
  context: Context,
  apple: AppleSettings,
  identity: AppleIdentity,
  timeZone: string,
): Promise<SignIn> {
  const { now } = context;
  const { sub, email } = identity;
  return context.db.transaction().execute(async db => {
    await createUser({ db, now }, { apple_sub: sub, email }, timeZone);
    const user = await db
      .updateTable('users')
      .set(({ fn, val }) => ({ email: fn.coalesce(val(email), 'email') }))
      .where('apple_sub', '=', sub)
      .returningAll()
      .executeTakeFirstOrThrow();
    await keepGrant(db, apple, user.id, identity);
    return openSession({ db, now }, user);
  });
}

/** Apple's page posts here, for the web and Android. It is the only route that takes a form. */
async function returnRoute(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  await app.register(formBody);
  app.post(APPLE_RETURN_PATH, async ({ body }, reply) => {
    const fields = v.parse(ReturnSchema, body);
    const isOurs = await isOpenState(context, fields.state);
    return reply
      .code(isOurs ? 200 : 400)
      .headers(RETURN_PAGE_HEADERS)
      .send(
        returnPage(
          isOurs ? fields : { state: fields.state, error: 'unknown_state' },
        ),
      );
  });
}

export async function appleRoutes(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { apple } = context.settings;
  if (!apple) {
    app.post('/auth/apple', () => {
      throw new Failure(
        404,
        'notSetUp',
        'This server is not set up for Apple.',
      );
    });
    return;
  }

  const identify = createIdentifier(context, apple);
  await app.register(returnRoute, context);

  app.post('/auth/apple/challenge', async request => {
    await countAddressTry(context, 'signIn', request);
    return issueChallenge(context, apple);
  });

  app.post('/auth/apple', async ({ body }) => {
    const proof = v.parse(AppleProofSchema, body);
    const identity =
      (await spendNonce(context, proof.nonce)) && (await identify(proof));
    if (!identity)
      throw new Failure(
        401,
        'appleRefused',
        'Apple does not vouch for this sign-in.',
      );
    return signIn(context, apple, identity, proof.timeZone);
  });
}
