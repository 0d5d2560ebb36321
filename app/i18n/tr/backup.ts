export const backup = {
  title: 'Yedekleme',
  export: {
    action: 'Yedeği dışa aktar',
    never: 'Henüz yedek almadın',
    lastExported: 'Son dışa aktarma: %{date}',
    fileName: 'Arife-yedek-%{date}.json',
    failed: 'Dosya paylaşılamadı. Telefonunda yer açıp tekrar dene.',
  },
  import: {
    action: 'Yedekten geri yükle',
    subtitle: 'Bir Arife yedek dosyası seç',
    title: 'Yedek geri yüklensin mi?',
    message: {
      empty: 'Profilin, ayarların ve aşağıdaki kayıtlar bu telefona yüklenir.',
      existing:
        'Bu telefondaki profilin, ayarların ve kayıtların yedektekilerle değiştirilir; birleştirilmez.',
      unreadable:
        'Bu telefondaki açılamayan veriler kalıcı olarak silinir, yerine yedektekiler gelir. Bunu geri alamazsın.',
    },
    confirm: {
      empty: 'Geri yükle',
      existing: 'Verilerimi değiştir',
      unreadable: 'Sil ve geri yükle',
    },
    exportedAt: 'Yedek tarihi',
    fullName: 'Ad soyad',
    countLegend: 'Sayılar: bu telefonda → yedekte',
    calendarEvents:
      'Takvimine kaydettiğin etkinlikler olduğu gibi kalır; gerekmeyenleri takvim uygulamandan silebilirsin.',
    done: 'Yedek geri yüklendi.',
    undone: 'Önceki verilerine dönüldü.',
  },
  lists: {
    leaveRecords: 'İzin kayıtları',
    salaryEntries: 'Maaş kayıtları',
    paymentReminders: 'Ödeme hatırlatıcıları',
    markedDates: 'Şirket tatilleri ve izne kapalı günler',
  },
  refusal: {
    title: 'Yedek açılamadı',
    unchanged: 'Telefonundaki verilerde hiçbir şey değişmedi.',
    chooseAnother: 'Başka dosya seç',
    unreadable: 'Dosya okunamadı. Buluttaysa önce telefonuna indir.',
    fileTooLarge: 'Dosya çok büyük. Bir yedek en fazla %{count} MB olabilir.',
    notUtf8:
      'Bu dosya UTF-8 metni değil. Yedeği bir düzenleyicide açtıysan UTF-8 olarak yeniden kaydet.',
    notJson: 'Bu bir JSON dosyası değil. Adı “Arife-yedek” ile başlayan dosyayı seç.',
    truncated: 'Dosya yarım kalmış ya da bozulmuş. Yeniden indir veya yeni bir yedek al.',
    otherApp: 'Bu dosya Arife’ye ait değil. Adı “Arife-yedek” ile başlayan dosyayı seç.',
    newerVersion: 'Bu yedek Arife’nin daha yeni bir sürümüyle alınmış. Önce uygulamayı güncelle.',
    unknownVersion: 'Yedeğin sürüm numarası eksik ya da tanınmıyor.',
    dataTooLarge: 'Yedekteki veriler telefonda saklanabilecek boyutu aşıyor.',
    overLimit: '%{list}: yedekte sınırdan fazla kayıt var. En fazla %{count} kayıt olabilir.',
    duplicateId: '%{list}: %{number}. kaydın kimliği önceki bir kayıtla aynı.',
    invalidRecord: '%{list}: %{number}. kayıt geçersiz.',
    invalidRecordField: '%{list}: %{number}. kayıtta “%{field}” alanı eksik ya da geçersiz.',
    invalidField: 'Yedekte “%{field}” alanı eksik ya da geçersiz.',
  },
  deletion: {
    action: 'Tüm verilerimi sil',
    subtitle: 'Profil, kayıtlar ve hatırlatıcılar',
    title: 'Tüm verilerin silinsin mi?',
    message:
      'Profilin, ayarların, izin ve maaş kayıtların ile ödeme hatırlatıcıların bu telefondan silinir. Bunu geri alamazsın.',
    notifications: 'Bekleyen bildirimler iptal edilir.',
    calendar: 'Takvimine kaydettiğin etkinlikler kalır; onları takvim uygulamandan silebilirsin.',
    premium: 'Premium satın alımın korunur. Aboneliğin varsa iptal edilmez.',
    exportFirst: 'Önce yedek al',
    confirm: 'Kalıcı olarak sil',
    done: 'Tüm verilerin silindi.',
  },
  recovery: {
    readRejected: {
      title: 'Verilerine şu an ulaşılamıyor',
      message:
        'Telefonun depolama alanı yanıt vermedi. Hiçbir şey silinmedi. Tekrar dene; olmazsa telefonunu yeniden başlat.',
    },
    corrupt: {
      title: 'Verilerin açılamadı',
      message:
        'Kayıtlı veriler hasar görmüş. Hiçbir şey silinmedi. Bir kopyasını dışa aktarıp son yedeğini geri yükleyebilirsin.',
    },
    newerVersion: {
      title: 'Arife’yi güncellemen gerekiyor',
      message:
        'Verilerin daha yeni bir sürümle kaydedilmiş. Hiçbir şey silinmedi. Uygulamayı güncellediğinde hepsi açılır.',
    },
    retryFailed: 'Veriler yine açılamadı.',
    otherOptions: 'Diğer seçenekler',
    exportRaw: 'Ham veriyi dışa aktar',
    exportRawSubtitle: 'Kayıtlı verinin birebir kopyası',
    rawFileName: 'Arife-ham-veri-%{date}.json',
  },
  freshStart: {
    action: 'Sıfırdan başla',
    subtitle: 'Açılamayan verileri siler',
    title: 'Sıfırdan başlansın mı?',
    message: 'Açılamayan veriler bu telefondan kalıcı olarak silinir. Bunu geri alamazsın.',
    confirm: 'Sil ve baştan başla',
  },
  privacy: {
    title: 'Gizlilik',
    headline: 'Verilerin telefonunda kalır',
    summary: 'Arife’nin sunucusu yok. Maaşını, izinlerini ve ödemelerini biz göremeyiz.',
    promises: {
      account: 'Hesap yok',
      ads: 'Reklam yok',
      tracking: 'Takip yok',
    },
    groups: {
      phone: 'Telefonunda',
      network: 'İnternete ne zaman bağlanır?',
      permissions: 'İstediği erişimler',
    },
    storage: {
      title: 'Girdiğin her şey',
      message:
        'Profilin ve kayıtların uygulamanın kendi alanında saklanır. Kart numarası, banka adı ya da limit hiç sorulmaz.',
    },
    cloud: {
      title: 'Buluta kopyalanmaz',
      message:
        'Verilerin telefonunun bulut yedeğine girmez, uygulamayı kaldırınca silinir. Telefon değiştirmeden önce Ayarlar’dan yedek al.',
    },
    files: {
      title: 'Paylaştığın dosyalar',
      message:
        'Yedek, dilekçe ve görseller yalnızca senin seçtiğin yere gider. Yedek şifreli değildir; güvendiğin bir yerde sakla. Geçici kopyalar bir gün geçince, uygulama yeniden başladığında silinir.',
    },
    rates: {
      title: 'Döviz ve altın kurları',
      message:
        'Kurlar Merkez Bankası’ndan (tcmb.gov.tr) indirilir. Adın ve tutarların gönderilmez. Banka, IP adresini ve hangi günün kurunun istendiğini görür; maaş günü özetini açtığında istekte son iki maaş gününün tarihi yer alır.',
    },
    billing: {
      title: 'Premium',
      message:
        'Fiyatlar, satın alma ve abonelik durumu için uygulama mağazasına bağlanılır. Ödeme bilgilerin Arife’ye ulaşmaz.',
    },
    calendar: {
      title: 'Takvim',
      message:
        'Arife yalnızca senin isteğinle etkinlik ekler; sadece kendi eklediklerini günceller ve siler. Takvimin bir hesapla eşitleniyorsa bu etkinlikler de eşitlenir.',
    },
    notifications: {
      title: 'Bildirimler',
      message:
        'Hatırlatıcılar telefonunda planlanır. Bildirimde ödemeye verdiğin ad görünür, tutar görünmez.',
    },
  },
  about: {
    title: 'Hakkında',
    version: 'Sürüm %{version}',
    story:
      'Arife, bayramdan önceki yarım gündür. Bu uygulama o yarım günleri uzun tatillere çevirir; iznini, maaşını ve ödemelerini tek yerde toplar.',
    sources: 'Referans verileri',
    sourcesSubtitle: 'Tatiller, asgari ücret, vergi, enflasyon ve kurlar',
    privacySubtitle: 'Hesap, reklam ve takip yok',
    disclaimerTitle: 'Hesaplamalar bilgi amaçlıdır',
    disclaimer:
      'Hukuki ya da mali danışmanlık yerine geçmez; sözleşmen ve bordron farklı sonuç verebilir. Arife hiçbir kamu kurumuna bağlı değildir.',
    credits: 'Yazı tipi: Inter (OFL) · Simgeler: Ionicons (MIT)',
  },
} as const;
