import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase } from '../dev/database';

/** An empty database that nothing else uses. */
export async function createTestDatabase() {
  const name = `denk_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => dropDatabase(name),
  };
}
