import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Takes every stored entry and returns them as the next format has them. */
export type Migration = (
  entries: Record<string, string>,
) => Record<string, string>;

/** The first entry turns format 1 into 2, and so on. A released one never changes. */
const MIGRATIONS: Migration[] = [];

const FORMAT_KEY = 'format';

/** Brings what an earlier release stored up to this release's format. */
export async function upgradeStorage(
  storage: AsyncStorage,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const current = migrations.length + 1;
  const stored = await storage.getItem(FORMAT_KEY);
  if (stored === null) return storage.setItem(FORMAT_KEY, String(current));
  if (Number(stored) === current) return;
  if (Number(stored) > current)
    throw new Error('This storage was written by a later release');

  const before = (await storage.getMany(await storage.getAllKeys())) as Record<
    string,
    string
  >;
  const after = migrations
    .slice(Number(stored) - 1)
    .reduce((entries, migrate) => migrate(entries), before);
  // One write, so that a crash leaves the old format or the new one, never half of each.
  await storage.setMany({ ...after, [FORMAT_KEY]: String(current) });
  await storage.removeMany(
    Object.keys(before).filter(key => key !== FORMAT_KEY && !(key in after)),
  );
}
