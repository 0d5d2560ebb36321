import { memo } from 'react';
import { SelectField } from '../../../components/form/SelectField';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { listRaiseMonths, type RaisePeriod } from '../../../domain/inflation/raiseVsInflation';
import { FieldRow } from '../components/FieldRow';

interface RaisePeriodFieldsProps {
  period: RaisePeriod;
  isReversed: boolean;
  onChange(period: RaisePeriod): void;
}

/** Memoized, so that a keystroke elsewhere does not render its two long lists again. */
export const RaisePeriodFields = memo(function RaisePeriodFields({
  period,
  isReversed,
  onChange,
}: RaisePeriodFieldsProps) {
  const { t, formatMonth } = useLocalizer();
  const options = listRaiseMonths(useToday()).map((month) => ({
    value: month,
    label: formatMonth(month, 'short'),
  }));
  return (
    <FieldRow>
      <SelectField
        label={t('calculators.raise.startMonth')}
        options={options}
        value={period.startMonth}
        onChange={(startMonth) => onChange({ ...period, startMonth })}
      />
      <SelectField
        label={t('calculators.raise.raiseMonth')}
        options={options}
        value={period.raiseMonth}
        error={isReversed ? t('calculators.raise.reversedPeriod') : undefined}
        onChange={(raiseMonth) => onChange({ ...period, raiseMonth })}
      />
    </FieldRow>
  );
});
