import { useState } from 'react';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { FIRST_TARIFF_YEAR } from '../../../domain/payroll/tariff';
import type { TerminationInput } from '../../../domain/payroll/terminationPay';
import { useCalculatorSchemas } from '../../../hooks/useCalculatorSchemas';
import { hasFieldError, useParsedField } from '../../../hooks/useParsedField';
import type { Translate } from '../../../i18n/localizer';
import { getMonth, getYear, type IsoDate } from '../../../utils/isoDate';
import { useSalaryDefaults } from '../hooks/useSalaryDefaults';
import { useTariffOverrides } from '../hooks/useTariffOverrides';
import { useUnusedLeaveDays } from './useUnusedLeaveDays';

interface TerminationSelection extends Pick<
  TerminationInput,
  'terminationDate' | 'reason' | 'isNoticeGiven'
> {
  hireDate: IsoDate | null;
}

export type TerminationForm = ReturnType<typeof useTerminationForm>;

function getDateError(t: Translate, { hireDate, terminationDate }: TerminationSelection) {
  if (hireDate !== null && terminationDate < hireDate)
    return t('calculators.severance.reversedPeriod');
  if (getYear(terminationDate) < FIRST_TARIFF_YEAR) {
    return t('calculators.severance.tooEarly', { year: FIRST_TARIFF_YEAR });
  }
  return undefined;
}

export function useTerminationForm() {
  const { t, formatNumber } = useLocalizer();
  const schemas = useCalculatorSchemas();
  const salaryDefaults = useSalaryDefaults();
  const profileHireDate = useUserData((userData) => userData.profile.hireDate);
  const [selection, setSelection] = useState<TerminationSelection>({
    hireDate: profileHireDate,
    terminationDate: useToday(),
    reason: 'dismissal',
    isNoticeGiven: false,
  });
  const { hireDate, terminationDate } = selection;
  const year = getYear(terminationDate);

  const gross = useParsedField(schemas.amount, { defaultText: salaryDefaults.texts.gross });
  const benefits = useParsedField(schemas.optionalAmount);
  const unusedLeaveDays = useUnusedLeaveDays(terminationDate);
  // The leave records belong to the profile's employment, not to one with another hire date.
  const defaultLeaveText =
    hireDate === profileHireDate && unusedLeaveDays ? formatNumber(unusedLeaveDays) : '';
  const leaveDays = useParsedField(schemas.leaveDays, { defaultText: defaultLeaveText });
  const isLeavePrefilled = defaultLeaveText !== '' && leaveDays.props.value === defaultLeaveText;
  // The cap changes every half year.
  const cap = useParsedField(schemas.severanceCap, {
    scope: `${year}/${Math.ceil(getMonth(terminationDate) / 6)}`,
  });
  const tariffForm = useTariffOverrides(year);
  const dateError = getDateError(t, selection);

  const hasError = dateError !== undefined || hasFieldError(gross, benefits, leaveDays);
  const input: TerminationInput | null =
    hasError || hireDate === null || gross.value === null
      ? null
      : {
          ...selection,
          hireDate,
          grossKurus: gross.value,
          benefitsKurus: benefits.value ?? 0,
          unusedLeaveDays: leaveDays.value ?? 0,
          typedCapKurus: cap.value,
          tariffOverrides: tariffForm.overrides,
        };

  return {
    input,
    hasError,
    selection,
    updateSelection: (fields: Partial<TerminationSelection>) =>
      setSelection({ ...selection, ...fields }),
    dateError,
    grossProps: { ...gross.props, hint: salaryDefaults.getGrossHint(gross.props.value) },
    benefitsProps: benefits.props,
    leaveDaysProps: {
      ...leaveDays.props,
      hint: t(`calculators.severance.${isLeavePrefilled ? 'prefilledLeaveHint' : 'leaveDaysHint'}`),
    },
    capProps: cap.props,
    tariffForm,
  };
}
