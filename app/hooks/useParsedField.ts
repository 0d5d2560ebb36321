import { useMemo, useState } from 'react';
import type { z } from 'zod';
import { parseField } from '../i18n/fieldSchemas';

export interface ParsedField<Value> {
  /** `null` while the field is blank or invalid. */
  value: Value | null;
  props: { value: string; error: string | undefined; onChange(text: string): void };
}

interface FieldOptions {
  /** Shown until the user edits the field. */
  defaultText?: string;
  /** The field keeps one text for each scope, so January's rate is never applied to February. */
  scope?: string;
}

/** The state of a field that is validated on every keystroke. `schema` must be memoized. */
export function useParsedField<Value>(
  schema: z.ZodType<Value, string>,
  { defaultText = '', scope = '' }: FieldOptions = {},
): ParsedField<Value> {
  const [textByScope, setTextByScope] = useState<Record<string, string>>({});
  const text = textByScope[scope] ?? defaultText;
  const { value, error } = useMemo(() => parseField(schema, text), [schema, text]);
  const onChange = (nextText: string) =>
    setTextByScope((texts) => ({ ...texts, [scope]: nextText }));
  return { value, props: { value: text, error, onChange } };
}

export function hasFieldError(...fields: ParsedField<unknown>[]): boolean {
  return fields.some(({ props }) => props.error !== undefined);
}
