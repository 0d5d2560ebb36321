import { type LeaveBalance, roundDays } from './leaveBalance';

export const REPORTED_DAYS_RANGE = { minimum: 0, maximum: 999 };

/** The remaining leave that HR shows. */
export interface ReportedBalance {
  /** The magnitude: a phone's decimal keypad has no minus sign. */
  days: number;
  isNegative: boolean;
  /** HR has not yet deducted the leave that is planned in the app. */
  excludesPlanned: boolean;
}

/** Returns the remaining days that the accruals and records alone give. */
export function getUncorrectedDays(balance: LeaveBalance): number {
  return roundDays(balance.remainingDays - balance.correctionDays);
}

/** Returns the correction that makes `balance` agree with HR. It replaces any earlier correction. */
export function applyReportedBalance(
  balance: LeaveBalance,
  { days, isNegative, excludesPlanned }: ReportedBalance,
): Pick<LeaveBalance, 'correctionDays' | 'remainingDays'> {
  const remainingDays = roundDays(
    (isNegative ? -days : days) - (excludesPlanned ? balance.plannedDays : 0),
  );
  return { remainingDays, correctionDays: roundDays(remainingDays - getUncorrectedDays(balance)) };
}
