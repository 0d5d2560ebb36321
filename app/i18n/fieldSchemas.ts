import { z } from 'zod';
import { LIMITS } from '../domain/limits';
import { parseAmountKurus, parseDecimal } from '../utils/money';
import type { Localizer } from './localizer';

// Each schema turns the text of one form field into its value, or fails with a message for the user.

interface NumberRange {
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

/** Yields kuruş above zero. */
export function createAmountSchema({ t, formatMoney }: Localizer) {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.required'))
    .transform(parseAmountKurus)
    .pipe(
      z
        .number(t('common.validation.amountUnreadable'))
        .positive(t('common.validation.amountZero'))
        .max(
          LIMITS.amountKurus,
          t('common.validation.amountTooLarge', { maximum: formatMoney(LIMITS.amountKurus) }),
        ),
    );
}

/** Yields a day, hour or percent value within `range`. */
export function createNumberSchema({ t, formatNumber }: Localizer, range: NumberRange) {
  const message = t(`common.validation.${range.isInteger ? 'integer' : 'number'}OutOfRange`, {
    minimum: formatNumber(range.minimum),
    maximum: formatNumber(range.maximum),
  });
  return z
    .string()
    .transform(parseDecimal)
    .pipe(
      z
        .number(message)
        .min(range.minimum, message)
        .max(range.maximum, message)
        .refine((value) => !range.isInteger || Number.isInteger(value), message),
    );
}

/** Yields trimmed text that is not empty. */
export function createTextSchema({ t }: Localizer, maximumLength: number = LIMITS.nameLength) {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.required'))
    .max(maximumLength, t('common.validation.tooLong', { count: maximumLength }));
}

/** Yields `null` for a blank field and otherwise applies `schema`. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Validates a field that has no submit button. A blank `text` has neither a value nor an error. */
export function parseField<Value>(
  schema: z.ZodType<Value, string>,
  text: string,
): { value: Value | null; error: string | undefined } {
  const result = allowBlank(schema).safeParse(text);
  return { value: result.data ?? null, error: result.error?.issues[0]?.message };
}
