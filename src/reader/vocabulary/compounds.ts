/** After any food, these name what the whole is: "brokoli çorba", "chicken soup". */
export const HEAD_WORDS = `çorba, salata, bisküvi, kraker, gevrek, kek, puding, bar, reçel, turşu, sos, soup,
  bread, toast, salad, tea, juice, oil, cracker, cereal, cake, pudding, pie, jam, cheese`;

/** These do so only after a food of their own group: "tavuk köfte" is one food, and "tavuk pilav" two. */
export const KIND_WORDS = `ekmek, pilav, makarna, erişte, spagetti, köfte, döner, pirzola, biftek, bonfile,
  antrikot, kontrfile, rosto, kıyma, kuşbaşı, füme, but, incik, ciğer, kavurma, salam, jambon, sucuk, külbastı,
  tortilla, grissini, galeta, etimek, simit, yufka, bazlama, pide, wasa, lavaş, yoğurt, peynir, meatball, steak,
  chop, mince, noodle, nut`;

/** These add nothing to a food of their own group: "eski kaşar peyniri" is counted as kaşar. */
export const GENERIC_WORDS =
  'peynir, balık, et, fıstık, meyve, cheese, fish, meat, nut, fruit';

/** With no food named, these stand for one: "120 g ızgara", "2 dilim kepekli". Their rows are flagged. */
export const IMPLIED_FOODS: Record<string, string> = {
  'kusbasi-et': 'ızgara, eti',
  'sebze-yemegi-pismis': 'zeytinyağı, zeytinyağ',
  'tam-bugday-ekmegi':
    'kepekli, tahıllı, tam tahıllı, çok tahıllı, ekşi mayalı, esmer, rye',
  'patates-puresi': 'püre',
  'suzme-yogurt': 'süzme',
};

const HALF_FAT =
  'yarım yağlı, y yağlı, yarı yağlı, az yağlı, düşük yağlı, low fat, lowfat, half fat, reduced fat, semi skimmed';
const FAT_FREE =
  'yağsız, light, layt, diyet, nonfat, non fat, fat free, skimmed';
const DRIED = 'kuru, kurutulmuş, kurusu, dried';

/** Words that, before or after a table food, make it another: "kaşar (light)", "kurutulmuş incir". */
export const VARIANTS: [food: string, words: string, becomes: string][] = [
  ['sut-tam-yagli', HALF_FAT, 'sut-yarim-yagli'],
  ['sut-tam-yagli', FAT_FREE, 'sut-yagsiz'],
  ['sut-tam-yagli', 'tam yağlı, whole', 'sut-tam-yagli'],
  ['yogurt', HALF_FAT, 'yogurt-yarim-yagli'],
  ['yogurt', FAT_FREE, 'yogurt-yagsiz'],
  ['beyaz-peynir', `${HALF_FAT}, light`, 'beyaz-peynir-yarim-yagli'],
  ['kasar-peyniri', `${HALF_FAT}, ${FAT_FREE}`, 'kasar-peyniri-light'],
  ['yogurt', 'süzme', 'suzme-yogurt'],
  ['beyaz-peynir', 'süzme', 'suzme-peynir'],
  [
    'yumurta',
    'beyazı, beyazları, akı, akları, sarısız, sarısı alınmış, whites',
    'yumurta-aki',
  ],
  ['kayisi', DRIED, 'kuru-kayisi'],
  ['incir-taze', DRIED, 'kuru-incir'],
  ['uzum', DRIED, 'kuru-uzum'],
  ['yesil-erik', DRIED, 'kuru-erik'],
  ['dut', DRIED, 'kuru-dut'],
  ['elma', DRIED, 'kuru-elma'],
];

/** Words that are harmless on most foods, but leave the count of these in doubt: by table id or group. */
export const ALTERING_WORDS: [words: string, foods: RegExp][] = [
  ['kabuklu, kabuğuyla', /ceviz|findik|badem|fistigi|karpuz|kavun/],
  ['kılçıklı, kılçığıyla', /meat/],
  ['kızarmış, fried', /vegetable|patates|pilav|balik|tavuk|kofte/],
  ['konserve, canned, tinned', /fruit/],
  ['kakao', /ezmesi/],
  ['köy, ev', /yufka/],
];
