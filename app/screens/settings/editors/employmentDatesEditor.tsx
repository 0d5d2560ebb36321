import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { bindField } from '../../../components/form/bindField';
import { DateField } from '../../../components/form/DateField';
import { Notice } from '../../../components/Notice';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import {
  type EmploymentDates,
  findEmploymentDateError,
  MINIMUM_WORKING_AGE,
  setEmploymentDates,
} from '../../../domain/profile/employmentDates';
import { addYears, type IsoDate } from '../../../utils/isoDate';
import { EntitlementPreview } from '../components/EntitlementPreview';
import type { Editor } from './editor';

/** The birth date picker opens this many years before today. */
const TYPICAL_AGE = 30;

/** Warns, once `hireDate` differs from a stored one, that saving restarts balance tracking. */
function TrackingRestartNotice({ hireDate }: { hireDate: IsoDate | null }) {
  const { t, formatSignedNumber } = useLocalizer();
  const storedHireDate = useUserData((userData) => userData.profile.hireDate);
  const correctionDays = useUserData((userData) => userData.leaveTracking.correctionDays);
  if (storedHireDate === null || hireDate === storedHireDate) return null;
  return (
    <Notice
      tone="warning"
      title={t('settings.dates.restartTitle')}
      message={
        correctionDays === 0
          ? t('settings.dates.restart')
          : t('settings.dates.restartWithCorrection', { days: formatSignedNumber(correctionDays) })
      }
    />
  );
}

function EmploymentDatesFields() {
  const { t } = useLocalizer();
  const today = useToday();
  const { control } = useFormContext<EmploymentDates>();
  const [hireDate, birthDate] = useWatch({ control, name: ['hireDate', 'birthDate'] });
  return (
    <>
      <Card className="gap-4">
        <Controller
          control={control}
          name="hireDate"
          render={(state) => (
            <DateField
              {...bindField(state)}
              label={t('settings.dates.hireDate')}
              hint={t('settings.dates.hireHint')}
              onClear={() => state.field.onChange(null)}
            />
          )}
        />
        <TrackingRestartNotice hireDate={hireDate} />
        <Controller
          control={control}
          name="birthDate"
          rules={{ deps: 'hireDate' }}
          render={(state) => (
            <DateField
              {...bindField(state)}
              label={t('settings.dates.birthDate')}
              hint={t('settings.dates.birthHint')}
              isOptional
              initialDate={addYears(today, -TYPICAL_AGE)}
              onClear={() => state.field.onChange(null)}
            />
          )}
        />
      </Card>
      <EntitlementPreview hireDate={hireDate} birthDate={birthDate} />
    </>
  );
}

export const employmentDatesEditor: Editor<EmploymentDates> = {
  Fields: EmploymentDatesFields,
  validationMode: 'onChange',
  getValues: ({ userData: { profile } }) => ({
    hireDate: profile.hireDate,
    birthDate: profile.birthDate,
  }),
  createSchema: ({ localizer: { t }, today }) =>
    z
      .object({ hireDate: z.string().nullable(), birthDate: z.string().nullable() })
      .superRefine((dates, context) => {
        const error = findEmploymentDateError(dates, today);
        if (!error) return;
        const message = t(`settings.dates.errors.${error.reason}`, { age: MINIMUM_WORKING_AGE });
        context.addIssue({ code: 'custom', path: [error.field], message });
      }),
  applyValues: (dates, { userData, today }) => setEmploymentDates(userData, dates, today),
};
