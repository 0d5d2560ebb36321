import { useMemo } from 'react';
import { useUserData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { createWorkCalendar, type WorkCalendar } from '../domain/calendar/workCalendar';
import { isBookingDates } from '../domain/leave/leaveRecord';

/** Returns the user's calendar. Only leave that has not ended is marked as booked. */
export function useWorkCalendar(): WorkCalendar {
  const today = useToday();
  const schedule = useUserData((userData) => userData.profile.schedule);
  const employerPolicy = useUserData((userData) => userData.employerPolicy);
  const companyDaysOff = useUserData((userData) => userData.companyDaysOff);
  const blockedDates = useUserData((userData) => userData.blockedDates);
  const leaveRecords = useUserData((userData) => userData.leaveRecords);

  return useMemo(() => {
    const bookedRanges = leaveRecords.filter(
      (record) => record.end >= today && isBookingDates(record),
    );
    return createWorkCalendar({
      schedule,
      employerPolicy,
      companyDaysOff,
      blockedDates,
      bookedRanges,
    });
  }, [schedule, employerPolicy, companyDaysOff, blockedDates, leaveRecords, today]);
}
