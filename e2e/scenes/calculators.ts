import type { Preview } from '../support/preview';
import type { Scene } from '../support/scenes';

const typeGross = ({ t, typeText }: Preview, text: string) =>
  typeText(t('calculators.grossNet.amount.gross'), text);

export const scenes: Scene[] = [
  {
    name: 'gross-net',
    parameters: { profile: 'sample', screen: 'GrossNet' },
    prepare: (preview) => typeGross(preview, '100.000'),
  },
  { name: 'gross-net-empty', parameters: { profile: 'empty', screen: 'GrossNet' } },
  { name: 'gross-net-large', parameters: { profile: 'large', screen: 'GrossNet' } },
  {
    name: 'gross-net-options',
    parameters: { profile: 'sample', screen: 'GrossNet' },
    async prepare({ t, press, typeText }) {
      await press(t('calculators.grossNet.directions.net'), 'tab');
      await press(t('calculators.grossNet.details'));
      await press(t('calculators.grossNet.addChange.raise'));
      await typeText(t('calculators.grossNet.changeAmount.raise.net'), '85.000');
    },
  },
  {
    name: 'gross-net-below-minimum-wage',
    parameters: { profile: 'empty', screen: 'GrossNet' },
    prepare: (preview) => typeGross(preview, '20.000'),
  },
  {
    name: 'gross-net-expanded-month',
    parameters: { profile: 'sample', screen: 'GrossNet' },
    prepare: ({ press }) => press(/^(Nisan|April):/),
  },
  {
    name: 'gross-net-missing-tariff',
    parameters: { profile: 'sample', screen: 'GrossNet', today: '2028-03-01' },
    prepare: ({ t, press }) => press(t('calculators.tariff.enterFigures')),
  },
  { name: 'raise-missing-month', parameters: { profile: 'sample', screen: 'RaiseVsInflation' } },
  {
    name: 'raise-complete',
    parameters: { profile: 'sample', screen: 'RaiseVsInflation', today: '2026-06-01' },
  },
  {
    name: 'raise-missing-period',
    parameters: { profile: 'empty', screen: 'RaiseVsInflation', today: '2028-03-01' },
  },
  { name: 'severance-missing-cap', parameters: { profile: 'sample', screen: 'Severance' } },
  {
    name: 'severance-breakdown',
    parameters: { profile: 'sample', screen: 'Severance' },
    prepare: ({ page, t }) =>
      page.getByText(t('calculators.severance.taxAssumption')).scrollIntoViewIfNeeded(),
  },
  { name: 'severance-empty', parameters: { profile: 'empty', screen: 'Severance' } },
  {
    name: 'severance-large',
    parameters: { profile: 'large', screen: 'Severance', today: '2026-12-31' },
    prepare: ({ t, typeText }) => typeText(t('calculators.severance.gross'), '98.765.432,10'),
  },
  {
    name: 'severance-error',
    parameters: { profile: 'sample', screen: 'Severance' },
    async prepare({ t, typeText, pickDate }) {
      await pickDate(t('calculators.severance.terminationDate'), '2018-01-01');
      await typeText(t('calculators.severance.benefits'), '1.2.3');
    },
  },
  { name: 'rent-missing-rate', parameters: { profile: 'sample', screen: 'RentIncrease' } },
  {
    name: 'rent-result',
    parameters: { profile: 'sample', screen: 'RentIncrease', today: '2026-12-01' },
  },
  {
    name: 'rent-empty',
    parameters: { profile: 'empty', screen: 'RentIncrease', today: '2026-12-01' },
  },
];
