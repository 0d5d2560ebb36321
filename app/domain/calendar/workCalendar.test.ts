import { createCalendar } from '../../../test/createCalendar';
import { listDates, toDayIndex } from '../../utils/isoDate';

const ROTATING_SCHEDULE = {
  type: 'rotating',
  anchorDate: '2027-02-01',
  cycle: ['full', 'half', 'off'],
};

function listLeaveCosts(calendar, start, end) {
  return listDates({ start, end }).map((date) => calendar.getDay(toDayIndex(date)).leaveCost);
}

test('a rotating cycle starts on its anchor date and repeats', () => {
  expect(
    listLeaveCosts(createCalendar({ schedule: ROTATING_SCHEDULE }), '2027-02-01', '2027-02-04'),
  ).toEqual([1, 0.5, 0, 1]);
});

test('a rotating cycle also runs before its anchor date', () => {
  expect(
    listLeaveCosts(createCalendar({ schedule: ROTATING_SCHEDULE }), '2027-01-29', '2027-01-31'),
  ).toEqual([1, 0.5, 0]);
});

test('a company day off frees a holiday that the user would work', () => {
  const calendar = createCalendar({
    employerPolicy: { worksOnPublicHolidays: true },
    companyDaysOff: ['2027-07-15'],
  });
  expect(calendar.getDay(toDayIndex('2027-07-15')).kind).toBe('holiday');
});
