import { useLocalizer } from '../../context/LocalizerContext';
import { TextField, type TextFieldProps } from './TextField';

/** Turkish writes the percent sign before the number. */
export function PercentField(props: Omit<TextFieldProps, 'prefix' | 'suffix' | 'inputMode'>) {
  const { language } = useLocalizer();
  const sign = language === 'tr' ? { prefix: '%' } : { suffix: '%' };
  return <TextField {...props} {...sign} inputMode="decimal" />;
}
