import { useMemo } from 'react';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { LIMITS } from '../../../domain/limits';
import { estimateGrossKurus } from '../../../domain/payroll/netToGross';
import { findSalaryInEffect } from '../../../domain/salary/salaryEntry';
import { getYear } from '../../../utils/isoDate';

/** The current salary as field text, which is empty without a salary or above the amount limit. */
export function useSalaryDefaults() {
  const { t, formatAmountInput } = useLocalizer();
  const today = useToday();
  const salaryEntries = useUserData((userData) => userData.salaryEntries);

  return useMemo(() => {
    const salary = findSalaryInEffect(salaryEntries, today);
    const grossKurus = salary && estimateGrossKurus(salary, getYear(today));
    const gross = (grossKurus ?? 0) > LIMITS.amountKurus ? '' : formatAmountInput(grossKurus);
    return {
      texts: { gross, net: formatAmountInput(salary && salary.netKurus) },
      /** Explains a gross field that still holds a gross derived from the net. */
      getGrossHint: (text: string) =>
        salary?.grossKurus === null && text !== '' && text === gross
          ? t('calculators.grossNet.derivedGross')
          : undefined,
    };
  }, [salaryEntries, today, t, formatAmountInput]);
}
