import { DEFAULT_EMPLOYER_POLICY } from '../calendar/employerPolicy';
import { createWorkCalendar } from '../calendar/workCalendar';
import { createWeeklySchedule } from '../calendar/workSchedule';
import { categorizeDays, groupIntoSegments } from './dayCategory';

const RAMADAN_LEAVE = { start: '2027-03-08', end: '2027-03-12' };

function listCategories(range, leaveRange, options = {}) {
  const calendar = createWorkCalendar({ schedule: createWeeklySchedule('off'), ...options });
  return categorizeDays(calendar, range, leaveRange).map(({ category }) => category);
}

describe('categorizeDays', () => {
  it('separates leave, a half-day eve, holidays, rest days and work', () => {
    expect(listCategories({ start: '2027-03-08', end: '2027-03-15' }, RAMADAN_LEAVE)).toEqual([
      'halfLeave',
      'holiday',
      'holiday',
      'holiday',
      'leave',
      'rest',
      'rest',
      'work',
    ]);
  });

  it('keeps the leave of a booked opportunity as leave', () => {
    const friday = { start: '2027-03-12', end: '2027-03-12' };

    expect(listCategories(friday, RAMADAN_LEAVE, { bookedRanges: [RAMADAN_LEAVE] })).toEqual([
      'leave',
    ]);
  });

  it('marks other booked leave', () => {
    const monday = { start: '2027-03-15', end: '2027-03-15' };

    expect(listCategories(monday, RAMADAN_LEAVE, { bookedRanges: [monday] })).toEqual(['booked']);
  });

  it('marks a Saturday that the employer deducts as leave', () => {
    const range = { start: '2027-08-06', end: '2027-08-09' };
    const employerPolicy = { ...DEFAULT_EMPLOYER_POLICY, countsSaturdayAsLeave: true };

    expect(listCategories(range, range, { employerPolicy })).toEqual([
      'leave',
      'leave',
      'rest',
      'leave',
    ]);
  });

  it.each([
    ['between two leave dates', { start: '2027-07-14', end: '2027-07-16' }, 'holiday'],
    ['outside the leave', RAMADAN_LEAVE, 'work'],
  ])('categorizes a worked holiday %s', (_, leaveRange, expectedCategory) => {
    const employerPolicy = { ...DEFAULT_EMPLOYER_POLICY, worksOnPublicHolidays: true };
    const holiday = { start: '2027-07-15', end: '2027-07-15' };

    expect(listCategories(holiday, leaveRange, { employerPolicy })).toEqual([expectedCategory]);
  });
});

describe('groupIntoSegments', () => {
  it('merges consecutive days of one category', () => {
    const days = [
      { date: '2027-05-20', category: 'leave' },
      { date: '2027-05-21', category: 'leave' },
      { date: '2027-05-22', category: 'rest' },
    ];

    expect(groupIntoSegments(days)).toEqual([
      { start: '2027-05-20', end: '2027-05-21', category: 'leave', dayCount: 2 },
      { start: '2027-05-22', end: '2027-05-22', category: 'rest', dayCount: 1 },
    ]);
  });
});
