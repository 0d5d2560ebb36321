import { useLocalizer } from '../context/LocalizerContext';
import { useToday } from '../context/TodayContext';
import { LATEST_MINIMUM_WAGE } from '../domain/payroll/minimumWage';
import { getYear } from '../utils/isoDate';
import { Notice } from './Notice';

/** Renders nothing unless today is past the bundled minimum wages. */
export function MissingMinimumWageNotice() {
  const { t, formatMoney, formatMonth } = useLocalizer();
  const today = useToday();
  if (today <= LATEST_MINIMUM_WAGE.end) return null;
  return (
    <Notice
      tone="info"
      message={t('salary.missingMinimumWage', {
        year: getYear(today),
        amount: formatMoney(LATEST_MINIMUM_WAGE.netKurus),
        month: formatMonth(LATEST_MINIMUM_WAGE.end),
      })}
    />
  );
}
