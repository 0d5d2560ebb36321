import { useLocalizer } from '../../../context/LocalizerContext';
import { MONTHS } from '../../../domain/payroll/payrollYear';

export function useMonthOptions() {
  const { getMonthName } = useLocalizer();
  return MONTHS.map((month) => ({ value: month, label: getMonthName(month) }));
}
