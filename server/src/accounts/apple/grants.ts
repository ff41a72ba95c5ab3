import { compactDecrypt, CompactEncrypt } from 'jose';

import type { Context } from '../../context';
import type { AppleSettings } from '../../settings';
import type { AccountTables } from '../tables';

import { revokeToken } from './appleApi';
import type { AppleIdentity } from './identity';

// Apple's refresh token is kept for one purpose: to revoke it when the account is deleted.
type Grant = AccountTables['apple_grants'];

export async function keepGrant(
  db: Context['db'],
  { tokenKey }: AppleSettings,
  userId: string,
  { clientId, refreshToken }: AppleIdentity,
): Promise<void> {
  const sealed_token = await new CompactEncrypt(
    new TextEncoder().encode(refreshToken),
  )
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(tokenKey);
  await db
    .insertInto('apple_grants')
    .values({ user_id: userId, client_id: clientId, sealed_token })
    .onConflict(conflict =>
      conflict.columns(['user_id', 'client_id']).doUpdateSet({ sealed_token }),
    )
    .execute();
}

export function grantsOf({ db }: Context, userId: string): Promise<Grant[]> {
  return db
    .selectFrom('apple_grants')
    .selectAll()
    .where('user_id', '=', userId)
    .execute();
}

async function revoke(
  { settings: { apple }, now }: Context,
  grant: Grant,
): Promise<void> {
  if (!apple) throw new Error('Apple is no longer set up');
  const { plaintext } = await compactDecrypt(
    grant.sealed_token,
    apple.tokenKey,
  );
  await revokeToken(
    { apple, clientId: grant.client_id, now: now() },
    new TextDecoder().decode(plaintext),
  );
}

/** Never fails: an account is deleted whatever Apple says. */
export async function revokeGrants(
  context: Context,
  grants: Grant[],
): Promise<void> {
  await Promise.all(
    grants.map(grant =>
      revoke(context, grant).catch(err =>
        context.log.warn({ err }, 'An Apple token was not revoked'),
      ),
    ),
  );
}
