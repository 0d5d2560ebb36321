import { addDays } from '../utils/isoDate';
import { MINIMUM_WAGES } from './minimumWages';
import { PAYROLL_PARAMETERS } from './payrollParameters';
import { SEVERANCE_CAPS } from './severanceCaps';

/** Returns each row after the first, with the row before it. */
const listPairs = (rows) => rows.slice(1).map((row, index) => ({ ...row, previous: rows[index] }));

describe.each([
  ['minimum wages', MINIMUM_WAGES, 'grossKurus'],
  ['severance caps', SEVERANCE_CAPS, 'capKurus'],
])('%s', (_, periods, amountKey) => {
  test.each(listPairs(periods))(
    '$start follows the previous period with no gap or overlap',
    (period) => {
      expect(period.start).toBe(addDays(period.previous.end, 1));
    },
  );

  test.each(periods)('$start covers whole half years', ({ start, end }) => {
    expect(`${start} ${end}`).toMatch(/^(\d{4})-(01-01 \1-(06-30|12-31)|07-01 \1-12-31)$/);
  });

  test.each(listPairs(periods))('$start is above the previous amount by at most 60%%', (period) => {
    const ratio = period[amountKey] / period.previous[amountKey];
    expect(ratio).toBeGreaterThan(1);
    expect(ratio).toBeLessThan(1.6);
  });
});

describe.each(MINIMUM_WAGES)('the minimum wage from $start', (wage) => {
  test('has the net that its gross gives', () => {
    // Before 2022 the minimum wage also paid income tax and stamp duty, less a living allowance.
    const netRatio = wage.start < '2022' ? 0.78991 : 0.85;
    expect(Math.abs(wage.netKurus - wage.grossKurus * netRatio)).toBeLessThan(1);
  });

  test('has a social security ceiling at the legal multiple of the daily wage', () => {
    const multiple = wage.start < '2026' ? 7.5 : 9;
    expect(wage.socialSecurityCeilingKurus).toBe(
      Math.round((wage.grossKurus / 30) * multiple) * 30,
    );
  });
});

describe.each(PAYROLL_PARAMETERS)('the payroll parameters of $year', (parameters) => {
  const limitsKurus = parameters.taxBrackets.map(({ lowerKurus }) => lowerKurus);

  test('have a minimum wage through December', () => {
    expect(MINIMUM_WAGES.map(({ end }) => end)).toContain(`${parameters.year}-12-31`);
  });

  test('have the five statutory tax rates', () => {
    expect(parameters.taxBrackets.map(({ percent }) => percent)).toEqual([15, 20, 27, 35, 40]);
  });

  test('have brackets that ascend from zero', () => {
    expect(limitsKurus).toEqual(
      [...new Set([0, ...limitsKurus])].sort((first, second) => first - second),
    );
  });

  test('have brackets in whole thousands of lira', () => {
    expect(limitsKurus.filter((kurus) => kurus % 1000_00 !== 0)).toEqual([]);
  });
});

describe.each(listPairs(PAYROLL_PARAMETERS))('the step to $year', (parameters) => {
  const listAmounts = ({ taxBrackets, disabilityAllowanceKurus }) => [
    ...taxBrackets.slice(1).map(({ lowerKurus }) => lowerKurus),
    ...Object.values(disabilityAllowanceKurus),
  ];

  test('is one year', () => {
    expect(parameters.year).toBe(parameters.previous.year + 1);
  });

  test('raises every amount by about the same revaluation rate', () => {
    const previousAmounts = listAmounts(parameters.previous);
    const ratios = listAmounts(parameters).map((kurus, index) => kurus / previousAmounts[index]);
    expect(Math.min(...ratios)).toBeGreaterThan(1);
    expect(Math.max(...ratios) / Math.min(...ratios)).toBeLessThan(1.1);
  });
});
