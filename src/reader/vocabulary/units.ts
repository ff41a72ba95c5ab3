export const UNIT_NAMES = {
  piece: `adet, ad, adt, tane, tn, bütün, tam, baş, koçan, fileto, çiçek, dal, kalem, tanecik, ea, piece, pc, pcs, nos, whole,
    each, fillet, ear, link, spear, floret`,
  part: 'parça, lokma, küp, halka, chunk, cube, fındık kadar, fındık büyüklüğünde, knob',
  slice:
    'dilim, kare dilim, üçgen dilim, dil, dlm, dl, slice, sl, strip, rasher, wedge, ring',
  tablespoon: `yemek kaşığı, çorba kaşığı, kaşık, yk, y k, y kaşığı, yem kaşığı, yemek k, yemek kaş, yem kaş,
    y kaş, ymk kaşığı, ymk, kşk, kş, yemek kşk, tablespoon, tbsp, tbs, tbl, tblsp, spoon, spoonful, soup spoon, çorba k,
    çorba kaş, kaş, yemekkaşığı, yeme kaşığı, y kşk, y kşğ, yem k, çor kaş`,
  dessertSpoon: `tatlı kaşığı, tk, t k, t kaşığı, tat kaşığı, tatlı k, tatlı kaş, t kaş, tatlı kşk, teaspoon,
    tsp, tea spoon, dessertspoon, dessert spoon, pat, tat kaş, ttl kaşığı, t kşk, t kşğ`,
  teaSpoon: 'çay kaşığı, kahve kaşığı, çk, ç k, ç kaşığı, çay k, çay kaş',
  glass: `su bardağı, bardak, sb, s b, s bardağı, su bard, su b, s bard, s bar, su bar, bard, brd, brdk,
    su brd, kadeh, glass, water glass`,
  teaGlass: `çay bardağı, çb, ç b, ç bardağı, çay bard, çay b, tea glass, ince belli bardak, çay brd,
    ç bard, ç brd, çay bar`,
  coffeeCup: 'fincan, kahve fincanı',
  cup: 'kupa, kupa bardak, çay fincanı, cup, c, mug',
  bowl: 'kase, çorba kasesi, kap, bowl, cereal bowl, soup bowl, çanak, katori',
  ladle: 'kepçe, servis kaşığı, ladle, kevgir, tahta kaşık, kep',
  plate: 'tabak, yemek tabağı, plate, tbk, sahan',
  portion:
    'porsiyon, pors, por, prs, servis, portion, serving, serve, helping, şiş, skewer',
  matchbox: `kibrit kutusu, kibrit, kk, k k, k kutusu, kib kutusu, kib kut, kibrit k, kibrit kut, karper kadar,
    karper büyüklüğünde, matchbox`,
  meatball: `köfte kadar, köfte büyüklüğünde, köfte boyutunda, köftelik, köfte büyüklüğü, köfte miktarı,
    köfte miktarında, köfte ölçüsünde, köfte ölçüsü, köfteye denk, köfteye eşdeğer, köfte karşılığı, köfte ebadında,
    köfte hacminde, köfte iriliğinde, ızgara köfte kadar, ızgara köfte büyüklüğünde, köfte k, meatball sized`,
  eggSize:
    'yumurta kadar, yumurta büyüklüğünde, ceviz kadar, ceviz büyüklüğünde, egg sized',
  palm: `avuç içi, el ayası, el kadar, el büyüklüğünde, el içi, palm, iskambil destesi, iskambil kağıdı,
    deck of cards`,
  handful: 'avuç, handful, yumruk, yumruk büyüklüğünde, tenis topu, fist',
  finger: 'parmak, finger',
  pack: `paket, pk, pkt, kutu, şişe, poşet, pack, packet, can, tin, bottle, carton, pot, tub,
    container`,
  square: 'kare, square',
  bunch: 'salkım, demet, bağ, bunch',
  leaf: 'yaprak, sap, leaf, leaves, stalk, stick, sheet',
  scoop: 'top, ölçek, ölçü, scoop',
  gram: 'gram, gıram, gr, g, grm, gm, gms, ml, cc, mililitre, millilitre, milliliter',
  kilo: 'kg, kilo, kilogram, litre, lt, liter',
  ounce: 'oz, ounce, fl oz',
  pint: 'pint',
  exchange: `değişim, değişimi, dğş, döş, değ, değş, dğşm, değiş, dg, d, birim, pay, hak, hakkı, exchange, exch,
    ex, choice, değişimdir`,
};
export type Unit = keyof typeof UNIT_NAMES;

/** How much of each unit makes one exchange, or one serving of a dish. */
export type Measures = Partial<Record<Unit, number>>;

export const SIZE_NAMES = {
  small: 'küçük, küçük boy, k boy, ufak, minik, mini, küç, kçk, small, sm, k b',
  medium: 'orta, orta boy, o boy, ort, normal boy, medium, med, o b',
  large: 'büyük, büyük boy, b boy, iri, iri boy, kocaman, large, big, lg',
  thin: 'ince, inc, thin',
  thick: 'kalın, thick',
};
export type Size = keyof typeof SIZE_NAMES;

/** "1 i.d. ekmek": a thin slice. */
export const THIN_SLICE = 'i d, id, i dilim, ince d';

/** A number before one of these is no amount of food. */
export const OTHER_UNITS = `dakika, dk, dak, saniye, kez, kere, defa, sefer, ay, yıl, yaş, kalori, kkal, kcal,
  cal, kal, kj, tablet, tb, kapsül, damla, doz, saşe, ampul, ünite, mg, mcg, iu, adım, km, cm, metre, derece,
  kişi, kişilik, tutam, diş, çeşit, kh, cho, prot, karbonhidrat, puan, minute, min, hour, hr, times, month, year, wk,
  calorie, capsule, drop, pill, step, pinch, dash, clove, carb, carbohydrate, lif, posa, sodyum, fibre, fiber,
  oran, puf, set, tur, seans, efervesan, yağ oranı, yağ kaybı, katına, misli`;
