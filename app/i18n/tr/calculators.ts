export const calculators = {
  titles: {
    grossNet: 'Brüt – Net',
    raiseVsInflation: 'Zam ve enflasyon',
    severance: 'Kıdem tazminatı',
    rentIncrease: 'Kira artışı',
  },
} as const;
