import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { createUserData, renderApp } from '../../../test/renderApp';
import { pickDate, selectOption, setSwitch, typeText } from '../../../test/userActions';

const GROSS_FIELD = 'Gross monthly salary';

const openSample = (today) =>
  renderApp({ userData: createSampleProfile(), route: 'Severance', today });

/** Eight years, six months and 15 days at 90,000 gross, with a bundled cap. */
async function enterExample() {
  await renderApp({ userData: createUserData(), route: 'Severance' });
  await typeText(GROSS_FIELD, '90.000');
  await pickDate('Hire date', '2018-03-15');
  await pickDate('Leaving date', '2026-09-30');
  await typeText('Unused leave days', '10');
}

test('opens with the salary, hire date and leave balance of the profile', async () => {
  await openSample();
  expect(screen.getByLabelText(GROSS_FIELD)).toHaveDisplayValue('93,292.46');
  expect(screen.getByLabelText('Hire date: 2 September 2019')).toBeVisible();
  expect(screen.getByLabelText('Unused leave days')).toHaveDisplayValue('19');
});

test('leave planned before a later leaving date is not unused', async () => {
  await openSample();
  await pickDate('Leaving date', '2027-03-01');
  expect(screen.getByLabelText('Unused leave days')).toHaveDisplayValue('17');
});

test('another hire date drops the leave balance of the profile', async () => {
  await openSample();
  await pickDate('Hire date', '2026-08-01');
  expect(screen.getByLabelText('Unused leave days')).toHaveDisplayValue('');
});

test('shows the cap without input', async () => {
  await renderApp({ userData: createUserData(), route: 'Severance', today: '2026-09-30' });
  expect(screen.getByText('₺73,729.87')).toBeVisible();
});

test('totals severance, notice and unused leave pay', async () => {
  await enterExample();
  expect(screen.getByText('₺764,706.39')).toBeVisible();
});

test('the length of service leaves out a unit that is zero', async () => {
  await enterExample();
  await pickDate('Leaving date', '2026-03-20');
  expect(screen.getByText('Service: 8 years 5 days')).toBeVisible();
});

test('names the period of the cap', async () => {
  await enterExample();
  expect(
    screen.getByText(/Severance cap: ₺73,729\.87 \(1 July – 31 December 2026\)/),
  ).toBeVisible();
});

test('notice that was given removes the notice pay', async () => {
  await enterExample();
  await setSwitch('I was given notice', true);
  expect(screen.getByText('₺643,341.51')).toBeVisible();
});

test('a resignation explains that severance and notice pay are not owed', async () => {
  await enterExample();
  await selectOption('Reason for leaving', 'Resignation');
  expect(screen.getAllByText('Not paid for this reason for leaving.')).toHaveLength(2);
});

test('benefits of 0 are the same as none', async () => {
  await enterExample();
  await typeText('Gross monthly benefits', '0');
  expect(screen.getByText('₺764,706.39')).toBeVisible();
});

test('unreadable benefits withhold the result', async () => {
  await enterExample();
  await typeText('Gross monthly benefits', 'abc');
  expect(screen.getByText('Correct the marked field to see the result.')).toBeVisible();
});

test.each([
  ['2018-03-14', /cannot be before the hire date/],
  ['2021-12-31', /before 2022 cannot be calculated/],
])('a leaving date of %s gets an inline message', async (date, expectedMessage) => {
  await enterExample();
  await pickDate('Leaving date', date);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an invalid leaving date shows no amount', async () => {
  await enterExample();
  await pickDate('Leaving date', '2018-03-14');
  expect(screen.queryByText(/₺\d/)).toBeNull();
});

describe('without a bundled cap', () => {
  async function openWithoutCap() {
    await openSample('2035-03-01');
    await typeText(GROSS_FIELD, '900.000');
  }

  test('a gross above the latest cap gives a lower bound', async () => {
    await openWithoutCap();
    expect(screen.getByText('Net total owed to you, at least')).toBeVisible();
  });

  test('a gross within the latest cap is said to be unaffected', async () => {
    await openWithoutCap();
    await typeText(GROSS_FIELD, '60.000');
    expect(screen.getByText(/your result is not affected/)).toBeVisible();
  });

  test('a typed cap sets the severance', async () => {
    await openWithoutCap();
    await typeText('New severance cap', '800.000');
    expect(screen.getByText('₺800,000 for each year (capped)')).toBeVisible();
  });

  test('a typed cap below the latest one gets an inline message', async () => {
    await openWithoutCap();
    await typeText('New severance cap', '8.000');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be below the latest known one/);
  });

  test('a year past the tariffs is named too', async () => {
    await openWithoutCap();
    expect(screen.getByText('This version has no 2035 tax tariff')).toBeVisible();
  });
});
