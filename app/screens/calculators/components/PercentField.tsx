import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { useLocalizer } from '../../../context/LocalizerContext';

/** Turkish writes the percent sign before the number. */
export function PercentField(props: Omit<TextFieldProps, 'prefix' | 'suffix' | 'inputMode'>) {
  const { language } = useLocalizer();
  const sign = language === 'tr' ? { prefix: '%' } : { suffix: '%' };
  return <TextField {...props} {...sign} inputMode="decimal" />;
}
