import { hinterOf } from './hinter';

/** Whole words that tell what a text is about. */
export const speaksOf = hinterOf({
  diet: `değişim\\w*, diyet\\w*, perhiz\\w*, dyt, kibrit kutusu, köfte kadar, ince dilim, ara öğün, beslenme plan\\w*,
    beslenme program\\w*, exchanges?, starch\\w*, meal plan, dietitian`,
  other: `kişilik, servis, tarifi, malzemeler, yediklerim, günlüğü, takibi, kedi\\w*, köpe[kğ]\\w*, mama, daire, sipariş\\w*,
    alır mısın, gelirken, götür, getir, kural, sınav\\w*, kaçtır, yemiştir, serves, served, special, order, diary, log, buy,
    dog, cat, quiz`,
});
