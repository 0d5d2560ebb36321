import { useMemo } from 'react';
import { useUserData } from '../../../context/StoreContext';
import { findTenDayLeave } from '../../../domain/leave/bookedPlan';
import type { LeaveRecord } from '../../../domain/leave/leaveRecord';

/** Returns the record that already meets the 10-day rule for `year`. */
export function useTenDayLeave(year: number): LeaveRecord | undefined {
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  return useMemo(() => findTenDayLeave(records, year), [records, year]);
}
