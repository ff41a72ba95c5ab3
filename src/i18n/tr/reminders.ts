import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Öğün hatırlatmaları',
  text: 'Her hatırlatmada o öğünün değişimleri yazar.',
  whileOpen: 'Tarayıcıda hatırlatmalar yalnızca Denk açıkken gelir.',
  noList:
    'Listenizi ekleyince öğünleriniz burada görünür. Takip ettiğiniz listenin hatırlatmaları kendi ekranından açılır.',
  toggle: 'Hatırlatma: {{name}}, {{when}}',
  offset: 'Hatırlatma zamanı: {{name}}, {{when}}',
  onTime: 'Saatinde',
  before: '{{minutes}} dk önce',
  notSaved: 'Değişiklik kaydedilemedi. Yeniden deneyin.',
  notAllowed: 'Hatırlatmalar için bildirim izni vermeniz gerekiyor.',
  seeMenu: 'Bu öğünü görmek için Denk’i açın.',
  blocked: {
    title: 'Bildirimler engellenmiş',
    phone: 'Sistem ayarlarından Denk’e izin verebilirsiniz.',
    browser:
      'Tarayıcınızın ayarlarından bu siteye bildirim izni verin. iPhone’da önce Denk’i ana ekrana ekleyin.',
    open: 'Sistem ayarlarını aç',
  },
  unasked: {
    text: 'Hatırlatmalar açık, ancak bu cihazda görünmeleri için izin vermeniz gerekiyor.',
    allow: 'Bildirimlere izin ver',
  },
  exact: {
    text: 'Telefonunuz hatırlatmaları bir saate kadar geciktirebilir. Zamanında gelmeleri için “Alarmlar ve hatırlatıcılar” iznini açın.',
    allow: 'Zamanında gelsin',
  },
  leftOff: {
    title: 'Hatırlatmaların hepsi telefonunuza sığmıyor',
    text: 'Şunlar gelmeyecek: {{meals}}. Yer açmak için başka hatırlatmaları kapatın.',
  },
  countdown: {
    title: 'Kilit ekranında geri sayım',
    text: 'Sıradaki öğüne 7 saatten az kalınca başlar, öğün saatinde besinleri gösterir.',
    blocked: 'Geri sayım engellenmiş',
    next: 'Sıradaki öğün',
    now: 'Öğün vakti',
    more: 've {{number}} besin daha',
  },
};
