import { hinterOf } from './hinter';

/** Whole words that tell how a line stands to the others of its meal. */
export const says = hinterOf({
  choose: `seç, seçin, seçiniz, seçelim, seçiyoruz, seçilir, seçilecek, seçilecektir, seçebilirsin, seçebilirsiniz, seçmeli,
    yalnız biri, sadece biri, hangisini, hangisi, istediğini, istediğinizi, dilediğini, dilediğinizi, dönüşümlü, choose, pick, select, your choice`,
  justOne:
    'biri, birini, birisini, bir tanesini, tek, bir satır, bir satırı, bir madde, bir maddeyi, bir seçenek, bir seçeneği, one',
  others: 'alternatifler, alternatifleri, diğer, başka, alternatives, other',
  version: 'versiyon, versiyonu, hali, version',
  often: 'gün aşırı, günaşırı, haftada, haftanın, a week, per week',
  part: 'protein, karbonhidrat, ekmek seçeneği, tahıl, içecek, starch, carb, drink',
  shared: `ortak, sabit, her durumda, her halükarda, her ikisinde, her ikisiyle, ikisine de, hepsine, hepsiyle, ek olarak, ilaveten,
    ilave olarak, bunlara ek, artı, ayrıca, değişmez, plus, add, also, always, in addition, with either, with both, for both`,
  swap: `değişimi, değişimleri, alternatifleri, alternatifler, alternatives, muadili, muadil, takas, eşdeğeri, eşdeğerleri, yedek, yedeği, ikame, swap, swaps, sub, substitute, alt`,
  alsoFine: `da olur, de olur, da olabilir, de olabilir, da uygun, de uygun, da uygundur, de uygundur, is fine too, also works,
    works too, is also fine`,
  restates: `yani, karşılığı, tabakta, tabağınızda, sofrada, pratikte, try, looks like, that is, such as, could be, might be`,
  course:
    'kap, yemek, grup, liste, list, group, tur, adım, kutu, bölme, step, round, box',
  everyMeal: `her öğün, her öğünde, her öğüne, her öğünün, her öğünle, her ana öğün, her ana öğünde, her ana öğüne, her ana öğünün,
    ana öğünlerde, ana öğünlere, ana öğünlerin, üç öğünde de, every meal, each meal, every main meal, each main meal`,
  present: 'yeni, şimdi, artık, new, now',
  differs:
    'ama, fakat, ancak, yalnız, sadece, yarısı, yarısını, daha az, daha hafif, but, half, less, minus',
});

/** What a dish is mostly made of. Its name with no amount, over a line that measures that, is only a title. */
export const MADE_OF: [dishes: RegExp, foods: RegExp][] = [
  [/omlet|omelet|menemen|pankek|pancake|krep|frittata|cilbir/, /yumurta|egg/],
  [/tost|toast|sandvic|sandwich|burger|kanepe/, /ekme[kg]|bread|bun/],
  [/durum|wrap|taco|burrito/, /lavas|tortilla/],
  [
    /smoothie|shake|lapa|bowl|parfe|puding|porridge|cacik|musli/,
    /sut|kefir|yogur|yulaf|milk|oat/,
  ],
];
