import type { today as english } from '../en/today';

export const today: typeof english = {
  open: {
    History: 'Geçmiş',
    Share: 'Paylaş',
    Settings: 'Ayarlar',
    Code: 'Başka bir listeyi takip et',
  },
  tables: 'Tablolar',
  editList: 'Listeyi düzenle',
  noMeals: 'Listede bu gün için öğün yok',
  noListThen: 'Bu gün için bir liste yok',
  starNote: '* Kan şekerini hızlı yükseltir: günde 1 porsiyon.',
  lists: { label: 'Kimin listesi', own: 'Listem', add: 'Kendi listemi ekle' },
  days: { label: 'Gün', yesterday: 'Dün', today: 'Bugün', tomorrow: 'Yarın' },
  otherDay: {
    yesterday: 'Dünün menüsü. Burada koyduğunuz işaretler düne yazılır.',
    tomorrow:
      'Yarının menüsü. Besinleri şimdiden seçebilirsiniz; işaretleme yarın açılır.',
  },
  empty: {
    title: 'Henüz listeniz yok',
    text: 'Bir kez ekleyin; ne yiyeceğinizi ve ne kadar hakkınız kaldığını her gün görün.',
    add: 'Diyet listemi ekle',
    follow: 'Kodla takip et',
    tables: 'Tablolara göz at',
  },
  unsynced: {
    title: 'Bilgileriniz henüz bu cihaza gelmedi',
    text: 'Bağlantı kurulunca kendiliğinden görünecek.',
  },
  summary: {
    title: 'Günlük değişimler',
    left: '{{amount}} kaldı',
    over: '{{amount}} fazla',
    done: 'Tamam',
    none: 'Listede yok',
    spoken:
      '{{group}}: günlük sınır {{allowed}}, yenen {{eaten}}. {{standing}}',
    spokenAllowance: '{{group}}: günlük sınır {{allowed}}',
  },
  meal: {
    next: 'Sıradaki',
    now: 'Şimdi',
    inMinutes: '{{minutes}} dk sonra',
    inHours: '{{hours}} saat sonra',
    inBoth: '{{hours}} sa {{minutes}} dk sonra',
    show: 'Göster: {{name}}',
    hide: 'Gizle: {{name}}',
    more: 'Devamını göster ({{left}} satır daha)',
    tickAll: 'Hepsini işaretle',
    untickAll: 'İşaretleri kaldır',
    notCounted: 'Sayılmadı: {{names}}',
  },
  row: {
    swap: 'Değiştir: {{name}}',
    swapPart: '{{group}} kısmını değiştir: {{name}}',
    undo: 'Geri al: {{name}}',
    choose: 'Seç',
    chooseFor: 'Seç: {{group}} grubundan bir besin',
    example: 'Örnektir; bu gruptan başka bir besin de olur',
    insteadOf: '{{name}} yerine',
    partOf: '{{group}} kısmı değişti; {{name}} içine ayrıca konmaz',
    changed: 'Liste sonradan değişti: {{listed}}',
    followChange:
      'Yenisine geçmek için işareti kaldırın; besini değiştirdiyseniz geri alın.',
    flagged: 'Kontrol edilmedi',
    correct: 'Düzelt',
    correctRow: 'Düzelt: {{name}}',
    otherFruit: 'Başka meyve seç',
  },
  option: {
    or: 'veya',
    example: '{{name}}: grubundan yalnızca bir örnek',
    orMeal: 'veya bu menünün yerine',
    pick: 'Bunu seç',
  },
  earlier: {
    title: 'Önceki listeden yenenler',
    text: 'Burada işaretli olanlar da günün toplamına sayılır.',
  },
  said: {
    ticked: '{{name}} işaretlendi. {{totals}}',
    unticked: '{{name}} için işaret kaldırıldı. {{totals}}',
    total: '{{group}}: günlük sınır {{allowed}}, yenen {{eaten}}.',
    blocked: '{{name}}: değişiklik yapılmadı. {{why}}',
    picked: 'Menüde artık {{name}} var.',
    undone: '{{name}} yeniden menüde.',
  },
  refused: {
    tick: '{{day}} günü sayılmadı: {{name}}',
    untick: '{{day}} günü hâlâ sayılıyor: {{name}}',
    pick: '{{day}} için yaptığınız seçim kaydedilmedi',
    swap: '{{day}} günü değiştirilemedi: {{name}}',
    undoSwap: '{{day}} günkü değişiklik geri alınamadı: {{name}}',
    saveList: '{{day}} günü kaydettiğiniz liste kullanımda değil',
    changeList:
      '{{day}} günü listenizde yaptığınız bir değişiklik kaydedilmedi',
    restoreList: '{{day}} günü geri yüklediğiniz liste kullanımda değil',
    changeProfile: '{{day}} günü seçtiğiniz tema kaydedilmedi',
    reopen: 'O listeyi yeniden aç',
    more: 'Kaydedilmeyen {{left}} değişiklik daha var',
  },
  why: {
    atLimit:
      '{{group}} hakkınız doldu: günlük sınır {{allowed}}, yediğiniz {{eaten}}.',
    pastLimit:
      '{{group}} hakkınız buna yetmiyor: günlük sınır {{allowed}}, yediğiniz {{eaten}}.',
    starred:
      'Yıldızlı meyveler kan şekerini hızlı yükseltir; günde en fazla 1 porsiyon yenir.',
    badSwap:
      'Seçtiğiniz besinler artık satırın grubuna ya da sayısına uymuyor.',
    dayClosed:
      'O gün artık değiştirilemiyor. Cihazınızın tarihini kontrol edin.',
    optionTicked: 'Başka bir seçenek yendi olarak işaretlenmiş.',
    otherOption: 'O gün için başka bir seçim yapılmış.',
    outdated:
      'Daha sonra başka bir cihazda değiştirilmiş; o değişiklik geçerli.',
    locked: 'Diyetisyeninizin listesi kilitli; ekleme ya da artırma yapılamaz.',
    rowDeleted: 'O öğün ya da satır artık listede yok.',
    listReplaced: 'Bu arada listenin yerine başka bir liste geçmiş.',
    listExpired: 'Eski listeler yalnızca 30 gün saklanır.',
    newerList:
      'Başka bir cihazda daha yeni bir liste kaydedilmiş. Sizinkini Ayarlar’dan geri yükleyebilirsiniz.',
    tooLarge:
      'Bir listede günde en fazla {{meals}} öğün, toplam {{items}} besin olabilir; boyutu da 1 MB’ı geçemez.',
    invalid: 'Denk bu değişikliği okuyamadı. Lütfen yeniden yapın.',
  },
};
