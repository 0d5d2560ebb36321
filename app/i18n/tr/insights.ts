export const insights = {
  titles: {
    PayPeriodSummary: 'Maaş günü özeti',
    PurchasingPower: 'Alım gücün',
    PersonalInflation: 'Kişisel enflasyonun',
    MinimumWageHistory: 'Asgari ücrete göre maaşın',
  },
  descriptions: {
    PayPeriodSummary: 'Son maaştan bu yana dolar, euro, altın ve enflasyon karşısındaki değişim',
    PurchasingPower: '2018’den bugüne maaşının gerçek değeri',
    PersonalInflation: 'Kendi harcamalarına göre yıllık enflasyon',
    MinimumWageHistory: 'Maaşın yıllar içinde asgari ücretin kaç katıydı?',
  },
} as const;
