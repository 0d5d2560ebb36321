import { createCorrectedTracking } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { INITIAL_USER_DATA } from '../userData';
import { calculateLeaveBalance } from './leaveBalance';
import { createLeaveTracking, removeCorrection, trackContractChange } from './leaveTracking';

/** The statutory credits are 14 days on 2026-03-01, then 20 each year. */
const USER_DATA = {
  ...INITIAL_USER_DATA,
  profile: { ...INITIAL_USER_DATA.profile, hireDate: '2021-03-01' },
  leaveTracking: createLeaveTracking('2027-01-10'),
};

function changeContract(userData, contractualLeaveDays, today) {
  return {
    ...userData,
    employerPolicy: { ...userData.employerPolicy, contractualLeaveDays },
    leaveTracking: trackContractChange(userData, contractualLeaveDays, today),
  };
}

function calculateBalance({ profile, employerPolicy, leaveTracking }, today) {
  return calculateLeaveBalance({
    employment: {
      hireDate: profile.hireDate,
      contractualLeaveDays: employerPolicy.contractualLeaveDays,
      earlierContracts: leaveTracking.earlierContracts,
    },
    tracking: leaveTracking,
    records: [],
    calendar: createCalendar(),
    today,
  });
}

const listCredits = (userData, today) =>
  calculateBalance(userData, today).leaveYears.map(({ accrual }) => accrual.days);

test('a contract change keeps the credits of past leave years', () => {
  const userData = changeContract(USER_DATA, 24, '2028-03-05');
  expect(listCredits(userData, '2028-03-05')).toEqual([14, 20, 24]);
});

test('clearing the contractual days keeps the credits that they gave', () => {
  const userData = changeContract(changeContract(USER_DATA, 24, '2027-01-10'), null, '2028-03-05');
  expect(listCredits(userData, '2028-03-05')).toEqual([24, 24, 20]);
});

test('a second change in one leave year replaces the first', () => {
  const userData = changeContract(changeContract(USER_DATA, 240, '2027-03-05'), 24, '2027-03-06');
  expect(listCredits(userData, '2028-03-05')).toEqual([14, 24, 24]);
});

describe('after a correction to 7 days', () => {
  const correctedData = { ...USER_DATA, leaveTracking: createCorrectedTracking('2027-01-10', -7) };
  const userData = changeContract(correctedData, 22, '2027-01-10');

  test('a contract change keeps the balance', () => {
    expect(calculateBalance(userData, '2027-01-10').remainingDays).toBe(7);
  });

  test('a contract change applies from the next anniversary', () => {
    expect(listCredits(userData, '2027-03-01')).toEqual([14, 22]);
  });

  test('removing the correction applies the change to the current leave year', () => {
    const leaveTracking = removeCorrection(userData, '2027-01-11');
    expect(listCredits({ ...userData, leaveTracking }, '2027-01-11')).toEqual([22]);
  });

  test('a contract change in a later leave year applies to that year', () => {
    const laterData = changeContract(correctedData, 22, '2027-03-05');
    expect(listCredits(laterData, '2027-03-05')).toEqual([14, 22]);
  });
});
