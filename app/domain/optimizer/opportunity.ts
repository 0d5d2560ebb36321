import type { SchoolBreak } from '../../data/schoolBreaks';
import { addMonths, type DateRange, type IsoDate } from '../../utils/isoDate';
import type { Holiday } from '../calendar/holidays';

/** A maximal run of days off that contains leave. `start` and `end` span the whole run. */
export interface Opportunity extends DateRange {
  id: string;
  /** The first and last leave date, which a record and a letter use. */
  leaveRange: DateRange;
  leaveDays: number;
  daysOff: number;
  /** `daysOff ÷ leaveDays`. */
  ratio: number;
  /** The holidays in the run that fall on a scheduled working day, in date order. */
  holidays: Holiday[];
  schoolBreak: SchoolBreak | null;
}

/** A written request is due one month before the leave starts (Annual Leave Regulation art. 7). */
export function getRequestDeadline(firstLeaveDate: IsoDate): IsoDate {
  return addMonths(firstLeaveDate, -1);
}
