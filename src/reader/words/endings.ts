import type { Marker } from '../vocabulary/markers';

/** The endings that a known word can take, folded, by what they say about it. */
const ENDINGS = {
  plural: 'ler lar s es',
  // Also the object case, which reads the same.
  owned:
    'i u si su yi yu leri lari ni nu ini unu sini sunu niz nuz iniz unuz miz muz imiz umuz mizi muzu imizi umuzu',
  at: 'de da te ta nde nda inde inda unde unda sinde sinda lerde larda lerinde larinda nizda nizde inizde',
  from: 'den dan ten tan nden ndan inden indan unden undan sinden sindan lerden lardan lerinden larindan',
  with: 'le la yle yla iyle iyla uyla siyle siyla lerle larla nizle nizla inizle inizla unuzle unuzla',
  having: 'li lu',
  lacking: 'siz suz',
  other: `e a ye ya ne na ine ina una sine sina suna lere lara in un nin nun inin unun sinin lerin larin nizi
    inizi nizin inizin unuzun unuzu niza nize inize unuza deki daki teki taki ndeki ndaki indeki sindaki ki
    dir dur tir tur`,
};
export type Ending = keyof typeof ENDINGS | 'none';

export type Stem = { word: string; ending: Ending };

const ENDING_OF = new Map(
  Object.entries(ENDINGS).flatMap(([ending, suffixes]) =>
    suffixes.split(/\s+/).map(suffix => [suffix, ending as Ending]),
  ),
);
const LONGEST_SUFFIX = 8;

// A last consonant softens before a vowel: ekmek, ekmeği. Not so in the shortest words: "suda" is no süt.
const HARD_FOR: Record<string, string> = { g: 'k', b: 'p', d: 't' };

/** Every way to read a folded word as a stem and an ending, longest stem first. */
export function stemsOf(word: string): Stem[] {
  const stems: Stem[] = [{ word, ending: 'none' }];
  const shortest = Math.max(2, word.length - LONGEST_SUFFIX);
  for (let cut = word.length - 1; cut >= shortest; cut--) {
    const ending = ENDING_OF.get(word.slice(cut));
    if (!ending) continue;
    stems.push({ word: word.slice(0, cut), ending });
    const hard = HARD_FOR[word.charAt(cut - 1)];
    if (hard && cut > 3)
      stems.push({ word: word.slice(0, cut - 1) + hard, ending });
  }
  if (word.endsWith('ies'))
    stems.push({ word: `${word.slice(0, -3)}y`, ending: 'plural' });
  return stems;
}

type VerbKind = Marker | 'participle';

/** What the ending of an unknown word shows it to be. The first that fits applies. */
const VERB_ENDINGS: [RegExp, VerbKind][] = [
  // istemezseniz, sevmiyorsan, yemediğiniz, sevmeyenler
  [
    /..m(([ae]z|[iu]yor)s[ae](n|niz)?|[ae]digin(iz)?(d[ae])?|[ae]y[ae]nl[ae]r)$/,
    'instead',
  ],
  // acıkırsanız, varsa
  [/..[ry]s[ae](n|niz)?$/, 'sometimes'],
  // yemeyin, almıyoruz, olmamalı
  [
    /..m([ae]y[iu]n([iu]z)?|[ae]y[ae]lim|[ae]y[ae]c[ae][kg]\w{0,6}|[iu]yor\w{0,5}|[ae]m[ae]li\w{0,5}|[ae]sin|[ae]z)$/,
    'not',
  ],
  // yiyebilirsiniz, içiyoruz, pişecek
  [
    /..([ae]bilir\w{0,5}|[iu]yor\w{0,5}|m[ae]li(dir|siniz|sin)?|[ae]c[ae][kg](tir|iz|im|siniz)?)$/,
    'verb',
  ],
  // alalım, tüketiniz, deneyin, almak
  [
    /..([ae]lim|[iu]n[iu]z|[ae]yin|[dt][iu][rm]|[aeiu]rs[iu]n([iu]z)?|(?<!ek|ye)m[ae]k)$/,
    'verb',
  ],
  // kremasız, mayasız
  [/...s[iu]z$/, 'filler'],
  // soyulmuş, doğrayıp, eklemeden
  [/...(m[iu]s|[iu]p|[ae]r[ae]k|m[ae]d[ae]n)$/, 'participle'],
];

/** These endings show a verb only at the end of a sentence: bekletilir, pişsin, kestik, ayıklayın. */
export function mayEndSentence(word: string): boolean {
  return /...([^aeiou][aeiu]r|[iu]n|[dt][iu]k?)$/.test(word.slice(-8));
}

export function verbKindOf(word: string): VerbKind | null {
  const tail = word.slice(-16);
  return VERB_ENDINGS.find(([ending]) => ending.test(tail))?.[1] ?? null;
}
