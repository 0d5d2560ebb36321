import { useState } from 'react';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Raise } from '../../../domain/inflation/raiseVsInflation';
import { calculatePercentChange, increaseByPercent } from '../../../domain/kurusArithmetic';
import { useCalculatorSchemas } from '../../../hooks/useCalculatorSchemas';
import { hasFieldError, type ParsedField, useParsedField } from '../../../hooks/useParsedField';

type RaiseSource = 'amount' | 'percent';

/** The new salary and the raise in percent: the one that the user edited last sets the other. */
export function useRaiseFields(defaults: Raise) {
  const { formatAmountInput, formatNumber } = useLocalizer();
  const schemas = useCalculatorSchemas();
  const [source, setSource] = useState<RaiseSource>('amount');
  const oldSalary = useParsedField(schemas.amount, {
    defaultText: formatAmountInput(defaults.oldKurus),
  });
  const newSalary = useParsedField(schemas.amount, {
    defaultText: formatAmountInput(defaults.newKurus),
  });
  const percent = useParsedField(schemas.percent);

  const oldKurus = oldSalary.value;
  const derivedKurus =
    oldKurus === null || percent.value === null ? null : increaseByPercent(oldKurus, percent.value);
  const derivedPercent =
    oldKurus === null || newSalary.value === null
      ? null
      : calculatePercentChange(oldKurus, newSalary.value);

  function getFieldProps(
    field: ParsedField<number>,
    fieldSource: RaiseSource,
    derivedText: string,
  ) {
    if (source === fieldSource) return field.props;
    return {
      value: derivedText,
      onChange(text: string) {
        setSource(fieldSource);
        field.props.onChange(text);
      },
    };
  }

  return {
    oldKurus,
    newKurus: source === 'amount' ? newSalary.value : derivedKurus,
    raisePercent: source === 'percent' ? percent.value : derivedPercent,
    hasError: hasFieldError(oldSalary, source === 'amount' ? newSalary : percent),
    oldSalaryProps: oldSalary.props,
    newSalaryProps: getFieldProps(newSalary, 'amount', formatAmountInput(derivedKurus)),
    percentProps: getFieldProps(
      percent,
      'percent',
      derivedPercent === null ? '' : formatNumber(derivedPercent),
    ),
  };
}
