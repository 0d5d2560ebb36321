import backupV1 from '../../test/fixtures/backup-v1.json';
import { isValidChange } from './userDataValidation';

const invalidRecord = { ...backupV1.data.leaveRecords[0], days: -1 };
const previousUserData = { ...backupV1.data, leaveRecords: [invalidRecord] };

test('a record that the previous data shares is not validated again', () => {
  const userData = { ...previousUserData, leaveRecords: [invalidRecord] };
  expect(isValidChange(userData, previousUserData)).toBe(true);
});

test('a replaced record is validated', () => {
  const userData = { ...previousUserData, leaveRecords: [{ ...invalidRecord }] };
  expect(isValidChange(userData, previousUserData)).toBe(false);
});
