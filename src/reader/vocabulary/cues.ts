import { fold } from '../../../core/helpers/text.helper';

import { namesIn } from './names';

/** Whole words that tell what a line is for, whatever else they mean. */
const CUES = {
  eaten:
    'yedim, yedik, içtim, içtik, yemiştim, tükettim, kaçırdım, i ate, i had, i drank',
  past: 'önceki, önceden, geçen ay, geçen hafta, geçen sefer, eski, eskiden, idi, vardı, previous, previously, last month, was, were',
  theRest:
    'gerisi, geri kalanı, kalanı, devamı, diğerleri, the rest, otherwise',
  page: 'sayfa, sayfada, devamı, devam, www, com, page, continued',
  cap: `hakkı, hakkınız, hakkın, fazla, geçmeyin, geçmeyiniz, aşmayın, aşmayınız, go over, more than, exceed, at most,
    keep to, limit, geçmemeli, geçmemelidir, geçmesin, aşmamalı, aşmamalıdır, aşmasın`,
  course: 'bölüm, kısım, aşama, etap, part, course',
  recipe: 'tarif, tarifi, derecede, recipe, preheat',
  least: 'en az, minimum, ve üzeri, at least, or more',
  weekly: 'haftalık, haftada, aylık, weekly, a week, per week',
  shopping:
    'alışveriş, market, alınacaklar, pazar listesi, sipariş, siparişi, shopping, grocery, groceries',
  correction: `pardon, düzeltme, düzeltiyorum, düzeltelim, yanlış, değişiklik, güncelleme, güncelledim, değil, iptal, sorry,
    correction, oops, i meant, make that, actually`,
  addition: `ekleyelim, ekledim, ekliyorum, ekliyoruz, ekleyin, ekle, eklendi, eklenecek, ilave, unutmuşum, unuttum, bir de,
    add, added, forgot, also`,
};

const PATTERNS = new Map(
  Object.entries(CUES).map(([cue, words]) => [
    cue,
    new RegExp(`\\b(?:${namesIn(fold(words)).join('|')})\\b`),
  ]),
);

export function hints(text: string, ...cues: (keyof typeof CUES)[]): boolean {
  const folded = fold(text);
  return cues.some(cue => PATTERNS.get(cue)?.test(folded));
}
