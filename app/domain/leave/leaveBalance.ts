import { countDaysBetween, type IsoDate } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { sumField, sumValues } from '../sums';
import { type Accrual, countServiceYears, type Employment, getAccrual } from './leaveEntitlement';
import { getLeaveStatus, isActiveAnnualLeave, type LeaveRecord } from './leaveRecord';
import type { LeaveTracking } from './leaveTracking';
import { calculateSickRefund, indexSickDays } from './sickRefunds';

export interface LeaveBalanceInput {
  employment: Employment;
  tracking: Omit<LeaveTracking, 'earlierContracts'>;
  records: readonly LeaveRecord[];
  calendar: WorkCalendar;
  today: IsoDate;
}

/** The time from one anniversary to the next. */
export interface LeaveYear {
  accrual: Accrual;
  /** The taken and planned annual leave that starts in this year. */
  deductedDays: number;
}

/** `remainingDays = entitlementDays + carriedOverDays − unrecordedDays − usedDays − plannedDays`. */
export interface LeaveBalance {
  /** Completed years of service; 0 before the first accrual. */
  serviceYears: number;
  entitlementDays: number;
  /** The rest of earlier leave years, plus the correction unless that is in `unrecordedDays`. */
  carriedOverDays: number;
  /** A negative correction of the current leave year: HR has deducted days that no record explains. */
  unrecordedDays: number;
  usedDays: number;
  /** Includes leave that starts after `nextAccrual`. */
  plannedDays: number;
  remainingDays: number;
  correctionDays: number;
  isCorrected: boolean;
  /** The leave that starts on or after the date of `nextAccrual`. */
  daysAfterNextAccrual: number;
  nextAccrual: Accrual;
  /** Annual leave that starts before this date is history only. */
  trackingStart: IsoDate;
  /** From `trackingStart` to the current leave year. */
  leaveYears: LeaveYear[];
  /** The days that sick leave gives back, by the id of the annual record. */
  sickRefunds: ReadonlyMap<string, number>;
}

interface Deduction {
  record: LeaveRecord;
  days: number;
}

/** Removes the floating-point error of a correction such as 12.33. */
export function roundDays(days: number): number {
  return Math.round(days * 100) / 100;
}

const sumDays = (items: readonly { days: number }[]) => sumField(items, 'days');

/** Sums `deductions` by the leave year of their start date. `accruals` are in date order. */
function listLeaveYears(accruals: Accrual[], deductions: Deduction[]): LeaveYear[] {
  const leaveYears = accruals.map((accrual) => ({ accrual, deductedDays: 0 }));
  const latestFirst = [...leaveYears].reverse();
  for (const { record, days } of deductions) {
    const leaveYear = latestFirst.find(({ accrual }) => accrual.date <= record.start);
    if (leaveYear) leaveYear.deductedDays += days;
  }
  return leaveYears;
}

export function calculateLeaveBalance({
  employment,
  tracking: { enteredOn, correctionDays, correctedOn },
  records,
  calendar,
  today,
}: LeaveBalanceInput): LeaveBalance {
  const serviceYears = countServiceYears(employment.hireDate, today);
  const firstServiceYears = Math.min(
    serviceYears,
    countServiceYears(employment.hireDate, enteredOn ?? today),
  );
  const earlierAccruals = Array.from({ length: serviceYears - firstServiceYears }, (_, offset) =>
    getAccrual(employment, firstServiceYears + offset),
  );
  const currentAccrual = getAccrual(employment, serviceYears);
  const nextAccrual = getAccrual(employment, serviceYears + 1);
  const trackingStart = (earlierAccruals[0] ?? currentAccrual).date;

  const trackedRecords = records.filter(({ end }) => end >= trackingStart);
  const sickDays = indexSickDays(trackedRecords);
  const sickRefunds = new Map<string, number>();
  const deductions: Deduction[] = [];
  for (const record of trackedRecords) {
    if (!isActiveAnnualLeave(record) || record.start < trackingStart) continue;
    const refundDays = calculateSickRefund(calendar, sickDays, record);
    if (refundDays > 0) sickRefunds.set(record.id, refundDays);
    deductions.push({ record, days: record.days - refundDays });
  }

  const sumDeductions = (isIncluded: (record: LeaveRecord) => boolean) =>
    sumDays(deductions.filter(({ record }) => isIncluded(record)));
  const earlierDays = sumDeductions(({ start }) => start < currentAccrual.date);
  const plannedDays = sumDeductions(
    (record) => record.start >= currentAccrual.date && getLeaveStatus(record, today) === 'planned',
  );
  const usedDays = sumDays(deductions) - earlierDays - plannedDays;
  const restDays = sumDays(earlierAccruals) - earlierDays;
  const leaveYears = listLeaveYears([...earlierAccruals, currentAccrual, nextAccrual], deductions);
  const daysAfterNextAccrual = leaveYears.pop()?.deductedDays ?? 0;
  const isCorrectionCarriedOver =
    serviceYears > 0 && correctedOn !== null && correctedOn < currentAccrual.date;
  const unrecordedDays = isCorrectionCarriedOver ? 0 : Math.max(-correctionDays, 0);

  return {
    serviceYears,
    entitlementDays: currentAccrual.days,
    carriedOverDays: roundDays(restDays + correctionDays + unrecordedDays),
    unrecordedDays,
    usedDays,
    plannedDays,
    remainingDays: roundDays(
      currentAccrual.days + restDays + correctionDays - usedDays - plannedDays,
    ),
    correctionDays,
    isCorrected: correctedOn !== null,
    daysAfterNextAccrual,
    nextAccrual,
    trackingStart,
    leaveYears,
    sickRefunds,
  };
}

/** Whether `record` is annual leave from before tracking began, which `balance` ignores. */
export function isHistoryOnly(balance: LeaveBalance, record: LeaveRecord): boolean {
  return isActiveAnnualLeave(record) && record.start < balance.trackingStart;
}

/** Whether the first accrual is still ahead and no correction has credited any days. */
export function isAwaitingFirstCredit(balance: LeaveBalance): boolean {
  return balance.serviceYears === 0 && balance.correctionDays <= 0;
}

/** Whether the first credit is still ahead and no leave is booked in advance of it. */
export function isFirstYearWithoutLeave(balance: LeaveBalance): boolean {
  return isAwaitingFirstCredit(balance) && balance.remainingDays === 0;
}

/** Whether the user can have carried-over days that tracking does not know about. */
export function canHaveUntrackedDays({
  serviceYears,
  isCorrected,
  carriedOverDays,
}: LeaveBalance): boolean {
  return serviceYears > 0 && !isCorrected && carriedOverDays === 0;
}

/** Whether the days beyond the balance all come after the next accrual, and do not exceed it. */
export function isExcessCoveredByAccrual({
  remainingDays,
  daysAfterNextAccrual,
  nextAccrual,
}: LeaveBalance): boolean {
  return remainingDays < 0 && -remainingDays <= Math.min(daysAfterNextAccrual, nextAccrual.days);
}

export function getTotalSickRefund(balance: LeaveBalance): number {
  return sumValues([...balance.sickRefunds.values()]);
}

/** Returns the part of this year's available days that is neither used nor planned, 0 to 1. */
export function getRemainingShare({
  remainingDays,
  usedDays,
  plannedDays,
  unrecordedDays,
}: LeaveBalance): number {
  if (remainingDays <= 0) return 0;
  return remainingDays / (remainingDays + usedDays + plannedDays + unrecordedDays);
}

/** Returns the days until the first accrual and the elapsed part of the first year, 0 to 1. */
export function getFirstYearProgress({ trackingStart, nextAccrual }: LeaveBalance, today: IsoDate) {
  const daysUntilAccrual = countDaysBetween(today, nextAccrual.date);
  const yearLength = countDaysBetween(trackingStart, nextAccrual.date);
  return { daysUntilAccrual, elapsedShare: Math.max(0, 1 - daysUntilAccrual / yearLength) };
}
