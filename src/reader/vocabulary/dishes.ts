import type { Group } from '../../../core/schemas/basics.schema';

import type { Measures } from './units';

export type Exchanges = Partial<Record<Group, number>>;

/**
 * Names, the exchanges of one serving (main group first, three at most), and the serving.
 * A measure that is not listed counts as one serving. Recipes differ, so all are flagged.
 */
export const DISHES: [string, Exchanges, Measures][] = [
  [
    'menemen, shakshuka',
    { meat: 3, vegetable: 2, fat: 2 },
    { tablespoon: 10, gram: 300 },
  ],
  ['omlet, omelet, omelette, frittata', { meat: 2, fat: 1 }, { gram: 120 }],
  ['çılbır', { meat: 2, milk: 1, fat: 1 }, {}],
  [
    'mantı, ravioli, lazanya, lasagna, lasagne',
    { bread: 2, meat: 1, fat: 1 },
    { tablespoon: 6 },
  ],
  ['lahmacun, pizza', { bread: 2, meat: 1, fat: 1 }, { gram: 120 }],
  [
    'kıymalı pide, kaşarlı pide, peynirli pide, kuşbaşılı pide, sucuklu pide, etli pide, tavuklu pide, karışık pide, ıspanaklı pide, etli ekmek',
    { bread: 4, meat: 2, fat: 2 },
    { slice: 4 },
  ],
  [
    'karnıyarık, musakka, oturtma, sandal, kabak sandal, moussaka',
    { vegetable: 1, meat: 1, fat: 2 },
    { tablespoon: 4 },
  ],
  [
    'imambayıldı, imam bayıldı, babagannuş, patlıcan kızartması, biber kızartması, kabak kızartması, sebze kızartması, karışık kızartma, coleslaw',
    { vegetable: 1, fat: 2 },
    { tablespoon: 4 },
  ],
  [
    'sarma, yaprak sarma, lahana sarma, yaprak dolması, stuffed vine leaves, stuffed grape leaves',
    { bread: 1, fat: 2 },
    { piece: 4, gram: 100 },
  ],
  [
    'etli sarma, etli yaprak sarma, etli lahana sarma, kıymalı sarma',
    { meat: 1, bread: 0.5, vegetable: 1 },
    { piece: 5, gram: 120 },
  ],
  [
    'dolma, biber dolması, kabak dolması, stuffed pepper, stuffed tomato',
    { bread: 1, vegetable: 1, fat: 1 },
    {},
  ],
  [
    'etli dolma, etli biber dolması, etli kabak dolması, kıymalı biber dolması',
    { meat: 1, vegetable: 1, bread: 0.5 },
    {},
  ],
  [
    'poğaça, açma, börek, sigara böreği, su böreği, quiche',
    { bread: 2, meat: 1, fat: 1 },
    { gram: 80 },
  ],
  [
    'kruvasan, çörek, pişi, boyoz, katmer, kete, croissant, muffin, scone',
    { bread: 2, fat: 2 },
    { gram: 60 },
  ],
  ['gözleme', { bread: 3, meat: 1, fat: 1 }, {}],
  ['tost, kaşarlı tost', { bread: 2.5, meat: 2 }, { slice: 2 }],
  ['sandviç, sandöviç, kumru, sandwich', { bread: 3, meat: 2 }, {}],
  [
    'dürüm, tantuni, hamburger, burger, balık ekmek, wrap, burrito, taco',
    { bread: 2, meat: 3, fat: 1 },
    {},
  ],
  [
    'krep, pankek, akıtma, pancake, crepe, waffle',
    { bread: 1, fat: 1 },
    { gram: 40 },
  ],
  [
    'mücver, graten, sebze köftesi, kabak köftesi',
    { vegetable: 1, bread: 0.5, fat: 1 },
    { piece: 2 },
  ],
  [
    'kısır, tabule, tabbouleh',
    { bread: 1, fat: 0.5 },
    { tablespoon: 3, gram: 70, portion: 0.5, plate: 0.4, bowl: 0.5 },
  ],
  [
    'mercimek köftesi, çiğ köfte, çiğköfte, etsiz köfte, bulgur köftesi, nohut köftesi, patates köftesi, fellah köftesi, falafel',
    { bread: 1, fat: 0.5 },
    { piece: 2, gram: 60, portion: 0.5 },
  ],
  [
    'içli köfte, kadınbudu köfte, oruk',
    { bread: 1, meat: 1, fat: 1 },
    { gram: 70 },
  ],
  [
    'sulu köfte, izmir köfte, ekşili köfte, analı kızlı, yuvalama, çerkez tavuğu, şinitzel, şnitzel, kızarmış tavuk, sezar salata, schnitzel, fried chicken, caesar salad',
    { meat: 3, bread: 1, fat: 1 },
    {},
  ],
  [
    'kebap, kebab, adana, adana kebap, urfa kebap, iskender, tas kebabı, saç kavurma, beyti, kokoreç, kelle paça, işkembe',
    { meat: 3, fat: 1 },
    { gram: 90 },
  ],
  [
    'güveç, yahni, etli yemek, orman kebabı, hünkar beğendi, ali nazik, alinazik, elbasan tava, fajita, stew, casserole, curry, stir fry, chili',
    { meat: 2, vegetable: 1, fat: 1 },
    {},
  ],
  ['keşkek, kumpir, risotto', { bread: 3, meat: 1, fat: 1 }, {}],
  [
    'patates kızartması, kızarmış patates, rus salatası, amerikan salatası, soğan halkası, cips, fries, french fries, chips, crisps',
    { bread: 2, fat: 2 },
    { piece: 20, gram: 90 },
  ],
  ['smoothie, milkshake, shake', { milk: 1, fruit: 1 }, { gram: 250 }],
  ['tarator, borani', { vegetable: 1, milk: 0.5 }, { tablespoon: 4 }],
  ['cacık', { milk: 1 }, { gram: 250 }],
  [
    'sütlü kahve, sütlü nescafe, latte, cappuccino, kapuçino',
    { milk: 0.5 },
    {},
  ],
  [
    'hoşaf, komposto, meyve salatası, compote, fruit salad, applesauce',
    { fruit: 1 },
    {},
  ],
  [
    'pirinç patlağı, karabuğday patlağı, pirinç keki, pirinç galetası, rice cake',
    { bread: 1 },
    { piece: 2, slice: 2, gram: 20 },
  ],
  ['çubuk kraker, pretzel', { bread: 1 }, { piece: 15, pack: 0.5, gram: 20 }],
  [
    'şef salata, greek salata, yunan salatası, nicoise salata, greek salad, chef salad, nicoise salad',
    { meat: 2, fat: 2 },
    {},
  ],
  ['kuymak, muhlama, mıhlama', { meat: 2, bread: 1, fat: 3 }, {}],
  ['muhammara, acuka, acıka', { fat: 1 }, { tablespoon: 1, gram: 20 }],
  ['midye dolma, midye dolması', { bread: 1, fat: 1 }, { piece: 4 }],
  ['kestane kebap, kestane kebabı', { bread: 1 }, { piece: 4, gram: 40 }],
  [
    'yer elması, yerelması',
    { vegetable: 1 },
    { piece: 2, gram: 150, tablespoon: 4 },
  ],
  ['english muffin', { bread: 2 }, { gram: 60 }],
  ['bagel', { bread: 4 }, { gram: 120 }],
  ['üçgen peynir, karper, karper peynir', { meat: 1 }, { piece: 2, gram: 30 }],
  ['sosis, sausage, hot dog', { meat: 1 }, { gram: 35 }],
  ['bacon', { fat: 1 }, { gram: 10 }],
];

/** These hold meat or cheese only when their name gives no other filling: "patatesli gözleme". */
export const FILLED_DISHES = `börek, poğaça, gözleme, tost, sandviç, dürüm, güveç, yahni, sandwich, wrap, burger,
  burrito, taco, stew, casserole, curry, stir fry, chili`;

/** The serving of a dish that gives none of its own in these measures. */
export const USUAL_SERVING: Measures = {
  gram: 200,
  tablespoon: 8,
  dessertSpoon: 24,
  teaSpoon: 48,
  ladle: 2,
  teaGlass: 2,
};
