/** Groups entries by a key, in the order that each key first appears. */
export function gather<T>(
  entries: readonly T[],
  keyOf: (entry: T) => unknown,
): [T, ...T[]][] {
  const groups = new Map<unknown, [T, ...T[]]>();
  for (const entry of entries) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}
