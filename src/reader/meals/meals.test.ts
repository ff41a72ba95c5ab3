import { mealOf, outline, sketch } from '../../../test/readings';
import { readText } from '../readList';

it.each([
  ['Seçenek 1\n1 et\n2 ekmek\nSeçenek 2\n1 süt', 'meat 1, bread 2 || milk 1'],
  [
    '1 yağ\n1. seçenek: 1 et\n2. seçenek: 1 süt\nYanında 1 meyve',
    'fat 1; meat 1 || milk 1; fruit 1',
  ],
  ['1 et\n2 ekmek\nVEYA\n1 süt\n1 meyve', 'meat 1, bread 2 || milk 1, fruit 1'],
  ['1 yumurta\nveya\n60 g peynir\n2 ekmek', 'meat 1 | meat 2, bread 2'],
  ['2 ekmek\n1 meyve\nya da 1 süt', 'bread 2, fruit 1 | milk 1'],
  [
    '2 ekmek\nAşağıdakilerden biri:\n3 köfte\n1 süt',
    'bread 2, meat 3 | milk 1',
  ],
  ['Evde: 1 et + 1 ekmek\nDışarıda: 1 süt', 'meat 1, bread 1 || milk 1'],
  [
    'Et çıkarsa:\n3 et\n1 ekmek\nSebze çıkarsa:\n2 sebze',
    'meat 3, bread 1 || vegetable 2',
  ],
  ['Örnek 1: 3 köfte\nÖrnek 2: 1 kase çorba', 'meat 3 || bread 1'],
  [
    'Tabak 1\n3 köfte\nTabak 2\n1 kase çorba',
    'meat 3 !unclearOptions || bread 1 !unclearOptions',
  ],
  ['1. kap: 1 kase çorba\n2. kap: 3 köfte', 'bread 1, meat 3'],
  [
    'Protein seçeneği: 3 köfte\nEkmek seçeneği: 1 kase çorba',
    'meat 3, bread 1',
  ],
  ['1 süt\nYa 3 köfte ya da 2 yumurta', 'milk 1, meat 3 | meat 2'],
  ['3 köfte\nMuadili: 120 g balık\n1 süt', 'meat 3 | meat 4, milk 1'],
  ['3 köfte\n120 g balık da olabilir', 'meat 3 | meat 4'],
  [
    'Birini seçiniz\n1 et\n2 ekmek\n--- veya ---\n1 süt',
    'meat 1, bread 2 || milk 1',
  ],
  [
    'Birini seç:\n1 yumurta\n3 köfte\nBirini seç:\n1 elma\n1 süt',
    'meat 1 | meat 3, fruit 1 | milk 1',
  ],
  ['1 et\n2 ekmek\nKatmer ayda biri geçmesin', 'meat 1, bread 2'],
  ['1 kase çorba\nEvde pişen köfteden 3 adet', 'bread 1, meat 3'],
  [
    'Ya 3 köfte ya da 1 yumurta\nYa 1 elma ya da 1 süt',
    'meat 3 | meat 1, fruit 1 | milk 1',
  ],
  ['Seçiniz:\n3 köfte\n1 süt', 'meat 3 | milk 1'],
  [
    '• Şunlardan biri:\n   - 3 köfte\n   - 2 yumurta\n• 1 süt',
    'meat 3 | meat 2, milk 1',
  ],
  [
    'a) 1 elma\nb) 1 armut',
    'fruit 1 !unclearOptions | fruit 1 !unclearOptions',
  ],
  [
    'Seçenek 1: 3 köfte\nSeçenek 2: 2 yumurta\nOrtak: 1 süt',
    'meat 3 || meat 2; milk 1',
  ],
  [
    'Seçenek 1: 3 köfte\nSeçenek 2: 2 yumurta\n1 süt',
    'meat 3 || meat 2; milk 1 !unclearOptions',
  ],
  ['3 köfte (haftada 3 gün)\n8 yk nohut (haftada 2 gün)', 'meat 3 | bread 2'],
])('sorts %j into options', (lines, expected) => {
  expect(sketch(mealOf(lines).items)).toBe(expected);
});

it.each([
  ['Akşam: öğle yemeğinin aynısı', 'Akşam: meat 3, bread 2'],
  ['Akşam öğle gibi + 1 süt', 'Akşam: meat 3, bread 2, milk 1'],
  ['Akşam: öğle ile aynı, ekmek hariç', 'Akşam: meat 3 !unclearPlace'],
  ['Akşam: aynı', 'Akşam: meat 3, bread 2'],
  [
    'Akşam: öğle gibi, sadece ekmek 1 dilim',
    'Akşam: meat 3 !unclearPlace, bread 1 !unclearPlace',
  ],
  ['Akşam: 1 süt + öğlenin aynısı', 'Akşam: meat 3, bread 2, milk 1'],
  ['Akşam: öğlenin aynısı, yanına 1 süt', 'Akşam: meat 3, bread 2, milk 1'],
  ['Akşam: öğle gibi ama ekmeksiz', 'Akşam: meat 3 !unclearPlace'],
  [
    'Akşam\n1 süt\nGerisi öğle gibi',
    'Akşam: meat 3 !unclearPlace, bread 2 !unclearPlace, milk 1',
  ],
  ['Akşam: kahvaltı gibi', 'Akşam: null 1 !unknownFood'],
])('fills in %j', (line, expected) => {
  expect(outline(readText(`Öğle: 3 köfte, 2 dilim ekmek\n${line}`))[1]).toBe(
    expected,
  );
});

it.each([
  '3 et değişimi\n   90 g tavuk\n2 ekmek değişimi\n   4 yk pilav',
  '3 et\n2 ekmek\nÖrnek:\n90 g tavuk\n4 yk pilav',
  '3 et, 2 ekmek\nSeçenek 1: 90 g tavuk, 4 yk pilav\nSeçenek 2: 3 köfte, 2 dilim ekmek',
  '3 ET\n • 90 g tavuk\n • 3 köfte\n2 EKMEK\n • 2 dilim ekmek\n • 4 yk pilav',
  '1 parça tavuk\n= 3 et değişimi\n1 tabak pilav\n= 2 ekmek değişimi',
  '90 g tavuk\n4 yk pilav\nDeğişim: 3 et, 2 ekmek',
  'Izgara tavuk\nBulgur pilavı\nDeğişimler: 3 et, 2 ekmek',
  '3 et değişimi\n2 ekmek değişimi\n1 et = 30 g tavuk',
  'Et: 3\nYoğurt: -\nEkmek: 2\nÇorba: ____ kase',
  'Öneri: 3 köfte, 2 dilim ekmek\nDikkat: tereyağı almayın',
  'Tuna on rye, an apple\nExchanges: 3 meat, 2 starch',
  'Tavuklu sandviç\n90 g tavuk\n2 dilim ekmek',
])('counts %j once', lines => {
  expect(sketch(mealOf(lines).items)).toBe('meat 3, bread 2');
});

it('makes no second row of a remark on a food, or of crossed-out foods', () => {
  expect(mealOf('1 kase çorba\nÇorba unsuz\n✘ Poğaça, börek')).toMatchObject({
    items: [{ group: 'bread', count: 1 }],
    notes: ['Çorba unsuz', expect.stringContaining('Poğaça, börek')],
  });
});

it('keeps a measured food that is worded like advice, above the last food of its meal', () => {
  expect(
    mealOf(
      'Meyveyi günde tek porsiyona indirdim: 1 küçük elma\n1 su bardağı süt',
    ).items.map(item => item.group),
  ).toEqual(['fruit', 'milk']);
});

it('takes only the ticked lines of a form, but all of a list that was ticked off up to noon', () => {
  const read = (boxes: string) =>
    outline(
      readText(
        `Sabah\n${boxes[0]} 1 yumurta\n${boxes[1]} 2 ekmek\nAkşam\n${boxes[2]} 3 köfte\n${boxes[3]} 1 süt`,
      ),
    );

  expect(read('☒☐☐☒')).toEqual(['Sabah: meat 1', 'Akşam: milk 1']);
  expect(read('☒☒☐☐')).toEqual([
    'Sabah: meat 1, bread 2',
    'Akşam: meat 3, milk 1',
  ]);
});

it.each([
  'Serpme kahvaltı (2 kişilik)\n2 yumurta\n4 dilim ekmek\n10 zeytin',
  'Dün yediklerim\nSabah: 2 yumurta, 3 dilim ekmek\nAkşam: 4 köfte',
  'Kan şekeri takibi\nÖğle: 2 dilim ekmek\nAkşam: 4 yk pilav',
  '09:00 2 ekmek al\n14:00 annemlere 1 kase çorba götür',
])('finds no plan in %j', text => {
  expect(readText(text).meals).toEqual([]);
});

it('adds a food to a count where nothing shows that it restates it', () => {
  expect(sketch(mealOf('2 ekmek, 3 et\n1 kase çorba').items)).toBe(
    'bread 2, meat 3, bread 1',
  );
});

it('gives a food for every main meal to each of them, flagged', () => {
  expect(
    outline(
      readText(
        'Her ana öğünde 2 dilim ekmek\nSabah: 1 yumurta\nAra: 1 elma\nAkşam: 3 köfte',
      ),
    ),
  ).toEqual([
    'Sabah: meat 1, bread 2 !unclearPlace',
    'Ara: fruit 1',
    'Akşam: meat 3, bread 2 !unclearPlace',
  ]);
});

it.each([
  'Grup\tDeğişim\tkcal\nEt\t5\t345\nEkmek\t4\t272\nSüt\t2\t228',
  'Günlük\tEski\tYeni\nEt\t3\t5\nEkmek\t6\t4\nSüt\t1\t2',
  'Et\tEkmek\tSüt\n5\t4\t2',
  'Cüzdanınızda 5 et, 4 ekmek ve 2 süt var gibi düşünün.',
])('knows %j for daily limits by what the meals add up to', totals => {
  expect(
    readText(
      `${totals}\n\nSabah: 2 et, 2 ekmek, 1 süt\nAkşam: 3 et, 2 ekmek, 1 süt`,
    ).dayLimits,
  ).toEqual({ meat: 5, bread: 4, milk: 2 });
});

it('puts the second meal of a shared heading in its place in the day', () => {
  expect(
    outline(readText('Öğle ve akşam: 2 et\nİkindi: 1 meyve\nGece: 1 süt')),
  ).toEqual([
    'Öğle: meat 2',
    'İkindi: fruit 1',
    'akşam: meat 2',
    'Gece: milk 1',
  ]);
});

it('never gives two lunches: a second is an option, or goes on with the first', () => {
  expect(outline(readText('Öğle\n2 et\nÖğle\n3 et'))).toEqual([
    'Öğle: meat 2 || meat 3 !unclearOptions',
  ]);
  expect(outline(readText('Öğle\n2 et\nÖğle (devam)\n1 et'))).toEqual([
    'Öğle: meat 2, meat 1',
  ]);
});

it('keeps a heading with only free foods as a note on its neighbour', () => {
  const { meals } = readText(
    'Uyanınca: 1 bardak su\nSabah: 1 et\nAra öğün\nYeşil çay\nÖğle: 2 et',
  );

  expect(meals.map(meal => meal.notes)).toEqual([
    ['Uyanınca: 1 bardak su', 'Ara öğün: Yeşil çay'],
    [],
  ]);
});

it('keeps advice between two meals as notes, and leaves out the tables after the last', () => {
  const list = readText(
    'Sabah\n1 et\nÖneriler\nYavaş yiyin\nAkşam\n2 et\nEKMEK DEĞİŞİMİ\nPilav 2 yemek kaşığı',
  );

  expect(outline(list)).toEqual(['Sabah: meat 1', 'Akşam: meat 2']);
  expect(list.meals.map(meal => meal.notes)).toEqual([
    ['Öneriler', 'Yavaş yiyin'],
    [],
  ]);
});

it('flags a meal that has the same food twice', () => {
  expect(sketch(mealOf('2 dilim ekmek\n1 dilim ekmek').items)).toBe(
    'bread 2 !unclearOptions, bread 1 !unclearOptions',
  );
});

it('gives the snacks listed after dinner to each snack that has none', () => {
  expect(
    outline(
      readText(
        'Sabah: 1 et\nAra öğün\nAkşam: 2 et\nAra öğün seçenekleri\n1 meyve\n1 süt',
      ),
    ),
  ).toEqual(['Sabah: meat 1', 'Ara öğün: fruit 1 | milk 1', 'Akşam: meat 2']);
});

it.each([
  'ZEYNEP KARAKURT',
  'Nazlıhan Karakurt',
  'NAZLIHAN KARAKURT',
  'Karakurt, Nazlıhan',
  'Tip 2 şeker hastalığı, KBY evre 3',
  'HbA1c 8,2',
  'Örnek Cad. No: 12',
])('keeps %j out of a meal, though no header has it', line => {
  expect(mealOf(`1 yumurta\n${line}`)).toMatchObject({
    notes: [],
    items: [{ name: 'yumurta', note: '' }],
  });
});

it.each([
  ['Nazlıhan Hanım, ekmeği kızartmayın', '…, ekmeği kızartmayın'],
  ['Bu liste Nazlıhan Karakurt için yazıldı', 'Bu liste … için yazıldı'],
  ['Reflü için yavaş yiyin', '… için yavaş yiyin'],
  [
    'Diyetisyen ile görüşmeden değiştirmeyin',
    'Diyetisyen ile görüşmeden değiştirmeyin',
  ],
])('keeps the advice in %j, and no name or diagnosis', (line, note) => {
  expect(mealOf(`1 yumurta\n${line}`).notes).toEqual([note]);
});

it.each([
  'Diyabetik reçel ve çikolata önerilmez',
  'Diyabet ürünlerini tüketmeyin',
])('keeps the advice %j, which names no diagnosis', line => {
  const { meals } = readText(
    `Diyabetik ürünler önerilmez\nSabah\n1 yumurta\n${line}`,
  );

  expect(meals[0]?.notes).toEqual([line]);
});
