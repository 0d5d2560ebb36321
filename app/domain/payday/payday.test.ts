import { getLatestPayday, getNextPayday } from './payday';

test.each([
  ['a Sunday moves to Friday', 15, '2027-08-01', '2027-08-13', '2027-08-15'],
  ['a moved payday that has passed is skipped', 15, '2027-08-14', '2027-09-15', '2027-09-15'],
  ['payday itself is the next payday', 15, '2027-08-13', '2027-08-13', '2027-08-15'],
  ['New Year moves into December', 1, '2027-12-20', '2027-12-31', '2028-01-01'],
  ['a festival moves to its eve', 10, '2027-03-01', '2027-03-08', '2027-03-10'],
  ['a short month uses its last day', 31, '2027-02-01', '2027-02-26', '2027-02-28'],
])('%s', (_name, day, today, date, nominalDate) => {
  expect(getNextPayday({ type: 'day', day }, today)).toEqual({ date, nominalDate });
});

test('the last working day can be an eve', () => {
  expect(getNextPayday({ type: 'lastWorking' }, '2027-10-01').date).toBe('2027-10-28');
});

test('the latest payday can belong to the next month', () => {
  expect(getLatestPayday({ type: 'day', day: 1 }, '2027-12-31').nominalDate).toBe('2028-01-01');
});
