import { useCallback, useMemo } from 'react';
import { useUserData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import {
  calculateLeaveBalance,
  isAwaitingFirstCredit,
  type LeaveBalance,
} from '../domain/leave/leaveBalance';
import type { LeaveRecord } from '../domain/leave/leaveRecord';
import { useWorkCalendar } from './useWorkCalendar';

/** Returns a function that gives the balance for a list of records, or `null` without a hire date. */
export function useBalanceCalculator(): (records: readonly LeaveRecord[]) => LeaveBalance | null {
  const today = useToday();
  const calendar = useWorkCalendar();
  const hireDate = useUserData(({ profile }) => profile.hireDate);
  const birthDate = useUserData(({ profile }) => profile.birthDate);
  const contractualLeaveDays = useUserData(
    ({ employerPolicy }) => employerPolicy.contractualLeaveDays,
  );
  const tracking = useUserData(({ leaveTracking }) => leaveTracking);

  return useCallback(
    (records) => {
      if (hireDate === null) return null;
      const { earlierContracts } = tracking;
      const employment = { hireDate, birthDate, contractualLeaveDays, earlierContracts };
      return calculateLeaveBalance({ employment, tracking, records, calendar, today });
    },
    [hireDate, birthDate, contractualLeaveDays, tracking, calendar, today],
  );
}

/** `null` without a hire date. */
export function useLeaveBalance(): LeaveBalance | null {
  const calculateBalance = useBalanceCalculator();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  return useMemo(() => calculateBalance(records), [calculateBalance, records]);
}

/** `null` without a hire date, or before the first accrual with nothing credited. */
export function useRemainingLeaveDays(): number | null {
  const balance = useLeaveBalance();
  return balance === null || isAwaitingFirstCredit(balance) ? null : balance.remainingDays;
}
