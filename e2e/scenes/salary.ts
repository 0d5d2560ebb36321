import { createSalaryEntry } from '../../dev/sampleProfiles';
import type { Scene } from '../support/scenes';

const salary = { profile: 'sample', screen: 'Salary' };
const history = { profile: 'sample', screen: 'SalaryHistory' };
const form = { profile: 'sample', screen: 'SalaryEntryForm' };
const referenceData = { profile: 'sample', screen: 'ReferenceData' };

export const scenes: Scene[] = [
  { name: 'salary', parameters: salary },
  {
    name: 'salary-large-premium',
    parameters: { ...salary, profile: 'large', premium: 'lifetime' },
  },
  { name: 'salary-empty', parameters: { ...salary, profile: 'empty' } },
  { name: 'salary-rates-loading', parameters: { ...salary, rates: 'timeout' } },
  { name: 'salary-rates-not-loaded', parameters: { ...salary, rates: 'offline' } },
  {
    name: 'salary-rates-outdated',
    parameters: { ...salary, rates: 'offlineAfterOneFetch' },
    prepare: ({ t, press }) => press(t('salary.rates.refresh')),
  },
  {
    name: 'salary-no-gold-no-minimum-wage',
    parameters: { ...salary, rates: 'noGold', today: '2028-01-10' },
  },
  { name: 'salary-history', parameters: history },
  { name: 'salary-history-large', parameters: { ...history, profile: 'large' } },
  { name: 'salary-history-empty', parameters: { ...history, profile: 'empty' } },
  {
    name: 'salary-history-one-entry',
    parameters: {
      ...history,
      data: {
        salaryEntries: [{ ...createSalaryEntry('2027-01-01', 7_250_000), grossKurus: 9_350_000 }],
      },
    },
  },
  { name: 'salary-form-edit', parameters: { ...form, params: { entryId: 'salary-2027-01-01' } } },
  {
    name: 'salary-form-error',
    parameters: form,
    async prepare({ t, press, typeText }) {
      await typeText(t('salary.netSalary'), '1.2.3');
      await press(t('common.save'));
    },
  },
  { name: 'salary-form-limit', parameters: { ...form, profile: 'large' } },
  { name: 'reference-data', parameters: referenceData },
  { name: 'reference-data-offline', parameters: { ...referenceData, rates: 'offline' } },
];
