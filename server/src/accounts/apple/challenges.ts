import { stringify } from 'node:querystring';

import { millisecondsInMinute } from 'date-fns/constants';
import type { InferOutput } from 'valibot';

import type { AppleChallengeSchema } from '../../../../core/schemas/account.schema';
import type { Context } from '../../context';
import { randomSecret, sha256 } from '../../secrets';
import type { AppleSettings } from '../../settings';

const LIFE_MS = 15 * millisecondsInMinute;

/** The nonce as an identity token carries it. Only the device that asked knows the raw one. */
export function nonceClaim(nonce: string): string {
  return sha256(nonce).toString('hex');
}

export async function issueChallenge(
  { db, now }: Context,
  { url, web }: AppleSettings,
): Promise<InferOutput<typeof AppleChallengeSchema>> {
  const [nonce, state] = [randomSecret(), randomSecret()];
  await db
    .insertInto('apple_challenges')
    .values({
      nonce_hash: sha256(nonce),
      state_hash: sha256(state),
      expires_at: new Date(now() + LIFE_MS),
    })
    .execute();
  if (!web) return { nonce, state, web };

  // Apple wants a space as %20, which URLSearchParams would write as +.
  const query = stringify({
    client_id: web.clientId,
    redirect_uri: web.redirectUri,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state,
    nonce: nonceClaim(nonce),
  });
  return {
    nonce,
    state,
    web: { ...web, authorizeUrl: `${url}/auth/authorize?${query}` },
  };
}

export async function isOpenState(
  { db, now }: Context,
  state: string,
): Promise<boolean> {
  const challenge = await db
    .selectFrom('apple_challenges')
    .select('expires_at')
    .where('state_hash', '=', sha256(state))
    .where('expires_at', '>', new Date(now()))
    .executeTakeFirst();
  return Boolean(challenge);
}

/** True only the first time, and only for a nonce that this server issued. */
export async function spendNonce(
  { db, now }: Context,
  nonce: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('apple_challenges')
    .where('nonce_hash', '=', sha256(nonce))
    .where('expires_at', '>', new Date(now()))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
