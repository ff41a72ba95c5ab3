import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as v from 'valibot';

import type { AppleProof } from '../../../../core/schemas/account.schema';
import type { Context } from '../../context';
import { Failure } from '../../failures';
import type { AppleSettings } from '../../settings';

import { APPLE_TIMEOUT_MS, AppleError, exchangeCode } from './appleApi';
import { nonceClaim } from './challenges';

export type AppleIdentity = {
  sub: string;
  email: string | null;
  clientId: string;
  refreshToken: string;
};

const ClaimsSchema = v.object({
  sub: v.string(),
  aud: v.string(),
  nonce: v.optional(v.string()),
  email: v.nullish(v.string(), null),
});

const BAD_TOKEN = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** The proof is at fault, and not Apple, the network or our own key. */
function isBadProof(error: unknown): boolean {
  return error instanceof AppleError
    ? error.code === 'invalid_grant'
    : BAD_TOKEN.some(kind => error instanceof kind);
}

/** Returns what tells whom a proof stands for: null if Apple does not vouch for it. */
export function createIdentifier(
  { now }: Context,
  apple: AppleSettings,
): (proof: AppleProof) => Promise<AppleIdentity | null> {
  const keys = createRemoteJWKSet(new URL('/auth/keys', apple.url), {
    timeoutDuration: APPLE_TIMEOUT_MS,
  });

  async function identify(proof: AppleProof): Promise<AppleIdentity | null> {
    const { payload } = await jwtVerify(proof.identityToken, keys, {
      algorithms: ['RS256'],
      issuer: apple.url,
      audience: apple.web
        ? [apple.bundleId, apple.web.clientId]
        : apple.bundleId,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now()),
    });
    const { sub, aud: clientId, nonce, email } = v.parse(ClaimsSchema, payload);
    if (nonce !== nonceClaim(proof.nonce)) return null;

    const granted = await exchangeCode(
      { apple, clientId, now: now() },
      proof.authorizationCode,
    );
    return granted.sub === sub ? { ...granted, sub, email, clientId } : null;
  }

  return proof =>
    identify(proof).catch(cause => {
      if (isBadProof(cause)) return null;
      throw new Failure(
        502,
        'appleUnreachable',
        'Apple gave no usable answer.',
        { cause },
      );
    });
}
