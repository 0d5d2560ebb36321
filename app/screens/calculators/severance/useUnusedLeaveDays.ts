import { useMemo } from 'react';
import { useUserData } from '../../../context/StoreContext';
import { findUnusedLeaveDays, truncateLeaveRecords } from '../../../domain/payroll/unusedLeave';
import { useBalanceCalculator } from '../../../hooks/useLeaveBalance';
import { useWorkCalendar } from '../../../hooks/useWorkCalendar';
import type { IsoDate } from '../../../utils/isoDate';

/** Returns the profile's unused leave on `terminationDate`, or `null` when it is unknown. */
export function useUnusedLeaveDays(terminationDate: IsoDate): number | null {
  const calendar = useWorkCalendar();
  const calculateBalance = useBalanceCalculator();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  return useMemo(() => {
    const balance = calculateBalance(truncateLeaveRecords(records, calendar, terminationDate));
    return balance && findUnusedLeaveDays(balance, terminationDate);
  }, [calculateBalance, records, calendar, terminationDate]);
}
