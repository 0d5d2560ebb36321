import { useUserData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { findSalaryInEffect, type SalaryEntry } from '../domain/salary/salaryEntry';

/** Returns the salary entry that is in effect today. */
export function useCurrentSalary(): SalaryEntry | null {
  const today = useToday();
  return useUserData((userData) => findSalaryInEffect(userData.salaryEntries, today));
}
