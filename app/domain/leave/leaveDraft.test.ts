import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { evaluateLeaveDraft, getDefaultLeaveDate, listSelectableStatuses } from './leaveDraft';

const FEBRUARY_WEEK = { start: '2027-02-01', end: '2027-02-06' };
const SAVED_RECORD = createLeaveRecord({ id: 'saved', ...FEBRUARY_WEEK, days: 5 });

function evaluateDraft(fields, { records = [], calendar = createCalendar() } = {}) {
  const defaults = {
    id: 'draft',
    type: 'annual',
    status: 'planned',
    hours: null,
    isHalfDay: false,
  };
  return evaluateLeaveDraft(calendar, records, { ...defaults, end: fields.start, ...fields });
}

test.each([
  ['annual leave counts working days', { start: '2027-05-14', end: '2027-05-20' }, 2],
  ['sick leave counts calendar days', { type: 'sick', start: '2027-05-14', end: '2027-05-20' }, 7],
  ['hourly leave divides by 7.5', { type: 'hourly', start: '2027-02-01', hours: 15 }, 2],
  ['a single day can be halved', { start: '2027-02-01', isHalfDay: true }, 0.5],
  ['an eve is not halved again', { start: '2027-03-08', isHalfDay: true }, 0.5],
  ['a range is not halved', { ...FEBRUARY_WEEK, isHalfDay: true }, 5],
])('%s', (_title, fields, days) => {
  expect(evaluateDraft(fields)).toEqual({ days });
});

test.each([
  [{ start: '2027-02-03', end: '2027-02-01' }, 'endBeforeStart', 'end'],
  [{ start: '2004-12-31', end: '2005-01-04' }, 'outsideHolidayTable', 'start'],
  [{ start: '2035-12-31', end: '2036-01-02' }, 'outsideHolidayTable', 'end'],
  [{ start: '2027-01-01', end: '2028-12-31' }, 'tooLong', 'end'],
  [{ start: '2027-03-09', end: '2027-03-11' }, 'noWorkingDay', 'end'],
])('refuses %j as %s', (fields, cause, field) => {
  expect(evaluateDraft(fields)).toEqual({ problem: { cause, field } });
});

describe('overlap', () => {
  test('annual leave may not overlap annual leave', () => {
    expect(
      evaluateDraft({ start: '2027-02-05' }, { records: [SAVED_RECORD] }).problem,
    ).toMatchObject({
      cause: 'overlap',
      otherRecord: { id: 'saved' },
    });
  });

  test.each([{ type: 'sick' }, { status: 'cancelled' }, { id: 'saved' }])(
    'a draft with %j may overlap',
    (fields) => {
      expect(
        evaluateDraft({ start: '2027-02-05', ...fields }, { records: [SAVED_RECORD] }),
      ).toEqual({ days: 1 });
    },
  );

  test.each([
    ['unpaid', 'annual'],
    ['annual', 'unpaid'],
    ['unpaid', 'unpaid'],
  ])('%s leave may not overlap %s leave', (type, savedType) => {
    const records = [{ ...SAVED_RECORD, type: savedType }];
    expect(evaluateDraft({ start: '2027-02-05', type }, { records }).problem.cause).toBe('overlap');
  });

  test('cancelled leave frees its dates', () => {
    const records = [{ ...SAVED_RECORD, status: 'cancelled' }];
    expect(evaluateDraft({ start: '2027-02-05' }, { records })).toEqual({ days: 1 });
  });
});

describe('after a schedule change', () => {
  const context = { records: [SAVED_RECORD], calendar: createCalendar({ saturday: 'full' }) };

  test('an unchanged range keeps its stored count', () => {
    expect(evaluateDraft({ id: 'saved', ...FEBRUARY_WEEK }, context)).toEqual({ days: 5 });
  });

  test('a changed range is counted again', () => {
    expect(evaluateDraft({ id: 'saved', ...FEBRUARY_WEEK, end: '2027-02-08' }, context)).toEqual({
      days: 7,
    });
  });
});

test.each([
  ['2027-01-31', ['planned', 'cancelled']],
  ['2027-02-01', ['planned', 'taken', 'cancelled']],
  ['2027-02-07', ['taken', 'cancelled']],
])('the statuses of 1 to 6 February on %s are %j', (today, expected) => {
  expect(listSelectableStatuses(FEBRUARY_WEEK, today)).toEqual(expected);
});

test('a new record starts on the first working day from today', () => {
  expect(getDefaultLeaveDate(createCalendar(), '2027-03-09')).toBe('2027-03-12');
});
