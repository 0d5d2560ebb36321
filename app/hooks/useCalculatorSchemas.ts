import { useMemo } from 'react';
import { z } from 'zod';
import { useLocalizer } from '../context/LocalizerContext';
import { LATEST_SEVERANCE_CAP } from '../domain/payroll/severance';
import { allowBlank, createAmountSchema, createNumberSchema } from '../i18n/fieldSchemas';
import type { Localizer } from '../i18n/localizer';
import { parseAmountKurus } from '../utils/money';

const MAXIMUM_PERCENT = 5000;
const MAXIMUM_LEAVE_DAYS = 999;

function createSchemas(localizer: Localizer) {
  const { t, formatMoney } = localizer;
  const amount = createAmountSchema(localizer);
  const { capKurus } = LATEST_SEVERANCE_CAP;
  return {
    amount,
    /** Zero is the same as a blank field. */
    optionalAmount: z
      .string()
      .transform((text) => (parseAmountKurus(text) === 0 ? '' : text))
      .pipe(allowBlank(amount)),
    severanceCap: amount.refine(
      (kurus) => kurus >= capKurus,
      t('calculators.severance.capTooLow', { amount: formatMoney(capKurus) }),
    ),
    percent: createNumberSchema(localizer, { minimum: 0, maximum: MAXIMUM_PERCENT }),
    leaveDays: createNumberSchema(localizer, { minimum: 0, maximum: MAXIMUM_LEAVE_DAYS }),
  };
}

export function useCalculatorSchemas() {
  const localizer = useLocalizer();
  return useMemo(() => createSchemas(localizer), [localizer]);
}
