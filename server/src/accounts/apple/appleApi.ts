import { decodeJwt, SignJWT } from 'jose';
import * as v from 'valibot';

import type { AppleSettings } from '../../settings';

/** Denk as one of its clients at Apple: the iOS app, or the web and Android. */
export type Caller = { apple: AppleSettings; clientId: string; now: number };

/** Shorter than the app waits for us. */
export const APPLE_TIMEOUT_MS = 4000;
const SECRET_LIFE_MS = 5 * 60_000;

const RefusalSchema = v.object({ error: v.string() });
const TokensSchema = v.object({
  refresh_token: v.string(),
  id_token: v.string(),
});

export class AppleError extends Error {
  override name = 'AppleError';
  /** OAuth's word for it, such as `invalid_grant`. */
  readonly code: string;

  constructor(code: string) {
    super(`Apple answered ${code}`);
    this.code = code;
  }
}

function clientSecret({ apple, clientId, now }: Caller): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience(apple.url)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + SECRET_LIFE_MS))
    .sign(apple.privateKey);
}

async function post(
  caller: Caller,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await fetch(caller.apple.url + path, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: caller.clientId,
      client_secret: await clientSecret(caller),
    }),
    signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new AppleError(v.parse(RefusalSchema, await response.json()).error);
  return response;
}

export async function exchangeCode(
  caller: Caller,
  code: string,
): Promise<{ sub?: string; refreshToken: string }> {
  const { web } = caller.apple;
  const response = await post(caller, '/auth/token', {
    grant_type: 'authorization_code',
    code,
    ...(web?.clientId === caller.clientId && { redirect_uri: web.redirectUri }),
  });
  const tokens = v.parse(TokensSchema, await response.json());
  return {
    sub: decodeJwt(tokens.id_token).sub,
    refreshToken: tokens.refresh_token,
  };
}

export async function revokeToken(
  caller: Caller,
  token: string,
): Promise<void> {
  await post(caller, '/auth/revoke', {
    token,
    token_type_hint: 'refresh_token',
  });
}
