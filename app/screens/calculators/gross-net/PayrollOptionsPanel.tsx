import { useState } from 'react';
import { View } from 'react-native';
import { DropdownPill } from '../../../components/DropdownPill';
import { SelectField } from '../../../components/form/SelectField';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { PayrollYearInput } from '../../../domain/payroll/payrollYear';
import { DISABILITY_DEGREES } from '../../../domain/payroll/payslip';
import { listSelectableYears } from '../../../domain/payroll/tariff';
import { getYear } from '../../../utils/isoDate';
import { FieldRow } from '../components/FieldRow';
import { PayChangeFields } from './PayChangeFields';
import { useMonthOptions } from './useMonthOptions';
import type { PayChangeForm } from './usePayChanges';

export type PayrollSelection = Pick<
  PayrollYearInput,
  'year' | 'startMonth' | 'isPensioner' | 'disabilityDegree'
>;

interface PayrollOptionsPanelProps {
  selection: PayrollSelection;
  onChange(selection: PayrollSelection): void;
  changeForm: PayChangeForm;
}

/** The year, and the options that most users leave collapsed. */
export function PayrollOptionsPanel({ selection, onChange, changeForm }: PayrollOptionsPanelProps) {
  const { t, formatNumber } = useLocalizer();
  const years = listSelectableYears(getYear(useToday()));
  const monthOptions = useMonthOptions();
  const [isExpanded, setIsExpanded] = useState(false);
  const { startMonth, isPensioner, disabilityDegree } = selection;
  const activeOptionCount =
    changeForm.changes.length +
    [startMonth > 1, isPensioner, disabilityDegree > 0].filter(Boolean).length;

  return (
    <>
      <View className="-mb-1 flex-row items-center gap-2">
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 flex-1 flex-row items-center gap-1"
        >
          <Text weight="semibold" color="primary" className="shrink">
            {t('calculators.grossNet.details')}
          </Text>
          {activeOptionCount > 0 && <Pill accent="blue" label={formatNumber(activeOptionCount)} />}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="primary" />
        </Touchable>
        <DropdownPill
          label={t('calculators.grossNet.year')}
          options={years.map((year) => ({ value: year, label: String(year) }))}
          value={selection.year}
          onChange={(year) => onChange({ ...selection, year })}
        />
      </View>
      {isExpanded && (
        <View className="gap-3 pt-1">
          <PayChangeFields form={changeForm} startMonth={startMonth} />
          <FieldRow>
            <SelectField
              label={t('calculators.grossNet.startMonth')}
              options={monthOptions}
              value={startMonth}
              onChange={(month) => onChange({ ...selection, startMonth: month })}
            />
            <SelectField
              label={t('calculators.grossNet.disability')}
              options={DISABILITY_DEGREES.map((degree) => ({
                value: degree,
                label:
                  degree === 0
                    ? t('calculators.grossNet.noDisability')
                    : t('calculators.grossNet.disabilityDegree', { degree }),
              }))}
              value={disabilityDegree}
              onChange={(degree) => onChange({ ...selection, disabilityDegree: degree })}
            />
          </FieldRow>
          <View className="-my-2">
            <SwitchRow
              title={t('calculators.grossNet.pensioner')}
              subtitle={t('calculators.grossNet.pensionerHint')}
              value={isPensioner}
              onChange={(value) => onChange({ ...selection, isPensioner: value })}
            />
          </View>
        </View>
      )}
    </>
  );
}
