import { useState } from 'react';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { AmountField } from '../../components/form/AmountField';
import { PercentField } from '../../components/form/PercentField';
import { MissingDataCard } from '../../components/MissingDataCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { LATEST_PRICE_INDEX_MONTH } from '../../domain/inflation/priceIndex';
import {
  findLatestRaise,
  getPeriodInflation,
  type RaisePeriod,
} from '../../domain/inflation/raiseVsInflation';
import { useCalculatorSchemas } from '../../hooks/useCalculatorSchemas';
import { hasFieldError, useParsedField } from '../../hooks/useParsedField';
import { type IsoMonth, shiftMonth } from '../../utils/isoDate';
import { ResultCard } from './components/ResultCard';
import { describeRaise } from './raise/describeRaise';
import { RaiseComparisonCard } from './raise/RaiseComparisonCard';
import { RaisePeriodFields } from './raise/RaisePeriodFields';
import { useRaiseFields } from './raise/useRaiseFields';

export function RaiseVsInflationScreen() {
  const localizer = useLocalizer();
  const { t, formatMonth, formatPercent } = localizer;
  const today = useToday();
  const schemas = useCalculatorSchemas();
  const salaryEntries = useUserData((userData) => userData.salaryEntries);
  const [latestRaise] = useState(() => findLatestRaise(salaryEntries, today));
  const [period, setPeriod] = useState<RaisePeriod>(latestRaise);
  const { startMonth, raiseMonth } = period;
  const raise = useRaiseFields(latestRaise);
  const typedInflation = useParsedField(schemas.percent, { scope: `${startMonth}/${raiseMonth}` });

  const isReversed = raiseMonth <= startMonth;
  const finalMonth = shiftMonth(raiseMonth, -1);
  const bundledInflation = getPeriodInflation(period);
  const inflation =
    typedInflation.value === null
      ? bundledInflation
      : { percent: typedInflation.value, lastMonth: finalMonth, isComplete: true };
  const hasError = isReversed || raise.hasError || hasFieldError(typedInflation);

  const formatPeriodTo = (lastMonth: IsoMonth) =>
    lastMonth === startMonth
      ? formatMonth(startMonth)
      : `${formatMonth(startMonth)} – ${formatMonth(lastMonth)}`;
  const periodText = formatPeriodTo(isReversed ? raiseMonth : (inflation?.lastMonth ?? finalMonth));
  const latestMonth = formatMonth(LATEST_PRICE_INDEX_MONTH);

  return (
    <Screen header={<ScreenHeader title={t('calculators.titles.raiseVsInflation')} />}>
      <ResultCard
        {...describeRaise(localizer, { ...raise, inflation, hasError })}
        period={periodText}
      />
      <Card className="gap-3">
        <AmountField {...raise.oldSalaryProps} label={t('calculators.raise.oldSalary')} />
        <AmountField {...raise.newSalaryProps} label={t('calculators.raise.newSalary')} />
        <PercentField {...raise.percentProps} label={t('calculators.raise.raisePercent')} />
        <RaisePeriodFields period={period} isReversed={isReversed} onChange={setPeriod} />
      </Card>
      {!isReversed && !bundledInflation?.isComplete && (
        <MissingDataCard
          title={t('calculators.raise.missingTitle')}
          message={
            bundledInflation
              ? t('calculators.raise.missingPartly', {
                  latestMonth,
                  percent: formatPercent(bundledInflation.percent),
                })
              : t('calculators.raise.missingWholly', { latestMonth })
          }
        >
          <PercentField
            {...typedInflation.props}
            label={t('calculators.raise.typedInflation', { period: formatPeriodTo(finalMonth) })}
          />
        </MissingDataCard>
      )}
      {inflation && !hasError && raise.raisePercent !== null && (
        <RaiseComparisonCard
          raisePercent={raise.raisePercent}
          inflationPercent={inflation.percent}
          oldKurus={raise.oldKurus}
          newKurus={raise.newKurus}
        />
      )}
      {inflation && (
        <Footnote>
          {t(
            `calculators.raise.${typedInflation.value === null ? 'bundledSource' : 'typedSource'}`,
            { period: periodText },
          )}
        </Footnote>
      )}
    </Screen>
  );
}
