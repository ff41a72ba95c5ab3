export const NUMBER_NAMES: [number, string][] = [
  [1 / 8, 'sekizde bir'],
  [1 / 4, 'çeyrek, dörtte bir, quarter, a quarter, one quarter, quarter of a'],
  [1 / 3, 'üçte bir, a third, one third'],
  [
    1 / 2,
    'yarım, yarımşar, yrm, half, half a, half an, a half, one half, half of a, half of an',
  ],
  [2 / 3, 'üçte iki, two thirds'],
  [3 / 4, 'dörtte üç, three quarters'],
  [1, 'bir, bi, birer, tek, one'],
  [2, 'iki, ikişer, çift, two, a couple of'],
  [3, 'üç, üçer, three'],
  [4, 'dört, dörder, four'],
  [5, 'beş, beşer, five'],
  [6, 'altı, altışar, six'],
  [7, 'yedi, seven'],
  [8, 'sekiz, eight'],
  [9, 'dokuz, nine'],
  [10, 'on, onar, ten'],
  [11, 'eleven'],
  [12, 'twelve, a dozen'],
  [15, 'fifteen'],
  [20, 'yirmi, twenty'],
  [30, 'otuz, thirty'],
  [40, 'kırk, forty'],
  [50, 'elli, fifty'],
  [60, 'altmış, atmış, sixty'],
  [70, 'yetmiş'],
  [80, 'seksen'],
  [90, 'doksan, ninety'],
  [100, 'yüz, hundred'],
];

export const ORDINAL_NAMES: [number, string][] = [
  [1, 'birinci, first, 1 st'],
  [2, 'ikinci, second, 2 nd'],
  [3, 'üçüncü, third, 3 rd'],
  [4, 'dördüncü, fourth'],
  [5, 'beşinci, fifth'],
  [6, 'altıncı, sixth'],
  [7, 'yedinci, seventh'],
];

/** Written after the food: "bir muzun yarısı". */
export const SHARE_NAMES: [number, string][] = [
  [1 / 2, 'yarısı, yarısını, halves'],
  [1 / 3, 'üçte biri'],
  [1 / 4, 'çeyreği, dörtte biri'],
  [1 / 8, 'sekizde biri'],
];
