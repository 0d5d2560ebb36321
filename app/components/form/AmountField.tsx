import { useLocalizer } from '../../context/LocalizerContext';
import { LIMITS } from '../../domain/limits';
import { useUnscaledWidth } from '../../hooks/useUnscaledWidth';
import { parseAmountKurus } from '../../utils/money';
import { TextField, type TextFieldProps } from './TextField';

/** The average advance of a digit or separator at the large size, in points. */
const LARGE_DIGIT_WIDTH = 15;

/** The padding of the screen, the card and the field, on both sides. */
const HORIZONTAL_PADDING = 96;

/** A lira amount. Leaving the field rewrites a valid amount, which shows how it was read. */
export function AmountField(props: Omit<TextFieldProps, 'prefix' | 'inputMode'>) {
  const { formatAmountInput } = useLocalizer();
  const availableWidth = useUnscaledWidth(HORIZONTAL_PADDING);
  const largeTextWidth = `₺${props.value}`.length * LARGE_DIGIT_WIDTH;
  const size = largeTextWidth <= availableWidth ? props.size : 'regular';

  function handleBlur() {
    const kurus = parseAmountKurus(props.value);
    const isValid = kurus !== null && kurus <= LIMITS.amountKurus;
    const text = isValid ? formatAmountInput(kurus) : props.value;
    if (text !== props.value) props.onChange(text);
    props.onBlur?.();
  }

  return <TextField {...props} size={size} prefix="₺" inputMode="decimal" onBlur={handleBlur} />;
}
