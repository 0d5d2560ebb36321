export const home = {
  greetings: {
    morning: 'Günaydın',
    afternoon: 'İyi günler',
    evening: 'İyi akşamlar',
    night: 'İyi geceler',
  },
  settings: 'Ayarlar',
  daysLeft: { one: 'gün kaldı', other: 'gün kaldı' },
  holiday: {
    next: 'Sıradaki tatil',
    greeting: 'İyi tatiller!',
    bridge: '%{leave} izinle %{daysOff} tatil',
    browse: 'Tüm tatil fırsatlarına bak',
    missingTitle: 'Tatil takvimi güncel değil',
    missingMessage: 'Bu sürümdeki son tatil yılı: %{year}. Yeni tarihler için uygulamayı güncelle.',
  },
  payday: {
    title: 'Maaş günü',
    set: 'Maaş gününü gir',
    moved: 'Öne çekildi: %{date} iş günü değil',
  },
  actions: { addLeave: 'İzin ekle', letter: 'Dilekçe', grossNet: 'Brüt–net', payments: 'Ödemeler' },
} as const;
