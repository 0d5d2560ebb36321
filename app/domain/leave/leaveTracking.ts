import { addYears, type IsoDate } from '../../utils/isoDate';
import type { UserData } from '../userData';
import { countServiceYears, type EarlierContract } from './leaveEntitlement';

/** The inputs of the annual leave balance that are not records. */
export interface LeaveTracking {
  /** The day on which the hire date was entered. Tracking starts at the anniversary before it. */
  enteredOn: IsoDate | null;
  /** The difference between the balance that HR shows and the calculated one. */
  correctionDays: number;
  /** `null` without a correction. A correction of 0 days has a date too. */
  correctedOn: IsoDate | null;
  /** In date order, with at most one entry for each anniversary. */
  earlierContracts: EarlierContract[];
}

export function createLeaveTracking(enteredOn: IsoDate | null): LeaveTracking {
  return { enteredOn, correctionDays: 0, correctedOn: null, earlierContracts: [] };
}

function getLeaveYearBounds(hireDate: IsoDate, today: IsoDate) {
  const serviceYears = countServiceYears(hireDate, today);
  return {
    latestAnniversary: addYears(hireDate, serviceYears),
    nextAnniversary: addYears(hireDate, serviceYears + 1),
  };
}

/** Appends `contract`, unless `contracts` already cover every credit before its `endDate`. */
function appendContract(contracts: EarlierContract[], contract: EarlierContract) {
  return contracts.some(({ endDate }) => endDate >= contract.endDate)
    ? contracts
    : [...contracts, contract];
}

/**
 * Returns the tracking for a change of the contractual days to `days`. The change applies from the
 * current leave year, or from the next when a correction already accounts for the current credit.
 */
export function trackContractChange(
  { profile: { hireDate }, employerPolicy, leaveTracking }: UserData,
  days: number | null,
  today: IsoDate,
): LeaveTracking {
  if (hireDate === null || days === employerPolicy.contractualLeaveDays) return leaveTracking;
  const { latestAnniversary, nextAnniversary } = getLeaveYearBounds(hireDate, today);
  const { correctedOn, earlierContracts } = leaveTracking;
  const isCreditCorrected = correctedOn !== null && correctedOn >= latestAnniversary;
  return {
    ...leaveTracking,
    earlierContracts: appendContract(earlierContracts, {
      endDate: isCreditCorrected ? nextAnniversary : latestAnniversary,
      days: employerPolicy.contractualLeaveDays,
    }),
  };
}

export function setCorrection(
  tracking: LeaveTracking,
  correctionDays: number,
  today: IsoDate,
): LeaveTracking {
  return {
    ...tracking,
    enteredOn: tracking.enteredOn ?? today,
    correctionDays,
    correctedOn: today,
  };
}

/** A contract change that the correction deferred to the next leave year applies to the current one. */
export function removeCorrection(
  { profile: { hireDate }, leaveTracking }: UserData,
  today: IsoDate,
): LeaveTracking {
  const tracking = { ...leaveTracking, correctionDays: 0, correctedOn: null };
  const lastContract = tracking.earlierContracts.at(-1);
  if (hireDate === null || !lastContract || lastContract.endDate <= today) return tracking;
  return {
    ...tracking,
    earlierContracts: appendContract(tracking.earlierContracts.slice(0, -1), {
      ...lastContract,
      endDate: getLeaveYearBounds(hireDate, today).latestAnniversary,
    }),
  };
}
