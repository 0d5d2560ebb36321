import { screen, within } from '@testing-library/react-native';
import { findSampleOpportunity, listSamplePlanBreaks } from '../../../dev/sampleOpportunities';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';

const SINGLE_BREAK = { opportunities: [findSampleOpportunity('2027-05-15', '2027-05-23')] };
const TWENTY_BREAKS = listSamplePlanBreaks(50, 'mostDaysOff').slice(0, 20);
const FAILURE_MESSAGE = /could not be shared/;

function renderStory(params = SINGLE_BREAK) {
  return renderApp({ userData: createSampleProfile(), route: 'StoryImage', params });
}

const getImage = () => within(screen.getByLabelText(/^Image preview/));

it('captures the image at 1080 by 1920 pixels', async () => {
  const { imageCapture } = await renderStory();

  await press('Share');

  expect(imageCapture.captureView.mock.calls.map(([, size]) => size)).toEqual([
    { width: 1080, height: 1920 },
  ]);
});

it('shares the captured file under a readable name', async () => {
  const { fileSharer } = await renderStory();

  await press('Share');

  expect(fileSharer.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/capture.png',
    fileName: 'arife-break-2027-05-15.png',
    mimeType: 'image/png',
  });
});

it('shows no name, employer or salary', async () => {
  await renderStory();

  expect(getImage().queryByText(/Örnek|₺/)).toBeNull();
});

it('ignores the font scale in every text', async () => {
  await renderStory();

  const scalingValues = getImage()
    .getAllByText(/./)
    .map(({ props }) => props.allowFontScaling);
  expect(new Set(scalingValues)).toEqual(new Set([false]));
});

it('counts the breaks that do not fit', async () => {
  await renderStory({
    opportunities: TWENTY_BREAKS,
    planYear: 2027,
  });

  expect(getImage().getByText('+8 more breaks')).toBeOnTheScreen();
});

it('keeps the longest break of a plan that does not fit', async () => {
  const lastBreak = findSampleOpportunity('2027-10-23', '2027-10-31');
  await renderStory({ opportunities: [...TWENTY_BREAKS, lastBreak], planYear: 2027 });

  expect(getImage().getByText('23–31 Oct')).toBeOnTheScreen();
});

it.each([
  ['imageCapture', 'captureView'],
  ['fileSharer', 'shareFile'],
])('shows a notice when %s.%s rejects', async (serviceName, methodName) => {
  const services = await renderStory();
  services[serviceName][methodName].mockRejectedValueOnce(new Error('No space left on device'));

  await press('Share');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('clears the notice after a successful retry', async () => {
  const { fileSharer } = await renderStory();
  fileSharer.shareFile.mockRejectedValueOnce(new Error('No space left on device'));

  await press('Share');
  await press('Try again');

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});
