import { createHash, randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import { decodeJwt, type JWTPayload, UnsecuredJWT } from 'jose';

import type { AppleProof } from '../../../../core/schemas/account.schema';
import { Issuer } from '../../../../dev/apple/issuer';
import { newAccount } from '../../../../test/account';
import { clientOf, outcomeOf } from '../../../../test/client';
import { allRows } from '../../../../test/database';
import { ISTANBUL } from '../../../../test/lists';
import {
  type ServerWithStandIns,
  startServerWithStandIns,
} from '../../../../test/standIns';

let server: ServerWithStandIns;
beforeAll(async () => {
  server = await startServerWithStandIns();
});
afterAll(() => server.close());

const hex = (nonce: string) => createHash('sha256').update(nonce).digest('hex');
const signIn = (proof: AppleProof, at = server) =>
  clientOf(at).account.loginWithApple(proof);

/** What an iPhone sends after its user has agreed. */
async function proofOf(
  claims: JWTPayload = {},
  at = server,
): Promise<AppleProof> {
  const { nonce } = await clientOf(at).account.appleChallenge();
  const credential = await at.apple.issuer.authorize({
    sub: randomUUID(),
    aud: 'app.denk',
    nonce: hex(nonce),
    ...claims,
  });
  return { ...credential, nonce, timeZone: ISTANBUL };
}

describe('an Apple account', () => {
  it('is found by its subject, whatever becomes of its address', async () => {
    const sub = randomUUID();
    const first = await signIn(await proofOf({ sub }));
    expect(first.user).toMatchObject({ email: null, authMethod: 'apple' });
    expect(
      (await clientOf(server, first).sync.fetch(0)).changes.profile?.timeZone,
    ).toBe(ISTANBUL);

    const user = { ...first.user, email: 'relay@example.com' };
    expect(
      (await signIn(await proofOf({ sub, email: user.email }))).user,
    ).toEqual(user);
    expect((await signIn(await proofOf({ sub }))).user).toEqual(user);
  });

  it('is never merged with another account of the same address', async () => {
    const { email, user, signInAgain } = await newAccount(server);
    const [one, another] = [
      await signIn(await proofOf({ email })),
      await signIn(await proofOf({ email })),
    ];
    expect(new Set([user.id, one.user.id, another.user.id]).size).toBe(3);
    expect((await signInAgain()).user).toEqual(user);
  });

  it('keeps its refresh token encrypted, and revokes it on deletion', async () => {
    const sub = randomUUID();
    const backend = clientOf(server, await signIn(await proofOf({ sub })));
    const { refreshTokens } = server.apple.issuer;
    const [token] = [...refreshTokens].find(([, holder]) => holder === sub)!;
    expect((await allRows(server.databaseUrl)).join()).not.toContain(token);

    await backend.account.delete();
    expect(refreshTokens.has(token)).toBe(false);
    expect((await allRows(server.databaseUrl)).join()).not.toContain(sub);
  });

  it('can be deleted while Apple is down, though not signed in to', async () => {
    const own = await startServerWithStandIns();
    own.app.log.level = 'silent';
    const backend = clientOf(own, await signIn(await proofOf({}, own), own));
    const late = await proofOf({}, own);
    await own.apple.close();

    const outcomes = [
      await outcomeOf(signIn(late, own)),
      await outcomeOf(backend.account.delete()),
      await outcomeOf(backend.sync.fetch(0)),
    ];
    await own.close();
    expect(outcomes).toEqual(['502 appleUnreachable', 'ok', '401 signedOut']);
  });
});

describe('a proof', () => {
  async function altered(
    change: (proof: AppleProof) => Promise<Partial<AppleProof>>,
  ) {
    const proof = await proofOf();
    return { ...proof, ...(await change(proof)) };
  }

  const BAD: Record<string, () => Promise<AppleProof>> = {
    'for another app': () => proofOf({ aud: 'app.other' }),
    'from another issuer': () => proofOf({ iss: 'https://example.com' }),
    'that has expired': () => proofOf({ exp: server.clock.now() / 1000 - 1 }),
    'that never expires': () => proofOf({ exp: undefined }),
    'without a nonce': () => proofOf({ nonce: undefined }),
    'with a nonce that we did not issue': async () => ({
      ...(await proofOf({ nonce: hex('own') })),
      nonce: 'own',
    }),
    'with the nonce of another challenge': () =>
      altered(async () => ({ nonce: (await proofOf()).nonce })),
    'with the code of another user': () =>
      altered(async () => ({
        authorizationCode: (await proofOf()).authorizationCode,
      })),
    'with a made-up code': () =>
      altered(async () => ({ authorizationCode: 'made up' })),
    'whose token is no token': () =>
      altered(async () => ({ identityToken: 'made up' })),
    'whose token is not signed': () =>
      altered(async ({ identityToken }) => ({
        identityToken: new UnsecuredJWT(decodeJwt(identityToken)).encode(),
      })),
    'signed with another key': () =>
      altered(async proof => {
        const { identityToken } = await new Issuer(
          () => '',
          Date.now,
        ).authorize(decodeJwt(proof.identityToken));
        return { identityToken };
      }),
    'whose nonce was used before': () =>
      altered(async proof => {
        await signIn(proof);
        return server.apple.issuer.authorize(decodeJwt(proof.identityToken));
      }),
    'whose challenge is too old': async () => {
      const proof = await proofOf({ exp: 2 ** 32 });
      server.clock.set(server.clock.now() + 15 * millisecondsInMinute);
      return proof;
    },
  };

  it.each(Object.entries(BAD))('%s is refused', async (_, make) => {
    expect(await outcomeOf(signIn(await make()))).toBe('401 appleRefused');
  });
});

describe('the return from Apple’s page', () => {
  const post = (fields: Record<string, string>) =>
    fetch(`${server.address}/auth/apple/return`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });

  it('passes on what was posted as text, for a state that we issued', async () => {
    const { state } = await clientOf(server).account.appleChallenge();
    const page = await (
      await post({ state, code: '"><img src=x>', id_token: 'a.b.c' })
    ).text();
    expect(page).toContain('id_token=a.b.c');
    expect(page).not.toContain('<img');
  });

  it('passes on no token for any other state', async () => {
    const reply = await post({
      state: 'made up',
      code: 'c',
      id_token: 'a.b.c',
    });
    expect(reply.status).toBe(400);
    expect(await reply.text()).not.toContain('a.b.c');
  });
});
