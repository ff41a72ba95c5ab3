import type { Language } from '../schemas/basics.schema';

/** Turkish has no plural after a number. `part` is English for less than one, where that differs. */
type UnitWords = { tr: string; one: string; many: string; part?: string };

function words(tr: string, one: string, many = `${one}s`): UnitWords {
  return { tr, one, many };
}

const UNIT_WORDS = {
  piece: { tr: 'adet', one: 'whole', many: 'whole', part: 'of one' },
  small: words('küçük boy', 'small', 'small'),
  medium: words('orta boy', 'medium', 'medium'),
  large: words('büyük boy', 'large', 'large'),
  chunk: words('parça', 'cube'),
  slice: words('dilim', 'slice'),
  thinSlice: words('ince dilim', 'thin slice'),
  thickSlice: words('kalın dilim', 'thick slice'),
  glass: words('su bardağı', 'glass', 'glasses'),
  teaGlass: words('çay bardağı', 'tea glass', 'tea glasses'),
  tablespoon: words('yemek kaşığı', 'tablespoon'),
  heapedTablespoon: words('tepeleme yemek kaşığı', 'heaped tablespoon'),
  levelTablespoon: words('silme yemek kaşığı', 'level tablespoon'),
  // A tatlı kaşığı holds 5 ml. An English dessertspoon holds twice that.
  dessertSpoon: words('tatlı kaşığı', 'teaspoon'),
  levelDessertSpoon: words('silme tatlı kaşığı', 'level teaspoon'),
  smallBowl: words('küçük kase', 'small bowl'),
  mediumBowl: words('orta kase', 'medium bowl'),
  ladle: words('kepçe', 'ladle'),
  matchbox: words('kibrit kutusu', 'matchbox-sized piece'),
  meatballSize: words('köfte kadar', 'meatball-sized piece'),
  eggSize: words('yumurta büyüklüğünde', 'egg-sized piece'),
  palmSize: words('avuç içi kadar', 'palm-sized piece'),
  fingerSize: words('parmak boyutunda', 'finger-sized piece'),
  halfFingerSize: words('yarım parmak boyutunda', 'half-finger piece'),
  smallFillet: words('küçük fileto', 'small fillet'),
  leaf: words('orta boy yaprak', 'medium leaf', 'medium leaves'),
  floret: words('çiçek', 'floret'),
  smallBunch: words('küçük bağ', 'small bunch', 'small bunches'),
  mediumBunch: words('orta bağ', 'medium bunch', 'medium bunches'),
  smallCob: words('küçük koçan', 'small cob'),
} satisfies Record<string, UnitWords>;

export type Unit = keyof typeof UNIT_WORDS;

export function unitName(
  unit: Unit,
  quantity: number,
  language: Language,
): string {
  const { tr, one, many, part = one }: UnitWords = UNIT_WORDS[unit];
  if (language === 'tr') return tr;
  if (quantity === 1) return one;
  return quantity < 1 ? part : many;
}

/** The state that a food is measured or weighed in, where that changes the amount. */
export const BASIS_WORDS = {
  raw: { tr: 'çiğ', en: 'raw' },
  dry: { tr: 'kuru', en: 'dry' },
  cooked: { tr: 'pişmiş', en: 'cooked' },
  chopped: { tr: 'doğranmış', en: 'chopped' },
  inShell: { tr: 'kabuklu', en: 'in the shell' },
  shelled: { tr: 'kabuksuz', en: 'shelled' },
} satisfies Record<string, Record<Language, string>>;

export type Basis = keyof typeof BASIS_WORDS;
