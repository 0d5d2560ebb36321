import fc from 'fast-check';
import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { addDays } from '../../utils/isoDate';
import {
  calculateLeaveBalance,
  getFirstYearProgress,
  isExcessCoveredByAccrual,
  isHistoryOnly,
} from './leaveBalance';
import { LEAVE_STATUSES, LEAVE_TYPES } from './leaveRecord';

/** The default hire date credits 20 days on 2026-09-02. */
function calculateBalance({
  hireDate = '2019-09-02',
  enteredOn = '2027-01-10',
  today = '2027-01-10',
  correctionDays = 0,
  correctedOn = null,
  records = [],
} = {}) {
  return calculateLeaveBalance({
    employment: { hireDate },
    tracking: { enteredOn, correctionDays, correctedOn },
    records: records.map((fields, index) => createLeaveRecord({ id: `leave-${index}`, ...fields })),
    calendar: createCalendar(),
    today,
  });
}

const NOVEMBER_WEEK = { start: '2026-11-16', end: '2026-11-20', days: 5 };
const FEBRUARY_LEAVE = { start: '2027-02-01', end: '2027-02-03', days: 3 };

test('starts at the latest anniversary with nothing carried over', () => {
  expect(calculateBalance()).toMatchObject({
    trackingStart: '2026-09-02',
    entitlementDays: 20,
    carriedOverDays: 0,
    remainingDays: 20,
  });
});

test('deducts used and planned leave separately', () => {
  expect(calculateBalance({ records: [NOVEMBER_WEEK, FEBRUARY_LEAVE] })).toMatchObject({
    usedDays: 5,
    plannedDays: 3,
    remainingDays: 12,
  });
});

test.each([
  ['2027-02-03', { plannedDays: 3, usedDays: 0 }],
  ['2027-02-04', { plannedDays: 0, usedDays: 3 }],
])('counts leave that ends on 2027-02-03 by its status on %s', (today, expected) => {
  expect(calculateBalance({ records: [FEBRUARY_LEAVE], today })).toMatchObject(expected);
});

test.each([
  { type: 'unpaid' },
  { type: 'sick' },
  { type: 'excuse' },
  { type: 'hourly' },
  { status: 'cancelled' },
])('does not deduct a record with %j', (fields) => {
  expect(calculateBalance({ records: [{ ...FEBRUARY_LEAVE, ...fields }] }).remainingDays).toBe(20);
});

test('does not deduct the sick days inside annual leave', () => {
  const sickLeave = { type: 'sick', start: '2026-11-19', end: '2026-11-23', days: 5 };
  expect(calculateBalance({ records: [NOVEMBER_WEEK, sickLeave] }).usedDays).toBe(3);
});

describe('leave that starts before tracking', () => {
  const record = { start: '2026-08-31', end: '2026-09-04', days: 5 };

  test('is not deducted', () => {
    expect(calculateBalance({ records: [record] }).remainingDays).toBe(20);
  });

  test('is history only', () => {
    expect(isHistoryOnly(calculateBalance(), createLeaveRecord(record))).toBe(true);
  });
});

describe('across two anniversaries, with leave that spans the first', () => {
  const records = [
    NOVEMBER_WEEK,
    { start: '2027-02-25', end: '2027-03-03', days: 5 },
    { start: '2027-08-02', end: '2027-08-13', days: 10 },
  ];

  test.each([
    [
      '2027-01-10',
      { entitlementDays: 14, carriedOverDays: 0, usedDays: 5, plannedDays: 15, remainingDays: -6 },
    ],
    [
      '2027-03-01',
      { entitlementDays: 14, carriedOverDays: 4, usedDays: 0, plannedDays: 10, remainingDays: 8 },
    ],
    [
      '2028-02-29',
      { entitlementDays: 14, carriedOverDays: 4, usedDays: 10, plannedDays: 0, remainingDays: 8 },
    ],
    [
      '2028-03-01',
      { entitlementDays: 20, carriedOverDays: 8, usedDays: 0, plannedDays: 0, remainingDays: 28 },
    ],
  ])('the balance on %s', (today, expected) => {
    expect(calculateBalance({ hireDate: '2022-03-01', records, today })).toMatchObject(expected);
  });

  test('each record counts in the leave year of its start date', () => {
    const { leaveYears } = calculateBalance({
      hireDate: '2022-03-01',
      records,
      today: '2028-03-01',
    });
    expect(leaveYears.map(({ accrual, deductedDays }) => [accrual.date, deductedDays])).toEqual([
      ['2026-03-01', 10],
      ['2027-03-01', 10],
      ['2028-03-01', 0],
    ]);
  });

  test('leave after the next accrual is reported', () => {
    expect(calculateBalance({ hireDate: '2022-03-01', records }).daysAfterNextAccrual).toBe(10);
  });
});

describe('before the first anniversary', () => {
  test('nothing is credited', () => {
    expect(calculateBalance({ hireDate: '2026-05-04' })).toMatchObject({
      remainingDays: 0,
      nextAccrual: { date: '2027-05-04', days: 14 },
    });
  });

  test('leave in advance comes off the first credit', () => {
    expect(
      calculateBalance({ hireDate: '2026-05-04', records: [FEBRUARY_LEAVE], today: '2027-05-04' }),
    ).toMatchObject({
      entitlementDays: 14,
      carriedOverDays: -3,
      remainingDays: 11,
    });
  });

  test('a future hire date accrues one year after it', () => {
    expect(calculateBalance({ hireDate: '2027-06-01' }).nextAccrual).toMatchObject({
      date: '2028-06-01',
      days: 14,
    });
  });

  test('a future hire date has no progress', () => {
    expect(
      getFirstYearProgress(calculateBalance({ hireDate: '2027-06-01' }), '2027-01-10'),
    ).toEqual({ daysUntilAccrual: 508, elapsedShare: 0 });
  });
});

test('a clock set before the entry date tracks from the latest anniversary', () => {
  expect(calculateBalance({ enteredOn: '2029-01-01' }).trackingStart).toBe('2026-09-02');
});

test('the lines add up for any records and dates', () => {
  const dateArbitrary = fc
    .integer({ min: -1500, max: 1500 })
    .map((offset) => addDays('2027-01-10', offset));
  const recordArbitrary = fc
    .record({
      start: dateArbitrary,
      days: fc.integer({ min: 1, max: 40 }),
      type: fc.constantFrom(...LEAVE_TYPES),
      status: fc.constantFrom(...LEAVE_STATUSES),
    })
    .map((record) => ({ ...record, end: addDays(record.start, record.days - 1) }));
  const inputArbitrary = fc.record({
    hireDate: dateArbitrary,
    enteredOn: dateArbitrary,
    today: dateArbitrary,
    correctedOn: dateArbitrary,
    correctionDays: fc.integer({ min: -3000, max: 3000 }).map((hundredths) => hundredths / 100),
    records: fc.array(recordArbitrary, { maxLength: 40, size: 'max' }),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const {
        entitlementDays,
        carriedOverDays,
        unrecordedDays,
        usedDays,
        plannedDays,
        remainingDays,
      } = calculateBalance(input);
      expect(
        entitlementDays + carriedOverDays - unrecordedDays - usedDays - plannedDays,
      ).toBeCloseTo(remainingDays, 6);
    }),
    { seed: 53 },
  );
});

test.each([
  ['the excess comes after it', 14, 6, true],
  ['part of the excess comes before it', 15, 5, false],
  ['the excess is larger than it', 14, 21, false],
])(
  'an accrual of 20 days on a balance of 14, when %s (%i + %i days), covers the excess: %s',
  (_title, daysBefore, daysAfter, expected) => {
    const records = [
      { start: '2027-02-01', days: daysBefore },
      { start: '2027-06-01', days: daysAfter },
    ];
    expect(isExcessCoveredByAccrual(calculateBalance({ hireDate: '2021-03-01', records }))).toBe(
      expected,
    );
  },
);
