import { screen } from '@testing-library/react-native';
import { createCorrectedTracking } from '../../../dev/sampleProfiles';
import { FEBRUARY_LEAVE, readLine, renderWithLeave } from '../../../test/leaveActions';
import { readStoredUserData } from '../../../test/renderApp';
import { press, setSwitch, typeText } from '../../../test/userActions';

const FIELD_LABEL = 'Remaining leave according to HR';
const renderCorrection = (options) =>
  renderWithLeave({ route: 'BalanceCorrection', records: [FEBRUARY_LEAVE], ...options });

test('stores the difference from the figure that HR shows', async () => {
  const services = await renderCorrection();
  await typeText(FIELD_LABEL, '21,5');
  await press('Save');
  expect((await readStoredUserData(services)).leaveTracking).toEqual({
    enteredOn: '2027-01-10',
    correctionDays: 4.5,
    correctedOn: '2027-01-10',
    earlierContracts: [],
  });
});

test('deducts planned leave that HR has not counted', async () => {
  await renderCorrection();
  await typeText(FIELD_LABEL, '25');
  await setSwitch('My planned leave is not deducted yet', true);
  expect(readLine('Remaining')).toBe('Remaining 22\u00A0days');
});

test('refuses text that is not a number', async () => {
  await renderCorrection();
  await typeText(FIELD_LABEL, 'abc');
  await press('Save');
  expect(screen.getByText('Enter a number from 0 to 999.')).toBeOnTheScreen();
});

test('removes an earlier correction', async () => {
  const services = await renderCorrection({
    leaveTracking: createCorrectedTracking('2027-01-10', 4),
  });
  await press('Remove the correction');
  expect((await readStoredUserData(services)).leaveTracking.correctionDays).toBe(0);
});
