import { useMemo } from 'react';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { LIMITS } from '../../../domain/limits';
import { estimateGrossKurus } from '../../../domain/payroll/netToGross';
import { useCurrentSalary } from '../../../hooks/useCurrentSalary';

/** The current salary as field text, which is empty without a salary or above the amount limit. */
export function useSalaryDefaults() {
  const { t, formatAmountInput } = useLocalizer();
  const today = useToday();
  const salary = useCurrentSalary();

  return useMemo(() => {
    const grossKurus = salary && estimateGrossKurus(salary, today);
    const gross = (grossKurus ?? 0) > LIMITS.amountKurus ? '' : formatAmountInput(grossKurus);
    return {
      texts: { gross, net: formatAmountInput(salary && salary.netKurus) },
      /** Explains a gross field that still holds a gross derived from the net. */
      getGrossHint: (text: string) =>
        salary?.grossKurus === null && text !== '' && text === gross
          ? t('calculators.grossNet.derivedGross')
          : undefined,
    };
  }, [salary, today, t, formatAmountInput]);
}
