import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { TRY_WINDOW_MINUTES } from '../../core/schemas/account.schema';

import type { Context } from './context';
import { Failure } from './failures';
import { sha256 } from './secrets';

export type Allowance = { scope: string; limit: number; windowMs: number };

export const TRY_WINDOW_MS = TRY_WINDOW_MINUTES * millisecondsInMinute;

/** Counts a try before it is made, across all processes, and refuses one past the allowance. */
export async function countTry(
  { db, now }: Context,
  { scope, limit, windowMs }: Allowance,
  subject: string,
): Promise<void> {
  const isOver = sql`tries.expires_at <= ${new Date(now())}`;
  const { count, expires_at } = await db
    .insertInto('tries')
    .values({
      subject_hash: sha256(subject),
      scope,
      count: 1,
      expires_at: new Date(now() + windowMs),
    })
    .onConflict(conflict =>
      conflict.columns(['subject_hash', 'scope']).doUpdateSet({
        count: sql`case when ${isOver} then 1 else tries.count + 1 end`,
        expires_at: sql`case when ${isOver} then excluded.expires_at else tries.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (count <= limit) return;

  const seconds = Math.ceil((expires_at.getTime() - now()) / 1000);
  throw new Failure(429, 'tooManyTries', 'Too many tries. Try again later.', {
    headers: { 'retry-after': String(seconds) },
  });
}

/** An IPv6 client counts as its /64, since it may use any address in it. */
function networkOf(address: string): string {
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : address;
}

export function countAddressTry(
  context: Context,
  scope: string,
  request: FastifyRequest,
): Promise<void> {
  const limit = context.settings.triesPerAddress;
  return countTry(
    context,
    { scope, limit, windowMs: TRY_WINDOW_MS },
    networkOf(request.ip),
  );
}

export async function clearTries(
  { db }: Context,
  { scope }: Allowance,
  subject: string,
): Promise<void> {
  await db
    .deleteFrom('tries')
    .where('subject_hash', '=', sha256(subject))
    .where('scope', '=', scope)
    .execute();
}
