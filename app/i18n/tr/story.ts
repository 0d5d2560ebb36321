export const story = {
  title: 'Tatil görseli',
  planHeading: '%{year} tatil planım',
  moreBreaks: '+%{count} tatil daha',
  preview: 'Görsel önizlemesi: %{summary}',
  privacy: 'Görselde adın, iş yerin ya da maaşın yer almaz.',
  share: 'Paylaş',
  fileName: 'arife-tatil-%{date}.png',
  failure: 'Görsel paylaşılamadı. Telefonunda yer olduğundan emin olup tekrar dene.',
} as const;
