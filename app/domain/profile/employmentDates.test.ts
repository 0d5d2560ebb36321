import { createSampleProfile } from '../../../dev/sampleProfiles';
import { findEmploymentDateError, setEmploymentDates } from './employmentDates';

const TODAY = '2027-01-10';

describe('findEmploymentDateError', () => {
  test.each([
    [null, null],
    ['2019-09-02', null],
    [null, '1993-04-17'],
    ['2007-04-17', '1993-04-17'],
    ['2028-01-10', '1993-04-17'],
  ])('accepts hire date %s with birth date %s', (hireDate, birthDate) => {
    expect(findEmploymentDateError({ hireDate, birthDate }, TODAY)).toBeNull();
  });

  test.each([
    ['1993-04-16', '1993-04-17', 'hireDate', 'hireBeforeBirth'],
    ['2007-04-16', '1993-04-17', 'hireDate', 'underAge'],
    ['2028-01-11', null, 'hireDate', 'hireTooLate'],
    ['1919-09-02', null, 'hireDate', 'tooEarly'],
    [null, '2027-01-11', 'birthDate', 'birthInFuture'],
    [null, '1893-04-17', 'birthDate', 'tooEarly'],
  ])('refuses hire date %s with birth date %s: %s is %s', (hireDate, birthDate, field, reason) => {
    expect(findEmploymentDateError({ hireDate, birthDate }, TODAY)).toEqual({ field, reason });
  });
});

describe('setEmploymentDates', () => {
  test('restarts balance tracking when the hire date changes', () => {
    const dates = { hireDate: '2020-01-06', birthDate: '1993-04-17' };
    expect(setEmploymentDates(createSampleProfile(), dates, TODAY).leaveTracking).toEqual({
      enteredOn: TODAY,
      correctionDays: 0,
      correctedOn: null,
      earlierContracts: [],
    });
  });

  test('keeps the correction when only the birth date changes', () => {
    const dates = { hireDate: '2019-09-02', birthDate: '1990-01-01' };
    expect(setEmploymentDates(createSampleProfile(), dates, TODAY).leaveTracking).toEqual({
      enteredOn: '2026-09-05',
      correctionDays: 4,
      correctedOn: '2026-09-05',
      earlierContracts: [],
    });
  });
});
