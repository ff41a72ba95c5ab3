import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, queryOnce } from '../dev/database';

/** An empty database that nothing else uses. */
export async function createTestDatabase() {
  const name = `denk_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => dropDatabase(name),
  };
}

/** Every row of every table, as text that starts with the table's name. */
export async function allRows(url: string): Promise<string[]> {
  const tables = await queryOnce<{ name: string }>(
    url,
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rows = await queryOnce<{ text: string }>(
    url,
    tables
      .map(
        ({ name }) =>
          `select '${name} ' || entry::text as text from ${name} entry`,
      )
      .join(' union all '),
  );
  return rows.map(row => row.text).sort();
}
