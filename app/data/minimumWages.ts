import type { DateRange } from '../utils/isoDate';

/** Monthly amounts. The last digit group of each literal is the kuruş: `2_029_50` is 2,029.50 TRY. */
export interface MinimumWage extends DateRange {
  grossKurus: number;
  netKurus: number;
  /** The highest gross on which premiums are charged (Law 5510 art. 82). */
  socialSecurityCeilingKurus: number;
}

/** Source: the Minimum Wage Commission's decisions in the Official Gazette. In chronological order. */
export const MINIMUM_WAGES: readonly MinimumWage[] = [
  {
    start: '2018-01-01',
    end: '2018-12-31',
    grossKurus: 2_029_50,
    netKurus: 1_603_12,
    socialSecurityCeilingKurus: 15_221_40,
  },
  {
    start: '2019-01-01',
    end: '2019-12-31',
    grossKurus: 2_558_40,
    netKurus: 2_020_90,
    socialSecurityCeilingKurus: 19_188_00,
  },
  {
    start: '2020-01-01',
    end: '2020-12-31',
    grossKurus: 2_943_00,
    netKurus: 2_324_71,
    socialSecurityCeilingKurus: 22_072_50,
  },
  {
    start: '2021-01-01',
    end: '2021-12-31',
    grossKurus: 3_577_50,
    netKurus: 2_825_90,
    socialSecurityCeilingKurus: 26_831_40,
  },
  {
    start: '2022-01-01',
    end: '2022-06-30',
    grossKurus: 5_004_00,
    netKurus: 4_253_40,
    socialSecurityCeilingKurus: 37_530_00,
  },
  {
    start: '2022-07-01',
    end: '2022-12-31',
    grossKurus: 6_471_00,
    netKurus: 5_500_35,
    socialSecurityCeilingKurus: 48_532_50,
  },
  {
    start: '2023-01-01',
    end: '2023-06-30',
    grossKurus: 10_008_00,
    netKurus: 8_506_80,
    socialSecurityCeilingKurus: 75_060_00,
  },
  {
    start: '2023-07-01',
    end: '2023-12-31',
    grossKurus: 13_414_50,
    netKurus: 11_402_32,
    socialSecurityCeilingKurus: 100_608_90,
  },
  {
    start: '2024-01-01',
    end: '2024-12-31',
    grossKurus: 20_002_50,
    netKurus: 17_002_12,
    socialSecurityCeilingKurus: 150_018_90,
  },
  {
    start: '2025-01-01',
    end: '2025-12-31',
    grossKurus: 26_005_50,
    netKurus: 22_104_67,
    socialSecurityCeilingKurus: 195_041_40,
  },
  {
    start: '2026-01-01',
    end: '2026-12-31',
    grossKurus: 33_030_00,
    netKurus: 28_075_50,
    socialSecurityCeilingKurus: 297_270_00,
  },
  {
    start: '2027-01-01',
    end: '2027-12-31',
    grossKurus: 42_966_00,
    netKurus: 36_521_10,
    socialSecurityCeilingKurus: 386_694_00,
  },
];
