import { TIME_NAMES } from './calendar';
import { CHAPTER_NAMES } from './cues';
import { DESCRIPTION_NAMES } from './descriptions';

/** Words that are no food, unit, meal or day, by the part they play in a line. */
export const MARKER_NAMES = {
  or: `veya, ya da, yada, yahut, veyahut, vya, yda, ya, olmazsa, yoksa, or, olmadı, ister, alternatif olarak,
    değilse, değişiklik isterseniz, değişiklik istersen, değişiklik için, sıkılırsanız, sıkılırsan`,
  and: `ve, artı, ayrıca, ardından, and, plus, then`,
  with: `ile, ile birlikte, ile beraber, yanında, yanına, üzerine, üstüne, içine, içerisine, içinde, arasına,
    eşliğinde, with, w, topped with, on top, on the side, served with, cooked in, üzeri, üstü, üzerinde, üstünde,
    yanı sıra, beraberinde, içerisinde, her iki seçenekte, iki seçenekte, her seçenekte, tüm seçeneklerde,
    her iki menüde, ikisinde de, hepsinde, hepsine ek, hangisini seçerseniz seçin`,
  through: 'ila, to, through, thru',
  andAHalf: 'buçuk, and a half',
  times: 'x, çarpı',
  group: `grubu, grubundan, grup, ve yerine geçenler, yerine geçenler, ve ürünleri, ürünleri, ürünü, ve türevleri,
    listesi, group, list, substitute, yerine geçen`,
  option: `seçenek, seçeneği, alternatif, alternatifi, opsiyon, menü, menu, tercih, seç, option, alternative,
    alternatively`,
  pickOne: `birini, biri, birisi, birisini, bir tanesi, bir tanesini, seçenekler, seçenekleri, alternatifler,
    alternatifleri, one of, choose one, pick one, options`,
  ...TIME_NAMES,
  same: `aynı, aynısı, aynısını, aynıdır, aynen, gibi, gibidir, tekrarı, tekrar, benzeri, benzer, bkz, same,
    same as, as for, repeat, like, eşit miktarda, eşdeğer miktarda, eşit ölçüde`,
  habit: `günde, cebinizde, çantanızda, yanınızda, gün boyu, gün boyunca, gün içinde, gün içerisinde, her öğün,
    her öğünde, öğünlerde, yemeklerde, yemeklere, yemeklerinize, yemeklerinizi, yemeklerinizde, yemekler, yemekleri,
    ayda, tabağın yarısı, tabağınızın yarısı, tabağınızın, half your plate, half the plate, tencere, tencereye,
    kişi başı, tencere yemeğe`,
  equals: `eşittir, eşdeğer, eşdeğerdir, denktir, içerir, içermektedir, contains, çıkarın, çıkartın, çıkarınız,
    azaltın, azaltınız, eksiltin, eksiltiniz, düşün, düşünüz, dediğim, demek, demektir, sayılır, equals, gramdır,
    kadardır, kaloridir, vardır, bulunur, denk, denk gelir, eşit, karşılık gelir, yerine geçer, yerine geçiyor,
    değiştirilebilir, azalttım, azalttık, çıkardım, çıkardık, counts as, count as, is equal to, azaltılır,
    azaltılmalı, eksiltilir, eksiltilmeli, çıkarılır, çıkarılmalı, düşülür, düşülmeli, eksik yiyin, az yiyin,
    equivalent to, equal to, swap, swapped, may substitute, can substitute, substituted, exchanged for,
    is the size of, is about, omit, subtract`,
  adverb: `no more than, not more than, at most, tek başına, tamam mı, bir süre, bir şey, bir şeyler, bir tık, bir an önce, bir sonraki,
    bir güzel, tek tek, bir yandan, bir seferde, tek seferde`,
  health: `kan şekeri, kan şekeriniz, kan şekerinizi, kan şekerini, açlık şekeri, tokluk şekeri, şekeriniz,
    şekerinizi, tansiyonunuz, blood sugar, blood glucose`,
  sometimes: `haftada, haftanın, gün aşırı, günaşırı, bazen, ara sıra, arada bir, eğer, isterseniz, istersen,
    dilerseniz, istenirse, acıkırsanız, acıkırsan, acıkınca, gerekirse, isteğe bağlı, isteğe göre, opsiyonel,
    a week, per week, weekly, if, optional, canınız, canın, ise, yazın, kışın, mevsimindeyse, bazı günler,
    kimi günler, ara ara, zaman zaman, some days, occasionally, sometimes, dokunmuyorsa, dokunmazsa, gaz yapmıyorsa,
    gaz yapmazsa, rahatsız etmiyorsa, rahatsız etmezse`,
  occasion: `günlerinde, günlerde, evde, evdeyken, evdeyseniz, evdeysen, dışarıda, dışarda, dışarıdayken,
    dışarıdaysanız, dışarıdaysan, işte, işteyken, iş yerinde, işyerinde, ofiste, okulda, yolda, at home, at work,
    eating out`,
  subtotal: 'öğün toplamı, öğün toplam, ara toplam, meal total, subtotal',
  instead:
    'yerine, onun yerine, bunun yerine, instead, instead of, rather than, in place of',
  not: `yok, yasak, yasaktır, hariç, dışında, değil, olmaz, olmasın, olmayacak, olmamalı, asla, sakın, uzak,
    kaçının, kaçınınız, yeme, içme, alma, fazlası, hiç, none, no, not, never, avoid, without, except, skip, don,
    hayır, sınırlı, kısıtlı, sakıncalı, zararlı, no added, cut out, yokmuş, yoktur, yasakmış, değildir, yemem,
    içmem, verilmez, nil, nothing but, doyurma, dokunma, tüketme`,
  free: `serbest, serbesttir, sınırsız, sınır yok, limitsiz, istediğiniz kadar, istediğin kadar, dilediğiniz kadar,
    istenildiği kadar, bol, bolca, bol bol, free, unlimited, as desired, plenty of, as much as you like,
    as much as you want, as many as you like, dilediğin kadar, dilediğinizce, arzu edildiği kadar, doyana kadar,
    doyuncaya kadar`,
  question: 'mı, mu, miyim, muyum, mısınız, musunuz',
  remark: `dipnot, dikkat, uyarı, önemli, öneri, ipucu, hatırlatma, açıklama, hedef, tarif, tarifi, note, nb, ps,
    tip, goal`,
  example: `örnek, örneğin, örn, mesela, fikir, idea, example, for example, eg, e g, sample, suggestion,
    for instance, i e`,
  ...CHAPTER_NAMES,
  column:
    'besin, besin adı, yiyecek, gıda, miktar, miktarı, gramaj, enerji, içerik, food, amount, quantity, item',
  price: 'tl, lira, kuruş, usd, eur',
  ...DESCRIPTION_NAMES,
  verb: `olsun, olabilir, olacak, olmalı, olur, yiyin, yiyiniz, yeyin, ye, alın, açın, yapın, edin, koyun, ekleyin,
    ekle, tüketin, tüket, pişirin, kullanın, seçin, bekleyin, ölçün, kalkın, tartın, sürün, karıştırın, bulundurun,
    taşıyın, gezdirin, serpin, atın, katın, kırın, ezin, sıkın, gelin, başlayın, yürüyün, çiğneyin, yeter, yeterli,
    yakışır, var, yedim, içtim, dedi, eat, aim, try, drink, have, take, use, add, choose, may, should, is, are,
    atlamayın, atlamayınız, asla atlamayın, unutmayın, unutmayınız, aksatmayın, ihmal etmeyin, eksik etmeyin, yenir,
    içilir, haşlayın, bırakın, ayırın, süzün, soyun, kesin, durun, verin, bakın, dökün, ilave edin, tercih edin,
    tercih ediniz, gerek, gerekir, lazım, şart, prefer, keep, trim, remove, watch, weigh, go easy, enjoy, cook,
    stick to, be, etmek, ezmek, çekmek, da olur, de olur, da olabilir, de olabilir, geçirin, çırpın, doğrayın,
    rendeleyin, al, götür, götürün, ilave et, tercih et, dikkat et, devam et, dilimle, doğra, rendele, haşla, evet,
    geçmeyiniz, geçmiyor, geçmiyoruz, geçmeyelim, geçme, aşmayınız, bırak, bring, sarın, bulunsun, bulunmalı, kır,
    sür, yap, serp, gezdir, karıştır, pişir, kullan, isteyin, söyleyin, kafi, include, remember, be sure to,
    don forget, do not forget, don skip, do not skip, never skip`,
};
export type Marker = keyof typeof MARKER_NAMES;

/** The words that make a count of what stands beside them: "2 ekmek yerine", "counts as 2 starch". */
export const COUNTS_AS =
  /^(yerine|denk|es(it|deger)|karsili[kg]|say(il|in|abil|iyor|alim)|eder|yapar|demek|dusun|degerinde|hakk|counts? as|(is )?equal|equivalent|worth)/;

/** These forbid the food after them. Any other "not" follows what it forbids. */
export const FORBIDS_NEXT =
  /^(\W|asla|sakin|hic|yasak|yok$|hayir|no|never|avoid|without|except|skip|don|cut out|sinirli|kisitli|zararli)/;

/** Dishes, by name, and the table foods that they are made of. */
export const MADE_OF: [dish: RegExp, food: RegExp][] = [
  [/omlet|omelet|menemen|cilbir|frittata|krep|pankek/, /^yumurta/],
  [/tost|sandvic|sandwich|durum|wrap/, /ekme[kg]|lavas/],
  [/cacik|ayran/, /yogurt/],
  [/kofte/, /kiyma/],
];

/** These say nothing by themselves, so they neither edge a food's name nor make a note. */
export const GRAMMAR_WORDS = `için, olarak, de, da, bir de, adet, tane, yani, yiyin, yiyiniz, ye, alın, alınız, al,
  içiniz, içilir, içilecek, yenir, yenecek, tüketin, tüketiniz, olsun, olacak, var, of, the, in, for, such as, eat,
  have, take, choose`;
