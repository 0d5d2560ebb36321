import {
  fromDayIndex,
  getDateInMonth,
  type IsoDate,
  type IsoMonth,
  shiftMonth,
  toDayIndex,
  toIsoMonth,
} from '../../utils/isoDate';
import { moveToBankingDay } from '../calendar/bankingDays';

export type PaydayRule = { type: 'day'; day: number } | { type: 'lastWorking' };

export interface Payday {
  /** The banking day on which the salary arrives. */
  date: IsoDate;
  /** The date that the rule names. It differs from `date` when payday moves. */
  nominalDate: IsoDate;
}

export const LAST_DAY_OF_MONTH = 31;

/** Returns the payday that belongs to `month`; its `date` can fall in the month before. */
export function getPaydayOfMonth(rule: PaydayRule, month: IsoMonth): Payday {
  const ruleDate = getDateInMonth(month, rule.type === 'day' ? rule.day : LAST_DAY_OF_MONTH);
  const date = fromDayIndex(moveToBankingDay(toDayIndex(ruleDate), 'backward'));
  return { date, nominalDate: rule.type === 'day' ? ruleDate : date };
}

/** Returns the first payday on or after `today`. */
export function getNextPayday(rule: PaydayRule, today: IsoDate): Payday {
  for (let month = toIsoMonth(today); ; month = shiftMonth(month, 1)) {
    const payday = getPaydayOfMonth(rule, month);
    if (payday.date >= today) return payday;
  }
}

/** Returns the last payday on or before `today`. */
export function getLatestPayday(rule: PaydayRule, today: IsoDate): Payday {
  for (let month = shiftMonth(toIsoMonth(today), 1); ; month = shiftMonth(month, -1)) {
    const payday = getPaydayOfMonth(rule, month);
    if (payday.date <= today) return payday;
  }
}
