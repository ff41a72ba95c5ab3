import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  title: 'Sayfalarınız',
  advice:
    'Sayfayı aydınlık, düz bir yere koyup tamamını çekin. Denk basılı yazıyı okur, el yazısını okuyamaz.',
  pdfReady: 'Şimdi okutabilir ya da önce başka sayfa ekleyebilirsiniz.',
  order: 'Sayfaların sırası doğruysa “Listeyi oku” düğmesine basın.',
  privacy:
    'Fotoğraflarınız bu cihazdan çıkmaz. Okuma bitince Denk kendi kopyalarını siler.',
  drop: 'Fotoğrafları ya da PDF’i bu pencereye sürükleyip bırakabilirsiniz.',
  add: { camera: 'Sayfa tara', photos: 'Fotoğraf ekle', pdf: 'PDF ekle' },
  unopened: {
    camera:
      'Kamera açılamadı. Cihaz ayarlarından izin verin ya da fotoğraf seçin.',
    photos:
      'Fotoğraflarınız açılamadı. Yeniden deneyin ya da sayfaları tarayın.',
    pdf: 'Dosyalarınız açılamadı. Yeniden deneyin ya da fotoğraf seçin.',
  },
  name: {
    image: '{{position}}. sayfa',
    pdf: '{{position}}. dosya',
    pdfPage: '{{name}}, {{position}}. sayfa',
  },
  up: 'Yukarı taşı: {{page}}',
  down: 'Aşağı taşı: {{page}}',
  remove: 'Çıkar: {{page}}',
  moved: '{{position}}. sıraya taşındı.',
  removed: '{{page}} çıkarıldı.',
  full: {
    title: 'Bir liste en fazla {{pages}} sayfa olabilir',
    text: 'Yenisini eklemek için önce bir sayfayı çıkarın.',
    leftOut_one: 'Son seçtiğiniz sayfa eklenmedi.',
    leftOut_other: 'Son seçtiğiniz {{count}} sayfa eklenmedi.',
  },
  starting: 'Hazırlanıyor…',
  downloading: 'Okuyucu indiriliyor…',
  reading: 'Sayfa {{page}} / {{pages}} okunuyor…',
  cancelled: 'Okuma durduruldu. Sayfaların Denk’teki kopyaları silindi.',
  noReader: {
    title: 'Okuyucu indirilemedi',
    text: 'İlk kullanımda internet gerekir. Bağlantınızı kontrol edip yeniden deneyin ya da listenizi metin olarak yapıştırın.',
  },
  failed: {
    title: 'Okuma yarıda kaldı',
    text: 'Sayfalarınız duruyor. Yeniden deneyin ya da listenizi metin olarak yapıştırın.',
  },
  noPlan: {
    title: 'Sayfalarda öğün bulunamadı',
    text: 'Denk kahvaltı, öğle gibi öğün adlarını ve altlarındaki besinleri arar. Doğru sayfaları eklediğinizden emin olun.',
  },
  nothing: 'Hiçbir sayfa okunamadı',
  partly: 'Bazı sayfalar okunamadı',
  goOn_one: 'Okunan sayfayla devam et',
  goOn_other: 'Okunan {{count}} sayfayla devam et',
  fault: {
    blank:
      'Üzerinde yazı bulunamadı. Sayfayı çıkarın ya da daha yakından yeniden çekin.',
    blurred:
      'Çok bulanık ya da el yazısı. İyi ışıkta, cihazı düz ve sabit tutarak yeniden çekin.',
    corrupt:
      'Bozuk ya da burada açılamayan bir türde. JPEG, PNG veya PDF kullanın.',
    locked:
      'Şifreyle korunuyor. Şifresiz bir kopyasını ya da sayfaların ekran görüntülerini kullanın.',
    tooManyBytes:
      '{{megabytes}} MB sınırını aşıyor. Daha küçük bir kopyasını kullanın.',
    tooManyPixels:
      '{{megapixels}} megapiksel sınırını aşıyor. Daha küçük bir kopyasını kullanın.',
    tooManyPages:
      'Bu dosyayla {{pages}} sayfa sınırı aşılıyor. Yalnızca öğünlerin olduğu sayfaları ekleyin.',
  },
};
