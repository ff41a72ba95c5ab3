import type { importing as english } from '../en/importing';

const example =
  'Kahvaltı 08:00\n1 adet yumurta\n2 ince dilim ekmek\n\nÖğle 12:30\n2 et, 1 ekmek, 1 süt';

export const importing: typeof english = {
  choose: {
    title: 'Listenizi ekleyin',
    newTitle: 'Yeni liste ekle',
    subtitle:
      'Liste bu cihazda okunur; kaydetmeden önce siz kontrol edersiniz.',
    replaces:
      'Yeni liste şimdikinin yerine geçer. Eskisini {{days}} gün içinde geri yükleyebilirsiniz.',
    noDiet: 'Kendi diyetiniz yok mu?',
    follow: 'Kodla takip et',
  },
  camera: {
    title: 'Kamerayla tara',
    text: 'Basılı sayfaların fotoğrafını çekin',
  },
  photos: {
    title: 'Fotoğraf seç',
    text: 'Galerinizden en fazla {{pages}} fotoğraf',
  },
  pdf: { title: 'PDF aç', text: 'Diyetisyeninizin gönderdiği dosya' },
  paste: {
    title: 'Metin yapıştır',
    text: 'Mesajdan ya da e-postadan',
    subtitle: 'Listenin tamamını, öğün adlarıyla birlikte kopyalayın.',
    field: 'Listenin metni',
    example,
    privacy:
      'Metin bu cihazda kalır. Yalnızca kontrol ettiğiniz öğünler kaydedilir.',
    button: 'Yapıştır',
    clear: 'Temizle',
    cleared: 'Metin temizlendi.',
    read: 'Listeyi oku',
    empty: {
      title: 'Henüz metin yok',
      text: 'Listenizi aşağıdaki kutuya yapıştırın ya da yazın.',
    },
    tooLong: {
      title: 'Bu metin çok uzun',
      text: 'Denk en fazla {{most}} karakter okur. Yalnızca öğünlerin olduğu bölümü bırakın.',
    },
    noPlan: {
      title: 'Metinde öğün bulunamadı',
      text: `Denk önce öğünün adını, altında da besinleri arar. Örneğin:\n\n${example}`,
    },
    noClipboard: {
      title: 'Yapıştırılacak metin alınamadı',
      text: 'Önce listenizi kopyalayın. Kopyaladıysanız aşağıdaki kutuya basılı tutup Yapıştır’ı seçin.',
    },
  },
  manual: {
    title: 'Elle gir',
    text: 'El yazısıyla yazılmış listeler için',
    subtitle:
      'Her öğünün değişim sayılarını yazın ya da besinlerini seçin. Olmayan öğünleri boş bırakın; adlar ve saatler sonraki adımda.',
    pick: 'Besin seç',
    onTop: 'Yukarıdaki sayılara ek olarak:',
    empty: 'Henüz bir şey girmediniz',
    mistyped: '{{name}}: düzeltilmesi gereken bir sayı var.',
    meals: {
      breakfast: 'Kahvaltı',
      midMorning: 'Kuşluk',
      lunch: 'Öğle',
      afternoon: 'İkindi',
      dinner: 'Akşam',
      bedtime: 'Gece',
    },
  },
  file: {
    title: 'Denk dosyası aç',
    text: 'Daha önce yedeklediğiniz liste (JSON)',
    failed: 'Bu dosya kullanılamadı',
    another: 'Başka dosya seç',
    problem: {
      tooLarge: 'Denk en fazla {{megabytes}} MB boyutunda dosya açabilir.',
      notJson:
        'Dosya eksik ya da başka türde. Denk’ten aldığınız yedek dosyasını seçin.',
      notDenk: 'Bu dosya bir Denk yedeği değil.',
      laterVersion:
        'Dosya Denk’in daha yeni bir sürümünden geliyor. Uygulamayı güncelleyip yeniden deneyin.',
      damaged:
        'Dosya sonradan değişmiş ya da bozulmuş. Listeyi yeniden yedekleyin.',
      unreadable: 'Dosya bu cihazdan okunamadı.',
    },
  },
  settings: {
    addHint: 'Fotoğraftan, PDF’ten, metinden ya da elle',
    correctHint: 'Diyetisyeninizin kâğıdından farklı bir şey varsa',
    editHint: 'Öğünler, besinler ve değişim sayıları',
    timesHint: 'Öğünlerin adını ya da saatini değiştirin',
  },
  times: {
    title: 'Öğün saatleri',
    hint: 'Hatırlatmalar bu saatlere göre gelir. Besinler ve miktarlar değişmez.',
    everyDay: 'Diğer günlerde de değiştir',
    saved: 'Öğün saatleri kaydedildi.',
    none: 'Henüz listeniz yok',
  },
  restore: {
    title: 'Önceki listeyi geri yükle',
    kept: 'Eski listeleriniz {{days}} gün saklanır.',
    none: 'Önceki bir listeniz yok',
    added: '{{date}} tarihli liste',
    replaced: 'Yerine yenisi geldi: {{date}}',
    daysLeft_one: 'Son gün',
    daysLeft_other: '{{count}} gün kaldı',
    action: 'Geri yükle',
    question: 'Bu liste geri yüklensin mi?',
    effect:
      'Şu anki listenizin yerine geçer; o liste de {{days}} gün saklanır. Bugün yedikleriniz sayılmaya devam eder.',
    done: 'Liste geri yüklendi.',
  },
};
