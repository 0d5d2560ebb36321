import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { bindField } from '../../../components/form/bindField';
import { DateField } from '../../../components/form/DateField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { FIRST_HOLIDAY_YEAR, LAST_HOLIDAY_YEAR } from '../../../data/holidays';
import { HOURS_PER_WORKING_DAY } from '../../../data/leaveLaw';
import { canBeHalfDay, type DraftProblem } from '../../../domain/leave/leaveDraft';
import { getStatutoryExcuseDays } from '../../../domain/leave/leaveEntitlement';
import {
  EXCUSE_REASONS,
  type ExcuseReason,
  LEAVE_TYPES,
  MAXIMUM_SPAN_DAYS,
} from '../../../domain/leave/leaveRecord';
import { useWorkCalendar } from '../../../hooks/useWorkCalendar';
import { formatOverlap } from '../../../i18n/leaveText';
import type { Localizer } from '../../../i18n/localizer';
import type { IsoDate } from '../../../utils/isoDate';
import type { LeaveForm } from './useLeaveForm';

const MARK_DIRTY = { shouldDirty: true };

function formatProblem(localizer: Localizer, problem: DraftProblem): string {
  const { t } = localizer;
  switch (problem.cause) {
    case 'overlap':
      return formatOverlap(localizer, problem.otherRecord);
    case 'outsideHolidayTable':
      return t('leave.form.outsideHolidayTable', {
        firstYear: FIRST_HOLIDAY_YEAR,
        lastYear: LAST_HOLIDAY_YEAR,
      });
    case 'tooLong':
      return t('leave.form.tooLong', { count: MAXIMUM_SPAN_DAYS });
    default:
      return t(`leave.form.${problem.cause}`);
  }
}

/** The type, dates and length of the leave. */
export function LeaveFields({ form: { control, setValue, draft, result } }: { form: LeaveForm }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const calendar = useWorkCalendar();
  const excuseReason = useWatch({ control, name: 'excuseReason' });
  const isHourly = draft.type === 'hourly';

  const getDateError = (field: DraftProblem['field']) =>
    result.problem?.field === field ? formatProblem(localizer, result.problem) : undefined;

  function changeStart(date: IsoDate) {
    // The last day follows until the user sets a range.
    if (draft.start === draft.end || date > draft.end) setValue('end', date, MARK_DIRTY);
    setValue('start', date, MARK_DIRTY);
  }

  function formatExcuseLength(reason: ExcuseReason) {
    const count = getStatutoryExcuseDays(reason, draft.start);
    return count === null
      ? t('leave.form.noStatutoryLength')
      : t('leave.form.statutoryLength', { count });
  }

  return (
    <Card className="gap-3">
      <SelectField
        label={t('leave.form.type')}
        options={LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }))}
        value={draft.type}
        onChange={(type) => setValue('type', type, MARK_DIRTY)}
      />
      {draft.type === 'excuse' && (
        <SelectField
          label={t('leave.form.excuseReason')}
          options={EXCUSE_REASONS.map((value) => ({
            value,
            label: t(`leave.excuseReasons.${value}`),
          }))}
          value={excuseReason}
          onChange={(reason) => setValue('excuseReason', reason, MARK_DIRTY)}
          hint={formatExcuseLength(excuseReason)}
        />
      )}
      <DateField
        label={t(isHourly ? 'leave.form.date' : 'leave.form.start')}
        value={draft.start}
        onChange={changeStart}
        error={getDateError('start')}
      />
      {isHourly && (
        <Controller
          control={control}
          name="hours"
          render={(controller) => (
            <TextField
              {...bindField(controller)}
              label={t('leave.form.hours')}
              inputMode="decimal"
              hint={t('leave.form.hoursHint', { count: HOURS_PER_WORKING_DAY })}
            />
          )}
        />
      )}
      {!isHourly && (
        <DateField
          label={t('leave.form.end')}
          value={draft.end}
          onChange={(date) => setValue('end', date, MARK_DIRTY)}
          error={getDateError('end')}
        />
      )}
      {canBeHalfDay(calendar, draft) && (
        <View className="-mb-3 -mt-2">
          <SwitchRow
            title={t('leave.form.halfDay')}
            value={draft.isHalfDay}
            onChange={(isHalfDay) => setValue('isHalfDay', isHalfDay, MARK_DIRTY)}
          />
        </View>
      )}
    </Card>
  );
}
