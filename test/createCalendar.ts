import { DEFAULT_EMPLOYER_POLICY } from '../app/domain/calendar/employerPolicy';
import { createWorkCalendar } from '../app/domain/calendar/workCalendar';
import { createWeeklySchedule } from '../app/domain/calendar/workSchedule';

/** Returns a Monday to Friday calendar. `employerPolicy` may be partial. */
export function createCalendar({ saturday = 'off', employerPolicy = {}, ...options } = {}) {
  return createWorkCalendar({
    schedule: createWeeklySchedule(saturday),
    employerPolicy: { ...DEFAULT_EMPLOYER_POLICY, ...employerPolicy },
    ...options,
  });
}
