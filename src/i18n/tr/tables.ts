import type { tables as english } from '../en/tables';

export const tables: typeof english = {
  title: 'Değişim tabloları',
  pick: 'Besin seçin',
  search: 'Besin arayın',
  groups: 'Besin grubu',
  found: '{{total}} sonuç',
  oneExchange: '1 değişim',
  exchanges: '{{total}} değişim',
  showAll: 'Tümünü göster',
  noFood: 'Besin bulunamadı',
  noFoodHint: 'Yazdığınızı kontrol edin ya da daha kısa bir kelime deneyin.',
  noFoodInGroup:
    'Burada yalnızca {{group}} grubu aranır. Yazdığınızı kontrol edin ya da başka bir besin deneyin.',
  starLegend: '* Kan şekerini hızlı yükseltir: günde 1 porsiyon.',
  discouraged: 'Genellikle önerilmez',
  footnote:
    'Ağırlıklar yenen kısım içindir. Diyetisyeninizin verdiği miktarlar geçerlidir.',
  size: {
    label: 'Porsiyon ölçüsü',
    classic: 'Klasik porsiyon',
    current: 'Büyük porsiyon',
    check: '{{size}}: bir değişim muz {{grams}} g.',
    ofList: '{{size}} (listedeki gibi): bir değişim muz {{grams}} g.',
  },
  rules: {
    title: 'Kurallar',
    unreviewed:
      'Bu tabloları bir diyetisyen incelemedi. Tablolar, Türkiye’de kullanılan değişim listelerinin kopyalarından derlendi.',
    exchange: {
      title: 'Değişim nedir?',
      points: [
        'Besinler altı gruba ayrılır: et, süt, sebze, meyve, ekmek ve yağ.',
        'Bir değişim, bir besinin belirli bir miktarıdır. Aynı gruptaki değişimlerin enerjisi ve besin değeri birbirine yakındır; birinin yerine öteki yenebilir.',
        'Yalnızca aynı grubun içinde değiştirin, değişim sayısını koruyun.',
        'Peynir ve yumurta et grubundadır. Kuru baklagiller, patates, bezelye, mısır ve çorbalar ekmek grubuna girer. Zeytin, kuruyemiş ve avokado ise yağ sayılır.',
        'Çorba, pilav ve yağla pişen yemeklerde çoğunlukla bir değişim kadar yağ da bulunur.',
        'Listelerde iki ayrı porsiyon ölçüsü kullanılır; fark en çok meyvelerdedir. Denk, sizin listenizin ölçüsünü kullanır.',
      ],
    },
    stars: {
      title: 'Yıldızlı meyveler',
      points: [
        'Yıldız (*), kan şekerini hızlı yükseltebildiği için sınırlanan meyveleri gösterir: muz, incir, üzüm, dut, kavun, karpuz, kuru meyveler ve meyve suları.',
        'Bunlardan günde toplam 1 porsiyon, yani bir değişim yenebilir. İki yarım, bir porsiyon eder.',
        'Yıldızsız meyveler de sayılır. Mango ve Trabzon hurması gibi bazıları için kaynaklarda bilgi yok; diyetisyeninize danışın.',
      ],
    },
    measures: {
      title: 'Ölçüler',
      points: [
        'Su bardağı 200 ml, çay bardağı 100 ml alır.',
        'Yemek kaşığı 15 ml, tatlı kaşığı 5 ml alır.',
        'Kepçe 125 ml, küçük kase 150–180 ml alır.',
        'Bir ince dilim ekmek 25–30 g gelir.',
        'Kibrit kutusu kadar peynir de, bir köfte kadar pişmiş et de 30 g gelir.',
        'Ağırlıklara kabuk, çekirdek ve kemik dahil değildir. Boylar değişebilir; emin değilseniz tartın.',
      ],
    },
    free: {
      title: 'Serbest besinler',
      points: [
        'Marul, kıvırcık, roka, tere, maydanoz, dereotu ve nane değişimden sayılmaz.',
        'Şekersiz çay ve ıhlamur da serbesttir.',
      ],
    },
    habits: {
      title: 'Listelerde sık geçen öneriler',
      points: [
        'Öğün atlamayın, her gün yakın saatlerde yiyin.',
        'Miktarlara uyun. Az yemek kan şekerini fazla düşürebilir.',
        'Günde 8–10 bardak su için.',
        'Beyaz ekmek ve pirinç yerine tam tahıllı ekmeği ve bulguru seçin.',
        'Meyvenin suyunu değil kendisini, yanında süt ya da yoğurtla tüketin.',
        'Greyfurt bazı ilaçlarla etkileşebilir; doktorunuza danışın.',
        'Haftada birkaç gün kuru baklagil, bir iki kez balık yiyin.',
        'Kızartma yerine ızgara, haşlama ya da buğulama yapın; katı yağ yerine zeytinyağı kullanın.',
        'İşlenmiş eti, sakatatı, tatlıyı, hamur işini ve şekerli içecekleri azaltın; alkolden uzak durun.',
        'Tuzu günde 5 gramın altında tutun.',
        'Yavaş yiyin, düzenli hareket edin.',
      ],
    },
    sources: {
      title: 'Kaynaklar',
      points: [
        'Klasik porsiyonlar ve yıldızlar: altı gruplu bir diyetisyen listesinin DiyetDegisim projesindeki kopyası.',
        'Büyük porsiyonlar: Ayba Derslik, Diyet Asistanı, Chia ve NutriBase değişim listeleri ile Kayseri Şehir Hastanesi diyabet eğitimi listesinin bir kopyası.',
        'Hiçbir listede olmayan besinler TürKomp ve USDA verilerinden hesaplandı. Klasik listede bulunmayan meyvelerde büyük porsiyonun %70’i alındı.',
        'Ölçüler ve genel notlar: bu listeler, Türkiye Beslenme Rehberi (TÜBER) 2022, hasta eğitimi sayfaları ve basında çıkan yazılar.',
      ],
    },
  },
};
