import type { history as english } from '../en/history';

export const history: typeof english = {
  title: 'Geçmiş',
  today: 'Bugün',
  notRecorded: 'Kayıt yok',
  notRecordedText:
    'Bu tarihte hiçbir şey işaretlenmediği için Denk ne yendiğini bilmiyor.',
  noList: 'Bu tarihte Denk’te bir listeniz yoktu.',
  empty: {
    title: 'Henüz kayıt yok',
    text: 'Yediklerinizi işaretledikçe her günün sonucu burada görünür.',
  },
  unknown: {
    title: 'Bu tarih geçmişinizde yok',
    text: 'Yalnızca son {{days}} gün saklanır.',
    action: 'Geçmişi aç',
  },
  chart: {
    title: 'Son {{days}} gün',
    average: 'ortalama {{total}}',
    legend:
      'Her çubuk bir gündür; dolu çubuk, o günkü hakkınızın tamamını işaretlediğinizi gösterir. Nokta, kaydı olmayan gündür. Kayıtsız günler ve bugün ortalamaya katılmaz.',
    over: 'Çubuğun üstündeki çizgi, günlük sınırın aşıldığını gösterir.',
    row: '{{group}}. Tam olan gün: {{even}}. Eksik kalan gün: {{under}}. Aşılan gün: {{over}}.',
  },
  visit: {
    title: 'Diyetisyen için PDF',
    text: 'Kontrole götürmek için tek sayfalık özet',
  },
};
