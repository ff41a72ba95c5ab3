import { hash, verify } from '@node-rs/argon2';

/** OWASP's cost for argon2id, which is the library's default kind. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashSecret(secret: string): Promise<string> {
  return hash(secret, COST);
}

/** Takes as long when there is nothing to match, so the time tells nobody whether there is. */
export async function matches(
  hashed: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (hashed) return verify(hashed, secret);
  await hashSecret(secret);
  return false;
}
