// Sources: Income Tax Law art. 31 and 103 with the yearly communiqués in the Official Gazette;
// Law 5510 (social security); Law 4447 (unemployment insurance); Law 488 (stamp duty).

/** A bracket covers the cumulative tax base above `lowerKurus`, up to the next bracket's. */
export interface TaxBracket {
  lowerKurus: number;
  percent: number;
}

/** The employee's share of each deduction. */
export interface PayrollRates {
  socialSecurityPercent: number;
  unemploymentPercent: number;
  /** The support premium (SGDP), which replaces both premiums for a working pensioner. */
  pensionerPercent: number;
  stampDutyPercent: number;
}

export interface PayrollParameters {
  year: number;
  rates: PayrollRates;
  /** The tariff for wage income, in ascending order. */
  taxBrackets: readonly TaxBracket[];
  /** The monthly reduction of the tax base, by disability degree. */
  disabilityAllowanceKurus: Record<1 | 2 | 3, number>;
}

const RATES_SINCE_2022: PayrollRates = {
  socialSecurityPercent: 14,
  unemploymentPercent: 1,
  pensionerPercent: 7.5,
  stampDutyPercent: 0.759,
};

/** In chronological order, from the first year of the minimum-wage exemption. */
export const PAYROLL_PARAMETERS: readonly PayrollParameters[] = [
  {
    year: 2022,
    rates: RATES_SINCE_2022,
    taxBrackets: [
      { lowerKurus: 0, percent: 15 },
      { lowerKurus: 32_000_00, percent: 20 },
      { lowerKurus: 70_000_00, percent: 27 },
      { lowerKurus: 250_000_00, percent: 35 },
      { lowerKurus: 880_000_00, percent: 40 },
    ],
    disabilityAllowanceKurus: { 1: 2_000_00, 2: 1_170_00, 3: 500_00 },
  },
  {
    year: 2023,
    rates: RATES_SINCE_2022,
    taxBrackets: [
      { lowerKurus: 0, percent: 15 },
      { lowerKurus: 70_000_00, percent: 20 },
      { lowerKurus: 150_000_00, percent: 27 },
      { lowerKurus: 550_000_00, percent: 35 },
      { lowerKurus: 1_900_000_00, percent: 40 },
    ],
    disabilityAllowanceKurus: { 1: 4_400_00, 2: 2_600_00, 3: 1_100_00 },
  },
  {
    year: 2024,
    rates: RATES_SINCE_2022,
    taxBrackets: [
      { lowerKurus: 0, percent: 15 },
      { lowerKurus: 110_000_00, percent: 20 },
      { lowerKurus: 230_000_00, percent: 27 },
      { lowerKurus: 870_000_00, percent: 35 },
      { lowerKurus: 3_000_000_00, percent: 40 },
    ],
    disabilityAllowanceKurus: { 1: 6_900_00, 2: 4_000_00, 3: 1_700_00 },
  },
  {
    year: 2025,
    rates: RATES_SINCE_2022,
    taxBrackets: [
      { lowerKurus: 0, percent: 15 },
      { lowerKurus: 158_000_00, percent: 20 },
      { lowerKurus: 330_000_00, percent: 27 },
      { lowerKurus: 1_200_000_00, percent: 35 },
      { lowerKurus: 4_300_000_00, percent: 40 },
    ],
    disabilityAllowanceKurus: { 1: 9_900_00, 2: 5_700_00, 3: 2_400_00 },
  },
  {
    year: 2026,
    rates: RATES_SINCE_2022,
    taxBrackets: [
      { lowerKurus: 0, percent: 15 },
      { lowerKurus: 190_000_00, percent: 20 },
      { lowerKurus: 400_000_00, percent: 27 },
      { lowerKurus: 1_500_000_00, percent: 35 },
      { lowerKurus: 5_300_000_00, percent: 40 },
    ],
    disabilityAllowanceKurus: { 1: 12_000_00, 2: 7_000_00, 3: 3_000_00 },
  },
  {
    year: 2027,
    rates: RATES_SINCE_2022,
    taxBrackets: [
      { lowerKurus: 0, percent: 15 },
      { lowerKurus: 240_000_00, percent: 20 },
      { lowerKurus: 500_000_00, percent: 27 },
      { lowerKurus: 1_900_000_00, percent: 35 },
      { lowerKurus: 6_700_000_00, percent: 40 },
    ],
    disabilityAllowanceKurus: { 1: 15_000_00, 2: 8_900_00, 3: 3_800_00 },
  },
];
