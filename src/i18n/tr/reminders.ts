import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  whileOpen: 'Tarayıcıda hatırlatmalar yalnızca Denk açıkken gelir.',
  blocked: {
    title: 'Bildirimler engellenmiş',
    phone: 'Hatırlatma almak için sistem ayarlarından Denk’e izin verin.',
    browser:
      'Tarayıcınızın ayarlarından bu siteye bildirim izni verin. iPhone’da önce Denk’i ana ekrana ekleyin.',
    open: 'Sistem ayarlarını aç',
  },
};
