import fc from 'fast-check';
import { createWorkCalendar } from '../app/domain/calendar/workCalendar';
import { createWeeklySchedule, WORKLOADS } from '../app/domain/calendar/workSchedule';
import { addDays } from '../app/utils/isoDate';

const scheduleArbitrary = fc.oneof(
  fc.constantFrom(...WORKLOADS).map(createWeeklySchedule),
  fc
    .array(fc.constantFrom('full', 'full', 'half', 'off'), { minLength: 2, maxLength: 9 })
    .filter((cycle) => cycle.some((workload) => workload !== 'off'))
    .map((cycle) => ({ type: 'rotating', anchorDate: '2027-01-04', cycle })),
);

/** Calendars with any schedule and employer policy, and marked dates in the `dayCount` days from `start`. */
export function createCalendarArbitrary(start, dayCount) {
  const datesArbitrary = fc.array(
    fc.nat(dayCount - 1).map((offset) => addDays(start, offset)),
    { maxLength: 2 },
  );
  return fc
    .record({
      schedule: scheduleArbitrary,
      employerPolicy: fc.record({
        countsSaturdayAsLeave: fc.boolean(),
        countsEveAsFullDay: fc.boolean(),
        worksOnPublicHolidays: fc.boolean(),
        contractualLeaveDays: fc.constant(null),
      }),
      companyDaysOff: datesArbitrary,
      blockedDates: datesArbitrary,
      bookedRanges: datesArbitrary.map((dates) =>
        dates.map((date) => ({ start: date, end: date })),
      ),
    })
    .map(createWorkCalendar);
}
