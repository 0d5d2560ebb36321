import { z } from 'zod';
import { allowBlank, createAmountSchema } from '../../i18n/fieldSchemas';
import type { Localizer } from '../../i18n/localizer';
import type { IsoDate } from '../../utils/isoDate';

/** `takenDates` are the effective dates of the other entries. */
export function createSalaryEntryFormSchema(localizer: Localizer, takenDates: readonly IsoDate[]) {
  const { t } = localizer;
  return z
    .object({
      netKurus: createAmountSchema(localizer),
      effectiveDate: z
        .string()
        .nullable()
        .pipe(
          z
            .string(t('salary.form.dateRequired'))
            .refine((date) => !takenDates.includes(date), t('salary.form.dateTaken')),
        ),
      grossKurus: allowBlank(createAmountSchema(localizer)),
    })
    .refine(({ netKurus, grossKurus }) => grossKurus === null || grossKurus >= netKurus, {
      path: ['grossKurus'],
      message: t('salary.form.grossBelowNet'),
    });
}
