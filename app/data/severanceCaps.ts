import type { DateRange } from '../utils/isoDate';

export interface SeveranceCap extends DateRange {
  /** The most that one year of service pays (Law 1475 art. 14). */
  capKurus: number;
}

/** Source: the Ministry of Treasury and Finance's half-yearly circulars. In chronological order. */
export const SEVERANCE_CAPS: readonly SeveranceCap[] = [
  { start: '2018-01-01', end: '2018-06-30', capKurus: 5_001_76 },
  { start: '2018-07-01', end: '2018-12-31', capKurus: 5_434_42 },
  { start: '2019-01-01', end: '2019-06-30', capKurus: 6_017_60 },
  { start: '2019-07-01', end: '2019-12-31', capKurus: 6_379_86 },
  { start: '2020-01-01', end: '2020-06-30', capKurus: 6_730_15 },
  { start: '2020-07-01', end: '2020-12-31', capKurus: 7_117_17 },
  { start: '2021-01-01', end: '2021-06-30', capKurus: 7_638_96 },
  { start: '2021-07-01', end: '2021-12-31', capKurus: 8_284_51 },
  { start: '2022-01-01', end: '2022-06-30', capKurus: 10_848_59 },
  { start: '2022-07-01', end: '2022-12-31', capKurus: 15_371_40 },
  { start: '2023-01-01', end: '2023-06-30', capKurus: 19_982_83 },
  { start: '2023-07-01', end: '2023-12-31', capKurus: 23_489_83 },
  { start: '2024-01-01', end: '2024-06-30', capKurus: 35_058_58 },
  { start: '2024-07-01', end: '2024-12-31', capKurus: 41_828_42 },
  { start: '2025-01-01', end: '2025-06-30', capKurus: 46_655_43 },
  { start: '2025-07-01', end: '2025-12-31', capKurus: 53_919_68 },
  { start: '2026-01-01', end: '2026-06-30', capKurus: 64_948_77 },
  { start: '2026-07-01', end: '2026-12-31', capKurus: 73_729_87 },
];
