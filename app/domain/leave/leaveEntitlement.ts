import {
  AGE_MINIMUM,
  FAMILY_EVENT_LEAVE_DAYS,
  PATERNITY_LEAVE,
  SENIORITY_TIERS,
} from '../../data/leaveLaw';
import { addYears, countFullYears, type IsoDate } from '../../utils/isoDate';
import type { ExcuseReason } from './leaveRecord';

/** Contractual leave days that the user has since changed. */
export interface EarlierContract {
  /** The first anniversary to which `days` no longer applies. */
  endDate: IsoDate;
  days: number | null;
}

export interface Employment {
  hireDate: IsoDate;
  birthDate?: IsoDate | null;
  /** Applies when above the statutory number. */
  contractualLeaveDays?: number | null;
  /** In date order. They replace `contractualLeaveDays` for the credits before their end. */
  earlierContracts?: readonly EarlierContract[];
}

/** The leave credited at one anniversary of the hire date. */
export interface Accrual {
  /** Completed years of service. 0 is the hire date itself, which credits nothing. */
  serviceYears: number;
  date: IsoDate;
  days: number;
  /** The rule that sets `days`. */
  basis: 'seniority' | 'age' | 'contract';
}

function getSeniorityDays(serviceYears: number): number {
  const reachedTiers = SENIORITY_TIERS.filter((tier) => serviceYears >= tier.firstServiceYear);
  return Math.max(0, ...reachedTiers.map(({ days }) => days));
}

function getAgeMinimumDays(birthDate: IsoDate, accrualDate: IsoDate): number {
  const age = countFullYears(birthDate, accrualDate);
  return age <= AGE_MINIMUM.youngAge || age >= AGE_MINIMUM.seniorAge ? AGE_MINIMUM.days : 0;
}

function getContractualDays(
  { contractualLeaveDays = null, earlierContracts }: Employment,
  accrualDate: IsoDate,
): number | null {
  const earlierContract = earlierContracts?.find(({ endDate }) => accrualDate < endDate);
  return earlierContract ? earlierContract.days : contractualLeaveDays;
}

/** Returns the completed years of service on `date`; 0 before `hireDate` too. */
export function countServiceYears(hireDate: IsoDate, date: IsoDate): number {
  return Math.max(0, countFullYears(hireDate, date));
}

export function getAccrual(employment: Employment, serviceYears: number): Accrual {
  const { hireDate, birthDate } = employment;
  const date = addYears(hireDate, serviceYears);
  if (serviceYears === 0) return { serviceYears, date, days: 0, basis: 'seniority' };

  const seniorityDays = getSeniorityDays(serviceYears);
  const statutoryDays = Math.max(seniorityDays, birthDate ? getAgeMinimumDays(birthDate, date) : 0);
  const contractualDays = getContractualDays(employment, date);
  if (contractualDays !== null && contractualDays > statutoryDays)
    return { serviceYears, date, days: contractualDays, basis: 'contract' };
  const basis = statutoryDays > seniorityDays ? 'age' : 'seniority';
  return { serviceYears, date, days: statutoryDays, basis };
}

/** Returns the days credited at the latest anniversary on or before `accrualDate`. */
export function calculateLeaveEntitlement({
  accrualDate,
  ...employment
}: Employment & { accrualDate: IsoDate }): number {
  return getAccrual(employment, countServiceYears(employment.hireDate, accrualDate)).days;
}

/** Returns the paid days that the law grants for `reason` on `date`, or `null` when it sets none. */
export function getStatutoryExcuseDays(reason: ExcuseReason, date: IsoDate): number | null {
  if (reason === 'other') return null;
  if (reason !== 'paternity') return FAMILY_EVENT_LEAVE_DAYS;
  return date >= PATERNITY_LEAVE.effectiveDate ? PATERNITY_LEAVE.days : PATERNITY_LEAVE.earlierDays;
}
