import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { type JWTPayload, jwtVerify, SignJWT } from 'jose';

import type { AppleCredential } from '../../src/types/apple.type';

export const TEAM_ID = 'DENKTEAM01';
const KEY_ID = 'stand-in';

type Form = Record<string, string | undefined>;
type Grant = { claims: JWTPayload; redirectUri?: string };

/** Apple's side of signing in, from its documentation: real keys and signatures, made-up users. */
export class Issuer {
  /** The subject of each refresh token that has not been revoked. */
  readonly refreshTokens = new Map<string, string | undefined>();
  /** The pair whose private half a team downloads from Apple. */
  readonly teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly codes = new Map<string, Grant>();

  constructor(
    private readonly url: () => string,
    private readonly now: () => number,
  ) {}

  keySet(): object {
    const key = this.keys.publicKey.export({ format: 'jwk' });
    return { keys: [{ ...key, kid: KEY_ID, alg: 'RS256', use: 'sig' }] };
  }

  /** What a device gets once its user has agreed. */
  async authorize(
    claims: JWTPayload,
    redirectUri?: string,
  ): Promise<AppleCredential> {
    const authorizationCode = randomUUID();
    this.codes.set(authorizationCode, { claims, redirectUri });
    return { identityToken: await this.sign(claims), authorizationCode };
  }

  knowsClient({ client_id, client_secret = '' }: Form): Promise<boolean> {
    return jwtVerify(client_secret, this.teamKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: client_id,
      audience: this.url(),
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(this.now()),
    }).then(Boolean, () => false);
  }

  /** Null unless the code is unused, and was issued to this client and return address. */
  async exchange({
    code = '',
    client_id,
    redirect_uri,
  }: Form): Promise<object | null> {
    const grant = this.codes.get(code);
    this.codes.delete(code);
    if (
      !grant ||
      grant.claims.aud !== client_id ||
      grant.redirectUri !== redirect_uri
    )
      return null;

    const refresh_token = randomUUID();
    this.refreshTokens.set(refresh_token, grant.claims.sub);
    return { refresh_token, id_token: await this.sign(grant.claims) };
  }

  private sign(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(this.now() / 1000);
    return new SignJWT({ iss: this.url(), iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(this.keys.privateKey);
  }
}
