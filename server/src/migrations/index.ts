import { type Kysely, type Migration, Migrator } from 'kysely';

import * as accounts from './001_accounts';
import * as lists from './002_lists';
import * as sharing from './003_sharing';

/** A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_lists': lists,
  '003_sharing': sharing,
};

/** Runs in one transaction under an advisory lock, so processes may start together. */
export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}
