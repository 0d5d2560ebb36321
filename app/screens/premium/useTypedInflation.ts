import { useMemo, useState } from 'react';
import { useLocalizer } from '../../context/LocalizerContext';
import { createNumberSchema, parseField } from '../../i18n/fieldSchemas';

const PERCENT_RANGE = { minimum: 0, maximum: 1000 };

export interface TypedInflation {
  text: string;
  /** `null` while `text` is blank or invalid. */
  percent: number | null;
  error: string | undefined;
  setText(text: string): void;
}

/** Holds an inflation rate that the user types in place of an index that is not bundled. */
export function useTypedInflation(): TypedInflation {
  const localizer = useLocalizer();
  const [text, setText] = useState('');
  const schema = useMemo(() => createNumberSchema(localizer, PERCENT_RANGE), [localizer]);
  const { value: percent, error } = parseField(schema, text);
  return { text, percent, error, setText };
}
