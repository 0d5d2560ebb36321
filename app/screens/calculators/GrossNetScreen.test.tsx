import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { createUserData, renderApp } from '../../../test/renderApp';
import { press, selectOption, setSwitch, typeText } from '../../../test/userActions';
import { LATEST_TARIFF_YEAR } from '../../domain/payroll/tariff';
import { PayrollChart } from './gross-net/PayrollChart';

const GROSS_FIELD = 'Gross monthly salary';

function openCalculator({ netKurus, today } = {}) {
  const salaryEntries = netKurus ? [createSalaryEntry('2027-01-01', netKurus)] : [];
  return renderApp({ userData: createUserData({ salaryEntries }), route: 'GrossNet', today });
}

async function openWithGross(text, options) {
  await openCalculator(options);
  await typeText(GROSS_FIELD, text);
}

async function openOptions() {
  await openWithGross('100.000');
  await press('Raise, bonus and more');
}

const getMonthRow = (month) => screen.getByLabelText(new RegExp(`^${month}: gross`));

test('opens with the gross that pays the current net', async () => {
  await openCalculator({ netKurus: 72_500_00 });
  expect(screen.getByLabelText(GROSS_FIELD)).toHaveDisplayValue('93,292.46');
});

test('opens on net to gross when the derived gross is above the amount limit', async () => {
  await openCalculator({ netKurus: 90_000_000_00 });
  expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue('90,000,000');
});

test('offers the minimum wage without a salary', async () => {
  await openCalculator();
  await press('Use the minimum wage');
  expect(getMonthRow('December')).toHaveAccessibleName(/net ₺36,521\.10/);
});

test('net to gross shows the gross of each month', async () => {
  await openCalculator({ netKurus: 72_500_00 });
  await press('Net to gross', 'tab');
  expect(getMonthRow('January')).toHaveAccessibleName(/gross ₺93,292\.46, net ₺72,500\.00/);
});

test('names the months in which the bracket changes', async () => {
  await openWithGross('100.000');
  expect(screen.getByText('New tax bracket: March 20% · June 27%')).toBeVisible();
});

test('shows the yearly net', async () => {
  await openWithGross('100.000');
  expect(screen.getByText('₺862,055.99')).toBeVisible();
});

test('the arrow selects the next month', async () => {
  await openWithGross('100.000');
  await press('Next month');
  expect(screen.getByText('February deductions')).toBeVisible();
});

test('a tap on a bar selects its month', async () => {
  await openWithGross('100.000');
  const container = screen.UNSAFE_getByType(PayrollChart).children[0];
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 354 } } });
  const touchArea = screen.UNSAFE_getByType(BarChart).find(({ props }) => props.onResponderRelease);
  fireEvent(touchArea, 'responderRelease', {
    preventDefault() {},
    nativeEvent: { locationX: 326, locationY: 100 },
  });
  expect(screen.getByText('December deductions')).toBeVisible();
});

test('a table row expands to its deductions', async () => {
  await openWithGross('100.000');
  await press(/^July: gross/);
  expect(screen.getByText('−₺16,689.45')).toBeVisible();
});

test('another year uses its own tariff', async () => {
  await openWithGross('100.000');
  await press('Year: 2027');
  await press('2026', 'radio');
  expect(getMonthRow('December')).toHaveAccessibleName(/net ₺67,156\.80/);
});

test('an unreadable amount gets an inline message', async () => {
  await openWithGross('1.2.3');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not read this amount/);
});

test('a gross below the minimum wage is pointed out', async () => {
  await openWithGross('20000');
  expect(screen.getByText(/gross minimum wage for January 2027 is ₺42,966/)).toBeVisible();
});

describe('options', () => {
  test('a raise applies from its month', async () => {
    await openOptions();
    await press('Add raise');
    await typeText('New gross salary', '120.000');
    expect(getMonthRow('July')).toHaveAccessibleName(/gross ₺120,000\.00, net ₺80,135\.86/);
  });

  test('a bonus is added in the chosen month', async () => {
    await openOptions();
    await press('Add bonus');
    await selectOption('Month of the bonus', 'January');
    await typeText('Gross bonus', '50.000');
    expect(getMonthRow('January')).toHaveAccessibleName(/gross ₺150,000\.00, net ₺113,040\.78/);
  });

  test('a removed bonus no longer counts', async () => {
    await openOptions();
    await press('Add bonus');
    await typeText('Gross bonus', '50.000');
    await press('Remove: Bonus 1');
    expect(getMonthRow('December')).toHaveAccessibleName(/gross ₺100,000\.00/);
  });

  test('a later start month moves the result to that month', async () => {
    await openOptions();
    await selectOption('First month with pay', 'October');
    expect(screen.getByText('October deductions')).toBeVisible();
  });

  test('a pensioner pays the support premium', async () => {
    await openOptions();
    await setSwitch('I am a working pensioner', true);
    expect(screen.getByText('−₺7,500.00')).toBeVisible();
  });

  test('a disability degree lowers the tax base', async () => {
    await openOptions();
    await selectOption('Disability allowance', 'Degree 1');
    expect(screen.getByText('Cumulative tax base: ₺70,000')).toBeVisible();
  });
});

describe('in a year past the tables', () => {
  const year = LATEST_TARIFF_YEAR + 1;
  const today = `${year}-01-10`;

  test('names the missing tariff', async () => {
    await openWithGross('100.000', { today });
    expect(screen.getByText(`This version has no ${year} tax tariff`)).toBeVisible();
  });

  test('uses a typed minimum wage', async () => {
    await openWithGross('100.000', { today });
    await press('Enter the new figures');
    await typeText(`${year} gross minimum wage`, '50.000');
    expect(getMonthRow('January')).toHaveAccessibleName(/net ₺78,245\.50/);
  });

  test('uses a typed bracket limit', async () => {
    await openWithGross('100.000', { today });
    await press('Enter the new figures');
    await typeText('Upper limit of bracket 1', '300.000');
    expect(screen.getByText(/^New tax bracket: April 20%/)).toBeVisible();
  });

  test('points out bracket limits that do not ascend', async () => {
    await openWithGross('100.000', { today });
    await press('Enter the new figures');
    await typeText('Upper limit of bracket 2', '1.000');
    expect(screen.getByRole('alert')).toHaveTextContent(/higher than the one before/);
  });
});
