import { useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { AmountField } from '../../components/form/AmountField';
import { PillTabs } from '../../components/PillTabs';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useToday } from '../../context/TodayContext';
import type { PayBasis } from '../../domain/payroll/payrollYear';
import { FIRST_TARIFF_YEAR, getTariff } from '../../domain/payroll/tariff';
import { useCalculatorSchemas } from '../../hooks/useCalculatorSchemas';
import { useParsedField } from '../../hooks/useParsedField';
import { getYear } from '../../utils/isoDate';
import { MissingTariffCard } from './components/MissingTariffCard';
import { PayrollOptionsPanel, type PayrollSelection } from './gross-net/PayrollOptionsPanel';
import { PayrollResults } from './gross-net/PayrollResults';
import { usePayChanges } from './gross-net/usePayChanges';
import { useSalaryDefaults } from './hooks/useSalaryDefaults';
import { useTariffOverrides } from './hooks/useTariffOverrides';

const PAY_BASES: PayBasis[] = ['gross', 'net'];
const DECEMBER = 12;

export function GrossNetScreen() {
  const { t, formatAmountInput } = useLocalizer();
  const today = useToday();
  const schemas = useCalculatorSchemas();
  const salaryDefaults = useSalaryDefaults();
  const [basis, setBasis] = useState(
    PAY_BASES.find((candidate) => salaryDefaults.texts[candidate] !== '') ?? 'gross',
  );
  const [selection, setSelection] = useState<PayrollSelection>({
    year: Math.max(getYear(today), FIRST_TARIFF_YEAR),
    startMonth: 1,
    isPensioner: false,
    disabilityDegree: 0,
  });
  const amount = useParsedField(schemas.amount, {
    defaultText: salaryDefaults.texts[basis],
    scope: basis,
  });
  const changeForm = usePayChanges(basis);
  const tariffForm = useTariffOverrides(selection.year);

  const monthlyKurus = amount.value;
  const { changes } = changeForm;
  const tariffOverrides = tariffForm.overrides;
  const input = useMemo(
    () =>
      monthlyKurus === null
        ? null
        : { ...selection, basis, monthlyKurus, changes, tariffOverrides },
    [selection, basis, monthlyKurus, changes, tariffOverrides],
  );
  // A keystroke paints first; the chart and the table follow.
  const deferredInput = useDeferredValue(input);

  function fillMinimumWage() {
    const minimumWage = getTariff(selection.year, tariffOverrides).getMinimumWage(DECEMBER);
    amount.props.onChange(formatAmountInput(minimumWage[`${basis}Kurus`]));
  }

  return (
    <Screen header={<ScreenHeader title={t('calculators.grossNet.title')} />}>
      <PillTabs
        label={t('calculators.grossNet.direction')}
        options={PAY_BASES.map((value) => ({
          value,
          label: t(`calculators.grossNet.directions.${value}`),
        }))}
        value={basis}
        onChange={setBasis}
      />
      <Card className="gap-2">
        <AmountField
          {...amount.props}
          label={t(`calculators.grossNet.amount.${basis}`)}
          hint={basis === 'gross' ? salaryDefaults.getGrossHint(amount.props.value) : undefined}
          size="large"
        />
        <PayrollOptionsPanel
          selection={selection}
          onChange={setSelection}
          changeForm={changeForm}
        />
      </Card>
      <MissingTariffCard form={tariffForm} />
      {deferredInput ? (
        <PayrollResults input={deferredInput} />
      ) : (
        <EmptyState
          icon="swap-vertical"
          title={t('calculators.grossNet.emptyTitle')}
          message={t('calculators.grossNet.emptyMessage')}
        >
          <Button
            label={t('calculators.grossNet.useMinimumWage')}
            variant="secondary"
            onPress={fillMinimumWage}
          />
        </EmptyState>
      )}
      <Footnote>{tariffForm.sourceText}</Footnote>
    </Screen>
  );
}
