import type { exports as english } from '../en/exports';

export const exports: typeof english = {
  pdf: {
    title: 'PDF olarak kaydet',
    text: 'Yazdırıp buzdolabına asmak için',
  },
  json: {
    title: 'Dosyaya yedekle (JSON)',
    text: 'Listeniz ve geçmişiniz tek dosyada',
  },
  failed: 'Dosya oluşturulamadı. Lütfen yeniden deneyin.',
  list: {
    file: 'denk-liste-{{date}}',
    title: 'Değişim listem',
    totals: 'Günlük değişimler',
    firstOptions: 'Seçenek olan yerlerde toplamlar ilk seçeneğe göredir.',
    example: 'Ya da bu gruptan başka bir besin',
    flagged: 'Diyetisyenin listesiyle henüz karşılaştırılmadı',
    or: 'veya',
    option: '{{number}}. seçenek',
    orOption: 'Veya {{number}}. seçenek',
  },
  visit: {
    file: 'denk-kontrol-{{date}}',
    title: 'Son {{days}} günüm',
    counted: 'Hesaba katılan gün: {{counted}} / {{days}}',
    basis:
      'Denk yalnızca işaretlenenleri bilir; işaretlenmeden ya da liste dışında yenenler burada yer almaz. Hiç işaret olmayan günler ve henüz bitmeyen bugün, ortalamalara ve sayımlara katılmadı.',
    averages: 'İşaretlenen değişim / günlük sınır',
    average: 'Günlük ortalama',
    under: 'Eksik kalan gün',
    even: 'Tam olan gün',
    over: 'Aşılan gün',
    missed: 'En sık atlanan öğünler (işaretsiz)',
    missedOn: '{{missed}} / {{served}} gün',
    swaps: 'Sık değiştirilen besinler',
    once: '1 kez',
    times: '{{times}} kez',
    none: 'Yok.',
    dayByDay: 'Gün gün işaretlenen / günlük sınır',
    group: {
      meat: 'Et',
      milk: 'Süt',
      vegetable: 'Sebze',
      fruit: 'Meyve',
      bread: 'Ekmek',
      fat: 'Yağ',
    },
  },
};
