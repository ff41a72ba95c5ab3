import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';

export const MEAL_NAMES = {
  waking: `uyanınca, yataktan kalkmadan, uyanır uyanmaz, kalkınca, aç karnına, uyanış, kalkış, uyandığınızda, güne başlarken,
    on waking, on rising, when you wake up, when you get up, upon waking, early morning, wake up`,
  breakfast: `kahvaltı, kahvaltım, kahvaltın, kahv, khv, khvltı, sabah, sab, sbh, sabahleyin, sabah kahvaltısı, sabah öğünü, sahur, sahur yemeği,
    güne başlangıç, start the day, start your day, brunch, breakfast, brekkie, bkfst, bfast, brkfst, morning, morning meal`,
  midMorning: `kuşluk, kuşlukleyin, kuşluk vakti, öğleden önce, öğlene doğru, öğleye doğru, mid morning, midmorning, elevenses, mid am,
    morning tea, morning coffee`,
  lunch: `öğle, öğlen, öğl, öğln, öğleyin, öğle yemeği, öğlen yemeği, öyle yemeği, gün ortası, öğle öğünü, lunch, luncheon, noon,
    midday, mid day, noon meal, midday meal, mid day meal, lunchtime`,
  afternoon: `ikindi, ikindileyin, ikindi vakti, ikindi kahvaltısı, ikindi çayı, öğleden sonra, akşamüstü, akşam üstü,
    akşamüzeri, akşam üzeri, akşama doğru, beş çayı, çay saati, çay vakti, afternoon, mid afternoon, midafternoon, teatime,
    tea time, afternoon tea, mid pm`,
  dinner: `akşam, akş, akşm, akşamleyin, akşam yemeği, akşam öğünü, iftar, iftar açılış, iftar yemeği, dinner, supper,
    evening, evening meal`,
  night: `gece, geceleyin, gece yemeği, gece öğünü, yatarken, yatarkende, yatmadan, yatmdn, yatmadan önce, yatsı, uyumadan,
    uyumadan önce, uyku öncesi, yatağa girmeden,
    yatmadan evvel, yatma saati, teravih sonrası, teravihten, uykudan,
    yatmaya yakın, yatana kadar, uyku vakti, before sleep, nightcap, h s, yatma öncesi, yatış öncesi, bedtime, bed time, before bed, bed, last thing at night, night, hs`,
  snack: `ara, arada, aralarda, öğün aralarında, aramız, aran, aranız, ara öğün, ara öyün, ara öğünü, ara ö, a ö, aö, atıştırma, atıştırmalık, antrenman öncesi,
    antrenman sonrası, spor öncesi, spor sonrası, egzersiz öncesi, egzersiz sonrası, spordan, antrenmandan, antremandan, antreman öncesi,
    antreman sonrası, antrenman bitince, idmandan, idman öncesi, idman sonrası, egzersizden, okuldan,
    çay molası, kahve molası, kahve saati, meyve saati, meyve molası, tatlı saati, çay arası, kahve arası,
    öğle yerine ara öğün, mini öğün, ek öğün, ikinci kahvaltı, iş dönüşü, yürüyüşten, tea break, coffee break, break, recess, mini meal,
    beslenmeye, beslenme saati, beslenme çantası, teneffüs,
    yürüyüş öncesi, yürüyüş sonrası, okul dönüşü, okul sonrası, okul çıkışı, iş çıkışı, mola, snack, snk, late snack, pre workout, post workout,
    after school, between meals, in between`,
  any: 'öğün, ilk öğün, son öğün, ana öğün, meal',
};
export type MealKind = keyof typeof MEAL_NAMES;

export function isMainMeal(kind: MealKind): boolean {
  return kind === 'breakfast' || kind === 'lunch' || kind === 'dinner';
}

/** The initials of a day's meals, and the name that each part of the pattern stands for. */
export const MEAL_INITIALS: [RegExp, string[]][] = [
  [
    /^([sk])([ka])?(o)([ia])?(a)([gay])?$/,
    ['Sabah', 'Ara', 'Öğle', 'Ara', 'Akşam', 'Gece'],
  ],
  [
    /^(b)(s)?(l)(s)?(d)(s)?$/,
    ['Breakfast', 'Snack', 'Lunch', 'Snack', 'Dinner', 'Snack'],
  ],
];

export const DAY_NAMES: [readonly Weekday[], string][] = [
  [[1], 'pazartesi, pzt, ptesi, p tesi, pts, monday, mon'],
  [[2], 'salı, sal, tuesday, tue, tues'],
  [[3], 'çarşamba, çar, çrş, çarş, wednesday, wed'],
  [[4], 'perşembe, per,  perş, thursday, thu, thur, thurs'],
  [[5], 'cuma, cum, friday, fri'],
  [[6], 'cumartesi, cmt, ctesi, c tesi, cts, saturday, sat'],
  [[7], 'pazar, paz, pzr, sunday, sun'],
  [
    [1, 2, 3, 4, 5],
    'hafta içi, haftaiçi, hafta arası, iş günü, hafta içi her gün, weekday',
  ],
  [[6, 7], 'hafta sonu, haftasonu, weekend'],
  [
    WEEKDAYS,
    'her gün, hergün, tüm günler, bütün günler, every day, everyday, all days',
  ],
  // Whichever days no other heading names.
  [[], 'diğer günler, kalan günler, other days'],
];

/** Words that stand beside a day's number or a time. */
export const TIME_NAMES = {
  dayWord: 'gün, günü, günle, günkü, gündeki, günler, günleri, day, days',
  weekWord: 'hafta, week',
  clock: `saat, saati, sularında, civarı, civarında, de, da, te, ta, arası, arasında, at, around,
    e doğru, a doğru, ye doğru, ya doğru, half past, quarter past, quarter to, between, uhr, hrs, en geç, en erken, no later than, not later than, no earlier than, at the latest,
    o clock, oclock, time, ish`,
  am: 'am, a m',
  pm: 'pm, p m',
  relative:
    'önce, öncesi, öncesinde, sonra, sonrası, sonrasında, before, after',
};
