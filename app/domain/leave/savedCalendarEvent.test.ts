import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { findSavedEvent, getEventRange } from './savedCalendarEvent';

const calendar = createCalendar();

test.each([
  [
    'leave covers the whole run',
    { start: '2027-03-08', end: '2027-03-12', days: 1.5 },
    '2027-03-06',
    '2027-03-14',
  ],
  [
    'leave on an eve covers the whole run',
    { start: '2027-03-08', days: 0.5 },
    '2027-03-06',
    '2027-03-11',
  ],
  ['half a day covers its date', { start: '2027-02-05', days: 0.5 }, '2027-02-05', '2027-02-05'],
  [
    'hourly leave covers its date',
    { start: '2027-02-05', type: 'hourly', hours: 7.5 },
    '2027-02-05',
    '2027-02-05',
  ],
  [
    'sick leave covers its dates',
    { start: '2027-02-05', type: 'sick' },
    '2027-02-05',
    '2027-02-05',
  ],
])('the event of %s', (_title, fields, start, end) => {
  expect(getEventRange(calendar, createLeaveRecord(fields))).toEqual({ start, end });
});

describe('findSavedEvent', () => {
  const record = createLeaveRecord({ id: 'annual', start: '2027-02-05' });
  const event = { start: '2027-02-05', end: '2027-02-07', eventId: 'event-1' };

  function findEventId(leave, eventFields, records = []) {
    return findSavedEvent(calendar, { events: [{ ...event, ...eventFields }], records }, leave)
      ?.eventId;
  }

  test('finds a linked event on other dates', () => {
    expect(findEventId(record, { recordId: 'annual', end: '2027-02-05' })).toBe('event-1');
  });

  test('finds an unlinked event on the same run', () => {
    expect(findEventId(record, {})).toBe('event-1');
  });

  test('finds an event that a cancelled record left behind', () => {
    const cancelledRecord = { ...record, id: 'old', status: 'cancelled' };
    expect(findEventId(record, { recordId: 'old' }, [cancelledRecord])).toBe('event-1');
  });

  test('gives an opportunity the event of its record', () => {
    expect(findEventId({ ...record, id: undefined }, { recordId: 'annual' }, [record])).toBe(
      'event-1',
    );
  });

  test('does not take the event of other leave', () => {
    const unpaidRecord = { ...record, id: 'unpaid', type: 'unpaid' };
    expect(findEventId(record, { recordId: 'unpaid' }, [unpaidRecord])).toBeUndefined();
  });

  test('does not give the event of an opportunity to unpaid leave', () => {
    expect(findEventId({ ...record, type: 'unpaid' }, {})).toBeUndefined();
  });
});
