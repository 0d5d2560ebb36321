import { createSalaryEntry } from '../../dev/sampleProfiles';
import type { Preview } from '../support/preview';
import type { Scene } from '../support/scenes';

const premium = { profile: 'sample', premium: 'lifetime' };
const payPeriod = { ...premium, screen: 'PayPeriodSummary' };
const power = { ...premium, screen: 'PurchasingPower' };
const inflation = { ...premium, screen: 'PersonalInflation' };
const minimumWage = { ...premium, screen: 'MinimumWageHistory' };
const oneEntry = { data: { salaryEntries: [createSalaryEntry('2027-01-01', 7_250_000)] } };

const selectGold = ({ t, press }: Preview) => press(t('salary.assets.gold'), 'radio');

export const scenes: Scene[] = [
  { name: 'insight-pay-period', parameters: payPeriod },
  {
    name: 'insight-pay-period-large-missing-inflation',
    parameters: { ...payPeriod, profile: 'large', today: '2027-01-15' },
  },
  {
    name: 'insight-pay-period-offline-one-entry',
    parameters: { ...payPeriod, ...oneEntry, rates: 'offline' },
  },
  {
    name: 'insight-pay-period-permission-prompt',
    parameters: { ...payPeriod, notifications: 'undetermined' },
  },
  { name: 'insight-pay-period-loading', parameters: { ...payPeriod, rates: 'timeout' } },
  { name: 'insight-pay-period-no-payday', parameters: { ...payPeriod, profile: 'empty' } },
  { name: 'insight-power', parameters: power },
  {
    name: 'insight-power-gold-offline',
    parameters: { ...power, rates: 'offline' },
    prepare: selectGold,
  },
  { name: 'insight-power-one-entry', parameters: { ...power, ...oneEntry } },
  { name: 'insight-power-large', parameters: { ...power, profile: 'large' } },
  { name: 'insight-power-no-salary', parameters: { ...power, profile: 'empty' } },
  { name: 'insight-inflation', parameters: inflation },
  {
    name: 'insight-inflation-amounts',
    parameters: inflation,
    async prepare({ t, press, typeText }) {
      await press(t('insights.personalInflation.units.amount'), 'radio');
      await typeText(t('insights.personalInflation.categories.housing'), '27000');
      await typeText(t('insights.personalInflation.categories.food'), '15000');
    },
  },
  {
    name: 'insight-inflation-error',
    parameters: { ...inflation, data: { spendWeights: [{ category: 'housing', share: 1 }] } },
    prepare: ({ t, typeText }) => typeText(t('insights.personalInflation.categories.food'), '-5'),
  },
  { name: 'insight-minimum-wage', parameters: minimumWage },
  { name: 'insight-minimum-wage-one-entry', parameters: { ...minimumWage, ...oneEntry } },
  { name: 'insight-minimum-wage-large', parameters: { ...minimumWage, profile: 'large' } },
];
