import { fold } from '../../../core/helpers/text.helper';
import { namesIn } from '../vocabulary/names';

import { type Ending, type Stem, stemsOf } from './endings';
import { allEntries } from './meanings';
import { remembering } from './remembering';
import type { Meaning } from './terms';

type Branch = { meaning?: Meaning; name: string; next?: Map<string, Branch> };

export type Match = {
  meaning: Meaning;
  name: string;
  ending: Ending;
  words: number;
};

const ROOT: Branch = { name: '' };

/** Every word of every name, folded. */
export const WORDS = new Set<string>();

/** People drop a compound's ending: "tam buğday ekmek", "2 yemek kaşık". */
function withoutOwner(word: string): string {
  return word.length < 5
    ? word
    : word.replace(/(?<=[aeiou])s[iu]$|[iu]$/, '').replace(/g$/, 'k');
}

function add(words: string[], meaning: Meaning): void {
  let branch = ROOT;
  for (const word of words) {
    WORDS.add(word);
    branch.next ??= new Map();
    const child = branch.next.get(word) ?? {
      name: `${branch.name} ${word}`.trim(),
    };
    branch.next.set(word, child);
    branch = child;
  }
  branch.meaning ??= meaning;
}

const NAMES = allEntries().flatMap(([names, meaning]) =>
  namesIn(fold(names)).map(name => ({ words: name.split(/[\s-]+/), meaning })),
);
for (const { words, meaning } of NAMES) add(words, meaning);
for (const { words, meaning } of NAMES)
  if (words.length > 1 && (meaning.kind === 'food' || meaning.kind === 'unit'))
    add([...words.slice(0, -1), ...words.slice(-1).map(withoutOwner)], meaning);

/** The ways to read a folded word as one of the vocabulary's. */
export const knownStems = remembering((word): Stem[] =>
  stemsOf(word).filter(stem => WORDS.has(stem.word)),
);

const STARTS = new Set<string>();
for (const word of WORDS)
  for (let end = word.length - 1; end > 0; end--)
    STARTS.add(word.slice(0, end));

/** Whether some word of the vocabulary goes on from these letters. */
export function startsWord(letters: string): boolean {
  return STARTS.has(letters);
}

/** Short words take no endings: "onu" is no number, and "adı" no unit. */
function takes({ kind }: Meaning, { word, ending }: Stem): boolean {
  if (ending === 'none' || kind === 'food') return true;
  if (kind === 'number' || kind === 'andAHalf')
    return ending === 'at' && word.length > 2;
  if (kind === 'unit' || kind === 'otherUnit') return word.length > 2;
  if (kind === 'meal' || kind === 'day') return word.length > 3;
  return (
    (kind === 'option' || kind === 'cooked' || kind === 'group') &&
    word.length > 3
  );
}

/** The longest name that these words begin with. Each word comes as its possible stems. */
export function matchName(
  wordAt: (index: number) => Stem[],
  branch = ROOT,
  index = 0,
): Match | null {
  let best: Match | null = null;
  for (const stem of wordAt(index)) {
    const child = branch.next?.get(stem.word);
    if (!child) continue;
    const goesOn =
      child.next &&
      (stem.ending === 'none' ||
        stem.ending === 'owned' ||
        stem.ending === 'plural');
    const match =
      (goesOn ? matchName(wordAt, child, index + 1) : null) ??
      (child.meaning && takes(child.meaning, stem)
        ? {
            meaning: child.meaning,
            name: child.name,
            ending: stem.ending,
            words: index + 1,
          }
        : null);
    if (match && match.words > (best?.words ?? 0)) best = match;
  }
  return best;
}

/** What one word means by itself. */
export function kindOf(stems: Stem[]): Meaning['kind'] | undefined {
  return matchName(at => (at === 0 ? stems : []))?.meaning.kind;
}

export const isName = remembering(
  word => kindOf(knownStems(word)) !== undefined,
);
