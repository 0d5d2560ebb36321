import { listBundledTables } from './bundledTables';

it('lists the last month of each bundled table', () => {
  expect(
    Object.fromEntries(listBundledTables().map(({ name, lastMonth }) => [name, lastMonth])),
  ).toEqual({
    holidays: '2035-12',
    schoolBreaks: '2027-08',
    minimumWage: '2027-12',
    payroll: '2027-12',
    severanceCap: '2026-12',
    priceIndex: '2026-11',
    priceGroups: '2026-11',
    rateHistory: '2026-12',
    goldHistory: '2026-11',
  });
});
