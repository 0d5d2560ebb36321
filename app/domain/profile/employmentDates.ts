import { addYears, type IsoDate } from '../../utils/isoDate';
import { createLeaveTracking } from '../leave/leaveTracking';
import type { UserData } from '../userData';
import type { Profile } from './profile';

export type EmploymentDates = Pick<Profile, 'hireDate' | 'birthDate'>;

export interface EmploymentDateError {
  field: keyof EmploymentDates;
  reason: 'tooEarly' | 'birthInFuture' | 'hireTooLate' | 'hireBeforeBirth' | 'underAge';
}

/** Law 4857 art. 71 allows light work from this age. */
export const MINIMUM_WORKING_AGE = 14;
const MAXIMUM_AGE = 100;

/** Returns the first impossible date, or `null`. A job may start up to a year after `today`. */
export function findEmploymentDateError(
  { hireDate, birthDate }: EmploymentDates,
  today: IsoDate,
): EmploymentDateError | null {
  const earliestDate = addYears(today, -MAXIMUM_AGE);
  if (birthDate && birthDate < earliestDate) return { field: 'birthDate', reason: 'tooEarly' };
  if (birthDate && birthDate > today) return { field: 'birthDate', reason: 'birthInFuture' };
  if (hireDate && hireDate < earliestDate) return { field: 'hireDate', reason: 'tooEarly' };
  if (hireDate && hireDate > addYears(today, 1))
    return { field: 'hireDate', reason: 'hireTooLate' };
  if (!hireDate || !birthDate) return null;
  if (hireDate < birthDate) return { field: 'hireDate', reason: 'hireBeforeBirth' };
  return hireDate < addYears(birthDate, MINIMUM_WORKING_AGE)
    ? { field: 'hireDate', reason: 'underAge' }
    : null;
}

/** A changed hire date moves every anniversary, so balance tracking restarts on `today`. */
export function setEmploymentDates(
  { profile, leaveTracking }: UserData,
  dates: EmploymentDates,
  today: IsoDate,
): Pick<UserData, 'profile' | 'leaveTracking'> {
  return {
    profile: { ...profile, ...dates },
    leaveTracking: dates.hireDate === profile.hireDate ? leaveTracking : createLeaveTracking(today),
  };
}
