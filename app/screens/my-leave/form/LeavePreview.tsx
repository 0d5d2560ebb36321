import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { Figure } from '../../../components/Figure';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { isJoinedAcrossSaturday } from '../../../domain/leave/adjacentLeave';
import {
  getTotalSickRefund,
  isHistoryOnly,
  type LeaveBalance,
} from '../../../domain/leave/leaveBalance';
import {
  countDraftDays,
  createDraftRecord,
  isHalfDayLeave,
  type LeaveDraft,
  listDraftDeductions,
} from '../../../domain/leave/leaveDraft';
import { isActiveAnnualLeave, type LeaveRecord } from '../../../domain/leave/leaveRecord';
import { removeRecord, upsertRecord } from '../../../domain/records';
import { useBalanceCalculator } from '../../../hooks/useLeaveBalance';
import { useWorkCalendar } from '../../../hooks/useWorkCalendar';
import { formatOverdraftWarning } from '../../../i18n/leaveText';
import { DeductionList } from './DeductionList';

/** Returns the balance once `record` is saved, and the sick days that `record` gives back or gets back. */
function useBalanceAfter(record: LeaveRecord): {
  balance: LeaveBalance | null;
  refundDays: number;
} {
  const calculateBalance = useBalanceCalculator();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  return useMemo(() => {
    const balance = calculateBalance(upsertRecord(records, record));
    const balanceWithout =
      record.type === 'sick' && calculateBalance(removeRecord(records, record.id));
    const refundDays =
      balance && balanceWithout
        ? getTotalSickRefund(balance) - getTotalSickRefund(balanceWithout)
        : (balance?.sickRefunds.get(record.id) ?? 0);
    return { balance, refundDays };
  }, [calculateBalance, records, record]);
}

function DayTotal({ label, days }: { label: string; days: number }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <View accessible className="flex-1 justify-between">
      <Text variant="footnote" color="muted">
        {label}
      </Text>
      <Figure
        value={formatNumber(days)}
        unit={t('leave.dayUnit', { count: days })}
        size="figure"
        color={days < 0 ? 'danger' : 'foreground'}
      />
    </View>
  );
}

interface LeavePreviewProps {
  draft: LeaveDraft;
  days: number;
  /** Replaces a stored `days` with the count from the current calendar. */
  onRecount(): void;
}

/** What saving `draft`, at a length of `days`, deducts and leaves. */
export function LeavePreview({ draft, days, onRecount }: LeavePreviewProps) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const calendar = useWorkCalendar();
  const record = useMemo(() => createDraftRecord(draft, days), [draft, days]);
  const { balance, refundDays } = useBalanceAfter(record);
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const currentDays = useMemo(() => countDraftDays(calendar, draft), [calendar, draft]);
  const isRecounted = currentDays === days;
  const deductions = useMemo(() => listDraftDeductions(calendar, draft), [calendar, draft]);

  const isHistory = balance !== null && isHistoryOnly(balance, record);
  const warning =
    balance &&
    isActiveAnnualLeave(record) &&
    !isHistory &&
    formatOverdraftWarning(localizer, balance, record.start);
  const isJoined =
    isActiveAnnualLeave(record) &&
    !isHalfDayLeave(calendar, record) &&
    isJoinedAcrossSaturday(calendar, records, record);
  const recountAction = {
    label: t('leave.preview.recount', { count: currentDays }),
    onPress: onRecount,
  };
  const remarks = [
    draft.type !== 'annual' &&
      t(draft.type === 'sick' ? 'leave.preview.calendarDays' : 'leave.preview.notDeducted'),
    refundDays > 0 && t('leave.preview.sickRefund', { count: refundDays }),
    isHistory && t('leave.preview.historyOnly', { date: formatDate(balance.trackingStart) }),
  ].filter((remark) => remark !== false);

  return (
    <>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <Card padding="rows">
        <DividedList>
          <View aria-live="polite" className="flex-row gap-3 py-3">
            <DayTotal label={t('leave.preview.title')} days={days} />
            {balance && (
              <DayTotal label={t('leave.preview.balanceAfter')} days={balance.remainingDays} />
            )}
          </View>
          {isRecounted && deductions.length > 0 && <DeductionList deductions={deductions} />}
        </DividedList>
      </Card>
      {!isRecounted && (
        <Notice
          tone="info"
          message={t('leave.preview.keptDayCount')}
          action={currentDays > 0 ? recountAction : undefined}
        />
      )}
      {isJoined && <Notice tone="info" message={t('leave.joinedAcrossSaturday')} />}
      {remarks.map((remark) => (
        <Footnote key={remark}>{remark}</Footnote>
      ))}
    </>
  );
}
