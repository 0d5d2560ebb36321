import {
  calculateRealChangePercent,
  type PeriodInflation,
} from '../../../domain/inflation/raiseVsInflation';
import { increaseByPercent } from '../../../domain/kurusArithmetic';
import { getTrend } from '../../../domain/salary/trend';
import type { Localizer } from '../../../i18n/localizer';
import type { ResultText } from '../components/ResultCard';

interface RaiseState {
  inflation: PeriodInflation | null;
  oldKurus: number | null;
  raisePercent: number | null;
  hasError: boolean;
}

type RaiseText = Omit<ResultText, 'period'>;

function describeInput(
  { t, formatMoney, formatPercent, formatSignedPercent }: Localizer,
  { oldKurus, raisePercent }: RaiseState,
  inflationPercent: number,
): RaiseText {
  if (raisePercent !== null) {
    const realChangePercent = calculateRealChangePercent(raisePercent, inflationPercent);
    return {
      label: t('calculators.raise.realChange'),
      value: formatSignedPercent(realChangePercent),
      message: t(`calculators.raise.verdicts.${getTrend(realChangePercent)}`),
    };
  }
  if (oldKurus !== null) {
    return {
      label: t('calculators.raise.breakEven'),
      value: formatMoney(increaseByPercent(oldKurus, inflationPercent)),
      message: t('calculators.raise.requiredRaise', { percent: formatPercent(inflationPercent) }),
    };
  }
  return {
    label: t('calculators.raise.inflation'),
    value: formatPercent(inflationPercent),
    message: t('calculators.raise.enterSalary'),
  };
}

/** Shows the most that the input allows: the real change, the break-even salary or the inflation. */
export function describeRaise(localizer: Localizer, state: RaiseState): RaiseText {
  const { t, formatMonth } = localizer;
  const { inflation, hasError } = state;
  if (hasError || inflation === null) {
    return {
      label: t('calculators.raise.realChange'),
      value: '–',
      message: t(hasError ? 'calculators.correctInput' : 'calculators.raise.enterInflation'),
    };
  }
  const text = describeInput(localizer, state, inflation.percent);
  if (inflation.isComplete) return text;
  return {
    ...text,
    message: t('calculators.raise.incomplete', { month: formatMonth(inflation.lastMonth) }),
  };
}
