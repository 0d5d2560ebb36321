import { getWeekdayIndex, SATURDAY_INDEX } from '../../utils/isoDate';
import { getHolidayDay } from './holidays';

/** Monday to Friday, except full holidays. An eve is a banking day. */
export function isBankingDay(dayIndex: number): boolean {
  const holidayDay = getHolidayDay(dayIndex);
  return getWeekdayIndex(dayIndex) < SATURDAY_INDEX && (!holidayDay || holidayDay.isEve);
}

/** Returns `dayIndex` when it is a banking day, otherwise the nearest one in `direction`. */
export function moveToBankingDay(dayIndex: number, direction: 'backward' | 'forward'): number {
  const step = direction === 'forward' ? 1 : -1;
  let bankingDayIndex = dayIndex;
  while (!isBankingDay(bankingDayIndex)) bankingDayIndex += step;
  return bankingDayIndex;
}
