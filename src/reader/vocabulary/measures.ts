import type { Unit as TableUnit } from '../../../core/foods/units';

import type { Measures, Size, Unit } from './units';

/** The table's units, as a list would write them. */
export const TABLE_UNITS: Record<
  TableUnit,
  { unit: Unit; size?: Size; times?: number }
> = {
  piece: { unit: 'piece' },
  small: { unit: 'piece', size: 'small' },
  medium: { unit: 'piece', size: 'medium' },
  large: { unit: 'piece', size: 'large' },
  chunk: { unit: 'part', size: 'small' },
  slice: { unit: 'slice' },
  thinSlice: { unit: 'slice', size: 'thin' },
  thickSlice: { unit: 'slice', size: 'thick' },
  glass: { unit: 'glass' },
  teaGlass: { unit: 'teaGlass' },
  tablespoon: { unit: 'tablespoon' },
  heapedTablespoon: { unit: 'tablespoon' },
  levelTablespoon: { unit: 'tablespoon' },
  dessertSpoon: { unit: 'dessertSpoon' },
  levelDessertSpoon: { unit: 'dessertSpoon' },
  smallBowl: { unit: 'bowl' },
  mediumBowl: { unit: 'bowl' },
  ladle: { unit: 'ladle' },
  matchbox: { unit: 'matchbox' },
  meatballSize: { unit: 'meatball' },
  eggSize: { unit: 'eggSize' },
  palmSize: { unit: 'palm' },
  fingerSize: { unit: 'finger' },
  halfFingerSize: { unit: 'finger', times: 0.5 },
  smallFillet: { unit: 'piece', size: 'small' },
  leaf: { unit: 'leaf' },
  floret: { unit: 'piece' },
  smallBunch: { unit: 'bunch' },
  mediumBunch: { unit: 'bunch' },
  smallCob: { unit: 'piece', size: 'small' },
};

/** Millilitres. Units of one set convert into each other exactly. */
export const VOLUMES: Measures[] = [
  { tablespoon: 15, dessertSpoon: 5, teaSpoon: 2.5 },
  { glass: 200, teaGlass: 100 },
];

/** Exchange lists round the ounce to 30 g. Only British ones measure in pints. */
export const GRAMS: Measures = { gram: 1, ounce: 30, pint: 570, kilo: 1000 };

/** One of these can be any size, so only the table's own size is counted without a flag. */
export const UNEVEN_FOODS = `biftek, kusbasi-et, tavuk-gogsu-derisiz, tavuk-baget-kemiksiz, levrek, alabalik,
  cipura, lavas, muz, misir-taze`;

/**
 * One exchange in measures that the table does not give. `foods` holds table ids or groups; the
 * first rule that has the unit applies. A `usual` measure is trusted, a `rough` one is flagged.
 */
export const RULES_OF_THUMB: {
  foods: string;
  usual?: Measures;
  rough?: Measures;
}[] = [
  { foods: 'kofte', usual: { piece: 1 }, rough: { portion: 1 / 4 } },
  { foods: 'yumurta-aki', rough: { piece: 2 } },
  { foods: 'kofte, pirzola, tavuk-baget-kemiksiz', rough: { part: 1 } },
  { foods: 'karides', rough: { piece: 5 } },
  {
    foods: 'ton-baligi-konserve-light, sardalya-konserve',
    rough: { pack: 1 / 2, piece: 1 / 2 },
  },
  {
    foods: `beyaz-peynir, beyaz-peynir-yarim-yagli, koyun-peyniri, keci-peyniri, ezine-peyniri, tulum-peyniri,
      dil-peyniri, suzme-peynir, hellim-peyniri, orgu-peyniri, cecil-peyniri, cheddar-peyniri, otlu-peynir,
      kasar-peyniri-light`,
    usual: { matchbox: 1, slice: 1 },
    rough: { piece: 1, part: 1, portion: 1 },
  },
  {
    foods:
      'kasar-peyniri, gravyer-peyniri, mozzarella, lor-peyniri, krem-peynir, yumurta',
    rough: { slice: 1, piece: 1, part: 1, portion: 1 },
  },
  {
    foods: 'meat',
    usual: { meatball: 1 },
    rough: {
      portion: 1 / 3,
      plate: 1 / 4,
      palm: 1 / 3,
      piece: 1 / 3,
      part: 1 / 3,
      slice: 1 / 3,
      tablespoon: 2,
      matchbox: 1,
      finger: 2,
      cup: 1 / 4,
      gram: 30,
    },
  },
  {
    foods:
      'yogurt, yogurt-yarim-yagli, yogurt-yagsiz, ev-yogurdu, probiyotik-yogurt-sade',
    usual: { bowl: 1, glass: 1, tablespoon: 4 },
  },
  { foods: 'ayran', rough: { pack: 2, piece: 2, cup: 2 } },
  {
    foods: 'milk',
    usual: { glass: 1, cup: 1 },
    rough: { coffeeCup: 2.5, tablespoon: 12, gram: 200 },
  },
  {
    foods: `mercimek-corbasi, tarhana-corbasi, sehriye-corbasi, pirinc-corbasi, un-corbasi, yayla-corbasi,
      ezogelin-corbasi, domates-corbasi, corba`,
    usual: { ladle: 1 },
    rough: { gram: 180, portion: 1, plate: 1, cup: 1, glass: 1 },
  },
  { foods: 'tost-ekmegi, glutensiz-ekmek', usual: { slice: 1 } },
  { foods: 'etimek-kizarmis-kuru-ekmek', usual: { slice: 2, piece: 2 } },
  {
    foods: 'tam-bugday-makarna, esmer-pirinc, patates-puresi',
    rough: { tablespoon: 2 },
  },
  { foods: 'ramazan-pidesi', rough: { piece: 1 / 8 } },
  { foods: 'leblebi', rough: { handful: 1, piece: 40 } },
  {
    foods: 'biskuvi-tuzlu-diyet, tuzlu-biskuvi, kepekli-tatli-biskuvi',
    rough: { pack: 1 / 2 },
  },
  {
    foods: 'beyaz-ekmek, tam-bugday-ekmegi, kepekli-ekmek, cavdar-ekmegi',
    rough: { portion: 1 },
  },
  {
    foods: 'bread',
    rough: {
      tablespoon: 3,
      gram: 65,
      cup: 1 / 2,
      glass: 1 / 2,
      bowl: 1 / 2,
      plate: 1 / 2,
      portion: 1 / 2,
    },
  },
  {
    foods: 'vegetable',
    usual: { tablespoon: 4 },
    rough: { plate: 1 / 2, cup: 1 / 2, gram: 150 },
  },
  {
    foods: 'portakal-suyu, elma-suyu, nar-suyu',
    rough: { teaGlass: 1, cup: 1 / 2, pack: 1 / 2 },
  },
  {
    foods: 'kuru-uzum, kuru-dut, kuru-kayisi',
    rough: { handful: 1 / 2, piece: 20 },
  },
  { foods: 'hunnap-taze', rough: { piece: 6 } },
  { foods: 'dut, yaban-mersini, kizilcik', rough: { piece: 20, handful: 2 } },
  {
    foods: 'fruit',
    usual: { portion: 1 },
    rough: { tablespoon: 4, teaGlass: 2, slice: 3, gram: 100 },
  },
  {
    foods: 'ceviz-ici, findik-ici, badem, kaju, yer-fistigi, antep-fistigi',
    rough: { teaGlass: 1 / 4 },
  },
  { foods: 'avokado', rough: { slice: 2, tablespoon: 2 } },
  { foods: 'fistik-ezmesi', rough: { dessertSpoon: 1, tablespoon: 1 / 2 } },
  { foods: 'sivi-yag-bitkisel', usual: { portion: 1 } },
  { foods: 'fat', rough: { handful: 1 / 2, tablespoon: 1, gram: 10 } },
];

/** Weighed dry unless a list says otherwise. Other foods with a dry weight are served cooked. */
export const WEIGHED_DRY =
  'yulaf-ezmesi, bugday-unu, misir-unu, pirinc-unu, irmik, nisasta';

/** No helping is cooked in more oil than this. */
export const MOST_OIL: Measures = {
  teaSpoon: 6,
  dessertSpoon: 4,
  tablespoon: 2,
  gram: 20,
  exchange: 4,
};

/** Many dietitians reckon one exchange at these. Where the table then counts otherwise, it is flagged. */
export const CUSTOMARY: [ids: RegExp, exchange: Measures][] = [
  [/peynir/, { gram: 30 }],
  [/ekme[kg]/, { gram: 25 }],
  [/^yulaf-ezmesi/, { gram: 20 }],
  [/yagi$|^sivi-yag/, { tablespoon: 1 / 2 }],
  [/mercimek$|^kuru-borulce|^bezelye/, { tablespoon: 4 }],
];
