import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ayarlar',
  group: {
    list: 'Listeniz',
    people: 'Yakınlarınız',
    look: 'Görünüm',
    data: 'Hesap ve gizlilik',
  },
  theme: 'Tema',
  language: 'Dil',
  choice: { system: 'Otomatik', light: 'Açık', dark: 'Koyu' },
  tables: {
    title: 'Değişim tabloları',
    text: 'Hangi besinin ne kadarı bir değişim eder',
  },
  share: {
    title: 'Listemi paylaş',
    text: 'Neler yiyebileceğinizi bir yakınınız da görsün',
  },
  follow: { text: 'Yemeğini yaptığınız kişinin listesini görün' },
  signOut: {
    action: 'Çıkış yap',
    anyway: 'Yine de çıkış yap',
    title: 'Bu cihazdan çıkış yapılsın mı?',
    text: 'Listeniz ve hatırlatmalar bu cihazdan kaldırılır. Hesabınıza kaydedilenler yerinde kalır.',
    unsent_one: '{{count}} değişiklik henüz gönderilmedi',
    unsent_other: '{{count}} değişiklik henüz gönderilmedi',
    draft: 'Kontrol ettiğiniz liste henüz kaydedilmedi; çıkarsanız silinir.',
    loses:
      'Şimdi çıkarsanız gönderilmeyen değişiklikler kaybolur. Kaybolmaması için önce internete bağlanın.',
  },
  privacy: {
    text: 'Denk neleri saklar, kimler görür',
    promise:
      'Denk’te reklam, kullanım analizi, izleme ya da satın alma yoktur. Verileriniz yalnızca Denk’i kullanabilmeniz için işlenir, asla satılmaz.',
    kept: {
      title: 'Hesabınızda neler var',
      text: 'E-posta adresiniz, listeleriniz, işaretlediğiniz ve değiştirdiğiniz besinler, saat diliminiz, temanız ve paylaşım için seçtiğiniz ad. Apple ile giriş yapıyorsanız Apple’ın bize verdiği kullanıcı kimliği de saklanır. Diyet listesi sağlığınızla ilgili bir bilgidir; bu yüzden fazlasını tutmayız.',
    },
    photos: {
      title: 'Fotoğraflar sizde kalır',
      text: 'Fotoğraflar, PDF’ler ve yapıştırdığınız metin cihazınızda okunur, hiçbir yere yüklenmez. Geçici kopyalar okunduktan sonra silinir. Hesabınıza yalnızca kontrol edip kaydettiğiniz liste gider; sayfanın başındaki ad, kimlik numarası ve tanı kaydedilmez.',
    },
    seen: {
      title: 'Listenizi kimler görebilir',
      text: 'Siz paylaşımı başlatmadıkça başka hiçbir kullanıcı göremez. Kodunuzu giren kişi seçtiğiniz adı, notlarıyla birlikte listenizi, bugün ve yarın için değiştirdiğiniz besinleri ve bugün neleri yediğinizi görür. E-posta adresinizi, geçmişinizi ve eski listelerinizi göremez. İstediğiniz zaman paylaşımı durdurabilir ya da bir takipçiyi çıkarabilirsiniz.',
    },
    device: {
      title: 'Cihazınızda',
      text: 'Denk internetsiz de çalışsın diye cihazınızda bir kopya tutulur; çıkış yapınca silinir. Hatırlatmalar da cihazda hazırlanır. Hatırlatmalar ve geri sayım öğünlerinizi kilit ekranında gösterebilir; Ayarlar’dan kapatabilirsiniz.',
    },
    safety: {
      title: 'Güvenlik',
      text: 'Şifreniz kimsenin okuyamayacağı biçimde saklanır. Şifre tahminini önlemek için her ağ adresinden gelen denemeler kısa bir süre sayılır. Size yalnızca şifre yenileme kodu istediğinizde e-posta göndeririz.',
    },
    time: {
      title: 'Ne kadar saklanır',
      text: 'Geçmiş ve eski listeler 30 gün sonra silinir. Gerisi siz hesabınızı silene kadar durur. Silinen veriler en geç 30 gün içinde yedeklerden de kalkar.',
    },
    rights: {
      title: 'Veriler sizindir',
      text: 'Listenizi Ayarlar’dan yedekleyebilir, hesabınızı içindeki her şeyle birlikte dilediğiniz zaman silebilirsiniz.',
    },
    contact: 'Verilerinizle ilgili sorularınız için: {{contact}}',
  },
};
