import { useLocalizer } from '../../context/LocalizerContext';
import { LIMITS } from '../../domain/limits';
import { parseAmountKurus } from '../../utils/money';
import { TextField, type TextFieldProps } from './TextField';

/** A lira amount. Leaving the field rewrites a valid amount, which shows how it was read. */
export function AmountField(props: Omit<TextFieldProps, 'prefix' | 'inputMode'>) {
  const { formatAmountInput } = useLocalizer();

  function handleBlur() {
    const kurus = parseAmountKurus(props.value);
    if (kurus !== null && kurus <= LIMITS.amountKurus) props.onChange(formatAmountInput(kurus));
    props.onBlur?.();
  }

  return <TextField {...props} prefix="₺" inputMode="decimal" onBlur={handleBlur} />;
}
