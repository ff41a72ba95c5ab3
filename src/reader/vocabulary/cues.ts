import { hinterOf } from './hinter';

/** Whole words that tell what a line is for, whatever else they mean. */
export const hints = hinterOf({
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
  /** What else a list gives times for. */
  care: `ölçüm, ölçümü, ölçümleri, açlık, tokluk, insülin, insülini, ilaç, ilacı, ilaçlar, ilaçlarınız, tablet, ünite, doz,
    dozları, dozlarınız, takviye, takviyeler, randevu, emzirme, günlüğü, yürüyüş, mesai, ziyaret, insulin, medication,
    medications, medicines, dose, fasting, testing, appointment`,
  /** With these, a title only talks about a meal. */
  lesson: `hipoglisemi\\w*, bulantı\\w*, sendrom\\w*, neden, niçin, nedir, önemi, hypos?, hypoglyc\\w*, sickness, why,
    importance`,
  /** What a booklet's other chapters are about. */
  chapter: `kriz\\w*, porsiyonlar\\w*, değişimler, alışveriş, alınacaklar, tarif\\w*, analiz\\w*, tablo, biliyor muydunuz,
    kaçamak, misafirlikte, tabak modeli, uzak durun, sick days?, swaps, guide, shopping, recipes?, did you know`,
  nutrient: 'enerji, karbonhidrat, posa, energy, carbohydrates?, calories',
  cooking: `pişir\\w*, karıştır\\w*, blender\\w*, kaynat\\w*, çırp\\w*, haşlay\\w*, kişilik, çıkar, serves, makes, mix, bake,
    blend, stir`,
  revised:
    'yeni, güncel, önerilen, önerim, olması gereken, doğrusu, new, revised, updated, recommended',
  /** Texts that name meals and amounts, and are nobody's diet. */
  notDiet: `yapılacaklar, kedi\\w*, köpe[kğ]\\w*, piknik, fişi?, adisyon, testi, soru \\d+, şeker takibi, ilaç saatleri,
    kalori cetveli, to.?do, dogs?, cats?, puppy, picnic, receipt, catering`,
  correction: `pardon, düzeltme, düzeltiyorum, düzeltelim, yanlış, değişiklik, güncelleme, güncelledim, değil, iptal, sorry,
    correction, oops, i meant, make that, actually`,
  addition: `ekleyelim, ekledim, ekliyorum, ekliyoruz, ekleyin, ekle, eklendi, eklenecek, ilave, unutmuşum, unuttum, bir de,
    add, added, forgot, also`,
});

/** Words that title the parts of a list around its meals. */
export const CHAPTER_NAMES = {
  total: `toplam, toplamı, top değişim, özet, limit, limitler, limitleriniz, limitiniz, sınırınız, sınırlarınız,
    gün sonu, sınırlar, haklarınız, bütçe, bütçen, bütçeniz, budget, total, totals, summary, allowance`,
  daily: `günlük, bir günlük, bir günde, gün toplamı, genel toplam, tüm gün, bütün gün, whole day, for the day, daily, per day, a day, each day`,
  section: `notlar, fikirleri, örnekleri, tarifleri, içindekiler, değeri, değerleri, tablosu, grupları, ideas,
    öneriler, önerileri, önerilerim, tavsiyeler, uyarılar, kurallar, kuralları, ilkeler,
    ilkeleri, açıklamalar, hatırlatmalar, yasaklar, yasaklananlar, yasak yiyecekler, yasak besinler,
    yiyecekler, besinler, gıdalar, edilecekler, yapılacaklar, sorular, edilmesi, gerekenler, hususlar, noktalar, bilgiler,
    değişim listesi, değişim listeleri, değişim tablosu, değişim tabloları, besin değişimleri, ölçüler,
    ölçüleri, ölçüm, ölçümleri, takibi, çizelgesi, randevular, ilaçlar, ilaçlarınız, takviyeler, düşerse,
    hipoglisemi, yapılışı, hazırlanışı, tarifler, sonuçları, notes, tips, guidelines, advice,
    recommendations, foods, exchange list, directions, method, instructions, medications, rehberi,
    fiziksel aktivite`,
  recipe: 'malzemeler, malzemeleri, ingredients',
  recall: `tüketim kaydı, yedikleriniz, yedikleri, beslenme öyküsü, mevcut beslenme, eski liste, eski listeniz,
    önceki liste, önceki listeniz, yanlış örnek, şu anki alışkanlıkları, şu anki beslenme, geri hatırlatma, besin kaydı, yediklerim, anamnez, diet history, what i ate, current intake, hour recall, food recall, diet recall, food diary, usual intake`,
};
