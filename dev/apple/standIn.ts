import { randomBytes } from 'node:crypto';

import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';

import { sha256 } from '../../server/src/secrets';

import { Issuer, TEAM_ID } from './issuer';
import { CONSENT_PAGE, postingPage } from './pages';

type Posted = { Body: Record<string, string> };
type Consent = {
  Querystring: Record<'client_id' | 'redirect_uri' | 'state' | 'nonce', string>;
  Body: { email: string; cancel?: string };
};

export type AppleStandIn = {
  issuer: Issuer;
  /** With PUBLIC_URL, the settings that make a server take this for Apple. */
  environment: Record<string, string>;
  close: () => Promise<void>;
};

function addPages(app: FastifyInstance, issuer: Issuer): void {
  app.get('/auth/authorize', (_, reply) =>
    reply.type('text/html').send(CONSENT_PAGE),
  );

  app.post<Consent>('/auth/authorize', async ({ query, body }, reply) => {
    const { client_id: aud, redirect_uri, state, nonce } = query;
    const { email, cancel } = body;
    reply.type('text/html');
    if (cancel)
      return postingPage(redirect_uri, {
        state,
        error: 'user_cancelled_authorize',
      });

    const sub = sha256(email).toString('base64url');
    const given = await issuer.authorize(
      { sub, aud, nonce, email },
      redirect_uri,
    );
    return postingPage(redirect_uri, {
      state,
      code: given.authorizationCode,
      id_token: given.identityToken,
    });
  });
}

function addApi(app: FastifyInstance, issuer: Issuer): void {
  app.get('/auth/keys', () => issuer.keySet());

  app.post<Posted>('/auth/token', async ({ body }, reply) => {
    if (!(await issuer.knowsClient(body)))
      return reply.code(400).send({ error: 'invalid_client' });
    return (
      (await issuer.exchange(body)) ??
      reply.code(400).send({ error: 'invalid_grant' })
    );
  });

  app.post<Posted>('/auth/revoke', async ({ body }, reply) => {
    if (!(await issuer.knowsClient(body)))
      return reply.code(400).send({ error: 'invalid_client' });
    issuer.refreshTokens.delete(body.token ?? '');
    return reply.send();
  });
}

export async function startAppleStandIn(
  now: () => number,
): Promise<AppleStandIn> {
  const app = Fastify({ forceCloseConnections: true });
  const issuer = new Issuer(() => app.listeningOrigin, now);
  await app.register(formBody);
  addPages(app, issuer);
  addApi(app, issuer);

  return {
    issuer,
    environment: {
      APPLE_URL: await app.listen({ host: '127.0.0.1', port: 0 }),
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'STANDINKEY',
      APPLE_PRIVATE_KEY: String(
        issuer.teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
      APPLE_TOKEN_KEY: randomBytes(32).toString('hex'),
      APPLE_SERVICES_ID: 'app.denk.web',
    },
    close: () => app.close(),
  };
}
