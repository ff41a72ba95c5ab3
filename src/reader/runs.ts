type Test<T> = (entry: T, at: number) => unknown;

/** The entries before the first that passes the test; all of them if none does. */
export function upTo<T>(list: T[], test: Test<T>): T[] {
  for (let at = 0; at < list.length; at++)
    if (test(list[at] as T, at)) return list.slice(0, at);
  return list;
}

/** The entries from the first that passes the test; none if none does. */
export function onFrom<T>(list: T[], test: Test<T>): T[] {
  const start = list.findIndex(test);
  return start < 0 ? [] : list.slice(start);
}

/** Cuts a list before each entry that passes the test. The first run may be empty. */
export function cutBefore<T>(list: T[], test: Test<T>): T[][] {
  const runs: T[][] = [[]];
  list.forEach((entry, at) => {
    if (test(entry, at)) runs.push([]);
    runs[runs.length - 1]?.push(entry);
  });
  return runs;
}

/** The entries that share a key, in the order in which each key first comes. */
export function groupBy<T>(list: T[], keyOf: (entry: T) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  for (const entry of list) {
    const key = keyOf(entry);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** How often each entry comes. */
export function tally<T>(list: T[]): Map<T, number> {
  const counts = new Map<T, number>();
  for (const entry of list) counts.set(entry, (counts.get(entry) ?? 0) + 1);
  return counts;
}

/** As `lists.flat()`, which engines run many times slower. */
export function flattened<T>(lists: T[][]): T[] {
  const all: T[] = [];
  for (const list of lists) for (const entry of list) all.push(entry);
  return all;
}

/** As `list.flatMap(pieces)`, for the same reason. */
export function flatMapped<T, U>(
  list: readonly T[],
  pieces: (entry: T, at: number) => U[],
): U[] {
  const all: U[] = [];
  list.forEach((entry, at) => {
    for (const piece of pieces(entry, at)) all.push(piece);
  });
  return all;
}
