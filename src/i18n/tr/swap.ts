import type { swap as english } from '../en/swap';

export const swap: typeof english = {
  title: 'Değiştir: {{group}} ×{{total}}',
  onList: '{{food}} yerine',
  modes: 'Değiştirme biçimi',
  mode: { one: 'Tek besin', split: 'Bölüştür' },
  addAnother: 'Başka besin ekleyin',
  full: 'En fazla {{most}} besine bölüştürebilirsiniz. Birini çıkarmak için sıfıra indirin.',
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
  tooManyStars: 'Yıldızlı meyve sınırı aşılıyor',
  starsTaken: 'Günün menüsünde zaten {{names}} var.',
  notUndone: 'Geri alınamadı. {{why}}',
};
