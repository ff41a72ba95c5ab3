import { type Kysely, type Migration, Migrator } from 'kysely';

import * as accounts from './001_accounts';

/** A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
};

/** Runs in one transaction under an advisory lock, so processes may start together. */
export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}
