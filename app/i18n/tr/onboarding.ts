export const onboarding = {
  welcome: {
    breaks: {
      title: 'Az izinle uzun tatil',
      description: 'Bayramı hafta sonuna bağla.',
    },
    salary: {
      title: 'Maaşının gerçek değeri',
      description: 'Maaş günü, kur ve enflasyon.',
    },
    privacy: {
      title: 'Verilerin telefonunda kalır',
      description: 'Hesap, reklam ya da takip yok.',
    },
    start: 'Başla',
  },
  progress: 'Adım %{step} / %{total}',
  skip: 'Atla',
  next: 'Devam',
  finish: 'Bitir',
  steps: {
    schedule: {
      title: 'Hangi günler çalışıyorsun?',
      description: 'Bir tatil için kaç gün izin gerektiğini buna göre hesaplarız.',
    },
    dates: {
      title: 'Ne zaman işe girdin?',
      description: 'Yıllık izin hakkını kıdemine ve yaşına göre hesaplarız.',
    },
    payday: {
      title: 'Maaş günün ne zaman?',
      description: 'Maaşına kaç gün kaldığını ana sayfada görürsün.',
    },
    salary: {
      title: 'Net maaşın ne kadar?',
      description: 'Dolar, euro ve altın karşılığını gösteririz. Tutar telefonunda kalır.',
    },
  },
  editLater: 'Tüm yanıtlarını sonra Ayarlar’dan değiştirebilirsin.',
} as const;
