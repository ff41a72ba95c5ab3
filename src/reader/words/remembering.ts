const MOST_WORDS = 20_000;

/** Lists repeat their words and cells, so the work on each is done once. */
export function remembering<T>(work: (word: string) => T): (word: string) => T {
  const known = new Map<string, T>();
  return word => {
    const earlier = known.get(word);
    if (earlier !== undefined) return earlier;
    if (known.size > MOST_WORDS) known.clear();
    const result = work(word);
    known.set(word, result);
    return result;
  };
}
