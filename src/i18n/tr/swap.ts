import type { swap as english } from '../en/swap';

export const swap: typeof english = {
  title: 'Değiştir: {{group}} ×{{total}}',
  onList: '{{food}} yerine',
  modes: 'Değiştirme biçimi',
  mode: { one: 'Tek besin', split: 'Bölüştür' },
  addAnother: 'Başka besin ekleyin',
  full: 'En çok {{most}} besine bölüştürebilirsiniz. Birini çıkarmak için sıfıra indirin.',
  sum: {
    tooFew: 'En az iki besin seçin',
    even: '{{sum}} / {{total}} değişim',
    under: '{{sum}} / {{total}}: {{gap}} daha ekleyin',
    over: '{{sum}} / {{total}}: {{gap}} azaltın',
  },
  save: 'Kaydet',
  saved: 'Değiştirildi: {{food}}',
  undone: 'Geri alındı. Listenizdeki besine dönüldü.',
  offer: 'Yerine {{name}} seç',
  refused: {
    starred:
      'Yıldızlı meyveler kan şekerini hızlı yükselttiği için günde 1 porsiyonla sınırlıdır. Bu seçimle günün menüsü sınırı aşıyor.',
    dayClosed: 'Bu gün için artık değişiklik yapılamıyor.',
    changed: 'Bu besin az önce değişti. Pencereyi kapatıp yeniden deneyin.',
  },
  notUndone: {
    starred:
      'Geri alınamadı: günün yıldızlı meyvesi 1 porsiyonu aşardı. Önce bu besinin işaretini kaldırın.',
    dayClosed: 'Geri alınamadı: bu gün için artık değişiklik yapılamıyor.',
    changed: 'Geri alınamadı: bu besin az önce değişti.',
  },
};
