import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { findReturnDate, isJoinedAcrossSaturday } from './adjacentLeave';

describe('findReturnDate after leave on 8 March', () => {
  test.each([
    ['no other leave', [], '2027-03-12'],
    ['annual leave on 12 March', [{}], '2027-03-15'],
    ['unpaid leave on 12 March', [{ type: 'unpaid' }], '2027-03-15'],
    ['two consecutive records', [{ start: '2027-03-15' }, {}], '2027-03-16'],
    ['half a day on 12 March', [{ days: 0.5 }], '2027-03-12'],
    ['hourly leave on 12 March', [{ type: 'hourly', hours: 3, days: 0.4 }], '2027-03-12'],
    ['cancelled leave on 12 March', [{ status: 'cancelled' }], '2027-03-12'],
  ])('with %s', (_title, fieldsList, expectedDate) => {
    const records = fieldsList.map((fields) =>
      createLeaveRecord({ start: '2027-03-12', ...fields }),
    );
    expect(findReturnDate(createCalendar(), records, '2027-03-08')).toBe(expectedDate);
  });
});

test('findReturnDate does not skip a worked holiday at the end of a record', () => {
  const calendar = createCalendar({ employerPolicy: { worksOnPublicHolidays: true } });
  const records = [createLeaveRecord({ start: '2027-07-14', end: '2027-07-15' })];
  expect(findReturnDate(calendar, records, '2027-07-13')).toBe('2027-07-15');
});

describe('isJoinedAcrossSaturday', () => {
  const calendar = createCalendar({ employerPolicy: { countsSaturdayAsLeave: true } });
  const week = { id: 'week', start: '2027-08-09', end: '2027-08-13' };

  test.each([
    [{ start: '2027-08-06' }, true],
    [{ start: '2027-08-16' }, true],
    [{ start: '2027-08-05' }, false],
    [{ start: '2027-08-06', days: 0.5 }, false],
    [{ start: '2027-08-06', type: 'unpaid' }, false],
    [{ start: '2027-08-06', id: 'week' }, false],
  ])('9 to 13 August with the record %j: %s', (fields, expected) => {
    expect(isJoinedAcrossSaturday(calendar, [createLeaveRecord(fields)], week)).toBe(expected);
  });

  test('is false when Saturday does not count as leave', () => {
    const records = [createLeaveRecord({ start: '2027-08-06' })];
    expect(isJoinedAcrossSaturday(createCalendar(), records, week)).toBe(false);
  });
});
