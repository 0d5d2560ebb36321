export const calendarEvents = {
  save: 'Takvime kaydet',
  isSaved: 'Takviminde',
  saved: { one: 'Takvimine kaydedildi.', other: '%{count} etkinlik takvimine kaydedildi.' },
  leaveLine: 'İzin: %{dates} (%{length})',
  returnLine: 'İşe dönüş: %{date}',
  denied:
    'Takvim erişimi kapalı. İznini takvimine kaydetmek için telefonunun ayarlarından tam erişim ver.',
  noWritableCalendar:
    'Telefonunda etkinlik eklenebilen bir takvim yok. Takvim uygulamasında bir hesap ekleyip tekrar dene.',
  failed: 'Takvime kaydedilemedi.',
  syncFailures: {
    update: {
      denied: 'İzin kaydedildi, ama takvim erişimi kapalı olduğu için etkinlik güncellenemedi.',
      failed: 'İzin kaydedildi, ama takvimindeki etkinlik güncellenemedi.',
    },
    remove: {
      denied: 'Takvim erişimi kapalı olduğu için etkinlik silinemedi. Takviminden kendin sil.',
      failed: 'Takvimindeki etkinlik silinemedi.',
    },
  },
} as const;
