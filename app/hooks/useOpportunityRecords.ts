import { useMemo } from 'react';
import { useLocalizer } from '../context/LocalizerContext';
import { useServices } from '../context/ServicesContext';
import { useUpdateUserData, useUserData } from '../context/StoreContext';
import { findConflictingLeave, type LeaveRecord } from '../domain/leave/leaveRecord';
import { findOpportunityRecord, toLeaveFields } from '../domain/leave/opportunityRecords';
import { LIMITS } from '../domain/limits';
import type { Opportunity } from '../domain/optimizer/opportunity';
import { formatOverdraftWarning, formatOverlap } from '../i18n/leaveText';
import { useExclusiveAction } from './useExclusiveAction';
import { useBalanceCalculator } from './useLeaveBalance';
import { useLeaveEvents } from './useLeaveEvents';
import { useToast } from './useToast';
import { useWorkCalendar } from './useWorkCalendar';

/** `addToMyLeave` adds each missing record once and shows the toast with undo (and the negative-balance warning). */
export function useOpportunityRecords(opportunities: readonly Opportunity[]): {
  isAdded: boolean;
  addToMyLeave(): Promise<void>;
} {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { system, clock } = useServices();
  const showToast = useToast();
  const updateUserData = useUpdateUserData();
  const calendar = useWorkCalendar();
  const calculateBalance = useBalanceCalculator();
  const { syncEvent } = useLeaveEvents();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const missingOpportunities = useMemo(
    () =>
      opportunities.filter((opportunity) => !findOpportunityRecord(calendar, records, opportunity)),
    [calendar, records, opportunities],
  );

  function findRefusal(newRecords: LeaveRecord[]): string | null {
    if (records.length + newRecords.length > LIMITS.leaveRecordCount)
      return t('leave.recordLimit', { count: LIMITS.leaveRecordCount });
    const otherRecord = newRecords
      .map((record) => findConflictingLeave(records, record))
      .find(Boolean);
    return otherRecord ? formatOverlap(localizer, otherRecord) : null;
  }

  /** An event that was saved before the addition stays in the calendar. */
  function undoAddition(newRecords: LeaveRecord[]) {
    const newIds = new Set(newRecords.map(({ id }) => id));
    return updateUserData(({ leaveRecords }) => ({
      leaveRecords: leaveRecords.filter(({ id }) => !newIds.has(id)),
    }));
  }

  const [addToMyLeave] = useExclusiveAction(async () => {
    const newRecords = missingOpportunities.map((opportunity) => ({
      ...toLeaveFields(opportunity),
      id: system.createUuid(),
      createdAt: clock.getNow().toISOString(),
    }));
    const [firstRecord] = newRecords;
    if (!firstRecord) return;
    const refusal = findRefusal(newRecords);
    if (refusal) return showToast({ tone: 'error', message: refusal });

    const isSaved = await updateUserData(({ leaveRecords }) => ({
      leaveRecords: [
        ...leaveRecords,
        // Another screen's addition may have been queued first.
        ...newRecords.filter((record) => !findConflictingLeave(leaveRecords, record)),
      ],
    }));
    if (!isSaved) return;

    const balance = calculateBalance([...records, ...newRecords]);
    const warning = balance && formatOverdraftWarning(localizer, balance, firstRecord.start);
    const confirmation = t('leave.opportunities.added', { count: newRecords.length });
    showToast({
      message: warning ? `${confirmation} ${warning}` : confirmation,
      action: { label: t('common.undo'), onPress: () => undoAddition(newRecords) },
    });
    await Promise.all(newRecords.map((record) => syncEvent(record)));
  });

  return { isAdded: opportunities.length > 0 && missingOpportunities.length === 0, addToMyLeave };
}
