import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';
import { useUpdateUserData, useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { createDraftRecord, evaluateLeaveDraft } from '../../../domain/leave/leaveDraft';
import type { LeaveRecord, LeaveStatus } from '../../../domain/leave/leaveRecord';
import { LIMITS } from '../../../domain/limits';
import { removeRecord, upsertRecord } from '../../../domain/records';
import { useLeaveEvents } from '../../../hooks/useLeaveEvents';
import { useToast } from '../../../hooks/useToast';
import { useWorkCalendar } from '../../../hooks/useWorkCalendar';
import { waitForPaint } from '../../../utils/waitForPaint';
import {
  createLeaveFormSchema,
  createNewFormValues,
  type ParsedLeaveFormValues,
  toFormValues,
  toLeaveDraft,
} from './leaveFormValues';

export type LeaveForm = ReturnType<typeof useLeaveForm>;

/** The state of the form for the record `recordId`, or for a new record, and its writes to the store. */
export function useLeaveForm(recordId: string | undefined) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { system, clock } = useServices();
  const today = useToday();
  const calendar = useWorkCalendar();
  const updateUserData = useUpdateUserData();
  const showToast = useToast();
  const { syncEvent, removeEvent } = useLeaveEvents();
  const records = useUserData(({ leaveRecords }) => leaveRecords);

  const [newId] = useState(() => system.createUuid());
  const id = recordId ?? newId;
  const savedRecord = useMemo(
    () => records.find((record) => record.id === recordId),
    [records, recordId],
  );
  const [isAtLimit] = useState(!savedRecord && records.length >= LIMITS.leaveRecordCount);
  const [defaultValues] = useState(() =>
    savedRecord
      ? toFormValues(localizer, calendar, savedRecord)
      : createNewFormValues(calendar, today),
  );
  const schema = useMemo(() => createLeaveFormSchema(localizer), [localizer]);
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });

  // The note is not watched, so typing it recalculates nothing.
  const [type, start, end, hours, isHalfDay, shouldRecount, status] = useWatch({
    control,
    name: ['type', 'start', 'end', 'hours', 'isHalfDay', 'shouldRecount', 'status'],
  });
  const draft = useMemo(
    () => toLeaveDraft(id, { type, start, end, hours, isHalfDay, shouldRecount, status }, today),
    [id, type, start, end, hours, isHalfDay, shouldRecount, status, today],
  );
  const result = useMemo(
    () => evaluateLeaveDraft(calendar, records, draft),
    [calendar, records, draft],
  );

  async function storeRecord(values: ParsedLeaveFormValues): Promise<LeaveRecord | null> {
    const finalDraft = toLeaveDraft(id, values, today);
    const finalResult = evaluateLeaveDraft(calendar, records, finalDraft);
    if (finalResult.problem) {
      setValue('status', values.status, { shouldDirty: true });
      showToast({ tone: 'error', message: t('leave.form.checkDates') });
      return null;
    }
    const record = {
      ...createDraftRecord(finalDraft, finalResult.days),
      excuseReason: values.type === 'excuse' ? values.excuseReason : null,
      note: values.note,
      createdAt: savedRecord?.createdAt ?? clock.getNow().toISOString(),
    };
    const isSaved = await updateUserData(({ leaveRecords }) => ({
      leaveRecords: upsertRecord(leaveRecords, record),
    }));
    if (!isSaved) return null;
    reset(toFormValues(localizer, calendar, record));
    showToast({
      message: t(record.status === 'cancelled' ? 'leave.form.cancelled' : 'leave.form.saved'),
    });
    // The form closes without waiting for the device calendar, whose failure has its own toast.
    void syncEvent(record, savedRecord);
    return record;
  }

  /** Validates and stores the form, with `newStatus` if given. Resolves to `null` when it is not stored. */
  async function saveRecord(newStatus?: LeaveStatus): Promise<LeaveRecord | null> {
    // The button's spinner shows before the draft is checked against every record.
    await waitForPaint();
    let record: LeaveRecord | null = null;
    await handleSubmit(async (values) => {
      record = await storeRecord({ ...values, status: newStatus ?? values.status });
    })();
    return record;
  }

  async function deleteRecord(): Promise<boolean> {
    const isDeleted = await updateUserData(({ leaveRecords }) => ({
      leaveRecords: removeRecord(leaveRecords, id),
    }));
    if (!isDeleted) return false;
    showToast({ message: t('leave.form.deleted') });
    if (savedRecord) void removeEvent(savedRecord);
    return true;
  }

  return {
    control,
    setValue,
    isDirty: formState.isDirty,
    savedRecord,
    isAtLimit,
    draft,
    result,
    recountDays: () => setValue('shouldRecount', true, { shouldDirty: true }),
    saveRecord,
    deleteRecord,
  };
}
