import { CamelCasePlugin, type Kysely } from 'kysely';

import type { AccountTables } from '../accounts/tables';
import { batched } from '../batched';
import type { Context } from '../context';

import type {
  Audience,
  FollowRecord,
  ShareReader,
  ShareRecord,
  ShareStore,
  ShareWriter,
} from './shareStore';

type Tables = AccountTables & {
  owners: { id: string; revision: number };
  shares: ShareRecord;
  follows: FollowRecord;
};

function readerOn(db: Kysely<Tables>): ShareReader {
  return {
    findShare: (by, value) =>
      db
        .selectFrom('shares')
        .selectAll()
        .where(by, '=', value)
        .executeTakeFirst(),
    findFollows: (by, value) =>
      db
        .selectFrom('follows')
        .innerJoin('shares', 'shares.ownerId', 'follows.ownerId')
        .selectAll('follows')
        .select(['active', 'ownerName'])
        .where(`follows.${by}`, '=', value)
        .orderBy('createdAt')
        .orderBy('id')
        .execute(),
  };
}

function writerOn(db: Kysely<Tables>): ShareWriter {
  return {
    ...readerOn(db),
    putShare: async ({ ownerId, ...fields }) => {
      await db
        .insertInto('shares')
        .values({ ownerId, ...fields })
        .onConflict(held => held.column('ownerId').doUpdateSet(fields))
        .execute();
    },
    putFollow: async follow => {
      const { id, ownerId, followerId, followerName, notify, createdAt } =
        follow;
      await db
        .insertInto('follows')
        .values({ id, ownerId, followerId, followerName, notify, createdAt })
        .onConflict(held =>
          held.column('id').doUpdateSet({ followerName, notify }),
        )
        .execute();
    },
    deleteFollow: async id => {
      await db.deleteFrom('follows').where('id', '=', id).execute();
    },
  };
}

const OWNERS_AT_ONCE = 100;

/** A prepared statement, since every event for followers passes here. */
function audienceFinder({ pool }: Context): ShareStore['audienceOf'] {
  return batched(OWNERS_AT_ONCE, async ownerIds => {
    const { rows } = await pool.query<Audience & { ownerId: string }>({
      name: 'find audiences',
      text: `select s.owner_id as "ownerId", s.owner_name as "ownerName",
               array(select follower_id from follows where owner_id = s.owner_id) as "followerIds"
             from shares s
             where s.active and s.owner_id = any((select $1::uuid[])::uuid[])`,
      values: [ownerIds],
    });
    return ownerIds.map(id => rows.find(row => row.ownerId === id) ?? null);
  });
}

export function postgresShareStore(context: Context): ShareStore {
  const db = context.db.withPlugin(new CamelCasePlugin()).withTables<Tables>();
  return {
    ...readerOn(db),
    audienceOf: audienceFinder(context),
    change: (userIds, work) =>
      db.transaction().execute(async transaction => {
        // Locked in one order, or two people who join each other at once would deadlock.
        const locked = transaction
          .selectFrom('owners')
          .select('id')
          .where('id', 'in', userIds)
          .orderBy('id')
          .forNoKeyUpdate();
        await transaction
          .updateTable('owners')
          .set(column => ({ revision: column('revision', '+', 1) }))
          .where('id', 'in', locked)
          .execute();
        return work(writerOn(transaction));
      }),
  };
}
