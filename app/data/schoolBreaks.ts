import type { DateRange } from '../utils/isoDate';

export interface SchoolBreak extends DateRange {
  kind: 'midterm' | 'semester' | 'summer';
}

/** Source: the Ministry of National Education's school calendar. In chronological order. */
export const SCHOOL_BREAKS: readonly SchoolBreak[] = [
  { kind: 'midterm', start: '2024-11-11', end: '2024-11-15' },
  { kind: 'semester', start: '2025-01-20', end: '2025-01-31' },
  { kind: 'midterm', start: '2025-03-31', end: '2025-04-04' },
  { kind: 'summer', start: '2025-06-21', end: '2025-09-07' },
  { kind: 'midterm', start: '2025-11-10', end: '2025-11-14' },
  { kind: 'semester', start: '2026-01-19', end: '2026-01-30' },
  { kind: 'midterm', start: '2026-03-16', end: '2026-03-20' },
  { kind: 'summer', start: '2026-06-27', end: '2026-09-13' },
  { kind: 'midterm', start: '2026-11-16', end: '2026-11-20' },
  { kind: 'semester', start: '2027-01-25', end: '2027-02-05' },
  { kind: 'midterm', start: '2027-03-08', end: '2027-03-12' },
  // The end of this break is not announced; it is tagged through August.
  { kind: 'summer', start: '2027-06-26', end: '2027-08-31' },
];
