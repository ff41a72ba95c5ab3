import type { Pocket } from '../types/device.type';

/** Values by their whole storage key; null for a key to remove. */
type Writes = Map<string, unknown>;

export function writesIn(pocket: Pocket | null): Writes {
  try {
    return new Map(Object.entries(JSON.parse(pocket?.read() ?? '{}')));
  } catch {
    // Every write looks here, and a damaged text must not fail them all.
    return new Map();
  }
}

/** All tabs and accounts share the pocket, so each changes only the keys that it answers for. */
export function changePocket(
  pocket: Pocket | null,
  change: (writes: Writes) => void,
): void {
  if (!pocket) return;
  const writes = writesIn(pocket);
  const wasEmpty = writes.size === 0;
  change(writes);
  if (writes.size > 0) pocket.write(JSON.stringify(Object.fromEntries(writes)));
  else if (!wasEmpty) pocket.clear();
}
