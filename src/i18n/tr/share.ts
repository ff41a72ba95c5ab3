import type { share as english } from '../en/share';

export const share: typeof english = {
  title: 'Paylaşım',
  intro:
    'Paylaşım kapalı. Başlatınca size bir kod verilir; onu yemeğinizi hazırlayan yakınınıza gönderirsiniz.',
  start: 'Paylaşımı başlat',
  toggle: 'Listemi paylaş',
  nameHint: 'Takipçileriniz bu adı görür.',
  lastCopy:
    'Denk’e ulaşılamadığı için son bilgiler gösteriliyor. Paylaşımı değiştirmek için bağlantı gerekir.',
  noCopy: 'Paylaşım için bağlantı gerekir. Bağlanınca burada görünecek.',
  name: {
    label: 'Adınız',
    missing: 'Bir ad yazın.',
    long: 'En fazla {{most}} karakter olabilir.',
  },
  on: {
    title: 'Paylaşım açık',
    text: 'Kapatırsanız listeniz hemen gizlenir.',
    failed: 'Paylaşım durdurulamadı',
  },
  off: {
    title: 'Paylaşım durduruldu',
    text: 'Yeniden açana kadar listenizi kimse göremez, kodunuz da çalışmaz.',
    failed: 'Paylaşım başlatılamadı',
  },
  sees: {
    title: 'Takipçileriniz neleri görür?',
    text: 'Seçtiğiniz adı, notları ve seçenekleriyle listenizi, bugün ve yarın için değiştirdiğiniz besinleri ve bugün neleri yediğinizi. Hiçbir şeyi değiştiremezler.',
  },
  hidden: {
    title: 'Neleri göremezler?',
    text: 'E-posta adresinizi, geçmişinizi, eski listelerinizi ve diğer takipçilerinizi.',
  },
  code: {
    title: 'Kodunuz',
    copy: 'Kopyala',
    copied: 'Kod kopyalandı.',
    send: 'Gönder',
    notSent: 'Gönderilemedi. Kodu kopyalayıp iletebilirsiniz.',
    copyInvitation: 'Davet mesajını kopyala',
    invitationCopied: 'Davet kopyalandı. Bir mesaja yapıştırıp gönderin.',
    invitation:
      'Diyet listemi Denk’te takip edebilirsin. Kodum {{code}}. İstersen doğrudan bu bağlantıyı aç:\n{{link}}',
  },
  renew: {
    action: 'Kodu yenile',
    title: 'Kod yenilensin mi?',
    text: 'Eski kod artık çalışmaz. Şu anki takipçileriniz listenizi görmeye devam eder.',
    done: 'Kodunuz yenilendi.',
  },
  followers: {
    title: 'Takipçiler',
    none: 'Listenizi henüz kimse takip etmiyor.',
    since: '{{date}} tarihinden beri',
  },
  remove: {
    action: 'Çıkar',
    named: 'Çıkar: {{name}}',
    title: '{{name}} takipten çıkarılsın mı?',
    text: 'Listenizi artık göremez. Eski kodla yeniden katılamasın diye kodunuz da yenilenir. Diğer takipçileriniz kalır.',
    done: '{{name}} çıkarıldı, kodunuz yenilendi.',
  },
  entry: {
    title: 'Kodla takip et',
    intro:
      'Size gönderilen {{length}} karakterli kodu girin, yakınınızın listesini anında görün.',
    code: 'Paylaşım kodu',
    paste: 'Yapıştır',
    nothingToPaste: 'Kod yapıştırılamadı. Yeniden kopyalayın ya da elle yazın.',
    short: 'Kod {{length}} karakter olmalı.',
    nameHint: 'Listenin sahibi bu adı görür.',
    follow: 'Listeyi takip et',
    needsAccount:
      'Takip etmek için bir hesap gerekir. Kodu yeniden yazmanız gerekmez.',
    register: 'Hesap oluştur',
    signIn: 'Giriş yap',
  },
  refusal: {
    codeNotValid: 'Kod geçerli değil. Kontrol edin ya da güncel kodu isteyin.',
    ownCode: 'Bu sizin kendi kodunuz. Sizi takip edecek kişiye gönderin.',
    tooManyTries: 'Çok fazla deneme yapıldı. 15 dakika sonra yeniden deneyin.',
    tooManyFollowers: 'Bu liste {{followers}} takipçi sınırına ulaşmış.',
    tooManyFollows:
      'En fazla {{follows}} liste takip edebilirsiniz. Yenisini eklemek için birini bırakın.',
  },
  followed: {
    readOnly: 'Yalnızca görebilirsiniz',
    reminders: 'Öğünleri hatırlat',
    remindersText: 'Bu listenin öğün saatlerinde hatırlatma gelir.',
  },
  age: {
    live: 'Güncel',
    unknown: 'Güncel olmayabilir',
    now: 'Son güncelleme: az önce',
    minutes: 'Son güncelleme: {{minutes}} dk önce',
    at: 'Son güncelleme: {{moment}}',
  },
  old: {
    caption: 'Eski kopya',
    title: 'Bu, bugünün listesi değil',
    text: 'Bu cihaza ulaşan son hâlini görüyorsunuz. Bağlantı kurulunca bugünkü liste gelecek.',
  },
  ended: {
    title: 'Artık paylaşılmıyor',
    text: '{{name}} bu listeyi şu anda sizinle paylaşmıyor. Paylaşımı yalnızca durdurduysa, yeniden açtığında liste burada görünür.',
  },
  noList: {
    title: 'Henüz liste yok',
    text: '{{name}} listesini ekler eklemez burada görünecek.',
  },
  unseen: {
    title: 'Liste henüz bu cihaza gelmedi',
    text: 'Bağlantı kurulunca kendiliğinden görünecek.',
  },
  leave: {
    open: 'Takibi bırak',
    title: 'Takibi bırakıyor musunuz?',
    text: 'Yeniden takip etmek için kod girmeniz gerekir.',
    action: 'Bırak',
  },
};
