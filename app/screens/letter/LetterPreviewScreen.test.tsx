import { fireEvent, screen } from '@testing-library/react-native';
import { createLeaveRecord, createSampleProfile } from '../../../dev/sampleProfiles';
import {
  createUserData,
  flushPromises,
  readStoredUserData,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { press, typeText } from '../../../test/userActions';

const SHARE = 'Share or save';
const SUBMIT = 'Save and see the letter';
const MARCH_PARAMS = { leaveRange: { start: '2027-03-08', end: '2027-03-12' } };

function renderLetter({ userData = createSampleProfile(), params = MARCH_PARAMS } = {}) {
  return renderApp({ userData, route: 'LetterPreview', params });
}

const getPreviewHtml = () => screen.getByLabelText('Letter preview').props.html;

test('the letter is in Turkish although the app is in English', async () => {
  await renderLetter();
  expect(getPreviewHtml()).toContain('<h1>Yıllık Ücretli İzin Dilekçesi</h1>');
});

test('the letter is in English on request', async () => {
  await renderLetter();
  await press('English', 'tab');
  expect(getPreviewHtml()).toContain(
    'I request 1.5 days of paid annual leave from 8 March 2027 to 12 March 2027 inclusive',
  );
});

test('the PDF is printed from the HTML of the preview', async () => {
  const { pdfPrinter } = await renderLetter();
  await press(SHARE);
  expect(pdfPrinter.printToFile).toHaveBeenCalledWith(getPreviewHtml());
});

test('a double tap shares once', async () => {
  const { fileSharer } = await renderLetter();
  const button = screen.getByRole('button', { name: SHARE });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();
  expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['pdfPrinter', 'printToFile'],
  ['fileSharer', 'shareFile'],
])('a failure of %s shows a notice', async (service, method) => {
  const services = await renderLetter();
  services[service][method].mockRejectedValueOnce(new Error('The disk is full.'));
  await press(SHARE);
  expect(screen.getByText('The PDF could not be created or shared.')).toBeOnTheScreen();
});

test('a retry after a failure shares the letter', async () => {
  const { pdfPrinter, fileSharer } = await renderLetter();
  pdfPrinter.printToFile.mockRejectedValueOnce(new Error('The disk is full.'));
  await press(SHARE);
  await press('Try again');
  expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
});

test('a deleted record leads to the list of records', async () => {
  await renderLetter({ params: { recordId: 'deleted' } });
  await press('Choose other leave');
  expect(screen.getByRole('heading', { name: 'Which leave is it for?' })).toBeOnTheScreen();
});

test('the return date skips booked leave', async () => {
  await renderLetter({
    userData: {
      ...createSampleProfile(),
      leaveRecords: [createLeaveRecord({ start: '2027-03-12' })],
    },
    params: { leaveRange: { start: '2027-03-08', end: '2027-03-08' } },
  });
  expect(getPreviewHtml()).toContain('15 Mart 2027, Pazartesi');
});

describe('with a missing employer', () => {
  const userData = createUserData({ profile: { fullName: 'Örnek Çalışan', jobTitle: 'Uzman' } });

  test('the answer is stored in the profile', async () => {
    const services = await renderLetter({ userData });
    await typeText('Employer', ' Örnek A.Ş. ');
    await press(SUBMIT);
    expect((await readStoredUserData(services)).profile.employer).toBe('Örnek A.Ş.');
  });

  test('the answer appears in the letter', async () => {
    await renderLetter({ userData });
    await typeText('Employer', 'Örnek A.Ş.');
    await press(SUBMIT);
    expect(getPreviewHtml()).toContain('Örnek A.Ş.');
  });

  test('a blank answer is not asked for again', async () => {
    const services = await renderLetter({ userData });
    await press(SUBMIT);
    await restartApp(services, { route: 'LetterPreview', params: MARCH_PARAMS });
    expect(screen.getByRole('button', { name: SHARE })).toBeOnTheScreen();
  });

  test('a failed save keeps the input', async () => {
    const { storage } = await renderLetter({ userData });
    storage.rejectsWrites = true;
    await typeText('Employer', 'Örnek A.Ş.');
    await press(SUBMIT);
    expect(screen.getByLabelText('Employer')).toHaveDisplayValue('Örnek A.Ş.');
  });
});
