import { fold } from '../helpers/text.helper';
import type { Group, Language } from '../schemas/basics.schema';

import { type Food, FOODS } from './foods';

/** Hermes cannot sort Turkish. English names fall into place under this alphabet too. */
const ALPHABET = ' abcçdefgğhıijklmnoöpqrsştuüvwxyz';

/** Other words that people type for a word of the table. */
const SYNONYMS = new Map([
  ['yoghurt', 'yogurt'],
  ['eggplant', 'aubergine'],
  ['zucchini', 'courgette'],
  ['prawn', 'shrimp'],
  ['oatmeal', 'oats'],
  ['spaghetti', 'pasta'],
  ['spagetti', 'makarna'],
  ['hiyar', 'salatalik'],
]);

/** Endings that change within a name: "ekmek" in "çavdar ekmeği", "cherries" for "cherry". */
const ENDINGS: [RegExp, string][] = [
  [/(...)k$/, '$1g'],
  [/(...)t$/, '$1d'],
  [/(...)ies$/, '$1y'],
  [/(...)es$/, '$1'],
  [/(...)s$/, '$1'],
];

function sortKey(name: string, language: Language): string {
  const lower = name
    .replace(/İ/g, 'i')
    .replace(/I/g, language === 'tr' ? 'ı' : 'i')
    .toLowerCase();
  return String.fromCharCode(
    ...[...lower].map(letter => ALPHABET.indexOf(letter) + 1),
  );
}

function wordsOf(text: string): string[] {
  return fold(text)
    .split(/[\s,.()*-]+/)
    .filter(Boolean);
}

/** A food with the words of its name in the app's language, and in the other. */
type Entry = { food: Food; own: string[]; other: string[] };

function indexIn(language: Language): Entry[] {
  return FOODS.map(food => ({
    food,
    key: sortKey(food.name[language], language),
    own: wordsOf(food.name[language]),
    other: wordsOf(food.name[language === 'tr' ? 'en' : 'tr']),
  })).sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
}

const INDEX = { tr: indexIn('tr'), en: indexIn('en') };

function formsOf(word: string): string[] {
  return [
    ...new Set([
      SYNONYMS.get(word) ?? word,
      ...ENDINGS.map(([ending, other]) => word.replace(ending, other)),
    ]),
  ];
}

/** From the best kind of match to the worst. */
function matchersFor(typed: string[]): ((entry: Entry) => boolean)[] {
  const terms = typed.map(formsOf);
  const holds = (
    words: string[],
    fits: (word: string, form: string) => boolean,
  ): boolean =>
    terms.every(forms =>
      forms.some(form => words.some(word => fits(word, form))),
    );
  const whole = (words: string[]): boolean =>
    holds(words, (word, form) => word === form);
  const begun = (words: string[]): boolean =>
    holds(words, (word, form) => word.startsWith(form));
  const joined = typed.join('');
  const leads = (words: string[]): boolean => words.join('').startsWith(joined);
  const same = (words: string[]): boolean =>
    words.length === typed.length && whole(words);
  const within = (words: string[]): boolean =>
    typed.every(part => words.some(word => word.includes(part)));
  return [
    ({ own, other }) => same(own) || same(other),
    ({ own }) => leads(own) && whole(own),
    ({ own }) => whole(own),
    ({ own }) => leads(own),
    ({ own }) => begun(own),
    ({ other }) => leads(other),
    ({ other }) => begun(other),
    ({ own, other }) => within([...own, ...other]),
  ];
}

/**
 * Foods by either of their names, whatever the case and accents: the best matches
 * first, equals in alphabetical order. An empty query gives every food.
 */
export function searchFoods(
  query: string,
  language: Language,
  group?: Group,
): Food[] {
  const matchers = matchersFor(wordsOf(query));
  return INDEX[language]
    .filter(({ food }) => !group || food.group === group)
    .map(entry => ({
      food: entry.food,
      rank: matchers.findIndex(matches => matches(entry)),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ food }) => food);
}
