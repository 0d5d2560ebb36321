import { calculateLeaveEntitlement, getAccrual, getStatutoryExcuseDays } from './leaveEntitlement';

describe('calculateLeaveEntitlement', () => {
  test.each([
    ['2009-12-31', 0],
    ['2011-02-28', 0],
    ['2011-03-01', 14],
    ['2015-03-01', 14],
    ['2016-02-29', 14],
    ['2016-03-01', 20],
    ['2024-03-01', 20],
    ['2025-03-01', 26],
  ])('credits by seniority: hired 2010-03-01, on %s, %d days', (accrualDate, expected) => {
    expect(
      calculateLeaveEntitlement({ hireDate: '2010-03-01', birthDate: null, accrualDate }),
    ).toBe(expected);
  });

  test.each([
    ['1977-03-01', 20],
    ['1977-03-02', 14],
    ['2008-03-02', 20],
    ['2008-03-01', 14],
  ])('measures age on the accrual date: born %s gets %d days', (birthDate, expected) => {
    expect(
      calculateLeaveEntitlement({ hireDate: '2024-03-01', birthDate, accrualDate: '2027-03-01' }),
    ).toBe(expected);
  });

  test('ignores a birthday after the latest anniversary', () => {
    expect(
      calculateLeaveEntitlement({
        hireDate: '2024-03-01',
        birthDate: '1977-03-02',
        accrualDate: '2027-12-01',
      }),
    ).toBe(14);
  });

  test('keeps 26 days at age 50', () => {
    expect(
      calculateLeaveEntitlement({
        hireDate: '2005-03-01',
        birthDate: '1970-01-01',
        accrualDate: '2027-03-01',
      }),
    ).toBe(26);
  });

  test('credits a 29 February hire on 28 February of a common year', () => {
    expect(
      calculateLeaveEntitlement({
        hireDate: '2024-02-29',
        birthDate: null,
        accrualDate: '2025-02-28',
      }),
    ).toBe(14);
  });
});

describe('getAccrual', () => {
  test('returns to 29 February in a leap year', () => {
    expect(getAccrual({ hireDate: '2024-02-29' }, 4).date).toBe('2028-02-29');
  });

  test.each([
    [{ birthDate: '1970-01-01' }, { days: 20, basis: 'age' }],
    [{ contractualLeaveDays: 18 }, { days: 18, basis: 'contract' }],
    [{ contractualLeaveDays: 10 }, { days: 14, basis: 'seniority' }],
  ])('applies the highest rule for %j', (fields, expected) => {
    expect(getAccrual({ hireDate: '2024-03-01', ...fields }, 1)).toMatchObject(expected);
  });

  test('credits no contractual days at the hire date', () => {
    expect(getAccrual({ hireDate: '2024-03-01', contractualLeaveDays: 30 }, 0).days).toBe(0);
  });
});

test.each([
  ['marriage', '2027-01-11', 3],
  ['adoption', '2027-01-11', 3],
  ['bereavement', '2027-01-11', 3],
  ['paternity', '2026-04-30', 5],
  ['paternity', '2026-05-01', 10],
  ['other', '2027-01-11', null],
])('the statutory excuse leave for %s on %s is %p days', (reason, date, expected) => {
  expect(getStatutoryExcuseDays(reason, date)).toBe(expected);
});
