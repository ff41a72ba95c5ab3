import { outline } from '../../../test/readings';
import { readLines, readText } from '../readList';

it.each([
  ['SABAH (07:30-08:00)', 'SABAH', '07:30'],
  ['1ı Kahyaltı - 06:45', 'Kahyaltı', '06:45'],
  ['Ara öğün 1000', 'Ara öğün', '10:00'],
  ['Öğlen yarımda', 'Öğlen', '12:30'],
  ['##8 Breakfast (8:30 AM)', 'Breakfast', '08:30'],
  ['0700 Breakfast', 'Breakfast', '07:00'],
  ['2. Ara Öğün – 15.45', '2. Ara Öğün', '15:45'],
  ['Akşam 7 buçukta', 'Akşam', '19:30'],
  ["İkindi 4'te", 'İkindi', '16:00'],
  ['Dinner (6:30 pm)', 'Dinner', '18:30'],
  ['Gece 02:30', 'Gece', '02:30'],
  ['Öğle\nSaat: 12:30', 'Öğle', '12:30'],
  ['10:30', '10:30', '10:30'],
  ['Ara öğün 2', 'Ara öğün 2', null],
  ['Ara öğün (2 saat sonra)', 'Ara öğün', null],
  ['İFTARDAN 2 SAAT SONRA', 'İFTARDAN 2 SAAT SONRA', null],
  ['Öğle 12 : 20', 'Öğle', '12:20'],
  ['Breakfast at half seven', 'Breakfast', '07:30'],
  ['Tea / Evening meal (18.00)', 'Evening meal', '18:00'],
  ['II. KUŞLUK', 'KUŞLUK', null],
  ['Snack two', 'Snack two', null],
  ['Kutu 5 • Akşam • 19:00', 'Akşam', '19:00'],
  ['Adım 5 – Akşam', 'Akşam', null],
  ['ÖĞÜN 3 // 20:30', 'ÖĞÜN 3', '20:30'],
  ['Ara 10:30 (en geç 11:00)', 'Ara', '10:30'],
  ['Ara 10³⁰', 'Ara', '10:30'],
  ['Kahvaltı 830', 'Kahvaltı', '08:30'],
  ['Akşam 8e doğru', 'Akşam', '20:00'],
  ['Öğün: Öğle\nNe zaman? 12:45', 'Öğle', '12:45'],
  ['AK Ş AM', 'AKŞAM', null],
  ['Öğle 25:70', 'Öğle', null],
])('reads the heading %j', (heading, name, time) => {
  expect(readText(`${heading}\n15 adet üzüm`).meals).toMatchObject([
    { name, time, items: [{ count: 1 }] },
  ]);
});

it.each([
  'Akşamdan ıslatılmış 2 ceviz',
  'Bir gece suda bekletilmiş 2 ceviz',
  '2 ceviz\nAkşam ekmek almıyoruz',
])('opens no meal at %j', line => {
  expect(outline(readText(`Sabah\n1 yumurta\n${line}`))).toEqual([
    'Sabah: meat 1, fat 1',
  ]);
});

it('gives no time where recognition doubted its digits', () => {
  const list = readLines([
    { text: 'Sabah 08:30', doubts: [{ start: 7, end: 8 }] },
    { text: '1 et', doubts: [] },
    { text: 'Öğle 12:30', doubts: [{ start: 0, end: 4 }] },
    { text: '3 et', doubts: [] },
  ]);

  expect(outline(list)).toEqual(['Sabah: meat 1', 'Öğle 12:30: meat 3']);
});

it('flags the foods under a heading that it cannot read', () => {
  expect(
    outline(
      readText('Xqzw\n1 yumurta\nÖğle\n3 köfte\nWzqx\n1 meyve\nAkşam\n2 et'),
    ),
  ).toEqual([
    ': meat 1 !unclearPlace',
    'Öğle: meat 3, fruit 1 !unclearPlace',
    'Akşam: meat 2',
  ]);
});

it.each([
  ['Günlük toplam: 6 ekmek, 5 et', { bread: 6, meat: 5 }],
  [
    'Günlük değişimler\nEkmek: 4\nKurubaklagil: 2\nSebze: serbest\nYağ: 0',
    { bread: 6, fat: 0 },
  ],
  ['Günde en az 2 porsiyon meyve tüketin', {}],
  ['Öğün toplamı: 2 et', {}],
  ['Günlük\nEkmek: 8 → 6\nEt (yağsız) × 5', { bread: 6, meat: 5 }],
  ['Et grubu (günde 4 değişim)', { meat: 4 }],
  ['Günlük ekmek 6 değişim olmalı. Haftada 2 kez yürüyün.', { bread: 6 }],
  ['Günlük: en az 3 sebze, en fazla 6 ekmek, 2 meyve', { bread: 6, fruit: 2 }],
  ['Gün toplamı\nEkmek: 2    Et: 2    Yağ: -', { bread: 2, meat: 2 }],
  ['Not: Günlük ekmek hakkınız 7 değişimdir', { bread: 7 }],
])('takes from %j the daily limits %j', (lines, dayLimits) => {
  const list = readText(`Sabah: 2 ekmek\nAkşam: 2 et\n${lines}`);

  expect([outline(list), list.dayLimits]).toEqual([
    ['Sabah: bread 2', 'Akşam: meat 2'],
    dayLimits,
  ]);
});

it.each([
  'Önceki listenizde günlük 9 ekmek, 5 meyve, 3 süt vardı\nSabah: 2 ekmek\nAkşam: 3 ekmek',
  'İçindekiler\nSüt grubu 3\nEt grubu 4\nEkmek grubu 5\nSabah: 2 ekmek\nAkşam: 3 ekmek',
  'Sabah: 2 ekmek, 1 et\nToplam: 2 ekmek, 1 et\nAkşam: 3 ekmek, 3 et',
])('takes no daily limits from %j', text => {
  expect(readText(text)).toMatchObject({ meals: [{}, {}] });
  expect(readText(text).dayLimits).toEqual({});
});

it.each([
  ['2 saat sonra', '2 saat sonra: fruit 1'],
  ['Sabah ile öğle arası', 'Sabah ile öğle arası: fruit 1'],
  ['Kuşluk için önerilen besinler (10:30):', 'Kuşluk 10:30: fruit 1'],
  ['Snack #1', 'Snack 1: fruit 1'],
  ['Eve gelince (10.30) – 15 g KH', 'Eve gelince 10:30: fruit 1'],
  ['Break at work @ 10:30 am', 'Break at work 10:30: fruit 1'],
  ['10 buçukta', '10:30 10:30: fruit 1'],
  ['Ara öğünde ne yiyeceğim?', 'Ara öğünde: fruit 1'],
  ['Between breakfast and lunch', 'Between breakfast and lunch: fruit 1'],
  ['Hafif öğün', 'Hafif öğün: fruit 1 !unclearPlace'],
  ['İşten çıkmadan', 'İşten çıkmadan: fruit 1 !unclearPlace'],
  ['After work', 'After work: fruit 1 !unclearPlace'],
  ['Xqzw', 'Xqzw: fruit 1 !unclearPlace'],
])('opens a meal at %j', (heading, meal) => {
  expect(
    outline(readText(`Sabah\n1 et\n\n${heading}\n1 meyve\n\nÖğle\n3 et`)),
  ).toEqual(['Sabah: meat 1', meal, 'Öğle: meat 3']);
});

it.each([
  ['1 süt\n\nHasta olduğunuz günlerde\n2 ekmek', 'milk 1'],
  ['1 süt\n\nDevamı arka sayfada\n2 ekmek', 'milk 1, bread 2 !unclearPlace'],
  ['1 süt\n\nYemekten sonra\n1 meyve', 'milk 1, fruit 1 !unclearPlace'],
  ['\nSağlıklı günler\n2 ekmek', 'bread 2 !unclearPlace'],
])('ends the plan, or doubts its end, at %j', (tail, rows) => {
  expect(
    outline(
      readText(
        `Sabah\n1 et\n1 yağ\n\nÖğle\n3 et\n1 yağ\n\nAkşam\n2 et\n1 yağ\n${tail}`,
      ),
    )[2],
  ).toBe(`Akşam: meat 2, fat 1, ${rows}`);
});

it.each([
  ['Pardon öğlen ekmek 2 dilim olacak', 'Öğle: bread 3 !changedLater, meat 2'],
  ['Sorry, make that 1 meat at lunch', 'Öğle: bread 3, meat 2 !changedLater'],
  [
    'Öğlene 5 zeytin de ekleyelim',
    'Öğle: bread 3, meat 2, fat 1 !changedLater',
  ],
])('flags what the afterthought %j changes', (line, lunch) => {
  expect(
    outline(readText(`Öğle: 3 ekmek, 2 et\nAkşam: 2 et\n${line}`)),
  ).toEqual([lunch, 'Akşam: meat 2']);
});

it.each([
  'Kedinin maması\nSabah: 1 kaşık yoğurt\nAkşam: 60 g tavuk',
  'Market listesi\nSabah: 2 ekmek, 1 süt\nAkşam: 1 ekmek, 6 yumurta',
  'Besin tüketim kaydı\nSabah: 1 simit\nAkşam: 4 dilim ekmek',
  'Dün sabah 2 dilim ekmek yedim. Öğlen 3 köfte yedim.',
])('finds no plan in %j', text => {
  expect(readText(text).meals).toEqual([]);
});

it.each([
  ['KAHVALTI', 'Kahvaltıda 1 yumurta yiyin.', 'meat 1, '],
  ['KAHVALTI', 'Her sabah 1 yumurta', 'meat 1, '],
  ['KAHVALTI', 'Kahvaltıdan 15 dk önce: 2 bardak su', ''],
  ['KAHVALTI', '07:30 tiroid ilacı', ''],
  ['ARA', '(kahvaltıdan 2 saat sonra)', ''],
  ['ARA', 'Molada 1 küçük elma', 'fruit 1, '],
  ['ÖĞLE', '(on dakika ara)', ''],
  ['ÖĞLE', '...5... adet zeytin', 'fat 1, '],
])('keeps under %s the line %j', (name, line, rows) => {
  expect(
    outline(readText(`${name} 10:00\n${line}\n1 süt\n\nAKŞAM 19:00\n2 et`)),
  ).toEqual([`${name} 10:00: ${rows}milk 1`, 'AKŞAM 19:00: meat 2']);
});

it('gives untimed meals the times of a one-line timetable', () => {
  expect(
    outline(
      readText(
        'Saatler: kahvaltı 07.30, ara 10.00, öğle 12.30, ara 16.00\nKahvaltı\n1 et\nAra\n1 süt\nÖğle\n3 et\nAra\n1 meyve',
      ),
    ),
  ).toEqual([
    'Kahvaltı 07:30: meat 1',
    'Ara 10:00: milk 1',
    'Öğle 12:30: meat 3',
    'Ara 16:00: fruit 1',
  ]);
});

it.each([
  ['Et öğünü (öğle)\n3 et', ['öğle: meat 3']],
  ['Lunch (2 carb choices)\n2 starch', ['Lunch: bread 2']],
  ["Lunch 1 o'clock\n3 meat", ['Lunch 13:00: meat 3']],
  ['Öğlen 1\n3 et', ['Öğlen 13:00: meat 3']],
  ['2 saat sonra 1 meyve', ['2 saat sonra: fruit 1']],
  ['Öğle (akşam da aynı)\n3 et', ['Öğle: meat 3', 'akşam: meat 3']],
  ['Öğle ile akşam aynı:\n3 et', ['Öğle: meat 3', 'akşam: meat 3']],
  ['ÖĞLE ☞ Aç kalmayın. 3 et', ['ÖĞLE: meat 3']],
])('reads %j after a breakfast at 8', (lines, meals) => {
  expect(outline(readText(`Sabah 8\n1 et\n${lines}`))).toEqual([
    'Sabah 08:00: meat 1',
    ...meals,
  ]);
});

it('keeps the last meals of an unpunctuated line that ends in a ban', () => {
  const { meals } = readText(
    'sabah bir yumurta iki dilim ekmek akşam üç köfte dört kaşık bulgur yatarken bir bardak süt şeker hamur işi yasak dedi',
  );
  expect(
    meals.map(({ name, items }) => [name, items.map(item => item.count)]),
  ).toEqual([
    ['sabah', [1, 2]],
    ['akşam', [3, 2]],
    ['yatarken', [1]],
  ]);
});
